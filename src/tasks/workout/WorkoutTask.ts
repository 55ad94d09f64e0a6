import {clamp} from '../../domain/clamp';
import type {Reading} from '../../domain/counters';
import type {Capability} from '../../domain/device';
import {
  canStartWalk,
  INTENSITY_RANGE,
  isSupervisedMode,
  PET_TIME_LIMIT_SEC,
  VIBRATION_MINUTES_RANGE,
  type SessionOptions,
} from '../../domain/session';
import {toCentiKmh} from '../../domain/speed';
import type {PadMode, VibrationMode} from '../../domain/workout';
import type {WorkoutPlan} from '../../domain/workoutPlan';
import {showToast} from '../../store/toastSlice';
import type {DeviceTask} from '../connection/DeviceTask';
import type {TaskContext} from '../TaskContext';
import {Checkpoints} from './Checkpoints';
import {InclineController} from './InclineController';
import {LinkMonitor} from './LinkMonitor';
import {
  NOT_CONNECTED_MESSAGE,
  REMOTE_START_MESSAGE,
  STILL_MOVING_MESSAGE,
} from './messages';
import {ProgramRunner} from './ProgramRunner';
import {SessionDetector} from './SessionDetector';
import {SessionMachine} from './SessionMachine';
import {SessionRecorder} from './SessionRecorder';
import {SpeedController} from './SpeedController';
import {StopController} from './StopController';
import {WorkoutSaver} from './WorkoutSaver';

export interface VibrationOptions {
  mode: VibrationMode;
  /** Ignored by a device without the `intensity` capability. */
  intensity: number;
  minutes: number;
}

/**
 * The user's controls. Each is safe to call at any time: one that does not
 * apply to the current phase, mode or device has no effect.
 */
export class WorkoutTask {
  private readonly checkpoints: Checkpoints;
  private readonly saver: WorkoutSaver;
  private readonly recorder: SessionRecorder;
  private readonly monitor: LinkMonitor;
  private readonly stops: StopController;
  private readonly speed: SpeedController;
  private readonly incline: InclineController;
  private readonly programs: ProgramRunner;
  private readonly machine: SessionMachine;

  constructor(
    private readonly context: TaskContext,
    private readonly devices: DeviceTask,
  ) {
    this.checkpoints = new Checkpoints(context);
    this.saver = new WorkoutSaver(context, this.checkpoints);
    this.recorder = new SessionRecorder(context, this.checkpoints, this.saver);
    this.monitor = new LinkMonitor(context, devices);
    // Subscribes before the machine, so that Stop is the first to see a reading.
    this.stops = new StopController(context, this.monitor, this.checkpoints);
    this.speed = new SpeedController(context, this.monitor, devices);
    this.incline = new InclineController(context, this.monitor);
    this.programs = new ProgramRunner(this.speed, context.services.haptics);
    this.machine = new SessionMachine(context, {
      monitor: this.monitor,
      recorder: this.recorder,
      detector: new SessionDetector(context, this.checkpoints, this.recorder),
      stops: this.stops,
      speed: this.speed,
      programs: this.programs,
    });
    this.stops.confirmations.subscribe(() => this.applyTargetUnit());
  }

  /** Saves what the last launch left unfinished. Call it before `DeviceTask.load`. */
  async load(): Promise<void> {
    await this.checkpoints.load();
    const {open} = this.checkpoints.value;
    if (open && isSupervisedMode(open.recording.mode)) {
      this.stops.defer(open.recording.deviceId, open.reading);
    }
    this.saver.restore();
    this.recorder.recover();
    await this.saver.saveAll();
  }

  startWalk(mode: PadMode = 'manual', plan?: WorkoutPlan): void {
    const {device} = this.monitor;
    if (device && canStartWalk(device, mode, plan)) {
      const timeLimitSec = mode === 'pet' ? PET_TIME_LIMIT_SEC : undefined;
      this.startSession({mode, plan, timeLimitSec});
    }
  }

  startVibration({mode, intensity, minutes}: VibrationOptions): void {
    if (this.hasCapability(mode)) {
      this.startSession({
        mode,
        intensity: this.hasCapability('intensity')
          ? clamp(Math.round(intensity), INTENSITY_RANGE)
          : undefined,
        timeLimitSec: clamp(Math.round(minutes), VIBRATION_MINUTES_RANGE) * 60,
      });
    }
  }

