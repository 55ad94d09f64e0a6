import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns true while `isBlocked` is true and for one double tap interval after
 * it, when a tap was probably aimed at the control that was there before.
 */
export function useDoubleTapGuard(isBlocked: boolean): boolean {
  const [wasBlocked, setWasBlocked] = useState(isBlocked);
  if (isBlocked && !wasBlocked) {
    setWasBlocked(true);
  }
  useEffect(() => {
    if (isBlocked || !wasBlocked) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setWasBlocked(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isBlocked, wasBlocked]);
  return wasBlocked;
}
