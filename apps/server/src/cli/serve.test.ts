import { chmodSync, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { queueClip, waitForOutcome } from '../../test/analyses.ts';
import { apiClient, signUpThrough } from '../../test/api-client.ts';
import { eventually, runCommand, startServe, tempFolder } from '../../test/processes.ts';

const parent = tempFolder();
const env = { DATA_DIR: join(parent.path, `the club's "$data"`) };
const pidFile = join(env.DATA_DIR, 'postgres/data/postmaster.pid');
// Under root, PostgreSQL's user has to pass through.
chmodSync(parent.path, 0o711);
let server: Awaited<ReturnType<typeof startServe>> | undefined;

afterAll(async () => {
  await server?.stop();
  parent.remove();
});

it('serves from an empty folder, and keeps everything through kill -9 of itself and of PostgreSQL', async () => {
  server = await startServe(env, { args: ['--local'] });
  const PORT = new URL(server.url).port;
  const user = await signUpThrough(server.url);
  const analysis = await waitForOutcome(user, await queueClip(user));
  expect(analysis.criteria).toHaveLength(18);
  expect((await user.get('/')).headers.get('location')).toBe('/app/');
  expect(Object.keys((await user.get('/docs/json')).body.paths)).toContain('/analyses/{id}/confirm');

  const second = await runCommand(['serve'], { ...env, PORT });
  expect([second.exitCode, second.stderr]).toEqual([1, expect.stringContaining('it is in use')]);

  const postgresPid = parseInt(await readFile(pidFile, 'utf8'));
  process.kill(postgresPid, 'SIGKILL');
  await eventually('a new PostgreSQL', async () => parseInt(await readFile(pidFile, 'utf8')) !== postgresPid);
  await eventually('the server to recover', async () => (await user.get('/me')).status === 200);

  server.child.kill('SIGKILL');
  // This also waits for the worker, which shares the output and must not outlive its parent.
  expect((await server.child).stdout).toContain(`Shot Analysis is ready: ${server.url}/app/`);
  server = await startServe({ ...env, PORT, WORKERS: '0', LOG_LEVEL: 'debug' });
  const { overallScore, videoUrl } = (await user.get(`/analyses/${analysis.id}`)).body;
  expect([overallScore, (await user.get(videoUrl)).status]).toEqual([analysis.overallScore, 200]);
  expect((await user.get('/info')).body.purchases).toBe('unavailable');

  const reset = await runCommand(['reset-password', ` ${user.email.toUpperCase()}`], env);
  const password = /: (\S+)\n/.exec(reset.stdout)![1];
  expect((await user.get('/me')).status).toBe(401);
  expect((await apiClient(server.url).post('/auth/signin', { email: user.email, password })).status).toBe(200);

  const { exitCode, stdout, all } = await server.stop();
  expect(exitCode).toBe(0);
  expect(stdout.split('\n').map((line) => JSON.parse(line).level)).toContain(30);
  const databasePassword = await readFile(join(env.DATA_DIR, 'postgres/password'), 'utf8');
  for (const secret of [databasePassword, password, user.email, await user.accessToken(), videoUrl.split('?')[1]]) {
    expect(all).not.toContain(secret);
  }
  expect(existsSync(pidFile)).toBe(false);
}, 240_000);

it('names a database that it cannot reach, without its password', async () => {
  const DATABASE_URL = process.env.TEST_CLUSTER_URL!.replace(/:[0-9a-f]+@/, ':not-the-password@');
  const { exitCode, all } = await runCommand(['serve'], { ...env, DATABASE_URL });
  expect([exitCode, all]).toEqual([1, expect.stringMatching(/^Cannot connect to the database: password auth.*$/)]);
  expect(all).not.toContain('not-the-password');
});
