import type {Unsubscribe} from '../domain/subscription';
import type {AppLifecycle} from '../services/AppLifecycle';
import type {BleCharacteristic, BleConnection} from '../services/BleTransport';
import type {Clock} from '../services/Clock';
import {expandUuid} from './gatt';

/** Device Information, then Generic Access: their reads have no side effect. */
const PREFERRED_SERVICE_UUIDS = ['180a', '1800'].map(expandUuid);

/** On iOS, a read of a notifying characteristic arrives as a notification. */
function findWakeCharacteristic(
  characteristics: BleCharacteristic[],
): BleCharacteristic | undefined {
  const readable = characteristics.filter(
    ({isReadable, isNotifiable}) => isReadable && !isNotifiable,
  );
  return (
    readable.find(({serviceUuid}) =>
      PREFERRED_SERVICE_UUIDS.includes(serviceUuid),
    ) ?? readable[0]
  );
}

/**
 * Replaces timers in the background, where phones suspend them but still
 * deliver Bluetooth events: it keeps one GATT read in flight, and calls
 * `onWake` on each completion. In the foreground it reads nothing.
 */
export class BackgroundWaker {
  private characteristic?: BleCharacteristic;
  private isReadPending = false;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly connection: BleConnection,
    private readonly clock: Clock,
    private readonly lifecycle: AppLifecycle,
    private readonly onWake: () => void,
  ) {
    this.characteristic = findWakeCharacteristic(connection.characteristics);
    this.unsubscribe = lifecycle.onChange(() => this.startRead());
  }

  /** The value is discarded and not logged: it can be a serial number. */
  startRead(): void {
    const startMs = this.clock.now();
    if (
      !this.characteristic ||
      this.isReadPending ||
      this.lifecycle.isForeground()
    ) {
      return;
    }
    this.isReadPending = true;
    // A failed read is a Bluetooth event too.
    const handleCompletion = (): void => {
      this.onWake();
      this.isReadPending = false;
      // A read that takes no time would loop without yielding.
      if (this.clock.now() !== startMs) {
        this.startRead();
      }
    };
    this.connection
      .read(this.characteristic)
      .then(handleCompletion, handleCompletion);
  }

  close(): void {
    this.characteristic = undefined;
    this.unsubscribe();
  }
}
