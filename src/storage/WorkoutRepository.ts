import type {Unsubscribe} from '../domain/subscription';
import type {Workout, WorkoutKey} from '../domain/workout';

export interface WorkoutChange {
  userId: string;
  /** Workouts that were not stored before. */
  added: Workout[];
  /** Workouts whose sync state or points changed. */
  updated: Workout[];
  deleted: Workout[];
}

/** Every user's workouts, with the daily rollups that are derived from them. */
export interface WorkoutRepository {
  /** Stores the workouts whose ids are new and returns them. Safe to repeat. */
  add(userId: string, workouts: Workout[]): Promise<Workout[]>;
  get(userId: string, key: WorkoutKey): Promise<Workout | undefined>;
  /** Called after a change is stored. */
  onChange(listener: (change: WorkoutChange) => void): Unsubscribe;
}
