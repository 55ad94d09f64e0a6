import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {selectProfile} from '../../src/store/accountSlice';
import {createFakeServices} from '../support/createFakeServices';
import {launchRuntime, MINUTE_MS} from '../support/launchRuntime';

/** The guest's goal is 10 minutes. */
async function launchWithPad() {
  const app = await launchRuntime();
  await app.tasks.account.updateProfile({goalMinutes: 10});
  const device = await app.pair();
  const listTitles = () =>
    app.phone.notifier.notifications.map(({title}) => title);
  return {...app, device, listTitles};
}

describe('the goal notification', () => {
  test('arrives during the walk that meets the goal', async () => {
    const {walk, advance, listTitles} = await launchWithPad();

    await walk(10 * MINUTE_MS - 1000);
    expect(listTitles()).toEqual([]);

    await advance(1000);
    expect(listTitles()).toEqual(['Daily goal reached']);
  });

  test("counts the day's saved workouts, each once", async () => {
    const {walk, stop, advance, listTitles} = await launchWithPad();
    await walk(6 * MINUTE_MS);
    await stop();

    await walk(3 * MINUTE_MS);
    expect(listTitles()).toEqual([]);

    await advance(MINUTE_MS);
    expect(listTitles()).toEqual(['Daily goal reached']);
  });

  test('arrives once a day', async () => {
    const {walk, stop, listTitles} = await launchWithPad();

    await walk(11 * MINUTE_MS);
    await stop();
    await walk(11 * MINUTE_MS);
    await stop();

    expect(listTitles()).toEqual(['Daily goal reached']);
  });

  test('arrives again on the next day, while the app stayed in the background', async () => {
    const {phone, device, tasks, walk, stop, advance, listTitles} =
      await launchWithPad();
    await tasks.settings.update({isWorkoutNotificationEnabled: false});
    phone.lifecycle.setForeground(false);
    await walk(11 * MINUTE_MS);
    await stop();
    device.isSilent = true;
    await advance(15 * 60 * MINUTE_MS);
    device.isSilent = false;

    await walk(11 * MINUTE_MS);

    expect(listTitles()).toEqual(['Daily goal reached', 'Daily goal reached']);
  });

  test('is not sent for a restored workout', async () => {
    const {store, workouts, advance, listTitles} = await launchWithPad();

    await workouts.add(
      selectProfile(store.getState()).id,
      [createSampleWorkout({goalMinutes: 10})],
      'restore',
    );
    await advance(1000);

    expect(listTitles()).toEqual([]);
  });

  test("is not sent for a pet's walk", async () => {
    const {walk, listTitles} = await launchWithPad();

    await walk(11 * MINUTE_MS, 'pet');

    expect(listTitles()).toEqual([]);
  });

  test('can be switched off', async () => {
    const {tasks, walk, listTitles} = await launchWithPad();
    await tasks.settings.update({isGoalNotificationEnabled: false});

    await walk(11 * MINUTE_MS);

    expect(listTitles()).toEqual([]);
  });
});

describe('a workout notification', () => {
  async function walkInBackground() {
    const app = await launchWithPad();
    await app.walk(5 * MINUTE_MS);
    app.phone.lifecycle.setForeground(false);
    return app;
  }

  test('gives the totals of a workout that was saved in the background', async () => {
    const {phone, stop} = await walkInBackground();

    await stop();

    expect(phone.notifier.notifications).toEqual([
      {
        topic: 'workout',
        title: 'Workout saved',
        body: '5:00 · 0.04 km · 60 steps',
      },
    ]);
  });

  test('is not sent in the foreground', async () => {
    const {walk, stop, listTitles} = await launchWithPad();
    await walk(5 * MINUTE_MS);

    await stop();

    expect(listTitles()).toEqual([]);
  });

  test('says that the belt may still be moving after a lost link', async () => {
    const {phone, device, advance} = await walkInBackground();

    device.setInRange(false);
    await advance(11_000);

    expect(phone.notifier.notifications).toContainEqual({
      topic: 'connection',
      title: 'Connection lost',
      body: 'The belt may still be moving. Use its remote to stop it.',
    });
  });

  test('is not sent for a link that returns within 10 seconds', async () => {
    const {device, advance, listTitles} = await walkInBackground();

    device.setInRange(false);
    await advance(5000);
    device.setInRange(true);
    await advance(MINUTE_MS);

    expect(listTitles()).toEqual([]);
  });

  test('is not sent when an idle device is switched off', async () => {
    const {phone, device, advance, listTitles} = await launchWithPad();
    phone.lifecycle.setForeground(false);

    device.switchOff();
    await advance(MINUTE_MS);

    expect(listTitles()).toEqual([]);
  });

  test('reports a failed save', async () => {
    const {phone, stop, listTitles} = await walkInBackground();
    phone.storage.shouldFailWrites = true;

    await stop();

    expect(listTitles()).toEqual(['Workout not saved yet']);
  });

  test('can be switched off, except for the warning that the belt has not stopped', async () => {
    const {tasks, device, stop, advance, listTitles} = await walkInBackground();
    await tasks.settings.update({isWorkoutNotificationEnabled: false});
    device.isIgnoringCommands = true;

    await stop();
    await advance(5000);

    expect(listTitles()).toEqual(['Your device has not stopped']);
  });
});

test('the permission is requested after the first pairing, and not at launch or after the second', async () => {
  const phone = createFakeServices();
  Object.assign(phone.reminders, {
    permissionStatus: 'denied',
    promptResult: 'denied',
  });
  const {pair} = await launchRuntime(phone);
  expect(phone.reminders.promptCount).toBe(0);

  await pair();
  await pair();

  expect(phone.reminders.promptCount).toBe(1);
});
