import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { api } from './api';
import { watchConnectivity } from './connectivity';

const mockServer = { up: true, calls: 0 };

jest.mock('./api/client', () => {
  const { createApiClient } = jest.requireActual('./api/client');
  const { standInServer } = jest.requireActual('@/test-support/stand-in-server');
  const adapter = standInServer(() => {
    mockServer.calls++;
    return mockServer.up ? { status: 200, data: {} } : Promise.reject(new Error('Network Error'));
  });
  return { createApiClient: (options: object) => createApiClient({ ...options, adapter }) };
});
jest.useFakeTimers();

beforeAll(watchConnectivity);

function setNetwork(isConnected: boolean) {
  jest.mocked(NetInfo.addEventListener).mock.calls[0]![0]({ isConnected } as NetInfoState);
  return jest.advanceTimersByTimeAsync(0);
}

test('a network with no server is offline until the server answers, and probing then stops', async () => {
  mockServer.up = false;
  await api.get('/info', undefined, { guest: true }).catch(() => {});
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(false);
  expect(mockServer.calls).toBeLessThan(15);

  mockServer.up = true;
  await jest.advanceTimersByTimeAsync(8000);
  expect(onlineManager.isOnline()).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

test('airplane mode is offline at once, and its end is noticed without waiting', async () => {
  await setNetwork(false);
  expect(onlineManager.isOnline()).toBe(false);
  await setNetwork(true);
  expect(onlineManager.isOnline()).toBe(true);
});
