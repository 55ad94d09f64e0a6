import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../contexts/RuntimeContext';
import type {Unsubscribe} from '../domain/subscription';
import {toLocalDate, type LocalDate} from '../domain/localDate';

/** The local date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useHourlyValue(toLocalDate);
}

/** The local hour, from 0 to 23. */
export function useCurrentHour(): number {
  return useHourlyValue(nowMs => new Date(nowMs).getHours());
}

function useHourlyValue<Value extends string | number>(
  getValue: (nowMs: number) => Value,
): Value {
  const {clock, lifecycle} = useServices();
  const subscribe = useCallback(
    (notify: () => void): Unsubscribe => {
      let cancelTimer = (): void => {};
      function refresh(): void {
        cancelTimer();
        const nowMs = clock.now();
        cancelTimer = clock.setTimeout(refresh, getMsToNextHour(nowMs));
        notify();
      }
      refresh();
      const unsubscribe = lifecycle.onChange(refresh);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.now()));
}

/** Always positive, also in the hour that repeats when daylight saving ends. */
function getMsToNextHour(nowMs: number): number {
  const localMs =
    nowMs - new Date(nowMs).getTimezoneOffset() * millisecondsInMinute;
  return millisecondsInHour - (localMs % millisecondsInHour);
}
