import {screen} from '@testing-library/react-native';
import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {renderMemberApp} from '../support/communitySteps';
import {
  reachSpeed,
  renderControlScreen,
  selectPetMode,
  startSession,
} from '../support/controlSteps';
import {FAKE_PLATE} from '../support/FakeDevice';
import {getProfile, renderGuestProfile} from '../support/profileSteps';
import {renderApp} from '../support/renderApp';
import {storeWorkouts} from '../support/storeWorkouts';

/** 1 min at 4.2 km/h is 70 m, 100 steps and 5 kcal. */
async function renderOneMinuteWalk() {
  const {app} = await renderControlScreen({minSpeedKmh: 4.2});
  await startSession(app, 60);
  return app;
}

test('Welcome offers Sign in, Create account and Continue as guest', async () => {
  await renderApp();

  for (const name of ['Sign in', 'Create account', 'Continue as guest']) {
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  }
});

describe('Control', () => {
  test('shows the live calories', async () => {
    await renderOneMinuteWalk();

    expect(screen.getByLabelText('5 kcal')).toBeOnTheScreen();
  });

  test('lowers the speed by 0.1 km/h on a tap on −', async () => {
    const {app, device} = await renderControlScreen();
    await startSession(app);
    await reachSpeed(app, 3);

    await app.tap('Slower');

    expect(device.speedKmh).toBe(2.9);
  });

  test('has no Auto chip for a pad without the capability', async () => {
    await renderControlScreen({capabilities: ['speed', 'pet']});

    expect(screen.getByRole('tab', {name: 'Pet'})).toBeOnTheScreen();
    expect(screen.queryByRole('tab', {name: 'Auto'})).not.toBeOnTheScreen();
  });

  test('has a larger Stop in Pet Mode', async () => {
    const {app} = await renderControlScreen();

    await selectPetMode(app);

    expect(screen.getByRole('button', {name: 'Stop'})).toHaveStyle({
      minHeight: 168,
    });
  });
});

test('Home and Control show the steps from before and after a counter reset', async () => {
  const {app, device} = await renderControlScreen({minSpeedKmh: 4.2});
  await startSession(app, 18);
  device.pressRemote({cmd: 'pause'});
  device.resetCounters();
  await app.advance(2000);
  device.pressRemote({cmd: 'start'});
  await app.advance(12_000);

  expect(screen.getByLabelText('50 steps')).toBeOnTheScreen();
  await app.tap('Back');
  expect(screen.getByLabelText('50 of 6,000 steps')).toBeOnTheScreen();
});

describe('the Summary', () => {
  test('shows the distance, steps and calories', async () => {
    const app = await renderOneMinuteWalk();

    await app.tap('Stop');

    for (const label of ['0.07 km', '100 steps', '5 kcal']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('follows Stop in a vibration session', async () => {
    const {app} = await renderControlScreen(FAKE_PLATE);
    await startSession(app, 60);

    await app.tap('Stop');

    expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
  });
});

test('Profile saves the daily goals', async () => {
  const app = await renderGuestProfile();
  await app.tap(/^Daily goal/);
  await app.fill('Steps', '8000');
  await app.fill('Active minutes', '45');

  await app.tap('Save');

  expect(getProfile(app)).toMatchObject({goalSteps: 8000, goalMinutes: 45});
});

test('Rewards does not offer the points of a workout that the server lacks', async () => {
  const app = await renderMemberApp();
  app.tables.addReward({title: 'Socks', cost: 10, stock: 1});
  app.server.refusal = {line: 'POST /workouts/batch', status: 503};
  await storeWorkouts(app, [createSampleWorkout()]);

  await app.tap('Rewards');

  expect(screen.getByRole('button', {name: 'Redeem Socks'})).toBeDisabled();
});
