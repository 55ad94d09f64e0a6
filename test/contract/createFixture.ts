import {DEVICE_MODELS, type DeviceModelId} from '../../dev/simulator/catalogue';
import type {Quirks} from '../../dev/simulator/Quirks';
import {SimulatedBleTransport} from '../../dev/simulator/SimulatedBleTransport';
import {FakeAppLifecycle} from '../../dev/standIns/FakeAppLifecycle';
import {SuspendableClock} from '../../dev/standIns/SuspendableClock';
import {createDeviceConnector} from '../../src/devices/createDeviceConnector';
import type {ConnectionTarget} from '../../src/devices/DeviceConnector';
import {isStationary} from '../../src/devices/MotionControl';
import type {DeviceStatus} from '../../src/domain/device';
import {createTestClock} from '../support/createTestClock';

/** Long enough for the slowest handshake and a first status. */
const CONNECT_MS = 4000;
/** Long enough for the slowest start sequence, countdown and first target. */
export const START_MS = 9000;
/** Long enough for a write, the change of speed and a status. */
export const SETTLE_MS = 6000;

/** The real connector with one powered simulated device. */
export function createFixture(id: DeviceModelId, quirks: Partial<Quirks> = {}) {
  const clock = createTestClock();
  const appClock = new SuspendableClock(clock);
  const transport = new SimulatedBleTransport(clock, [id]);
  const device = transport.getDevice(id);
  const lifecycle = new FakeAppLifecycle();
  const connector = createDeviceConnector(transport, appClock, lifecycle);
  device.overrideQuirks(quirks);

  async function connect(target: Partial<ConnectionTarget> = {}) {
    const controller = new AbortController();
    const connection = connector.connect(
      {bleId: id, advertisedName: device.model.advertisedName, ...target},
      controller.signal,
    );
    const timeout = clock.advance(CONNECT_MS).then(() => controller.abort());
    const [link] = await Promise.all([connection, timeout]);
    return link;
  }

  /** Moves the app to the background and suspends its timers. */
  function suspendApp() {
    lifecycle.setForeground(false);
    appClock.suspend();
  }

  return {clock, transport, device, connector, connect, suspendApp};
}

export async function createConnectedFixture(
  id: DeviceModelId,
  quirks: Partial<Quirks> = {},
  target: Partial<ConnectionTarget> = {},
) {
  const fixture = createFixture(id, quirks);
  const link = await fixture.connect(target);
  const statuses: DeviceStatus[] = [];
  link.onStatus(status => statuses.push(status));
  await fixture.clock.advance(0);

  return {
    ...fixture,
    link,
    statuses,
    getStatus: () => statuses.at(-1),
    getCommandNames: () => fixture.device.commandLog.map(({cmd}) => cmd),
    getSpeedTargets: () =>
      fixture.device.commandLog.flatMap(command =>
        command.cmd === 'setSpeed' ? [command.value] : [],
      ),
    /** Repeats Stop once a second until a status confirms it, as callers do. */
    async stopUntilConfirmed() {
      for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
        const statusCount = statuses.length;
        link.send({cmd: 'stop'});
        await fixture.clock.advance(1000);
        if (statuses.length > statusCount && isStationary(statuses.at(-1))) {
          break;
        }
      }
      await fixture.clock.advance(SETTLE_MS);
    },
  };
}

/** A belt that runs at about `speedKmh`, with an empty command log. */
export async function createRunningFixture(
  id: DeviceModelId,
  quirks: Partial<Quirks> = {},
  speedKmh = 3.22,
) {
  const fixture = await createConnectedFixture(id, quirks);
  fixture.link.send({cmd: 'start'});
  await fixture.clock.advance(START_MS);
  fixture.link.send({cmd: 'setSpeed', value: speedKmh});
  await fixture.clock.advance(SETTLE_MS);
  fixture.device.commandLog.length = 0;
  return fixture;
}

/** One pad of each protocol. */
export const PROTOCOL_PAD_IDS: DeviceModelId[] = [
  'fullPad',
  'ftmsPad',
  'speraxRm01',
  'walkingPadA1',
  'fitshowPad',
];

/** Every supported pad that obeys commands. */
export const PAD_IDS: DeviceModelId[] = DEVICE_MODELS.filter(
  ({type, protocol, quirks}) =>
    type === 'pad' && protocol !== 'unsupported' && !quirks?.ignoresCommands,
).map(({id}) => id);
