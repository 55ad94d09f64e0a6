import {selectIsSignedIn} from '../../store/accountSlice';
import {showToast} from '../../store/toastSlice';
import type {TaskContext} from '../TaskContext';

/** Tells the user how the workouts of a quarantined day can return. */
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
      ? 'Those that were backed up will return by themselves.'
      : 'Restore a backup to bring them back.';
    store.dispatch(
      showToast(`Some workouts on this phone were damaged. ${remedy}`),
    );
  });
}
