import type {DeviceDescription} from './device';
import type {LocalDate} from './localDate';
import {
  isVibrationMode,
  type PadMode,
  type WorkoutKey,
  type WorkoutMode,
} from './workout';
import {canRunProgram, type WorkoutPlan} from './workoutPlan';

export const PET_TIME_LIMIT_SEC = 30 * 60;
export const PAUSE_TIMEOUT_SEC = 10 * 60;
export const INTENSITY_RANGE = {min: 1, max: 10} as const;
export const VIBRATION_MINUTES_RANGE = {min: 1, max: 30} as const;

/**
 * `starting` follows Start or Resume, and `pausing` follows Pause. Each lasts
 * until a status confirms the command.
 */
export type SessionPhase = 'starting' | 'running' | 'pausing' | 'paused';

/** What the user chose for a session. */
export interface SessionOptions {
  mode: WorkoutMode;
  plan?: WorkoutPlan;
  /** The vibration timer, or the Pet Mode limit. */
  timeLimitSec?: number;
  intensity?: number;
}

export interface Session extends SessionOptions {
  /** Also the id of the workout that the session becomes. */
  id: string;
  userId: string;
  deviceId: string;
  localDate: LocalDate;
  phase: SessionPhase;
  /** True from a lost link until it returns or the session ends. */
  isReconnecting: boolean;
}

export type EndReason =
  /** The user tapped Stop. */
  | 'stopped'
  /** The timer, the Pet Mode limit, the program or the target was reached. */
  | 'completed'
  /** The device stopped in a mode that has no pause. */
  | 'deviceStopped'
  | 'petSpeedExceeded'
  | 'overshoot'
  | 'startTimeout'
  | 'pauseTimeout'
  | 'maxDuration'
  | 'linkLost'
  | 'linkLostWhilePaused'
  /** The app was terminated; the workout comes from the checkpoint. */
  | 'recovered';

export interface EndedSession {
  key: WorkoutKey;
  mode: WorkoutMode;
  reason: EndReason;
  /** `discarded`: shorter than the minimum. `failed`: kept for a retry. */
  outcome: 'saved' | 'discarded' | 'failed';
}

/** A program needs Manual and speed control. Pet Mode takes no plan. */
export function canStartWalk(
  device: DeviceDescription,
  mode: PadMode,
  plan?: WorkoutPlan,
): boolean {
  if (plan?.kind === 'program') {
    return canRunProgram(device, mode);
  }
  if (plan && mode === 'pet') {
    return false;
  }
  return mode === 'manual'
    ? device.type === 'pad'
    : device.capabilities.includes(mode);
}

/** Pet and vibration sessions never pause and never run without the app. */
export function isSupervisedMode(mode: WorkoutMode): boolean {
  return mode === 'pet' || isVibrationMode(mode);
}

/** An interrupted session is saved as a partial workout. */
export function isInterruption(reason: EndReason): boolean {
  return (
    reason === 'linkLost' ||
    reason === 'linkLostWhilePaused' ||
    reason === 'recovered'
  );
}
