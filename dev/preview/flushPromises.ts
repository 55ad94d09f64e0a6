const {port1, port2} = new MessageChannel();

/**
 * Resolves in a later task, without the minimum delay of a timer. Await each
 * call before the next: one channel serves the million calls of a 12-hour walk.
 */
export function flushPromises(): Promise<unknown> {
  return new Promise(resolve => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}
