import {selectActiveDevice} from '../../src/store/devicesSlice';
import {selectLastEnded, selectSession} from '../../src/store/sessionSlice';
import {FAKE_PLATE} from '../support/FakeDevice';
import {launchRuntime, MINUTE_MS} from '../support/launchRuntime';

async function launchWithDevice(description = {}) {
  const app = await launchRuntime();
  const device = await app.pair(description);
  return {...app, device, service: app.phone.foregroundService};
}

describe('the service', () => {
  test('does not run without a saved device', async () => {
    const {phone} = await launchRuntime();

    expect(phone.foregroundService.content).toBeNull();
  });

  test('runs while the device is connected, with no action', async () => {
    const {service, advance} = await launchWithDevice();

    await advance(45 * MINUTE_MS);

    expect(service.content).toMatchObject({
      title: 'Connected to Fake Pad',
      actions: [],
    });
  });

  test('runs for 30 minutes after the link is lost', async () => {
    const {service, device, advance} = await launchWithDevice();
    device.switchOff();

    await advance(30 * MINUTE_MS - 1);
    expect(service.content.title).toBe('Looking for Fake Pad');

    await advance(1);
    expect(service.content).toBeNull();
  });

  test('continues in the background when the device returns within 30 minutes', async () => {
    const {service, device, phone, advance} = await launchWithDevice();
    phone.lifecycle.setForeground(false);
    device.switchOff();
    await advance(29 * MINUTE_MS);

    device.switchOn();
    await advance(5 * MINUTE_MS);

    expect(service.content.title).toBe('Connected to Fake Pad');
  });

  test('waits for the foreground when the device connects in the background', async () => {
    const {service, device, phone, advance} = await launchWithDevice();
    phone.lifecycle.setForeground(false);
    device.switchOff();
    await advance(31 * MINUTE_MS);

    device.switchOn();
    await advance(MINUTE_MS);
    expect(service.content).toBeNull();
    expect(phone.crashReporter.errors).toEqual([]);

    phone.lifecycle.setForeground(true);
    await advance(0);
    expect(service.content.title).toBe('Connected to Fake Pad');
  });

  test('stops at once when the device is removed', async () => {
    const {service, store, tasks, advance} = await launchWithDevice();

    await tasks.devices.removeDevice(selectActiveDevice(store.getState()).id);
    await advance(0);

    expect(service.content).toBeNull();
  });

  test('is started again on the next foreground after a refusal', async () => {
    const {phone, pair, advance} = await launchRuntime();
    phone.foregroundService.shouldFail = true;
    await pair();
    phone.foregroundService.shouldFail = false;

    phone.lifecycle.setForeground(true);
    await advance(0);

    expect(phone.foregroundService.content.title).toBe('Connected to Fake Pad');
  });
});

describe('the notification', () => {
  test('shows the live figures of a walk that the remote started in the background', async () => {
    const {service, device, phone, advance} = await launchWithDevice();
    phone.lifecycle.setForeground(false);

    device.pressRemote({cmd: 'start'});
    device.pressRemote({cmd: 'setSpeed', value: 3.6});
    await advance(5 * MINUTE_MS + 2000);

    expect(service.content).toEqual({
      title: 'Walking · Fake Pad',
      body: expect.stringMatching(
        /^5:0\d · 0\.30 km · 4\d\d steps · 3\.6 km\/h$/,
      ),
      actions: ['stop', 'pause'],
    });
  });

  test('uses miles for a user who chose them', async () => {
    const {service, tasks, walk} = await launchWithDevice();
    await tasks.account.updateProfile({units: 'mi'});

    await walk(MINUTE_MS);

    expect(service.content.body).toMatch(/ mi · .* 0\.3 mph$/);
  });

  test('updates its figures once in 5 seconds', async () => {
    const {service, walk, advance} = await launchWithDevice();
    await walk(10_000);
    const initialCount = service.showCount;

    await advance(MINUTE_MS);

    expect(service.showCount - initialCount).toBe(12);
  });

  test('Pause pauses the belt and leaves only Stop', async () => {
    const {service, device, walk, advance} = await launchWithDevice();
    await walk(MINUTE_MS);

    service.pressAction('pause');
    await advance(1000);

    expect(device.state).toBe('paused');
    expect(service.content).toMatchObject({
      title: 'Paused · Fake Pad',
      actions: ['stop'],
    });
  });

  test('Stop stops the belt and saves the workout in the background', async () => {
    const {service, device, phone, store, walk, advance} =
      await launchWithDevice();
    await walk(2 * MINUTE_MS);
    phone.lifecycle.setForeground(false);

    service.pressAction('stop');
    await advance(1000);

    expect(device.state).toBe('idle');
    expect(selectLastEnded(store.getState()).outcome).toBe('saved');
  });

  test('has no Pause in Pet Mode', async () => {
    const {service, walk} = await launchWithDevice();

    await walk(MINUTE_MS, 'pet');

    expect(service.content).toMatchObject({
      title: 'Pet Mode · Fake Pad',
      actions: ['stop'],
    });
  });

  test('shows time and calories for a vibration session', async () => {
    const {service, tasks, advance} = await launchWithDevice(FAKE_PLATE);

    tasks.workout.startVibration({mode: 'burn', intensity: 7, minutes: 5});
    await advance(MINUTE_MS + 2000);

    expect(service.content).toEqual({
      title: 'Vibrating · Fake Plate',
      body: expect.stringMatching(/^1:0\d · 3 kcal$/),
      actions: ['stop'],
    });
  });

  test('offers Stop for a moving belt that is not being recorded', async () => {
    const {service, device, store, tasks, advance} = await launchWithDevice();
    await tasks.settings.update({isAutoRecordEnabled: false});

    device.pressRemote({cmd: 'start'});
    await advance(2000);

    expect(selectSession(store.getState())).toBeNull();
    expect(service.content.actions).toEqual(['stop']);
  });

  test('warns when the belt ignores Stop', async () => {
    const {service, device, walk, advance} = await launchWithDevice();
    await walk(MINUTE_MS);
    device.isIgnoringCommands = true;

    service.pressAction('stop');
    await advance(4000);

    expect(service.content).toMatchObject({
      title: 'Your device has not stopped',
      actions: ['stop'],
    });
  });
});
