import {pairDevice} from '../browser/deviceSteps';
import {test} from '../browser/fixtures';
import {createSampleHistory, createSampleWorkout} from '../sampleWorkouts';
import {
  addWorkouts,
  disableReads,
  overrideProfile,
  SCENE_TIME,
  SCENE_WORKOUTS,
} from './historyData';

test.beforeEach(({phone}) => phone.launchAsGuest({now: SCENE_TIME}));

test('Home of a new guest', async ({phone}) => {
  await phone.capture('home-empty');
  await phone.tap('No thanks');
  await disableReads(phone, 'fail');
  await phone.capture('home-error');
  await disableReads(phone, 'stall');
  await phone.capture('home-loading');
});

test('Home with a pad and a streak', async ({phone}) => {
  await pairDevice(phone, /Stride S1/);
  await phone.tap('No thanks');
  await addWorkouts(phone, SCENE_WORKOUTS);
  await overrideProfile(phone, {displayName: 'Sam'});
  await phone.capture('home');
  await addWorkouts(phone, [createSampleWorkout()]);
  await phone.capture('home-goal-reached');
  await phone.page.evaluate(() =>
    window.preview.bluetooth.getDevice('ftmsPad').remote.start(4),
  );
  await phone.skip(300_000);
  await phone.capture('home-session');
});

test('Home with long names and large figures', async ({phone}) => {
  await pairDevice(phone, /Treadle Pad Pro/);
  await addWorkouts(phone, [
    ...createSampleHistory({workoutCount: 500, lastDate: '2027-06-16'}),
    createSampleWorkout({durationSec: 43_200, avgSpeedKmh: 6}),
  ]);
  await overrideProfile(phone, {
    displayName: 'Maximiliana-Alexandrina Featherstone',
    units: 'mi',
  });
  await phone.page.evaluate(async () => {
    const {runtime, bluetooth} = window.preview;
    const id = String(runtime.store.getState().devices.activeDeviceId);
    await runtime.tasks.devices.renameDevice(
      id,
      'The pad under the study desk',
    );
    bluetooth.setState('off');
  });
  await phone.capture('home-long');
});
