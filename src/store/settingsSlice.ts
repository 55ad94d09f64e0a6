import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (_settings, {payload}: PayloadAction<Settings>) => payload,
  },
  selectors: {selectSettings: settings => settings},
});

export const {setSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
