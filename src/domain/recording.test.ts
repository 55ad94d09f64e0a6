import fc from 'fast-check';
import {createGuestProfile} from './profile';
import {addInterval, createRecording, createWorkout} from './recording';
import {workoutSchema} from './workout';

const START_MS = new Date(2027, 5, 17, 9).getTime();

function createReading(timeSec, counters, fields = {}) {
  return {
    timeMs: START_MS + timeSec * 1000,
    motion: 'belt',
    speedKmh: 3.6,
    isDecelerating: false,
    counters,
    ...fields,
  };
}

function recordWorkout(readings) {
  let recording = createRecording({
    id: '0b9f6c3e-5a41-4d0e-9a57-1f0c2d3e4f50',
    profile: createGuestProfile('guest', new Date(START_MS)),
    device: {id: 'pad', name: 'Pad'},
    options: {mode: 'manual'},
    timeMs: START_MS,
    earliestStartMs: 0,
  });
  readings.slice(1).forEach((reading, index) => {
    recording = addInterval(recording, readings[index], reading);
  });
  return createWorkout(recording, false);
}

test('counters that start above zero count from their first value', () => {
  const actual = recordWorkout([
    createReading(0, {durationSec: 900, steps: 1500, calories: 40}),
    createReading(100, {durationSec: 1000, steps: 1650, calories: 46}),
  ]);
  expect(actual).toMatchObject({durationSec: 100, steps: 150, calories: 6});
});

test.each([6000, 65_536])('a wrap at %d s within a gap is counted', wrapSec => {
  const actual = recordWorkout([
    createReading(0, {durationSec: wrapSec - 400}),
    createReading(1200, {durationSec: 800}),
  ]);
  expect(actual.durationSec).toBe(1200);
});

test('a reset within a long gap is not taken for a wrap', () => {
  const actual = recordWorkout([
    createReading(0, {durationSec: 400}),
    createReading(20_000, {durationSec: 100}),
  ]);
  expect(actual.durationSec).toBe(100);
});

test('one frame of zero counters does not count the walk twice', () => {
  const actual = recordWorkout([
    createReading(0, {durationSec: 0, steps: 0}),
    createReading(600, {durationSec: 600, steps: 900}),
    createReading(601, {durationSec: 0, steps: 0}),
    createReading(602, {durationSec: 602, steps: 903}),
  ]);
  expect(actual).toMatchObject({durationSec: 600, steps: 900});
});

test('repeated statuses add no time', () => {
  const actual = recordWorkout(
    [0, 1, 1, 1, 2].map(timeSec =>
      createReading(timeSec, {durationSec: timeSec}),
    ),
  );
  expect(actual.durationSec).toBe(2);
});

test.each([
  ['absent', {}],
  ['always zero', {durationSec: 0, steps: 0, distanceM: 0, calories: 0}],
])(
  'counters that are %s are estimated while the belt moves',
  (_title, counters) => {
    const actual = recordWorkout([
      createReading(0, counters),
      createReading(700, counters),
      createReading(701, counters, {motion: 'stationary'}),
      createReading(900, counters, {motion: 'stationary'}),
    ]);
    expect(actual).toMatchObject({
      durationSec: 700,
      distanceM: 700,
      steps: 1000,
      calories: 52.27,
    });
  },
);

test('the walking MET is capped at 6', () => {
  const actual = recordWorkout(
    [0, 3600].map(durationSec =>
      createReading(durationSec, {durationSec}, {speedKmh: 10}),
    ),
  );
  expect(actual.calories).toBe(420);
});

test('a long workout keeps at most 60 speed samples, in order', () => {
  const {speedSamplesKmh} = recordWorkout(
    Array.from({length: 3841}, (_, durationSec) =>
      createReading(
        durationSec,
        {durationSec},
        {speedKmh: durationSec <= 1920 ? 2 : 4},
      ),
    ),
  );
  expect(speedSamplesKmh).toEqual([...Array(30).fill(2), ...Array(30).fill(4)]);
});

test("any readings give a workout within the server's limits", () => {
  const counter = fc.option(fc.nat(70_000), {nil: undefined});
  const sample = fc.record({
    gapSec: fc.integer({min: -100, max: 50_000}),
    motion: fc.constantFrom('belt', 'belt', 'stationary'),
    speedKmh: fc.nat(600),
    counters: fc.record({
      durationSec: counter,
      steps: counter,
      distanceM: counter,
      calories: counter,
    }),
  });
  fc.assert(
    fc.property(fc.array(sample), samples => {
      let timeSec = 0;
      const workout = workoutSchema.parse(
        recordWorkout(
          samples.map(({gapSec, counters, ...fields}) =>
            createReading((timeSec += gapSec), counters, fields),
          ),
        ),
      );
      const {durationSec, steps, calories, avgSpeedKmh} = workout;
      expect(durationSec).toBeLessThanOrEqual(43_200);
      expect(steps).toBeLessThanOrEqual(durationSec * 5);
      expect(calories).toBeLessThanOrEqual(50_000);
      expect(
        Math.max(avgSpeedKmh, ...workout.speedSamplesKmh),
      ).toBeLessThanOrEqual(25);
    }),
    {seed: 1, numRuns: 300},
  );
});
