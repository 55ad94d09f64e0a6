import type {BleManager, Characteristic} from 'react-native-ble-plx';
import type {Unsubscribe} from '../../domain/subscription';
import type {BleCharacteristic, BleConnection} from '../BleTransport';
import {decodeBase64, encodeBase64} from './base64';

const MAX_MTU = 517;

function convertCharacteristic(source: Characteristic): BleCharacteristic {
  return {
    serviceUuid: source.serviceUUID.toLowerCase(),
    uuid: source.uuid.toLowerCase(),
    isReadable: source.isReadable,
    isWritableWithResponse: source.isWritableWithResponse,
    isWritableWithoutResponse: source.isWritableWithoutResponse,
    isNotifiable: source.isNotifiable || source.isIndicatable,
  };
}

/** Ends an established or a pending connection. */
export async function cancelConnection(
  manager: BleManager,
  bleId: string,
): Promise<void> {
  // The library rejects when the device is already disconnected, and on iOS
  // also after it has cancelled a pending connection.
  await manager.cancelDeviceConnection(bleId).catch(() => {});
}

/** An established react-native-ble-plx connection. */
export class PlxConnection implements BleConnection {
  characteristics: BleCharacteristic[] = [];
  private isClosed = false;
  /** A promise, so that a listener that is added after the loss is still called. */
  private readonly disconnection: Promise<void>;

  constructor(
    private readonly manager: BleManager,
    private readonly bleId: string,
  ) {
    this.disconnection = new Promise(resolve => {
      const subscription = manager.onDeviceDisconnected(bleId, () => {
        subscription.remove();
        resolve();
      });
    });
  }

  async discoverCharacteristics(): Promise<void> {
    const {manager, bleId} = this;
    // A device may refuse the request and keep the default MTU. iOS ignores it.
    await manager.requestMTUForDevice(bleId, MAX_MTU).catch(() => {});
    await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
    const services = await manager.servicesForDevice(bleId);
    const characteristics = await Promise.all(
      services.map(({uuid}) => manager.characteristicsForDevice(bleId, uuid)),
    );
    this.characteristics = characteristics.flat().map(convertCharacteristic);
  }

  async read({serviceUuid, uuid}: BleCharacteristic): Promise<Uint8Array> {
    const {value} = await this.manager.readCharacteristicForDevice(
      this.bleId,
      serviceUuid,
      uuid,
    );
    return decodeBase64(value ?? '');
  }

  async write(
    {serviceUuid, uuid, isWritableWithResponse}: BleCharacteristic,
    value: Uint8Array,
  ): Promise<void> {
    const method = isWritableWithResponse
      ? 'writeCharacteristicWithResponseForDevice'
      : 'writeCharacteristicWithoutResponseForDevice';
    await this.manager[method](
      this.bleId,
      serviceUuid,
      uuid,
      encodeBase64(value),
    );
  }

  /** The library ends the monitor with an error when the connection ends. */
  subscribe(
    {serviceUuid, uuid}: BleCharacteristic,
    listener: (value: Uint8Array) => void,
  ): void {
    this.manager.monitorCharacteristicForDevice(
      this.bleId,
      serviceUuid,
      uuid,
      (_error, characteristic) => {
        if (characteristic?.value && !this.isClosed) {
          listener(decodeBase64(characteristic.value));
        }
      },
    );
  }

  onDisconnect(listener: () => void): Unsubscribe {
    let isSubscribed = true;
    void this.disconnection.then(() => {
      if (isSubscribed && !this.isClosed) {
        listener();
      }
    });
    return () => {
      isSubscribed = false;
    };
  }

  async close(): Promise<void> {
    // The library cancels by device id, so a second call could end a newer
    // connection to the same device.
    if (!this.isClosed) {
      this.isClosed = true;
      await cancelConnection(this.manager, this.bleId);
    }
  }
}
