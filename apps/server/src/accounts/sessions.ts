import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { TokenPair } from '@shot-analysis/core';
import { and, eq, gt, lte, or, sql, type SQL } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../http/api-error.ts';
import { DAY, MINUTE, SECOND, shifted } from '../platform/clock.ts';
import { onlyRow, type Queryable, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { sessions, users, type UserRow } from './tables.ts';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;
/** Counted from the last refresh, and long enough to sit out an off-season. */
const SESSION_LIFE = 180 * DAY;
const LOST_REPLY_GRACE = 60 * SECOND;

/** PostgreSQL announces each ended session's id here, so that every process can close its sockets. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

export interface SignedIn {
  user: UserRow;
  sessionId: string;
  expiresAt: Date;
}

const hashOf = (refreshToken: string) => createHash('sha256').update(refreshToken).digest('hex');

export async function startSession(services: Services, tx: Transaction, userId: string): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  const values = { userId, tokenHash: hashOf(refreshToken), rotatedAt: services.clock.now() };
  const session = onlyRow(await tx.insert(sessions).values(values).returning());
  return { accessToken: await signAccessToken(services, session), refreshToken };
}

export async function refreshSession(services: Services, givenToken: string): Promise<TokenPair> {
  const { db, clock, signingSecret } = services;
  const now = clock.now();
  const givenHash = hashOf(givenToken);
  // Derived, not random, so that a repeated request gets the same successor without our storing it.
  const refreshToken = createHmac('sha256', signingSecret).update(`refresh:${givenToken}`).digest('base64url');

  const rotate = () =>
    db
      .update(sessions)
      .set({ tokenHash: hashOf(refreshToken), previousTokenHash: givenHash, rotatedAt: now })
      .where(and(eq(sessions.tokenHash, givenHash), gt(sessions.rotatedAt, shifted(now, -SESSION_LIFE))))
      .returning();
  const findJustRotated = () =>
    db
      .select()
      .from(sessions)
      .where(and(eq(sessions.previousTokenHash, givenHash), gt(sessions.rotatedAt, shifted(now, -LOST_REPLY_GRACE))));

  const session = (await rotate())[0] ?? (await findJustRotated())[0];
  if (!session) throw new ApiError(401, 'signed_out', 'You have been signed out. Sign in again.');
  return { accessToken: await signAccessToken(services, session), refreshToken };
}

/** The session is looked up on every call, so that ending it takes effect at once. */
export async function findSignedIn({ db, clock, signingSecret }: Services, accessToken: string) {
  const options = { algorithms: ['HS256'], currentDate: clock.now() };
  const token = await jwtVerify<{ sid: string; exp: number }>(accessToken, signingSecret, options).catch(() => null);
  if (!token) return null;
  const { sid: sessionId, exp } = token.payload;
  const user = await findSessionUser(db, sessionId);
  return user ? ({ user, sessionId, expiresAt: new Date(exp * SECOND) } satisfies SignedIn) : null;
}

export async function findSessionUser(db: Queryable, sessionId: string): Promise<UserRow | undefined> {
  const [row] = await db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  return row?.user;
}

export function endSession(db: Queryable, sessionId: string): Promise<void> {
  return endSessionsWhere(db, eq(sessions.id, sessionId));
}

export function endSessionWithToken(db: Queryable, refreshToken: string): Promise<void> {
  const hash = hashOf(refreshToken);
  return endSessionsWhere(db, sql`${or(eq(sessions.tokenHash, hash), eq(sessions.previousTokenHash, hash))}`);
}

export function endAllSessions(db: Queryable, userId: string): Promise<void> {
  return endSessionsWhere(db, eq(sessions.userId, userId));
}

export function endIdleSessions({ db, clock }: Services): Promise<void> {
  return endSessionsWhere(db, lte(sessions.rotatedAt, shifted(clock.now(), -SESSION_LIFE)));
}

async function endSessionsWhere(db: Queryable, condition: SQL): Promise<void> {
  await db
    .delete(sessions)
    .where(condition)
    .returning({ announced: sql`pg_notify(${SESSION_ENDED_CHANNEL}, ${sessions.id}::text)` });
}

function signAccessToken({ clock, signingSecret }: Services, session: { id: string; userId: string }) {
  const now = clock.now();
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setIssuedAt(now)
    .setExpirationTime(shifted(now, ACCESS_TOKEN_LIFE))
    .sign(signingSecret);
}
