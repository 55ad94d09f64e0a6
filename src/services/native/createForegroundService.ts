import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
  EventType,
  type Event,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createEmitter} from '../../domain/subscription';
import type {
  ForegroundAction,
  ForegroundContent,
  ForegroundService,
} from '../ForegroundService';
import {escapeText, prepareChannel} from './notificationContent';

const ACTION_TITLES: Record<ForegroundAction, string> = {
  pause: 'Pause',
  stop: 'Stop',
};

async function show({title, body, actions}: ForegroundContent): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await notifee.displayNotification({
    id: 'recording',
    title: escapeText(title),
    body: escapeText(body),
    android: {
      ...(await prepareChannel('recording')),
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      category: AndroidCategory.SERVICE,
      // Stop must be reachable on the lock screen.
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: actions.map(id => ({
        title: ACTION_TITLES[id],
        pressAction: {id},
      })),
    },
  });
}

/**
 * Registers Notifee's handlers. Call it while the entry file is evaluated:
 * Android can deliver an event to a process that has no activity.
 */
export function createForegroundService(): ForegroundService {
  const actions = createEmitter<ForegroundAction>();
  const handleEvent = async ({type, detail}: Event): Promise<void> => {
    const actionId = detail.pressAction?.id;
    if (
      type === EventType.ACTION_PRESS &&
      (actionId === 'pause' || actionId === 'stop')
    ) {
      actions.emit(actionId);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // The pending headless task keeps JavaScript timers running in the background.
  notifee.registerForegroundService(() => new Promise(() => {}));
  return {
    show,
    stop: () => notifee.stopForegroundService(),
    onAction: actions.subscribe,
  };
}
