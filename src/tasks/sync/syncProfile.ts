import {getUser, patchUser} from '../../api/accountRequests';
import {toRequestFailure} from '../../api/RequestError';
import {toUserProfile} from '../../api/toUserProfile';
import type {ProfileChanges} from '../../domain/profile';
import type {ProfileRepository} from '../../storage/ProfileRepository';
import {refreshProfile} from '../../store/accountSlice';
import {showToast} from '../../store/toastSlice';
import type {TaskContext} from '../TaskContext';
import type {SyncTarget} from './SyncTarget';

/**
 * Sends the fields edited on this phone and stores the server's profile, so
 * edits of different fields on two phones both survive.
 */
export async function syncProfile(
  context: TaskContext,
  profiles: ProfileRepository,
  target: SyncTarget,
): Promise<void> {
  const {http, store} = context;
  const {userId, signal} = target;
  const changes = await profiles.getPendingChanges(userId);
  try {
    const user = await (Object.keys(changes).length > 0
      ? patchUser(http, changes, signal)
      : getUser(http, signal));
    const profile = await profiles.saveBase(toUserProfile(user), changes);
    store.dispatch(refreshProfile(profile));
  } catch (error) {
    const {field, message} = toRequestFailure(error);
    if (!field || !(field in changes)) {
      throw error;
    }
    // A refused field would otherwise block every later edit.
    const value = changes[field as keyof ProfileChanges];
    await profiles.discardChanges(userId, {[field]: value});
    store.dispatch(showToast(`A profile change was undone. ${message}`));
    await syncProfile(context, profiles, target);
  }
}
