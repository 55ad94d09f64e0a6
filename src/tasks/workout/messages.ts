import type {EndedSession, EndReason} from '../../domain/session';
import {isVibrationMode} from '../../domain/workout';

export const NOT_CONNECTED_MESSAGE =
  'Your device is not connected. Switch it on and try again.';
export const STILL_MOVING_MESSAGE =
  'Wait until your device has stopped, then try again.';
export const REMOTE_START_MESSAGE = 'Start this pad with its remote.';
export const START_FAILED_MESSAGE = 'Your device did not start. Try again.';
export const PAUSE_FAILED_MESSAGE =
  'The belt did not pause. Tap Stop or use the remote.';

const CAUSES: Partial<Record<EndReason, string>> = {
  petSpeedExceeded: 'Stopped because the belt went above the Pet Mode limit.',
  overshoot:
    'Stopped because the belt ran faster than you asked. Treadle has adjusted its speeds for this pad.',
  pauseTimeout: 'Paused for 10 minutes.',
  maxDuration: 'That is 12 hours, so a new workout has begun.',
  linkLostWhilePaused: 'Connection lost.',
  recovered: 'A workout was interrupted.',
};

const OUTCOMES: Record<EndedSession['outcome'], string> = {
  saved: 'Your workout was saved.',
  discarded: 'Workouts under a minute are not saved.',
  failed: 'Your workout could not be saved.',
};

/** The toast for a session's end, or null when the Summary says it all. */
export function describeSessionEnd({
  mode,
  reason,
  outcome,
}: EndedSession): string | null {
  if (reason === 'startTimeout') {
    return START_FAILED_MESSAGE;
  }
  const movingPart = isVibrationMode(mode) ? 'plate' : 'belt';
  const cause =
    reason === 'linkLost'
      ? `Connection lost. The ${movingPart} may still be moving.`
      : CAUSES[reason];
  if (cause) {
    return `${cause} ${OUTCOMES[outcome]}`;
  }
  return outcome === 'saved' ? null : OUTCOMES[outcome];
}
