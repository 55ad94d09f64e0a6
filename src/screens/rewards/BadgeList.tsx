import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {ListSkeleton} from '../../components/Skeleton';
import {BADGE_KINDS, type Badge, type BadgeKind} from '../../domain/badges';
import {formatInteger} from '../../domain/format';
import type {Units, UserProfile} from '../../domain/profile';
import {useListBadgesQuery} from '../../store/historyApi';
import {spacing} from '../../theme/tokens';
import {Medal} from './Medal';

const KIND_TITLES = {
  steps: 'Total steps',
  distance: 'Total distance',
  streak: 'Longest streak',
};
const TIER_LABELS = {bronze: 'Bronze', silver: 'Silver', gold: 'Gold'};

export function BadgeList({
  profile: {id, units},
}: {
  profile: UserProfile;
}): ReactElement {
  const {
    data: badges,
    isError,
    refetch,
  } = useListBadgesQuery({userId: id, units});
  if (isError) {
    return (
      <ErrorState
        title="Couldn’t show your badges"
        message="Your workouts are safe. Please try again."
        onRetry={refetch}
      />
    );
  }
  if (!badges) {
    return <ListSkeleton />;
  }
  return (
    <>
      {BADGE_KINDS.map(kind => (
        <BadgeCard
          key={kind}
          kind={kind}
          badges={badges.filter(badge => badge.kind === kind)}
          units={units}
        />
      ))}
    </>
  );
}

interface CardProps {
  kind: BadgeKind;
  /** Bronze, silver and gold. */
  badges: Badge[];
  units: Units;
}

function BadgeCard({kind, badges, units}: CardProps): ReactElement {
  const unit = {steps: 'steps', distance: units, streak: 'days'}[kind];
  // Rounding down keeps an unearned badge from reading as complete.
  const formatValue = (value: number): string =>
    formatInteger(Math.floor(value));
  const formatTarget = (target: number): string =>
    `${formatInteger(Math.ceil(target))} ${unit}`;
  const next = badges.find(badge => !badge.isEarned);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {KIND_TITLES[kind]}
      </AppText>
      <View style={styles.medals}>
        {badges.map(badge => (
          <View
            accessible
            key={badge.tier}
            aria-label={`${TIER_LABELS[badge.tier]}, ${formatTarget(badge.target)}, ${badge.isEarned ? 'earned' : 'not earned yet'}`}
            style={styles.medal}>
            <Medal badge={badge} />
            <AppText
              variant="captionStrong"
              color={badge.isEarned ? 'text' : 'textSecondary'}>
              {TIER_LABELS[badge.tier]}
            </AppText>
            <AppText isCentered variant="label" color="textSecondary">
              {formatTarget(badge.target)}
            </AppText>
          </View>
        ))}
      </View>
      {next && (
        <ProgressBar
          progress={next.progress}
          label={`${KIND_TITLES[kind]}, towards ${next.tier}`}
        />
      )}
      <AppText
        isCentered
        variant="caption"
        color={next ? 'textSecondary' : 'success'}>
        {next
          ? `${formatValue(next.value)} of ${formatTarget(next.target)} for ${next.tier}`
          : 'All three earned. Well done!'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  medals: {flexDirection: 'row', marginBottom: spacing.xs},
  medal: {flex: 1, alignItems: 'center'},
});
