/**
 * Keeps storage and database in step through any crash. A file is listed as loose before it is written, and leaves
 * that list only in the transaction that gives it an owner; a record that lets go of a file lists it again.
 */
import { randomUUID } from 'node:crypto';
import { inArray, lte, sql } from 'drizzle-orm';
import { HOUR, MINUTE, shifted } from './clock.ts';
import { transact, type Queryable, type Transaction } from './database.ts';
import type { Services } from './services.ts';
import { looseFiles } from './tables.ts';

const ADOPTION_WINDOW = HOUR;
const RETRY_PAUSE = MINUTE;
const REMOVAL_BATCH = 200;
const AT_ONCE = new Date(0);

/** A backup holds this advisory lock, and no file is removed while it does. */
export const FILE_REMOVAL_LOCK = 18_181;

/** Stores a file under a new key. It is removed again unless `adoptFiles` claims it within the hour. */
export async function storeFile({ db, storage, clock }: Services, localPath: string, extension: string) {
  const name = randomUUID();
  const key = `${name.slice(0, 2)}/${name}.${extension}`;
  await db.insert(looseFiles).values({ key, removeAt: shifted(clock.now(), ADOPTION_WINDOW) });
  try {
    await storage.put(key, localPath);
  } catch (error) {
    // A full disk cannot spare an hour for half a file. It stays listed, since a failed write may yet arrive.
    await storage.remove(key).catch(() => {});
    throw error;
  }
  return key;
}

export async function adoptFiles(tx: Transaction, keys: string[]): Promise<void> {
  const adopted = await tx.delete(looseFiles).where(inArray(looseFiles.key, keys)).returning();
  if (adopted.length < keys.length) throw new Error('A stored file was removed before it found an owner.');
}

/** Marks files for `removeLooseFiles`, which the caller runs after the commit and the sweep runs anyway. */
export async function discardFiles(db: Queryable, keys: string[]): Promise<void> {
  for (let first = 0; first < keys.length; first += REMOVAL_BATCH) {
    await db
      .insert(looseFiles)
      .values(keys.slice(first, first + REMOVAL_BATCH).map((key) => ({ key, removeAt: AT_ONCE })))
      .onConflictDoUpdate({ target: looseFiles.key, set: { removeAt: AT_ONCE } });
  }
}

/** Never throws: what it cannot remove now stays listed for a later sweep. */
export async function removeLooseFiles({ db, storage, clock, log }: Services): Promise<void> {
  const removeBatch = async (tx: Transaction) => {
    const lock = await tx.execute(sql`select pg_try_advisory_xact_lock_shared(${FILE_REMOVAL_LOCK}) as taken`);
    if (!lock.rows[0]?.taken) return 0;
    const due = await tx
      .select()
      .from(looseFiles)
      .where(lte(looseFiles.removeAt, clock.now()))
      .limit(REMOVAL_BATCH)
      .for('update', { skipLocked: true });
    const results = await Promise.allSettled(due.map(({ key }) => storage.remove(key)));
    const whose = (status: PromiseSettledResult<void>['status']) =>
      inArray(
        looseFiles.key,
        due.filter((_, index) => results[index]?.status === status).map(({ key }) => key),
      );
    await tx.delete(looseFiles).where(whose('fulfilled'));

    // Put off, so that files which will not go cannot fill every batch and keep other deleted videos on the disk.
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return due.length;
    log.warn({ err: failure.reason }, 'could not remove a file');
    await tx
      .update(looseFiles)
      .set({ removeAt: shifted(clock.now(), RETRY_PAUSE) })
      .where(whose('rejected'));
    return 0;
  };
  try {
    while ((await transact(db, removeBatch)) === REMOVAL_BATCH);
  } catch (err) {
    log.warn({ err }, 'could not remove loose files');
  }
}
