import {workoutSchema, type Workout} from '../../domain/workout';
import type {
  AddCause,
  DownloadedChanges,
  UploadResult,
} from '../WorkoutRepository';
import {dayTable, quarantineTable} from './tables';
import type {Transaction} from './Transaction';
import {isInHistory, WorkoutEditor, type Edits} from './WorkoutEditor';

export async function addWorkouts(
  transaction: Transaction,
  userId: string,
  workouts: Workout[],
  cause: AddCause,
): Promise<Edits> {
  const editor = await WorkoutEditor.load(transaction, workouts);
  for (const workout of workouts) {
    const stored = editor.find(workout.id);
    if (!editor.isKnown(workout.id)) {
      editor.put(
        workoutSchema.parse({
          ...workout,
          userId,
          syncState: 'local',
          syncNotice: undefined,
        }),
      );
    } else if (cause === 'restore' && stored?.syncState === 'deleted') {
      editor.put({...stored, syncState: 'local', syncNotice: undefined});
    }
  }
  return editor.flush();
}

export async function deleteWorkout(
  transaction: Transaction,
  id: string,
): Promise<Edits> {
  const editor = await WorkoutEditor.load(transaction, [{id}]);
  const stored = editor.find(id);
  if (isInHistory(stored)) {
    editor.put({...stored, syncState: 'deleted'});
  }
  return editor.flush();
}

export async function applyUploadResults(
  transaction: Transaction,
  results: UploadResult[],
): Promise<Edits> {
  const editor = await WorkoutEditor.load(transaction, results);
  for (const result of results) {
    if (result.syncState === 'deleted') {
      editor.purge(result.id);
    } else {
      updateSyncFields(editor, result);
    }
  }
  return editor.flush();
}

export async function applyDownload(
  transaction: Transaction,
  userId: string,
  {workouts, deletedIds}: DownloadedChanges,
): Promise<Edits> {
  const editor = await WorkoutEditor.load(transaction, [
    ...workouts,
    ...deletedIds.map(id => ({id})),
  ]);
  deletedIds.forEach(id => editor.purge(id));
  for (const downloaded of workouts) {
    const workout = workoutSchema.parse({
      ...downloaded,
      userId,
      syncState: 'synced',
    });
    if (editor.isKnown(workout.id)) {
      updateSyncFields(editor, workout);
    } else {
      editor.put(workout);
    }
  }
  return editor.flush();
}

export async function removeSyncedWorkouts(
  transaction: Transaction,
): Promise<void> {
  const days = await transaction.getMany(
    dayTable,
    await transaction.listIds(dayTable),
  );
  const unsynced = [...days.values()]
    .flatMap(day => day.workouts)
    .filter(workout => workout.syncState !== 'synced');
  await transaction.removeAllExcept(quarantineTable);
  const editor = await WorkoutEditor.load(transaction, unsynced);
  unsynced.forEach(workout => editor.put(workout));
  editor.flush();
}

/** Only a `local` workout changes: a tombstone wins, and a synced workout is final. */
function updateSyncFields(
  editor: WorkoutEditor,
  {id, syncState, pointsAwarded, syncNotice}: UploadResult,
): void {
  const stored = editor.find(id);
  if (stored?.syncState === 'local') {
    editor.put(
      workoutSchema.parse({...stored, syncState, pointsAwarded, syncNotice}),
    );
  }
}
