import {screen} from '@testing-library/react-native';
import {subHours} from 'date-fns';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {
  renderControlScreen,
  renderHomeDuringWalk,
  selectPetMode,
  startSession,
} from '../../../test/support/controlSteps';
import {renderApp} from '../../../test/support/renderApp';
import {selectProfile} from '../../store/accountSlice';

test('the daily goal bonus has its own line', async () => {
  const {app} = await renderControlScreen();
  const earlierWalk = createSampleWorkout({
    startedAt: subHours(app.phone.clock.now(), 2).toISOString(),
    durationSec: 59 * 60,
    steps: 1000,
  });
  const userId = selectProfile(app.store.getState())!.id;
  await app.run(() => app.workouts.add(userId, [earlierWalk]));
  await startSession(app, 60);

  await app.tap('Stop');

  expect(screen.getByText('21 points')).toBeOnTheScreen();
  expect(screen.getByText('+1')).toBeOnTheScreen();
  expect(screen.getByText('+20')).toBeOnTheScreen();
});

test('a guest is told to sign in to collect the points', async () => {
  const {app} = await renderHomeDuringWalk(60);

  await app.tap('Stop');

  expect(screen.getByText(/Sign in to collect/)).toBeOnTheScreen();
});

test('a pet walk earns its per-minute points', async () => {
  const {app} = await renderControlScreen();
  await selectPetMode(app);
  await startSession(app, 60);

  await app.tap('Stop');

  expect(screen.getByText('1 point')).toBeOnTheScreen();
});

test('a partial workout says that the connection was lost', async () => {
  const {app, device} = await renderControlScreen();
  await startSession(app, 60);

  await app.run(() => device.switchOff());
  await app.advance(10_000);

  expect(screen.getByText(/your workout up to that moment/)).toBeOnTheScreen();
});

test('a Summary that covers another screen returns to it', async () => {
  const {app} = await renderHomeDuringWalk(60);
  await app.tap('History');
  await app.tap(/Records/);
  await app.tap('Stop');

  await app.tap('Back');

  expect(screen.getByRole('heading', {name: /records/i})).toBeOnTheScreen();
  expect(screen.queryByText('Nice walk!')).not.toBeOnTheScreen();
});

test('a workout that overlaps a credited one says that it earns no points', async () => {
  const app = await renderApp();
  await app.run(() =>
    app.tasks.account.register({
      email: 'sam@example.com',
      password: 'long enough',
      displayName: 'Sam',
    }),
  );
  const userId = selectProfile(app.store.getState())!.id;
  const startedAt = new Date(app.phone.clock.now()).toISOString();
  await app.run(() =>
    app.workouts.add(userId, [createSampleWorkout({startedAt})]),
  );
  await app.addDevice();
  await app.tap('Start');
  await startSession(app, 60);

  await app.tap('Stop');

  expect(screen.getByText('No points for this workout')).toBeOnTheScreen();
});

test('Retry shows a workout that could not be read', async () => {
  const {app} = await renderHomeDuringWalk(60);
  const read = jest.spyOn(app.workouts, 'get');
  read.mockRejectedValue(new Error('read failed'));
  await app.tap('Stop');
  read.mockRestore();

  await app.tap('Retry');

  expect(screen.getByText('Nice walk!')).toBeOnTheScreen();
});

test('Retry shows points that could not be read', async () => {
  const {app} = await renderHomeDuringWalk(60);
  const read = jest.spyOn(app.workouts, 'getPoints');
  read.mockRejectedValue(new Error('read failed'));
  await app.tap('Stop');
  read.mockRestore();

  await app.tap('Retry');

  expect(screen.getByText('1 point')).toBeOnTheScreen();
});

test('Done leads to History while the workout is loading', async () => {
  const {app} = await renderHomeDuringWalk(60);
  jest.spyOn(app.workouts, 'get').mockReturnValue(new Promise(() => {}));
  await app.tap('Stop');

  await app.tap('Done');

  expect(screen.getByRole('tab', {name: 'History'})).toBeSelected();
});

test('a deleted workout is named as deleted', async () => {
  const {app} = await renderHomeDuringWalk(60);
  jest.spyOn(app.workouts, 'get').mockResolvedValue(undefined);

  await app.tap('Stop');

  expect(screen.getByText('This workout was deleted')).toBeOnTheScreen();
});
