import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen, useScreenContentStyle} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useToday} from '../../components/useLocalTime';
import type {LocalDate} from '../../domain/localDate';
import {getPeriod, shiftPeriod, type PeriodKind} from '../../domain/periods';
import type {UserProfile} from '../../domain/profile';
import {groupByDate} from '../../domain/workout';
import type {TabScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {useGetPeriodHistoryQuery} from '../../store/historyApi';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme/tokens';
import {DayGroup} from './DayGroup';
import {HistoryPlaceholder} from './HistoryPlaceholder';
import {PeriodCard} from './PeriodCard';
import {SyncBanner} from './SyncBanner';

const PERIOD_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
] as const;

/** Without `date`, the period follows today through midnight. */
interface Selection {
  kind: PeriodKind;
  date?: LocalDate;
}

export function HistoryScreen({
  navigation,
  route,
}: TabScreenProps<'History'>): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  const today = useToday();
  const [selection, setSelection] = useState<Selection>({kind: 'week'});
  const requestedDate = route.params?.date;
  useEffect(() => {
    if (requestedDate) {
      setSelection({
        kind: 'day',
        date: requestedDate === today ? undefined : requestedDate,
      });
      navigation.setParams({date: undefined});
    }
  }, [navigation, requestedDate, today]);

  const recordsButton = (
    <Button
      label="Records"
      icon="medal"
      variant="secondary"
      size="pill"
      onPress={() => navigation.navigate('Records')}
    />
  );
  return (
    profile && (
      <Screen
        isScrollable={false}
        header={<TabHeader title="History" action={recordsButton} />}>
        <View style={styles.segments}>
          <SegmentedControl
            options={PERIOD_OPTIONS}
            value={selection.kind}
            onChange={kind => setSelection({...selection, kind})}
          />
        </View>
        <PeriodList
          profile={profile}
          today={today}
          selection={selection}
          onSelect={setSelection}
        />
      </Screen>
    )
  );
}

interface PeriodListProps {
  profile: UserProfile;
  today: LocalDate;
  selection: Selection;
  onSelect: (selection: Selection) => void;
}

function PeriodList({
  profile,
  today,
  selection,
  onSelect,
}: PeriodListProps): ReactElement {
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

  function turnPage(direction: -1 | 1): void {
    const {kind, to} = shiftPeriod(period, direction);
    onSelect({kind, date: to < today ? to : undefined});
  }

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
        history?.hasAnyWorkout ? (
          <View style={styles.listHeader}>
            <SyncBanner />
            <PeriodCard
              history={history}
              profile={profile}
              today={today}
              onTurnPage={turnPage}
              onSelectDate={date => onSelect({kind: 'day', date})}
            />
          </View>
        ) : null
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

const styles = StyleSheet.create({
  segments: {paddingBottom: spacing.sm, paddingHorizontal: spacing.screen},
  listHeader: {gap: spacing.md},
});
