import {walkOnFakePad} from '../../../test/support/TaskPhone';

/** Terminates the app 100 s into a walk, and launches it with altered text. */
async function launchWithCorruptCheckpoint(corrupt: (text: string) => string) {
  const {phone, device} = await walkOnFakePad(100);
  const {values} = phone.standIns.storage;
  phone.terminate();
  device.pressRemote({cmd: 'stop'});
  const corruptText = corrupt(values.get('checkpoint'));
  values.set('checkpoint', corruptText);
  await phone.launch();
  return {phone, values, corruptText};
}

const truncate = (text: string) => text.slice(0, -20);

test('a corrupt checkpoint is quarantined', async () => {
  const {values, corruptText} = await launchWithCorruptCheckpoint(truncate);
  expect(values.get('quarantine/checkpoint')).toBe(corruptText);
});

test('the next walk after a corrupt checkpoint is recoverable', async () => {
  const {phone} = await launchWithCorruptCheckpoint(truncate);
  phone.workout.startWalk();
  await phone.advanceSec(70);
  await phone.relaunch();
  expect(await phone.listWorkouts()).toMatchObject([{durationSec: 69}]);
});

test('the valid parts of a corrupt checkpoint are recovered', async () => {
  const {phone} = await launchWithCorruptCheckpoint(text =>
    JSON.stringify({...JSON.parse(text), unsavedWorkouts: [{id: 7}]}),
  );
  expect(await phone.listWorkouts()).toMatchObject([{durationSec: 97}]);
});

test("erasure removes a corrupt checkpoint's text", async () => {
  const {phone, values} = await launchWithCorruptCheckpoint(truncate);
  await phone.workout.releaseUser(phone.state.account.profile.id);
  expect(values.has('quarantine/checkpoint')).toBe(false);
});
