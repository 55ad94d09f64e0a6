/** The ways in which devices differ. A test can override any of them. */
export interface Quirks {
  countdownSec: number;
  accelerationKmhPerSec: number;
  /** The stored start speed; the minimum speed when undefined. */
  startSpeedKmh?: number;
  resumesAtPreviousSpeed: boolean;
  /** Start halts a running belt. */
  isStartToggle: boolean;
  /** A speed target starts a stationary belt. */
  startsOnSpeedTarget: boolean;
  /** Pause and standby still work. */
  refusesStopWhileMoving: boolean;
  refusesStopInCountdown: boolean;
  ignoresCommands: boolean;
  /** A write that follows the previous one sooner is dropped. */
  minWriteGapMs: number;
  takesMphTargets: boolean;
  /** Byte-stream protocols: each frame spans two notifications. */
  splitsFrames: boolean;
  resetsCountersOnPause: boolean;
  keepsCountersAfterStop: boolean;
  elapsedWrapSec?: number;
  /** A wire format with a fixed step field sends zero for `absent`. */
  stepCounter: 'counted' | 'zero' | 'absent';
  /** FTMS: no Machine Status or Training Status notifications. */
  omitsEvents: boolean;
  /** FTMS: no Treadmill Data while the belt is stationary. */
  sendsDataOnlyWhileMoving: boolean;
  /** FTMS: every tenth frame of a running belt has speed zero. */
  sendsIsolatedZeroSpeed: boolean;
  /** FTMS: the vendor write without which control is ignored. */
  unlockMethod?: 'kingsmithHandshake' | 'commandPrefix' | 'merach';
}

export const DEFAULT_QUIRKS: Quirks = {
  countdownSec: 3,
  accelerationKmhPerSec: 2,
  resumesAtPreviousSpeed: false,
  isStartToggle: false,
  startsOnSpeedTarget: false,
  refusesStopWhileMoving: false,
  refusesStopInCountdown: false,
  ignoresCommands: false,
  minWriteGapMs: 0,
  takesMphTargets: false,
  splitsFrames: false,
  resetsCountersOnPause: false,
  keepsCountersAfterStop: false,
  stepCounter: 'counted',
  omitsEvents: false,
  sendsDataOnlyWhileMoving: false,
  sendsIsolatedZeroSpeed: false,
};
