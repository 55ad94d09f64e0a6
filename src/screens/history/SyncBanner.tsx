import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useTasks} from '../../contexts/RuntimeContext';
import {formatCount} from '../../domain/format';
import {useAppSelector} from '../../store/hooks';
import {selectSyncStatus} from '../../store/syncSlice';

/** Says why changes wait for upload. Nothing shows while sync works. */
export function SyncBanner(): ReactElement | null {
  const {sync} = useTasks().account;
  const {isOnline, pendingCount, lastError} = useAppSelector(selectSyncStatus);
  if (pendingCount === 0) {
    return null;
  }
  const changes = formatCount(pendingCount, 'change');
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="You’re offline"
        message={`${changes} will be backed up when you’re back online.`}
      />
    );
  }
  return lastError ? (
    <Banner
      tone="warning"
      title={`${changes} not backed up yet`}
      message={lastError}
      action={{label: 'Retry', onPress: () => sync.requestSync()}}
    />
  ) : null;
}
