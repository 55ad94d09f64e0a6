import type {AppLifecycle} from '../services/AppLifecycle';
import type {BleConnection, BleTransport} from '../services/BleTransport';
import type {Clock} from '../services/Clock';
import {DeviceChannel, type ChannelOptions} from './DeviceChannel';
import {
  UnsupportedDeviceError,
  type ConnectionTarget,
  type DeviceConnector,
} from './DeviceConnector';
import type {DeviceLink} from './DeviceLink';
import {FrameLog} from './FrameLog';
import {GuardedLink} from './GuardedLink';
import type {Protocol} from './Protocol';
import {PROTOCOLS} from './protocols';

export function createDeviceConnector(
  transport: BleTransport,
  clock: Clock,
  lifecycle: AppLifecycle,
): DeviceConnector {
  const frameLogs = new Map<string, FrameLog>();
  /** Remembered, because only some of a machine's packets state its kind. */
  const otherMachineIds = new Set<string>();

  function getFrameLog(bleId: string): FrameLog {
    const frameLog = frameLogs.get(bleId) ?? new FrameLog(clock);
    frameLogs.set(bleId, frameLog);
    return frameLog;
  }

  return {
    onBluetoothState: listener => transport.onState(listener),

    scan: (onDevice, onError) =>
      transport.scan(advertisement => {
        const {bleId, name, rssi} = advertisement;
        if (PROTOCOLS.some(each => each.isOtherMachine?.(advertisement))) {
          otherMachineIds.add(bleId);
        }
        const type = PROTOCOLS.map(protocol =>
          protocol.matchAdvertisement(advertisement),
        ).find(Boolean);
        if (type && !otherMachineIds.has(bleId)) {
          onDevice({bleId, advertisedName: name, type, rssi});
        }
      }, onError),

    async connect(target, signal) {
      if (!target.protocol && otherMachineIds.has(target.bleId)) {
        throw new UnsupportedDeviceError('the device is not a treadmill');
      }
      const connection = await transport.connect(target.bleId, signal);
      try {
        const frameLog = getFrameLog(target.bleId);
        return await openLink(connection, target, signal, {
          clock,
          lifecycle,
          frameLog,
        });
      } catch (error) {
        await Promise.allSettled([connection.close()]);
        throw error;
      }
    },

    exportFrameLog: bleId => getFrameLog(bleId).serialize(),
  };
}

/** A saved device keeps its protocol: an early service table can be incomplete. */
function selectProtocol(
  connection: BleConnection,
  target: ConnectionTarget,
): Protocol {
  const protocol = PROTOCOLS.find(
    ({name, matchServices}) =>
      name === (target.protocol ?? name) &&
      matchServices(target.advertisedName, connection.characteristics),
  );
  if (protocol) {
    return protocol;
  }
  throw target.protocol
    ? new Error(`the services do not match saved protocol ${target.protocol}`)
    : new UnsupportedDeviceError('the services match no protocol');
}

async function openLink(
  connection: BleConnection,
  target: ConnectionTarget,
  signal: AbortSignal,
  options: ChannelOptions,
): Promise<DeviceLink> {
  const {writeIntervalMs, openDriver} = selectProtocol(connection, target);
  const channel = new DeviceChannel(connection, options, writeIntervalMs);
  connection.onDisconnect(() => channel.close());
  try {
    const driver = await runUntilInterrupted(connection, signal, () =>
      openDriver(channel, target),
    );
    channel.finishSetup();
    options.frameLog.description = driver.description;
    return new GuardedLink(connection, channel, driver);
  } catch (error) {
    channel.close();
    throw error;
  }
}

/** Rejects as soon as `signal` aborts or the connection is lost. */
function runUntilInterrupted<Result>(
  connection: BleConnection,
  signal: AbortSignal,
  run: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('connection aborted'));
    if (signal.aborted) {
      handleAbort();
      return;
    }
    signal.addEventListener('abort', handleAbort);
    connection.onDisconnect(() =>
      reject(new Error('connection lost during the handshake')),
    );
    run()
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
