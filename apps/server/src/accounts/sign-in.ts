import type { SignIn, SignUp, TokenPair } from '@shot-analysis/core';
import { ApiError } from '../http/api-error.ts';
import { HOUR, MINUTE } from '../platform/clock.ts';
import { transact } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { countAttempt, throttleGuess } from '../platform/throttle.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { startSession } from './sessions.ts';
import { users } from './tables.ts';
import { findUserByEmail, lockUserIfPresent } from './users.ts';

const GUESS_WINDOW = 15 * MINUTE;

export async function signUp(services: Services, { email, password, timezone }: SignUp, address: string) {
  // Roomy, because a whole club signs up from one gym's Wi-Fi.
  await countAttempt(services, { subject: `sign-up:${address}`, attempts: 300, windowMs: HOUR });
  const passwordHash = await hashPassword(password);
  return transact(services.db, async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email, passwordHash, timezone: timezone ?? 'UTC', createdAt: services.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) {
      throw new ApiError(409, 'email_taken', 'That email already has an account. Sign in instead.', { field: 'email' });
    }
    return startSession(services, tx, user.id);
  });
}

export async function signIn(services: Services, { email, password }: SignIn, address: string): Promise<TokenPair> {
  const user = await findUserByEmail(services.db, email);
  // The hash is part of the subject, so that a reset by the operator also lifts the throttle.
  const account = `${email}:${user?.passwordHash}`;
  // The tight limit is for one network, so that a stranger cannot lock the owner out with ten guesses.
  const limits = [
    { subject: `sign-in:${address}:${account}`, attempts: 10, windowMs: GUESS_WINDOW },
    { subject: `sign-in:${account}`, attempts: 100, windowMs: GUESS_WINDOW },
    { subject: `sign-in:${address}`, attempts: 300, windowMs: GUESS_WINDOW },
  ];
  const refusal = new ApiError(401, 'wrong_credentials', 'The email or password is wrong.');

  return throttleGuess(services, limits, async () => {
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw refusal;
    return transact(services.db, async (tx) => {
      // The password may have been reset while it was being checked.
      if ((await lockUserIfPresent(tx, user.id))?.passwordHash !== user.passwordHash) throw refusal;
      return startSession(services, tx, user.id);
    });
  });
}
