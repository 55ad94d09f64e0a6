import type {WireName} from '../DeviceModel';
import {fitshowEncoder} from './fitshow';
import {ftmsEncoder} from './ftms';
import {jsonGattEncoder} from './jsonGatt';
import {kingsmithEncoder} from './kingsmith';
import {speraxEncoder} from './sperax';
import {unsupportedEncoder} from './unsupported';
import type {WireEncoder} from './Wire';

export const WIRE_ENCODERS: Record<WireName, WireEncoder> = {
  jsonGatt: jsonGattEncoder,
  ftms: ftmsEncoder,
  sperax: speraxEncoder,
  kingsmith: kingsmithEncoder,
  fitshow: fitshowEncoder,
  unsupported: unsupportedEncoder,
};
