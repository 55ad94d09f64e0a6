import {Mutex} from 'async-mutex';
import type {EndedSession, EndReason} from '../../domain/session';
import {MIN_WORKOUT_SEC, type Workout} from '../../domain/workout';
import {
  addUnsavedWorkout,
  markWorkoutDeleted,
  markWorkoutSaved,
  resetEndedWorkouts,
  setLastEnded,
  setSaveFailed,
} from '../../store/sessionSlice';
import {showToast} from '../../store/toastSlice';
import type {TaskContext} from '../TaskContext';
import type {Checkpoints} from './Checkpoints';
import {describeSessionEnd} from './messages';

/** Stores ended workouts. Each stays in the checkpoint until its save succeeds. */
export class WorkoutSaver {
  private readonly mutex = new Mutex();
  private readonly endReasons = new Map<string, EndReason>();

  constructor(
    private readonly context: TaskContext,
    private readonly checkpoints: Checkpoints,
  ) {
    context.workouts.onChange(({deleted}) =>
      deleted.forEach(({id}) => context.store.dispatch(markWorkoutDeleted(id))),
    );
  }

  /** Takes over the checkpoint's unsaved workouts, and forgets any others. */
  restore(): void {
    const {unsavedWorkouts} = this.checkpoints.value;
    this.context.store.dispatch(resetEndedWorkouts(unsavedWorkouts));
  }

  async releaseUser(userId: string, successorId?: string): Promise<void> {
    await this.mutex.runExclusive(() =>
      this.checkpoints.releaseUser(userId, successorId),
    );
    this.restore();
    await this.saveAll();
  }

  /** Saves `workout`, or discards it when it is shorter than the minimum. */
  submit(workout: Workout, reason: EndReason): void {
    if (workout.durationSec < MIN_WORKOUT_SEC) {
      this.announce(workout, reason, 'discarded');
      return;
    }
    this.endReasons.set(workout.id, reason);
    void this.checkpoints.update({
      unsavedWorkouts: [...this.checkpoints.value.unsavedWorkouts, workout],
      lastEndedAtMs: Date.parse(workout.endedAt),
    });
    this.context.store.dispatch(addUnsavedWorkout(workout));
    void this.saveAll();
  }

  /** Never rejects: the store reports a failure. */
  saveAll(): Promise<void> {
    this.context.store.dispatch(setSaveFailed(false));
    return this.mutex.runExclusive(async () => {
      for (const workout of this.checkpoints.value.unsavedWorkouts) {
        await this.save(workout);
      }
    });
  }

  private async save(workout: Workout): Promise<void> {
    const {store, services, workouts} = this.context;
    const reason = this.endReasons.get(workout.id) ?? 'recovered';
    // The checkpoint comes first: an older one would count the last seconds again.
    await this.checkpoints.update({});
    try {
      await workouts.add(workout.userId, [workout]);
    } catch (error) {
      services.crashReporter.recordError('storage', error);
      store.dispatch(setSaveFailed(true));
      this.announce(workout, reason, 'failed');
      return;
    }
    await this.checkpoints.update({
      unsavedWorkouts: this.checkpoints.value.unsavedWorkouts.filter(
        ({id}) => id !== workout.id,
      ),
    });
    this.endReasons.delete(workout.id);
    this.announce(workout, reason, 'saved');
    store.dispatch(markWorkoutSaved(workout));
  }

  private announce(
    {id, localDate, mode}: Workout,
    reason: EndReason,
    outcome: EndedSession['outcome'],
  ): void {
    const {store} = this.context;
    const ended = {key: {id, localDate}, mode, reason, outcome};
    const message = describeSessionEnd(ended);
    store.dispatch(setLastEnded(ended));
    if (message) {
      store.dispatch(showToast(message));
    }
  }
}
