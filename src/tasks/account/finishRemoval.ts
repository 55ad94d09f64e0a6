import type {AccountState} from '../../storage/accountState';
import {
  getProfileKey,
  type ProfileRepository,
} from '../../storage/ProfileRepository';
import type {StoredValue} from '../../storage/StoredValue';
import {getUserKeyPrefix} from '../../storage/userKeys';
import type {TaskContext} from '../TaskContext';

/** Carries out the removal that `state` records, if any. Safe to repeat. */
export async function finishRemoval(
  context: TaskContext,
  state: StoredValue<AccountState>,
  profiles: ProfileRepository,
): Promise<void> {
  const {removal} = await state.read();
  if (!removal) {
    return;
  }
  if (removal.scope === 'all') {
    await context.workouts.removeUserData(removal.userId);
  } else {
    await removeSyncedData(context, profiles, removal.userId);
  }
  await state.update(current => ({...current, removal: undefined}));
}

/** Keeps only the workouts, deletions and profile changes that are not uploaded. */
async function removeSyncedData(
  {services: {storage}, workouts}: TaskContext,
  profiles: ProfileRepository,
  userId: string,
): Promise<void> {
  const prefix = getUserKeyPrefix(userId);
  const keptPrefixes = [`${prefix}workouts/`, getProfileKey(userId)];
  const keys = (await storage.getAllKeys()).filter(
    key =>
      key.startsWith(prefix) &&
      !keptPrefixes.some(kept => key.startsWith(kept)),
  );
  await storage.removeMany(keys);
  await workouts.removeSynced(userId);
  await profiles.removeSynced(userId);
}
