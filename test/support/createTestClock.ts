import {setImmediate} from 'node:timers/promises';
import {SimulatedClock} from '../../dev/standIns/SimulatedClock';

/** Starts at 09:00 local time on Thursday, 17 June 2027, unless told otherwise. */
export function createTestClock(start = new Date(2027, 5, 17, 9)) {
  return new SimulatedClock(start.getTime(), () => setImmediate());
}
