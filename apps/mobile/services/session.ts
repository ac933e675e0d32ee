import type { PasswordChange, SignIn, TokenPair, User } from '@shot-analysis/core';
import { dismissNotice } from '@/store/notice';
import { useSession } from '@/store/session';
import { deviceTimeZone } from '@/utils/time-zone';
import { clearAccountData } from './account-data';
import { api, ApiError } from './api';
import { tokenStore } from './api/token-store';
import { subjectOf } from './api/tokens';
import { closeCache, openCache } from './query-client';
import { revokeSession } from './sign-outs';
import { eraseUserStorage, reopenUserStorage, userStorage } from './user-storage';

const PROFILE_KEY = 'profile';

useSession.subscribe((session, before) => {
  if (before.signedIn && !session.signedIn) closeCache();
});

export async function rememberUser(user: User): Promise<void> {
  useSession.setState({ user });
  await userStorage(user).setItem(PROFILE_KEY, JSON.stringify(user));
}

async function enter(user: User): Promise<void> {
  await openCache(userStorage(user));
  useSession.setState({ signedIn: true, user });
}

/** Takes up the last session from the device alone, so that the app opens with no network. */
export async function restoreSession(): Promise<void> {
  const authSubject = subjectOf(await tokenStore.load());
  if (!authSubject) return;
  const stored = await userStorage({ authSubject }).getItem(PROFILE_KEY);
  // An iPhone's keychain outlives the app, and a fresh install should start signed out.
  if (!stored) return tokenStore.save(null);
  await enter(JSON.parse(stored) as User);
}

export async function authenticate(
  call: 'signup' | 'signin',
  credentials: Pick<SignIn, 'email' | 'password'>,
): Promise<void> {
  const send = (timezone?: string) =>
    api.post<TokenPair>(`/auth/${call}`, { ...credentials, timezone }, { guest: true });
  const tokens = await send(deviceTimeZone()).catch((error: unknown) => {
    // A zone that the server does not know must not lock anyone out.
    if (error instanceof ApiError && error.field === 'timezone') return send();
    throw error;
  });
  await tokenStore.save(tokens);
  const user = await api.get<User>('/me');
  reopenUserStorage(user);
  await rememberUser(user);
  dismissNotice();
  await enter(user);
}

/** The server signs out every other device and gives this one new tokens. */
export async function changePassword(change: PasswordChange): Promise<void> {
  await tokenStore.save(await api.post<TokenPair>('/me/password', change));
}

async function leaveAndErase(user: User): Promise<void> {
  // Begun first, while the features' workers are still mounted and registered.
  const cleared = clearAccountData(user);
  dismissNotice();
  useSession.setState({ signedIn: false });
  await Promise.all([tokenStore.save(null), cleared, eraseUserStorage(user)]);
}

/** Works offline too. */
export async function signOut(user: User): Promise<void> {
  const tokens = await tokenStore.load();
  if (tokens) await revokeSession(tokens.refreshToken);
  await leaveAndErase(user);
}

export async function deleteAccount(user: User, password: string): Promise<void> {
  await api.delete('/me', { password });
  await leaveAndErase(user);
}
