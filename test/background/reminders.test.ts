import {format} from 'date-fns';
import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {MAX_REMINDER_COUNT} from '../../src/domain/reminder';
import {selectProfile} from '../../src/store/accountSlice';
import {
  selectAreNotificationsOff,
  selectHaveRemindersFailed,
  selectReminders,
} from '../../src/store/remindersSlice';
import {createPhone, launchRuntime, MINUTE_MS} from './launchRuntime';

const ANDROID_PENDING_LIMIT = 50;

/** Daily at 18:00. The test clock starts on Thursday at 09:00. */
function createReminder(kind, changes = {}) {
  return {
    id: kind,
    kind,
    time: '18:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    ...changes,
  };
}

async function launch(phone = createPhone()) {
  const app = await launchRuntime(phone);
  const getNextTime = id => {
    const timeMs = phone.reminders.scheduled.get(id)?.occurrenceTimesMs[0];
    return timeMs && format(timeMs, 'EEE HH:mm');
  };
  const returnToApp = () => {
    phone.lifecycle.setForeground(true);
    return app.advance(0);
  };
  return {...app, reminders: app.tasks.reminders, getNextTime, returnToApp};
}

describe('scheduling', () => {
  test('reminders are off by default', async () => {
    const {phone, store} = await launch();

    expect(
      selectReminders(store.getState()).map(({enabled}) => enabled),
    ).toEqual([false, false, false]);
    expect(phone.reminders.scheduled.size).toBe(0);
  });

  test('a reminder is scheduled for its time and days', async () => {
    const {reminders, getNextTime} = await launch();

    await reminders.save(createReminder('move', {time: '07:30', days: [1]}));

    expect(getNextTime('move')).toBe('Mon 07:30');
  });

  test('a disabled reminder is cancelled', async () => {
    const {phone, reminders} = await launch();
    await reminders.save(createReminder('move'));

    await reminders.save(createReminder('move', {enabled: false}));

    expect(phone.reminders.scheduled.size).toBe(0);
  });

  test('a removed reminder is cancelled and leaves the list', async () => {
    const {phone, store, reminders} = await launch();
    await reminders.save(createReminder('move'));

    await reminders.remove('move');

    expect(phone.reminders.scheduled.size).toBe(0);
    expect(selectReminders(store.getState()).map(({id}) => id)).toEqual([
      'goal',
      'device',
    ]);
  });

  test('a stored reminder is scheduled again at the next launch', async () => {
    const first = await launch();
    await first.reminders.save(createReminder('move'));

    const {getNextTime} = await launch({
      ...createPhone(),
      storage: first.phone.storage,
    });

    expect(getNextTime('move')).toBe('Thu 18:00');
  });

  test('returning to the app replaces the occurrences that have passed', async () => {
    const {reminders, advance, returnToApp, getNextTime} = await launch();
    await reminders.save(createReminder('move'));
    await advance(48 * 60 * MINUTE_MS);

    await returnToApp();

    expect(getNextTime('move')).toBe('Sat 18:00');
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const {phone, reminders, returnToApp} = await launch();
    await reminders.save(createReminder('move'));
    const schedule = jest.spyOn(phone.reminders, 'schedule');

    await returnToApp();

    expect(schedule).not.toHaveBeenCalled();
  });

  test("pending notifications stay within Android's limit at every step", async () => {
    const {phone, reminders} = await launch();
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
    const {phone, tasks, reminders, advance} = await launch();
    await reminders.save(createReminder('move'));

    await tasks.account.eraseGuestData();
    await advance(0);

    expect(phone.reminders.scheduled.size).toBe(0);
  });
});

