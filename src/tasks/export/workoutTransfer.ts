import {
  fromBackupWorkout,
  type BackupWorkout,
} from '../../domain/backupWorkout';
import type {Workout} from '../../domain/workout';
import type {WorkoutRepository} from '../../storage/WorkoutRepository';

/** Oldest first. */
export async function readAllWorkouts(
  repository: WorkoutRepository,
  userId: string,
): Promise<Workout[]> {
  const chunks: Workout[][] = [];
  await repository.forEachChunk(userId, chunk => {
    chunks.push(chunk);
  });
  return chunks.flat();
}

/** Adds the workouts whose ids are new, in one transaction, and returns their count. */
export async function restoreWorkouts(
  repository: WorkoutRepository,
  userId: string,
  workouts: BackupWorkout[],
): Promise<number> {
  const added = await repository.add(
    userId,
    workouts.map(workout => fromBackupWorkout(workout, userId)),
    'restore',
  );
  return added.length;
}
