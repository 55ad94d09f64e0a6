import {selectLiveWorkouts} from '../../src/store/sessionSlice';
import {connectSimulatedDevice} from './connectSimulatedDevice';

/** One step a second with the simulator's 70 cm stride. */
const ONE_STEP_PER_SEC_KMH = 2.52;

test('three hours are one workout although the timer wraps at 6000 s', async () => {
  const {phone, startByRemote} = await connectSimulatedDevice('wrappingPad');
  await startByRemote(3.2);
  await phone.advanceSec(3 * 3600 + 0.5);
  phone.workout.stop();

  expect(await phone.listWorkouts()).toMatchObject([
    {durationSec: 10_800, distanceM: 9600, pointsAwarded: 180},
  ]);
});

test('a second workout counts from where the kept counters stood', async () => {
  const {phone, pad, startByRemote} = await connectSimulatedDevice('fullPad', {
    quirks: {keepsCountersAfterStop: true},
  });
  for (const stepCount of [2000, 500]) {
    await startByRemote(ONE_STEP_PER_SEC_KMH);
    await phone.advanceSec(stepCount + 0.5);
    phone.workout.stop();
    await phone.advanceSec(20);
  }

  expect(pad.getState().steps).toBe(2500);
  expect(await phone.listWorkouts()).toMatchObject([
    {steps: 2000},
    {steps: 500},
  ]);
});

test('totals never decrease when a pause resets the counters', async () => {
  const {phone, startByRemote, stopByRemote} = await connectSimulatedDevice(
    'fullPad',
    {quirks: {resetsCountersOnPause: true}},
  );
  const stepHistory: number[] = [];
  phone.runtime.store.subscribe(() =>
    stepHistory.push(
      selectLiveWorkouts(phone.state).reduce((sum, {steps}) => sum + steps, 0),
    ),
  );

  await startByRemote(ONE_STEP_PER_SEC_KMH);
  await phone.advanceSec(1200);
  await stopByRemote('pause');
  await startByRemote(ONE_STEP_PER_SEC_KMH);
  await phone.advanceSec(800.5);
  expect(phone.live.totals.steps).toBe(2000);
  phone.workout.stop();

  expect(await phone.listWorkouts()).toMatchObject([{steps: 2000}]);
  expect(stepHistory.at(-1)).toBe(2000);
  expect(stepHistory).toEqual([...stepHistory].sort((a, b) => a - b));
});

test.each(['absent', 'zero'] as const)(
  '700 m are 1,000 steps when the step counter is %s',
  async stepCounter => {
    const {phone, startByRemote} = await connectSimulatedDevice('ftmsPad', {
      quirks: {stepCounter},
    });
    await startByRemote(3.6);
    await phone.advanceSec(700.5);
    phone.workout.stop();

    expect(await phone.listWorkouts()).toMatchObject([
      {distanceM: 700, steps: 1000},
    ]);
  },
);
