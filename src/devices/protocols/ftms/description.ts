import type {
  Capability,
  DeviceDescription,
  TargetUnit,
} from '../../../domain/device';
import type {DeviceChannel} from '../../DeviceChannel';
import {findCharacteristic} from '../../gatt';
import {convertToKmh, isImperialRange} from '../../wireSpeed';
import {decodeRange, decodeTargetFeatures, type Range} from './codec';
import type {FtmsModel} from './models';
import {
  CONTROL_POINT_UUID,
  FEATURE_UUID,
  INCLINE_RANGE_UUID,
  SERVICE_UUID,
  SPEED_RANGE_UUID,
} from './uuids';

const MIN_SPEED_INCREMENT = 0.1;
const MIN_INCLINE_INCREMENT = 0.5;

/** An absent characteristic reads as empty, which every decoder rejects. */
async function readOptional(
  channel: DeviceChannel,
  uuid: string,
): Promise<Uint8Array> {
  const found = findCharacteristic(channel.characteristics, SERVICE_UUID, uuid);
  return found ? channel.read(found) : new Uint8Array();
}

function describeSpeedRange(
  range: Range | undefined,
  targetUnit: TargetUnit,
): Pick<
  DeviceDescription,
  'minSpeedKmh' | 'maxSpeedKmh' | 'speedIncrementKmh'
> {
  if (!range) {
    return {minSpeedKmh: 0, maxSpeedKmh: 0, speedIncrementKmh: 0};
  }
  const rangeUnit = isImperialRange(range.max) ? targetUnit : 'kmh';
  const increment = Math.max(range.increment, MIN_SPEED_INCREMENT);
  return {
    // A target of zero stops the belt.
    minSpeedKmh: convertToKmh(range.min > 0 ? range.min : increment, rangeUnit),
    maxSpeedKmh: convertToKmh(range.max, rangeUnit),
    speedIncrementKmh: convertToKmh(increment, rangeUnit),
  };
}

export async function readDescription(
  channel: DeviceChannel,
  model: FtmsModel,
): Promise<DeviceDescription> {
  // A machine without a control point could not be stopped from the app.
  channel.getCharacteristic(SERVICE_UUID, CONTROL_POINT_UUID);
  const [featureValue, speedValue, inclineValue] = await Promise.all([
    readOptional(channel, FEATURE_UUID),
    readOptional(channel, SPEED_RANGE_UUID),
    readOptional(channel, INCLINE_RANGE_UUID),
  ]);
  const features = decodeTargetFeatures(featureValue);
  const speedRange =
    features?.hasSpeedTarget === false
      ? undefined
      : decodeRange(speedValue, 100);
  const inclineRange = features?.hasInclineTarget
    ? decodeRange(inclineValue, 10)
    : undefined;
  const targetUnit =
    model.targetUnit ??
    (speedRange && isImperialRange(speedRange.max) ? 'mph' : 'kmh');
  const capabilities: Capability[] = [];
  if (speedRange) {
    capabilities.push('speed');
  }
  if (inclineRange) {
    capabilities.push('incline');
    inclineRange.increment ||= MIN_INCLINE_INCREMENT;
  }
  if (speedRange && model.startsAtMinimumSpeed) {
    capabilities.push('pet');
  }
  return {
    protocol: 'ftms',
    type: 'pad',
    model: model.model,
    capabilities,
    ...describeSpeedRange(speedRange, targetUnit),
    inclineRange,
    targetUnit,
  };
}
