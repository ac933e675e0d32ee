import type { TokenPair } from '@shot-analysis/core';
import { standInServer, tokensFor, UNAUTHORIZED, type Answer, type Call } from '@/test-support/stand-in-server';
import { createApiClient } from './client';

const STALE = tokensFor('one', 0);
const FRESH = tokensFor('one', 1);
const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** A client that holds STALE, against a server that takes only FRESH. */
function setUp(refresh: () => Answer | Promise<Answer>, other?: (call: Call) => Answer | Promise<Answer>) {
  const state = { held: STALE as TokenPair | null, calls: [] as Call[], refusals: 0, reachable: true };
  const api = createApiClient({
    baseUrl: 'http://127.0.0.1:9',
    tokens: { load: async () => state.held, save: async (tokens) => void (state.held = tokens) },
    onSessionRefused: () => state.refusals++,
    onReachability: (reachable) => (state.reachable = reachable),
    adapter: standInServer(async (call) => {
      state.calls.push(call);
      if (call.url === '/auth/refresh') return refresh();
      if (other) return other(call);
      if (call.url === '/slow') await pause(30);
      return call.token === FRESH.accessToken ? { status: 200, data: { url: call.url } } : UNAUTHORIZED;
    }),
  });
  return { api, state, refreshes: () => state.calls.filter(({ url }) => url === '/auth/refresh').length };
}

const rotates = () => ({ status: 200, data: FRESH });

test('parallel and late 401s share one refresh', async () => {
  const { api, state, refreshes } = setUp(rotates);
  const paths = ['/a', '/b', '/c', '/slow'];
  expect(await Promise.all(paths.map((path) => api.get(path)))).toEqual(paths.map((url) => ({ url })));
  expect(refreshes()).toBe(1);
  expect(state.held).toEqual(FRESH);
});

test('a refused refresh ends the session, once', async () => {
  const { api, state } = setUp(() => UNAUTHORIZED);
  const outcomes = await Promise.allSettled([api.get('/a'), api.get('/b'), api.get('/slow')]);
  expect(outcomes).toMatchObject(Array(3).fill({ reason: { code: 'signed_out' } }));
  expect(state).toMatchObject({ held: null, refusals: 1 });
});

test.each<[string, () => Answer | Promise<Answer>]>([
  ['no reply', () => Promise.reject(new Error('Network Error'))],
  ['a server error', () => ({ status: 500, data: { code: 'server_error', message: 'Try again.' } })],
  ['a throttle', () => ({ status: 429, data: { code: 'too_many', message: 'Wait.' } })],
  ["a proxy's 401", () => ({ status: 401, data: 'Authorization Required' })],
  ["a Wi-Fi portal's page", () => ({ status: 200, data: '<html>', contentType: 'text/html' })],
])('%s to a refresh keeps the session', async (_name, refresh) => {
  const { api, state } = setUp(refresh);
  await expect(api.get('/a')).rejects.toMatchObject({ temporary: true });
  expect(state).toMatchObject({ held: STALE, refusals: 0 });
});

test('a second 401 is reported, not refreshed again', async () => {
  const { api, refreshes } = setUp(rotates, () => UNAUTHORIZED);
  await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
  expect(refreshes()).toBe(1);
});

test("one user's request is never sent again, or answered, under another user", async () => {
  for (const answer of [UNAUTHORIZED, { status: 200, data: 'private' }]) {
    const { api, state } = setUp(rotates, () => {
      state.held = tokensFor('two');
      return answer;
    });
    await expect(api.put('/entry')).rejects.toMatchObject({ code: 'signed_out' });
    expect(state.calls).toHaveLength(1);
    expect(state.held).toEqual(tokensFor('two'));
  }
});

test('a refresh that returns after a sign-out does not sign the user in again', async () => {
  const { api, state } = setUp(() => {
    state.held = null;
    return rotates();
  });
  await expect(api.get('/a')).rejects.toMatchObject({ code: 'signed_out' });
  expect(state).toMatchObject({ held: null, refusals: 0 });
});

test('tokens from a password change outlive the refusal of the old ones', async () => {
  const { api, state } = setUp(() => {
    state.held = FRESH;
    return UNAUTHORIZED;
  });
  await api.get('/a');
  expect(state).toMatchObject({ held: FRESH, refusals: 0 });
});

test("a refusal carries the server's words and field, and does not count as offline", async () => {
  const data = { code: 'wrong_password', message: 'That password is wrong.', field: 'password' };
  const { api, state } = setUp(rotates, () => ({ status: 403, data }));
  await expect(api.delete('/me')).rejects.toMatchObject({ ...data, temporary: false });
  expect(state.reachable).toBe(true);
});

test('a token handed to a socket is renewed only when it is about to expire or was refused', async () => {
  const { api, state } = setUp(rotates);
  expect(await api.accessToken()).toBe(STALE.accessToken);
  expect(await api.accessToken({ refused: true })).toBe(FRESH.accessToken);
  state.held = tokensFor('one', 0, Date.now() / 1000 + 5);
  expect(await api.accessToken()).toBe(FRESH.accessToken);
});
