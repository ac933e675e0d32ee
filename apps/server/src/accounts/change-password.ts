import { randomInt } from 'node:crypto';
import type { PasswordChange, TokenPair } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import { ApiError, signedOut } from '../http/api-error.ts';
import { MINUTE } from '../platform/clock.ts';
import { transact, type Database, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { throttleGuess } from '../platform/throttle.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { endAllSessions, startSession } from './sessions.ts';
import { users, type UserRow } from './tables.ts';
import { lockUser } from './users.ts';

/** Refuses with 403, because a 401 would make the app refresh its token and try again. */
export function confirmPassword(services: Services, user: UserRow, password: string, field: string): Promise<void> {
  const limit = { subject: `confirm-password:${user.id}`, attempts: 10, windowMs: 15 * MINUTE };
  return throttleGuess(services, [limit], async () => {
    if (await passwordMatches(user.passwordHash, password)) return;
    throw new ApiError(403, 'wrong_password', 'That password is wrong.', { field });
  });
}

/** Signs out every device, and gives this one new tokens. */
export async function changePassword(services: Services, user: UserRow, change: PasswordChange): Promise<TokenPair> {
  await confirmPassword(services, user, change.currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(change.newPassword);
  return transact(services.db, async (tx) => {
    // The old password may have been replaced while it was being checked, and must not undo that.
    if ((await lockUser(tx, user.id)).passwordHash !== user.passwordHash) throw signedOut();
    await replacePassword(tx, user.id, passwordHash);
    return startSession(services, tx, user.id);
  });
}

/** Signs out every device, and returns a generated password that is easy to read out. */
export async function resetPassword(db: Database, userId: string): Promise<string> {
  const letters = 'abcdefghjkmnpqrstuvwxyz23456789';
  const group = () => Array.from({ length: 4 }, () => letters[randomInt(letters.length)]).join('');
  const password = [group(), group(), group()].join('-');
  const passwordHash = await hashPassword(password);
  await transact(db, (tx) => replacePassword(tx, userId, passwordHash));
  return password;
}

async function replacePassword(tx: Transaction, userId: string, passwordHash: string): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await endAllSessions(tx, userId);
}
