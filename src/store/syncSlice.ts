import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SyncStatus {
  /** The phone's network state. It is kept for guests too. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Workouts and deletions of the signed-in user that wait for upload. */
  pendingCount: number;
  /** Workouts that the server refused. They stay on the phone. */
  rejectedCount: number;
  /** Text for the user. Null once a sync succeeds. */
  lastError: string | null;
}

const initialState: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  pendingCount: 0,
  rejectedCount: 0,
  lastError: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus(status, {payload}: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(status, payload);
    },
    resetSyncStatus: ({isOnline}) => ({...initialState, isOnline}),
  },
  selectors: {
    selectSyncStatus: status => status,
    selectIsOnline: status => status.isOnline,
  },
});

export const {updateSyncStatus, resetSyncStatus} = syncSlice.actions;
export const {selectSyncStatus, selectIsOnline} = syncSlice.selectors;
