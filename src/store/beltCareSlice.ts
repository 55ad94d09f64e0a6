import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  getBeltCare,
  isBeltCareDue,
  type BeltCareByDevice,
} from '../domain/beltCare';
import {selectSavedDevices} from './devicesSlice';

interface BeltCareState {
  /** Null until the first read succeeds. */
  byDevice: BeltCareByDevice | null;
  /** True when the last read failed. */
  hasFailed: boolean;
}

const initialState: BeltCareState = {byDevice: null, hasFailed: false};

export const beltCareSlice = createSlice({
  name: 'beltCare',
  initialState,
  reducers: {
    setBeltCare: (_state, {payload}: PayloadAction<BeltCareByDevice>) => ({
      byDevice: payload,
      hasFailed: false,
    }),
    markBeltCareFailed(state) {
      state.hasFailed = true;
    },
  },
  selectors: {
    selectBeltCareByDevice: state => state.byDevice,
    selectHasBeltCareFailed: state => state.hasFailed,
  },
});

export const {setBeltCare, markBeltCareFailed} = beltCareSlice.actions;
export const {selectBeltCareByDevice, selectHasBeltCareFailed} =
  beltCareSlice.selectors;

/** The saved devices whose belt care is due. */
export const selectDueBelts = createSelector(
  [selectSavedDevices, selectBeltCareByDevice],
  (devices, byDevice) =>
    devices
      .map(device => ({device, care: getBeltCare(byDevice ?? {}, device.id)}))
      .filter(({care}) => isBeltCareDue(care)),
);
