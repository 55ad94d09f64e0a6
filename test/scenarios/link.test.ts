import {
  connectSimulatedDevice,
  PROTOCOL_PAD_IDS,
} from './connectSimulatedDevice';

test('a pad that was off for an hour reconnects after a stalled attempt', async () => {
  const {phone, pad, transport} = await connectSimulatedDevice('ftmsPad');
  pad.setPowered(false);
  await phone.advanceSec(3590);
  transport.stallNextConnections(1);
  await phone.advanceSec(15);
  pad.setPowered(true);
  await phone.advanceSec(5);
  expect(phone.state.devices.connection).toBe('connecting');

  await phone.advanceSec(20);

  expect(phone.state.devices.connection).toBe('connected');
});

describe.each(PROTOCOL_PAD_IDS)('%s', modelId => {
  async function dropLink(durationSec: number) {
    const fixture = await connectSimulatedDevice(modelId);
    const {phone, pad, startByRemote, stopByRemote} = fixture;
    await startByRemote(3.6);
    await phone.advanceSec(120.9);
    pad.setInRange(false);
    await phone.advanceSec(durationSec);
    pad.setInRange(true);
    await phone.advanceSec(30);
    const {steps, elapsedSec} = pad.getState();
    await stopByRemote();
    phone.workout.stop();
    return {phone, steps, elapsedSec, workouts: await phone.listWorkouts()};
  }

  test('a drop of 8 s does not interrupt the workout', async () => {
    const {phone, steps, elapsedSec, workouts} = await dropLink(8);

    expect(workouts).toMatchObject([
      {durationSec: elapsedSec, steps, isPartial: false},
    ]);
    expect(phone.toasts).toEqual([]);
  });

  test('a drop of 2 min saves a partial workout and loses no step', async () => {
    const {steps, workouts} = await dropLink(120);

    expect(workouts).toMatchObject([{isPartial: true}, {isPartial: false}]);
    expect(workouts[0]!.steps + workouts[1]!.steps).toBe(steps);
  });
});
