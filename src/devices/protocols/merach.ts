import type {DeviceChannel} from '../DeviceChannel';

export const MERACH_UNLOCK_UUID = '59554c55-0000-6666-8888-4d4552414348';
const UNLOCK_FRAME = Uint8Array.of(0xaa, 0x01, 0x00, 0x01, 0x55);
const UNLOCK_INTERVAL_MS = 30000;

/** Merach pads, on FTMS and on FitShow, expect this frame every 30 s. */
export async function startMerachUnlock(channel: DeviceChannel): Promise<void> {
  const characteristic = channel.characteristics.find(
    ({uuid}) => uuid === MERACH_UNLOCK_UUID,
  );
  if (!characteristic) {
    return;
  }
  let lastWriteMs = channel.clock.now();
  const write = (): Promise<void> => {
    lastWriteMs = channel.clock.now();
    return channel.write(characteristic, UNLOCK_FRAME);
  };
  await channel.runInSlot(write);
  channel.onStatus(() => {
    if (channel.clock.now() - lastWriteMs >= UNLOCK_INTERVAL_MS) {
      channel.queue.enqueue({key: 'merachUnlock', write});
    }
  });
}
