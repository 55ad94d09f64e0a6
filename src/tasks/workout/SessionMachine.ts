import {isMoving, isSlowing, type Reading} from '../../domain/counters';
import {
  isSupervisedMode,
  PAUSE_TIMEOUT_SEC,
  type EndReason,
  type Session,
  type SessionPhase,
} from '../../domain/session';
import {PET_MAX_SPEED_KMH, toCentiKmh} from '../../domain/speed';
import {isVibrationMode, MAX_WORKOUT_SEC} from '../../domain/workout';
import {calculatePlanProgress} from '../../domain/workoutPlan';
import {selectTotals} from '../../store/sessionSlice';
import {showToast} from '../../store/toastSlice';
import type {TaskContext} from '../TaskContext';
import {Deadline} from './Deadline';
import type {LinkMonitor, ReadingEvent} from './LinkMonitor';
import {PAUSE_FAILED_MESSAGE, START_FAILED_MESSAGE} from './messages';
import type {ProgramRunner} from './ProgramRunner';
import type {SessionDetector} from './SessionDetector';
import type {SessionRecorder} from './SessionRecorder';
import type {SpeedController} from './SpeedController';
import type {StopController} from './StopController';

const RECONNECT_TIMEOUT_MS = 10_000;
const PHASE_TIMEOUTS_MS = {
  starting: 15_000,
  /** Extended by each status that shows the belt slowing. */
  pausing: 4000,
  paused: PAUSE_TIMEOUT_SEC * 1000,
} as const;
/** In Auto, the belt starts when the user steps on. */
const AUTO_START_TIMEOUT_MS = 60_000;

/** The reasons for which the app itself stops the device. */
const STOPPING_REASONS: EndReason[] = [
  'stopped',
  'completed',
  'petSpeedExceeded',
  'overshoot',
  'startTimeout',
];

interface Collaborators {
  monitor: LinkMonitor;
  recorder: SessionRecorder;
  detector: SessionDetector;
  stops: StopController;
  speed: SpeedController;
  programs: ProgramRunner;
}

/** Moves the session through its phases as readings, link changes and deadlines arrive. */
export class SessionMachine {
  private readonly phaseDeadline: Deadline;
  private readonly timeLimitDeadline: Deadline;
  private readonly reconnectDeadline: Deadline;

  constructor(
    private readonly context: TaskContext,
    private readonly parts: Collaborators,
  ) {
    const {clock} = context.services;
    const {monitor, speed} = parts;
    this.phaseDeadline = new Deadline(clock, () => this.handlePhaseTimeout());
    this.timeLimitDeadline = new Deadline(clock, () => this.end('completed'));
    this.reconnectDeadline = new Deadline(clock, () => this.endOnLostLink());
    monitor.readings.subscribe(event => this.handleReading(event));
    monitor.disconnections.subscribe(() => this.handleDisconnection());
    monitor.connections.subscribe(() => this.handleConnection());
    speed.overshoots.subscribe(() => this.end('overshoot'));
  }

  private get session(): Session | null {
    return this.parts.recorder.session;
  }

  enterPhase(phase: SessionPhase): void {
    this.parts.recorder.update({phase});
    if (phase === 'running') {
      this.phaseDeadline.clear();
    } else if (phase === 'starting' && this.session?.mode === 'auto') {
      this.phaseDeadline.setIn(AUTO_START_TIMEOUT_MS);
    } else {
      this.phaseDeadline.setIn(PHASE_TIMEOUTS_MS[phase]);
    }
    if (phase === 'pausing' || phase === 'paused') {
      this.parts.speed.release();
    }
  }

  /** Stops the device where `reason` calls for it, with or without a session. */
  end(reason: EndReason): void {
    const {recorder, stops, speed} = this.parts;
    const mustLeaveAuto =
      reason === 'pauseTimeout' && this.session?.mode === 'auto';
    if (STOPPING_REASONS.includes(reason) || mustLeaveAuto) {
      stops.request();
    }
    speed.release();
    this.phaseDeadline.clear();
    this.timeLimitDeadline.clear();
    this.reconnectDeadline.clear();
    recorder.end(reason);
  }

