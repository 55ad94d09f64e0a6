import {Mutex} from 'async-mutex';
import type {CancelTimer} from '../../services/Clock';
import type {
  ForegroundAction,
  ForegroundContent,
} from '../../services/ForegroundService';
import {selectProfile} from '../../store/accountSlice';
import {
  selectActiveDevice,
  selectConnectionState,
} from '../../store/devicesSlice';
import {selectSession} from '../../store/sessionSlice';
import type {TaskContext} from '../TaskContext';
import {createForegroundContent} from './createForegroundContent';

const RECONNECT_WINDOW_MS = 30 * 60 * 1000;
const FIGURES_INTERVAL_MS = 5000;

export type WorkoutControls = Record<ForegroundAction, () => void>;

/**
 * Runs the foreground service while the active device is connected, and for
 * RECONNECT_WINDOW_MS after its link is lost.
 */
export class ForegroundServiceTask {
  /** Keeps the service's calls in order. */
  private readonly mutex = new Mutex();
  /** The latest request. Null while the service is stopped. */
  private shown: {content: ForegroundContent; timeMs: number} | null = null;
  private wasConnected = false;
  private reconnectDeadlineMs = 0;
  private hasFailed = false;
  private cancelTimer: CancelTimer = () => {};

  constructor(
    private readonly context: TaskContext,
    private readonly controls: WorkoutControls,
  ) {}

  start(): void {
    const {store, services} = this.context;
    services.foregroundService.onAction(action => this.controls[action]());
    services.lifecycle.onChange(isForeground => {
      if (isForeground && this.hasFailed) {
        this.shown = null;
      }
      this.update();
    });
    store.subscribe(() => this.update());
    this.update();
  }

  private update(): void {
    const {clock, lifecycle, foregroundService} = this.context.services;
    const content = this.getContent();
    this.cancelTimer();
    if (!content) {
      if (this.shown) {
        this.shown = null;
        this.enqueueCall(() => foregroundService.stop());
      }
      return;
    }
    // Android refuses a start from the background, but accepts an update.
    if (!this.shown && !lifecycle.isForeground()) {
      return;
    }
    let nextUpdateMs = this.getDueTimeMs(content);
    if (nextUpdateMs <= clock.now()) {
      this.shown = {content, timeMs: clock.now()};
      this.enqueueCall(() => foregroundService.show(content));
      nextUpdateMs = Infinity;
    }
    if (this.reconnectDeadlineMs > clock.now()) {
      nextUpdateMs = Math.min(nextUpdateMs, this.reconnectDeadlineMs);
    }
    if (nextUpdateMs < Infinity) {
      this.cancelTimer = clock.setTimeout(
        () => this.update(),
        nextUpdateMs - clock.now(),
      );
    }
  }

  /** Returns null when the service is not needed. */
  private getContent(): ForegroundContent | null {
    const state = this.context.store.getState();
    const nowMs = this.context.services.clock.now();
    const device = selectActiveDevice(state);
    const isConnected = selectConnectionState(state) === 'connected';
    if (isConnected || !device) {
      this.reconnectDeadlineMs = 0;
    } else if (this.wasConnected) {
      this.reconnectDeadlineMs = nowMs + RECONNECT_WINDOW_MS;
    }
    this.wasConnected = isConnected;
    const isNeeded =
      isConnected ||
      selectSession(state) !== null ||
      nowMs < this.reconnectDeadlineMs;
    return device && isNeeded && selectProfile(state)
      ? createForegroundContent(state, device.name)
      : null;
  }

  /** A new title or action is due at once, and new figures after an interval. */
  private getDueTimeMs({title, body, actions}: ForegroundContent): number {
    const {shown} = this;
    if (
      shown?.content.title !== title ||
      shown.content.actions.join() !== actions.join()
    ) {
      return 0;
    }
    return shown.content.body === body
      ? Infinity
      : shown.timeMs + FIGURES_INTERVAL_MS;
  }

  private enqueueCall(call: () => Promise<void>): void {
    this.mutex.runExclusive(call).then(
      () => {
        this.hasFailed = false;
      },
      error => {
        this.hasFailed = true;
        this.context.services.crashReporter.recordError('service', error);
      },
    );
  }
}
