import type {Protocol} from '../Protocol';
import {fitshow} from './fitshow';
import {ftms} from './ftms';
import {jsonGatt} from './jsonGatt';
import {kingsmith} from './kingsmith';
import {sperax} from './sperax';

/** In order of preference: the first whose services match is selected. */
export const PROTOCOLS: Protocol[] = [
  jsonGatt,
  ftms,
  kingsmith,
  sperax,
  fitshow,
];
