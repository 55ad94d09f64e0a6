import {createDeviceConnector} from '../../devices/createDeviceConnector';
import {systemClock} from '../Clock';
import type {Services} from '../Services';
import {webSocketConnector} from '../SocketConnector';
import {appStateLifecycle} from './appStateLifecycle';
import {createCrashReporter} from './createCrashReporter';
import {createForegroundService} from './createForegroundService';
import {createKeepAwake} from './createKeepAwake';
import {createKeyValueStore} from './createKeyValueStore';
import {createNetworkMonitor} from './createNetworkMonitor';
import {DiagonalGradient} from './DiagonalGradient';
import {encryptedTokenStore} from './encryptedTokenStore';
import {getServerUrl} from './getServerUrl';
import {healthExporter} from './healthExporter';
import {nativeFiles, removeSharedFiles} from './nativeFiles';
import {nativeHaptics} from './nativeHaptics';
import {nativeImagePicker} from './nativeImagePicker';
import {NativePermissions} from './NativePermissions';
import {notifeeNotifier} from './notifeeNotifier';
import {notifeeReminderScheduler} from './notifeeReminderScheduler';
import {PlxTransport} from './PlxTransport';

/** Babel replaces the expression with the value that it had at build time. */
declare const process: {env: {TREADLE_SERVER_URL?: string}};

/** Also registers Notifee's background handlers, so call it once, from the entry file. */
export function createNativeServices(): Services {
  const permissions = new NativePermissions();
  const transport = new PlxTransport(permissions, appStateLifecycle);
  const crashReporter = createCrashReporter();
  removeSharedFiles().catch(error =>
    crashReporter.recordError('storage', error),
  );
  return {
    serverUrl: getServerUrl(process.env.TREADLE_SERVER_URL),
    sockets: webSocketConnector,
    clock: systemClock,
    connector: createDeviceConnector(transport, systemClock, appStateLifecycle),
    permissions,
    storage: createKeyValueStore(),
    tokenStore: encryptedTokenStore,
    network: createNetworkMonitor(),
    lifecycle: appStateLifecycle,
    crashReporter,
    haptics: nativeHaptics,
    keepAwake: createKeepAwake(),
    imagePicker: nativeImagePicker,
    files: nativeFiles,
    reminders: notifeeReminderScheduler,
    notifier: notifeeNotifier,
    foregroundService: createForegroundService(),
    health: healthExporter,
    Gradient: DiagonalGradient,
  };
}
