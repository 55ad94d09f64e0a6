import type {
  DeviceCommand,
  DeviceDescription,
  DeviceStatus,
} from '../domain/device';
import {createEmitter, type Unsubscribe} from '../domain/subscription';
import {isVibrationMode, type WorkoutMode} from '../domain/workout';
import type {BleConnection} from '../services/BleTransport';
import type {DeviceChannel} from './DeviceChannel';
import type {DeviceLink} from './DeviceLink';
import {isBeltRunning, isStationary, MotionControl} from './MotionControl';
import type {DeviceDriver} from './Protocol';

/** Below the 5 s without a status that count as a disconnect. */
const DEFAULT_MAX_STATUS_AGE_MS = 3000;

/** The `DeviceLink` of every protocol: the safety rules around a driver. */
export class GuardedLink implements DeviceLink {
  readonly description: DeviceDescription;
  readonly writeIntervalMs: number;
  readonly elapsedWrapSec?: number;
  private readonly motion: MotionControl;
  private readonly statuses = createEmitter<DeviceStatus>();
  /** Written with the next start: on a pad, Auto alone can move the belt. */
  private mode: WorkoutMode = 'manual';
  private intensity?: number;
  private needsMinimumSpeed = false;

  constructor(
    private readonly connection: BleConnection,
    private readonly channel: DeviceChannel,
    private readonly driver: DeviceDriver,
  ) {
    this.description = driver.description;
    this.writeIntervalMs = channel.queue.writeIntervalMs;
    this.elapsedWrapSec = driver.elapsedWrapSec;
    this.motion = new MotionControl(channel, driver);
    channel.onStatus(status => this.handleStatus(status));
  }

  send(command: DeviceCommand): void {
    switch (command.cmd) {
      case 'start':
        return this.start();
      case 'pause':
        return this.motion.halt('pause');
      case 'stop':
        this.mode = this.mode === 'auto' ? 'manual' : this.mode;
        return this.motion.halt('stop');
      case 'setMode':
        this.mode = command.value;
        return;
      case 'setIntensity':
        return this.setIntensity(command.value);
      case 'setSpeed':
        this.needsMinimumSpeed = false;
        return this.setTarget('speed', () =>
          this.driver.writeSpeed(command.value),
        );
      case 'setIncline':
        return this.setTarget('incline', () =>
          this.driver.writeIncline?.(command.value),
        );
    }
  }

  onStatus(listener: (status: DeviceStatus) => void): Unsubscribe {
    const initialStatus = this.channel.status;
    const unsubscribe = this.statuses.subscribe(listener);
    let isSubscribed = true;
    void Promise.resolve().then(() => {
      if (
        isSubscribed &&
        initialStatus &&
        initialStatus === this.channel.status
      ) {
        listener(initialStatus);
      }
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  onDisconnect(listener: () => void): Unsubscribe {
    return this.connection.onDisconnect(listener);
  }

  close(): Promise<void> {
    this.channel.close();
    return this.connection.close();
  }

  private start(): void {
    const {mode, description} = this;
    const isSupported =
      mode === 'manual'
        ? description.type === 'pad'
        : description.capabilities.includes(mode);
    if (isSupported) {
      this.motion.start(
        mode,
        isVibrationMode(mode) ? this.intensity : undefined,
      );
    }
  }

  private setIntensity(intensity: number): void {
    if (!this.description.capabilities.includes('intensity')) {
      return;
    }
    this.intensity = intensity;
    if (!isStationary(this.channel.status)) {
      this.channel.queue.enqueue({
        key: 'intensity',
        write: () => this.driver.writeIntensity?.(intensity),
      });
    }
  }

  private setTarget(
    capability: 'speed' | 'incline',
    write: () => Promise<unknown> | undefined,
  ): void {
    if (this.description.capabilities.includes(capability)) {
      this.enqueueTarget(capability, write);
    }
  }

  /**
   * A target also starts some pads, so it needs a recent status of a running
   * belt. Where polls need a whole slot, waiting lets one through in a long burst.
   */
  private enqueueTarget(
    key: string,
    write: () => Promise<unknown> | undefined,
  ): void {
    const {channel, driver, motion} = this;
    const maxAgeMs = driver.maxStatusAgeMs ?? DEFAULT_MAX_STATUS_AGE_MS;
    const canWrite = (): boolean =>
      isBeltRunning(channel.status) && !motion.isHalting();
    channel.queue.enqueue({
      key,
      isReady: () =>
        !canWrite() || channel.clock.now() - channel.statusTimeMs <= maxAgeMs,
      write: () => (canWrite() ? write() : undefined),
    });
  }

  private handleStatus(status: DeviceStatus): void {
    const {hasStarted} = this.motion.handleStatus(status);
    this.needsMinimumSpeed =
      hasStarted && this.driver.startsAtStoredSpeed && this.mode !== 'auto';
    // A listener that sends its own speed now makes the minimum unnecessary.
    this.statuses.emit(status);
    if (this.needsMinimumSpeed) {
      this.enqueueTarget('speed', () =>
        this.driver.writeSpeed(this.description.minSpeedKmh),
      );
    }
  }
}
