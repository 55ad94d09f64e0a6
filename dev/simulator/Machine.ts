import {clamp} from '../../src/domain/clamp';
import type {DeviceCommand} from '../../src/domain/device';
import {createEmitter} from '../../src/domain/subscription';
import {isVibrationMode, type WorkoutMode} from '../../src/domain/workout';
import type {CancelTimer, Clock} from '../../src/services/Clock';
import type {DeviceModel} from './DeviceModel';
import {
  createInitialState,
  ZERO_COUNTERS,
  type MachineState,
} from './MachineState';
import type {Quirks} from './Quirks';

const TICK_MS = 1000;
const STRIDE_M = 0.7;
const CALORIES_PER_METRE = 0.05;
const AUTO_SPEED_KMH = 3.5;

/** `standby` is the KingSmith mode that also stops the belt. */
export type MachineCommand = DeviceCommand | {cmd: 'standby'};

/**
 * The motor and console of a pad or plate, whatever its protocol. It advances
 * once a second, and its counters advance only in the `running` phase.
 */
export class Machine {
  state: MachineState;
  /** Emits after every second of a machine that is moving or observed. */
  readonly ticks = createEmitter();
  private isObserved = false;
  private stoppingTickCount = 0;
  private cancelTick?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly model: DeviceModel,
    private readonly quirks: Quirks,
  ) {
    this.state = createInitialState(model);
  }

  /** An unobserved stationary machine sets no timer. */
  setObserved(isObserved: boolean): void {
    this.isObserved = isObserved;
    if (!this.cancelTick) {
      this.scheduleTick();
    }
  }

  /** The effect of losing power. */
  reset(): void {
    this.state = createInitialState(this.model);
  }

  isStationary(): boolean {
    return this.state.phase === 'idle' || this.state.phase === 'paused';
  }

  /** Applies a command from the app. Returns false if the machine refuses it. */
  execute(command: MachineCommand): boolean {
    const {state, quirks} = this;
    switch (command.cmd) {
      case 'start':
        return quirks.isStartToggle && state.phase === 'running'
          ? this.halt('idle')
          : !state.isStandby && this.start();
      case 'pause':
        return this.acceptsHalt() && this.halt('paused');
      case 'stop':
        return (
          this.acceptsHalt() &&
          !(quirks.refusesStopWhileMoving && state.speedKmh > 0) &&
          this.halt('idle')
        );
      case 'standby':
        state.isStandby = true;
        state.mode = 'manual';
        return this.halt('idle');
      case 'setSpeed':
        return quirks.startsOnSpeedTarget && this.isStationary()
          ? this.start(command.value)
          : this.setSpeed(command.value);
      case 'setIncline':
        state.inclinePercent = command.value;
        return true;
      case 'setIntensity':
        state.intensity = command.value;
        return true;
      case 'setMode':
        return this.setMode(command.value);
    }
  }

  start(speedKmh?: number): boolean {
    const {state, quirks} = this;
    if (!this.isStationary()) {
      return false;
    }
    const resumesSpeed =
      state.phase === 'paused' && quirks.resumesAtPreviousSpeed;
    const defaultSpeedKmh = resumesSpeed
      ? state.targetSpeedKmh
      : (quirks.startSpeedKmh ?? this.model.minSpeedKmh);
    state.isStandby = false;
    state.isVibrating = isVibrationMode(state.mode);
    state.targetSpeedKmh = state.isVibrating
      ? 0
      : this.clampSpeed(speedKmh ?? defaultSpeedKmh);
    state.phase = 'countdown';
    state.remainingCountdownSec = state.isVibrating ? 0 : quirks.countdownSec;
    this.finishCountdownIfDue();
    this.scheduleTick();
    return true;
  }

  halt(restPhase: 'idle' | 'paused'): boolean {
    const {state} = this;
    if (state.phase === 'idle') {
      return true;
    }
    state.restPhase = restPhase;
    if (state.speedKmh === 0) {
      this.enterRestPhase();
    } else if (state.phase === 'running') {
      state.phase = 'stopping';
      this.stoppingTickCount = 0;
    }
    return true;
  }

  setSpeed(speedKmh: number): boolean {
    if (this.state.phase !== 'running' || this.state.isVibrating) {
      return false;
    }
    this.state.targetSpeedKmh = this.clampSpeed(speedKmh);
    return true;
  }

  private setMode(mode: WorkoutMode): boolean {
    if (this.isStationary()) {
      this.state.mode = mode;
      this.state.isStandby = false;
    }
    return this.isStationary();
  }

  private acceptsHalt(): boolean {
    return !(
      this.quirks.refusesStopInCountdown && this.state.phase === 'countdown'
    );
  }

  private clampSpeed(speedKmh: number): number {
    const {minSpeedKmh, maxSpeedKmh} = this.model;
    return clamp(speedKmh, {min: minSpeedKmh, max: maxSpeedKmh});
  }

  private scheduleTick(): void {
    this.cancelTick?.();
    this.cancelTick =
      this.isObserved || !this.isStationary()
        ? this.clock.setTimeout(() => this.advanceOneSecond(), TICK_MS)
        : undefined;
  }

  private advanceOneSecond(): void {
    if (this.state.phase === 'countdown') {
      this.state.remainingCountdownSec--;
      this.finishCountdownIfDue();
    } else if (this.state.phase === 'running') {
      this.advanceRunning();
    } else if (this.state.phase === 'stopping') {
      this.decelerate();
    }
    this.scheduleTick();
    this.ticks.emit();
  }

  private finishCountdownIfDue(): void {
    if (this.state.remainingCountdownSec <= 0) {
      this.state.phase = 'running';
      this.state.speedKmh = this.state.targetSpeedKmh;
    }
  }

  private advanceRunning(): void {
    const {state, quirks} = this;
    if (state.mode === 'auto') {
      state.targetSpeedKmh = this.clampSpeed(AUTO_SPEED_KMH);
    }
    const difference = state.targetSpeedKmh - state.speedKmh;
    state.speedKmh =
      Math.abs(difference) <= quirks.accelerationKmhPerSec
        ? state.targetSpeedKmh
        : state.speedKmh + Math.sign(difference) * quirks.accelerationKmhPerSec;
    const distanceM = state.speedKmh / 3.6;
    state.elapsedSec =
      (state.elapsedSec + 1) % (quirks.elapsedWrapSec ?? Infinity);
    state.distanceM += distanceM;
    state.steps += distanceM / STRIDE_M;
    state.calories += distanceM * CALORIES_PER_METRE;
  }

  /** A belt takes more than one second to stop, even from its minimum speed. */
  private decelerate(): void {
    const {state, quirks} = this;
    const lowestSpeedKmh = this.stoppingTickCount++ ? 0 : state.speedKmh / 2;
    state.speedKmh = Math.max(
      state.speedKmh - quirks.accelerationKmhPerSec,
      lowestSpeedKmh,
    );
    if (state.speedKmh < 0.1) {
      this.enterRestPhase();
    }
  }

  private enterRestPhase(): void {
    const {state, quirks} = this;
    const resetsCounters =
      state.restPhase === 'paused'
        ? quirks.resetsCountersOnPause
        : !quirks.keepsCountersAfterStop;
    Object.assign(state, resetsCounters ? ZERO_COUNTERS : {}, {
      phase: state.restPhase,
      speedKmh: 0,
      isVibrating: false,
    });
  }
}
