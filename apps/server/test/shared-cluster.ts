import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../src/platform/database.ts';
import { createLog } from '../src/platform/log.ts';
import { openPrivateCluster } from '../src/platform/private-cluster.ts';

const TEMPLATE = 'migrated';

async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const withDatabase = (url: string, name: string) => url.replace(/[^/]*$/, name);

/** Global set-up for Vitest and Playwright: one throw-away PostgreSQL, with a migrated template to copy. */
export default async function startSharedCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'shot-analysis-cluster-'));
  const cluster = await openPrivateCluster(folder);
  const stop = async () => {
    await runSql(
      cluster.url,
      `select pg_terminate_backend(pid, 1000) from pg_stat_activity
       where backend_type = 'client backend' and pid <> pg_backend_pid()`,
    );
    await cluster.release();
    await rm(folder, { recursive: true, force: true });
  };
  try {
    await runSql(cluster.url, 'alter system set fsync = off');
    await runSql(cluster.url, 'select pg_reload_conf()');
    await runSql(cluster.url, `create database ${TEMPLATE}`);
    await (await openDatabase(withDatabase(cluster.url, TEMPLATE), createLog('warn'))).$client.end();
  } catch (error) {
    await stop();
    throw error;
  }
  process.env.TEST_CLUSTER_URL = cluster.url;
  return stop;
}

/** A database of its own on the shared cluster: migrated, or empty if asked. */
export async function createTestDatabase({ empty = false } = {}) {
  const clusterUrl = process.env.TEST_CLUSTER_URL;
  if (!clusterUrl) throw new Error('Run startSharedCluster() first, as the global set-up does.');
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `create database ${name} template ${empty ? 'template0' : TEMPLATE}`);
  return { url: withDatabase(clusterUrl, name), drop: () => runSql(clusterUrl, `drop database ${name} (force)`) };
}
