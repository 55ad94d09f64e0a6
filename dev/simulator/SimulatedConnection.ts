import {Buffer} from 'buffer';
import {expandUuid} from '../../src/devices/gatt';
import {createEmitter, type Unsubscribe} from '../../src/domain/subscription';
import type {
  BleCharacteristic,
  BleConnection,
} from '../../src/services/BleTransport';
import type {Clock} from '../../src/services/Clock';
import {WIRE_ENCODERS} from './wires';
import {createCharacteristic, type Wire, type WireHost} from './wires/Wire';

/** The time of a read, and from a write to its reply. */
export const ROUND_TRIP_MS = 100;
export const SERIAL_NUMBER = 'SN-4815162342';

const SERIAL_NUMBER_VALUE = Uint8Array.from(Buffer.from(SERIAL_NUMBER));
const SERIAL_NUMBER_CHARACTERISTIC = createCharacteristic(
  expandUuid('180a'),
  expandUuid('2a25'),
  'read',
);
const FIRST_CHUNK_SIZE = 3;

export type WriteOutcome = 'delivered' | 'lost' | 'stalled';

export interface ConnectionHost extends Omit<
  WireHost,
  'notify' | 'scheduleReply'
> {
  recordWrite(): WriteOutcome;
  handleClose(): void;
}

/** The radio link between the app and one simulated device. */
export class SimulatedConnection implements BleConnection {
  readonly characteristics: BleCharacteristic[];
  readonly wire: Wire;
  private readonly listeners = new Map<string, (value: Uint8Array) => void>();
  private readonly disconnects = createEmitter();
  private isOpen = true;

  constructor(
    private readonly clock: Clock,
    private readonly host: ConnectionHost,
  ) {
    this.wire = WIRE_ENCODERS[host.model.protocol].createWire({
      ...host,
      notify: (uuid, value) => this.notify(uuid, value),
      scheduleReply: callback => clock.setTimeout(callback, ROUND_TRIP_MS),
    });
    this.characteristics = [
      SERIAL_NUMBER_CHARACTERISTIC,
      ...this.wire.characteristics,
    ];
  }

  read(characteristic: BleCharacteristic): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      this.clock.setTimeout(() => {
        const value =
          characteristic === SERIAL_NUMBER_CHARACTERISTIC
            ? SERIAL_NUMBER_VALUE
            : this.wire.read?.(characteristic.uuid);
        if (this.isOpen && value) {
          resolve(value);
        } else {
          reject(new Error(`read of ${characteristic.uuid} failed`));
        }
      }, ROUND_TRIP_MS);
    });
  }

  write({uuid}: BleCharacteristic, value: Uint8Array): Promise<void> {
    if (!this.isOpen) {
      return Promise.reject(new Error(`write to ${uuid} failed: disconnected`));
    }
    const outcome = this.host.recordWrite();
    if (outcome === 'delivered') {
      this.wire.handleWrite(uuid, value);
    }
    return outcome === 'stalled' ? new Promise(() => {}) : Promise.resolve();
  }

  subscribe(
    {uuid}: BleCharacteristic,
    listener: (value: Uint8Array) => void,
  ): void {
    this.listeners.set(uuid, listener);
  }

  onDisconnect(listener: () => void): Unsubscribe {
    return this.disconnects.subscribe(listener);
  }

  async close(): Promise<void> {
    this.release();
  }

  /** Ends the connection from the device's side. */
  drop(): void {
    this.release();
    this.disconnects.emit();
  }

  notify(uuid: string, value: Uint8Array): void {
    const chunks = this.host.quirks.splitsFrames
      ? [value.slice(0, FIRST_CHUNK_SIZE), value.slice(FIRST_CHUNK_SIZE)]
      : [value];
    chunks.forEach(chunk => this.listeners.get(uuid)?.(chunk));
  }

  private release(): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.listeners.clear();
      this.host.handleClose();
    }
  }
}
