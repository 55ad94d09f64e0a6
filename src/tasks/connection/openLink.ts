import type {ConnectionTarget} from '../../devices/DeviceConnector';
import type {DeviceLink} from '../../devices/DeviceLink';
import type {Device} from '../../domain/device';
import type {Services} from '../../services/Services';

const CONNECTION_TIMEOUT_MS = 20_000;

export function toConnectionTarget(device: Device): ConnectionTarget {
  const {bleId, advertisedName, protocol, targetUnit} = device;
  // Only mph is forced. Forcing km/h on a console that was since switched to
  // miles would run its belt 1.6 times too fast.
  return targetUnit === 'mph'
    ? {bleId, advertisedName, protocol, targetUnit}
    : {bleId, advertisedName, protocol};
}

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
