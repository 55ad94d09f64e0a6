import {
  UnsupportedDeviceError,
  type DiscoveredDevice,
} from '../../devices/DeviceConnector';
import type {DeviceLink} from '../../devices/DeviceLink';
import {deviceNameSchema, type Device} from '../../domain/device';
import {fitPresets} from '../../domain/speed';
import type {Unsubscribe} from '../../domain/subscription';
import {
  resetScan,
  selectActiveDevice,
  setPairing,
} from '../../store/devicesSlice';
import type {TaskContext} from '../TaskContext';
import {waitUntilLinkIsFree} from '../workout/waitUntilSessionEnds';
import {DeviceConnection} from './DeviceConnection';
import {DeviceScanner} from './DeviceScanner';
import {openLink} from './openLink';
import {SavedDevices} from './SavedDevices';

/**
 * Finds, saves and connects to devices. Pairing, switching and removal wait
 * until the session and its Stop are over. An edit rejects when its write fails.
 */
export class DeviceTask {
  private readonly savedDevices: SavedDevices;
  private readonly connection: DeviceConnection;
  private readonly scanner: DeviceScanner;
  private pairingAttempt: AbortController | null = null;

  constructor(private readonly context: TaskContext) {
    this.savedDevices = new SavedDevices(context);
    this.connection = new DeviceConnection(context, this.savedDevices);
    this.scanner = new DeviceScanner(context);
  }

  /** Reads the saved devices and begins to connect to the last used one. */
  async load(): Promise<void> {
    await this.savedDevices.load();
    this.connection.restart();
  }

  /** Requests the permission and scans. The store's scan phase has the result. */
  startScan(): Promise<void> {
    return this.scanner.start();
  }

  /** Ends the scan and any pairing attempt, and forgets their results. */
  cancelScan(): void {
    const attempt = this.pairingAttempt;
    this.pairingAttempt = null;
    attempt?.abort();
    this.scanner.stop('idle');
    this.context.store.dispatch(resetScan());
    if (attempt) {
      this.restoreConnection();
    }
  }

  /**
   * Connects to a found device and saves it as the active one. Resolves to null
   * on failure, which the store's pairing state describes.
   */
  async pair(found: DiscoveredDevice): Promise<Device | null> {
    if (this.pairingAttempt) {
      return null;
    }
    const {store, services} = this.context;
    const attempt = new AbortController();
    this.pairingAttempt = attempt;
    this.scanner.stop('finished');
    store.dispatch(setPairing({device: found, phase: 'connecting'}));
    try {
      const device = await this.connectAndSave(found, attempt);
      this.pairingAttempt = null;
      store.dispatch(setPairing(null));
      return device;
    } catch (error) {
      if (this.pairingAttempt === attempt) {
        this.pairingAttempt = null;
        const phase =
          error instanceof UnsupportedDeviceError ? 'unsupported' : 'failed';
        services.crashReporter.recordError('bluetooth', error);
        store.dispatch(setPairing({device: found, phase}));
        this.restoreConnection();
      }
      return null;
    }
  }

  async switchDevice(id: string): Promise<void> {
    await this.changeActiveDevice(() => this.savedDevices.activate(id));
  }

  async removeDevice(id: string): Promise<void> {
    await this.changeActiveDevice(() => this.savedDevices.remove(id));
  }

  /** Rejects a `name` that fails `deviceNameSchema`. */
  async renameDevice(id: string, name: string): Promise<void> {
    const validName = deviceNameSchema.parse(name);
    await this.savedDevices.edit(id, device => ({...device, name: validName}));
  }

  async storePreset(
    id: string,
    presetIndex: number,
    speedKmh: number,
  ): Promise<void> {
    await this.savedDevices.edit(id, device => ({
      ...device,
      presetSpeedsKmh: fitPresets(
        device.presetSpeedsKmh.map((presetKmh, index) =>
          index === presetIndex ? speedKmh : presetKmh,
        ),
        device,
      ),
    }));
  }

  /** Records what a speed check showed. A new unit applies to the next link. */
  recordTargetUnit(
    id: string,
    result: Pick<Device, 'targetUnit' | 'isTargetUnitVerified'>,
  ): void {
    this.savedDevices.record(id, device => ({...device, ...result}));
  }

  /** Closes the link, if there is one, and connects again at once. */
  reconnect(): void {
    if (this.connection.isEnabled) {
      this.connection.restart();
    }
  }

  /** Reports each new link to the active device, and null when it ends. */
  onLinkChange(listener: (link: DeviceLink | null) => void): Unsubscribe {
    return this.connection.linkChanges.subscribe(listener);
  }

  private async connectAndSave(
    found: DiscoveredDevice,
    attempt: AbortController,
  ): Promise<Device> {
    const {store, services} = this.context;
    await waitUntilLinkIsFree(store);
    if (attempt.signal.aborted) {
      throw new Error('pairing was cancelled during a session');
    }
    await this.connection.disable();
    const known = this.savedDevices.findByBleId(found.bleId);
    const link = await openLink(services, known ?? found, attempt);
    const unsubscribe = link.onDisconnect(() => attempt.abort());
    try {
      const device = await this.savedDevices.add(found, link.description);
      if (attempt.signal.aborted) {
        await link.close();
        this.connection.restart();
      } else {
        this.connection.adopt(device.id, link);
      }
      return device;
    } catch (error) {
      await link.close();
      throw error;
    } finally {
      unsubscribe();
    }
  }

  /** Reconnects to the active device if the pairing disabled its connection. */
  private restoreConnection(): void {
    if (!this.connection.isEnabled) {
      this.connection.restart();
    }
  }

  private async changeActiveDevice(change: () => Promise<void>): Promise<void> {
    const {store} = this.context;
    await waitUntilLinkIsFree(store);
    const previousId = selectActiveDevice(store.getState())?.id;
    await change();
    if (selectActiveDevice(store.getState())?.id !== previousId) {
      this.reconnect();
    }
  }
}
