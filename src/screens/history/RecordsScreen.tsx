import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {FigureTile} from '../../components/Figure';
import type {IconName} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {ListSkeleton} from '../../components/Skeleton';
import {useToday} from '../../components/useLocalTime';
import {formatCount, formatDistance, formatInteger} from '../../domain/format';
import {formatDate, formatDateRange} from '../../domain/periods';
import type {Units, UserProfile} from '../../domain/profile';
import {
  getCurrentStreakDays,
  type DayRecord,
  type LifetimeSummary,
} from '../../domain/records';
import {selectProfile} from '../../store/accountSlice';
import {useGetRecordsQuery} from '../../store/historyApi';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme/tokens';

export function RecordsScreen(): ReactElement {
  const profile = useAppSelector(selectProfile);
  return (
    <Screen header={<ScreenHeader title="Personal records" />}>
      {profile && <Records profile={profile} />}
    </Screen>
  );
}

function Records({profile: {id, units}}: {profile: UserProfile}): ReactElement {
  const navigation = useNavigation();
  const {data: summary, isError, refetch} = useGetRecordsQuery({userId: id});
  if (isError) {
    return (
      <ErrorState
        title="Couldn’t load your records"
        message="Your workouts are still saved on this phone."
        onRetry={refetch}
      />
    );
  }
  if (!summary) {
    return <ListSkeleton />;
  }
  if (!summary.mostActiveMin) {
    return (
      <EmptyState
        icon="medal"
        title="No records yet"
        message="Your best days and your longest streak appear here after your first workout.">
        <Button
          label="Start your first workout"
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Home'}, {pop: true})
          }
        />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.tiles}>
        <FigureTile
          icon="shoe-print"
          value={formatInteger(summary.totalSteps)}
          label="steps in total"
        />
        <FigureTile
          icon="route"
          value={formatDistance(summary.totalDistanceM, units)}
          label={`${units} in total`}
        />
      </View>
      <BestDays summary={summary} units={units} />
      <Streaks summary={summary} />
    </>
  );
}

function BestDays({
  summary,
  units,
}: {
  summary: LifetimeSummary;
  units: Units;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();

  function renderRecord(
    title: string,
    icon: IconName,
    record: DayRecord | undefined,
    formatValue: (value: number) => string,
  ): ReactElement | undefined {
    return (
      record && (
        <ListRow
          icon={icon}
          title={title}
          subtitle={formatDate(record.date, today)}
          trailing={
            <AppText variant="section">{formatValue(record.value)}</AppText>
          }
          onPress={() =>
            navigation.navigate(
              'Tabs',
              {screen: 'History', params: {date: record.date}},
              {pop: true},
            )
          }
        />
      )
    );
  }

  return (
    <>
      <SectionTitle>Best days</SectionTitle>
      <ListGroup>
        {renderRecord(
          'Most steps',
          'shoe-print',
          summary.mostSteps,
          formatInteger,
        )}
        {renderRecord(
          'Furthest',
          'route',
          summary.mostDistanceM,
          value => `${formatDistance(value, units)} ${units}`,
        )}
        {renderRecord(
          'Most active',
          'clock',
          summary.mostActiveMin,
          value => `${formatInteger(value)} min`,
        )}
      </ListGroup>
    </>
  );
}

function Streaks({summary}: {summary: LifetimeSummary}): ReactElement {
  const today = useToday();
  const {longestStreak} = summary;
  return (
    <>
      <SectionTitle>Streaks</SectionTitle>
      <ListGroup>
        <ListRow
          icon="fire"
          title="Current streak"
          subtitle="Daily goals met in a row"
          trailing={
            <AppText variant="section">
              {formatCount(getCurrentStreakDays(summary, today), 'day')}
            </AppText>
          }
        />
        {longestStreak && (
          <ListRow
            icon="medal"
            title="Longest streak"
            subtitle={formatDateRange(longestStreak, today)}
            trailing={
              <AppText variant="section">
                {formatCount(longestStreak.dayCount, 'day')}
              </AppText>
            }
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.sm},
});
