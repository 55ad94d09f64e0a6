import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_REMINDERS, type Reminder} from '../domain/reminder';
import type {PermissionStatus} from '../services/Permissions';

interface RemindersState {
  list: Reminder[];
  /** Covers every notification of the app. Null until the first check. */
  permission: PermissionStatus | null;
  /** True when the reminders could not be read or scheduled. */
  hasFailed: boolean;
}

const initialState: RemindersState = {
  list: DEFAULT_REMINDERS,
  permission: null,
  hasFailed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setReminders(state, {payload}: PayloadAction<Reminder[]>) {
      state.list = payload;
    },
    setNotificationPermission(
      state,
      {payload}: PayloadAction<PermissionStatus>,
    ) {
      state.permission = payload;
    },
    setRemindersFailed(state, {payload}: PayloadAction<boolean>) {
      state.hasFailed = payload;
    },
  },
  selectors: {
    selectReminders: state => state.list,
    selectAreNotificationsOff: ({permission}) =>
      permission === 'denied' || permission === 'blocked',
    selectHaveRemindersFailed: state => state.hasFailed,
  },
});

export const {setReminders, setNotificationPermission, setRemindersFailed} =
  remindersSlice.actions;

export const {
  selectReminders,
  selectAreNotificationsOff,
  selectHaveRemindersFailed,
} = remindersSlice.selectors;
