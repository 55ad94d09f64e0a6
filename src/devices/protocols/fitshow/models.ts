import type {DeviceStatus} from '../../../domain/device';
import {hasNamePrefix} from '../../gatt';

export interface FitshowModel {
  namePrefixes: string[];
  model: string;
  /** The console pauses although its incline reply does not say so. */
  hasPause?: boolean;
  needsMerachUnlock?: boolean;
  /** Corrects a status of a console with another counter layout. */
  correctCounters?(status: DeviceStatus): DeviceStatus;
}

/** Bikes and rowers use these names too. */
const MODULE_NAME_PATTERN = /^FS-[0-9A-F]{6}/i;

/** The time bytes are minutes and seconds; the distance unit is unknown. */
function correctTunturiCounters(status: DeviceStatus): DeviceStatus {
  const time = status.elapsedSec;
  return {
    ...status,
    elapsedSec: time === undefined ? time : (time & 0xff) * 60 + (time >> 8),
    distanceM: undefined,
  };
}

function removeCounters(status: DeviceStatus): DeviceStatus {
  return {
    ...status,
    elapsedSec: undefined,
    distanceM: undefined,
    steps: undefined,
  };
}

const MODELS: FitshowModel[] = [
  {
    namePrefixes: ['MRK-T12'],
    model: 'Merach T12',
    hasPause: true,
    needsMerachUnlock: true,
  },
  {
    namePrefixes: ['MRK-T21'],
    model: 'Merach T21',
    needsMerachUnlock: true,
    correctCounters: removeCounters,
  },
  {
    namePrefixes: ['TUNTURI T80-'],
    model: 'Tunturi T80',
    correctCounters: correctTunturiCounters,
  },
  {namePrefixes: ['WINFITA'], model: 'Winfita'},
  {namePrefixes: ['NOBLEPRO CONNECT'], model: 'NoblePro'},
  {namePrefixes: ['SW-BLE', 'ZY-'], model: 'FitShow'},
];

export const STANDARD_MODEL: FitshowModel = {
  namePrefixes: [],
  model: 'FitShow',
};

/** Undefined if `name` is not a FitShow name. */
export function findModel(name: string): FitshowModel | undefined {
  return MODULE_NAME_PATTERN.test(name)
    ? STANDARD_MODEL
    : MODELS.find(({namePrefixes}) => hasNamePrefix(name, namePrefixes));
}
