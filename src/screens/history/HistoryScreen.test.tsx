import {fireEvent, screen} from '@testing-library/react-native';
import {BarChart} from 'react-native-gifted-charts';
import {
  createSampleHistory,
  createSampleWorkout,
} from '../../../dev/sampleWorkouts';
import {renderGuestApp} from '../../../test/support/renderApp';
import {storeWorkouts} from '../../../test/support/storeWorkouts';
import type {Workout} from '../../domain/workout';

const walk = createSampleWorkout();
const lastWeekWalk = createSampleWorkout({
  localDate: '2027-06-08',
  durationSec: 1800,
  steps: 7000,
});

async function openHistory(workouts: Workout[]) {
  const app = await renderGuestApp();
  await storeWorkouts(app, workouts);
  await app.tap('History');
  return app;
}

test('reads "No workouts yet" without workouts', async () => {
  await openHistory([]);
  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

test('says that only this week is empty when earlier workouts exist', async () => {
  await openHistory([lastWeekWalk]);
  expect(screen.getByText('No workouts in this week')).toBeOnTheScreen();
});

test('loads on Retry after a failed read', async () => {
  const app = await openHistory([lastWeekWalk]);
  app.phone.storage.shouldFailReads = true;
  await app.tap('Previous week');
  app.phone.storage.shouldFailReads = false;
  await app.tap('Retry');
  expect(screen.getByText('Walk · 30:00')).toBeOnTheScreen();
});

test('pages past a period that cannot be read', async () => {
  const app = await openHistory([lastWeekWalk]);
  app.phone.storage.shouldFailReads = true;
  await app.tap('Day');
  app.phone.storage.shouldFailReads = false;
  await app.tap('Previous day');
  expect(screen.getByText('No workouts on this day')).toBeOnTheScreen();
});

describe('the list', () => {
  test.each([
    ['manual', '9:02 · 3.15 km · 4,500 steps'],
    ['pet', '9:02 · 1.35 km'],
    ['burn', '9:02 · Intensity 7 · 131 kcal'],
  ] as const)('shows the figures of a %s workout', async (mode, expected) => {
    await openHistory([createSampleWorkout({mode})]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('puts the latest day first', async () => {
    await openHistory([createSampleWorkout({localDate: '2027-06-14'}), walk]);
    const headings = screen.getAllByRole('heading', {name: /day, \d+ June/});
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Thursday, 17 June',
      'Monday, 14 June',
    ]);
  });

  test('shows a workout that is saved while it is open', async () => {
    const app = await openHistory([]);
    await storeWorkouts(app, [walk]);
    expect(screen.getByText('Walk · 45:00')).toBeOnTheScreen();
  });

  test('uses miles when the user does', async () => {
    const app = await openHistory([walk]);
    await app.run(() => app.tasks.account.updateProfile({units: 'mi'}));
    expect(screen.getByText('9:02 · 1.96 mi · 4,500 steps')).toBeOnTheScreen();
  });
});

describe('periods', () => {
  test('page back to the previous week', async () => {
    const app = await openHistory([walk, lastWeekWalk]);
    await app.tap('Previous week');
    expect(screen.getByText('7 – 13 June')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Walk · /)).toHaveLength(1);
  });

  test('do not page into the future', async () => {
    await openHistory([walk]);
    expect(screen.getByRole('button', {name: 'Next week'})).toBeDisabled();
  });

  test('total the steps of a month', async () => {
    const app = await openHistory([walk, lastWeekWalk]);
    await app.tap('Month');
    expect(screen.getByText('11,500')).toBeOnTheScreen();
  });

  test('compare the daily average with the period before', async () => {
    await openHistory([walk, lastWeekWalk]);
    expect(
      screen.getByText('13% more a day than the week before'),
    ).toBeOnTheScreen();
  });

  test('follow today into the next week', async () => {
    const app = await openHistory([walk]);
    await app.advance(4 * 24 * 3_600_000);
    expect(screen.getByText('21 – 27 June')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test("draws each date's steps and the goal line", async () => {
    const app = await openHistory([walk]);
    const layout = {nativeEvent: {layout: {width: 320}}};
    await app.run(() =>
      fireEvent(
        screen.getByRole('button', {name: /^Monday, 14 June/}),
        'layout',
        layout,
      ),
    );
    const {data, referenceLine1Position} =
      screen.UNSAFE_getByType(BarChart).props;
    expect(data).toHaveLength(7);
    expect(data[3].value).toBe(4500);
    expect(referenceLine1Position).toBe(6000);
  });

  test('opens the day of a tapped bar', async () => {
    const app = await openHistory([walk]);
    await app.tap(/^Tuesday, 15 June/);
    expect(screen.getByText('No workouts on this day')).toBeOnTheScreen();
  });
});

describe('personal records', () => {
  test('show the longest streak with its dates', async () => {
    const app = await openHistory(
      createSampleHistory({workoutCount: 12, lastDate: '2027-06-10'}),
    );
    await app.tap('Records');
    expect(screen.getByText('3 days')).toBeOnTheScreen();
    expect(screen.getByText('8 – 10 June')).toBeOnTheScreen();
  });

  test('open the day of a record', async () => {
    const app = await openHistory([walk, lastWeekWalk]);
    await app.tap('Records');
    await app.tap(/^Most steps/);
    expect(screen.getByText('Walk · 30:00')).toBeOnTheScreen();
  });

  test('are not set by a pet walk', async () => {
    const app = await openHistory([createSampleWorkout({mode: 'pet'})]);
    await app.tap('Records');
    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });
});
