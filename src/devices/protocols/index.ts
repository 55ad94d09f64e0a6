import type {Protocol} from '../Protocol';
import {ftms} from './ftms';
import {jsonGatt} from './jsonGatt';

/** In order of preference: the first whose services match is selected. */
export const PROTOCOLS: Protocol[] = [jsonGatt, ftms];
