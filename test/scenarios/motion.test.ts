import {
  connectSimulatedDevice,
  PROTOCOL_PAD_IDS,
} from './connectSimulatedDevice';

describe.each(PROTOCOL_PAD_IDS)('%s', modelId => {
  test('launch, connect, reconnect, recovery and a change of units send no command', async () => {
    const {phone, pad, startByRemote} = await connectSimulatedDevice(modelId);
    await phone.relaunch();
    await phone.advanceSec(10);
    await startByRemote(3);
    await phone.advanceSec(70);
    pad.dropConnection();
    await phone.advanceSec(10);
    await phone.relaunch();
    await phone.advanceSec(10);
    await phone.account.updateProfile({units: 'mi'});
    await phone.advanceSec(10);

    expect(phone.live.current?.phase).toBe('running');
    expect(pad.commandLog).toEqual([]);
  });

  test.each([true, false])(
    'a Stop refused in the countdown is repeated once the belt moves (omitsEvents: %s)',
    async omitsEvents => {
      const {phone, pad} = await connectSimulatedDevice(modelId, {
        quirks: {refusesStopInCountdown: true, omitsEvents},
      });
      phone.workout.startWalk();
      await phone.waitUntil(() => pad.getState().phase === 'countdown');
      await phone.advanceSec(1);
      phone.workout.stop();
      await phone.waitUntil(() => pad.getState().phase !== 'countdown');
      await phone.advanceSec(2);
      expect(pad.getState().phase).not.toBe('running');

      await phone.advanceSec(15);

      expect(pad.getState().speedKmh).toBe(0);
      expect(phone.live).toMatchObject({current: null, stopState: 'none'});
    },
  );

  test('only the last speed chosen in the countdown is written, after the belt moves', async () => {
    const {phone, pad, listCommands} = await connectSimulatedDevice(modelId);
    phone.workout.startWalk();
    await phone.waitUntil(() => pad.getState().phase === 'countdown');
    phone.workout.setSpeed(3);
    await phone.advanceSec(1);
    phone.workout.setSpeed(3.5);
    await phone.advanceSec(15);

    expect(listCommands('setSpeed')).toMatchObject([
      {value: 3.5, isAccepted: true},
    ]);
  });

  test('a pad that ignores Stop raises a warning until its remote stops it', async () => {
    const {phone, pad, startByRemote} = await connectSimulatedDevice(modelId, {
      quirks: {ignoresCommands: true},
    });
    await startByRemote(3);
    await phone.advanceSec(10);
    phone.workout.stop();
    await phone.advanceSec(3);
    expect(phone.live.stopState).toBe('warning');
    await phone.advanceSec(120);
    expect(phone.live).toMatchObject({current: null, stopState: 'warning'});

    pad.remote.stop();
    await phone.advanceSec(5);

    expect(phone.live.stopState).toBe('none');
  });
});

test.each([
  ...PROTOCOL_PAD_IDS,
  'urevoPad',
  'kingsmithR3',
  'kingsmithZ1',
  'walkingPadR1',
  'fitshowMphPad',
] as const)('%s resumes at its minimum speed', async modelId => {
  const {phone, pad} = await connectSimulatedDevice(modelId);
  phone.workout.startWalk();
  phone.workout.setSpeed(5);
  await phone.advanceSec(20);
  phone.workout.pause();
  await phone.waitUntil(() => phone.live.current?.phase === 'paused');
  await phone.advanceSec(5);
  phone.workout.resume();
  await phone.advanceSec(15);

  expect(phone.live.current?.phase).toBe('running');
  expect(pad.getState().speedKmh).toBeCloseTo(pad.model.minSpeedKmh, 1);
});

test('after Stop in Auto, stepping on does not start the belt', async () => {
  const {phone, pad} = await connectSimulatedDevice('fullPad');
  phone.workout.startWalk('auto');
  await phone.advanceSec(20);
  expect(pad.getState()).toMatchObject({mode: 'auto', phase: 'running'});
  phone.workout.stop();
  await phone.advanceSec(10);

  pad.remote.stepOn();

  expect(pad.getState().phase).toBe('idle');
});
