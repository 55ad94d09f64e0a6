import {createRuntime} from '../../src/runtime';
import {createFakeServices} from './createFakeServices';
import {toDiscoveredDevice} from './FakeDeviceConnector';

export const MINUTE_MS = 60_000;

/** Runs the app's tasks on `phone` as a guest, with no screen mounted. */
export async function launchRuntime(phone = createFakeServices()) {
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
