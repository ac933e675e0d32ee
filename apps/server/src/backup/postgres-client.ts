import { execa } from 'execa';
import { onlyRow } from '../platform/database.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { postgresProgram } from '../platform/postgres-programs.ts';
import type { Services } from '../platform/services.ts';

/** Runs `pg_dump` or `psql` on the server's database. */
export async function runPostgresClient({ db, databaseUrl }: Services, program: string, args: string[]): Promise<void> {
  const { rows } = await db.$client.query<{ major: string }>(
    `select (current_setting('server_version_num')::int / 10000)::text as major`,
  );
  // Other users of the machine can read a command line, so the password travels apart.
  const url = new URL(databaseUrl);
  const env = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
  url.password = '';
  const run = await execa(postgresProgram(program, onlyRow(rows).major), [`--dbname=${url.href}`, ...args], {
    env,
    stdin: 'ignore',
    stdout: 'ignore',
    reject: false,
  });
  if (run.failed) throw new OperatorError(`${program} failed: ${run.stderr || run.shortMessage}`);
}
