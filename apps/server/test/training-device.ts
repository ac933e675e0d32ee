import type { TokenPair } from '@shot-analysis/core';
import { getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createApiClient } from '../../mobile/services/api/client.ts';
import type { LogStorage } from '../../mobile/services/training/log-storage.ts';
import { openTrainingLog } from '../../mobile/services/training/training-log.ts';
import { succeeded } from './api-client.ts';
import type { TestServer, TestUser } from './test-server.ts';

/** Stands between the app and the server. `deliver` makes the real request, and may be called any number of times. */
export type Network = (
  deliver: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export const goodNetwork: Network = (deliver) => deliver();
export const noNetwork: Network = () => Promise.reject(new Error('no network'));

export type Device = Awaited<ReturnType<typeof createDevice>>;
export type RunningApp = Awaited<ReturnType<Device['launch']>>;

/** A phone's disk, clock and network, on which the app's own API client and training queue run. */
export async function createDevice(server: TestServer, user: TestUser, clockErrorMs = 0) {
  const disk = new Map<string, string>();
  let tokens: TokenPair | null = null;

  async function launch() {
    let stepsToLive = Infinity;
    /** Once the app is killed, nothing that it tries reaches the disk or the network. */
    async function step<Result>(act: () => Result): Promise<Awaited<Result>> {
      if (--stepsToLive < 0) throw new Error('killed');
      return await act();
    }
    const used = () => [...disk.values()].reduce((sum, value) => sum + value.length, 0);
    const storage: LogStorage = {
      getItem: (key) => step(() => disk.get(key) ?? null),
      setItem: (key, value) =>
        step(() => {
          if (used() - (disk.get(key)?.length ?? 0) + value.length > device.quota) throw new Error('quota exceeded');
          disk.set(key, value);
        }),
      removeItem: (key) => step(() => void disk.delete(key)),
      listKeys: (prefix) => step(() => [...disk.keys()].filter((key) => key.startsWith(prefix))),
    };
    const api = createApiClient({
      baseUrl: server.url,
      tokens: { load: async () => tokens, save: (fresh) => step(() => void (tokens = fresh)) },
      adapter: (request) => step(() => device.network(() => getAdapter('fetch')(request), request)),
    });
    const log = await openTrainingLog({
      request: api.request,
      storage,
      now: () => server.clock.now().getTime() + device.clockErrorMs,
      newId: () => crypto.randomUUID(),
      timeZone: () => 'UTC',
      onChange() {},
    });
    return {
      ...log,
      entries: () => log.view().entries,
      /** Lets this many more storage calls and requests through. */
      killAfter: (steps: number) => void (stepsToLive = Math.min(stepsToLive, steps)),
    };
  }

  const device = {
    disk,
    clockErrorMs,
    network: goodNetwork,
    quota: Infinity,
    /** Starts the app. Two that run at once are two browser tabs. */
    launch,
    isSignedIn: () => tokens !== null,
    async signIn(password = user.password) {
      tokens = await succeeded(server.guest.post('/auth/signin', { email: user.email, password }));
    },
  };
  await device.signIn();
  return device;
}

/** Every entry that the server holds, through the paged list. */
export async function entriesOnServer(user: TestUser) {
  const entries = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await succeeded(user.get(`/training-entries?limit=200&cursor=${cursor}`));
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  return entries;
}
