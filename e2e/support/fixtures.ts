import { resolve } from 'node:path';
import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { startTestServer, type TestServer, type TestServerOptions } from '../../apps/server/test/test-server.ts';
import { phoneOf, type Phone } from './phone.ts';

export { expect };
export { expectAccessible, expectTheme, screenshot } from './inspect.ts';
export type { Phone };

const WEB_ROOT = resolve(process.env.WEB_ROOT ?? resolve(import.meta.dirname, '../../apps/mobile/dist'));

interface Fixtures {
  /** `test.use({ serverOptions: { worker: true } })` runs the real worker and engine too. */
  serverOptions: Omit<TestServerOptions, 'webRoot'>;
  /** The real server, with a database and a clock of this test's own. */
  server: TestServer;
  /** The device that `page` belongs to. */
  phone: Phone;
  /** Another device, for a second user or the same one. */
  newPhone: (options?: BrowserContextOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ ...serverOptions, webRoot: WEB_ROOT });
    await use(server);
    await server.stop();
  },

  // The server is named first so that it outlives the page.
  phone: async ({ server, page }, use) => {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await use(phoneOf(page, server));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },

  newPhone: async ({ server, browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return phoneOf(await context.newPage(), server);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
