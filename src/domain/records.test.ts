import {createEmptyActivity, type DailyActivity} from './activity';
import {shiftLocalDate} from './localDate';
import {appendToSummary, EMPTY_SUMMARY, getCurrentStreakDays} from './records';

function summarise(days: Record<string, Partial<DailyActivity>>) {
  return Object.entries(days)
    .map(([date, day]) => ({...createEmptyActivity(date), ...day}))
    .reduce(appendToSummary, EMPTY_SUMMARY);
}

test('keeps each record with its own date', () => {
  const actual = summarise({
    '2027-06-01': {steps: 9000, distanceM: 5000, activeMin: 70},
    '2027-06-02': {steps: 8000, distanceM: 6000, activeMin: 60},
  });
  expect(actual).toMatchObject({
    mostSteps: {value: 9000, date: '2027-06-01'},
    mostDistanceM: {value: 6000, date: '2027-06-02'},
    mostActiveMin: {value: 70, date: '2027-06-01'},
  });
});

test('keeps the earlier record on a tie', () => {
  const actual = summarise({
    '2027-06-01': {steps: 9000},
    '2027-06-02': {steps: 9000},
  });
  expect(actual.mostSteps?.date).toBe('2027-06-01');
});

test('sets no step record for a day of vibration', () => {
  expect(summarise({'2027-06-01': {activeMin: 10}}).mostSteps).toBeUndefined();
});

test.each(['2027-03-13', '2027-03-27', '2027-04-03'])(
  'continues a streak through a daylight saving change after %s',
  saturday => {
    const dates = [0, 1, 2].map(offset => shiftLocalDate(saturday, offset));
    const actual = summarise(
      Object.fromEntries(dates.map(date => [date, {goalMet: true}])),
    );
    expect(actual.longestStreak?.dayCount).toBe(3);
  },
);

test.each([
  ['2027-06-02', 2],
  ['2027-06-03', 2],
  ['2027-06-04', 0],
])(
  'counts a streak that ended on 2 June, on %s, as %i days',
  (today, expected) => {
    const summary = summarise({
      '2027-06-01': {goalMet: true},
      '2027-06-02': {goalMet: true},
    });
    expect(getCurrentStreakDays(summary, today)).toBe(expected);
  },
);
