import {isOverlapping, workoutSchema, type Workout} from '../../domain/workout';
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
      editor.put(workoutSchema.parse(toPendingUpload({...workout, userId})));
    } else if (cause === 'restore' && stored?.syncState === 'deleted') {
      editor.put(toPendingUpload(stored));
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

export async function requeueWorkouts(
  transaction: Transaction,
  ids: string[],
): Promise<Edits> {
  const editor = await WorkoutEditor.load(
    transaction,
    ids.map(id => ({id})),
  );
  ids
    .map(id => editor.find(id))
    .filter(isInHistory)
    .forEach(workout => editor.put(toPendingUpload(workout)));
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
  for (const downloaded of workouts.filter(
    ({id}) => !deletedIds.includes(id),
  )) {
    const workout = workoutSchema.parse({
      ...downloaded,
      userId,
      syncState: 'synced',
    });
    if (editor.find(workout.id)) {
      updateSyncFields(editor, workout);
    } else if (editor.isKnown(workout.id)) {
      // The server has lost a deletion that it had confirmed.
      editor.put({...workout, syncState: 'deleted'});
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

/** An overlap stays until the server's next result, so that its date does not count it twice. */
function toPendingUpload(workout: Workout): Workout {
  return {
    ...workout,
    syncState: 'local',
    syncNotice: isOverlapping(workout) ? workout.syncNotice : undefined,
    goalPoints: undefined,
    streakPoints: undefined,
  };
}

/** A tombstone wins over the server's result. */
function updateSyncFields(editor: WorkoutEditor, result: UploadResult): void {
  const {id, syncState, syncNotice} = result;
  const {pointsAwarded, goalPoints, streakPoints} = result;
  const stored = editor.find(id);
  if (!isInHistory(stored)) {
    return;
  }
  const updated = workoutSchema.parse({
    ...stored,
    syncState,
    syncNotice,
    pointsAwarded,
    goalPoints,
    streakPoints,
  });
  if (JSON.stringify(updated) !== JSON.stringify(stored)) {
    editor.put(updated);
  }
}
