import type {ReactElement} from 'react';
import {calculateHourlySteps} from '../../domain/activity';
import type {LocalDate} from '../../domain/localDate';
import {describeDay, WEEKDAY_INITIALS} from '../../domain/periods';
import type {PeriodHistory} from '../../store/historyApi';
import {StepsChart} from './StepsChart';

const HOURS_PER_LABEL = 6;
const DAYS_PER_LABEL = 7;

interface Props {
  history: PeriodHistory;
  goalSteps: number;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** Steps by hour for a day, and by date for a week or a month. */
export function PeriodChart({
  history: {period, days, workouts},
  goalSteps,
  today,
  onSelectDate,
}: Props): ReactElement {
  if (period.kind === 'day') {
    const hourBars = calculateHourlySteps(workouts).map((steps, hour) => ({
      steps,
      isHighlighted: true,
      label: hour % HOURS_PER_LABEL === 0 ? `${hour}:00` : undefined,
    }));
    return <StepsChart caption="Steps each hour" bars={hourBars} />;
  }
  const bars = days.map((day, index) => {
    const bar = {steps: day.steps, isHighlighted: day.goalMet};
    if (period.kind === 'month') {
      return {
        ...bar,
        label: index % DAYS_PER_LABEL === 0 ? String(index + 1) : undefined,
      };
    }
    const action = {
      label: describeDay(day, today),
      onPress: () => onSelectDate(day.date),
    };
    return {
      ...bar,
      label: WEEKDAY_INITIALS[index],
      action: day.date <= today ? action : undefined,
    };
  });
  return (
    <StepsChart caption="Steps each day" bars={bars} goalSteps={goalSteps} />
  );
}
