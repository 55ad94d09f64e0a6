import type {DeviceStatus} from '../domain/device';
import {createEmitter, type Unsubscribe} from '../domain/subscription';
import type {AppLifecycle} from '../services/AppLifecycle';
import type {BleCharacteristic, BleConnection} from '../services/BleTransport';
import type {CancelTimer, Clock} from '../services/Clock';
import {BackgroundWaker} from './BackgroundWaker';
import {CommandQueue, type Poll} from './CommandQueue';
import type {FrameLog} from './FrameLog';
import {findCharacteristic, type SerialProfile} from './gatt';

const SETUP_ATTEMPT_COUNT = 5;

export type WriteFrame = (frame: Uint8Array) => Promise<void>;

export interface ChannelOptions {
  clock: Clock;
  lifecycle: AppLifecycle;
  frameLog: FrameLog;
}

/**
 * One connection as a protocol sees it: logged I/O, the command queue and the
 * latest status.
 *
 * Phones suspend timers in the background but still deliver Bluetooth events,
 * so every notification drains the queue. That is not enough for a polled
 * device, whose reply arrives before the next write slot, or for a handshake.
 * There a `BackgroundWaker` drains it.
 */
export class DeviceChannel {
  readonly clock: Clock;
  readonly queue: CommandQueue;
  status?: DeviceStatus;
  statusTimeMs = 0;
  private readonly statuses = createEmitter<DeviceStatus>();
  private readonly notifications = createEmitter();
  private readonly timers = new Map<string, CancelTimer>();
  private readonly frameLog: FrameLog;
  private readonly waker: BackgroundWaker;
  private isPolled = false;
  private isClosed = false;

  constructor(
    private readonly connection: BleConnection,
    {clock, lifecycle, frameLog}: ChannelOptions,
    writeIntervalMs: number,
  ) {
    this.clock = clock;
    this.frameLog = frameLog;
    this.queue = new CommandQueue(clock, writeIntervalMs);
    this.waker = new BackgroundWaker(connection, clock, lifecycle, () =>
      this.queue.drain(),
    );
  }

  get characteristics(): BleCharacteristic[] {
    return this.connection.characteristics;
  }

  /** Throws if the device lacks the characteristic. */
  getCharacteristic(serviceUuid: string, uuid: string): BleCharacteristic {
    const found = findCharacteristic(this.characteristics, serviceUuid, uuid);
    if (!found) {
      throw new Error(`service ${serviceUuid} lacks characteristic ${uuid}`);
    }
    return found;
  }

  async read(characteristic: BleCharacteristic): Promise<Uint8Array> {
    const value = await this.connection.read(characteristic);
    this.frameLog.record('read', characteristic.uuid, value);
    return value;
  }

  /** Call it only from a queued command. The log receives `loggedValue`. */
  write(
    characteristic: BleCharacteristic,
    value: Uint8Array,
    loggedValue = value,
  ): Promise<void> {
    this.frameLog.record('write', characteristic.uuid, loggedValue);
    const completion = this.connection.write(characteristic, value);
    this.waker.startRead();
    return completion;
  }

  subscribe(
    characteristic: BleCharacteristic,
    listener: (value: Uint8Array) => void,
  ): void {
    this.connection.subscribe(characteristic, value => {
      if (!this.isClosed) {
        this.frameLog.record('notify', characteristic.uuid, value);
        listener(value);
        this.notifications.emit();
        this.queue.drain();
      }
    });
  }

  /** Subscribes to `profile` and returns the function that writes to it. */
  openSerialPort(
    {serviceUuid, notifyUuid, writeUuid}: SerialProfile,
    listener: (value: Uint8Array) => void,
  ): WriteFrame {
    const characteristic = this.getCharacteristic(serviceUuid, writeUuid);
    this.subscribe(this.getCharacteristic(serviceUuid, notifyUuid), listener);
    return frame => this.write(characteristic, frame);
  }

  /** Runs a setup step in the next write slot, and resolves once it has run. */
  runInSlot(step: () => Promise<unknown>, gapMs?: number): Promise<void> {
    return new Promise(resolve => {
      const write = (): Promise<unknown> => {
        resolve();
        return step();
      };
      this.queue.enqueue({key: 'setup', write, gapMs});
      this.waker.startRead();
    });
  }

  /**
   * Repeats a query that moves nothing until `getReply` returns a value.
   * Resolves to undefined after `attemptCount` unanswered attempts.
   */
  query<Reply>(
    write: () => Promise<unknown>,
    getReply: () => Reply | undefined,
    attemptCount = SETUP_ATTEMPT_COUNT,
  ): Promise<Reply | undefined> {
    return new Promise(resolve => {
      let remainingCount = attemptCount;
      const finish = (): void => {
        unsubscribe();
        this.queue.stopPolling();
        resolve(getReply());
      };
      const unsubscribe = this.notifications.subscribe(() => {
        if (getReply() !== undefined) {
          finish();
        }
      });
      this.queue.startPolling({
        intervalMs: this.queue.writeIntervalMs,
        write: () => {
          if (remainingCount-- > 0) {
            return write();
          }
          finish();
          return undefined;
        },
      });
    });
  }

  startPolling(poll: Poll): void {
    this.isPolled = true;
    this.queue.startPolling(poll);
  }

  /** From here on, a device that is not polled drains the queue by itself. */
  finishSetup(): void {
    if (!this.isPolled) {
      this.waker.close();
    }
  }

  /** Replaces the timer named `key`. Closing the channel cancels it. */
  setTimer(key: string, callback: () => void, delayMs: number): void {
    this.timers.get(key)?.();
    if (!this.isClosed) {
      this.timers.set(key, this.clock.setTimeout(callback, delayMs));
    }
  }

  reportStatus(status: DeviceStatus): void {
    const isRunning = status.state === 'running';
    // A paused console can keep reporting its last speed.
    this.status = isRunning ? status : {...status, speedKmh: 0};
    this.statusTimeMs = this.clock.now();
    this.statuses.emit(this.status);
  }

  onStatus(listener: (status: DeviceStatus) => void): Unsubscribe {
    return this.statuses.subscribe(listener);
  }

  /** Ends every write, timer and notification. The connection stays as it is. */
  close(): void {
    this.isClosed = true;
    this.queue.close();
    this.waker.close();
    this.timers.forEach(cancelTimer => cancelTimer());
  }
}
