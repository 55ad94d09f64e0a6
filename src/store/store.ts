import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import {serverApi} from '../api/serverApi';
import type {WorkoutRepository} from '../storage/WorkoutRepository';
import {accountSlice} from './accountSlice';
import {beltCareSlice} from './beltCareSlice';
import {devicesSlice} from './devicesSlice';
import {healthSlice} from './healthSlice';
import {historyApi} from './historyApi';
import {launchSlice} from './launchSlice';
import {programsSlice} from './programsSlice';
import {remindersSlice} from './remindersSlice';
import {sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {syncSlice} from './syncSlice';
import {toastSlice} from './toastSlice';

const reducer = combineSlices(
  accountSlice,
  beltCareSlice,
  devicesSlice,
  healthSlice,
  historyApi,
  launchSlice,
  programsSlice,
  remindersSlice,
  serverApi,
  sessionSlice,
  settingsSlice,
  syncSlice,
  toastSlice,
);

/** What the base queries of `historyApi` and `serverApi` read from. */
interface QuerySources {
  workouts: WorkoutRepository;
  http: AxiosInstance;
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState> & {
  dispatch: ThunkDispatch<RootState, QuerySources, UnknownAction>;
};

export function createStore(querySources: QuerySources): AppStore {
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: querySources},
        // These development checks walk the whole state on every device status.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(historyApi.middleware, serverApi.middleware),
  });
}
