import {createStandIns} from '../../dev/standIns/createStandIns';
import type {MemoryKeyValueStore} from '../../dev/standIns/MemoryKeyValueStore';
import type {SimulatedClock} from '../../dev/standIns/SimulatedClock';
import {SuspendableClock} from '../../dev/standIns/SuspendableClock';
import type {DeviceConnector} from '../../src/devices/DeviceConnector';
import type {DeviceLink} from '../../src/devices/DeviceLink';
import type {DeviceCommand, DeviceDescription} from '../../src/domain/device';
import {createRuntime, type Runtime} from '../../src/runtime';
import type {Clock} from '../../src/services/Clock';
import type {KeyValueStore} from '../../src/services/KeyValueStore';
import {selectActiveDevice} from '../../src/store/devicesSlice';
import {readAllWorkouts} from '../../src/tasks/export/workoutTransfer';
import {FakeServer} from '../fakeServer/FakeServer';
import {createTestClock} from './createTestClock';
import {FakeDeviceConnector, toDiscoveredDevice} from './FakeDeviceConnector';

/** A phone that runs the app's tasks without screens, and can terminate them. */
export class TaskPhone {
  readonly standIns = createStandIns();
  readonly server;
  /** Every command that the tasks gave to a link, across launches. */
  readonly sentCommands: DeviceCommand[] = [];
  /** The app is terminated instead of the storage write after this many. */
  remainingWriteCount = Infinity;
  runtime!: Runtime;
  appClock!: SuspendableClock;
  private process = {isAlive: false, releases: [] as Array<() => unknown>};

  constructor(
    readonly clock: SimulatedClock,
    private readonly createConnector: (appClock: Clock) => DeviceConnector,
  ) {
    this.server = new FakeServer(clock);
  }

  get isAlive() {
    return this.process.isAlive;
  }

  get workout() {
    return this.runtime.tasks.workout;
  }

  get devices() {
    return this.runtime.tasks.devices;
  }

  get account() {
    return this.runtime.tasks.account;
  }

  get state() {
    return this.runtime.store.getState();
  }

  /** The session slice. */
  get live() {
    return this.state.session;
  }

  get activeDevice() {
    return selectActiveDevice(this.state)!;
  }

  get toasts() {
    return this.state.toasts.map(toast => toast.message);
  }

  async launch() {
    this.process = {isAlive: true, releases: []};
    this.appClock = new SuspendableClock(this.clock);
    this.runtime = createRuntime({
      ...this.standIns,
      clock: this.appClock,
      connector: this.trackLinks(this.createConnector(this.appClock)),
      storage: this.guardStorage(this.standIns.storage),
      serverUrl: 'https://treadle.test',
      httpAdapter: this.server.adapter,
    });
    await this.advanceSec(0);
  }

  /** From now on the app's timers, storage calls and links never complete. */
  terminate() {
    this.process.isAlive = false;
    this.remainingWriteCount = Infinity;
    this.appClock.suspend();
    this.process.releases.forEach(release => release());
  }

  async relaunch() {
    this.terminate();
    await this.launch();
  }

  advanceSec(durationSec: number) {
    return this.clock.advance(durationSec * 1000);
  }

  /** Advances in steps of 100 ms, and throws after `timeoutSec`. */
  async waitUntil(isDone: () => boolean, timeoutSec = 30) {
    const endMs = this.clock.now() + timeoutSec * 1000;
    while (!isDone()) {
      if (this.clock.now() >= endMs) {
        throw new Error(`${isDone} is still false after ${timeoutSec} s`);
      }
      await this.clock.advance(100);
    }
  }

  /** Skips the gradual speed increase that a new device goes through. */
  markTargetUnitVerified() {
    const {id, targetUnit} = this.activeDevice;
    this.devices.recordTargetUnit(id, {targetUnit, isTargetUnitVerified: true});
  }

  /** The current user's workouts, oldest first, once pending saves are done. */
  async listWorkouts(userId = this.state.account.profile!.id) {
    await this.advanceSec(0);
    return readAllWorkouts(this.runtime.workouts, userId);
  }

  private trackLinks(connector: DeviceConnector): DeviceConnector {
    const {process, sentCommands} = this;
    const logCommands = (link: DeviceLink) => {
      const send = link.send.bind(link);
      link.send = command => {
        sentCommands.push(command);
        send(command);
      };
    };
    return {
      onBluetoothState: listener => connector.onBluetoothState(listener),
      scan: (onDevice, onError) => connector.scan(onDevice, onError),
      exportFrameLog: bleId => connector.exportFrameLog(bleId),
      async connect(target, signal) {
        if (!process.isAlive) {
          return new Promise<never>(() => {});
        }
        const attempt = new AbortController();
        signal.addEventListener('abort', () => attempt.abort());
        process.releases.push(() => attempt.abort());
        const link = await connector.connect(target, attempt.signal);
        process.releases.push(() => link.close());
        logCommands(link);
        return link;
      },
    };
  }

  private guardStorage(storage: MemoryKeyValueStore): KeyValueStore {
    const {process} = this;
    const read = <Result>(action: () => Promise<Result>) =>
      process.isAlive ? action() : new Promise<never>(() => {});
    const write = (action: () => Promise<void>) => {
      if (process.isAlive && this.remainingWriteCount-- <= 0) {
        this.terminate();
      }
      return read(action);
    };
    return {
      getMany: keys => read(() => storage.getMany(keys)),
      getAllKeys: () => read(() => storage.getAllKeys()),
      setMany: entries => write(() => storage.setMany(entries)),
      removeMany: keys => write(() => storage.removeMany(keys)),
    };
  }
}

/** A guest's phone with no saved device. */
export async function launchFakePhone() {
  const clock = createTestClock();
  const connector = new FakeDeviceConnector(clock);
  const phone = new TaskPhone(clock, () => connector);
  await phone.launch();
  await phone.account.continueAsGuest();
  return {phone, connector};
}

/** A guest's phone, connected to a fake device whose target unit is verified. */
export async function connectFakeDevice(
  description?: Partial<DeviceDescription>,
) {
  const {phone, connector} = await launchFakePhone();
  const device = connector.addDevice(description);
  await phone.devices.pair(toDiscoveredDevice(device));
  phone.markTargetUnitVerified();
  await phone.advanceSec(1);
  return {phone, connector, device};
}

/** As `connectFakeDevice`, after `durationSec` of a Manual walk at `speedKmh`. */
export async function walkOnFakePad(durationSec: number, speedKmh = 3.6) {
  const fixture = await connectFakeDevice();
  fixture.phone.workout.startWalk();
  fixture.phone.workout.setSpeed(speedKmh);
  await fixture.phone.advanceSec(durationSec);
  return fixture;
}
