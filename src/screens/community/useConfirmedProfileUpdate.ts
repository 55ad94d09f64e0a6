import {patchUser} from '../../api/accountRequests';
import {useRuntime} from '../../contexts/RuntimeContext';
import type {ProfileChanges} from '../../domain/profile';

/**
 * Returns a function that changes the profile on the server before the phone,
 * so that the app never misstates what other users can see.
 */
export function useConfirmedProfileUpdate(): (
  changes: ProfileChanges,
) => Promise<void> {
  const {http, tasks} = useRuntime();
  return async changes => {
    await patchUser(http, changes);
    await tasks.account.updateProfile(changes);
  };
}
