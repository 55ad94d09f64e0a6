import type {ConnectionTarget} from '../../devices/DeviceConnector';
import type {DeviceLink} from '../../devices/DeviceLink';
import type {Services} from '../../services/Services';

const CONNECTION_TIMEOUT_MS = 20_000;

/** One connection attempt. A timeout aborts `controller`, and so can the caller. */
export async function openLink(
  {clock, connector}: Services,
  target: ConnectionTarget,
  controller: AbortController,
): Promise<DeviceLink> {
  const cancelTimeout = clock.setTimeout(
    () => controller.abort(),
    CONNECTION_TIMEOUT_MS,
  );
  try {
    const link = await connector.connect(target, controller.signal);
    if (controller.signal.aborted) {
      await link.close();
      throw new Error('connection attempt was aborted as it completed');
    }
    return link;
  } finally {
    cancelTimeout();
  }
}
