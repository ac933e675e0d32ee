import pg from 'pg';

/** Drops and refuses every connection to one test database, and no other. The result lets them in again. */
export async function cutOffDatabase(databaseUrl: string) {
  const name = new URL(databaseUrl).pathname.slice(1);
  const admin = new pg.Client(process.env.TEST_CLUSTER_URL);
  await admin.connect();
  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name]);
  return () => admin.query(`alter database ${name} allow_connections true`).finally(() => admin.end());
}
