import {selectIsSignedIn} from '../../store/accountSlice';
import {showToast} from '../../store/toastSlice';
import type {TaskContext} from '../TaskContext';

/** Tells the user how to recover the workouts of a quarantined day. */
export function reportStorageRepairs({
  workouts,
  store,
  services,
}: TaskContext): void {
  workouts.onChange(({cause}) => {
    if (cause !== 'repair') {
      return;
    }
    services.crashReporter.recordError(
      'storage',
      new Error('an invalid stored day was quarantined'),
    );
    const remedy = selectIsSignedIn(store.getState())
      ? 'Sign out and in again'
      : 'Restore a backup';
    store.dispatch(
      showToast(
        `Some workouts on this phone were damaged. ${remedy} to bring them back.`,
      ),
    );
  });
}
