import {useNavigation} from '@react-navigation/native';
import {format, getISODay, parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {
  getActivityLevel,
  type ActivityLevel,
  type DailyActivity,
} from '../../domain/activity';
import {formatCount} from '../../domain/format';
import type {LocalDate} from '../../domain/localDate';
import {getPeriod, WEEKDAY_INITIALS} from '../../domain/periods';
import {
  useGetWorkoutCountsQuery,
  useListActivityQuery,
} from '../../store/historyApi';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

/** Slightly under a seventh, so that rounding never wraps Sunday to the next row. */
const COLUMN_WIDTH_PERCENT = 14.28;
/** Five rows fit above the tab bar in a 390 x 844 window. */
const ROW_HEIGHT = 34;

const LEVEL_COLORS: Record<ActivityLevel, {fill: ColorName; text: ColorName}> =
  {
    0: {fill: 'divider', text: 'textSecondary'},
    1: {fill: 'calendarLevel1', text: 'text'},
    2: {fill: 'calendarLevel2', text: 'text'},
    3: {fill: 'calendarLevel3', text: 'onPrimary'},
    4: {fill: 'calendarLevel4', text: 'onPrimary'},
  };

interface Props {
  userId: string;
  today: LocalDate;
}

/**
 * The current month, shaded by activity. It appears with the first workout. The
 * whole card is one button, because a day is too small for a finger.
 */
export function MonthGrid({userId, today}: Props): ReactElement | null {
  const navigation = useNavigation();
  const {from, to} = getPeriod('month', today);
  const {currentData: days} = useListActivityQuery({userId, from, to});
  const {currentData: counts} = useGetWorkoutCountsQuery({userId});
  if (!days || !counts?.workoutCount) {
    return null;
  }
  const firstDay = parseISO(from);
  const monthName = format(firstDay, 'MMMM');
  const goalDayCount = days.filter(day => day.goalMet).length;
  const goalText = `Goal met on ${formatCount(goalDayCount, 'day')}`;
  const openMonth = (): void =>
    navigation.navigate('Tabs', {
      screen: 'History',
      params: {date: today, period: 'month'},
    });
  return (
    <Touchable aria-label={`${monthName}. ${goalText}`} onPress={openMonth}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="section">{monthName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {goalText}
          </AppText>
        </View>
        <View style={styles.grid}>
          {WEEKDAY_INITIALS.map((initial, index) => (
            <AppText
              key={index}
              isCentered
              variant="caption"
              color="textSecondary"
              style={styles.column}>
              {initial}
            </AppText>
          ))}
        </View>
        <View style={styles.grid}>
          <View
            style={{
              width: `${(getISODay(firstDay) - 1) * COLUMN_WIDTH_PERCENT}%`,
            }}
          />
          {days.map(day => (
            <DayCell key={day.date} day={day} today={today} />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

function DayCell({
  day,
  today,
}: {
  day: DailyActivity;
  today: LocalDate;
}): ReactElement {
  const colors = useColors();
  const {date} = day;
  const {fill, text} = LEVEL_COLORS[getActivityLevel(day)];
  const isFuture = date > today;
  return (
    <View
      style={[
        styles.column,
        styles.cell,
        {borderColor: date === today ? colors.primary : colors.surface},
      ]}>
      <View
        style={[
          styles.fill,
          {backgroundColor: colors[isFuture ? 'surfaceVariant' : fill]},
        ]}>
        <AppText
          variant="captionStrong"
          color={isFuture ? 'textSecondary' : text}
          maxFontSizeMultiplier={1.6}>
          {parseISO(date).getDate()}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md, paddingHorizontal: spacing.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {width: `${COLUMN_WIDTH_PERCENT}%`},
  cell: {
    minHeight: ROW_HEIGHT,
    padding: 1,
    borderWidth: 1.5,
    borderRadius: radius.sm + 2.5,
  },
  fill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
