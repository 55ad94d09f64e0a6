import {
  connectFakeDevice,
  walkOnFakePad,
} from '../../../test/support/TaskPhone';
import {selectIsSessionActive} from '../../store/sessionSlice';

const CREDENTIALS = {email: 'lena@example.com', password: 'lena-password'};

test('exactly 60 s are kept', async () => {
  const {phone} = await walkOnFakePad(60);
  phone.workout.stop();
  expect(await phone.listWorkouts()).toMatchObject([{durationSec: 60}]);
});

test('59 s are discarded, and the user is told', async () => {
  const {phone} = await walkOnFakePad(59);
  phone.workout.stop();

  expect(await phone.listWorkouts()).toEqual([]);
  expect(phone.toasts).toEqual(['Workouts under a minute are not saved.']);
});

test('the ended session names its stored workout', async () => {
  const {phone} = await walkOnFakePad(300);
  phone.workout.stop();
  expect(selectIsSessionActive(phone.state)).toBe(true);
  const [{id, localDate}] = await phone.listWorkouts();

  expect(selectIsSessionActive(phone.state)).toBe(false);
  expect(phone.live.lastEnded).toEqual({
    key: {id, localDate},
    mode: 'manual',
    reason: 'stopped',
    outcome: 'saved',
  });
});

test('a status changes only the live figures', async () => {
  const {phone} = await walkOnFakePad(10);
  const before = phone.state;
  await phone.advanceSec(10);

  expect(phone.live.current).toBe(before.session.current);
  expect(phone.state.devices).toBe(before.devices);
  expect(phone.live.totals).not.toBe(before.session.totals);
});

test('a workout uses the weight and goals in force at its start', async () => {
  const {phone} = await walkOnFakePad(30);
  await phone.account.updateProfile({weightKg: 140, goalSteps: 9000});
  await phone.advanceSec(330);
  phone.workout.stop();

  expect(await phone.listWorkouts()).toMatchObject([
    {goalSteps: 6000, calories: expect.closeTo(26.8, 1)},
  ]);
});

test('at 12 h a workout is saved and the next begins, with no second lost', async () => {
  const {phone, device} = await walkOnFakePad(10);
  phone.appClock.suspend();
  device.isSilent = true;
  await phone.advanceSec(12 * 3600 - 20);
  device.isSilent = false;
  await phone.advanceSec(100);
  phone.workout.stop();

  const [first, second] = await phone.listWorkouts();
  expect([first.durationSec, second.durationSec]).toEqual([43_200, 90]);
  expect(second.startedAt).toBe(first.endedAt);
});

test('a new walk after a lost link does not count from the old counters', async () => {
  const {phone, device} = await walkOnFakePad(180);
  device.switchOff();
  await phone.advanceSec(3600);
  device.switchOn();
  await phone.advanceSec(5);
  device.pressRemote({cmd: 'start'});
  await phone.advanceSec(200);
  expect(phone.live.totals.durationSec).toBe(200);
});

test('a link lost in the first minute loses no second once the walk continues', async () => {
  const {phone, device} = await walkOnFakePad(40);
  device.setInRange(false);
  await phone.advanceSec(120);
  device.setInRange(true);
  await phone.advanceSec(20);
  phone.workout.stop();
  expect(await phone.listWorkouts()).toMatchObject([{durationSec: 180}]);
});

test('an interrupted walk does not override automatic recording later', async () => {
  const {phone, device} = await walkOnFakePad(40);
  await phone.runtime.tasks.settings.update({isAutoRecordEnabled: false});
  device.switchOff();
  await phone.advanceSec(60);
  device.switchOn();
  await phone.advanceSec(5);
  device.pressRemote({cmd: 'start'});
  await phone.advanceSec(5);
  expect(phone.live.current).toBeNull();
});

describe('a failed save', () => {
  async function failSave() {
    const fixture = await walkOnFakePad(90);
    fixture.phone.standIns.storage.shouldFailWrites = true;
    fixture.phone.workout.stop();
    await fixture.phone.advanceSec(2);
    fixture.phone.standIns.storage.shouldFailWrites = false;
    return fixture;
  }

  test('is reported, and Retry stores the workout', async () => {
    const {phone} = await failSave();
    expect(phone.live.hasSaveFailed).toBe(true);

    await phone.workout.retrySave();

    expect(phone.live.hasSaveFailed).toBe(false);
    expect(await phone.listWorkouts()).toMatchObject([{durationSec: 90}]);
  });

  test('keeps the checkpoint for the next launch', async () => {
    const {phone} = await failSave();
    await phone.relaunch();
    expect(await phone.listWorkouts()).toMatchObject([{durationSec: 89}]);
  });

  test('is not lost to the next session', async () => {
    const {phone} = await failSave();
    phone.workout.startWalk();
    await phone.advanceSec(62);
    await phone.relaunch();
    expect(await phone.listWorkouts()).toMatchObject([
      {durationSec: 90},
      {durationSec: 61},
    ]);
  });

  test("goes to the user's successor", async () => {
    const {phone} = await failSave();
    const guestId = phone.state.account.profile.id;
    await phone.account.register(CREDENTIALS);
    await phone.workout.releaseUser(guestId, phone.state.account.profile.id);

    expect(await phone.listWorkouts()).toHaveLength(1);
    expect(await phone.listWorkouts(guestId)).toEqual([]);
  });

  test('is erased with its user', async () => {
    const {phone} = await failSave();
    const guestId = phone.state.account.profile.id;
    await phone.workout.releaseUser(guestId);

    expect(phone.live.unsavedWorkouts).toEqual([]);
    expect(phone.standIns.storage.values.get('checkpoint')).not.toContain(
      guestId,
    );
  });
});

test('a checkpoint that could not be read at launch is not overwritten', async () => {
  const {phone, device} = await connectFakeDevice();
  const {storage} = phone.standIns;
  phone.workout.startWalk();
  await phone.advanceSec(100);
  phone.terminate();
  device.pressRemote({cmd: 'stop'});
  const getMany = storage.getMany.bind(storage);
  const failingRead = jest
    .spyOn(storage, 'getMany')
    .mockImplementation(keys =>
      keys.includes('checkpoint')
        ? Promise.reject(new Error('I/O error'))
        : getMany(keys),
    );
  await phone.launch();
  failingRead.mockRestore();

  phone.workout.startWalk();
  await phone.advanceSec(70);
  phone.workout.stop();
  await phone.advanceSec(2);
  await phone.relaunch();

  expect(await phone.listWorkouts()).toMatchObject([
    {durationSec: 97},
    {durationSec: 70},
  ]);
});
