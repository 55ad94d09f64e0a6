import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {accountSlice} from './accountSlice';
import {settingsSlice} from './settingsSlice';
import {toastSlice} from './toastSlice';

const reducer = combineSlices(accountSlice, settingsSlice, toastSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof configureStore<RootState>>;

export function createStore(): AppStore {
  return configureStore({reducer});
}
