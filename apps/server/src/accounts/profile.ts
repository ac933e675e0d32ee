import { BIRTH_YEAR_MESSAGE, isPlausibleBirthYear, type ProfileChange, type User } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import { holdQuotaPeriods } from '../credits/entitlements.ts';
import { invalidField } from '../http/api-error.ts';
import { transact } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { users, type UserRow } from './tables.ts';
import { lockUser } from './users.ts';

export function toUser({ passwordHash: _, createdAt, ...user }: UserRow): User {
  return { ...user, authSubject: user.id, onboarded: user.displayName !== '', createdAt: createdAt.toISOString() };
}

export async function changeProfile({ db, clock }: Services, userId: string, change: ProfileChange): Promise<User> {
  const now = clock.now();
  if (typeof change.birthYear === 'number' && !isPlausibleBirthYear(change.birthYear, now)) {
    throw invalidField('birthYear', BIRTH_YEAR_MESSAGE);
  }
  return transact(db, async (tx) => {
    const user = await lockUser(tx, userId);
    if (change.timezone) await holdQuotaPeriods(tx, user, change.timezone, now);
    if (Object.keys(change).length > 0) await tx.update(users).set(change).where(eq(users.id, userId));
    return toUser({ ...user, ...change });
  });
}
