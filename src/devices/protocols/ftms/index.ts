import {findCharacteristic, hasNamePrefix} from '../../gatt';
import type {Protocol} from '../../Protocol';
import {openFtmsDriver} from './link';
import {findModel} from './models';
import {createTreadmillDataDecoder} from './treadmillData';
import {SERVICE_UUID, TREADMILL_DATA_UUID} from './uuids';

/** These models list the service but refuse control through it. */
const UNCONTROLLABLE_NAME_PREFIXES = ['MRK-T12', 'MRK-T21'];
const TREADMILL_TYPE_BIT = 0x01;

/** The Bluetooth SIG Fitness Machine Service, for treadmills. */
export const ftms: Protocol = {
  name: 'ftms',
  writeIntervalMs: 400,
  statusUuid: TREADMILL_DATA_UUID,
  matchAdvertisement: ({name, serviceUuids, serviceData}) =>
    serviceUuids.includes(SERVICE_UUID) ||
    serviceData[SERVICE_UUID] ||
    findModel(name)
      ? 'pad'
      : undefined,
  isOtherMachine({serviceData}) {
    // Some devices swap or shorten the two type bytes that follow the flags.
    const [, first = 0, second = 0] = serviceData[SERVICE_UUID] ?? [];
    const typeBits = first | second;
    return typeBits !== 0 && !(typeBits & TREADMILL_TYPE_BIT);
  },
  matchServices: (name, characteristics) =>
    !hasNamePrefix(name, UNCONTROLLABLE_NAME_PREFIXES) &&
    findCharacteristic(characteristics, SERVICE_UUID, TREADMILL_DATA_UUID) !==
      undefined,
  openDriver: openFtmsDriver,
  createStatusDecoder() {
    const decodeRecord = createTreadmillDataDecoder();
    return value => {
      const record = decodeRecord(value);
      return record
        ? [{state: record.speedKmh > 0 ? 'running' : 'idle', ...record}]
        : [];
    };
  },
};
