import {toDiscoveredDevice} from '../../../test/support/FakeDeviceConnector';
import {
  connectFakeDevice,
  launchFakePhone,
  walkOnFakePad,
} from '../../../test/support/TaskPhone';
import {UnsupportedDeviceError} from '../../devices/DeviceConnector';

describe('the scan', () => {
  test('lists each device once and ends after 15 s', async () => {
    const {phone, connector} = await launchFakePhone();
    connector.addDevice();
    await phone.devices.startScan();
    await phone.advanceSec(14.9);
    expect(phone.state.devices.scanPhase).toBe('scanning');

    await phone.advanceSec(0.1);

    expect(phone.state.devices).toMatchObject({
      scanPhase: 'finished',
      foundDevices: [{advertisedName: 'Fake Pad'}],
    });
    expect(connector.activeScanCount).toBe(0);
  });

  test.each([
    ['off', 'bluetoothOff'],
    ['unsupported', 'unsupported'],
    ['unauthorized', 'permissionBlocked'],
  ])('does not run while Bluetooth is %s', async (state, expectedPhase) => {
    const {phone, connector} = await launchFakePhone();
    connector.setBluetoothState(state);
    await phone.devices.startScan();

    expect(phone.state.devices.scanPhase).toBe(expectedPhase);
    expect(connector.scanCount).toBe(0);
  });

  test('starts when Bluetooth is switched on', async () => {
    const {phone, connector} = await launchFakePhone();
    connector.setBluetoothState('off');
    await phone.devices.startScan();
    connector.setBluetoothState('on');
    expect(phone.state.devices.scanPhase).toBe('scanning');
  });

  test('starts when the user returns with the permission granted', async () => {
    const {phone} = await launchFakePhone();
    const {permissions, lifecycle} = phone.standIns;
    permissions.bluetoothStatus = 'blocked';
    await phone.devices.startScan();
    expect(phone.state.devices.scanPhase).toBe('permissionBlocked');

    permissions.bluetoothStatus = 'granted';
    lifecycle.setForeground(true);
    await phone.advanceSec(0);

    expect(phone.state.devices.scanPhase).toBe('scanning');
  });

  test('does not start when it was cancelled during the permission prompt', async () => {
    const {phone, connector} = await launchFakePhone();
    const scan = phone.devices.startScan();
    phone.devices.cancelScan();
    await scan;
    expect(connector.scanCount).toBe(0);
  });
});

describe('pairing', () => {
  test('saves the device with four presets, and a launch reconnects to it', async () => {
    const {phone} = await connectFakeDevice();
    await phone.relaunch();

    expect(phone.state.devices.connection).toBe('connected');
    expect(phone.activeDevice).toMatchObject({
      name: 'Fake Pad',
      presetSpeedsKmh: [1.5, 2.5, 4, 5],
    });
  });

  test('a saved device keeps its id and name when it is paired again', async () => {
    const {phone, device} = await connectFakeDevice();
    const {id} = phone.activeDevice;
    await phone.devices.renameDevice(id, '  Office pad ');
    await phone.devices.pair(toDiscoveredDevice(device));
    expect(phone.state.devices.saved).toMatchObject([{id, name: 'Office pad'}]);
  });

  test('a timeout saves nothing and returns to the previous device', async () => {
    const {phone, connector} = await connectFakeDevice();
    const other = connector.addDevice({model: 'Other'});
    other.switchOff();
    void phone.devices.pair(toDiscoveredDevice(other));
    await phone.advanceSec(21);

    expect(phone.state.devices).toMatchObject({
      pairing: {phase: 'failed'},
      saved: [{name: 'Fake Pad'}],
      connection: 'connected',
    });
  });

  test('an unsupported device has its own state', async () => {
    const {phone, connector} = await launchFakePhone();
    connector.connectionError = new UnsupportedDeviceError();
    await phone.devices.pair(toDiscoveredDevice(connector.addDevice()));
    expect(phone.state.devices.pairing?.phase).toBe('unsupported');
  });

  test('cancelling an attempt reports no failure', async () => {
    const {phone, connector} = await launchFakePhone();
    const device = connector.addDevice();
    device.switchOff();
    void phone.devices.pair(toDiscoveredDevice(device));
    await phone.advanceSec(1);
    phone.devices.cancelScan();
    device.switchOn();
    await phone.advanceSec(1);

    expect(phone.state.devices).toMatchObject({pairing: null, saved: []});
  });

  test('waits for the session, whose silent link is still detected', async () => {
    const {phone, connector, device} = await walkOnFakePad(60);
    const other = connector.addDevice({model: 'Other'});
    void phone.devices.pair(toDiscoveredDevice(other));
    await phone.advanceSec(5);
    expect(phone.activeDevice.name).toBe('Fake Pad');

    device.isSilent = true;
    await phone.advanceSec(11);

    expect(phone.activeDevice.name).toBe('Other');
  });

  test('a failed write fails the pairing', async () => {
    const {phone, connector} = await launchFakePhone();
    phone.standIns.storage.shouldFailWrites = true;
    await phone.devices.pair(toDiscoveredDevice(connector.addDevice()));

    expect(phone.state.devices).toMatchObject({
      pairing: {phase: 'failed'},
      saved: [],
      connection: 'disconnected',
    });
  });
});

