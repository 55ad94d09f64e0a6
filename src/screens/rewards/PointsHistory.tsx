import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ListRenderItemInfo} from 'react-native';
import type {PointsEntry} from '../../api/generated';
import {useListPointsInfiniteQuery} from '../../api/rewardsApi';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {useToday} from '../../components/useLocalTime';
import {formatInteger} from '../../domain/format';
import {
  formatTimeOfDay,
  toLocalDate,
  type LocalDate,
} from '../../domain/localDate';
import {formatPeriod, getPeriod} from '../../domain/periods';
import {
  GOAL_POINTS,
  STREAK_BONUS_DAYS,
  STREAK_POINTS,
} from '../../domain/workoutPoints';
import {spacing} from '../../theme/tokens';
import {ServerList} from '../serverData/ServerList';

const REASON_APPEARANCE = {
  workout: {title: 'Workout', icon: 'walk'},
  goal: {title: 'Daily goal reached', icon: 'flag-checkered'},
  streak: {title: 'Streak bonus', icon: 'fire'},
  redeem: {title: 'Reward redeemed', icon: 'gift'},
  refund: {title: 'Points returned', icon: 'undo-variant'},
} as const;

function getEntryDate({createdAt}: PointsEntry): LocalDate {
  return toLocalDate(new Date(createdAt));
}

export function PointsHistory({header}: {header: ReactNode}): ReactElement {
  const query = useListPointsInfiniteQuery();
  const today = useToday();
  const entries = query.data?.pages.flatMap(page => page.entries);

  function renderEntry({
    item,
    index,
  }: ListRenderItemInfo<PointsEntry>): ReactElement {
    const date = getEntryDate(item);
    const previous = entries?.[index - 1];
    return (
      <View style={styles.entry}>
        {(!previous || getEntryDate(previous) !== date) && (
          <SectionTitle>
            {formatPeriod(getPeriod('day', date), today)}
          </SectionTitle>
        )}
        <ListGroup>
          <EntryRow entry={item} />
        </ListGroup>
      </View>
    );
  }

  return (
    <ServerList
      subject="your points"
      items={entries}
      getKey={entry => entry.id}
      renderItem={renderEntry}
      error={query.error}
      refresh={() => query.refetch({refetchCachedPages: false})}
      paging={query}
      header={header}
      emptyState={
        <EmptyState
          icon="star-outline"
          title="No points yet"
          message={`Earn 1 for every minute of a workout, ${GOAL_POINTS} for your daily goal and ${STREAK_POINTS} for a ${STREAK_BONUS_DAYS}-day streak.`}
        />
      }
    />
  );
}

function EntryRow({
  entry: {reason, amount, createdAt},
}: {
  entry: PointsEntry;
}): ReactElement {
  return (
    <ListRow
      {...REASON_APPEARANCE[reason]}
      subtitle={formatTimeOfDay(createdAt)}
      trailing={
        <AppText variant="section" color={amount > 0 ? 'success' : 'text'}>
          {`${amount > 0 ? '+' : '−'}${formatInteger(Math.abs(amount))}`}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({entry: {gap: spacing.sm}});
