import type {CentiKmh} from './speed';
import {KM_PER_MILE} from './units';

/** Around 1.61, the ratio at which a belt runs when it takes km/h as mph. */
const MPH_RATIO = {min: 1.45, max: 1.75};
/** A console reports its speed to 0.1 mph at worst. */
const MPH_TOLERANCE: CentiKmh = 10;
const EARLY_OVERSHOOT_MARGIN: CentiKmh = 100;

/** A written target that no status has confirmed yet. */
export interface SpeedWrite {
  speed: CentiKmh;
  /** The speed that the device reported when the target was written. */
  speedBefore: CentiKmh;
}

/**
 * True when `reported` shows that the device took `write` as mph. A belt that
 * is still accelerating counts only once it is far past the target.
 */
export function isOvershoot(
  write: SpeedWrite,
  reported: CentiKmh,
  isSteady: boolean,
): boolean {
  const ratio = reported / write.speed;
  const isFarPastTarget =
    reported >=
    Math.max(write.speed, write.speedBefore) + EARLY_OVERSHOOT_MARGIN;
  const isHoldingMph =
    isSteady && ratio >= MPH_RATIO.min && reported !== write.speedBefore;
  return ratio <= MPH_RATIO.max && (isFarPastTarget || isHoldingMph);
}

/**
 * The stricter test for a verified device, whose console can still be switched
 * to miles: a steady `reported` is the mph value of `write`.
 */
export function isExactOvershoot(
  write: SpeedWrite,
  reported: CentiKmh,
): boolean {
  return (
    Math.abs(reported - write.speed * KM_PER_MILE) <= MPH_TOLERANCE &&
    reported !== write.speedBefore
  );
}

/** True when a steady `reported` shows that a target sent as mph was taken as km/h. */
export function isUndershoot(write: SpeedWrite, reported: CentiKmh): boolean {
  const ratio = write.speed / reported;
  return (
    ratio >= MPH_RATIO.min &&
    ratio <= MPH_RATIO.max &&
    reported !== write.speedBefore
  );
}
