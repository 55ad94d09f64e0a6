import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {ZERO_TOTALS, type Motion, type Totals} from '../domain/counters';
import type {EndedSession, Session} from '../domain/session';
import type {Workout} from '../domain/workout';

/** `warning`: the device is not slowing, and the user must stop it by hand. */
export type StopState = 'none' | 'pending' | 'warning';

/** A workout that the stored history may not contain yet. */
export type LiveWorkout = Totals &
  Pick<Workout, 'id' | 'userId' | 'localDate' | 'mode'>;

interface DeviceFigures {
  motion: Motion;
  speedKmh: number;
  inclinePercent: number;
}

interface SessionState extends DeviceFigures {
  current: Session | null;
  totals: Totals;
  /** Null while the speed controls have no effect. */
  targetSpeedKmh: number | null;
  stopState: StopState;
  unsavedWorkouts: Workout[];
  hasSaveFailed: boolean;
  lastSavedWorkout: Workout | null;
  lastEnded: EndedSession | null;
}

const initialState: SessionState = {
  current: null,
  totals: ZERO_TOTALS,
  motion: 'stationary',
  speedKmh: 0,
  inclinePercent: 0,
  targetSpeedKmh: null,
  stopState: 'none',
  unsavedWorkouts: [],
  hasSaveFailed: false,
  lastSavedWorkout: null,
  lastEnded: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession(state, {payload}: PayloadAction<Session | null>) {
      if (payload?.id !== state.current?.id) {
        state.totals = ZERO_TOTALS;
      }
      state.current = payload;
    },
    setTotals(state, {payload}: PayloadAction<Totals>) {
      Object.assign(state.totals, payload);
    },
    setDeviceFigures(state, {payload}: PayloadAction<Partial<DeviceFigures>>) {
      Object.assign(state, payload);
    },
    setTargetSpeed(state, {payload}: PayloadAction<number | null>) {
      state.targetSpeedKmh = payload;
    },
    setStopState(state, {payload}: PayloadAction<StopState>) {
      state.stopState = payload;
    },
    addUnsavedWorkout(state, {payload}: PayloadAction<Workout>) {
      state.unsavedWorkouts.push(payload);
    },
    markWorkoutSaved(state, {payload}: PayloadAction<Workout>) {
      state.unsavedWorkouts = state.unsavedWorkouts.filter(
        workout => workout.id !== payload.id,
      );
      state.lastSavedWorkout = payload;
    },
    markWorkoutDeleted(state, {payload: id}: PayloadAction<string>) {
      if (state.lastSavedWorkout?.id === id) {
        state.lastSavedWorkout = null;
      }
    },
    resetEndedWorkouts(state, {payload: unsaved}: PayloadAction<Workout[]>) {
      state.unsavedWorkouts = unsaved;
      state.hasSaveFailed = false;
      state.lastSavedWorkout = null;
      state.lastEnded = null;
    },
    setSaveFailed(state, {payload}: PayloadAction<boolean>) {
      state.hasSaveFailed = payload;
    },
    setLastEnded(state, {payload}: PayloadAction<EndedSession>) {
      state.lastEnded = payload;
    },
  },
  selectors: {
    /** Changes with the phase, and not with each status. */
    selectSession: state => state.current,
    /** True until the session's workout is stored or its save has failed. */
    selectIsSessionActive: state =>
      state.current !== null ||
      (state.unsavedWorkouts.length > 0 && !state.hasSaveFailed),
    selectTotals: state => state.totals,
    selectMotion: state => state.motion,
    selectSpeedKmh: state => state.speedKmh,
    selectTargetSpeedKmh: state => state.targetSpeedKmh,
    selectInclinePercent: state => state.inclinePercent,
    selectStopState: state => state.stopState,

    selectHasSaveFailed: state => state.hasSaveFailed,
    /** A new object each time that a session ends or a retry saves it. */
    selectLastEnded: state => state.lastEnded,
    /**
     * The active session and the workouts that just ended, once each. Add to a
     * day's totals those whose ids are not among that day's loaded workouts.
     */
    selectLiveWorkouts: createSelector(
      [
        (state: SessionState) => state.current,
        (state: SessionState) => state.totals,
        (state: SessionState) => state.unsavedWorkouts,
        (state: SessionState) => state.lastSavedWorkout,
      ],
      (current, totals, unsaved, lastSaved): LiveWorkout[] => [
        ...(lastSaved ? [lastSaved] : []),
        ...unsaved,
        ...(current && !unsaved.some(({id}) => id === current.id)
          ? [{...current, ...totals}]
          : []),
      ],
    ),
  },
});

export const {
  setSession,
  setTotals,
  setDeviceFigures,
  setTargetSpeed,
  setStopState,
  addUnsavedWorkout,
  markWorkoutSaved,
  markWorkoutDeleted,
  resetEndedWorkouts,
  setSaveFailed,
  setLastEnded,
} = sessionSlice.actions;

export const {
  selectSession,
  selectIsSessionActive,
  selectTotals,
  selectMotion,
  selectSpeedKmh,
  selectTargetSpeedKmh,
  selectInclinePercent,
  selectStopState,

  selectHasSaveFailed,
  selectLastEnded,
  selectLiveWorkouts,
} = sessionSlice.selectors;