  private handleReading(event: ReadingEvent): void {
    const {recorder, detector, stops} = this.parts;
    if (this.session?.phase === 'paused') {
      this.phaseDeadline.check();
    }
    if (!this.session) {
      detector.detect(event, stops.isPending);
    }
    const {session} = this;
    if (!session) {
      return;
    }
    const reading = filterMotion(event.current, session);
    recorder.addReading(reading);
    if (isMoving(reading)) {
      this.handleMotion(session, event);
    } else if (session.phase === 'running' || session.phase === 'pausing') {
      if (isSupervisedMode(session.mode)) {
        this.end('deviceStopped');
      } else {
        this.enterPhase('paused');
      }
    }
    this.phaseDeadline.check();
    this.timeLimitDeadline.check();
  }

  private handleMotion(session: Session, event: ReadingEvent): void {
    const {current, previous} = event;
    const {phase, plan, timeLimitSec} = session;
    const {durationSec} = selectTotals(this.context.store.getState());
    const endReason = this.findEndReason(session, current);
    if (endReason) {
      this.end(endReason);
      return;
    }
    if (phase === 'pausing') {
      if (isSlowing(previous, current)) {
        this.phaseDeadline.setIn(PHASE_TIMEOUTS_MS.pausing);
      }
      return;
    }
    if (phase !== 'running') {
      this.enterPhase('running');
    }
    if (phase === 'starting' && timeLimitSec) {
      this.timeLimitDeadline.setIn((timeLimitSec - durationSec) * 1000);
    }
    this.parts.speed.handleReading(current);
    // A speed written to a belt that the remote is stopping would restart it.
    const isSteady =
      previous?.motion === 'belt' && !isSlowing(previous, current);
    if (plan?.kind === 'program' && isSteady) {
      this.parts.programs.advance(plan.program, durationSec);
    }
  }

  private findEndReason(session: Session, reading: Reading): EndReason | null {
    const {mode, plan, timeLimitSec = Infinity} = session;
    const totals = selectTotals(this.context.store.getState());
    if (
      mode === 'pet' &&
      toCentiKmh(reading.speedKmh) > toCentiKmh(PET_MAX_SPEED_KMH)
    ) {
      return 'petSpeedExceeded';
    }
    const isPlanComplete =
      !!plan &&
      (calculatePlanProgress(plan, totals) >= 1 ||
        totals.durationSec >= MAX_WORKOUT_SEC);
    return isPlanComplete || totals.durationSec >= timeLimitSec
      ? 'completed'
      : null;
  }

  private handlePhaseTimeout(): void {
    const {store} = this.context;
    const phase = this.session?.phase;
    if (phase === 'paused') {
      this.end('pauseTimeout');
    } else if (phase === 'pausing') {
      store.dispatch(showToast(PAUSE_FAILED_MESSAGE));
      this.enterPhase('running');
    } else if (selectTotals(store.getState()).durationSec > 0) {
      store.dispatch(showToast(START_FAILED_MESSAGE));
      this.enterPhase('paused');
    } else {
      this.end('startTimeout');
    }
  }

  private handleDisconnection(): void {
    const {monitor, recorder, stops, speed} = this.parts;
    if (!this.session) {
      return;
    }
    speed.release();
    this.timeLimitDeadline.clear();
    if (isSupervisedMode(this.session.mode)) {
      stops.request();
    }
    recorder.update({isReconnecting: true});
    const reading = monitor.lastKnownReading;
    if (reading && isMoving(reading)) {
      this.reconnectDeadline.set(reading.timeMs + RECONNECT_TIMEOUT_MS);
    } else {
      this.reconnectDeadline.setIn(RECONNECT_TIMEOUT_MS);
    }
    this.reconnectDeadline.check();
  }

  private handleConnection(): void {
    this.reconnectDeadline.check();
    if (this.session && isSupervisedMode(this.session.mode)) {
      this.endOnLostLink();
    }
    this.reconnectDeadline.clear();
    this.parts.recorder.update({isReconnecting: false});
  }

  private endOnLostLink(): void {
    this.end(
      this.session?.phase === 'paused' ? 'linkLostWhilePaused' : 'linkLost',
    );
  }
}

/** Vibration is no part of a walk, and a moving belt no part of a vibration session. */
function filterMotion(reading: Reading, {mode}: Session): Reading {
  const otherMotion = isVibrationMode(mode) ? 'belt' : 'vibration';
  return reading.motion === otherMotion
    ? {...reading, motion: 'stationary'}
    : reading;
}
