import type {DeviceLink} from '../../src/devices/DeviceLink';
import type {
  DeviceCommand,
  DeviceDescription,
  DeviceStatus,
} from '../../src/domain/device';
import {createEmitter, type Unsubscribe} from '../../src/domain/subscription';
import type {FakeDevice} from './FakeDevice';

/** One connection to a `FakeDevice`. Commands arrive at once. */
export class FakeDeviceLink implements DeviceLink {
  readonly writeIntervalMs = 0;
  isOpen = true;
  private readonly statuses = createEmitter<DeviceStatus>();
  private readonly disconnections = createEmitter();
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly device: FakeDevice,
    readonly description: DeviceDescription,
  ) {
    this.subscriptions = [
      device.statuses.subscribe(this.statuses.emit),
      device.disconnections.subscribe(() => {
        void this.close();
        this.disconnections.emit();
      }),
    ];
  }

  send(command: DeviceCommand) {
    if (this.isOpen) {
      this.device.receiveCommand(command);
    }
  }

  onStatus(listener: (status: DeviceStatus) => void) {
    return this.statuses.subscribe(listener);
  }

  onDisconnect(listener: () => void) {
    return this.disconnections.subscribe(listener);
  }

  async close() {
    this.isOpen = false;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }
}
