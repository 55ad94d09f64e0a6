import {
  connectSimulatedDevice,
  PROTOCOL_PAD_IDS,
} from './connectSimulatedDevice';

async function suspendFor20Minutes() {
  const fixture = await connectSimulatedDevice('ftmsPad');
  const {phone, transport, startByRemote} = fixture;
  await startByRemote(3.6);
  await phone.advanceSec(60.5);
  const notifications: Array<() => void> = [];
  transport.heldNotifications = notifications;
  phone.appClock.suspend();
  await phone.advanceSec(1200);
  transport.heldNotifications = null;
  return {...fixture, notifications};
}

test.each([
  ['one status', -1],
  ['1,200 queued statuses', -1200],
])(
  "after a 20-minute suspension and %s, the totals are the pad's",
  async (_title, firstIndex) => {
    const {phone, pad, notifications} = await suspendFor20Minutes();
    notifications.slice(firstIndex).forEach(deliver => deliver());
    phone.appClock.resume();
    phone.workout.stop();

    const {distanceM, steps} = pad.getState();
    expect(await phone.listWorkouts()).toMatchObject([
      {durationSec: 1260, distanceM, steps, isPartial: false},
    ]);
  },
);

test('timers that resume before the statuses do not end the session', async () => {
  const {phone} = await suspendFor20Minutes();
  phone.appClock.resume();
  await phone.advanceSec(20);

  expect(phone.live.totals.durationSec).toBe(1280);
  expect(await phone.listWorkouts()).toEqual([]);
});

test.each(PROTOCOL_PAD_IDS)(
  'a program runs to its end on %s with timers suspended',
  async modelId => {
    const {phone, pad} = await connectSimulatedDevice(modelId, {
      isTargetUnitVerified: false,
    });
    const segments = [2, 4.5, 3].map(speedKmh => ({durationSec: 30, speedKmh}));
    phone.workout.startWalk('manual', {
      kind: 'program',
      program: {id: 'short', name: 'Short', segments},
    });
    await phone.waitUntil(() => pad.getState().phase === 'countdown');
    phone.standIns.lifecycle.setForeground(false);
    phone.appClock.suspend();

    const actualSpeedsKmh: number[] = [];
    await phone.advanceSec(25);
    for (let index = 0; index < segments.length; index++) {
      actualSpeedsKmh.push(pad.getState().speedKmh);
      await phone.advanceSec(30);
    }

    expect(actualSpeedsKmh).toEqual([2, 4.5, 3]);
    expect(pad.getState().phase).toBe('idle');
    expect(await phone.listWorkouts()).toMatchObject([{durationSec: 90}]);
  },
);

test.each(['vibrationPlate', 'speraxP3Max'] as const)(
  'the vibration timer stops %s with timers suspended',
  async modelId => {
    const {phone, pad} = await connectSimulatedDevice(modelId);
    phone.workout.startVibration({mode: 'burn', intensity: 7, minutes: 2});
    await phone.waitUntil(() => pad.getState().isVibrating);
    phone.standIns.lifecycle.setForeground(false);
    phone.appClock.suspend();
    await phone.advanceSec(123);

    expect(pad.getState().isVibrating).toBe(false);
    expect(await phone.listWorkouts()).toMatchObject([
      {type: 'vibration', mode: 'burn', durationSec: 120},
    ]);
  },
);