describe('skipping', () => {
  test('a move reminder is skipped during a session and returns after it', async () => {
    const {reminders, pair, walk, stop, getNextTime} = await launch();
    await reminders.save(createReminder('move'));
    await pair();

    await walk(2 * MINUTE_MS);
    expect(getNextTime('move')).toBe('Fri 18:00');

    await stop();
    expect(getNextTime('move')).toBe('Thu 18:00');
  });

  test("today's goal reminder is skipped once a running walk meets the goal", async () => {
    const {tasks, reminders, pair, walk, advance, getNextTime} = await launch();
    await tasks.account.updateProfile({goalMinutes: 10});
    await reminders.save(createReminder('goal'));
    await pair();

    await walk(9 * MINUTE_MS);
    expect(getNextTime('goal')).toBe('Thu 18:00');

    await advance(MINUTE_MS);
    expect(getNextTime('goal')).toBe('Fri 18:00');
  });

  test('the goal reminder returns when the workout that met the goal is deleted', async () => {
    const {store, workouts, reminders, advance, getNextTime} = await launch();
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
    const {phone, reminders, advance} = await launch();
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

describe('the permission', () => {
  const launchWithPermission = (permissionStatus, promptResult) => {
    const phone = createPhone();
    Object.assign(phone.reminders, {permissionStatus, promptResult});
    return launch(phone);
  };

  test('is requested when a reminder is enabled', async () => {
    const {reminders, getNextTime} = await launchWithPermission(
      'denied',
      'granted',
    );

    await reminders.save(createReminder('move'));

    expect(getNextTime('move')).toBe('Thu 18:00');
  });

  test('when refused, leaves the reminder saved and notifications off', async () => {
    const {store, reminders} = await launchWithPermission('denied', 'blocked');

    await reminders.save(createReminder('move'));

    expect(selectReminders(store.getState())[0].enabled).toBe(true);
    expect(selectAreNotificationsOff(store.getState())).toBe(true);
  });

  test("when blocked, is changed in the phone's settings", async () => {
    const {phone, reminders} = await launchWithPermission('blocked', 'blocked');

    await reminders.allowNotifications();

    expect(phone.permissions.openedSettings).toEqual(['app']);
  });

  test('is checked again on return to the app', async () => {
    const {phone, store, reminders, returnToApp, getNextTime} =
      await launchWithPermission('blocked', 'blocked');
    await reminders.save(createReminder('move'));
    phone.reminders.permissionStatus = 'granted';

    await returnToApp();

    expect(selectAreNotificationsOff(store.getState())).toBe(false);
    expect(getNextTime('move')).toBe('Thu 18:00');
  });
});

describe('failures', () => {
  test('a reminder without a day is refused with the cause', async () => {
    const {reminders} = await launch();

    await expect(
      reminders.save(createReminder('move', {days: []})),
    ).rejects.toThrow('Choose at least one day');
  });

  test('a reminder beyond the limit is refused with the cause', async () => {
    const {store, reminders} = await launch();
    const addReminder = () =>
      reminders.save(
        createReminder('move', {
          id: `extra-${selectReminders(store.getState()).length}`,
        }),
      );
    while (selectReminders(store.getState()).length < MAX_REMINDER_COUNT) {
      await addReminder();
    }

    await expect(addReminder()).rejects.toThrow('up to 12 reminders');
  });

  test('a failed write rejects and keeps the previous reminder', async () => {
    const {phone, store, reminders} = await launch();
    phone.storage.shouldFailWrites = true;

    await expect(reminders.save(createReminder('move'))).rejects.toThrow(
      'storage write failed',
    );

    expect(selectReminders(store.getState())[0].enabled).toBe(false);
  });

  test('an invalid stored reminder is dropped, and the others still fire', async () => {
    const phone = createPhone();
    await phone.storage.setMany({
      reminders: JSON.stringify([{id: 'truncated'}, createReminder('move')]),
    });

    const {getNextTime} = await launch(phone);

    expect(getNextTime('move')).toBe('Thu 18:00');
  });

  test('a scheduling failure is shown, and retried on return to the app', async () => {
    const {phone, store, reminders, returnToApp, getNextTime} = await launch();
    phone.reminders.shouldFail = true;
    await reminders.save(createReminder('move'));
    expect(selectHaveRemindersFailed(store.getState())).toBe(true);

    phone.reminders.shouldFail = false;
    await returnToApp();

    expect(selectHaveRemindersFailed(store.getState())).toBe(false);
    expect(getNextTime('move')).toBe('Thu 18:00');
  });
});
