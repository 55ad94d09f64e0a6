import type {DeviceModelId} from '../../dev/simulator/catalogue';
import type {Quirks} from '../../dev/simulator/Quirks';
import {SimulatedBleTransport} from '../../dev/simulator/SimulatedBleTransport';
import {createDeviceConnector} from '../../src/devices/createDeviceConnector';
import {createTestClock} from '../support/createTestClock';
import {TaskPhone} from '../support/TaskPhone';

/** One pad of each protocol. */
export const PROTOCOL_PAD_IDS: DeviceModelId[] = [
  'fullPad',
  'ftmsPad',
  'speraxP3Max',
  'walkingPadA1',
  'fitshowPad',
];

interface Options {
  quirks?: Partial<Quirks>;
  startTime?: Date;
  isTargetUnitVerified?: boolean;
}

/** A transport whose notifications can be held back, as for a suspended app. */
class QueueingTransport extends SimulatedBleTransport {
  /** While set, notifications are appended to it instead of being delivered. */
  heldNotifications: Array<() => void> | null = null;

  async connect(bleId: string, signal: AbortSignal) {
    const connection = await super.connect(bleId, signal);
    const subscribe = connection.subscribe.bind(connection);
    connection.subscribe = (characteristic, listener) =>
      subscribe(characteristic, value =>
        this.heldNotifications
          ? this.heldNotifications.push(() => listener(value))
          : listener(value),
      );
    return connection;
  }
}

/** A guest's phone, connected to a simulated device through the real protocol. */
export async function connectSimulatedDevice(
  modelId: DeviceModelId,
  {quirks = {}, startTime, isTargetUnitVerified = true}: Options = {},
) {
  const clock = createTestClock(startTime);
  const transport = new QueueingTransport(clock, [modelId]);
  const pad = transport.getDevice(modelId);
  pad.overrideQuirks(quirks);
  const phone: TaskPhone = new TaskPhone(clock, appClock =>
    createDeviceConnector(transport, appClock, phone.standIns.lifecycle),
  );
  await phone.launch();
  await phone.account.continueAsGuest();
  await phone.devices.startScan();
  await phone.waitUntil(() => phone.state.devices.foundDevices.length > 0);
  void phone.devices.pair(phone.state.devices.foundDevices[0]!);
  await phone.waitUntil(() => phone.state.devices.connection === 'connected');
  if (isTargetUnitVerified) {
    phone.markTargetUnitVerified();
  }
  await phone.advanceSec(2);

  return {
    phone,
    pad,
    transport,
    /** Starts the belt by its remote, and returns as the countdown ends. */
    async startByRemote(speedKmh: number) {
      pad.remote.start(speedKmh);
      await phone.advanceSec(pad.quirks.countdownSec);
    },
    /** Stops the belt by its remote, and returns once the app shows the pause. */
    async stopByRemote(button: 'stop' | 'pause' = 'stop') {
      pad.remote[button]();
      await phone.waitUntil(() => phone.live.current?.phase === 'paused');
    },
    /** The commands with one of `names` that reached the pad. */
    listCommands(...names: string[]) {
      return pad.commandLog.filter(({cmd}) => names.includes(cmd));
    },
  };
}
