import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import type {DiscoveredDevice} from '../../devices/DeviceConnector';
import {
  deviceSchema,
  MAX_DEVICE_NAME_LENGTH,
  type Device,
  type DeviceDescription,
} from '../../domain/device';
import {createDefaultPresets, fitPresets} from '../../domain/speed';
import {keepValidItems, RepairableValue} from '../../storage/RepairableValue';
import {setSavedDevices, type SavedDeviceList} from '../../store/devicesSlice';
import type {TaskContext} from '../TaskContext';

type ListTransform = (list: SavedDeviceList) => SavedDeviceList;

const listSchema = z.object({
  saved: z.array(deviceSchema),
  activeDeviceId: z.string().nullable(),
});

const recoverySchema = z
  .object({saved: keepValidItems(deviceSchema)})
  .transform(({saved}) => ({saved, activeDeviceId: saved.at(-1)?.id ?? null}));

/** Keeps the saved devices in storage and in the store. */
export class SavedDevices {
  private readonly stored: RepairableValue<SavedDeviceList>;

  constructor(private readonly context: TaskContext) {
    this.stored = new RepairableValue<SavedDeviceList>(context.services, {
      key: 'devices',
      schema: listSchema,
      recoverySchema,
      defaultValue: {saved: [], activeDeviceId: null},
    });
  }

  async load(): Promise<void> {
    this.context.store.dispatch(setSavedDevices(await this.stored.read()));
  }

  /** Applies a user's edit. Rejects, and changes nothing, when the write fails. */
  async edit(id: string, transform: (device: Device) => Device): Promise<void> {
    await this.commit(list => mapDevice(list, id, transform));
  }

  async activate(id: string): Promise<void> {
    await this.commit(list => ({...list, activeDeviceId: id}));
  }

  async remove(id: string): Promise<void> {
    await this.commit(list => {
      const saved = list.saved.filter(device => device.id !== id);
      const activeDeviceId =
        list.activeDeviceId === id
          ? (saved[0]?.id ?? null)
          : list.activeDeviceId;
      return {saved, activeDeviceId};
    });
  }

  /** Applies a fact about a device at once, even if the write then fails. */
  record(id: string, transform: (device: Device) => Device): void {
    const transformList: ListTransform = list => mapDevice(list, id, transform);
    this.apply(transformList);
    this.stored
      .update(transformList)
      .catch(error =>
        this.context.services.crashReporter.recordError('storage', error),
      );
  }

  recordConnection(id: string, description: DeviceDescription): void {
    const now = new Date(this.context.services.clock.now());
    this.record(id, device => ({
      ...device,
      ...description,
      isTargetUnitVerified:
        device.isTargetUnitVerified &&
        device.targetUnit === description.targetUnit,
      presetSpeedsKmh:
        device.presetSpeedsKmh.length > 0
          ? fitPresets(device.presetSpeedsKmh, description)
          : createDefaultPresets(description),
      lastConnectedAt: now.toISOString(),
    }));
  }

  findByBleId(bleId: string): Device | undefined {
    return this.context.store
      .getState()
      .devices.saved.find(device => device.bleId === bleId);
  }

  /** Saves a device as the active one. One that is already saved keeps its id. */
  async add(
    {bleId, advertisedName}: DiscoveredDevice,
    description: DeviceDescription,
  ): Promise<Device> {
    const name = advertisedName || description.model;
    const device = this.findByBleId(bleId) ?? {
      ...description,
      id: createUuid(),
      bleId,
      advertisedName,
      name: name.slice(0, MAX_DEVICE_NAME_LENGTH),
      isTargetUnitVerified: false,
      presetSpeedsKmh: createDefaultPresets(description),
    };
    await this.commit(({saved}) => ({
      saved: [...saved.filter(other => other.bleId !== bleId), device],
      activeDeviceId: device.id,
    }));
    return device;
  }

  private async commit(transform: ListTransform): Promise<void> {
    await this.stored.update(transform);
    this.apply(transform);
  }

  private apply(transform: ListTransform): void {
    const {store} = this.context;
    const {saved, activeDeviceId} = store.getState().devices;
    store.dispatch(setSavedDevices(transform({saved, activeDeviceId})));
  }
}

function mapDevice(
  list: SavedDeviceList,
  id: string,
  transform: (device: Device) => Device,
): SavedDeviceList {
  const saved = list.saved.map(device =>
    device.id === id ? transform(device) : device,
  );
  return {...list, saved};
}
