import {KM_PER_MILE} from '../../src/domain/units';
import type {DeviceModel} from './DeviceModel';

const PAD = {
  type: 'pad',
  minSpeedKmh: 0.5,
  maxSpeedKmh: 6,
  speedIncrementKmh: 0.1,
} as const;

const FTMS_PAD = {...PAD, protocol: 'ftms', minSpeedKmh: 1} as const;
const KINGSMITH_QUIRKS = {isStartToggle: true, minWriteGapMs: 690};

/** After the company identifier, the high nibble of byte 1 is the machine type. */
function createFitshowData(machineType: number): Uint8Array {
  return Uint8Array.of(0x19, 0x04, 0, machineType << 4, 0, 0, 0, 0, 0, 0, 0, 0);
}

const MODELS = [
  {
    ...FTMS_PAD,
    id: 'ftmsPad',
    label: 'Standard pad (FTMS)',
    advertisedName: 'Stride S1',
    quirks: {resumesAtPreviousSpeed: true},
  },
  {
    ...PAD,
    id: 'fullPad',
    label: 'Pad with every function (jsonGatt)',
    advertisedName: 'Treadle Pad Pro',
    protocol: 'jsonGatt',
    maxInclinePercent: 9,
  },
  {
    id: 'vibrationPlate',
    label: 'Vibration plate (jsonGatt)',
    advertisedName: 'Treadle Plate',
    protocol: 'jsonGatt',
    type: 'vibration',
    minSpeedKmh: 0,
    maxSpeedKmh: 0,
    speedIncrementKmh: 0,
  },
  {
    ...FTMS_PAD,
    id: 'urevoPad',
    label: 'Urevo E1L: 0.32 km/h increments, resumes at its last speed',
    advertisedName: 'URTM041',
    minSpeedKmh: 0.96,
    maxSpeedKmh: 6.43,
    speedIncrementKmh: 0.32,
    quirks: {resumesAtPreviousSpeed: true},
  },
  {
    ...FTMS_PAD,
    id: 'toggleMphPad',
    label: 'Vitalwalk: toggle start, mph targets, no events',
    advertisedName: 'TM11GY',
    quirks: {isStartToggle: true, takesMphTargets: true, omitsEvents: true},
  },
  {
    ...FTMS_PAD,
    id: 'kingsmithR3',
    label: 'KingSmith R3: refuses Stop while moving and in the countdown',
    advertisedName: 'KS-AP-RQ3',
    maxSpeedKmh: 12,
    quirks: {
      refusesStopWhileMoving: true,
      refusesStopInCountdown: true,
      resumesAtPreviousSpeed: true,
    },
  },
  {
    ...FTMS_PAD,
    id: 'kingsmithZ1',
    label: 'KingSmith Z1: handshake, data only while moving',
    advertisedName: 'KS-HD-Z1D',
    quirks: {
      unlockMethod: 'kingsmithHandshake',
      sendsDataOnlyWhileMoving: true,
      startSpeedKmh: 2.5,
    },
  },
  {
    ...FTMS_PAD,
    id: 'kingsmithMc21',
    label: 'KingSmith MC-21: a prefix before each command, no steps',
    advertisedName: 'KS-MC21',
    quirks: {unlockMethod: 'commandPrefix', stepCounter: 'absent'},
  },
  {
    ...FTMS_PAD,
    id: 'merachPad',
    label: 'Merach: isolated zero-speed frames, incline',
    advertisedName: 'MRK-T25',
    maxInclinePercent: 12,
    quirks: {unlockMethod: 'merach', sendsIsolatedZeroSpeed: true},
  },
  {
    ...FTMS_PAD,
    id: 'wrappingPad',
    label: 'FTMS pad: timer wraps at 6000 s, pause clears the counters',
    advertisedName: 'Stride S2',
    quirks: {
      elapsedWrapSec: 6000,
      resetsCountersOnPause: true,
      resumesAtPreviousSpeed: true,
    },
  },
  {
    ...FTMS_PAD,
    id: 'unresponsivePad',
    label: 'FTMS pad: ignores every command',
    advertisedName: 'Stride S3',
    quirks: {ignoresCommands: true},
  },
  {
    ...PAD,
    id: 'speraxRm01',
    label: 'Sperax RM01: a speed restarts the belt, split frames, zero steps',
    advertisedName: 'SPERAX_RM01',
    protocol: 'sperax',
    minSpeedKmh: 0.3,
    quirks: {
      startsOnSpeedTarget: true,
      splitsFrames: true,
      stepCounter: 'zero',
    },
  },
  {
    ...PAD,
    id: 'speraxP3Max',
    label: 'Sperax P3 Max: incline and vibration',
    advertisedName: 'SPERAX_P3MAX',
    protocol: 'sperax',
    maxSpeedKmh: 12,
    maxInclinePercent: 10,
    quirks: {startsOnSpeedTarget: true},
  },
  {
    ...PAD,
    id: 'walkingPadA1',
    label: 'WalkingPad A1: toggle start, drops writes under 690 ms apart',
    advertisedName: 'WalkingPad',
    protocol: 'kingsmith',
    quirks: KINGSMITH_QUIRKS,
  },
  {
    ...PAD,
    id: 'walkingPadR1',
    label: 'WalkingPad R1 Pro: starts at 4 km/h, stops only on standby',
    advertisedName: 'RE',
    protocol: 'kingsmith',
    maxSpeedKmh: 10,
    quirks: {
      ...KINGSMITH_QUIRKS,
      startSpeedKmh: 4,
      refusesStopWhileMoving: true,
      keepsCountersAfterStop: true,
      splitsFrames: true,
    },
  },
  {
    ...PAD,
    id: 'fitshowPad',
    label: 'FitShow console: pause and incline',
    advertisedName: 'FS-3A7C19',
    protocol: 'fitshow',
    minSpeedKmh: 0.8,
    maxSpeedKmh: 12,
    maxInclinePercent: 12,
    manufacturerData: createFitshowData(0),
    quirks: {resumesAtPreviousSpeed: true},
  },
  {
    ...PAD,
    id: 'fitshowMphPad',
    label: 'FitShow console: mph, no pause command',
    advertisedName: 'WINFITA',
    protocol: 'fitshow',
    minSpeedKmh: 0.6 * KM_PER_MILE,
    maxSpeedKmh: 3.8 * KM_PER_MILE,
    speedIncrementKmh: 0.1 * KM_PER_MILE,
    quirks: {takesMphTargets: true},
  },
  {
    ...PAD,
    id: 'fitshowBike',
    label: 'FitShow bike: never listed',
    advertisedName: 'FS-90B2E4',
    protocol: 'unsupported',
    manufacturerData: createFitshowData(2),
  },
  {
    ...PAD,
    id: 'unsupportedDevice',
    label: 'Unsupported pad: listed, then refused',
    advertisedName: 'YESOUL V1',
    protocol: 'unsupported',
  },
] as const satisfies DeviceModel[];

export type DeviceModelId = (typeof MODELS)[number]['id'];

export const DEVICE_MODELS: (DeviceModel & {id: DeviceModelId})[] = MODELS;
