import type {DeviceType} from '../../src/domain/device';
import type {Quirks} from './Quirks';

export type WireName =
  'jsonGatt' | 'ftms' | 'sperax' | 'kingsmith' | 'fitshow' | 'unsupported';

export interface DeviceModel {
  id: string;
  /** Shown in the simulator panel. */
  label: string;
  advertisedName: string;
  protocol: WireName;
  type: DeviceType;
  minSpeedKmh: number;
  maxSpeedKmh: number;
  speedIncrementKmh: number;
  maxInclinePercent?: number;
  manufacturerData?: Uint8Array;
  quirks?: Partial<Quirks>;
}
