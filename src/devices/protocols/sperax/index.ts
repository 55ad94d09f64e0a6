import {hasNamePrefix, hasSerialProfile} from '../../gatt';
import type {Protocol} from '../../Protocol';
import {createMessageDecoder, PROFILE} from './codec';
import {openSperaxDriver} from './link';

const NAME_PREFIXES = ['SPERAX_'];

/** The Sperax vendor protocol: polled, with `F5 … FA` frames. */
export const sperax: Protocol = {
  name: 'sperax',
  writeIntervalMs: 300,
  statusUuid: PROFILE.notifyUuid,
  matchAdvertisement: ({name}) =>
    hasNamePrefix(name, NAME_PREFIXES) ? 'pad' : undefined,
  matchServices: (name, characteristics) =>
    hasNamePrefix(name, NAME_PREFIXES) &&
    hasSerialProfile(characteristics, PROFILE),
  openDriver: openSperaxDriver,
  createStatusDecoder() {
    const decodeMessages = createMessageDecoder();
    return chunk =>
      decodeMessages(chunk).flatMap(message =>
        message.type === 'status' ? [message.status] : [],
      );
  },
};
