import type {IconName} from '../../components/Icon';
import type {Workout} from '../../domain/workout';
import type {ColorName} from '../../theme/colors';

interface SyncAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

/** How a signed-in user sees a workout's sync state. */
export function getSyncAppearance({
  syncState,
  syncNotice,
}: Workout): SyncAppearance {
  if (syncState === 'synced') {
    return {label: 'Backed up', icon: 'cloud-check-outline', color: 'success'};
  }
  return syncNotice?.kind === 'rejected'
    ? {label: 'Not backed up', icon: 'cloud-alert', color: 'error'}
    : {label: 'Waiting to back up', icon: 'cloud-upload', color: 'warning'};
}
