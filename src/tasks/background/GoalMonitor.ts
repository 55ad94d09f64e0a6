import {
  addToActivity,
  calculateActivity,
  type DailyActivity,
} from '../../domain/activity';
import {toLocalDate, type LocalDate} from '../../domain/localDate';
import {createEmitter} from '../../domain/subscription';
import {MIN_WORKOUT_SEC, type Workout} from '../../domain/workout';
import {selectProfile} from '../../store/accountSlice';
import {observeStore} from '../../store/observeStore';
import {selectLiveWorkouts, selectSession} from '../../store/sessionSlice';
import type {TaskContext} from '../TaskContext';

interface StoredDay {
  userId: string;
  date: LocalDate;
  workouts: Workout[];
}

/** Tracks whether the daily goal is met, counting the workout in progress. */
export class GoalMonitor {
  /** The current date, or the active session's date, while its goal is met. */
  metDate: LocalDate | null = null;
  readonly metDateChanges = createEmitter();
  /** Emits when a workout on this phone, and not a sync or a restore, meets the goal. */
  readonly achievements = createEmitter<DailyActivity>();
  private day: StoredDay | null = null;
  private loadId = 0;

  constructor(private readonly context: TaskContext) {}

  /** Call once, after the profile is loaded and the checkpoint is recovered. */
  start(): void {
    const {store, services, workouts} = this.context;
    const loadDay = (): Promise<void> => this.loadDay();
    observeStore(store, state => selectProfile(state)?.id, loadDay);
    observeStore(store, state => selectSession(state)?.id, loadDay);
    workouts.onChange(loadDay);
    services.lifecycle.onChange(isForeground => isForeground && loadDay());
    observeStore(store, selectLiveWorkouts, () => {
      const wasMet = this.metDate !== null;
      const activity = this.evaluateGoal();
      if (activity?.goalMet && !wasMet) {
        this.achievements.emit(activity);
      }
    });
  }

  private async loadDay(): Promise<void> {
    const {store, services, workouts} = this.context;
    const userId = selectProfile(store.getState())?.id;
    const date =
      selectSession(store.getState())?.localDate ??
      toLocalDate(services.clock.now());
    this.loadId += 1;
    const {loadId} = this;
    try {
      const day = userId
        ? {
            userId,
            date,
            workouts: await workouts.list(userId, {from: date, to: date}),
          }
        : null;
      if (loadId === this.loadId) {
        this.day = day;
        this.evaluateGoal();
      }
    } catch (error) {
      services.crashReporter.recordError('storage', error);
    }
  }

  private evaluateGoal(): DailyActivity | null {
    const activity = this.day && this.calculateLiveActivity(this.day);
    const metDate = activity?.goalMet ? activity.date : null;
    if (metDate !== this.metDate) {
      this.metDate = metDate;
      this.metDateChanges.emit();
    }
    return activity;
  }

  private calculateLiveActivity(day: StoredDay): DailyActivity | null {
    const state = this.context.store.getState();
    const profile = selectProfile(state);
    if (profile?.id !== day.userId) {
      return null;
    }
    const {goalSteps, goalMinutes} = profile;
    return selectLiveWorkouts(state)
      .filter(
        ({id, userId, localDate, durationSec}) =>
          userId === day.userId &&
          localDate === day.date &&
          // A shorter session can still be discarded.
          durationSec >= MIN_WORKOUT_SEC &&
          !day.workouts.some(workout => workout.id === id),
      )
      .map(workout => ({goalSteps, goalMinutes, ...workout}))
      .reduce(addToActivity, calculateActivity(day.date, day.workouts));
  }
}
