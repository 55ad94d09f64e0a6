import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {Icon} from '../../components/Icon';
import {formatDistance, formatInteger} from '../../domain/format';
import type {LocalDate} from '../../domain/localDate';
import {
  calculatePeriodTotals,
  calculateStepsChangePercent,
  type PeriodKind,
} from '../../domain/periods';
import type {UserProfile} from '../../domain/profile';
import type {PeriodHistory} from '../../store/historyApi';
import {spacing} from '../../theme/tokens';
import {PeriodChart} from './PeriodChart';
import {PeriodPager} from './PeriodPager';

interface Props {
  history: PeriodHistory;
  profile: UserProfile;
  today: LocalDate;
  onShiftPeriod: (direction: -1 | 1) => void;
  onSelectDate: (date: LocalDate) => void;
}

/** A period's totals and steps chart, with paging. */
export function PeriodCard({
  history,
  profile,
  today,
  onShiftPeriod,
  onSelectDate,
}: Props): ReactElement {
  const {period, days, previousDays} = history;
  const totals = calculatePeriodTotals(days, today);
  const changePercent = calculateStepsChangePercent(
    totals,
    calculatePeriodTotals(previousDays, today),
  );
  const goalSteps =
    days.flatMap(day => day.goals ?? []).pop()?.goalSteps ?? profile.goalSteps;
  return (
    <Card style={styles.card}>
      <View style={styles.pager}>
        <PeriodPager
          period={period}
          today={today}
          onShiftPeriod={onShiftPeriod}
        />
      </View>
      <View>
        <View accessible style={styles.steps}>
          <AppText variant="figureMedium">
            {formatInteger(totals.steps)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {period.kind === 'day'
              ? `of ${formatInteger(goalSteps)} steps`
              : `steps · ${formatInteger(totals.averageSteps)} a day`}
          </AppText>
        </View>
        {changePercent !== undefined && (
          <Comparison kind={period.kind} changePercent={changePercent} />
        )}
      </View>
      <PeriodChart
        history={history}
        goalSteps={goalSteps}
        today={today}
        onSelectDate={onSelectDate}
      />
      <Divider bold />
      <View style={styles.figures}>
        <Figure
          value={formatDistance(totals.distanceM, profile.units)}
          label={profile.units}
        />
        <Figure value={formatInteger(totals.activeMin)} label="active min" />
        <Figure value={formatInteger(totals.calories)} label="kcal" />
      </View>
    </Card>
  );
}

function Comparison({
  kind,
  changePercent,
}: {
  kind: PeriodKind;
  changePercent: number;
}): ReactElement {
  const isIncrease = changePercent > 0;
  const color = isIncrease ? 'success' : 'textSecondary';
  const trendIcon = isIncrease ? 'trending-up' : 'trending-down';
  const change = `${formatInteger(Math.abs(changePercent))}% ${isIncrease ? 'more' : 'fewer'}${kind === 'day' ? '' : ' a day'} than`;
  return (
    <View style={styles.comparison}>
      <Icon
        name={changePercent === 0 ? 'trending-neutral' : trendIcon}
        size={16}
        color={color}
      />
      <AppText variant="caption" color={color} style={styles.fill}>
        {changePercent === 0 ? 'About the same as' : change} the {kind} before
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: 2, paddingBottom: spacing.md},
  pager: {marginHorizontal: -spacing.md, marginBottom: -spacing.sm},
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  figures: {flexDirection: 'row', gap: spacing.xs},
  comparison: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  fill: {flex: 1},
});
