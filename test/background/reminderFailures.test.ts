import {MAX_REMINDER_COUNT} from '../../src/domain/reminder';
import {
  selectAreNotificationsOff,
  selectHaveRemindersFailed,
  selectReminders,
} from '../../src/store/remindersSlice';
import {createFakeServices} from '../support/createFakeServices';
import {createReminder, launchReminders} from './launchReminders';

describe('the permission', () => {
  const launchWithPermission = (permissionStatus, promptResult) => {
    const phone = createFakeServices();
    Object.assign(phone.reminders, {permissionStatus, promptResult});
    return launchReminders(phone);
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
    const {reminders} = await launchReminders();

    await expect(
      reminders.save(createReminder('move', {days: []})),
    ).rejects.toThrow('Choose at least one day');
  });

  test('a reminder beyond the limit is refused with the cause', async () => {
    const {store, reminders} = await launchReminders();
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
    const {phone, store, reminders} = await launchReminders();
    phone.storage.shouldFailWrites = true;

    await expect(reminders.save(createReminder('move'))).rejects.toThrow(
      'storage write failed',
    );

    expect(selectReminders(store.getState())[0].enabled).toBe(false);
  });

  test('an invalid stored reminder is dropped, and the others still fire', async () => {
    const phone = createFakeServices();
    await phone.storage.setMany({
      reminders: JSON.stringify([{id: 'truncated'}, createReminder('move')]),
    });

    const {getNextTime} = await launchReminders(phone);

    expect(getNextTime('move')).toBe('Thu 18:00');
  });

  test('a scheduling failure is shown, and retried on return to the app', async () => {
    const {phone, store, reminders, returnToApp, getNextTime} =
      await launchReminders();
    phone.reminders.shouldFail = true;
    await reminders.save(createReminder('move'));
    expect(selectHaveRemindersFailed(store.getState())).toBe(true);

    phone.reminders.shouldFail = false;
    await returnToApp();

    expect(selectHaveRemindersFailed(store.getState())).toBe(false);
    expect(getNextTime('move')).toBe('Thu 18:00');
  });
});
