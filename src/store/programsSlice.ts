import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {BUILT_IN_PROGRAMS, type Program} from '../domain/program';
import type {WorkoutPlan, WorkoutTarget} from '../domain/workoutPlan';
import {setProfile} from './accountSlice';
import {addUnsavedWorkout, setSession} from './sessionSlice';

/** Refers to a program by id, so that an edit or a deletion applies to it. */
type PlanChoice =
  | {kind: 'program'; programId: string}
  | {kind: 'target'; target: WorkoutTarget};

interface ProgramsState {
  /** The user's own programs. Null until the first read succeeds. */
  customPrograms: Program[] | null;
  /** True when the last read failed. */
  hasFailed: boolean;
  /** What the next Start runs. It lasts until a walk with a plan is kept. */
  choice: PlanChoice | null;
  /** The most recent session that had a plan. */
  lastRun: {sessionId: string; plan: WorkoutPlan} | null;
}

const initialState: ProgramsState = {
  customPrograms: null,
  hasFailed: false,
  choice: null,
  lastRun: null,
};

function resolveChoice(
  choice: PlanChoice | null,
  customPrograms: Program[] | null,
): WorkoutPlan | undefined {
  if (choice?.kind !== 'program') {
    return choice ?? undefined;
  }
  const program = [...BUILT_IN_PROGRAMS, ...(customPrograms ?? [])].find(
    ({id}) => id === choice.programId,
  );
  return program && {kind: 'program', program};
}

export const programsSlice = createSlice({
  name: 'programs',
  initialState,
  reducers: {
    setCustomPrograms(state, {payload}: PayloadAction<Program[]>) {
      state.customPrograms = payload;
      state.hasFailed = false;
    },
    markProgramsFailed(state) {
      state.hasFailed = true;
    },
    choosePlan(state, {payload}: PayloadAction<PlanChoice | null>) {
      state.choice = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(setSession, (state, {payload: session}) => {
        if (session?.plan) {
          state.lastRun = {sessionId: session.id, plan: session.plan};
        }
      })
      .addCase(addUnsavedWorkout, (state, {payload: workout}) => {
        if (workout.id === state.lastRun?.sessionId) {
          state.choice = null;
        }
      })
      .addCase(setProfile, state => {
        state.choice = null;
        state.lastRun = null;
      }),
  selectors: {
    selectCustomPrograms: state => state.customPrograms,
    selectHaveProgramsFailed: state => state.hasFailed,
    selectChosenPlan: createSelector(
      [
        (state: ProgramsState) => state.choice,
        (state: ProgramsState) => state.customPrograms,
      ],
      resolveChoice,
    ),
    /** Known only for the most recent workout that had a plan. */
    selectWorkoutPlan: ({lastRun}, workoutId: string) =>
      lastRun?.sessionId === workoutId ? lastRun.plan : undefined,
  },
});

export const {setCustomPrograms, markProgramsFailed, choosePlan} =
  programsSlice.actions;

export const {
  selectCustomPrograms,
  selectHaveProgramsFailed,
  selectChosenPlan,
  selectWorkoutPlan,
} = programsSlice.selectors;
