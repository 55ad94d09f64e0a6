import {
  MACHINE_STATUS_UUID,
  TREADMILL_DATA_UUID,
} from '../../src/devices/protocols/ftms/uuids';
import * as kingsmith from '../../src/devices/protocols/kingsmith/codec';
import {parseHex} from '../support/hex';
import {
  createConnectedFixture,
  createRunningFixture,
  SETTLE_MS,
  START_MS,
} from './createFixture';

test.each(['fullPad', 'ftmsPad'])(
  'an idle link to %s writes a start with no delay',
  async id => {
    const {link, getCommandNames} = await createConnectedFixture(id);
    link.send({cmd: 'start'});
    expect(getCommandNames()).toEqual(['start']);
  },
);

test('a pause does not replace a queued Stop', async () => {
  const {clock, link, getCommandNames} = await createRunningFixture('ftmsPad');
  link.send({cmd: 'setSpeed', value: 4});
  link.send({cmd: 'stop'});
  link.send({cmd: 'pause'});
  await clock.advance(SETTLE_MS);
  expect(getCommandNames()).toEqual(['setSpeed', 'stop']);
});

test('a pause discards a start that is queued behind a Stop', async () => {
  const {clock, link, getCommandNames} =
    await createConnectedFixture('ftmsPad');
  link.send({cmd: 'stop'});
  link.send({cmd: 'start'});
  link.send({cmd: 'pause'});
  await clock.advance(START_MS);
  expect(getCommandNames()).not.toContain('start');
});

test.each(['ftmsPad', 'fullPad', 'speraxRm01', 'walkingPadA1'])(
  'a saved target unit of mph corrects the targets of %s',
  async id => {
    const fixture = await createConnectedFixture(id, {}, {targetUnit: 'mph'});
    fixture.device.overrideQuirks({takesMphTargets: true});
    fixture.device.remote.start();
    await fixture.clock.advance(START_MS);
    fixture.link.send({cmd: 'setSpeed', value: 3.22});
    await fixture.clock.advance(SETTLE_MS);
    expect(fixture.device.getState().speedKmh).toBeCloseTo(3.22);
  },
);

describe('FTMS', () => {
  test('a Stop refused in an unreported countdown is repeated by the link', async () => {
    const {clock, link, device} = await createConnectedFixture('ftmsPad', {
      omitsEvents: true,
      refusesStopInCountdown: true,
    });
    link.send({cmd: 'start'});
    await clock.advance(1000);
    link.send({cmd: 'stop'});
    await clock.advance(SETTLE_MS);
    expect(device.commandLog).toMatchObject([
      {cmd: 'start'},
      {cmd: 'stop', isAccepted: false},
      {cmd: 'stop', isAccepted: true},
    ]);
  });

  test('the KingSmith R3 is paused, then stopped at zero speed', async () => {
    const {clock, link, device} = await createRunningFixture('kingsmithR3');
    link.send({cmd: 'stop'});
    await clock.advance(SETTLE_MS);
    expect(device.commandLog).toMatchObject([
      {cmd: 'pause', isAccepted: true},
      {cmd: 'stop', isAccepted: true},
    ]);
  });

  test('an unknown pad that refuses Stop is paused', async () => {
    const {device, stopUntilConfirmed} = await createRunningFixture('ftmsPad', {
      refusesStopWhileMoving: true,
    });
    await stopUntilConfirmed();
    expect(device.getState().phase).toBe('idle');
  });

  test('a pad that was paused before the connection starts at the minimum', async () => {
    const {clock, link, device, connect} =
      await createRunningFixture('urevoPad');
    await link.close();
    device.remote.pause();
    (await connect()).send({cmd: 'start'});
    await clock.advance(START_MS);
    expect(device.getState().speedKmh).toBe(0.96);
  });

  test('a resume whose stop is lost writes no start', async () => {
    const {clock, link, device} = await createRunningFixture('urevoPad');
    device.remote.pause();
    await clock.advance(SETTLE_MS);
    device.loseNextWrites(1);
    link.send({cmd: 'start'});
    await clock.advance(START_MS);
    expect(device.commandLog).toEqual([]);
  });

  test('isolated zero-speed frames are not reported', async () => {
    const {clock, statuses} = await createRunningFixture('merachPad');
    statuses.length = 0;
    await clock.advance(60000);
    expect(statuses.filter(({speedKmh}) => speedKmh === 0)).toEqual([]);
  });

  test('a pad that falls silent is stationary only once it has stopped', async () => {
    const {clock, link, device, getStatus} = await createRunningFixture(
      'kingsmithZ1',
      {accelerationKmhPerSec: 0.5},
    );
    const trueSpeedsKmh = new Set();
    link.onStatus(({state}) => {
      if (state !== 'running') {
        trueSpeedsKmh.add(device.getState().speedKmh);
      }
    });
    device.remote.pause();
    await clock.advance(2 * SETTLE_MS);
    expect(getStatus().state).toBe('paused');
    expect(trueSpeedsKmh).toEqual(new Set([0]));
  });

  test('silence without a halt event is not a stationary belt', async () => {
    const {clock, device, getStatus} =
      await createConnectedFixture('kingsmithZ1');
    device.injectNotification(TREADMILL_DATA_UUID, parseHex('00 00 2C 01'));
    await clock.advance(60000);
    expect(getStatus().state).toBe('running');
  });

  test('undecodable data is not silence', async () => {
    const {clock, device, statuses} =
      await createConnectedFixture('kingsmithZ1');
    statuses.length = 0;
    for (let index = 0; index < 10; index++) {
      device.injectNotification(TREADMILL_DATA_UUID, parseHex('00 00 2C'));
      await clock.advance(1000);
    }
    expect(statuses).toEqual([]);
  });

  test('control is requested again after it was lost', async () => {
    const {device, connector} = await createConnectedFixture('ftmsPad');
    device.injectNotification(MACHINE_STATUS_UUID, parseHex('FF'));
    expect(
      JSON.parse(connector.exportFrameLog('ftmsPad')).at(-1),
    ).toMatchObject({direction: 'write', hex: '00'});
  });

  test('a maximum speed of 3.8 means that the range and targets are mph', async () => {
    const {link, device, connect} = await createConnectedFixture('ftmsPad');
    await link.close();
    jest.replaceProperty(device.model, 'maxSpeedKmh', 3.8);
    const {description} = await connect();
    jest.restoreAllMocks();
    expect(description).toMatchObject({
      targetUnit: 'mph',
      maxSpeedKmh: expect.closeTo(6.12),
    });
  });

  test('a Merach pad is unlocked again every 30 s', async () => {
    const {clock, device} = await createConnectedFixture('merachPad');
    const {writeCount} = device;
    await clock.advance(65000);
    expect(device.writeCount - writeCount).toBe(2);
  });
});

