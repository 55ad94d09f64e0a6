import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {cases} from '../../server/internal/points/testdata/goal_cases.json';
import {createTestRepository} from '../../test/support/createTestRepository';
import {workoutModeSchema} from '../domain/workout';

const userId = 'ann';

describe.each(cases)('$name', ({workouts: inputs, expected}) => {
  it('gives the goals, streak and points that the server gives', async () => {
    const {repository} = createTestRepository();
    const workouts = inputs.map(input =>
      createSampleWorkout({
        ...input,
        mode: workoutModeSchema.parse(input.mode),
      }),
    );
    for (const workout of workouts) {
      await repository.add(userId, [workout]);
    }

    const dates = workouts.map(workout => workout.localDate).sort();
    const days = await repository.listActivity(userId, {
      from: dates[0],
      to: dates[dates.length - 1],
    });
    const points = await Promise.all(
      workouts.map(workout => repository.getPoints(userId, workout)),
    );
    const sumPoints = (field: 'minutePoints' | 'goalPoints' | 'streakPoints') =>
      points.reduce((total, entry) => total + entry![field], 0);
    expect({
      goalMetDates: days.filter(day => day.goalMet).map(day => day.date),
      longestStreakDays:
        (await repository.getSummary(userId)).longestStreak?.dayCount ?? 0,
      workoutPoints: sumPoints('minutePoints'),
      goalPoints: sumPoints('goalPoints'),
      streakPoints: sumPoints('streakPoints'),
    }).toEqual(expected);
  });
});

describe('the points of one workout', () => {
  const createWalk = (hour: number, steps: number) =>
    createSampleWorkout({
      steps,
      durationSec: 600,
      startedAt: new Date(2027, 5, 17, hour).toISOString(),
    });

  it('include the goal bonus only for the workout that met the goal', async () => {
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

  it('include no second goal bonus after a deletion', async () => {
    const {repository} = createTestRepository();
    const [first, second] = [createWalk(8, 6000), createWalk(9, 6000)];
    await repository.add(userId, [first]);
    await repository.delete(userId, first);
    await repository.add(userId, [second]);
    expect(await repository.getPoints(userId, second)).toMatchObject({
      goalPoints: 0,
    });
  });

  it('are zero when the server found an overlap', async () => {
    const {repository} = createTestRepository();
    const walk = {
      ...createWalk(8, 6000),
      syncNotice: {kind: 'overlap', message: 'Overlap'} as const,
    };
    await repository.applyDownload(userId, {workouts: [walk], deletedIds: []});
    expect(await repository.getPoints(userId, walk)).toMatchObject({
      totalPoints: 0,
    });
  });
});
