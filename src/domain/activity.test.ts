import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {
  calculateActivity,
  calculateHourlySteps,
  createEmptyActivity,
  getActivityLevel,
} from './activity';

const date = '2027-06-17';

function createWalk(hour: number, minute: number, durationSec: number) {
  return createSampleWorkout({
    startedAt: new Date(2027, 5, 17, hour, minute).toISOString(),
    durationSec,
    steps: 4000,
  });
}

test('leaves the distance and time of a pet workout out of the rollup', () => {
  expect(calculateActivity(date, [createSampleWorkout({mode: 'pet'})])).toEqual(
    createEmptyActivity(date),
  );
});

test('orders workouts by instant when their UTC offsets differ', () => {
  const first = createSampleWorkout({
    startedAt: '2027-06-17T10:00:00+02:00',
    goalSteps: 1000,
  });
  const second = createSampleWorkout({
    startedAt: '2027-06-17T09:00:00Z',
    goalSteps: 9000,
  });
  expect(calculateActivity(date, [second, first]).goals?.goalSteps).toBe(1000);
});

test('splits the steps of a workout between the hours that it spans', () => {
  expect(calculateHourlySteps([createWalk(9, 50, 2400)]).slice(8, 12)).toEqual([
    0, 1000, 3000, 0,
  ]);
});

test('counts steps after midnight in the last hour', () => {
  expect(calculateHourlySteps([createWalk(23, 40, 2400)])[23]).toBe(4000);
});

test.each([
  [1999, 1],
  [2000, 2],
  [5999, 3],
  [6000, 4],
])('gives %i of 6,000 steps the level %i', (steps, expected) => {
  const day = calculateActivity(date, [
    createSampleWorkout({steps, durationSec: 60}),
  ]);
  expect(getActivityLevel(day)).toBe(expected);
});
