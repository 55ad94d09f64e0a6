import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Units, UserProfile} from '../domain/profile';

interface AccountState {
  /** The guest or signed-in user. Null on the Welcome screen. */
  profile: UserProfile | null;
}

const initialState: AccountState = {profile: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setProfile(state, {payload}: PayloadAction<UserProfile | null>) {
      state.profile = payload;
    },
  },
  selectors: {
    selectProfile: state => state.profile,
    selectUnits: (state): Units => state.profile?.units ?? 'km',
  },
});

export const {setProfile} = accountSlice.actions;
export const {selectProfile, selectUnits} = accountSlice.selectors;
