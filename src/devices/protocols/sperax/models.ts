import type {DeviceDescription} from '../../../domain/device';
import {hasNamePrefix} from '../../gatt';

export interface SperaxModel {
  namePrefixes: string[];
  model: string;
  /** The device information lists an incline range on flat pads too. */
  inclineRange?: DeviceDescription['inclineRange'];
}

/** The first row whose prefix matches applies. */
const MODELS: SperaxModel[] = [
  {namePrefixes: ['SPERAX_RM01'], model: 'Sperax RM01'},
  {namePrefixes: ['SPERAX_RM-02'], model: 'Sperax RM-02'},
  {
    namePrefixes: ['SPERAX_P3MAX'],
    model: 'Sperax P3 Max',
    inclineRange: {min: 0, max: 10, increment: 1},
  },
];

export function getModel(name: string): SperaxModel {
  return (
    MODELS.find(({namePrefixes}) => hasNamePrefix(name, namePrefixes)) ?? {
      namePrefixes: [],
      model: 'Sperax',
    }
  );
}
