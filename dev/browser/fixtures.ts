import {test as base, expect} from '@playwright/test';
import {Phone} from './Phone';
import {startServer} from './startServer';

const SERVER_START_TIMEOUT_MS = 10 * 60_000;

interface TestFixtures {
  phone: Phone;
  /** Has its own storage. */
  secondPhone: Phone;
}

interface WorkerFixtures {
  /** The real server. It starts with the first test that uses it. */
  serverUrl: string;
}

/** A test fails when a phone logs an error or a warning. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverUrl: [
    async ({}, provide) => {
      const server = await startServer(
        new URL(String(process.env.PREVIEW_URL)).origin,
      );
      await provide(server.url);
      await server.stop();
    },
    {scope: 'worker', timeout: SERVER_START_TIMEOUT_MS},
  ],
  phone: async ({page}, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.problems).toEqual([]);
  },
  secondPhone: async ({browser}, provide) => {
    const phone = new Phone(await browser.newPage());
    await provide(phone);
    await phone.page.close();
    expect(phone.problems).toEqual([]);
  },
});

export {expect};
