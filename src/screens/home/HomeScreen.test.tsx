import {screen} from '@testing-library/react-native';
import {
  createSampleHistory,
  createSampleWorkout,
} from '../../../dev/sampleWorkouts';
import {createTestClock} from '../../../test/support/createTestClock';
import {FAKE_PLATE} from '../../../test/support/FakeDevice';
import {
  createTestPhone,
  renderGuestApp,
  type TestApp,
} from '../../../test/support/renderApp';
import {storeWorkouts} from '../../../test/support/storeWorkouts';
import {selectActiveDevice} from '../../store/devicesSlice';

const walk = createSampleWorkout();

describe("today's totals", () => {
  test('add up the workouts of today only', async () => {
    const app = await renderGuestApp();
    await storeWorkouts(app, [
      walk,
      createSampleWorkout({mode: 'burn', durationSec: 600}),
      createSampleWorkout({localDate: '2027-06-16'}),
    ]);
    expect(screen.getByLabelText('4,500 of 6,000 steps')).toBeOnTheScreen();
    expect(screen.getByLabelText('55 of 60 active min')).toBeOnTheScreen();
  });

  test('show that the goal is reached by minutes alone', async () => {
    const app = await renderGuestApp();
    await storeWorkouts(app, [
      createSampleWorkout({durationSec: 3600, steps: 100}),
    ]);
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  });

  test('keep the goal of the first workout when the profile changes', async () => {
    const app = await renderGuestApp();
    await storeWorkouts(app, [walk]);
    await app.run(() => app.tasks.account.updateProfile({goalSteps: 1000}));
    expect(screen.getByLabelText('4,500 of 6,000 steps')).toBeOnTheScreen();
  });

  test('use miles when the user does', async () => {
    const app = await renderGuestApp();
    await storeWorkouts(app, [walk]);
    await app.run(() => app.tasks.account.updateProfile({units: 'mi'}));
    expect(screen.getByLabelText('1.96 mi')).toBeOnTheScreen();
  });

  test('load on Retry after a failed read', async () => {
    const app = await renderGuestApp();
    app.workouts.onChange(() => (app.phone.storage.shouldFailReads = true));
    await storeWorkouts(app, [walk]);
    app.phone.storage.shouldFailReads = false;
    await app.tap('Retry');
    expect(screen.getByLabelText('4,500 of 6,000 steps')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  async function startWalk(app: TestApp, mode: 'manual' | 'pet') {
    await app.addDevice({capabilities: ['speed', 'pet']});
    await app.run(() => app.tasks.workout.startWalk(mode));
    await app.advance(150_000);
  }

  test('counts while it runs', async () => {
    const app = await renderGuestApp();
    await storeWorkouts(app, [walk]);
    await startWalk(app, 'manual');
    expect(screen.getByLabelText('47 of 60 active min')).toBeOnTheScreen();
  });

  test('counts once after it is saved', async () => {
    const app = await renderGuestApp();
    await startWalk(app, 'manual');
    await app.tap('Stop');
    await app.advance(5000);
    await app.tap('Done');
    await app.tap('Home');
    expect(screen.getByLabelText('2 of 60 active min')).toBeOnTheScreen();
  });

  test('no longer counts after its workout is deleted', async () => {
    const app = await renderGuestApp();
    await startWalk(app, 'manual');
    await app.tap('Stop');
    await app.advance(5000);
    await app.tap('Done');
    await app.tap(/^Walk · /);
    await app.tap('Delete');
    await app.tap('Delete workout');
    await app.tap('Home');
    expect(screen.getByLabelText('0 of 60 active min')).toBeOnTheScreen();
  });

  test('does not count in Pet Mode', async () => {
    const app = await renderGuestApp();
    await startWalk(app, 'pet');
    expect(screen.getByLabelText('0 of 60 active min')).toBeOnTheScreen();
  });
});

describe('the date', () => {
  test('rolls over at midnight', async () => {
    const app = await renderGuestApp(
      createTestPhone(createTestClock(new Date(2027, 5, 17, 23, 59))),
    );
    await storeWorkouts(app, [walk]);
    await app.advance(60_000);
    expect(screen.getByText('Friday, 18 June')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 6,000 steps')).toBeOnTheScreen();
  });

  test('rolls over on foreground when no timer has run', async () => {
    const app = await renderGuestApp();
    await app.run(() => app.phone.lifecycle.setForeground(false));
    jest
      .spyOn(app.phone.clock, 'now')
      .mockReturnValue(new Date(2027, 5, 19, 8).getTime());
    await app.run(() => app.phone.lifecycle.setForeground(true));
    expect(screen.getByText('Saturday, 19 June')).toBeOnTheScreen();
  });
});

test('greets by first name and time of day', async () => {
  const app = await renderGuestApp();
  await app.run(() =>
    app.tasks.account.updateProfile({displayName: 'Sam Lee'}),
  );
  await app.advance(3 * 3_600_000);
  expect(screen.getByText('Good afternoon, Sam')).toBeOnTheScreen();
});

test('shows a streak that ended yesterday', async () => {
  const app = await renderGuestApp();
  await storeWorkouts(
    app,
    createSampleHistory({workoutCount: 12, lastDate: '2027-06-16'}),
  );
  expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();
});

test('opens History on the month when the month grid is tapped', async () => {
  const app = await renderGuestApp();
  await storeWorkouts(app, [createSampleWorkout({localDate: '2027-06-03'})]);
  await app.tap('June. Goal met on 0 days');
  expect(screen.getByRole('tab', {name: 'Month'})).toBeSelected();
  expect(screen.getByText('Walk · 45:00')).toBeOnTheScreen();
});

describe('the device card', () => {
  test('shows the type and the connection state', async () => {
    const app = await renderGuestApp();
    await app.addDevice();
    expect(screen.getByText('Walking pad')).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('says when Bluetooth is off', async () => {
    const app = await renderGuestApp();
    await app.addDevice();
    await app.run(() => app.phone.connector.setBluetoothState('off'));
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  test('opens the controls with Start and moves nothing', async () => {
    const app = await renderGuestApp();
    const pad = await app.addDevice();
    await app.tap('Start');
    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();
    expect(pad.commands).toEqual([]);
  });

  test('opens the vibration controls of a pad that vibrates', async () => {
    const app = await renderGuestApp();
    await app.addDevice({capabilities: ['speed', 'flow', 'burn']});
    await app.tap(/^Vibration/);
    expect(screen.getByRole('tab', {name: 'Vibrate'})).toBeSelected();
  });

  test('switches to another saved device', async () => {
    const app = await renderGuestApp();
    await app.addDevice(FAKE_PLATE);
    await app.addDevice();
    await app.tap(/^Connect to /);
    expect(selectActiveDevice(app.store.getState())?.type).toBe('vibration');
  });
});
