import { randomBytes } from 'node:crypto';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { systemClock, type Clock } from './clock.ts';
import type { Config } from './config.ts';
import { onlyRow, openDatabase, type Database } from './database.ts';
import { diskStorage } from './disk-storage.ts';
import { createLog, type Log } from './log.ts';
import { OperatorError } from './operator-error.ts';
import { openPrivateCluster, type PrivateCluster } from './private-cluster.ts';
import type { Storage } from './storage.ts';
import { secrets } from './tables.ts';

/** The outside world. An operation takes this, or just the parts that it needs. */
export interface Services {
  config: Config;
  log: Log;
  clock: Clock;
  db: Database;
  databaseUrl: string;
  /** Null when the operator has given `DATABASE_URL`. */
  cluster: PrivateCluster | null;
  storage: Storage;
  signingSecret: Buffer;
  close(): Promise<void>;
}

export async function openServices(
  config: Config,
  { clock = systemClock, log = createLog(config.logLevel) }: { clock?: Clock; log?: Log } = {},
): Promise<Services> {
  await mkdir(config.dataDir, { recursive: true })
    .then(() => access(config.dataDir, constants.W_OK))
    .catch((error: Error) => {
      throw new OperatorError(`DATA_DIR must be a folder that this user can write to (${error.message}).`);
    });
  const storage = await openStorage(config);
  const { databaseUrl, cluster } = await locateDatabase(config);
  const db = await openDatabase(databaseUrl, log);
  return {
    config,
    log,
    clock,
    db,
    databaseUrl,
    cluster,
    storage,
    signingSecret: await loadSigningSecret(db),
    async close() {
      await db.$client.end();
      await cluster?.release();
    },
  };
}

async function openStorage({ s3, dataDir }: Config): Promise<Storage> {
  // The S3 library is large, so it is loaded only where it is used.
  return s3 ? (await import('./s3-storage.ts')).openS3Storage(s3) : diskStorage(join(dataDir, 'files'));
}

async function locateDatabase({ databaseUrl, dataDir }: Config) {
  if (databaseUrl) return { databaseUrl, cluster: null };
  const cluster = await openPrivateCluster(dataDir);
  return { databaseUrl: cluster.url, cluster };
}

async function loadSigningSecret(db: Database): Promise<Buffer> {
  const name = 'signing';
  await db
    .insert(secrets)
    .values({ name, value: randomBytes(32).toString('hex') })
    .onConflictDoNothing();
  return Buffer.from(onlyRow(await db.select().from(secrets).where(eq(secrets.name, name))).value, 'hex');
}
