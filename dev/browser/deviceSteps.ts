import type {DeviceModelId} from '../simulator/catalogue';
import type {Phone} from './Phone';

/** Longer than any simulated countdown. */
const COUNTDOWN_MS = 5000;

export async function setPowered(
  phone: Phone,
  modelId: DeviceModelId,
  isPowered: boolean,
): Promise<void> {
  await phone.page.evaluate(
    ([id, value]) => window.preview.bluetooth.getDevice(id).setPowered(value),
    [modelId, isPowered] as const,
  );
}

/** Adds the simulated device from an empty Home, and returns to Home. */
export async function pairDevice(phone: Phone, name: RegExp): Promise<void> {
  await phone.tap('Add a device');
  await phone.tap(name);
  await phone.getText(/is ready to use/).waitFor();
  await phone.tap('Dismiss');
}

/** Taps Start on the control screen and waits until `statusLabel` shows. */
export async function startSession(
  phone: Phone,
  statusLabel = 'Walking',
): Promise<void> {
  await phone.tap('Start');
  await phone.skip(COUNTDOWN_MS);
  await phone.getText(statusLabel).waitFor();
}

export async function tapRepeatedly(
  phone: Phone,
  name: string,
  tapCount: number,
): Promise<void> {
  for (let index = 0; index < tapCount; index++) {
    await phone.tap(name);
  }
}
