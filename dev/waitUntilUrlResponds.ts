import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls `url` until it responds with a 2xx status. Rejects when `signal` aborts. */
export async function waitUntilUrlResponds(
  url: string,
  signal: AbortSignal,
): Promise<void> {
  const isReady = (): Promise<boolean> =>
    fetch(url, {signal}).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {signal});
  }
}
