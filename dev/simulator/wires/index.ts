import type {WireName} from '../DeviceModel';
import {ftmsEncoder} from './ftms';
import {jsonGattEncoder} from './jsonGatt';
import {unsupportedEncoder} from './unsupported';
import type {WireEncoder} from './Wire';

export const WIRE_ENCODERS: Record<WireName, WireEncoder> = {
  jsonGatt: jsonGattEncoder,
  ftms: ftmsEncoder,
  sperax: unsupportedEncoder,
  kingsmith: unsupportedEncoder,
  fitshow: unsupportedEncoder,
  unsupported: unsupportedEncoder,
};
