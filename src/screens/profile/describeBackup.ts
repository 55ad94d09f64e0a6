import type {IconName} from '../../components/Icon';
import {formatCount} from '../../domain/format';
import type {SyncStatus} from '../../store/syncSlice';
import type {ColorName} from '../../theme/colors';

interface BackupAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const GUEST_BACKUP: BackupAppearance = {
  label: 'Saved on this phone only',
  icon: 'cellphone',
  color: 'textSecondary',
};

/** The status line of a signed-in user. */
export function describeBackup({
  isOnline,
  pendingCount,
  rejectedCount,
  lastError,
}: SyncStatus): BackupAppearance {
  const waiting = `${formatCount(pendingCount, 'change')} waiting`;
  if (!isOnline) {
    const label = pendingCount > 0 ? `Offline · ${waiting}` : 'You’re offline';
    return {label, icon: 'cloud-off-outline', color: 'textSecondary'};
  }
  if (pendingCount > 0) {
    return {label: waiting, icon: 'cloud-upload', color: 'warning'};
  }
  if (lastError) {
    return {label: 'Backup paused', icon: 'cloud-alert', color: 'warning'};
  }
  if (rejectedCount > 0) {
    const label = `${formatCount(rejectedCount, 'workout')} not backed up`;
    return {label, icon: 'cloud-alert', color: 'error'};
  }
  return {
    label: 'All workouts backed up',
    icon: 'check-bold',
    color: 'success',
  };
}
