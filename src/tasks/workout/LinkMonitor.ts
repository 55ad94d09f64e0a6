import type {DeviceLink} from '../../devices/DeviceLink';
import {
  getMotion,
  isMoving,
  mergeCounters,
  type Reading,
} from '../../domain/counters';
import type {Device, DeviceCommand, DeviceStatus} from '../../domain/device';
import {createEmitter, type Unsubscribe} from '../../domain/subscription';
import {selectActiveDevice} from '../../store/devicesSlice';
import {setDeviceFigures} from '../../store/sessionSlice';
import type {DeviceTask} from '../connection/DeviceTask';
import type {TaskContext} from '../TaskContext';
import {Deadline} from './Deadline';

const STATUS_TIMEOUT_MS = 5000;
/** A timer that fires this late was suspended, and so were the statuses. */
const SUSPENSION_THRESHOLD_MS = 1000;

export interface ReadingEvent {
  current: Reading;
  /** Null for the first reading of a link. */
  previous: Reading | null;
  status: DeviceStatus;
}

/** Turns the active link's statuses into readings, and drops a link that goes silent. */
export class LinkMonitor {
  readonly readings = createEmitter<ReadingEvent>();
  readonly connections = createEmitter();
  readonly disconnections = createEmitter();
  link: DeviceLink | null = null;
  /** The latest reading of the current link. */
  reading: Reading | null = null;
  /** The latest reading of the active device, on this link or an earlier one. */
  lastKnownReading: Reading | null = null;
  private deviceId?: string;
  private wasMovingAtDisconnect = false;
  private unsubscribeStatus?: Unsubscribe;
  private readonly statusDeadline: Deadline;

  constructor(
    private readonly context: TaskContext,
    devices: DeviceTask,
  ) {
    this.statusDeadline = new Deadline(context.services.clock, lateMs => {
      if (lateMs >= SUSPENSION_THRESHOLD_MS) {
        this.statusDeadline.setIn(STATUS_TIMEOUT_MS);
      } else {
        devices.reconnect();
      }
    });
    devices.onLinkChange(link => (link ? this.attach(link) : this.detach()));
  }

  get device(): Device | undefined {
    return selectActiveDevice(this.context.store.getState());
  }

  /** Without a link the command is dropped, never kept for later. */
  send(command: DeviceCommand): void {
    this.link?.send(command);
  }

  private attach(link: DeviceLink): void {
    if (this.device?.id !== this.deviceId) {
      this.deviceId = this.device?.id;
      this.lastKnownReading = null;
    } else if (this.wasMovingAtDisconnect) {
      this.statusDeadline.setIn(STATUS_TIMEOUT_MS);
    }
    this.link = link;
    this.connections.emit();
    this.unsubscribeStatus = link.onStatus(status =>
      this.handleStatus(link, status),
    );
  }

  private detach(): void {
    this.unsubscribeStatus?.();
    this.statusDeadline.clear();
    this.wasMovingAtDisconnect = !!this.reading && isMoving(this.reading);
    this.link = null;
    this.reading = null;
    this.context.store.dispatch(
      setDeviceFigures({motion: 'stationary', speedKmh: 0}),
    );
    this.disconnections.emit();
  }

  private handleStatus(link: DeviceLink, status: DeviceStatus): void {
    const {store, services} = this.context;
    const previous = this.reading;
    const motion = getMotion(status, link.description.type);
    const speedKmh = motion === 'belt' ? status.speedKmh : 0;
    const current: Reading = {
      timeMs: services.clock.now(),
      motion,
      speedKmh,
      isDecelerating: status.transition === 'decelerating',
      counters: mergeCounters(this.lastKnownReading?.counters ?? {}, status),
      elapsedWrapSec: link.elapsedWrapSec,
    };
    this.reading = current;
    this.lastKnownReading = current;
    if (isMoving(current)) {
      this.statusDeadline.setIn(STATUS_TIMEOUT_MS);
    } else {
      this.statusDeadline.clear();
    }
    store.dispatch(setDeviceFigures({motion, speedKmh}));
    this.readings.emit({current, previous, status});
  }
}
