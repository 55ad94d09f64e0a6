import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {DeviceConnector} from '../devices/DeviceConnector';
import type {AppLifecycle} from './AppLifecycle';
import type {Clock} from './Clock';
import type {CrashReporter} from './CrashReporter';
import type {Files} from './Files';
import type {ForegroundService} from './ForegroundService';
import type {Haptics} from './Haptics';
import type {HealthExporter} from './HealthExporter';
import type {ImagePicker} from './ImagePicker';
import type {KeepAwake} from './KeepAwake';
import type {KeyValueStore} from './KeyValueStore';
import type {NetworkMonitor} from './NetworkMonitor';
import type {Notifier} from './Notifier';
import type {Permissions} from './Permissions';
import type {ReminderScheduler} from './ReminderScheduler';
import type {SocketConnector} from './SocketConnector';
import type {TokenStore} from './TokenStore';

/** A gradient from the top left corner to the bottom right corner. */
export interface GradientProps {
  colors: [string, string];
  style: StyleProp<ViewStyle>;
}

/** Every phone capability that the app uses. The entry point supplies them. */
export interface Services {
  serverUrl: string;
  /** Replaces the network transport of the HTTP client. */
  httpAdapter?: AxiosAdapter;
  sockets: SocketConnector;
  clock: Clock;
  connector: DeviceConnector;
  permissions: Permissions;
  storage: KeyValueStore;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  haptics: Haptics;
  keepAwake: KeepAwake;
  imagePicker: ImagePicker;
  files: Files;
  reminders: ReminderScheduler;
  notifier: Notifier;
  foregroundService: ForegroundService;
  health: HealthExporter;
  Gradient: ComponentType<GradientProps>;
}
