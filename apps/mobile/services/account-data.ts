import type { User } from '@shot-analysis/core';

/** What a feature keeps on the device for a user. A forced sign-out leaves it all in place. */
interface AccountData {
  /** Names what has not reached the server, like "2 training entries", or gives null. */
  unsynced?(user: User): string | null | Promise<string | null>;
  /** Erases what lies outside `userStorage`, such as files, at a chosen sign-out or account deletion. */
  clear?(user: User): unknown;
}

const holders = new Set<AccountData>();

/** Returns the function that takes the registration back. */
export function registerAccountData(holder: AccountData): () => void {
  holders.add(holder);
  return () => void holders.delete(holder);
}

export async function unsyncedWork(user: User): Promise<string[]> {
  const reports = await Promise.all([...holders].map((holder) => holder.unsynced?.(user)));
  return reports.filter((report) => typeof report === 'string');
}

export async function clearAccountData(user: User): Promise<void> {
  await Promise.allSettled([...holders].map(async (holder) => holder.clear?.(user)));
}
