import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pLimit from 'p-limit';
import { migrateDatabase } from '../platform/database.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { MIGRATIONS_FOLDER } from '../platform/paths.ts';
import type { Services } from '../platform/services.ts';
import { DATABASE_FILE, FILES_FOLDER, MANIFEST_FILE, manifestSchema, sha256Of, type Manifest } from './manifest.ts';
import { runPostgresClient } from './postgres-client.ts';

/** A server that has only been started has rows in these. */
const BOOKKEEPING_TABLES = ['secrets', 'throttles', 'socket_io_attachments'];

/** Fills an unused database and its storage from a backup, and brings it up to this version's schema. */
export async function restoreBackup(services: Services, folder: string): Promise<Manifest> {
  const manifest = await readManifest(folder);
  await refuseUsedDatabase(services);

  const databasePath = join(folder, DATABASE_FILE);
  const files = manifest.files.map((file) => ({ ...file, path: join(folder, FILES_FOLDER, file.key) }));
  const fewAtOnce = pLimit(8);
  await fewAtOnce.map([{ path: databasePath, sha256: manifest.databaseSha256 }, ...files], async ({ path, sha256 }) => {
    if ((await sha256Of(path).catch(() => null)) !== sha256) {
      throw new OperatorError(`Nothing was restored: ${path} is missing or damaged.`);
    }
  });

  // The records come last and in one transaction, so that an interrupted restore can simply be run again.
  await fewAtOnce.map(files, ({ key, path }) => services.storage.put(key, path));
  await runPostgresClient(services, 'psql', [
    ...['--no-psqlrc', '--single-transaction', '--set=ON_ERROR_STOP=1'],
    '--command=drop schema public, drizzle cascade; create schema public',
    `--file=${databasePath}`,
  ]);
  await migrateDatabase(services.db, services.log);
  return manifest;
}

async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(join(folder, MANIFEST_FILE), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(`${folder} is not a whole backup: its ${MANIFEST_FILE} is missing or unreadable.`);
    });
  if (manifest.migrations > readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).length) {
    throw new OperatorError('This backup was made by a later version. Upgrade, then restore it.');
  }
  return manifest;
}

async function refuseUsedDatabase({ db }: Services): Promise<void> {
  const { rows: tables } = await db.$client.query<{ name: string }>(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public' and tablename <> all($1)`,
    [BOOKKEEPING_TABLES],
  );
  for (const { name } of tables) {
    if ((await db.$client.query(`select from public.${name} limit 1`)).rowCount) {
      throw new OperatorError(
        'This database is in use, and a restore overwrites nothing. Use a new DATA_DIR or DATABASE_URL.',
      );
    }
  }
}
