import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Leaderboard} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {formatCount} from '../../domain/format';
import type {UserProfile} from '../../domain/profile';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncSlice';
import {spacing} from '../../theme/tokens';
import {useAction} from '../forms/useAction';
import {ConsentDialog} from './ConsentDialog';
import {useConfirmedProfileUpdate} from './useConfirmedProfileUpdate';

interface Props {
  leaderboard: Leaderboard;
  profile: UserProfile;
}

function describeStanding({leaderboard, profile}: Props): string {
  if (!profile.leaderboardOptIn) {
    return 'Only you can see this';
  }
  const entry = leaderboard.entries.find(({userId}) => userId === profile.id);
  if (entry) {
    return `You’re number ${entry.rank}`;
  }
  return leaderboard.mySteps > 0
    ? 'Keep going to reach the list'
    : 'Take a walk to get listed';
}

/** The user's own week, with the button that joins or leaves the leaderboard. */
export function StandingCard({leaderboard, profile}: Props): ReactElement {
  const updateProfile = useConfirmedProfileUpdate();
  const isOnline = useAppSelector(selectIsOnline);
  const [isJoining, setIsJoining] = useState(false);
  const leave = useAction(() => updateProfile({leaderboardOptIn: false}));
  const button = profile.leaderboardOptIn ? (
    <Button
      label="Leave"
      accessibilityLabel="Leave the leaderboard"
      variant="tonal"
      size="pill"
      isDisabled={!isOnline}
      onPress={leave.run}
    />
  ) : (
    <Button
      label="Join"
      accessibilityLabel="Join the leaderboard"
      size="pill"
      isDisabled={!isOnline}
      onPress={() => setIsJoining(true)}
    />
  );
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <Avatar
            isOwn
            name={profile.displayName}
            imageUrl={profile.avatarUrl}
          />
        }
        title={formatCount(leaderboard.mySteps, 'step')}
        subtitle={describeStanding({leaderboard, profile})}
        trailing={button}
      />
      {leave.errorMessage ? (
        <AppText role="alert" variant="caption" color="error">
          {leave.errorMessage}
        </AppText>
      ) : null}
      {isJoining && (
        <ConsentDialog
          title="Join the leaderboard?"
          message="Other walkers will see your name, your photo and your steps for the week. You can leave at any time."
          confirmLabel="Join"
          changes={{leaderboardOptIn: true}}
          onAccepted={() => setIsJoining(false)}
          onCancel={() => setIsJoining(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: spacing.xs}});
