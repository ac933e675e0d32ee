import { createHash } from 'node:crypto';
import { FUTURE_TRAINING_MESSAGE, localDateAt, type TrainingEntry, type TrainingWrite } from '@shot-analysis/core';
import { and, eq, max } from 'drizzle-orm';
import { lockUser } from '../accounts/users.ts';
import { ApiError, invalidField } from '../http/api-error.ts';
import { onlyRow, transact, type Transaction } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { toEntry } from './read-entries.ts';
import { trainingDeletions, trainingEntries } from './tables.ts';

const FUTURE_WRITES_KEPT = 10;

type ChangeTable = typeof trainingEntries | typeof trainingDeletions;
const rowOf = (table: ChangeTable, userId: string, id: string) => and(eq(table.userId, userId), eq(table.id, id));

/** Creates or replaces an entry, and answers with the version that stands: an older edit or a repeat changes nothing. */
export function saveEntry(
  { db, clock }: Services,
  userId: string,
  id: string,
  write: TrainingWrite,
): Promise<TrainingEntry> {
  const { editedAt: claimedAt, timezone, ...fields } = write;
  const digest = createHash('sha256').update(JSON.stringify(write)).digest('base64url').slice(0, 16);

  return transact(db, async (tx) => {
    const user = await lockUser(tx, userId);
    const now = clock.now();
    if (await tx.$count(trainingDeletions, rowOf(trainingDeletions, userId, id))) {
      throw new ApiError(410, 'entry_deleted', 'That entry has been deleted.');
    }
    const [stored] = await tx
      .select()
      .from(trainingEntries)
      .where(rowOf(trainingEntries, userId, id));
    const claimed = Math.max(Date.parse(claimedAt), 0);
    if (stored && (claimed <= stored.editedAt.getTime() || stored.futureWrites.includes(digest))) {
      return toEntry(stored);
    }
    const hasCome = (zone: string) => fields.date <= localDateAt(now, zone);
    if (!hasCome(user.timezone) && !(timezone && hasCome(timezone)))
      throw invalidField('date', FUTURE_TRAINING_MESSAGE);

    const isFuture = claimed > now.getTime();
    const editedAt = isFuture ? now : new Date(claimed);
    const futureWrites = [...(stored?.futureWrites ?? []), ...(isFuture ? [digest] : [])].slice(-FUTURE_WRITES_KEPT);
    const version = { ...fields, editedAt, futureWrites, revision: await nextRevision(tx, userId, now) };
    const saved = await tx
      .insert(trainingEntries)
      .values({ ...version, userId, id, createdAt: editedAt })
      .onConflictDoUpdate({ target: [trainingEntries.userId, trainingEntries.id], set: version })
      .returning();
    return toEntry(onlyRow(saved));
  });
}

/** Also holds for an entry that the server has not seen, whose first write may still be on its way. */
export function deleteEntry({ db, clock }: Services, userId: string, id: string): Promise<void> {
  return transact(db, async (tx) => {
    await lockUser(tx, userId);
    const revision = await nextRevision(tx, userId, clock.now());
    await tx.delete(trainingEntries).where(rowOf(trainingEntries, userId, id));
    await tx.insert(trainingDeletions).values({ userId, id, revision }).onConflictDoNothing();
  });
}

/** Needs the user's lock. Never below the clock, so that after a restored backup it is still past what devices have seen. */
async function nextRevision(tx: Transaction, userId: string, now: Date): Promise<number> {
  const latestIn = (table: ChangeTable) =>
    tx
      .select({ revision: max(table.revision) })
      .from(table)
      .where(eq(table.userId, userId));
  const latest = await latestIn(trainingEntries).unionAll(latestIn(trainingDeletions));
  return Math.max(now.getTime(), ...latest.map(({ revision }) => (revision ?? 0) + 1));
}