describe('KingSmith', () => {
  test('Stop escalates to standby when speed zero has no effect', async () => {
    const {getCommandNames, stopUntilConfirmed} =
      await createRunningFixture('walkingPadR1');
    await stopUntilConfirmed();
    expect(getCommandNames().slice(0, 2)).toEqual(['stop', 'standby']);
  });

  test('Stop does not escalate while the belt slows', async () => {
    const {getCommandNames, stopUntilConfirmed} =
      await createRunningFixture('walkingPadA1');
    await stopUntilConfirmed();
    expect(getCommandNames()).not.toContain('standby');
  });

  test('a pad set to miles offers no speed control', async () => {
    const {link} = await createConnectedFixture('walkingPadA1', {
      takesMphTargets: true,
    });
    expect(link.description.capabilities).toEqual(['auto']);
  });

  test('a half-cleared status is not reported', async () => {
    const {device, statuses} = await createRunningFixture('walkingPadA1');
    const body = parseHex('A2 00 03 01 000000 000000 0001F4 00000000');
    statuses.length = 0;
    device.injectNotification(
      kingsmith.PROFILE.notifyUuid,
      kingsmith.encodeFrame([...body], kingsmith.REPLY_HEADER),
    );
    expect(statuses).toEqual([]);
  });
});

test('a held button does not restart a Sperax belt that the remote stopped', async () => {
  const {clock, link, device} = await createRunningFixture(
    'speraxRm01',
    {},
    0.5,
  );
  for (let index = 0; index < 100; index++) {
    link.send({cmd: 'setSpeed', value: 0.5 + (index % 2) / 10});
    if (index === 20) {
      device.remote.stop();
    }
    await clock.advance(100);
  }
  expect(device.getState().phase).toBe('idle');
});

test('a FitShow console without a pause command is stopped instead', async () => {
  const {clock, link, getCommandNames} =
    await createRunningFixture('fitshowMphPad');
  link.send({cmd: 'pause'});
  await clock.advance(SETTLE_MS);
  expect(getCommandNames()).toEqual(['stop']);
});

test('a polled pad is followed through a pause while timers are suspended', async () => {
  const {clock, suspendApp, device, getStatus} =
    await createRunningFixture('walkingPadA1');
  suspendApp();
  device.remote.stop();
  await clock.advance(9 * 60000);
  device.remote.start();
  await clock.advance(START_MS);
  expect(getStatus().state).toBe('running');
});

test('a remote start after an idle hour is reported while timers are suspended', async () => {
  const {clock, suspendApp, device, getStatus} =
    await createConnectedFixture('walkingPadA1');
  suspendApp();
  await clock.advance(60 * 60000);
  device.remote.start();
  await clock.advance(START_MS);
  expect(getStatus().state).toBe('running');
});
