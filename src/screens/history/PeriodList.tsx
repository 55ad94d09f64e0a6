import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useScreenContentStyle} from '../../components/Screen';
import type {LocalDate} from '../../domain/localDate';
import {getPeriod, shiftPeriod, type PeriodKind} from '../../domain/periods';
import type {UserProfile} from '../../domain/profile';
import {groupByDate} from '../../domain/workout';
import {useGetPeriodHistoryQuery} from '../../store/historyApi';
import {spacing} from '../../theme/tokens';
import {DayGroup} from './DayGroup';
import {HistoryPlaceholder} from './HistoryPlaceholder';
import {PeriodCard} from './PeriodCard';
import {PeriodPager} from './PeriodPager';
import {SyncBanner} from './SyncBanner';

/** Without `date`, the period follows today through midnight. */
export interface Selection {
  kind: PeriodKind;
  date?: LocalDate;
}

interface Props {
  profile: UserProfile;
  today: LocalDate;
  selection: Selection;
  onSelect: (selection: Selection) => void;
}

/** The selected period: its card, and its workouts grouped by day. */
export function PeriodList({
  profile,
  today,
  selection,
  onSelect,
}: Props): ReactElement {
  const period = getPeriod(selection.kind, selection.date ?? today);
  // `data` keeps the previous period on screen until the next one is read.
  const {data, isError, refetch} = useGetPeriodHistoryQuery({
    userId: profile.id,
    ...period,
  });
  const history = isError ? undefined : data;
  const list = useRef<FlatList>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [period.from, period.to]);

  function selectAdjacentPeriod(direction: -1 | 1): void {
    const {kind, to} = shiftPeriod(period, direction);
    onSelect({kind, date: to < today ? to : undefined});
  }

  const header = history?.hasAnyWorkout ? (
    <View style={styles.listHeader}>
      <SyncBanner />
      <PeriodCard
        history={history}
        profile={profile}
        today={today}
        onShiftPeriod={selectAdjacentPeriod}
        onSelectDate={date => onSelect({kind: 'day', date})}
      />
    </View>
  ) : null;
  return (
    <FlatList
      ref={list}
      data={groupByDate(history?.workouts ?? []).reverse()}
      keyExtractor={group => group.date}
      renderItem={({item}) => (
        <DayGroup {...item} profile={profile} today={today} />
      )}
      initialNumToRender={3}
      contentContainerStyle={useScreenContentStyle()}
      ListHeaderComponent={
        isError ? (
          <PeriodPager
            period={period}
            today={today}
            onShiftPeriod={selectAdjacentPeriod}
          />
        ) : (
          header
        )
      }
      ListEmptyComponent={
        <HistoryPlaceholder
          history={history}
          isError={isError}
          onRetry={refetch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({listHeader: {gap: spacing.md}});
