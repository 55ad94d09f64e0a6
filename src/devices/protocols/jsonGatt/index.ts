import {hasSerialProfile} from '../../gatt';
import type {Protocol} from '../../Protocol';
import {COMMAND_UUID, decodeStatus, SERVICE_UUID, STATUS_UUID} from './codec';
import {openJsonGattDriver} from './link';

/** The first byte of the advertised service data; a pad sends 0 or no data. */
export const VIBRATION_TYPE_CODE = 1;

/** JSON messages on a GATT service. docs/devices.md defines the profile. */
export const jsonGatt: Protocol = {
  name: 'jsonGatt',
  writeIntervalMs: 200,
  statusUuid: STATUS_UUID,
  matchAdvertisement({serviceUuids, serviceData}) {
    const data = serviceData[SERVICE_UUID];
    if (!data && !serviceUuids.includes(SERVICE_UUID)) {
      return undefined;
    }
    return data?.[0] === VIBRATION_TYPE_CODE ? 'vibration' : 'pad';
  },
  matchServices: (_name, characteristics) =>
    hasSerialProfile(characteristics, {
      serviceUuid: SERVICE_UUID,
      notifyUuid: STATUS_UUID,
      writeUuid: COMMAND_UUID,
    }),
  openDriver: openJsonGattDriver,
  createStatusDecoder: () => value => {
    const status = decodeStatus(value);
    return status ? [status] : [];
  },
};
