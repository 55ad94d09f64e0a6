import type {Services} from '../../src/services/Services';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeFiles} from './FakeFiles';
import {FakeForegroundService} from './FakeForegroundService';
import {FakeHaptics} from './FakeHaptics';
import {FakeHealthExporter} from './FakeHealthExporter';
import {FakeImagePicker} from './FakeImagePicker';
import {FakeKeepAwake} from './FakeKeepAwake';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakeNotifier} from './FakeNotifier';
import {FakePermissions} from './FakePermissions';
import {FakeReminderScheduler} from './FakeReminderScheduler';
import {FakeSocketConnector} from './FakeSocketConnector';
import {MemoryKeyValueStore} from './MemoryKeyValueStore';
import {MemoryTokenStore} from './MemoryTokenStore';
import {SvgGradient} from './SvgGradient';

export interface StandIns extends Omit<
  Services,
  'serverUrl' | 'clock' | 'connector'
> {
  permissions: FakePermissions;
  storage: MemoryKeyValueStore;
  tokenStore: MemoryTokenStore;
  network: FakeNetworkMonitor;
  sockets: FakeSocketConnector;
  lifecycle: FakeAppLifecycle;
  crashReporter: FakeCrashReporter;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  imagePicker: FakeImagePicker;
  files: FakeFiles;
  reminders: FakeReminderScheduler;
  notifier: FakeNotifier;
  foregroundService: FakeForegroundService;
  health: FakeHealthExporter;
}

/** A phone that is online, in the foreground, with Bluetooth and notifications permitted. */
export function createStandIns(): StandIns {
  const lifecycle = new FakeAppLifecycle();
  return {
    permissions: new FakePermissions(),
    storage: new MemoryKeyValueStore(),
    tokenStore: new MemoryTokenStore(),
    network: new FakeNetworkMonitor(),
    sockets: new FakeSocketConnector(),
    lifecycle,
    crashReporter: new FakeCrashReporter(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    imagePicker: new FakeImagePicker(),
    files: new FakeFiles(),
    reminders: new FakeReminderScheduler(),
    notifier: new FakeNotifier(),
    foregroundService: new FakeForegroundService(lifecycle),
    health: new FakeHealthExporter(),
    Gradient: SvgGradient,
  };
}
