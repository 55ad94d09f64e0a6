import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Leaderboard, LeaderboardEntry} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {formatCount, formatInteger} from '../../domain/format';
import type {LocalDate} from '../../domain/localDate';
import {formatPeriod, getPeriod} from '../../domain/periods';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

/** From left to right. */
const COLUMNS = [
  {rank: 2, color: 'silver', height: 60, avatarSize: 52},
  {rank: 1, color: 'gold', height: 84, avatarSize: 64},
  {rank: 3, color: 'bronze', height: 44, avatarSize: 52},
] as const;

export const PODIUM_SIZE = COLUMNS.length;

/** The screen reader's text for an entry. */
export function describeEntry(
  {rank, displayName, steps}: LeaderboardEntry,
  isOwn: boolean,
): string {
  return `Number ${rank}, ${isOwn ? 'you' : displayName}, ${formatCount(steps, 'step')}`;
}

interface Props {
  leaderboard: Leaderboard;
  userId: string;
  today: LocalDate;
}

export function Podium({
  leaderboard: {weekStart, entries},
  userId,
  today,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          Most steps
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatPeriod(getPeriod('week', weekStart), today)}
        </AppText>
      </View>
      <View style={styles.columns}>
        {COLUMNS.map(column => {
          const entry = entries[column.rank - 1];
          return (
            <Column
              key={column.rank}
              column={column}
              entry={entry}
              isOwn={entry?.userId === userId}
            />
          );
        })}
      </View>
    </Card>
  );
}

interface ColumnProps {
  column: (typeof COLUMNS)[number];
  /** Undefined while fewer users than `column.rank` have steps. */
  entry?: LeaderboardEntry;
  isOwn: boolean;
}

function Column({
  column: {rank, color, height, avatarSize},
  entry,
  isOwn,
}: ColumnProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={
        entry ? describeEntry(entry, isOwn) : `Number ${rank}, nobody yet`
      }
      style={styles.column}>
      {rank === 1 && <Icon name="crown" size={26} color="gold" />}
      <View style={[styles.ring, {borderColor: colors[color]}]}>
        <Avatar
          name={entry?.displayName ?? ''}
          imageUrl={entry?.avatarUrl}
          size={avatarSize}
          isOwn={isOwn}
        />
      </View>
      <AppText
        variant="bodyStrong"
        color={entry ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.name}>
        {isOwn ? 'You' : (entry?.displayName ?? 'Nobody yet')}
      </AppText>
      {entry && (
        <AppText variant="caption" color="textSecondary">
          {formatInteger(entry.steps)}
        </AppText>
      )}
      <View
        style={[
          styles.step,
          {minHeight: height, backgroundColor: colors[color]},
        ]}>
        <AppText variant="figureMedium" color="onMedal">
          {rank}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  columns: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  column: {flex: 1, alignItems: 'center'},
  ring: {padding: 2, borderWidth: 3, borderRadius: radius.full},
  name: {maxWidth: '100%', marginTop: spacing.xs},
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderRadius: spacing.xs,
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
  },
});
