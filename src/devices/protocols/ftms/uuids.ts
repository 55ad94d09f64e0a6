import {expandUuid} from '../../gatt';

export const SERVICE_UUID = expandUuid('1826');
export const FEATURE_UUID = expandUuid('2acc');
export const TREADMILL_DATA_UUID = expandUuid('2acd');
export const TRAINING_STATUS_UUID = expandUuid('2ad3');
export const SPEED_RANGE_UUID = expandUuid('2ad4');
export const INCLINE_RANGE_UUID = expandUuid('2ad5');
export const CONTROL_POINT_UUID = expandUuid('2ad9');
export const MACHINE_STATUS_UUID = expandUuid('2ada');

export const KINGSMITH_SERVICE_UUID = '24e2521c-f63b-48ed-85be-c5330a00fdf7';
export const KINGSMITH_NOTIFY_UUID = '24e2521c-f63b-48ed-85be-c5330b00fdf7';
export const KINGSMITH_WRITE_UUID = '24e2521c-f63b-48ed-85be-c5330d00fdf7';
export const COMMAND_PREFIX_UUID = 'd18d2c10-c44c-11e8-a355-529269fb1459';
