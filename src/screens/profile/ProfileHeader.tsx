import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {useTasks} from '../../contexts/RuntimeContext';
import type {UserProfile} from '../../domain/profile';
import {useAppSelector} from '../../store/hooks';
import {selectSyncStatus} from '../../store/syncSlice';
import {spacing} from '../../theme/tokens';
import {describeBackup, GUEST_BACKUP} from './describeBackup';
import {EditProfileDialog} from './EditProfileDialog';

const AVATAR_SIZE = 72;

/** The avatar, the name and the state of the backup. */
export function ProfileHeader({profile}: {profile: UserProfile}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const status = useAppSelector(selectSyncStatus);
  const {displayName, avatarUrl, isGuest} = profile;
  const backup = isGuest ? GUEST_BACKUP : describeBackup(status);
  return (
    <>
      <View style={styles.header}>
        <Avatar
          isOwn
          name={displayName}
          imageUrl={avatarUrl}
          size={AVATAR_SIZE}
        />
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={2}>
            {displayName || (isGuest ? 'Guest' : 'Walker')}
          </AppText>
          <View style={styles.status}>
            <Icon name={backup.icon} size={14} color={backup.color} />
            <AppText
              aria-live="polite"
              variant="caption"
              color={backup.color}
              style={styles.titles}>
              {backup.label}
            </AppText>
          </View>
        </View>
        <Button
          label="Edit"
          accessibilityLabel="Edit profile"
          variant="secondary"
          size="pill"
          onPress={() => setIsEditing(true)}
        />
      </View>
      <BackupFailureBanner />
      {isEditing && (
        <EditProfileDialog
          profile={profile}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function BackupFailureBanner(): ReactElement | null {
  const {sync} = useTasks().account;
  const {isOnline, isSyncing, lastError} = useAppSelector(selectSyncStatus);
  return isOnline && lastError ? (
    <Banner
      tone="warning"
      title="The last backup failed"
      message={lastError}
      action={{
        label: isSyncing ? 'Trying…' : 'Retry',
        onPress: () => sync.requestSync(),
      }}
    />
  ) : null;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  titles: {flex: 1},
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
