import {
  getProfileKey,
  getUserKeyPrefix,
  getWorkoutKeyPrefix,
} from '../../storage/userKeys';
import type {AccountContext} from './AccountContext';

/** Carries out the removal that the account state records, if any. Safe to repeat. */
export async function finishRemoval(context: AccountContext): Promise<void> {
  const {state, workouts, workoutTask, services} = context;
  const {removal} = await state.read();
  if (!removal) {
    return;
  }
  if (removal.scope === 'all') {
    // An unreadable checkpoint must not block every later sign-in.
    await workoutTask
      .releaseUser(removal.userId)
      .catch(error => services.crashReporter.recordError('storage', error));
    await workouts.removeUserData(removal.userId);
  } else {
    await removeSyncedData(context, removal.userId);
  }
  await state.update(current => ({...current, removal: undefined}));
}

/** Keeps only the workouts, deletions and profile changes that are not uploaded. */
async function removeSyncedData(
  {services: {storage}, workouts, profiles}: AccountContext,
  userId: string,
): Promise<void> {
  const prefix = getUserKeyPrefix(userId);
  const keptPrefixes = [getWorkoutKeyPrefix(userId), getProfileKey(userId)];
  const keys = (await storage.getAllKeys()).filter(
    key =>
      key.startsWith(prefix) &&
      !keptPrefixes.some(kept => key.startsWith(kept)),
  );
  await storage.removeMany(keys);
  await workouts.removeSynced(userId);
  await profiles.removeSynced(userId);
}
