import {
  connectFakeDevice,
  walkOnFakePad,
} from '../../../test/support/TaskPhone';

function countStops(device) {
  return device.commands.filter(({cmd}) => cmd === 'stop').length;
}

/** Taps Stop while the running pad is out of range. */
async function stopOutOfRange() {
  const fixture = await walkOnFakePad(90);
  fixture.device.setInRange(false);
  fixture.phone.workout.stop();
  await fixture.phone.advanceSec(30);
  fixture.device.commands.length = 0;
  return fixture;
}

test('Stop is sent once when the next status confirms it', async () => {
  const {phone, device} = await walkOnFakePad(10);
  phone.workout.stop();
  await phone.advanceSec(20);

  expect(countStops(device)).toBe(1);
  expect(phone.live.stopState).toBe('none');
});

test('Stop is repeated until it takes effect', async () => {
  const {phone, device} = await walkOnFakePad(10);
  device.isIgnoringCommands = true;
  phone.workout.stop();
  await phone.advanceSec(30);
  device.isIgnoringCommands = false;
  await phone.advanceSec(2);

  expect(device.state).toBe('idle');
});

test('Stop works with no session', async () => {
  const {phone, device} = await connectFakeDevice();
  await phone.runtime.tasks.settings.update({isAutoRecordEnabled: false});
  device.pressRemote({cmd: 'start'});
  await phone.advanceSec(5);
  phone.workout.stop();
  expect(device.state).toBe('idle');
});

test('a belt that is slowing raises no warning', async () => {
  const {phone, device} = await walkOnFakePad(10, 6);
  device.isIgnoringCommands = true;
  phone.workout.stop();
  for (const value of [5, 4, 3, 2, 1]) {
    device.pressRemote({cmd: 'setSpeed', value});
    await phone.advanceSec(1);
  }
  expect(phone.live.stopState).toBe('pending');
});

test('a stationary status just after a start does not confirm Stop', async () => {
  const {phone, device} = await connectFakeDevice();
  device.isIgnoringCommands = true;
  phone.workout.startWalk();
  phone.workout.stop();
  await phone.advanceSec(4);
  device.isIgnoringCommands = false;
  device.pressRemote({cmd: 'start'});
  await phone.advanceSec(1);

  expect(device.state).toBe('idle');
});

test('a Stop during an unreported countdown by the remote stops the belt', async () => {
  const {phone, device} = await connectFakeDevice();
  phone.workout.stop();
  await phone.advanceSec(3);
  device.pressRemote({cmd: 'start'});
  await phone.advanceSec(1);
  expect(device.state).toBe('idle');
});

test('a new Start is not cancelled by the Stop before it', async () => {
  const {phone, device} = await connectFakeDevice();
  phone.workout.startWalk();
  phone.workout.stop();
  phone.workout.startWalk();
  await phone.advanceSec(20);
  expect(device.state).toBe('running');
});

describe('a Stop with no link', () => {
  test('raises the warning, which the user can dismiss', async () => {
    const {phone} = await stopOutOfRange();
    expect(phone.live.stopState).toBe('warning');
    phone.workout.dismissStopWarning();
    await phone.advanceSec(30);
    expect(phone.live.stopState).toBe('pending');
  });

  test('is the only command after the reconnect', async () => {
    const {phone, device} = await stopOutOfRange();
    device.setInRange(true);
    await phone.advanceSec(5);

    expect(device.commands).toEqual([{cmd: 'stop'}]);
    expect(phone.live).toMatchObject({current: null, stopState: 'none'});
  });

  test('survives a relaunch', async () => {
    const {phone, device} = await stopOutOfRange();
    await phone.relaunch();
    device.setInRange(true);
    await phone.advanceSec(5);
    expect(device.commands).toEqual([{cmd: 'stop'}]);
  });

  test('is cleared by a stationary status', async () => {
    const {phone, device} = await stopOutOfRange();
    device.pressRemote({cmd: 'stop'});
    device.setInRange(true);
    await phone.advanceSec(5);

    expect(device.commands).toEqual([]);
    expect(phone.live.stopState).toBe('none');
  });

  test('is cleared by a counter reset', async () => {
    const {phone, device} = await stopOutOfRange();
    device.pressRemote({cmd: 'stop'});
    device.pressRemote({cmd: 'start'});
    device.setInRange(true);
    await phone.advanceSec(5);

    expect(device.commands).toEqual([]);
    expect(phone.live.current?.phase).toBe('running');
  });

  test('is not cleared by a counter reset that came before it', async () => {
    const {phone, device} = await walkOnFakePad(90);
    device.setInRange(false);
    device.pressRemote({cmd: 'stop'});
    device.pressRemote({cmd: 'start'});
    await phone.advanceSec(30);
    phone.workout.stop();
    device.setInRange(true);
    await phone.advanceSec(5);

    expect(device.state).toBe('idle');
  });
});
