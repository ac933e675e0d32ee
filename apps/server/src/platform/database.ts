import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Log } from './log.ts';
import { OperatorError } from './operator-error.ts';
import { MIGRATIONS_FOLDER } from './paths.ts';
import { queueLogger } from './queue.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const MIGRATION_LOCK = 18_180;
const DEADLOCK_DETECTED = '40P01';
const TRANSACTION_ATTEMPTS = 4;

/** Connects, and brings the schema up to date. */
export async function openDatabase(url: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 15_000,
    // A machine that loses power closes no connection. Without these, a query would wait for ever for such a database,
    // and the database would keep such a client's row locks for hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    onConnect: (client) => client.query(`set idle_in_transaction_session_timeout = '30s'`),
  });
  // A lost connection fails its queries; unheard, its error event would also end the process.
  const noteLostConnection = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', noteLostConnection);
  pool.on('connect', (client) => client.on('error', noteLostConnection));

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to the database: ${error.message || error.code}.`);
  });
  const db = drizzle(pool, { casing: 'snake_case' });
  await migrateDatabase(db, log);
  return db;
}

/** Processes that start together take turns. */
export async function migrateDatabase(db: Database, log: Log): Promise<void> {
  const lockHolder = await db.$client.connect();
  try {
    await lockHolder.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool: db.$client, logger: queueLogger(log) });
  } finally {
    lockHolder.release(true);
  }
}

/** PostgreSQL's error code for a failed query. */
export function sqlStateOf(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** Runs `work` in a transaction, and again if PostgreSQL picks it as the loser of a deadlock. */
export async function transact<Result>(db: Database, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    // Drizzle keeps a pooled connection for good when its BEGIN fails, so the connection is taken and returned here.
    const client = await db.$client.connect();
    try {
      return await drizzle(client, { casing: 'snake_case' }).transaction(work);
    } catch (error) {
      if (sqlStateOf(error) !== DEADLOCK_DETECTED || attempt === TRANSACTION_ATTEMPTS) throw error;
    } finally {
      client.release();
    }
  }
}

/** The one row that a query is bound to return. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The query returned no row.');
  return row;
}
