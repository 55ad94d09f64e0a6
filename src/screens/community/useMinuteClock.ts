import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/RuntimeContext';

/** The time in milliseconds, updated once a minute. */
export function useMinuteClock(): number {
  const {clock} = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(
    () => clock.setTimeout(() => setNowMs(clock.now()), millisecondsInMinute),
    [clock, nowMs],
  );
  return nowMs;
}
