import {
  createConnectedFixture,
  createRunningFixture,
  PAD_IDS,
  SETTLE_MS,
  START_MS,
} from './createFixture';

describe.each(PAD_IDS)('the link to %s', id => {
  test('describes the protocol and the speed range', async () => {
    const {link, device} = await createConnectedFixture(id);
    expect(link.description).toMatchObject({
      protocol: device.model.protocol,
      type: 'pad',
      minSpeedKmh: expect.closeTo(device.model.minSpeedKmh),
      maxSpeedKmh: expect.closeTo(device.model.maxSpeedKmh),
    });
  });

  test('reports a stationary pad as idle, and sends it no command', async () => {
    const {clock, getStatus, device} = await createConnectedFixture(id);
    await clock.advance(60000);
    expect(getStatus()).toMatchObject({state: 'idle', speedKmh: 0});
    expect(device.commandLog).toEqual([]);
  });

  test('reconnects to a running belt within 2 s, with no command', async () => {
    const {clock, device, connector, link} = await createRunningFixture(id);
    await link.close();
    const statuses = [];
    void connector
      .connect(
        {bleId: id, advertisedName: device.model.advertisedName},
        new AbortController().signal,
      )
      .then(newLink => newLink.onStatus(status => statuses.push(status)));
    await clock.advance(2000);
    expect(statuses.at(-1)?.state).toBe('running');
    expect(device.commandLog).toEqual([]);
  });

  test('starts the belt at the minimum speed', async () => {
    const {clock, link, device, getStatus} = await createConnectedFixture(id);
    link.send({cmd: 'start'});
    await clock.advance(START_MS);
    expect(getStatus().state).toBe('running');
    expect(getStatus().speedKmh).toBeCloseTo(device.model.minSpeedKmh);
  });

  test('writes one start for a double tap', async () => {
    const {clock, link, getCommandNames} = await createConnectedFixture(id);
    link.send({cmd: 'start'});
    await clock.advance(link.writeIntervalMs);
    link.send({cmd: 'start'});
    await clock.advance(START_MS);
    expect(getCommandNames().filter(name => name === 'start')).toHaveLength(1);
  });

  test('does not repeat a start that has no effect', async () => {
    const {clock, link, getCommandNames} = await createConnectedFixture(id, {
      ignoresCommands: true,
    });
    link.send({cmd: 'start'});
    await clock.advance(60000);
    expect(getCommandNames()).toEqual(['start']);
  });

  test('drops a start while the belt runs', async () => {
    const {clock, link, device} = await createRunningFixture(id);
    link.send({cmd: 'start'});
    await clock.advance(SETTLE_MS);
    expect(device.commandLog).toEqual([]);
  });

  test('sets the speed, and never above the request', async () => {
    const {device} = await createRunningFixture(id, {}, 3);
    expect(device.getState().speedKmh).toBeLessThanOrEqual(3);
    expect(device.getState().speedKmh).toBeGreaterThan(2.85);
  });

  test('drops speed and incline while the belt is stationary', async () => {
    const {clock, link, device} = await createConnectedFixture(id);
    link.send({cmd: 'setSpeed', value: 3});
    link.send({cmd: 'setIncline', value: 2});
    await clock.advance(SETTLE_MS);
    expect(device.commandLog).toEqual([]);
  });

  test.each(['pause', 'stop'])('drops a speed that follows %s', async cmd => {
    const {clock, link, getSpeedTargets} = await createRunningFixture(id);
    link.send({cmd});
    link.send({cmd: 'setSpeed', value: 4});
    await clock.advance(SETTLE_MS);
    expect(getSpeedTargets()).toEqual([]);
  });

  test('writes only the speed that the caller sends on the first moving status', async () => {
    const {clock, link, getSpeedTargets} = await createConnectedFixture(id);
    const unsubscribe = link.onStatus(({state}) => {
      if (state === 'running') {
        unsubscribe();
        link.send({cmd: 'setSpeed', value: 3.22});
      }
    });
    link.send({cmd: 'start'});
    await clock.advance(START_MS);
    expect(getSpeedTargets()).toEqual([expect.closeTo(3.2, 1)]);
  });

  test('writes the final speed of a burst within one write interval', async () => {
    const {clock, link, getSpeedTargets} = await createRunningFixture(id);
    for (const value of [3.6, 4.2, 4.83]) {
      await clock.advance(100);
      link.send({cmd: 'setSpeed', value});
    }
    await clock.advance(link.writeIntervalMs);
    expect(getSpeedTargets().at(-1)).toBeCloseTo(4.8, 1);
  });

  test('reports a status at least every 5 s while a button is held', async () => {
    const {clock, link} = await createRunningFixture(id);
    const timesMs = [clock.now()];
    link.onStatus(() => timesMs.push(clock.now()));
    for (let index = 0; index < 200; index++) {
      link.send({cmd: 'setSpeed', value: 2 + index / 100});
      await clock.advance(100);
    }
    const gapsMs = [...timesMs.slice(1), clock.now()].map(
      (timeMs, index) => timeMs - timesMs[index],
    );
    expect(Math.max(...gapsMs)).toBeLessThan(4500);
  });

  test('pauses the belt', async () => {
    const {clock, link, device, getStatus} = await createRunningFixture(id);
    link.send({cmd: 'pause'});
    await clock.advance(2 * SETTLE_MS);
    expect(device.getState().speedKmh).toBe(0);
    expect(getStatus().speedKmh).toBe(0);
    expect(getStatus().state).not.toBe('running');
  });

  test('resumes without returning to the previous speed', async () => {
    const {clock, link, device} = await createRunningFixture(id, {
      startSpeedKmh: undefined,
    });
    link.send({cmd: 'pause'});
    await clock.advance(2 * SETTLE_MS);
    const speedsKmh = [];
    device.onChange(() => speedsKmh.push(device.getState().speedKmh));
    link.send({cmd: 'start'});
    await clock.advance(START_MS);
    expect(Math.max(...speedsKmh)).toBeCloseTo(device.model.minSpeedKmh);
  });

  test('stops the belt and reports it', async () => {
    const fixture = await createRunningFixture(id);
    await fixture.stopUntilConfirmed();
    expect(fixture.device.getState().phase).toBe('idle');
    expect(fixture.getStatus()).toMatchObject({state: 'idle', speedKmh: 0});
  });

  test('writes Stop in the next slot although a write never completes', async () => {
    const {clock, link, device, getCommandNames} =
      await createRunningFixture(id);
    device.stallNextWrites(1);
    link.send({cmd: 'setSpeed', value: 4});
    await clock.advance(link.writeIntervalMs);
    link.send({cmd: 'setSpeed', value: 5});
    link.send({cmd: 'stop'});
    await clock.advance(link.writeIntervalMs);
    expect(getCommandNames()).toEqual([expect.stringMatching(/stop|pause/)]);
  });

  test('stops the belt although the first writes are lost', async () => {
    const {device, stopUntilConfirmed} = await createRunningFixture(id);
    device.loseNextWrites(4);
    await stopUntilConfirmed();
    expect(device.getState().phase).toBe('idle');
  });

  test('stops a belt that refuses Stop in its countdown', async () => {
    const {clock, link, device, stopUntilConfirmed} =
      await createConnectedFixture(id, {refusesStopInCountdown: true});
    link.send({cmd: 'start'});
    await clock.advance(1000);
    await stopUntilConfirmed();
    expect(device.getState().phase).toBe('idle');
  });

  test('never reports a belt that ignores Stop as stationary', async () => {
    const {device, statuses, stopUntilConfirmed} = await createRunningFixture(
      id,
      {
        sendsIsolatedZeroSpeed: false,
      },
    );
    device.overrideQuirks({ignoresCommands: true});
    statuses.length = 0;
    await stopUntilConfirmed();
    expect(new Set(statuses.map(({state}) => state))).toEqual(
      new Set(['running']),
    );
  });

  test('follows a belt that the remote starts, with no command', async () => {
    const {clock, device, getStatus} = await createConnectedFixture(id);
    device.remote.start(3.22);
    await clock.advance(65000);
    expect(getStatus().speedKmh).toBeCloseTo(3.2, 1);
    expect(getStatus().elapsedSec).toBeGreaterThan(60);
    expect(device.commandLog).toEqual([]);
  });

  test('keeps reporting while timers are suspended', async () => {
    const {clock, suspendApp, device, getStatus} =
      await createRunningFixture(id);
    suspendApp();
    device.loseNextWrites(2);
    await clock.advance(60000);
    expect(device.getState().elapsedSec - getStatus().elapsedSec).toBeLessThan(
      2,
    );
  });

  test('writes a queued Stop while timers are suspended', async () => {
    const {clock, suspendApp, link, getCommandNames} =
      await createRunningFixture(id);
    suspendApp();
    link.send({cmd: 'setSpeed', value: 4});
    link.send({cmd: 'stop'});
    await clock.advance(2000);
    expect(getCommandNames().at(-1)).toMatch(/stop|pause/);
  });

  test('connects while timers are suspended', async () => {
    const {suspendApp, link, connect} = await createConnectedFixture(id);
    await link.close();
    suspendApp();
    expect((await connect()).description).toEqual(link.description);
  });

  test('reports a lost connection once, and then writes nothing', async () => {
    const {clock, link, device} = await createRunningFixture(id);
    const handleDisconnect = jest.fn();
    link.onDisconnect(handleDisconnect);
    device.setInRange(false);
    device.setInRange(true);
    const {writeCount} = device;
    link.send({cmd: 'setSpeed', value: 4});
    await clock.advance(SETTLE_MS);
    expect(handleDisconnect).toHaveBeenCalledTimes(1);
    expect(device.writeCount).toBe(writeCount);
  });

  test('emits nothing after close', async () => {
    const {clock, link, statuses} = await createConnectedFixture(id);
    const handleDisconnect = jest.fn();
    link.onDisconnect(handleDisconnect);
    await link.close();
    statuses.length = 0;
    await clock.advance(SETTLE_MS);
    expect(handleDisconnect).not.toHaveBeenCalled();
    expect(statuses).toEqual([]);
  });
});