  pause(): void {
    const {session} = this.recorder;
    if (
      session?.phase === 'running' &&
      !isSupervisedMode(session.mode) &&
      this.checkConnected()
    ) {
      this.monitor.send({cmd: 'pause'});
      this.machine.enterPhase('pausing');
    }
  }

  resume(): void {
    const {session} = this.recorder;
    if (
      session?.phase === 'paused' &&
      this.checkConnected() &&
      this.checkStartable(session)
    ) {
      this.sendStart(session);
    }
  }

  /** Works with no session and with no link. */
  stop(): void {
    this.machine.end('stopped');
  }

  /** Changes the target by 0.1 in the user's units. */
  stepSpeed(direction: 1 | -1): void {
    this.speed.step(direction);
  }

  setSpeed(speedKmh: number): void {
    if (Number.isFinite(speedKmh)) {
      this.speed.choose(toCentiKmh(speedKmh));
    }
  }

  stepIncline(direction: 1 | -1): void {
    this.incline.step(direction);
  }

  /** Changes the intensity of the active vibration session. */
  setIntensity(intensity: number): void {
    const {session} = this.recorder;
    const value = clamp(Math.round(intensity), INTENSITY_RANGE);
    if (session?.intensity && !session.isReconnecting) {
      this.monitor.send({cmd: 'setIntensity', value});
      this.recorder.setIntensity(value);
    }
  }

  retrySave(): Promise<void> {
    return this.saver.saveAll();
  }

  /**
   * Drops a user's unsaved data, or gives it to `successorId`. Call it outside a
   * session, before or after `load`. Rejects when the write fails.
   */
  releaseUser(userId: string, successorId?: string): Promise<void> {
    return this.saver.releaseUser(userId, successorId);
  }

  dismissStopWarning(): void {
    this.stops.dismissWarning();
  }

  private startSession(options: SessionOptions): void {
    if (this.recorder.session || !this.checkConnected()) {
      return;
    }
    const {reading} = this.monitor;
    // With automatic recording off, Start records a belt that already runs.
    if (
      options.mode === 'manual' &&
      reading?.motion === 'belt' &&
      !reading.isDecelerating &&
      !this.stops.isPending
    ) {
      this.programs.reset();
      this.recorder.begin(options, 'running', reading);
    } else if (
      this.checkStartable(options) &&
      this.recorder.begin(options, 'starting', this.createBaseline())
    ) {
      this.sendStart(options);
    }
  }

  /** Also on Resume: the link's mode can be that of an earlier session. */
  private sendStart({mode, intensity}: SessionOptions): void {
    this.monitor.send({cmd: 'setMode', value: mode});
    if (intensity) {
      this.monitor.send({cmd: 'setIntensity', value: intensity});
    }
    this.stops.noteStart();
    this.monitor.send({cmd: 'start'});
    this.machine.enterPhase('starting');
    this.speed.prepareStart();
    this.programs.reset();
  }

  private createBaseline(): Reading {
    return {
      timeMs: this.context.services.clock.now(),
      motion: 'stationary',
      speedKmh: 0,
      isDecelerating: false,
      counters: this.monitor.lastKnownReading?.counters ?? {},
    };
  }

  /** A link keeps its target unit, so the correction of an overshoot needs a new one. */
  private applyTargetUnit(): void {
    const {link, device} = this.monitor;
    if (link?.description.targetUnit !== device?.targetUnit) {
      this.devices.reconnect();
    }
  }

  private hasCapability(capability: Capability): boolean {
    return this.monitor.device?.capabilities.includes(capability) ?? false;
  }

  /** Tells the user when the check fails, as does `checkStartable`. */
  private checkConnected(): boolean {
    if (!this.monitor.link) {
      this.context.store.dispatch(showToast(NOT_CONNECTED_MESSAGE));
    }
    return this.monitor.link !== null;
  }

  /** Without speed control, a Manual start may not begin at the minimum speed. */
  private checkStartable({mode}: SessionOptions): boolean {
    const {store} = this.context;
    const {reading} = this.monitor;
    if (reading && reading.motion !== 'stationary') {
      store.dispatch(showToast(STILL_MOVING_MESSAGE));
      return false;
    }
    if (mode === 'manual' && !this.hasCapability('speed')) {
      store.dispatch(showToast(REMOTE_START_MESSAGE));
      return false;
    }
    return true;
  }
}
