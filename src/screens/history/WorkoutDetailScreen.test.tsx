import {screen} from '@testing-library/react-native';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {
  renderApp,
  renderGuestApp,
  type TestApp,
} from '../../../test/support/renderApp';
import {storeWorkouts} from '../../../test/support/storeWorkouts';

const walk = createSampleWorkout();

async function openDetail(app: TestApp, workout = walk) {
  await storeWorkouts(app, [workout]);
  await app.tap('History');
  await app.tap(/^Walk · /);
  return app;
}

async function renderSignedInApp() {
  const app = await renderApp();
  await app.run(() =>
    app.tasks.account.register({
      email: 'ann@example.com',
      password: 'long password',
    }),
  );
  return app;
}

test('shows the totals and the speed chart', async () => {
  await openDetail(await renderGuestApp());
  expect(screen.getByLabelText('4.2 avg km/h')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Speed over time, top speed 5.3 km/h'),
  ).toBeOnTheScreen();
});

test('shows speeds in mph when the user uses miles', async () => {
  const app = await openDetail(await renderGuestApp());
  await app.run(() => app.tasks.account.updateProfile({units: 'mi'}));
  expect(screen.getByLabelText('2.6 avg mph')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Speed over time, top speed 3.3 mph'),
  ).toBeOnTheScreen();
});

test('says that a partial workout ended early', async () => {
  await openDetail(await renderGuestApp(), {...walk, isPartial: true});
  expect(screen.getByText('Recording ended early')).toBeOnTheScreen();
});

describe('Delete', () => {
  test('removes the workout after confirmation and returns to History', async () => {
    const app = await openDetail(await renderGuestApp());
    await app.tap('Delete');
    await app.tap('Delete workout');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  test('keeps the workout on Cancel', async () => {
    const app = await openDetail(await renderGuestApp());
    await app.tap('Delete');
    await app.tap('Cancel');
    await app.tap('Back');
    expect(screen.getByText('Walk · 45:00')).toBeOnTheScreen();
  });

  test('shows a failed write in the dialog', async () => {
    const app = await openDetail(await renderGuestApp());
    app.phone.storage.shouldFailWrites = true;
    await app.tap('Delete');
    await app.tap('Delete workout');
    expect(
      screen.getByText('Couldn’t delete the workout. Try again.'),
    ).toBeOnTheScreen();
  });
});

describe('for a signed-in user', () => {
  test('History marks a workout as waiting until the phone is online', async () => {
    const app = await renderSignedInApp();
    await app.run(() => app.phone.network.setOnline(false));
    await storeWorkouts(app, [walk]);
    await app.tap('History');
    expect(screen.getByLabelText('Waiting to back up')).toBeOnTheScreen();

    await app.run(() => app.phone.network.setOnline(true));
    expect(screen.getByLabelText('Backed up')).toBeOnTheScreen();
  });

  test('History offers Retry after a failed upload', async () => {
    const app = await renderSignedInApp();
    app.phone.server.isOffline = true;
    await storeWorkouts(app, [walk]);
    await app.tap('History');
    app.phone.server.isOffline = false;
    await app.tap('Retry');
    expect(screen.getByLabelText('Backed up')).toBeOnTheScreen();
  });

  test('says when the server refused the workout', async () => {
    await openDetail(await renderSignedInApp(), {...walk, steps: 90_000});
    expect(screen.getByText('Saved on this phone only')).toBeOnTheScreen();
  });

  test('says why an overlapping workout earned nothing', async () => {
    const app = await renderSignedInApp();
    await storeWorkouts(app, [createSampleWorkout({mode: 'flow'})]);
    await openDetail(app);
    expect(screen.getByText('No points for this workout')).toBeOnTheScreen();
  });

  test('says when another phone deleted the open workout', async () => {
    const app = await openDetail(await renderSignedInApp());
    const userId = app.store.getState().account.profile!.id;
    await app.run(() =>
      app.workouts.applyDownload(userId, {workouts: [], deletedIds: [walk.id]}),
    );
    expect(screen.getByText('This workout was deleted')).toBeOnTheScreen();
  });
});
