import type {DeviceLink} from '../../devices/DeviceLink';
import {createEmitter} from '../../domain/subscription';
import {
  selectActiveDevice,
  selectBluetoothState,
  setBluetoothState,
  setConnectionState,
} from '../../store/devicesSlice';
import type {TaskContext} from '../TaskContext';
import {openLink} from './openLink';
import type {SavedDevices} from './SavedDevices';

/** The first retries are quick enough to continue an interrupted session. */
const QUICK_RETRY_COUNT = 40;
const QUICK_RETRY_DELAY_MS = 250;
const SLOW_RETRY_DELAY_MS = 5000;

/** Keeps a link open to the active device whenever it is in range. */
export class DeviceConnection {
  readonly linkChanges = createEmitter<DeviceLink | null>();
  /** False before the first `restart`, and while a pairing uses the radio. */
  isEnabled = false;
  private link: DeviceLink | null = null;
  private failureCount = 0;
  /** Cancels the attempt, the retry delay or the disconnect subscription. */
  private cancelStep: () => void = () => {};
  private closing: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: TaskContext,
    private readonly savedDevices: SavedDevices,
  ) {
    const {store, services} = context;
    services.connector.onBluetoothState(state => {
      store.dispatch(setBluetoothState(state));
      if (this.isEnabled && !(this.link && state === 'on')) {
        this.restart();
      }
    });
  }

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
    const isBluetoothOn = selectBluetoothState(store.getState()) === 'on';
    if (!device || !isBluetoothOn || isCancelled) {
      return;
    }
    store.dispatch(setConnectionState('connecting'));
    try {
      this.adopt(device.id, await openLink(services, device, controller));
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
      () => this.connect(),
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
}