describe('a saved device', () => {
  test('reconnects when Bluetooth returns', async () => {
    const {phone, connector} = await connectFakeDevice();
    connector.setBluetoothState('off');
    await phone.advanceSec(60);
    expect(phone.state.devices.connection).toBe('disconnected');

    connector.setBluetoothState('on');
    await phone.advanceSec(0);

    expect(phone.state.devices.connection).toBe('connected');
  });

  test('reconnects within 5 s after a long run of refused attempts', async () => {
    const {phone, connector, device} = await connectFakeDevice();
    connector.connectionError = new Error('GATT error 133');
    device.disconnections.emit();
    await phone.advanceSec(600);
    connector.connectionError = null;
    await phone.advanceSec(5);
    expect(phone.state.devices.connection).toBe('connected');
  });

  test('keeps its name when the new one is blank', async () => {
    const {phone} = await connectFakeDevice();
    await expect(
      phone.devices.renameDevice(phone.activeDevice.id, ' '),
    ).rejects.toThrow('Enter a name');
    expect(phone.activeDevice.name).toBe('Fake Pad');
  });

  test('stores a preset within its range, across launches', async () => {
    const {phone} = await connectFakeDevice();
    await phone.devices.storePreset(phone.activeDevice.id, 0, 3.3);
    await phone.devices.storePreset(phone.activeDevice.id, 3, 9);
    await phone.relaunch();
    expect(phone.activeDevice.presetSpeedsKmh).toEqual([3.3, 2.5, 4, 6]);
  });

  test('receives the commands after a switch to it', async () => {
    const {phone, connector, device: first} = await connectFakeDevice();
    const firstId = phone.activeDevice.id;
    const second = connector.addDevice();
    await phone.devices.pair(toDiscoveredDevice(second));
    await phone.devices.switchDevice(firstId);
    await phone.advanceSec(1);
    phone.workout.startWalk();

    expect([first.state, second.state]).toEqual(['running', 'idle']);
  });

  test('is removed only after the session has been saved', async () => {
    const {phone} = await walkOnFakePad(60);
    const removal = phone.devices.removeDevice(phone.activeDevice.id);
    await phone.advanceSec(5);
    expect(phone.state.devices.saved).toHaveLength(1);

    phone.workout.stop();
    await phone.advanceSec(1);
    await removal;

    expect(phone.state.devices).toMatchObject({
      saved: [],
      connection: 'disconnected',
    });
    expect(await phone.listWorkouts()).toHaveLength(1);
  });

  test('stays connected until it has confirmed Stop, when a removal waits', async () => {
    const {phone, device} = await walkOnFakePad(60);
    void phone.devices.removeDevice(phone.activeDevice.id);
    device.isIgnoringCommands = true;
    phone.workout.stop();
    await phone.advanceSec(2);
    device.isIgnoringCommands = false;
    await phone.advanceSec(3);

    expect(device.state).toBe('idle');
    expect(phone.state.devices.saved).toEqual([]);
  });
});

test('an invalid saved device blocks neither the launch nor the other devices', async () => {
  const {phone} = await connectFakeDevice();
  const {values} = phone.standIns.storage;
  const list = JSON.parse(values.get('devices'));
  values.set('devices', JSON.stringify({...list, saved: [...list.saved, {}]}));
  await phone.relaunch();
  await phone.advanceSec(1);
  expect(phone.state.devices.connection).toBe('connected');
});
