import {setImmediate as flushPromises} from 'node:timers/promises';
import {
  AlarmType,
  AndroidForegroundServiceType,
  EventType,
} from '@notifee/react-native';
import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';
import {checkNotifications} from 'react-native-permissions';
import {createForegroundService} from '../../src/services/native/createForegroundService';
import {notifeeNotifier} from '../../src/services/native/notifeeNotifier';
import {notifeeReminderScheduler as scheduler} from '../../src/services/native/notifeeReminderScheduler';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// Notifee's own validation runs, for Android, over a fake native module.
jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  require('./setPlatform').setPlatform('android');
  jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  const triggers = new Map();
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    triggers,
    addListener() {},
    removeListeners() {},
    createChannel: async () => {},
    displayNotification: jest.fn(async () => {}),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    createTriggerNotification: async ({id}, trigger) =>
      triggers.set(id, trigger),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => triggers.delete(id)),
  };
  return jest.requireActual('@notifee/react-native');
});

const HOUR_MS = 60 * 60 * 1000;
const NOW_MS = Date.UTC(2027, 5, 17, 9);
const EVENT_NAME = 'app.notifee.notification-event';
const native = NativeModules.NotifeeApiModule;

const getDisplayed = () => native.displayNotification.mock.lastCall?.[0];
const listTriggerHours = () =>
  [...native.triggers.values()].map(
    ({timestamp}) => (timestamp - NOW_MS) / HOUR_MS,
  );

function schedule(id, hours) {
  const occurrenceTimesMs = hours.map(hour => NOW_MS + hour * HOUR_MS);
  return scheduler.schedule({
    id,
    title: 'Title',
    body: 'Body',
    occurrenceTimesMs,
  });
}

function runHeadlessTask(name, event) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.calls.find(
    ([key]) => key === name,
  );
  return getTask()(event);
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  native.triggers.clear();
  native.displayNotification.mockClear();
});

describe('the reminder scheduler', () => {
  test('creates a single inexact alarm for an occurrence', async () => {
    await schedule('move', [1]);

    expect([...native.triggers.values()]).toMatchObject([
      {
        repeatFrequency: -1,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    ]);
  });

  test('replaces the occurrences of a reminder', async () => {
    await schedule('move', [1, 25]);

    await schedule('move', [25, 49]);

    expect(listTriggerHours()).toEqual([25, 49]);
  });

  test('omits an occurrence that has passed since it was planned', async () => {
    await schedule('move', [0, 24]);

    expect(listTriggerHours()).toEqual([24]);
  });

  test('keeps a due alarm that Android has not yet delivered, but not a stale one', async () => {
    await schedule('move', [1, 3]);
    Date.now.mockReturnValue(NOW_MS + 3.1 * HOUR_MS);

    await schedule('move', [25]);

    expect(listTriggerHours()).toEqual([3, 25]);
  });

  test('cancels one reminder and not another whose id has the same prefix', async () => {
    await schedule('move', [1, 25]);
    await schedule('move-2', [2]);

    await scheduler.cancel('move');

    expect(listTriggerHours()).toEqual([2]);
  });
});

describe('the notifier', () => {
  const notification = {
    topic: 'goal',
    title: 'Daily goal met',
    body: '6,000 steps',
  };

  test('displays a notification that opens the app', async () => {
    await notifeeNotifier.notify(notification);

    expect(getDisplayed()).toMatchObject({
      id: 'goal',
      title: 'Daily goal met',
      android: {
        channelId: 'activity',
        pressAction: {id: 'default', launchActivity: 'default'},
      },
    });
  });

  test('displays nothing without the permission', async () => {
    checkNotifications.mockResolvedValueOnce({status: 'blocked'});

    await notifeeNotifier.notify(notification);

    expect(getDisplayed()).toBeUndefined();
  });
});

describe('the foreground service', () => {
  const content = {title: 'Walking', body: '5:00', actions: ['stop', 'pause']};
  const createPress = id => ({
    type: EventType.ACTION_PRESS,
    detail: {pressAction: {id}},
  });

  function listActions() {
    const actions = [];
    createForegroundService().onAction(action => actions.push(action));
    return actions;
  }

  test('runs with the connectedDevice type', async () => {
    await createForegroundService().show(content);

    expect(getDisplayed().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    });
  });

  test('has actions that launch no activity, so that they work on the lock screen', async () => {
    await createForegroundService().show(content);

    expect(getDisplayed().android.actions).toEqual([
      {title: 'Stop', pressAction: {id: 'stop'}},
      {title: 'Pause', pressAction: {id: 'pause'}},
    ]);
  });

  test('shows markup in a device name as text', async () => {
    await createForegroundService().show({
      ...content,
      title: '<b>Pad</b> & co',
    });

    expect(getDisplayed().title).toBe('&#60;b&#62;Pad&#60;/b&#62; &#38; co');
  });

  test('delivers an action in the background', async () => {
    const actions = listActions();

    await runHeadlessTask(EVENT_NAME, createPress('stop'));

    expect(actions).toEqual(['stop']);
  });

  test('delivers an action in the foreground', () => {
    const actions = listActions();

    DeviceEventEmitter.emit(EVENT_NAME, createPress('pause'));

    expect(actions).toEqual(['pause']);
  });

  test('ignores any other action', async () => {
    const actions = listActions();

    await runHeadlessTask(EVENT_NAME, createPress('start'));

    expect(actions).toEqual([]);
  });

  test('keeps its headless task pending, which keeps timers running', async () => {
    createForegroundService();
    const onSettled = jest.fn();

    runHeadlessTask('app.notifee.foreground-service-headless-task', {}).finally(
      onSettled,
    );
    await flushPromises();

    expect(onSettled).not.toHaveBeenCalled();
  });
});
