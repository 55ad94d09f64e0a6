import fc from 'fast-check';
import {FAKE_PAD} from '../../test/support/FakeDevice';
import {formatSpeed} from './format';
import {createDefaultPresets, getSpeedRange, stepSpeed, toKmh} from './speed';

const COARSE_PAD = {
  ...FAKE_PAD,
  minSpeedKmh: 0.96,
  maxSpeedKmh: 6.43,
  speedIncrementKmh: 0.32,
};
const MPH_PAD = {
  ...FAKE_PAD,
  minSpeedKmh: 0.966,
  maxSpeedKmh: 6.116,
  speedIncrementKmh: 0.161,
  targetUnit: 'mph',
};

test('steps of 0.1 km/h never drift', () => {
  const range = getSpeedRange(FAKE_PAD, 'manual');
  let speed = range.min;
  for (let tapCount = 0; tapCount < 38; tapCount++) {
    speed = stepSpeed(speed, 1, range, 'km');
  }
  expect(toKmh(speed)).toBe(4.3);
});

test('every step changes the display in its direction, or reaches the limit', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(FAKE_PAD, COARSE_PAD, MPH_PAD),
      fc.constantFrom('km', 'mi'),
      fc.array(fc.constantFrom(1, 1, -1), {minLength: 100, maxLength: 200}),
      (device, units, directions) => {
        const range = getSpeedRange(device, 'manual');
        const display = speed => Number(formatSpeed(toKmh(speed), units));
        directions.reduce((speed, direction) => {
          const next = stepSpeed(speed, direction, range, units);
          const isAtLimit = next === (direction > 0 ? range.max : range.min);
          const change = (display(next) - display(speed)) * direction;
          expect(isAtLimit || change > 0).toBe(true);
          return next;
        }, range.min);
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

test.each([
  ['0.1 km/h increments', FAKE_PAD, 300],
  ['0.32 km/h increments', COARSE_PAD, 288],
  ['mph targets', MPH_PAD, 290],
  ['a lower maximum', {...FAKE_PAD, maxSpeedKmh: 2.5}, 250],
])('the Pet cap is rounded down for a pad with %s', (_title, device, max) => {
  expect(getSpeedRange(device, 'pet').max).toBe(max);
});

test('the default presets of a fast pad are walking speeds', () => {
  const actual = createDefaultPresets({
    ...FAKE_PAD,
    minSpeedKmh: 1,
    maxSpeedKmh: 12,
  });
  expect(actual).toEqual([2, 3, 4, 5]);
});
