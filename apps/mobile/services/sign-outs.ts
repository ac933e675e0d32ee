import { onlineManager } from '@tanstack/react-query';
import { api, ApiError } from './api';
import { secretStore } from './api/token-store';
import { storedValue } from './stored-value';

/** The refresh tokens of sessions that the user has left, and that the server does not know to be over. */
const unreported = storedValue<string[]>(secretStore, 'sign-outs', []);

async function report(refreshToken: string): Promise<void> {
  try {
    await api.post('/auth/signout', { refreshToken }, { guest: true });
  } catch (error) {
    if (!(error instanceof ApiError) || error.temporary) return;
  }
  await unreported.update((tokens) => tokens.filter((token) => token !== refreshToken));
}

function reportAll(): void {
  unreported
    .read()
    .then((tokens) => Promise.all(tokens.map(report)))
    .catch(() => {});
}

/** Ends a session on the server, now or as soon as it can be reached. Waits only for the device. */
export async function revokeSession(refreshToken: string): Promise<void> {
  await unreported.update((tokens) => [...tokens, refreshToken]).catch(() => {});
  report(refreshToken).catch(() => {});
}

/** Reports the sign-outs that were made offline, at start and at each reconnection. */
export function watchSignOuts(): void {
  reportAll();
  onlineManager.subscribe((online) => online && reportAll());
}
