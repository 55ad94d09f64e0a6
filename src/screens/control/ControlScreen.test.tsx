import {screen} from '@testing-library/react-native';
import {
  renderControlScreen,
  selectPetMode,
  startSession,
  startUnrecordedWalk,
  tapRepeatedly,
} from '../../../test/support/controlSteps';
import {FAKE_PLATE} from '../../../test/support/FakeDevice';
import {selectActiveDevice} from '../../store/devicesSlice';

describe('every panel', () => {
  test('the screen stays on only while Control is open', async () => {
    const {app} = await renderControlScreen();
    expect(app.phone.keepAwake.isActive).toBe(true);

    await app.tap('Back');

    expect(app.phone.keepAwake.isActive).toBe(false);
  });

  test('the mode chips are disabled during a session', async () => {
    const {app} = await renderControlScreen();

    await startSession(app);

    expect(screen.getByRole('tab', {name: 'Pet'})).toBeDisabled();
  });

  test('a belt that the remote starts selects Manual', async () => {
    const {app, device} = await renderControlScreen();
    await app.tap('Auto');

    device.pressRemote({cmd: 'start'});
    await app.advance(2000);

    expect(screen.getByRole('tab', {name: 'Manual'})).toBeSelected();
  });

  test('a lost link warns that the device may still be moving', async () => {
    const {app, device} = await renderControlScreen();
    await startSession(app);

    await app.run(() => device.setInRange(false));

    expect(screen.getByText(/may still be moving/)).toBeOnTheScreen();
  });

  test('a lost link shows the speed as unknown, and not as zero', async () => {
    const {app, device} = await renderControlScreen();
    await startSession(app);

    await app.run(() => device.setInRange(false));

    expect(screen.getByLabelText('– km/h')).toBeOnTheScreen();
  });

  test('with Bluetooth off, the notice opens the Bluetooth settings', async () => {
    const {app} = await renderControlScreen();
    await app.run(() => app.phone.connector.setBluetoothState('off'));

    await app.tap('Turn on');

    expect(app.phone.permissions.openedSettings).toEqual(['bluetooth']);
  });
});

test('with no device, the screen leads to Add Device', async () => {
  const {app} = await renderControlScreen();
  const {id} = selectActiveDevice(app.store.getState())!;
  await app.run(() => app.tasks.devices.removeDevice(id));

  await app.tap('Add a device');

  expect(screen.getByText('Can’t see your device?')).toBeOnTheScreen();
});

describe('Pet Mode', () => {
  test('declining the advice returns to Manual', async () => {
    const {app} = await renderControlScreen();
    await app.tap('Pet');

    await app.tap('Not now');

    expect(screen.getByRole('tab', {name: 'Manual'})).toBeSelected();
  });

  test('the advice does not cover Stop while the belt moves', async () => {
    const {app, device} = await renderControlScreen();
    await app.tap('Pet');

    await startUnrecordedWalk(app, device);

    expect(
      screen.queryByText('Before your pet steps on'),
    ).not.toBeOnTheScreen();
  });

  test('accepted advice is not shown again', async () => {
    const {app} = await renderControlScreen();
    await selectPetMode(app);
    await app.tap('Manual');

    await app.tap('Pet');

    expect(
      screen.queryByText('Before your pet steps on'),
    ).not.toBeOnTheScreen();
  });

  test('a pet walk has no presets and no Pause', async () => {
    const {app} = await renderControlScreen();
    await selectPetMode(app);

    await startSession(app);

    expect(screen.getByText('Limited to 3.0 km/h')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', {name: /Preset|Pause/})).toEqual([]);
  });

  test('a reopened screen stays in Pet Mode after a discarded pet walk', async () => {
    const {app} = await renderControlScreen();
    await selectPetMode(app);
    await startSession(app);
    await app.tap('Back');
    await app.tap('Open workout controls');

    await app.tap('Stop');

    expect(screen.getByRole('tab', {name: 'Pet'})).toBeSelected();
  });
});

describe('vibration', () => {
  test('only the supported modes have chips', async () => {
    await renderControlScreen({...FAKE_PLATE, capabilities: ['tone', 'burn']});

    const actual = screen
      .getAllByRole('radio')
      .map(chip => chip.props.accessibilityLabel);

    expect(actual).toEqual(['Tone', 'Burn']);
  });

  test('a device without the capability has no intensity control', async () => {
    await renderControlScreen({...FAKE_PLATE, capabilities: ['flow']});

    expect(screen.queryByText('Intensity')).not.toBeOnTheScreen();
  });

  test('the intensity stops at 10', async () => {
    const {app} = await renderControlScreen(FAKE_PLATE);

    await tapRepeatedly(app, 'Increase intensity', 11);

    expect(screen.getByLabelText('Intensity 10 of 10')).toBeOnTheScreen();
  });

  test.each([
    ['Decrease timer', '1 min'],
    ['Increase timer', '30 min'],
  ])('"%s" stops at %s', async (name, expected) => {
    const {app} = await renderControlScreen(FAKE_PLATE);

    await tapRepeatedly(app, name, 21);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('choosing settings before Start sends no command', async () => {
    const {app, device} = await renderControlScreen(FAKE_PLATE);

    await app.tap('Burn');
    await app.tap('Increase intensity');

    expect(device.commands).toEqual([]);
  });

  test('an intensity change during a session reaches the device', async () => {
    const {app, device} = await renderControlScreen(FAKE_PLATE);
    await startSession(app);

    await app.tap('Increase intensity');

    expect(device.commands.at(-1)).toEqual({cmd: 'setIntensity', value: 2});
  });

  test('the ring shows the remaining time', async () => {
    const {app} = await renderControlScreen(FAKE_PLATE);

    await startSession(app, 8);

    expect(screen.getByLabelText('9:52 left of 10 min')).toBeOnTheScreen();
  });

  test('a pad that also vibrates starts vibration from its Vibrate chip', async () => {
    const {app, device} = await renderControlScreen({
      capabilities: ['speed', 'beat'],
    });
    await app.tap('Vibrate');

    await startSession(app);

    expect(device).toMatchObject({state: 'running', mode: 'beat', speedKmh: 0});
  });
});
