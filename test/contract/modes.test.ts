import {
  createConnectedFixture,
  createRunningFixture,
  SETTLE_MS,
  START_MS,
} from './createFixture';

async function startInMode(id, mode, quirks = {}) {
  const fixture = await createConnectedFixture(id, quirks);
  fixture.link.send({cmd: 'setMode', value: mode});
  fixture.link.send({cmd: 'start'});
  await fixture.clock.advance(START_MS);
  return fixture;
}

test.each([
  ['fullPad', 'speed incline auto pet intensity flow tone beat burn'],
  ['vibrationPlate', 'intensity flow tone beat burn'],
  ['ftmsPad', 'speed'],
  ['urevoPad', 'speed pet'],
  ['merachPad', 'speed incline'],
  ['speraxRm01', 'speed pet flow tone beat burn'],
  ['speraxP3Max', 'speed incline pet flow tone beat burn'],
  ['walkingPadA1', 'speed auto pet'],
  ['walkingPadR1', 'speed auto'],
  ['fitshowPad', 'speed incline'],
  ['fitshowMphPad', 'speed'],
])('%s has the capabilities %s', async (id, expected) => {
  const {link} = await createConnectedFixture(id);
  expect(link.description.capabilities.join(' ')).toBe(expected);
});

test.each([
  ['ftmsPad', 'burn'],
  ['walkingPadR1', 'pet'],
  ['vibrationPlate', 'manual'],
])('%s does not start in the unsupported mode %s', async (id, mode) => {
  const {device} = await startInMode(id, mode);
  expect(device.commandLog).toEqual([]);
});

test.each(['fullPad', 'urevoPad', 'speraxRm01', 'walkingPadA1'])(
  'Pet Mode on %s begins at the minimum speed',
  async id => {
    const {device} = await startInMode(id, 'pet');
    expect(device.getState().speedKmh).toBe(device.model.minSpeedKmh);
  },
);

describe.each(['vibrationPlate', 'fullPad', 'speraxRm01'])(
  'vibration on %s',
  id => {
    test.each(['flow', 'tone', 'beat', 'burn'])('runs in %s', async mode => {
      const {device, getStatus} = await startInMode(id, mode);
      expect(device.getState()).toMatchObject({mode, isVibrating: true});
      expect(getStatus()).toMatchObject({state: 'running', isVibrating: true});
    });

    test('ends with one Stop', async () => {
      const {clock, link, device} = await startInMode(id, 'burn');
      link.send({cmd: 'stop'});
      await clock.advance(link.writeIntervalMs);
      expect(device.getState().isVibrating).toBe(false);
    });

    test('ends with a Stop that precedes its first status', async () => {
      const {clock, link, device} = await createConnectedFixture(id);
      link.send({cmd: 'setMode', value: 'tone'});
      link.send({cmd: 'start'});
      while (!device.getState().isVibrating) {
        await clock.advance(10);
      }
      link.send({cmd: 'stop'});
      await clock.advance(link.writeIntervalMs);
      expect(device.getState().isVibrating).toBe(false);
    });
  },
);

describe.each(['fullPad', 'speraxP3Max'])('%s, a pad that vibrates,', id => {
  test('does not vibrate while its belt moves', async () => {
    const {clock, link, device} = await createRunningFixture(id);
    link.send({cmd: 'setMode', value: 'burn'});
    link.send({cmd: 'start'});
    await clock.advance(START_MS);
    expect(device.commandLog).toEqual([]);
  });

  test('takes no speed while it vibrates', async () => {
    const {clock, link, getSpeedTargets} = await startInMode(id, 'flow');
    link.send({cmd: 'setSpeed', value: 3});
    await clock.advance(SETTLE_MS);
    expect(getSpeedTargets()).toEqual([]);
  });

  test('walks again after vibration', async () => {
    const fixture = await startInMode(id, 'flow');
    await fixture.stopUntilConfirmed();
    fixture.link.send({cmd: 'setMode', value: 'manual'});
    fixture.link.send({cmd: 'start'});
    await fixture.clock.advance(START_MS);
    expect(fixture.device.getState().speedKmh).toBe(0.5);
  });
});

test('a lost vibration mode never lets the start move the belt', async () => {
  const {clock, link, device} = await createConnectedFixture('fullPad');
  device.loseNextWrites(1);
  link.send({cmd: 'setMode', value: 'burn'});
  link.send({cmd: 'start'});
  await clock.advance(START_MS);
  expect(device.commandLog).toEqual([]);
});

test('the mode and the intensity are written before the start', async () => {
  const {clock, link, device} = await createConnectedFixture('vibrationPlate');
  link.send({cmd: 'setMode', value: 'burn'});
  link.send({cmd: 'setIntensity', value: 7});
  link.send({cmd: 'start'});
  await clock.advance(START_MS);
  expect(device.commandLog).toMatchObject([
    {cmd: 'setMode', value: 'burn'},
    {cmd: 'setIntensity', value: 7},
    {cmd: 'start'},
  ]);
});

test('the intensity changes during vibration', async () => {
  const {link, device} = await startInMode('vibrationPlate', 'beat');
  link.send({cmd: 'setIntensity', value: 9});
  expect(device.getState().intensity).toBe(9);
});

describe.each(['fullPad', 'walkingPadA1', 'walkingPadR1'])('Auto on %s', id => {
  test('is not entered before a start', async () => {
    const {clock, link, device} = await createConnectedFixture(id);
    link.send({cmd: 'setMode', value: 'auto'});
    await clock.advance(SETTLE_MS);
    expect(device.commandLog).toEqual([]);
  });

  test('lets the pad set the speed', async () => {
    const {device, getSpeedTargets} = await startInMode(id, 'auto');
    expect(device.getState()).toMatchObject({mode: 'auto', phase: 'running'});
    expect(getSpeedTargets()).toEqual([]);
  });

  test('is left by Stop, so that stepping on restarts nothing', async () => {
    const {device, stopUntilConfirmed} = await startInMode(id, 'auto');
    await stopUntilConfirmed();
    device.remote.stepOn();
    expect(device.getState().phase).toBe('idle');
  });

  test('is left by a lost Stop of a stationary belt', async () => {
    const {clock, link, device} = await startInMode(id, 'auto');
    device.remote.stop();
    await clock.advance(SETTLE_MS);
    device.loseNextWrites(1);
    link.send({cmd: 'stop'});
    await clock.advance(SETTLE_MS);
    expect(device.getState().mode).toBe('manual');
  });
});

describe.each(['fullPad', 'merachPad', 'speraxP3Max', 'fitshowPad'])(
  'incline on %s',
  id => {
    test('keeps the speed that the remote set', async () => {
      const {clock, link, device, getStatus} = await createRunningFixture(id);
      device.remote.setSpeed(2);
      await clock.advance(2000);
      link.send({cmd: 'setIncline', value: 4});
      await clock.advance(SETTLE_MS);
      expect(getStatus()).toMatchObject({speedKmh: 2, inclinePercent: 4});
    });

    test('keeps a speed that was sent just before', async () => {
      const {clock, link, getStatus} = await createRunningFixture(id);
      link.send({cmd: 'setSpeed', value: 5});
      link.send({cmd: 'setIncline', value: 4});
      await clock.advance(SETTLE_MS);
      expect(getStatus()).toMatchObject({speedKmh: 5, inclinePercent: 4});
    });
  },
);
