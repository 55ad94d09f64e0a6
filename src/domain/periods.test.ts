import {createEmptyActivity} from './activity';
import {
  calculatePeriodTotals,
  calculateStepsChangePercent,
  formatPeriod,
  getPeriod,
  shiftPeriod,
} from './periods';

const today = '2027-06-15';

function calculateTotals(stepsByDate: Record<string, number>) {
  const days = Object.entries(stepsByDate).map(([date, steps]) => ({
    ...createEmptyActivity(date),
    steps,
  }));
  return calculatePeriodTotals(days, today);
}

test('puts a Sunday in the week that started on Monday', () => {
  expect(getPeriod('week', '2027-06-13')).toMatchObject({
    from: '2027-06-07',
    to: '2027-06-13',
  });
});

test('shifts from a long month to the whole of a leap February', () => {
  expect(shiftPeriod(getPeriod('month', '2028-03-31'), -1)).toMatchObject({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test.each([
  ['day', today, 'Today'],
  ['day', '2027-06-13', 'Sunday, 13 June'],
  ['day', '2026-06-13', 'Saturday, 13 June 2026'],
  ['week', '2027-06-13', '7 – 13 June'],
  ['week', '2027-06-01', '31 May – 6 Jun'],
  ['week', '2027-01-01', '28 Dec 2026 – 3 Jan'],
  ['month', today, 'June 2027'],
] as const)('formats the %s of %s as "%s"', (kind, date, expected) => {
  expect(formatPeriod(getPeriod(kind, date), today)).toBe(expected);
});

test('averages steps over the dates up to today', () => {
  expect(
    calculateTotals({'2027-06-14': 4000, '2027-06-15': 0, '2027-06-16': 0})
      .averageSteps,
  ).toBe(2000);
});

test('compares periods of different lengths by their daily average', () => {
  const current = calculateTotals({'2027-06-14': 6000});
  const previous = calculateTotals({'2027-06-07': 5000, '2027-06-08': 5000});
  expect(calculateStepsChangePercent(current, previous)).toBe(20);
});

test('makes no comparison with a period without steps', () => {
  expect(
    calculateStepsChangePercent(
      calculateTotals({[today]: 6000}),
      calculateTotals({'2027-06-14': 0}),
    ),
  ).toBeUndefined();
});
