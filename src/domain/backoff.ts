import type {Range} from './clamp';

/** The delay before a retry. It starts at `min` and doubles with each earlier failure. */
export function calculateBackoffMs(
  earlierFailureCount: number,
  {min, max}: Range,
): number {
  return Math.min(min * 2 ** earlierFailureCount, max);
}
