import { eq } from 'drizzle-orm';
import { signedOut } from '../http/api-error.ts';
import type { Queryable, Transaction } from '../platform/database.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { users, type UserRow } from './tables.ts';
import { emailSchema } from '@shot-analysis/core';

/**
 * Makes one user's transactions take turns, and returns the user as they now are; undefined once the account is gone.
 * Locks are taken in this order: user, analysis, team, membership.
 */
export async function lockUserIfPresent(tx: Transaction, userId: string): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return user;
}

/** `lockUserIfPresent` for the user who is making the request. */
export async function lockUser(tx: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUserIfPresent(tx, userId);
  if (!user) throw signedOut();
  return user;
}

export async function findUserByEmail(db: Queryable, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** The account that an operator's command names. */
export async function userNamedByOperator(db: Queryable, typedEmail: string): Promise<UserRow> {
  const email = emailSchema.safeParse(typedEmail).data;
  const user = email && (await findUserByEmail(db, email));
  if (!user) throw new OperatorError(`No account has the email ${typedEmail}.`);
  return user;
}
