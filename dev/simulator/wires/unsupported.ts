import {expandUuid} from '../../../src/devices/gatt';
import {createSerialCharacteristics, type WireEncoder} from './Wire';

const PROFILE = {
  serviceUuid: expandUuid('fff0'),
  notifyUuid: expandUuid('fff1'),
  writeUuid: expandUuid('fff2'),
};

/** A device with the widely shared FFF0 service and no known protocol. */
export const unsupportedEncoder: WireEncoder = {
  describeAdvertisement: () => ({
    serviceUuids: [PROFILE.serviceUuid],
    serviceData: {},
  }),
  createWire: () => ({
    characteristics: createSerialCharacteristics(PROFILE),
    handleWrite: () => undefined,
  }),
};
