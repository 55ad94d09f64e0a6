import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {HealthAvailability} from '../services/HealthExporter';

export interface HealthStatus {
  /** Null until the first check. */
  availability: HealthAvailability | null;
  /** True when the export is enabled and the permission is missing. */
  isDenied: boolean;
  /** True when the last attempt failed. A retry is scheduled. */
  hasFailed: boolean;
}

const initialState: HealthStatus = {
  availability: null,
  isDenied: false,
  hasFailed: false,
};

export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    updateHealthStatus(
      status,
      {payload}: PayloadAction<Partial<HealthStatus>>,
    ) {
      Object.assign(status, payload);
    },
  },
  selectors: {selectHealthStatus: status => status},
});

export const {updateHealthStatus} = healthSlice.actions;
export const {selectHealthStatus} = healthSlice.selectors;
