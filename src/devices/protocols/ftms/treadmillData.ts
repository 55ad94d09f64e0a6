import type {DeviceStatus} from '../../../domain/device';
import {readIntLE, readUintLE} from '../../bytes';

export type TreadmillRecord = Omit<DeviceStatus, 'state' | 'transition'>;
type Fields = Partial<TreadmillRecord>;

const FLAGS_SIZE = 2;
const MORE_DATA_FLAG = 0x0001;
const STEPS_FLAG = 0x2000;
const UNDEFINED_FLAGS = 0xc000;
const UNAVAILABLE_INCLINE = 0x7fff;
const UNAVAILABLE_ENERGY = 0xffff;
/** FTMS has no checksum, so an impossible speed is the sign of a corrupt frame. */
const MAX_PLAUSIBLE_SPEED_KMH = 30;

interface FieldLayout {
  bit: number;
  size: number | 'pace';
  read?(bytes: Uint8Array, offset: number): Fields;
}

/** In wire order, between the speed and the steps. */
const FIELD_LAYOUTS: FieldLayout[] = [
  {bit: 1, size: 2}, // Average speed
  {
    bit: 2,
    size: 3,
    read: (bytes, offset) => ({distanceM: readUintLE(bytes, offset, 3)}),
  },
  {bit: 3, size: 4, read: readIncline},
  {bit: 4, size: 4}, // Elevation gain
  {bit: 5, size: 'pace'},
  {bit: 6, size: 'pace'}, // Average pace
  {bit: 7, size: 5, read: readEnergy},
  {bit: 8, size: 1}, // Heart rate
  {bit: 9, size: 1}, // Metabolic equivalent
  {
    bit: 10,
    size: 2,
    read: (bytes, offset) => ({elapsedSec: readUintLE(bytes, offset, 2)}),
  },
  {bit: 11, size: 2}, // Remaining time
  {bit: 12, size: 4}, // Belt force and power
];

function readIncline(bytes: Uint8Array, offset: number): Fields {
  const incline = readIntLE(bytes, offset, 2);
  return incline === UNAVAILABLE_INCLINE ? {} : {inclinePercent: incline / 10};
}

function readEnergy(bytes: Uint8Array, offset: number): Fields {
  const calories = readUintLE(bytes, offset, 2);
  return calories === UNAVAILABLE_ENERGY ? {} : {calories};
}

/** Returns undefined unless the fields fill `bytes` exactly. */
function readFields(
  bytes: Uint8Array,
  hasSpeed: boolean,
  paceSize: number,
): Fields | undefined {
  const flags = readUintLE(bytes, 0, FLAGS_SIZE);
  const fields: Fields = hasSpeed
    ? {speedKmh: readUintLE(bytes, FLAGS_SIZE, 2) / 100}
    : {};
  let offset = FLAGS_SIZE + (hasSpeed ? 2 : 0);
  for (const {bit, size, read} of FIELD_LAYOUTS) {
    if (flags & (1 << bit)) {
      Object.assign(fields, read?.(bytes, offset));
      offset += size === 'pace' ? paceSize : size;
    }
  }
  const remainingSize = bytes.length - offset;
  if (!(flags & STEPS_FLAG)) {
    return remainingSize === 0 ? fields : undefined;
  }
  return remainingSize === 2 || remainingSize === 3
    ? {...fields, steps: readUintLE(bytes, offset, remainingSize)}
    : undefined;
}

function decodeFragment(bytes: Uint8Array): Fields | undefined {
  const flags = readUintLE(bytes, 0, FLAGS_SIZE);
  if (flags & UNDEFINED_FLAGS) {
    return undefined;
  }
  const hasSpeed = !(flags & MORE_DATA_FLAG);
  const fields =
    readFields(bytes, hasSpeed, 1) ??
    readFields(bytes, hasSpeed, 2) ??
    // Some firmware sets More Data and still includes the speed.
    readFields(bytes, true, 1);
  return (fields?.speedKmh ?? 0) <= MAX_PLAUSIBLE_SPEED_KMH
    ? fields
    : undefined;
}

/** Returns a decoder that merges fragments until one carries the speed. */
export function createTreadmillDataDecoder(): (
  bytes: Uint8Array,
) => TreadmillRecord | undefined {
  let earlierFields: Fields = {};
  return bytes => {
    const fragment = decodeFragment(bytes);
    const fields = fragment ? {...earlierFields, ...fragment} : {};
    const {speedKmh} = fields;
    earlierFields = speedKmh === undefined ? fields : {};
    return speedKmh === undefined ? undefined : {...fields, speedKmh};
  };
}
