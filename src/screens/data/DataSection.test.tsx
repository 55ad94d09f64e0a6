import {screen} from '@testing-library/react-native';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {
  renderControlScreen,
  startSession,
} from '../../../test/support/controlSteps';
import {createTestPhone, renderGuestApp} from '../../../test/support/renderApp';
import {storeWorkouts} from '../../../test/support/storeWorkouts';

const walk = createSampleWorkout();

async function openProfile(healthOverrides = {}) {
  const phone = createTestPhone();
  Object.assign(phone.health, healthOverrides);
  const app = await renderGuestApp(phone);
  await app.tap('Profile');
  return app;
}

const getHealthSwitch = () =>
  screen.getByRole('switch', {name: 'Health Connect'});

describe('Health', () => {
  test('is off until the user switches it on', async () => {
    const app = await openProfile();
    expect(getHealthSwitch()).not.toBeChecked();
    await app.tap('Health Connect');
    expect(getHealthSwitch()).toBeChecked();
    expect(app.phone.health.permission).toBe('granted');
  });

  test('offers the settings while access is denied', async () => {
    const app = await openProfile({promptResult: 'denied'});
    await app.tap('Health Connect');
    expect(screen.getByText('Access is off')).toBeOnTheScreen();
    await app.tap('Allow');
    expect(app.phone.health.openSettingsCount).toBe(1);
  });

  test('offers the installation when the store is missing', async () => {
    const app = await openProfile({availability: 'needsInstall'});
    await app.tap('Health Connect');
    await app.tap('Install');
    expect(app.phone.health.openSettingsCount).toBe(1);
  });

  test('cannot be switched on where the phone has no store', async () => {
    await openProfile({availability: 'unsupported'});
    expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
    expect(getHealthSwitch()).toBeDisabled();
  });

  test('shows a failed write until Retry succeeds', async () => {
    const app = await openProfile({pendingFailureCount: 1});
    await app.tap('Health Connect');
    await storeWorkouts(app, [walk]);
    await app.tap('Retry');
    expect(screen.queryByText('Not up to date')).toBeNull();
    expect(app.phone.health.writeCount).toBe(1);
  });
});

describe('files', () => {
  test('shares no spreadsheet without a workout', async () => {
    const app = await openProfile();
    await app.tap(/^Export a spreadsheet/);
    expect(screen.getByText(/after your first workout/)).toBeOnTheScreen();
    expect(app.phone.files.sharedFiles).toEqual([]);
  });

  test('offers no export and no restore during a workout', async () => {
    const {app} = await renderControlScreen();
    await startSession(app);
    await app.tap('Back');
    await app.tap('Profile');
    expect(screen.getByText('Restore a backup')).toBeOnTheScreen();
    expect(
      screen.queryAllByRole('button', {name: /spreadsheet|Back up|Restore/}),
    ).toEqual([]);
  });

  test('shows a failed export', async () => {
    const app = await openProfile();
    app.phone.files.shouldFail = true;
    await app.tap(/^Back up to a file/);
    expect(screen.getByText('Couldn’t create the file')).toBeOnTheScreen();
  });

  test('says how many workouts a restore added', async () => {
    const app = await openProfile();
    await storeWorkouts(app, [walk]);
    await app.tap(/^Back up to a file/);
    await app.tap('OK');
    await app.run(() => app.tasks.account.eraseGuestData());
    await app.tap('Continue as guest');
    await app.tap('Profile');
    app.phone.files.fileToPick = app.phone.files.sharedFiles[0];
    await app.tap(/^Restore a backup/);
    expect(screen.getByText('1 workout added to History.')).toBeOnTheScreen();
  });

  test('names the cause of a refusal', async () => {
    const app = await openProfile();
    const text = '{"format":"treadle-backup","version":2}';
    app.phone.files.fileToPick = {name: 'backup.json', text};
    await app.tap(/^Restore a backup/);
    expect(
      screen.getByText(/newer version of Treadle.*Nothing was changed/),
    ).toBeOnTheScreen();
  });

  test('shows nothing when the picker is cancelled', async () => {
    const app = await openProfile();
    await app.tap(/^Restore a backup/);
    expect(screen.queryByRole('button', {name: 'OK'})).toBeNull();
  });

  test("shares one workout as TCX from the workout's screen", async () => {
    const app = await renderGuestApp();
    await storeWorkouts(app, [walk]);
    await app.tap('History');
    await app.tap(/^Walk · /);
    await app.tap('Export for Strava or Garmin');
    expect(app.phone.files.sharedFiles).toMatchObject([
      {name: 'treadle-2027-06-17-0902.tcx'},
    ]);
  });
});
