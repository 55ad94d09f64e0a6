import {screen} from '@testing-library/react-native';
import {
  listTodaysWorkouts,
  reachSpeed,
  renderControlScreen,
  selectPetMode,
  startSession,
  tapRepeatedly,
} from '../support/controlSteps';
import {FAKE_PLATE} from '../support/FakeDevice';
import {renderGuestApp} from '../support/renderApp';

test('2. with Bluetooth off, Add Device prompts to enable it and no scan runs', async () => {
  const app = await renderGuestApp();
  app.phone.connector.setBluetoothState('off');

  await app.tap('Add a device');
  await app.advance(15_000);

  expect(
    screen.getByRole('button', {name: 'Turn on Bluetooth'}),
  ).toBeOnTheScreen();
  expect(app.phone.connector.scanCount).toBe(0);
});

test('3. tapping + at maxSpeedKmh keeps the speed at maxSpeedKmh', async () => {
  const {app, device} = await renderControlScreen({maxSpeedKmh: 6});
  await startSession(app);
  await reachSpeed(app, 6);

  await app.tap('Faster');
  await app.advance(5000);

  expect(screen.getByLabelText('6.0 km/h')).toBeOnTheScreen();
  expect(device.speedKmh).toBe(6);
});

test('4. a pad without the pet capability shows no Pet chip', async () => {
  await renderControlScreen({capabilities: ['speed', 'auto']});

  expect(screen.getByRole('tab', {name: 'Auto'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Pet'})).not.toBeOnTheScreen();
});

test('5. in Pet Mode at 2.9 km/h, tapping + twice shows 3.0 and no higher', async () => {
  const {app, device} = await renderControlScreen();
  await selectPetMode(app);
  await startSession(app);
  await reachSpeed(app, 2.9);
  expect(screen.getByLabelText('2.9 km/h')).toBeOnTheScreen();

  await tapRepeatedly(app, 'Faster', 2);
  await app.advance(5000);

  expect(screen.getByLabelText('3.0 km/h')).toBeOnTheScreen();
  expect(device.speedKmh).toBe(3);
});

test('6. Stop after 5 min shows 5:00 and 5 points, and History lists the workout', async () => {
  const {app} = await renderControlScreen();
  await startSession(app, 5 * 60);

  await app.tap('Stop');

  expect(screen.getByText('5:00')).toBeOnTheScreen();
  expect(screen.getByText('5 points')).toBeOnTheScreen();
  await app.tap('Done');
  expect(screen.getByRole('tab', {name: 'History'})).toBeSelected();
  expect(screen.getByText('Walk · 5:00')).toBeOnTheScreen();
});

test('7. 10 s after the device is switched off at 3 min, a partial workout is saved and a toast shows', async () => {
  const {app, device} = await renderControlScreen();
  await startSession(app, 3 * 60);

  await app.run(() => device.switchOff());
  await app.advance(9999);
  expect(await listTodaysWorkouts(app)).toEqual([]);
  await app.advance(1);

  expect(await listTodaysWorkouts(app)).toMatchObject([
    {durationSec: 180, isPartial: true},
  ]);
  expect(screen.getByText(/^Connection lost.*was saved/)).toBeOnTheScreen();
});

test('8. Burn at intensity 7 for 2 min ends at 2:00 and is saved with mode burn', async () => {
  const {app, device} = await renderControlScreen(FAKE_PLATE);
  await app.tap('Burn');
  await tapRepeatedly(app, 'Increase intensity', 6);
  await tapRepeatedly(app, 'Decrease timer', 8);

  await startSession(app, 2 * 60);

  expect(device.state).toBe('idle');
  expect(screen.getByText('2:00')).toBeOnTheScreen();
  expect(await listTodaysWorkouts(app)).toMatchObject([
    {mode: 'burn', intensity: 7, durationSec: 120},
  ]);
});
