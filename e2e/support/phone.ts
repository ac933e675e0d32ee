import type { Page, Route } from '@playwright/test';
import type { TestServer, TestUser } from '../../apps/server/test/test-server.ts';

export type Phone = ReturnType<typeof phoneOf>;

const isApiCall = (url: URL) => !url.pathname.startsWith('/app/');
const refuse = (route: Route) => route.abort('connectionrefused');

/** One device: a page with its own storage, and the things that happen to a phone. */
export function phoneOf(page: Page, server: TestServer) {
  const context = page.context();
  const open = (path = '/') => page.goto(`${server.url}/app${path}`);

  return {
    page,
    open,

    /** Opens the app as if `user` had signed in on this device, in a session of its own. */
    async signIn(user: TestUser, path = '/') {
      const tokens = (await server.guest.post('/auth/signin', { email: user.email, password: user.password })).body;
      const profile = (await user.get('/me')).body;
      await page.goto(`${server.url}/health`);
      await page.evaluate((entries) => Object.assign(localStorage, entries), {
        tokens: JSON.stringify(tokens),
        [`user/${profile.authSubject}/profile`]: JSON.stringify(profile),
      });
      await open(path);
    },

    /** Airplane mode. A browser cannot load the app at all then, so restart under `cutServer` instead. */
    setOffline: (offline: boolean) => context.setOffline(offline),

    /** The network is up and the app still loads, but no HTTP call reaches the server. */
    cutServer: () => context.route(isApiCall, refuse),
    restoreServer: () => context.unroute(isApiCall, refuse),

    /** Waits until the stored cache holds `text`: it is written a moment after an answer arrives. */
    waitForCache: (text: string) =>
      page.waitForFunction(
        (wanted) =>
          Object.entries(localStorage).some(([key, value]) => key.endsWith('/cache') && value.includes(wanted)),
        text,
        { polling: 100 },
      ),

    restart: () => page.reload(),

    /** Moves the server's clock and this device's together. Both run on from there. */
    async setTime(instant: Date | string) {
      server.clock.set(instant);
      await page.clock.setSystemTime(instant);
    },
  };
}
