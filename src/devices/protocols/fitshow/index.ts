import {readUintLE} from '../../bytes';
import {expandUuid, hasSerialProfile} from '../../gatt';
import type {Protocol} from '../../Protocol';
import {decodeMessage, PROFILE} from './codec';
import {openFitshowDriver} from './link';
import {findModel} from './models';

/** A company identifier and 10 bytes. */
const MANUFACTURER_DATA_SIZE = 12;
const MACHINE_TYPE_OFFSET = 3;
const TREADMILL_TYPE = 0;
/** This company's data has no machine type. Its byte order is undocumented. */
const UNTYPED_COMPANY_IDS = [0x90cb, 0xcb90];
/** FTMS data of cross trainers, rowers and indoor bikes. */
const OTHER_MACHINE_DATA_UUIDS = ['2ace', '2ad1', '2ad2'].map(expandUuid);

/** The FitShow console protocol: polled, with `02 … 03` frames. */
export const fitshow: Protocol = {
  name: 'fitshow',
  // Twice the shortest gap that other clients use, so that a poll fits between.
  writeIntervalMs: 400,
  statusUuid: PROFILE.notifyUuid,
  matchAdvertisement: ({name}) => (findModel(name) ? 'pad' : undefined),
  isOtherMachine: ({name, manufacturerData: data}) =>
    name.toUpperCase().startsWith('FS-') &&
    data?.length === MANUFACTURER_DATA_SIZE &&
    !UNTYPED_COMPANY_IDS.includes(readUintLE(data, 0, 2)) &&
    readUintLE(data, MACHINE_TYPE_OFFSET, 1) >> 4 !== TREADMILL_TYPE,
  matchServices: (name, characteristics) =>
    findModel(name) !== undefined &&
    hasSerialProfile(characteristics, PROFILE) &&
    !characteristics.some(({uuid}) => OTHER_MACHINE_DATA_UUIDS.includes(uuid)),
  openDriver: openFitshowDriver,
  createStatusDecoder: () => (frame, unit) => {
    const message = decodeMessage(frame, unit);
    return message?.type === 'status' ? [message.status] : [];
  },
};
