import type {BleCharacteristic} from '../services/BleTransport';

const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';

/** Returns the 128-bit form of a 16-bit UUID; a 128-bit UUID is unchanged. */
export function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}${BASE_UUID_SUFFIX}` : uuid;
}

/** The inverse of `expandUuid`. */
export function shortenUuid(uuid: string): string {
  const shortUuid = uuid.slice(4, 8);
  return expandUuid(shortUuid) === uuid ? shortUuid : uuid;
}

export function findCharacteristic(
  characteristics: BleCharacteristic[],
  serviceUuid: string,
  uuid: string,
): BleCharacteristic | undefined {
  return characteristics.find(
    candidate =>
      candidate.serviceUuid === serviceUuid && candidate.uuid === uuid,
  );
}

/** A vendor service with one characteristic for each direction. */
export interface SerialProfile {
  serviceUuid: string;
  notifyUuid: string;
  writeUuid: string;
}

export function hasSerialProfile(
  characteristics: BleCharacteristic[],
  {serviceUuid, notifyUuid, writeUuid}: SerialProfile,
): boolean {
  const notify = findCharacteristic(characteristics, serviceUuid, notifyUuid);
  const write = findCharacteristic(characteristics, serviceUuid, writeUuid);
  return Boolean(
    notify?.isNotifiable &&
    (write?.isWritableWithResponse || write?.isWritableWithoutResponse),
  );
}

/** `prefixes` are in upper case; the case of `name` is ignored. */
export function hasNamePrefix(name: string, prefixes: string[]): boolean {
  return prefixes.some(prefix => name.toUpperCase().startsWith(prefix));
}
