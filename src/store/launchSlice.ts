import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `outdated`: a newer release of the app wrote the stored data. */
type LaunchStatus = 'loading' | 'ready' | 'failed' | 'outdated';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: 'loading' as LaunchStatus,
  reducers: {
    setLaunchStatus: (_status, {payload}: PayloadAction<LaunchStatus>) =>
      payload,
  },
  selectors: {selectLaunchStatus: status => status},
});

export const {setLaunchStatus} = launchSlice.actions;
export const {selectLaunchStatus} = launchSlice.selectors;
