import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LeaderboardEntry} from '../../api/generated';
import {useGetLeaderboardQuery} from '../../api/leaderboardApi';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {useToday} from '../../components/useLocalTime';
import {formatInteger} from '../../domain/format';
import {getPeriod} from '../../domain/periods';
import type {UserProfile} from '../../domain/profile';
import {spacing} from '../../theme/tokens';
import {ServerList} from '../serverData/ServerList';
import {describeEntry, Podium, PODIUM_SIZE} from './Podium';
import {StandingCard} from './StandingCard';

export function Leaderboard({profile}: {profile: UserProfile}): ReactElement {
  const today = useToday();
  const {data, error, refetch} = useGetLeaderboardQuery(
    getPeriod('week', today).from,
  );
  return (
    <ServerList
      subject="the leaderboard"
      items={data?.entries.slice(PODIUM_SIZE)}
      getKey={entry => entry.userId}
      renderItem={({item}) => (
        <EntryRow entry={item} isOwn={item.userId === profile.id} />
      )}
      error={error}
      refresh={refetch}
      header={
        data && (
          <>
            <StandingCard leaderboard={data} profile={profile} />
            <Podium leaderboard={data} userId={profile.id} today={today} />
          </>
        )
      }
    />
  );
}

function EntryRow({
  entry,
  isOwn,
}: {
  entry: LeaderboardEntry;
  isOwn: boolean;
}): ReactElement {
  return (
    <Card
      accessible
      aria-label={describeEntry(entry, isOwn)}
      style={styles.row}>
      <AppText
        isCentered
        variant="bodyStrong"
        color="textSecondary"
        style={styles.rank}>
        {entry.rank}
      </AppText>
      <Avatar
        name={entry.displayName}
        imageUrl={entry.avatarUrl}
        size={40}
        isOwn={isOwn}
      />
      <View style={styles.name}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {isOwn ? 'You' : entry.displayName}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color="primary">
        {formatInteger(entry.steps)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  rank: {minWidth: spacing.screen},
  name: {flex: 1},
});
