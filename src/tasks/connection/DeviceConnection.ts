import type {DeviceLink} from '../../devices/DeviceLink';
import {createEmitter, type Unsubscribe} from '../../domain/subscription';
import {
  selectActiveDevice,
  selectBluetoothState,
  setBluetoothState,
  setConnectionState,
} from '../../store/devicesSlice';
import type {TaskContext} from '../TaskContext';
import {openLink, toConnectionTarget} from './openLink';
import type {SavedDevices} from './SavedDevices';

/** The first retries are quick enough to continue an interrupted session. */
const QUICK_RETRY_COUNT = 40;
const QUICK_RETRY_DELAY_MS = 250;
const SLOW_RETRY_DELAY_MS = 5000;

/** Keeps a link open to the active device whenever it is in range. */
export class DeviceConnection {
  readonly linkChanges = createEmitter<DeviceLink | null>();
  private link: DeviceLink | null = null;
  private isEnabled = false;
  private failureCount = 0;
  /** Cancels the attempt, the retry delay or the disconnect subscription. */
  private cancelStep: () => void = () => {};
  private closing: Promise<void> = Promise.resolve();
  private unsubscribeBluetooth?: Unsubscribe;

  constructor(
    private readonly context: TaskContext,
    private readonly savedDevices: SavedDevices,
  ) {}

  /** Closes any link and connects to the device that is now active. */
  restart(): void {
    this.close();
    this.isEnabled = true;
    void this.connect();
  }

  /** Closes any link and makes no attempt until `restart` or `adopt`. */
  async disable(): Promise<void> {
    this.isEnabled = false;
    this.close();
    await this.closing;
  }

  /** Takes over a link that is already open. */
  adopt(deviceId: string, link: DeviceLink): void {
    this.isEnabled = true;
    this.link = link;
    this.cancelStep = link.onDisconnect(() => this.restart());
    this.savedDevices.recordConnection(deviceId, link.description);
    this.context.store.dispatch(setConnectionState('connected'));
    this.linkChanges.emit(link);
    this.observeBluetooth();
  }

  private async connect(): Promise<void> {
    const {store, services} = this.context;
    const controller = new AbortController();
    let isCancelled = false;
    this.cancelStep = () => {
      isCancelled = true;
      controller.abort();
    };
    await this.closing;
    const device = selectActiveDevice(store.getState());
    if (!device || isCancelled) {
      return;
    }
    this.observeBluetooth();
    if (selectBluetoothState(store.getState()) !== 'on' || isCancelled) {
      return;
    }
    store.dispatch(setConnectionState('connecting'));
    try {
      const target = toConnectionTarget(device);
      this.adopt(device.id, await openLink(services, target, controller));
    } catch {
      // A saved device is switched off most of the time, so this is no fault.
      if (!isCancelled) {
        this.retry(controller.signal.aborted);
      }
    }
  }

  /** After a timeout there is no delay: only a pending attempt wakes an iOS app. */
  private retry(hasTimedOut: boolean): void {
    if (hasTimedOut) {
      void this.connect();
      return;
    }
    this.failureCount += 1;
    this.cancelStep = this.context.services.clock.setTimeout(
      () => void this.connect(),
      this.failureCount <= QUICK_RETRY_COUNT
        ? QUICK_RETRY_DELAY_MS
        : SLOW_RETRY_DELAY_MS,
    );
  }

  private close(): void {
    const {link} = this;
    const {store, services} = this.context;
    this.cancelStep();
    this.link = null;
    this.failureCount = 0;
    store.dispatch(setConnectionState('disconnected'));
    if (link) {
      this.closing = link
        .close()
        .catch(error => services.crashReporter.recordError('bluetooth', error));
      this.linkChanges.emit(null);
    }
  }

  /** Deferred until a device is saved: on iOS it raises the permission prompt. */
  private observeBluetooth(): void {
    const {store, services} = this.context;
    if (this.unsubscribeBluetooth) {
      return;
    }
    this.unsubscribeBluetooth = services.connector.onBluetoothState(state => {
      const hasChanged = state !== selectBluetoothState(store.getState());
      store.dispatch(setBluetoothState(state));
      if (hasChanged && this.isEnabled && !(this.link && state === 'on')) {
        this.restart();
      }
    });
  }
}
