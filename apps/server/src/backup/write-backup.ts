import { createWriteStream } from 'node:fs';
import { chmod, mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import { onlyRow } from '../platform/database.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { Services } from '../platform/services.ts';
import { isMissingFile } from '../platform/storage.ts';
import { FILE_REMOVAL_LOCK } from '../platform/stored-files.ts';
import { DATABASE_FILE, FILES_FOLDER, MANIFEST_FILE, sha256Of, type Manifest } from './manifest.ts';
import { runPostgresClient } from './postgres-client.ts';

/** Every stored file that a record points to. */
export const OWNED_FILE_KEYS = `
  select video_key as key from analyses where video_key is not null
  union all select thumb_key from analyses where thumb_key is not null
  union all select key from upload_parts`;

/**
 * Copies the records and videos of one moment, while the server goes on running. A file that storage has already lost
 * is named in `lostKeys`, so that it cannot stand in the way of every later backup.
 */
export async function writeBackup(services: Services, folder: string): Promise<Manifest & { lostKeys: string[] }> {
  await createPrivateFolder(folder);
  const connection = await services.db.$client.connect();
  try {
    // Held until the copy is done, so that a video deleted meanwhile is still there for the records that name it.
    await connection.query('select pg_advisory_lock($1)', [FILE_REMOVAL_LOCK]);
    await connection.query('begin isolation level repeatable read');
    // This transaction only holds the snapshot open, for as long as the dump takes.
    await connection.query('set local idle_in_transaction_session_timeout = 0');
    const moment = await connection.query<{ snapshot: string; migrations: number }>(
      'select pg_export_snapshot() as snapshot, count(*)::int as migrations from drizzle.__drizzle_migrations',
    );
    const { snapshot, migrations } = onlyRow(moment.rows);
    const { rows: files } = await connection.query<{ key: string }>(OWNED_FILE_KEYS);
    const databasePath = join(folder, DATABASE_FILE);
    // Jobs are left out: the sweep queues every unfinished analysis again.
    const contents = ['--no-owner', '--no-privileges', '--exclude-schema=graphile_worker'];
    await runPostgresClient(services, 'pg_dump', [...contents, `--snapshot=${snapshot}`, `--file=${databasePath}`]);
    await connection.query('commit');

    const copies = await pLimit(8).map(files, ({ key }) => copyFile(services, key, join(folder, FILES_FOLDER, key)));
    const manifest: Manifest = {
      format: 1,
      createdAt: services.clock.now().toISOString(),
      migrations,
      databaseSha256: await sha256Of(databasePath),
      files: copies.filter((copy) => copy !== null),
    };
    await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2), { flush: true });
    return { ...manifest, lostKeys: files.filter((_, index) => !copies[index]).map(({ key }) => key) };
  } finally {
    connection.release(true);
  }
}

async function createPrivateFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true }).catch((error: Error) => {
    throw new OperatorError(`Cannot create the backup folder: ${error.message}`);
  });
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  await chmod(folder, 0o700);
}

async function copyFile({ storage }: Services, key: string, path: string) {
  try {
    await mkdir(dirname(path), { recursive: true });
    const stored = await storage.read(key).catch((error: Error) => {
      if (!isMissingFile(error)) throw error;
    });
    if (!stored) return null;
    await pipeline(stored, createWriteStream(path, { flush: true }));
  } catch (error) {
    throw new OperatorError(`The backup is not complete: ${key} could not be copied (${String(error)}).`);
  }
  return { key, sha256: await sha256Of(path) };
}
