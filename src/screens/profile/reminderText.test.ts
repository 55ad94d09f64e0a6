import {formatDays} from './reminderText';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[5, 4, 3, 2, 1], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0], 'Sundays'],
  [[0, 3, 1], 'Mon, Wed, Sun'],
])('days %j are formatted as "%s"', (days, expected) => {
  expect(formatDays(days)).toBe(expected);
});
