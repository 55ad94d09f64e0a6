import {
  calculateDeltas,
  getGapSec,
  hasCounterReset,
  isMoving,
  type Reading,
} from '../../domain/counters';
import {PAUSE_TIMEOUT_SEC} from '../../domain/session';
import {MIN_WORKOUT_SEC} from '../../domain/workout';
import type {WorkoutPlan} from '../../domain/workoutPlan';
import {selectProfile} from '../../store/accountSlice';
import {selectActiveDevice} from '../../store/devicesSlice';
import {selectSettings} from '../../store/settingsSlice';
import type {TaskContext} from '../TaskContext';
import type {Checkpoint, Checkpoints} from './Checkpoints';
import type {ReadingEvent} from './LinkMonitor';
import type {SessionRecorder} from './SessionRecorder';

type ResumePoint = NonNullable<Checkpoint['resumePoint']>;

/** Begins the sessions that need no tap: a start by the remote, or a continued walk. */
export class SessionDetector {
  constructor(
    private readonly context: TaskContext,
    private readonly checkpoints: Checkpoints,
    private readonly recorder: SessionRecorder,
  ) {}

  /** Call with each reading outside a session, before the recorder receives it. */
  detect({current, previous}: ReadingEvent, isStopPending: boolean): void {
    const isWalking =
      current.motion === 'belt' && !current.isDecelerating && !isStopPending;
    const resumePoint = this.takeResumePoint(current, previous);
    if (resumePoint && isWalking) {
      const {mode, reading} = resumePoint;
      const plan = getRemainingPlan(resumePoint, current);
      this.recorder.begin({mode, plan}, 'running', reading);
    } else if (resumePoint) {
      this.saveFinishedWalk(resumePoint, current);
    } else if (
      isWalking &&
      selectSettings(this.context.store.getState()).isAutoRecordEnabled
    ) {
      this.recorder.begin({mode: 'manual'}, 'running', previous ?? current);
    }
  }

  /** Returns the resume point if the counters have continued from it. */
  private takeResumePoint(
    current: Reading,
    previous: Reading | null,
  ): ResumePoint | null {
    const {resumePoint} = this.checkpoints.value;
    if (!resumePoint) {
      return null;
    }
    const {userId, deviceId, reading} = resumePoint;
    const state = this.context.store.getState();
    const isValid =
      userId === selectProfile(state)?.id &&
      deviceId === selectActiveDevice(state)?.id &&
      !hasCounterReset(reading, current);
    const hasAdvanced = calculateDeltas(reading, current).durationSec > 0;
    // A link's first frame may carry no counters. Then the second one decides.
    if (!isValid || hasAdvanced || isMoving(current) || previous) {
      void this.checkpoints.update({resumePoint: null});
    }
    return isValid && hasAdvanced ? resumePoint : null;
  }

  /** Saves the part of a walk that continued, and ended, without the app. */
  private saveFinishedWalk(
    {mode, reading}: ResumePoint,
    current: Reading,
  ): void {
    const {durationSec} = calculateDeltas(reading, current);
    const timeMs = reading.timeMs + durationSec * 1000;
    if (
      durationSec >= MIN_WORKOUT_SEC &&
      this.recorder.begin({mode}, 'running', reading, timeMs)
    ) {
      this.recorder.addReading({...current, motion: 'belt', timeMs});
      this.recorder.end('recovered');
    }
  }
}

/**
 * An interrupted program or target still stops the belt at its end, but sets no
 * more speeds. After a longer standstill than a pause, this is another walk.
 */
function getRemainingPlan(
  {reading, target}: ResumePoint,
  current: Reading,
): WorkoutPlan | undefined {
  const stationarySec =
    getGapSec(reading, current) - calculateDeltas(reading, current).durationSec;
  return target && stationarySec < PAUSE_TIMEOUT_SEC
    ? {kind: 'target', target}
    : undefined;
}
