import type {ListRowProps} from '../../components/ListRow';
import {
  DEVICE_TYPE_APPEARANCE,
  MODE_APPEARANCE,
} from '../../components/modeAppearance';
import type {Capability, Device} from '../../domain/device';
import {formatSpeed} from '../../domain/format';
import type {Units} from '../../domain/profile';
import {INTENSITY_RANGE} from '../../domain/session';
import {convertFromKm, SPEED_UNIT_LABELS} from '../../domain/units';
import {isVibrationMode} from '../../domain/workout';

interface Section {
  title: string;
  rows: ListRowProps[];
}

export function listDiagnosticSections(
  device: Device,
  units: Units,
): Section[] {
  return [
    {title: 'Device', rows: listIdentityRows(device)},
    {title: 'Capabilities', rows: listCapabilityRows(device, units)},
  ];
}

function listIdentityRows(device: Device): ListRowProps[] {
  const targetUnit = device.targetUnit === 'mph' ? 'mph' : 'km/h';
  const unitCheck = device.isTargetUnitVerified
    ? 'confirmed'
    : 'not yet confirmed';
  return [
    {title: 'Name', value: device.name},
    {title: 'Type', value: DEVICE_TYPE_APPEARANCE[device.type].label},
    {title: 'Model', value: device.model},
    {title: 'Protocol', value: device.protocol},
    ...(device.capabilities.includes('speed')
      ? [{title: 'Takes speeds in', value: `${targetUnit}, ${unitCheck}`}]
      : []),
  ];
}

function listCapabilityRows(device: Device, units: Units): ListRowProps[] {
  const {capabilities, inclineRange} = device;
  const unit = SPEED_UNIT_LABELS[units];
  const createRow = (
    title: string,
    capability: Capability,
    value = 'Yes',
  ): ListRowProps => ({
    title,
    value: capabilities.includes(capability) ? value : 'No',
  });
  const [min, max] = [device.minSpeedKmh, device.maxSpeedKmh].map(speedKmh =>
    formatSpeed(speedKmh, units),
  );
  const increment = convertFromKm(device.speedIncrementKmh, units).toFixed(2);
  const vibrationModes = capabilities
    .filter(isVibrationMode)
    .map(mode => MODE_APPEARANCE[mode].label);
  return [
    createRow('Speed', 'speed', `${min} to ${max} ${unit}`),
    createRow('Speed step', 'speed', `${Number(increment)} ${unit}`),
    createRow(
      'Incline',
      'incline',
      inclineRange && `${inclineRange.min} to ${inclineRange.max}%`,
    ),
    createRow('Auto', 'auto'),
    createRow('Pet Mode', 'pet'),
    {title: 'Vibration', value: vibrationModes.join(', ') || 'No'},
    createRow(
      'Intensity',
      'intensity',
      `${INTENSITY_RANGE.min} to ${INTENSITY_RANGE.max}`,
    ),
  ];
}
