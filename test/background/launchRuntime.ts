import {createStandIns} from '../../dev/standIns/createStandIns';
import {createRuntime} from '../../src/runtime';
import {FakeServer} from '../fakeServer/FakeServer';
import {createTestClock} from '../support/createTestClock';
import {
  FakeDeviceConnector,
  toDiscoveredDevice,
} from '../support/FakeDeviceConnector';

export const MINUTE_MS = 60_000;

export function createPhone() {
  const clock = createTestClock();
  return {
    ...createStandIns(),
    clock,
    connector: new FakeDeviceConnector(clock),
    httpAdapter: new FakeServer(clock).adapter,
    serverUrl: 'https://treadle.test',
  };
}

/** Runs the app's tasks on `phone` as a guest, with no screen mounted. */
export async function launchRuntime(phone = createPhone()) {
  const runtime = createRuntime(phone);
  const {account, devices, workout} = runtime.tasks;
  const advance = durationMs => phone.clock.advance(durationMs);
  await advance(0);
  await account.continueAsGuest();
  await advance(0);

  async function pair(description = {}) {
    const device = phone.connector.addDevice(description);
    await devices.pair(toDiscoveredDevice(device));
    await advance(1000);
    return device;
  }

  /** Starts a walk at the pad's minimum speed and leaves it running. */
  async function walk(durationMs, mode = 'manual') {
    workout.startWalk(mode);
    await advance(durationMs);
  }

  async function stop() {
    workout.stop();
    await advance(2000);
  }

  return {...runtime, phone, advance, pair, walk, stop};
}
