import {v4 as createUuid} from 'uuid';
import {
  calculateDeltas,
  isMoving,
  rewindReading,
  type Reading,
} from '../../domain/counters';
import {
  addInterval,
  createRecording,
  createWorkout,
  fitDuration,
  roundTotals,
} from '../../domain/recording';
import {
  isInterruption,
  isSupervisedMode,
  type EndReason,
  type Session,
  type SessionOptions,
  type SessionPhase,
} from '../../domain/session';
import {
  MAX_WORKOUT_SEC,
  MIN_WORKOUT_SEC,
  type Workout,
} from '../../domain/workout';
import {getPlanTarget} from '../../domain/workoutPlan';
import {selectProfile} from '../../store/accountSlice';
import {selectActiveDevice} from '../../store/devicesSlice';
import {selectSession, setSession, setTotals} from '../../store/sessionSlice';
import type {TaskContext} from '../TaskContext';
import type {Checkpoint, Checkpoints} from './Checkpoints';
import type {WorkoutSaver} from './WorkoutSaver';

/** With a status about every second, a checkpoint is at most 5 s old. */
const CHECKPOINT_INTERVAL_SEC = 4;
/** A previous workout that ends later than this was dated by a wrong clock. */
const MAX_FUTURE_END_MS = 60_000;

type OpenSession = NonNullable<Checkpoint['open']>;

/** Accumulates a session's readings, checkpoints them and hands over the workout. */
export class SessionRecorder {
  private open: OpenSession | null = null;

  constructor(
    private readonly context: TaskContext,
    private readonly checkpoints: Checkpoints,
    private readonly saver: WorkoutSaver,
  ) {}

  get session(): Session | null {
    return selectSession(this.context.store.getState());
  }

  /** Counts from `baseline`. Returns false without a profile or a device. */
  begin(
    options: SessionOptions,
    phase: SessionPhase,
    baseline: Reading,
    timeMs = this.context.services.clock.now(),
  ): boolean {
    const {store} = this.context;
    const profile = selectProfile(store.getState());
    const device = selectActiveDevice(store.getState());
    if (!profile || !device) {
      return false;
    }
    const {lastEndedAtMs} = this.checkpoints.value;
    const recording = createRecording({
      id: createUuid(),
      profile,
      device,
      options,
      timeMs,
      earliestStartMs:
        lastEndedAtMs > timeMs + MAX_FUTURE_END_MS ? 0 : lastEndedAtMs,
    });
    const {id, userId, deviceId, localDate} = recording;
    const target = options.plan && getPlanTarget(options.plan);
    this.open = {recording, reading: baseline, target};
    void this.checkpoints.update({open: this.open, resumePoint: null});
    store.dispatch(
      setSession({
        ...options,
        id,
        userId,
        deviceId,
        localDate,
        phase,
        isReconnecting: false,
      }),
    );
    return true;
  }

  update(changes: Partial<Session>): void {
    if (this.session) {
      this.context.store.dispatch(setSession({...this.session, ...changes}));
    }
  }

  setIntensity(intensity: number): void {
    if (this.open) {
      const recording = {...this.open.recording, intensity};
      this.open = {...this.open, recording};
      this.update({intensity});
    }
  }

  addReading(reading: Reading): void {
    this.splitAtMaxDuration(reading);
    if (!this.open) {
      return;
    }
    const previous = this.open.reading;
    const recording = addInterval(this.open.recording, previous, reading);
    this.open = {...this.open, recording, reading};
    if (recording.localDate !== this.session?.localDate) {
      this.update({localDate: recording.localDate});
    }
    this.context.store.dispatch(setTotals(roundTotals(recording)));
    const savedSec = this.checkpoints.value.open?.recording.totals.durationSec;
    const unsavedSec = recording.totals.durationSec - (savedSec ?? 0);
    if (
      unsavedSec >= CHECKPOINT_INTERVAL_SEC ||
      reading.motion !== previous.motion
    ) {
      void this.checkpoints.update({open: this.open});
    }
  }

  end(reason: EndReason): void {
    const {open} = this;
    if (!open) {
      return;
    }
    const timeLimitSec = this.session?.timeLimitSec;
    const recording =
      reason === 'completed' && timeLimitSec
        ? fitDuration(open.recording, timeLimitSec)
        : open.recording;
    this.open = null;
    this.close({...open, recording}, reason);
    this.context.store.dispatch(setSession(null));
  }

  /** Closes the session that a terminated app left in the checkpoint. */
  recover(): void {
    const {open} = this.checkpoints.value;
    if (open) {
      this.close(open, 'recovered');
    }
  }

  private close(open: OpenSession, reason: EndReason): void {
    const isPartial = isInterruption(reason);
    const workout = createWorkout(open.recording, isPartial);
    const canContinue = isPartial && !isSupervisedMode(workout.mode);
    void this.checkpoints.update({
      open: null,
      resumePoint: canContinue ? createResumePoint(open, workout) : null,
    });
    this.saver.submit(workout, reason);
  }

  /**
   * The interval that would pass the limit goes to a new session, whole. A
   * session with a plan is not split: it completes at the limit.
   */
  private splitAtMaxDuration(reading: Reading): void {
    const {open, session} = this;
    if (!open || !session || session.plan || !isMoving(reading)) {
      return;
    }
    const {durationSec} = open.recording.totals;
    const addedSec = calculateDeltas(open.reading, reading).durationSec;
    if (
      durationSec > 0 &&
      durationSec + Math.max(1, addedSec) > MAX_WORKOUT_SEC
    ) {
      this.end('maxDuration');
      this.begin({mode: session.mode}, session.phase, open.reading);
    }
  }
}

function createResumePoint(
  {recording, reading, target}: OpenSession,
  workout: Workout,
): Checkpoint['resumePoint'] {
  const {userId, deviceId, mode, measured} = recording;
  const identity = {userId, deviceId, mode};
  // A part that is too short to save is counted by its continuation instead.
  if (workout.durationSec < MIN_WORKOUT_SEC) {
    return {...identity, reading: rewindReading(reading, measured), target};
  }
  return {
    ...identity,
    reading,
    target: target && {
      ...target,
      value: Math.max(1, target.value - workout[target.metric]),
    },
  };
}
