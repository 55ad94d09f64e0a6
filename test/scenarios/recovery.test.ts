import fc from 'fast-check';
import type {Workout} from '../../src/domain/workout';
import {SAM} from '../support/AccountPhone';
import {
  connectSimulatedDevice,
  PROTOCOL_PAD_IDS,
} from './connectSimulatedDevice';

function sumWorkouts(workouts: Workout[], name: 'durationSec' | 'steps') {
  return workouts.reduce((sum, workout) => sum + workout[name], 0);
}

describe('the app is terminated at 90 min and launched at 95 min', () => {
  async function terminateAt90Minutes() {
    const fixture = await connectSimulatedDevice('ftmsPad');
    await fixture.startByRemote(3.6);
    await fixture.phone.advanceSec(90 * 60);
    fixture.phone.terminate();
    return fixture;
  }

  test('a belt that still runs is counted once, with no overlap', async () => {
    const {phone, pad} = await terminateAt90Minutes();
    await phone.advanceSec(5 * 60 - 5);
    await phone.launch();
    await phone.advanceSec(5.5);
    phone.workout.stop();

    const workouts = await phone.listWorkouts();
    expect(workouts).toMatchObject([{isPartial: true}, {isPartial: false}]);
    expect(sumWorkouts(workouts, 'durationSec')).toBe(95 * 60);
    expect(sumWorkouts(workouts, 'steps')).toBe(pad.getState().steps);
    expect(Date.parse(workouts[1]!.startedAt)).toBeGreaterThanOrEqual(
      Date.parse(workouts[0]!.endedAt),
    );
  });

  test('with the pad off, at most 5 s are lost', async () => {
    const {phone, pad} = await terminateAt90Minutes();
    pad.setPowered(false);
    await phone.advanceSec(5 * 60);
    await phone.launch();

    const workouts = await phone.listWorkouts();
    expect(workouts).toHaveLength(1);
    expect(workouts[0]!.durationSec).toBeGreaterThanOrEqual(90 * 60 - 5);
  });
});

test('a walk that ended while the app was terminated is saved from the kept counters', async () => {
  const {phone, pad, startByRemote} = await connectSimulatedDevice('ftmsPad', {
    quirks: {keepsCountersAfterStop: true},
  });
  await startByRemote(3.6);
  await phone.advanceSec(120);
  phone.terminate();
  await phone.advanceSec(300);
  pad.remote.stop();
  await phone.advanceSec(3600);
  await phone.launch();
  await phone.advanceSec(5);

  expect(sumWorkouts(await phone.listWorkouts(), 'durationSec')).toBe(420);
  expect(phone.live.current).toBeNull();
});

test('200 random terminations duplicate no workout and lose at most 5 s', async () => {
  const termination = fc.record({
    modelId: fc.constantFrom(...PROTOCOL_PAD_IDS),
    walkMs: fc.integer({min: 66_000, max: 80_000}),
    moment: fc.constantFrom('walk', 'save', 'recovery', 'merge'),
    writeCount: fc.nat(8),
  });

  await fc.assert(
    fc.asyncProperty(
      termination,
      async ({modelId, walkMs, moment, writeCount}) => {
        const {phone, pad, startByRemote} =
          await connectSimulatedDevice(modelId);
        const guestId = phone.state.account.profile!.id;
        await startByRemote(3.6);
        await phone.clock.advance(walkMs);
        const expectedSec = pad.getState().elapsedSec;

        if (moment === 'save') {
          phone.remainingWriteCount = writeCount % 4;
          phone.workout.stop();
        } else if (moment === 'recovery') {
          phone.terminate();
          pad.setPowered(false);
          phone.remainingWriteCount = writeCount % 4;
          await phone.launch();
        } else if (moment === 'merge') {
          phone.workout.stop();
          await phone.account.register(SAM);
          phone.remainingWriteCount = 1 + writeCount;
          void phone.account.acceptGuestMerge();
        }
        await phone.advanceSec(0);
        phone.terminate();
        pad.setPowered(false);
        await phone.launch();
        if (phone.state.account.mergeOffer) {
          await phone.account.acceptGuestMerge();
        }

        const workouts = await phone.listWorkouts();
        expect(workouts).toHaveLength(1);
        expect(workouts[0]!.durationSec).toBeLessThanOrEqual(expectedSec);
        expect(workouts[0]!.durationSec).toBeGreaterThanOrEqual(
          expectedSec - 5,
        );
        expect(await phone.listWorkouts(guestId)).toHaveLength(
          moment === 'merge' ? 0 : 1,
        );
      },
    ),
    {numRuns: 200, seed: 20270617},
  );
});
