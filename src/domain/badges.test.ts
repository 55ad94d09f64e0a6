import {calculateBadges} from './badges';
import {EMPTY_SUMMARY} from './records';

test('earns a badge exactly at its target', () => {
  const actual = calculateBadges({...EMPTY_SUMMARY, totalSteps: 50_000}, 'km');
  expect(actual.filter(badge => badge.isEarned)).toMatchObject([
    {kind: 'steps', tier: 'bronze'},
  ]);
});

test('reports the progress of each tier, up to 1', () => {
  const longestStreak = {from: '2027-06-01', to: '2027-06-15', dayCount: 15};
  const actual = calculateBadges({...EMPTY_SUMMARY, longestStreak}, 'km');
  expect(
    actual
      .filter(badge => badge.kind === 'streak')
      .map(badge => badge.progress),
  ).toEqual([1, 0.5, 0.15]);
});

test('converts a distance badge to miles without changing whether it is earned', () => {
  const actual = calculateBadges(
    {...EMPTY_SUMMARY, totalDistanceM: 50_000},
    'mi',
  );
  expect(actual.find(badge => badge.kind === 'distance')).toMatchObject({
    target: expect.closeTo(31.07),
    isEarned: true,
  });
});
