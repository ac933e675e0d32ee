import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { buyProduct, queueClip, SAMPLE_CLIP, waitForOutcome } from '../analyses.ts';
import { apiClient, signUpThrough, succeeded } from '../api-client.ts';
import { emptyGym } from '../clips.ts';
import { eventually, runCommand, startServe, stopProcess, tempFolder } from '../processes.ts';
import { serveFromBackup } from '../restored-server.ts';
import { createTestDatabase } from '../shared-cluster.ts';
import { openSocket } from '../teams.ts';
import { startS3Server } from './s3-server.ts';

const clip = await readFile(SAMPLE_CLIP);
const folders = tempFolder();
const s3 = await startS3Server();
const database = await createTestDatabase({ empty: true });

/** Each process has a data folder of its own, as if on its own machine. */
const settingsOf = (machine: string) => ({
  ...s3.settings,
  DATABASE_URL: database.url,
  DATA_DIR: join(folders.path, machine),
  WORKERS: '0',
  TEST_PURCHASES: 'true',
});

const workers = ['worker-1', 'worker-2'].map((machine) => {
  const child = runCommand(['worker'], settingsOf(machine));
  const log = { text: '' };
  child.stdout.on('data', (chunk) => (log.text += chunk));
  return { child, log };
});
// All four start at once on an empty database, so they also race to migrate it.
const [first, second] = await Promise.all([startServe(settingsOf('api-1')), startServe(settingsOf('api-2'))]);

beforeAll(() => eventually('the workers', async () => workers.every(({ log }) => log.text.includes('worker ready'))));
afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), ...workers.map(({ child }) => stopProcess(child))]);
  await Promise.all([s3.stop(), database.drop()]);
  folders.remove();
});

it('resumes an upload on the other API, serves the video from either, and erases it from the bucket', async () => {
  const onFirst = await signUpThrough(first.url);
  const onSecond = apiClient(second.url, onFirst.accessToken);
  await buyProduct(onSecond, 'tokens_1');
  const { id, uploadUrl } = await succeeded(onFirst.post('/analyses', { sizeBytes: clip.length, durationSec: 8 }));
  await onFirst.put(uploadUrl, clip.subarray(0, 90_000), { 'content-range': `bytes 0-89999/${clip.length}` });
  const { offset } = await succeeded(onSecond.get(uploadUrl));
  expect(offset).toBe(90_000);
  await onSecond.put(uploadUrl, clip.subarray(offset), {
    'content-range': `bytes ${offset}-${clip.length - 1}/${clip.length}`,
  });
  await succeeded(onFirst.post(`/analyses/${id}/confirm`));

  const { status, videoUrl } = await waitForOutcome(onSecond, id);
  expect(status).toBe('done');
  const video = await succeeded(apiClient(first.url).get(videoUrl!));
  expect((await onSecond.get(videoUrl!, { range: 'bytes=1000-1999' })).body).toEqual(video.subarray(1000, 2000));

  const backup = join(folders.path, 'backup');
  expect((await runCommand(['backup', backup], settingsOf('operator'))).all).toMatch(/and 2 files/);
  const onDisk = await serveFromBackup(backup);
  onTestFinished(onDisk.stop);
  expect((await apiClient(onDisk.url).get(videoUrl!)).body.equals(video)).toBe(true);

  await succeeded(onSecond.delete('/me', { password: onFirst.password }));
  await eventually('an empty bucket', async () => (await s3.countObjects()) === 0);
});

it('carries chat between the two APIs, and closes a socket on one for a sign-out on the other', async () => {
  const [coach, player] = [await signUpThrough(first.url), await signUpThrough(second.url)];
  const team = await succeeded(coach.post('/teams', { name: 'Under 14' }));
  await succeeded(player.post('/teams/join', { code: team.joinCode }));
  const coachSocket = await openSocket(first.url, await coach.accessToken());
  const playerSocket = await openSocket(second.url, await player.accessToken());
  onTestFinished(() => [coachSocket, playerSocket].forEach((socket) => socket.close()));

  const texts = ['Practice at six', '篮'.repeat(2000), 'See you there'];
  for (const [index, text] of texts.entries()) await (index % 2 ? playerSocket : coachSocket).say(team.id, text);
  for (const socket of [coachSocket, playerSocket]) await expect.poll(socket.texts, { timeout: 30_000 }).toEqual(texts);

  await apiClient(first.url, player.accessToken).post('/auth/signout');
  await expect.poll(() => playerSocket.connected, { timeout: 30_000 }).toBe(false);
});

it('refuses to start with a wrong bucket key, and says so', async () => {
  const { exitCode, all } = await runCommand(['worker'], { ...settingsOf('api-3'), S3_SECRET_ACCESS_KEY: 'wrong' });
  expect([exitCode, all]).toEqual([1, expect.stringContaining('Cannot open the bucket "videos"')]);
});

it('shares the jobs between the workers, and drains them on shutdown', async () => {
  const signalWorkers = (signal: NodeJS.Signals) => workers.forEach(({ child }) => process.kill(child.pid!, signal));
  const user = await signUpThrough(first.url);
  // Three frames of an empty gym are judged well inside the time that a drain allows, even on a busy machine.
  const gym = await emptyGym({ seconds: 3, fps: 1 });

  // Both jobs wait in the queue, and then for the bucket, so that neither can end before the shutdown begins.
  signalWorkers('SIGSTOP');
  const ids = await Promise.all([queueClip(user, gym), queueClip(user, gym)])
    .finally(s3.pause)
    .finally(() => signalWorkers('SIGCONT'));
  const analyses = () => Promise.all(ids.map((id) => succeeded(user.get(`/analyses/${id}`))));
  try {
    // A worker takes one at a time, so two at once means both are at work.
    await eventually('two at once', async () => (await analyses()).every(({ status }) => status === 'processing'));
    signalWorkers('SIGTERM');
    await eventually('the shutdown', async () => workers.every(({ log }) => log.text.includes('worker stopping')));
  } finally {
    s3.resume();
  }

  const stopped = await Promise.all(workers.map(({ child }) => child));
  expect(stopped.map(({ exitCode }) => exitCode)).toEqual([0, 0]);
  expect((await analyses()).map(({ errorCode }) => errorCode)).toEqual(['no_person', 'no_person']);
  for (const line of stopped.flatMap(({ all }) => all.split('\n'))) {
    expect(JSON.parse(line)).toHaveProperty('level');
    expect(line).not.toContain(s3.settings.S3_SECRET_ACCESS_KEY);
    expect(line).not.toContain(new URL(database.url).password);
  }
});
