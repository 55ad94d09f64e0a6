import {hasNamePrefix, hasSerialProfile} from '../../gatt';
import type {Protocol} from '../../Protocol';
import {createMessageDecoder, PROFILE} from './codec';
import {openKingsmithDriver} from './link';

const R1_PRO_NAME = 'RE';
const NAME_PREFIXES = [
  'WALKINGPAD',
  'KINGSMITH',
  'R1 PRO',
  'DYNAMAX',
  'KS-ST-A1P',
  'KS-BLC',
  'KS-F0',
  'KS-SC-BLR2C',
];

/** The KingSmith WalkingPad protocol on service `FE00`: polled, with no acknowledgements. */
export const kingsmith: Protocol = {
  name: 'kingsmith',
  writeIntervalMs: 700,
  statusUuid: PROFILE.notifyUuid,
  matchAdvertisement: ({name, serviceUuids}) =>
    name === R1_PRO_NAME ||
    hasNamePrefix(name, NAME_PREFIXES) ||
    serviceUuids.includes(PROFILE.serviceUuid)
      ? 'pad'
      : undefined,
  matchServices: (_name, characteristics) =>
    hasSerialProfile(characteristics, PROFILE),
  openDriver: openKingsmithDriver,
  createStatusDecoder() {
    const decodeMessages = createMessageDecoder();
    return chunk =>
      decodeMessages(chunk).flatMap(message =>
        message.type === 'status' ? [message.status] : [],
      );
  },
};
