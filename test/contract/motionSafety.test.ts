import fc from 'fast-check';
import {createConnectedFixture, PAD_IDS, START_MS} from './createFixture';

const MAX_TARGET_KMH = 3;

const actionArbitrary = fc.record({
  name: fc.constantFrom(
    'start',
    'start',
    'pause',
    'stop',
    'setSpeed',
    'setSpeed',
    'setIncline',
    'remoteStart',
    'remotePause',
    'remoteStop',
    'loseWrites',
    'stallWrite',
    'reconnect',
  ),
  speedKmh: fc.integer({min: 10, max: 30}).map(tenths => tenths / 10),
  delayMs: fc.constantFrom(0, 50, 300, 1000, 2500, 6000),
});
const actionsArbitrary = fc.array(actionArbitrary, {
  minLength: 10,
  maxLength: 40,
});

async function performAction(fixture, {name, speedKmh}) {
  const {device, link} = fixture;
  const actions = {
    setSpeed: () => link.send({cmd: name, value: speedKmh}),
    setIncline: () => link.send({cmd: name, value: 2}),
    remoteStart: () => device.remote.start(speedKmh),
    remotePause: () => device.remote.pause(),
    remoteStop: () => device.remote.stop(),
    loseWrites: () => device.loseNextWrites(2),
    stallWrite: () => device.stallNextWrites(1),
    async reconnect() {
      device.dropConnection();
      device.loseNextWrites(0);
      fixture.link = await fixture.connect();
    },
  };
  await (actions[name] ?? (() => link.send({cmd: name})))();
}

/** Returns the times at which the belt started without a valid request. */
async function runActions(fixture, actions) {
  const {clock, device} = fixture;
  const unaskedStartTimesMs = [];
  let requestTimeMs = -Infinity;
  let wasStationary = true;
  let isRemoteActive = false;
  device.onChange(() => {
    const isStationary = /idle|paused/.test(device.getState().phase);
    const isAsked = isRemoteActive || clock.now() - requestTimeMs <= START_MS;
    if (wasStationary && !isStationary && !isAsked) {
      unaskedStartTimesMs.push(clock.now());
    }
    wasStationary = isStationary;
  });
  for (const action of actions) {
    if (/^(start|pause|stop|reconnect)$/.test(action.name)) {
      requestTimeMs = action.name === 'start' ? clock.now() : -Infinity;
    }
    isRemoteActive = action.name === 'remoteStart';
    await performAction(fixture, action);
    isRemoteActive = false;
    await clock.advance(action.delayMs);
  }
  return unaskedStartTimesMs;
}

async function checkProperty(id, check) {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const fixture = await createConnectedFixture(id, {
        startSpeedKmh: undefined,
      });
      await check(fixture, await runActions(fixture, actions), actions);
    }),
    {seed: 20270617, numRuns: 10},
  );
}

describe.each(PAD_IDS)('under random use of %s', id => {
  test('the belt never starts unasked', async () => {
    await checkProperty(id, (_rig, unaskedStartTimesMs) =>
      expect(unaskedStartTimesMs).toEqual([]),
    );
  });

  test('no more starts are written than were requested', async () => {
    await checkProperty(id, (fixture, _timesMs, actions) => {
      const actual = fixture.getCommandNames().filter(name => name === 'start');
      const requests = actions.filter(({name}) => name === 'start');
      expect(actual.length).toBeLessThanOrEqual(requests.length);
    });
  });

  test('no written speed exceeds the highest one chosen', async () => {
    await checkProperty(id, fixture => {
      // The console displays a remote's 3.0 km/h as 1.9 mph.
      const limitKmh = id === 'fitshowMphPad' ? 3.06 : MAX_TARGET_KMH;
      expect(Math.max(...fixture.getSpeedTargets())).toBeLessThanOrEqual(
        limitKmh,
      );
    });
  });

  test('a repeated Stop ends in a stationary belt', async () => {
    await checkProperty(id, async ({clock, link, device}) => {
      for (let index = 0; index < 15; index++) {
        link.send({cmd: 'stop'});
        await clock.advance(1000);
      }
      expect(device.getState().phase).toBe('idle');
    });
  });
});
