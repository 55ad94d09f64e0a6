import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls `/readyz`. Rejects when `signal` aborts. */
export async function waitUntilServerIsReady(
  serverUrl: string,
  signal: AbortSignal,
): Promise<void> {
  const isReady = (): Promise<boolean> =>
    fetch(`${serverUrl}/readyz`, {signal}).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {signal});
  }
}
