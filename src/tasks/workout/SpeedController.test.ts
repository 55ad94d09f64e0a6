import {toDiscoveredDevice} from '../../../test/support/FakeDeviceConnector';
import {
  connectFakeDevice,
  launchFakePhone,
  walkOnFakePad,
} from '../../../test/support/TaskPhone';

function listSpeeds(device) {
  return device.commands
    .filter(({cmd}) => cmd === 'setSpeed')
    .map(({value}) => value);
}

test('a tap changes the target and is sent with no delay', async () => {
  const {phone, device} = await walkOnFakePad(5, 3);
  phone.workout.stepSpeed(1);

  expect(phone.live.targetSpeedKmh).toBe(3.1);
  expect(listSpeeds(device)).toEqual([3, 3.1]);
});

test('a tap at the maximum sends nothing', async () => {
  const {phone, device} = await walkOnFakePad(5, 99);
  phone.workout.stepSpeed(1);
  expect(listSpeeds(device)).toEqual([6]);
});

test('no speed or incline is sent before a start or in a pause', async () => {
  const {phone, device} = await connectFakeDevice({
    inclineRange: {min: 0, max: 9, increment: 1},
  });
  const tapControls = () => {
    phone.workout.setSpeed(4);
    phone.workout.stepSpeed(1);
    phone.workout.stepIncline(1);
  };
  tapControls();
  phone.workout.startWalk();
  await phone.advanceSec(5);
  phone.workout.pause();
  tapControls();
  await phone.advanceSec(5);
  tapControls();

  expect(device.commands.map(({cmd}) => cmd)).toEqual([
    'setMode',
    'start',
    'pause',
  ]);
});

test('no speed is sent to a belt that is coming to a stop', async () => {
  const {phone, device} = await walkOnFakePad(5, 3);
  device.statusOverrides = {transition: 'decelerating'};
  await phone.advanceSec(1);
  phone.workout.stepSpeed(1);
  expect(listSpeeds(device)).toEqual([3]);
});

test('a pad that starts at a stored speed gets the minimum on its first moving status', async () => {
  const {phone, device} = await connectFakeDevice();
  phone.workout.startWalk();
  device.pressRemote({cmd: 'setSpeed', value: 4});
  await phone.advanceSec(1);
  expect(listSpeeds(device)).toEqual([0.5]);
});

test('a speed chosen in the countdown is dropped by a reconnect', async () => {
  const {phone, device} = await connectFakeDevice();
  phone.workout.startWalk();
  phone.workout.setSpeed(5);
  device.disconnections.emit();
  await phone.advanceSec(5);
  expect(listSpeeds(device)).toEqual([]);
});

test('an ignored speed is sent three times, and then the target follows the belt', async () => {
  const {phone, device} = await walkOnFakePad(5, 3);
  device.isIgnoringCommands = true;
  phone.workout.setSpeed(2);
  await phone.advanceSec(20);

  expect(listSpeeds(device)).toEqual([3, 2, 2, 2]);
  expect(phone.live.targetSpeedKmh).toBe(3);
});

test('a speed is not repeated over a change by the remote', async () => {
  const {phone, device} = await walkOnFakePad(5, 3);
  phone.workout.setSpeed(5);
  device.pressRemote({cmd: 'setSpeed', value: 2});
  await phone.advanceSec(20);

  expect(device.speedKmh).toBe(2);
  expect(phone.live.targetSpeedKmh).toBe(2);
});

test('the speed controls do nothing in Auto', async () => {
  const {phone, device} = await connectFakeDevice();
  phone.workout.startWalk('auto');
  await phone.advanceSec(5);
  phone.workout.setSpeed(4);

  expect(phone.live.targetSpeedKmh).toBeNull();
  expect(listSpeeds(device)).toEqual([]);
});

test('the incline steps within its range', async () => {
  const {phone, device} = await connectFakeDevice({
    inclineRange: {min: 0, max: 2, increment: 1},
  });
  phone.workout.startWalk();
  await phone.advanceSec(2);
  [1, 1, 1].forEach(direction => phone.workout.stepIncline(direction));

  expect(phone.live.inclinePercent).toBe(2);
  expect(device.commands.slice(2)).toEqual([
    {cmd: 'setIncline', value: 1},
    {cmd: 'setIncline', value: 2},
  ]);
});

describe('a new device', () => {
  async function startNewPad() {
    const {phone, connector} = await launchFakePhone();
    const device = connector.addDevice();
    await phone.devices.pair(toDiscoveredDevice(device));
    phone.workout.startWalk();
    await phone.advanceSec(2);
    return {phone, device};
  }

  test('gets an increase of 0.5 km/h until it has held one, and is then trusted', async () => {
    const {phone, device} = await startNewPad();
    phone.workout.setSpeed(4);
    await phone.advanceSec(10);
    await phone.relaunch();

    expect(listSpeeds(device)).toEqual([1, 4]);
    expect(phone.activeDevice.isTargetUnitVerified).toBe(true);
  });

  test('is not trusted after a write that had no effect', async () => {
    const {phone, device} = await startNewPad();
    device.isIgnoringCommands = true;
    phone.workout.setSpeed(4);
    await phone.advanceSec(30);

    expect(Math.max(...listSpeeds(device))).toBe(1);
    expect(phone.activeDevice.isTargetUnitVerified).toBe(false);
  });

  test('is not trusted after it has held its maximum', async () => {
    const {phone, device} = await startNewPad();
    device.pressRemote({cmd: 'setSpeed', value: 5.8});
    await phone.advanceSec(1);
    phone.workout.setSpeed(6);
    await phone.advanceSec(10);

    expect(device.speedKmh).toBe(6);
    expect(phone.activeDevice.isTargetUnitVerified).toBe(false);
  });

  test('is stopped on the first status that is far past the target', async () => {
    const {phone, device} = await startNewPad();
    device.pressRemote({cmd: 'setSpeed', value: 3.5});
    await phone.advanceSec(1);
    phone.workout.stepSpeed(1);
    device.pressRemote({cmd: 'setSpeed', value: 4.8});
    await phone.advanceSec(1);

    expect(device.state).toBe('idle');
    expect(phone.activeDevice.targetUnit).toBe('mph');
  });
});
