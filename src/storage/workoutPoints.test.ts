import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {cases} from '../../server/internal/points/testdata/goal_cases.json';
import {createTestRepository} from '../../test/support/createTestRepository';

const userId = 'ann';
const OVERLAP = {kind: 'overlap', message: 'Overlap'} as const;

/** Records `workout`, and syncs it with a server that pays the estimate. */
async function recordAndSync(repository, workout) {
  await repository.add(userId, [workout]);
  const estimate = await repository.getPoints(userId, workout);
  const {minutePoints: pointsAwarded, goalPoints, streakPoints} = estimate;
  const syncNotice = pointsAwarded === 0 ? OVERLAP : undefined;
  await repository.applyUploadResults(userId, [
    {
      id: workout.id,
      syncState: 'synced',
      pointsAwarded,
      goalPoints,
      streakPoints,
      syncNotice,
    },
  ]);
  return estimate;
}

function sumPoints(points) {
  const sumField = field =>
    points.reduce((total, entry) => total + entry[field], 0);
  return {
    workoutPoints: sumField('minutePoints'),
    goalPoints: sumField('goalPoints'),
    streakPoints: sumField('streakPoints'),
  };
}

function toWorkout({deletedIndex: _deletedIndex, ...input}) {
  return createSampleWorkout(input);
}

test.each(cases)('shared case: $name', async ({workouts: inputs, expected}) => {
  const {repository} = createTestRepository();
  const workouts = inputs.map(toWorkout);
  const estimates = [];
  for (const [index, {deletedIndex}] of inputs.entries()) {
    if (deletedIndex !== undefined) {
      await repository.delete(userId, workouts[deletedIndex]);
    }
    estimates.push(await recordAndSync(repository, workouts[index]));
  }

  const dates = workouts.map(workout => workout.localDate).sort();
  const days = await repository.listActivity(userId, {
    from: dates[0],
    to: dates.at(-1),
  });
  const {longestStreak} = await repository.getSummary(userId);
  expect({
    goalMetDates: days.filter(day => day.goalMet).map(day => day.date),
    longestStreakDays: longestStreak?.dayCount ?? 0,
    ...sumPoints(estimates),
  }).toEqual(expected);
});

test.each(
  cases.filter(({workouts}) =>
    workouts.every(input => !('deletedIndex' in input)),
  ),
)('shared case, offline: $name', async ({workouts: inputs, expected}) => {
  const {repository} = createTestRepository();
  const workouts = inputs.map(toWorkout);
  await repository.add(userId, workouts);

  const estimates = await Promise.all(
    workouts.map(workout => repository.getPoints(userId, workout)),
  );

  expect(expected).toMatchObject(sumPoints(estimates));
});

describe('the points of one workout', () => {
  const createWalk = (hour: number, steps: number) =>
    createSampleWorkout({
      steps,
      durationSec: 600,
      startedAt: new Date(2027, 5, 17, hour).toISOString(),
    });

  test('include the goal bonus only for the workout that met the goal', async () => {
    const {repository} = createTestRepository();
    const walks = [
      createWalk(8, 3000),
      createWalk(9, 3000),
      createWalk(10, 3000),
    ];
    await repository.add(userId, walks);
    const actual = await Promise.all(
      walks.map(walk => repository.getPoints(userId, walk)),
    );
    expect(actual.map(points => points?.totalPoints)).toEqual([10, 30, 10]);
  });

  test('include the goal bonus after the deletion of a workout that was never uploaded', async () => {
    const {repository} = createTestRepository();
    const [first, second] = [createWalk(8, 6000), createWalk(9, 6000)];
    await repository.add(userId, [first]);
    await repository.delete(userId, first);
    await repository.add(userId, [second]);
    expect(await repository.getPoints(userId, second)).toMatchObject({
      goalPoints: 20,
    });
  });

  test('are those that the server paid once it is synced', async () => {
    const {repository} = createTestRepository();
    const walk = {...createWalk(8, 6000), goalPoints: 0, streakPoints: 10};
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    expect(await repository.getPoints(userId, walk)).toEqual({
      minutePoints: 10,
      goalPoints: 0,
      streakPoints: 10,
      totalPoints: 20,
      streakDays: 7,
    });
  });

  test('are zero when the server found an overlap', async () => {
    const {repository} = createTestRepository();
    const walk = {
      ...createWalk(8, 6000),
      pointsAwarded: 0,
      syncNotice: OVERLAP,
    };
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    expect(await repository.getPoints(userId, walk)).toMatchObject({
      totalPoints: 0,
    });
  });
});
