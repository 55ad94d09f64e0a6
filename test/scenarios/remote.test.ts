import {
  connectSimulatedDevice,
  PROTOCOL_PAD_IDS,
} from './connectSimulatedDevice';

describe.each([...PROTOCOL_PAD_IDS, 'kingsmithZ1', 'merachPad'] as const)(
  '%s',
  modelId => {
    test('a walk by the remote is saved with no tap and no command', async () => {
      const {phone, pad, startByRemote, stopByRemote} =
        await connectSimulatedDevice(modelId);
      await startByRemote(3);
      await phone.advanceSec(600);
      await stopByRemote();
      await phone.advanceSec(600);

      expect(await phone.listWorkouts()).toMatchObject([
        {mode: 'manual', durationSec: 600, isPartial: false},
      ]);
      expect(pad.commandLog).toEqual([]);
    });

    test('a pause by the remote does not split the workout', async () => {
      const {phone, startByRemote, stopByRemote} =
        await connectSimulatedDevice(modelId);
      await startByRemote(3);
      await phone.advanceSec(300);
      await stopByRemote('pause');
      await phone.advanceSec(60);
      await startByRemote(3);
      await phone.advanceSec(300);
      await stopByRemote();
      phone.workout.stop();

      expect(await phone.listWorkouts()).toMatchObject([{durationSec: 600}]);
    });
  },
);

test('quick taps continue from the speed that the remote set', async () => {
  const {phone, pad, startByRemote} =
    await connectSimulatedDevice('walkingPadA1');
  await startByRemote(2);
  await phone.advanceSec(5);
  pad.remote.setSpeed(4);
  await phone.advanceSec(3);

  for (let tapCount = 0; tapCount < 3; tapCount++) {
    phone.workout.stepSpeed(1);
    await phone.advanceSec(0.1);
  }
  await phone.advanceSec(3);

  expect(pad.getState().speedKmh).toBe(4.3);
  expect(phone.live.targetSpeedKmh).toBe(4.3);
});

test.each(['fullPad', 'speraxP3Max'] as const)(
  'Resume on %s starts the belt, although the last session was vibration',
  async modelId => {
    const {phone, pad, startByRemote, stopByRemote} =
      await connectSimulatedDevice(modelId);
    phone.workout.startVibration({mode: 'burn', intensity: 7, minutes: 1});
    await phone.advanceSec(70);
    await startByRemote(3);
    await phone.advanceSec(10);
    await stopByRemote('pause');

    phone.workout.resume();
    await phone.advanceSec(10);

    expect(pad.getState()).toMatchObject({
      phase: 'running',
      isVibrating: false,
    });
  },
);
