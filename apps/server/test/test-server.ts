import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSession } from '../src/accounts/sessions.ts';
import { startHousekeeping } from '../src/background/housekeeping.ts';
import { startWorker } from '../src/background/worker.ts';
import { buildApi } from '../src/http/build-api.ts';
import { readConfig } from '../src/platform/config.ts';
import { transact } from '../src/platform/database.ts';
import type { Log } from '../src/platform/log.ts';
import { openServices } from '../src/platform/services.ts';
import { apiClient, signUpThrough } from './api-client.ts';
import { createTestDatabase } from './shared-cluster.ts';
import { createTestClock } from './test-clock.ts';

export interface TestServerOptions {
  webRoot?: string;
  /** Whether to run the real worker and engine too, in this process. */
  worker?: boolean;
  env?: Record<string, string>;
  log?: Log;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;

/** The real API on a free loopback port, with a database of its own and a clock that the test can move. */
export async function startTestServer({ webRoot, worker, env, log }: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'shot-analysis-test-'));
  const settings = { DATABASE_URL: database.url, DATA_DIR: dataDir, TEST_PURCHASES: 'true', LOG_LEVEL: 'error' };
  const clock = createTestClock();
  const services = await openServices(readConfig({ ...settings, ...env }), { clock, log });
  const api = await buildApi(services, webRoot ?? import.meta.dirname);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  const background = worker && { runner: await startWorker(services), stopChores: startHousekeeping(services) };

  return {
    url,
    api,
    clock,
    services,
    guest: apiClient(url),
    /** A new, onboarded user whose client stays signed in however far the clock moves. */
    signUp: (profile: Record<string, unknown> = {}) =>
      signUpThrough(url, profile, {
        now: clock.now,
        renew: (userId) => transact(services.db, (tx) => startSession(services, tx, userId)),
      }),
    async stop() {
      const closed = api.close();
      api.server.closeAllConnections();
      await closed;
      if (background) await Promise.all([background.runner.stop(), background.stopChores()]);
      await services.close();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
