import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {DeviceConnector} from '../devices/DeviceConnector';
import type {AppLifecycle} from './AppLifecycle';
import type {Clock} from './Clock';
import type {CrashReporter} from './CrashReporter';
import type {KeyValueStore} from './KeyValueStore';
import type {NetworkMonitor} from './NetworkMonitor';
import type {Permissions} from './Permissions';
import type {TokenStore} from './TokenStore';

/** A gradient from the top left corner to the bottom right corner. */
export interface GradientProps {
  colors: [string, string];
  style: StyleProp<ViewStyle>;
}

/** Every phone capability that the app uses. The entry point supplies them. */
export interface Services {
  serverUrl: string;
  clock: Clock;
  connector: DeviceConnector;
  permissions: Permissions;
  storage: KeyValueStore;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  Gradient: ComponentType<GradientProps>;
}
