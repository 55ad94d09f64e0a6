import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Units, UserProfile} from '../domain/profile';

/** Guest workouts that the signed-in user can add to the account. */
export interface MergeOffer {
  workoutCount: number;
}

interface AccountState {
  /** The guest or signed-in user. Null on the Welcome screen. */
  profile: UserProfile | null;
  mergeOffer: MergeOffer | null;
}

const initialState: AccountState = {profile: null, mergeOffer: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setProfile(state, {payload}: PayloadAction<UserProfile | null>) {
      if (payload?.id !== state.profile?.id) {
        state.mergeOffer = null;
      }
      state.profile = payload;
    },
    /** Ignored unless the profile is the current user's and has changed. */
    refreshProfile(state, {payload}: PayloadAction<UserProfile>) {
      const {profile} = state;
      if (profile?.id === payload.id && !shallowEqual(profile, payload)) {
        state.profile = payload;
      }
    },
    setMergeOffer(state, {payload}: PayloadAction<MergeOffer | null>) {
      state.mergeOffer = payload;
    },
  },
  selectors: {
    selectProfile: state => state.profile,
    selectIsSignedIn: state => state.profile?.isGuest === false,
    selectUnits: (state): Units => state.profile?.units ?? 'km',
    selectMergeOffer: state => state.mergeOffer,
  },
});

export const {setProfile, refreshProfile, setMergeOffer} = accountSlice.actions;
export const {selectProfile, selectIsSignedIn, selectUnits, selectMergeOffer} =
  accountSlice.selectors;
