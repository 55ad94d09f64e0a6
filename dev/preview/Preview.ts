import type {Runtime} from '../../src/runtime';
import type {SimulatedBleTransport} from '../simulator/SimulatedBleTransport';
import type {StandIns} from '../standIns/createStandIns';
import type {PreviewClock} from './PreviewClock';

/** What the phone page exposes to the simulator panel and to browser tests. */
export interface Preview {
  runtime: Runtime;
  clock: PreviewClock;
  bluetooth: SimulatedBleTransport;
  standIns: Omit<
    StandIns,
    'storage' | 'tokenStore' | 'imagePicker' | 'files' | 'sockets'
  >;
}

declare global {
  interface Window {
    preview: Preview;
  }
}
