import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';

interface Toast {
  id: string;
  message: string;
}

const initialState: Toast[] = [];

/** Messages that wait to be shown, oldest first. */
export const toastSlice = createSlice({
  name: 'toasts',
  initialState,
  reducers: {
    showToast: {
      prepare: (message: string) => ({payload: {id: nanoid(), message}}),
      reducer(toasts, {payload}: PayloadAction<Toast>) {
        if (!toasts.some(toast => toast.message === payload.message)) {
          toasts.push(payload);
        }
      },
    },
    dismissToast: (toasts, {payload: id}: PayloadAction<string>) =>
      toasts.filter(toast => toast.id !== id),
  },
  selectors: {selectCurrentToast: toasts => toasts[0]},
});

export const {showToast, dismissToast} = toastSlice.actions;
export const {selectCurrentToast} = toastSlice.selectors;
