import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {selectProfile} from '../../src/store/accountSlice';
import {selectReminders} from '../../src/store/remindersSlice';
import {createFakeServices} from '../support/createFakeServices';
import {MINUTE_MS} from '../support/launchRuntime';
import {createReminder, launchReminders} from './launchReminders';

const ANDROID_PENDING_LIMIT = 50;

describe('scheduling', () => {
  test('reminders are off by default', async () => {
    const {phone, store} = await launchReminders();

    expect(
      selectReminders(store.getState()).map(({enabled}) => enabled),
    ).toEqual([false, false, false]);
    expect(phone.reminders.scheduled.size).toBe(0);
  });

  test('a reminder is scheduled for its time and days', async () => {
    const {reminders, getNextTime} = await launchReminders();

    await reminders.save(createReminder('move', {time: '07:30', days: [1]}));

    expect(getNextTime('move')).toBe('Mon 07:30');
  });

  test('a disabled reminder is cancelled', async () => {
    const {phone, reminders} = await launchReminders();
    await reminders.save(createReminder('move'));

    await reminders.save(createReminder('move', {enabled: false}));

    expect(phone.reminders.scheduled.size).toBe(0);
  });

  test('a removed reminder is cancelled and leaves the list', async () => {
    const {phone, store, reminders} = await launchReminders();
    await reminders.save(createReminder('move'));

    await reminders.remove('move');

    expect(phone.reminders.scheduled.size).toBe(0);
    expect(selectReminders(store.getState()).map(({id}) => id)).toEqual([
      'goal',
      'device',
    ]);
  });

  test('a stored reminder is scheduled again at the next launch', async () => {
    const first = await launchReminders();
    await first.reminders.save(createReminder('move'));

    const {getNextTime} = await launchReminders({
      ...createFakeServices(),
      storage: first.phone.storage,
    });

    expect(getNextTime('move')).toBe('Thu 18:00');
  });

  test('returning to the app replaces the occurrences that have passed', async () => {
    const {reminders, advance, returnToApp, getNextTime} =
      await launchReminders();
    await reminders.save(createReminder('move'));
    await advance(48 * 60 * MINUTE_MS);

    await returnToApp();

    expect(getNextTime('move')).toBe('Sat 18:00');
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const {phone, reminders, returnToApp} = await launchReminders();
    await reminders.save(createReminder('move'));
    const schedule = jest.spyOn(phone.reminders, 'schedule');

    await returnToApp();

    expect(schedule).not.toHaveBeenCalled();
  });

  test("pending notifications stay within Android's limit at every step", async () => {
    const {phone, reminders} = await launchReminders();
    const pendingCounts = [];
    jest
      .spyOn(phone.reminders, 'schedule')
      .mockImplementation(async reminder => {
        const {scheduled} = phone.reminders;
        scheduled.set(reminder.id, reminder);
        pendingCounts.push(
          [...scheduled.values()].flatMap(other => other.occurrenceTimesMs)
            .length,
        );
      });

    for (const id of ['extra-1', 'extra-2', 'goal', 'move']) {
      await reminders.save(createReminder('move', {id}));
    }

    expect(phone.reminders.scheduled.size).toBe(4);
    expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(
      ANDROID_PENDING_LIMIT,
    );
  });

  test("no reminder fires after the guest's data is erased", async () => {
    const {phone, tasks, reminders, advance} = await launchReminders();
    await reminders.save(createReminder('move'));

    await tasks.account.eraseGuestData();
    await advance(0);

    expect(phone.reminders.scheduled.size).toBe(0);
  });
});

describe('skipping', () => {
  test('a move reminder is skipped during a session and returns after it', async () => {
    const {reminders, pair, walk, stop, getNextTime} = await launchReminders();
    await reminders.save(createReminder('move'));
    await pair();

    await walk(2 * MINUTE_MS);
    expect(getNextTime('move')).toBe('Fri 18:00');

    await stop();
    expect(getNextTime('move')).toBe('Thu 18:00');
  });

  test("today's goal reminder is skipped once a running walk meets the goal", async () => {
    const {tasks, reminders, pair, walk, advance, getNextTime} =
      await launchReminders();
    await tasks.account.updateProfile({goalMinutes: 10});
    await reminders.save(createReminder('goal'));
    await pair();

    await walk(9 * MINUTE_MS);
    expect(getNextTime('goal')).toBe('Thu 18:00');

    await advance(MINUTE_MS);
    expect(getNextTime('goal')).toBe('Fri 18:00');
  });

  test('the goal reminder returns when the workout that met the goal is deleted', async () => {
    const {store, workouts, reminders, advance, getNextTime} =
      await launchReminders();
    const userId = selectProfile(store.getState()).id;
    const workout = createSampleWorkout({durationSec: 3600});
    await reminders.save(createReminder('goal'));

    await workouts.add(userId, [workout]);
    await advance(0);
    expect(getNextTime('goal')).toBe('Fri 18:00');

    await workouts.delete(userId, workout);
    await advance(0);
    expect(getNextTime('goal')).toBe('Thu 18:00');
  });

  test('a device reminder is scheduled only while belt care is due', async () => {
    const {phone, reminders, advance} = await launchReminders();
    await reminders.save(createReminder('device'));
    expect(phone.reminders.scheduled.size).toBe(0);

    reminders.setBeltCareDue(['Office pad']);
    await advance(0);
    expect(phone.reminders.scheduled.get('device').body).toContain(
      'Office pad',
    );

    reminders.setBeltCareDue([]);
    await advance(0);
    expect(phone.reminders.scheduled.size).toBe(0);
  });
});
