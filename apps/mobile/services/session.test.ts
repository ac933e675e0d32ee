import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@shot-analysis/core';
import { onlineManager } from '@tanstack/react-query';
import * as SecureStore from 'expo-secure-store';
import { tokensFor } from '@/test-support/stand-in-server';
import { useSession } from '@/store/session';
import { registerAccountData, unsyncedWork } from './account-data';
import { api } from './api';
import { unreachableError } from './api/errors';
import { tokenStore } from './api/token-store';
import { queryClient } from './query-client';
import { authenticate, restoreSession, signOut } from './session';
import { watchSignOuts } from './sign-outs';
import { userStorage } from './user-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});
jest.useFakeTimers();

async function signInAs(authSubject: string): Promise<User> {
  const user = { authSubject, displayName: 'Player One', onboarded: true } as User;
  jest.spyOn(api, 'post').mockResolvedValue(tokensFor(authSubject));
  jest.spyOn(api, 'get').mockResolvedValue(user);
  await authenticate('signin', { email: 'player@example.com', password: 'a long password' });
  return user;
}

const forceSignOut = () => useSession.setState({ signedIn: false });
const letCacheSettle = () => jest.advanceTimersByTimeAsync(2000);

beforeEach(async () => {
  forceSignOut();
  await AsyncStorage.clear();
});

test('tokens go to the keychain and nowhere else, and the session is restored without the server', async () => {
  const user = await signInAs('one');
  expect(JSON.parse((await SecureStore.getItemAsync('tokens'))!)).toEqual(tokensFor('one'));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('signature');

  useSession.setState({ signedIn: false, user: null });
  jest.spyOn(api, 'get').mockRejectedValue(new Error('unreachable'));
  await restoreSession();
  expect(useSession.getState()).toEqual({ signedIn: true, user });
});

test('tokens that the keychain kept from an earlier install are dropped', async () => {
  await tokenStore.save(tokensFor('one'));
  await restoreSession();
  expect(useSession.getState().signedIn).toBe(false);
  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
});

test("a forced sign-out keeps a user's cache and queue for that user alone", async () => {
  const one = await signInAs('one');
  queryClient.setQueryData(['history'], ['a shot']);
  await queryClient.fetchQuery({ queryKey: ['chat'], queryFn: () => 'hello', meta: { persist: false } });
  await userStorage(one).setItem('queue/1', 'an entry');
  await letCacheSettle();

  forceSignOut();
  const two = await signInAs('two');
  await letCacheSettle();
  expect(queryClient.getQueryData(['history'])).toBeUndefined();
  expect(await userStorage(two).listKeys('queue/')).toEqual([]);

  forceSignOut();
  await signInAs('one');
  expect(queryClient.getQueryData(['history'])).toEqual(['a shot']);
  expect(queryClient.getQueryData(['chat'])).toBeUndefined();
  expect(await userStorage(one).listKeys('queue/')).toEqual(['queue/1']);
});

test('a chosen sign-out erases all of that user, late writes included, and keeps the theme', async () => {
  const user = await signInAs('one');
  const clear = jest.fn();
  const unregister = registerAccountData({ unsynced: () => '2 training entries', clear });
  await AsyncStorage.setItem('theme', 'dark');
  queryClient.setQueryData(['history'], ['a shot']);
  expect(await unsyncedWork(user)).toEqual(['2 training entries']);

  await signOut(user);
  await userStorage(user).setItem('queue/1', 'a late write');
  await letCacheSettle();
  unregister();

  expect(clear).toHaveBeenCalledWith(user);
  expect(await AsyncStorage.getAllKeys()).toEqual(['theme']);
  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
});

test('a sign-out made offline waits in the keychain, and reaches the server once it is back', async () => {
  const user = await signInAs('one');
  const post = jest.spyOn(api, 'post').mockRejectedValue(unreachableError());
  onlineManager.setOnline(false);
  await signOut(user);
  watchSignOuts();
  await letCacheSettle();
  expect(await tokenStore.load()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  post.mockClear().mockResolvedValue(undefined);
  onlineManager.setOnline(true);
  await letCacheSettle();
  expect(post.mock.calls).toEqual([
    ['/auth/signout', { refreshToken: tokensFor('one').refreshToken }, { guest: true }],
  ]);
  expect(await SecureStore.getItemAsync('sign-outs')).toBe('[]');
});
