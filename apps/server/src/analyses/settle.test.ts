import { eq, sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { queueClip, shotScoring, storeSampleMedia } from '../../test/analyses.ts';
import { emptyGym } from '../../test/clips.ts';
import { filesOnDisk } from '../../test/stored-files.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { DAY, HOUR, MINUTE } from '../platform/clock.ts';
import { removeLooseFiles } from '../platform/stored-files.ts';
import { analyzeShotJob } from './analyze-shot-job.ts';
import { beatHeartbeat, claimAnalysis, type Claim } from './claim.ts';
import { failAnalysis, finishAnalysis } from './settle.ts';
import { sweepAnalyses } from './sweep.ts';
import { analyses } from './tables.ts';

const NO_PERSON = { errorCode: 'no_person', message: 'Nobody is in the picture.' };
let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-10T09:00:00Z');
  user = await server.signUp();
});
afterEach(() => server.stop());

const read = async (id: string) => (await user.get(`/analyses/${id}`)).body;
const statuses = async (id: string) => (await read(id)).statusHistory.map((step: any) => step.status);
const tokens = async () => (await user.get('/me/credits')).body.tokenBalance;
const claim = async (id: string) => (await claimAnalysis(server.services, id))!;
const finish = async (held: Claim) =>
  finishAnalysis(server.services, held, shotScoring(70), await storeSampleMedia(server.services));

/** What a killed worker leaves: a locked job and a heartbeat that has stopped. */
async function loseWorker(id: string) {
  const { db } = server.services;
  await db.execute(sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'dead', attempts = 1`);
  await db
    .update(analyses)
    .set({ heartbeatAt: sql`now() - interval '21 seconds'` })
    .where(eq(analyses.id, id));
}
const waitingJobs = async () =>
  (await server.services.db.execute(sql`select from graphile_worker.jobs where locked_at is null and attempts = 0`))
    .rowCount;

it('refunds a failure once, shows both steps and keeps no clip', async () => {
  const id = await queueClip(user);
  const held = await claim(id);
  await Promise.all(Array.from({ length: 5 }, () => failAnalysis(server.services, held, NO_PERSON)));
  expect(await statuses(id)).toEqual(['uploading', 'queued', 'processing', 'failed', 'refunded']);
  expect(await read(id)).toMatchObject({ errorCode: 'no_person', overallScore: null, criteria: [], videoUrl: null });
  expect(await tokens()).toBe(1);
  expect(await filesOnDisk(server.services)).toEqual([]);
});

it("takes up a dead worker's analysis, and ignores that worker if it comes back", async () => {
  const id = await queueClip(user);
  const first = await claim(id);
  expect(await claim(id)).toBeUndefined();

  await loseWorker(id);
  expect(await waitingJobs()).toBe(0);
  await sweepAnalyses(server.services);
  expect(await waitingJobs()).toBe(1);

  const second = await claim(id);
  expect(await beatHeartbeat(server.services, first)).toBe(false);
  await failAnalysis(server.services, first, NO_PERSON);
  await finish(second);
  expect(await statuses(id)).toEqual(['uploading', 'queued', 'processing', 'done']);
  expect(await tokens()).toBe(0);
});

it("puts a dead worker's analysis back ahead of those that came later", async () => {
  server.clock.set(new Date(Date.now() - MINUTE));
  const id = await queueClip(user);
  await claim(id).then(() => loseWorker(id));
  const later = await queueClip(user);
  await sweepAnalyses(server.services);
  const line = sql`select key from graphile_worker.jobs where locked_at is null order by priority, run_at`;
  expect((await server.services.db.execute(line)).rows).toEqual([{ key: id }, { key: later }]);
});

it('queues again when the worker died before claiming', async () => {
  await loseWorker(await queueClip(user));
  await sweepAnalyses(server.services);
  expect(await waitingJobs()).toBe(1);
});

it('gives up, with a refund, on a clip that keeps killing workers', async () => {
  const id = await queueClip(user);
  for (let death = 0; death < 4; death++) await claim(id).then(() => loseWorker(id));
  await analyzeShotJob(server.services, { analysisId: id }, new AbortController().signal);
  expect(await read(id)).toMatchObject({ status: 'refunded', errorCode: 'analysis_error' });
  expect(await tokens()).toBe(1);
});

it('refunds after 10 minutes, and a late worker cannot finish it', async () => {
  const id = await queueClip(user);
  const late = await claim(id);
  server.clock.advance(9 * MINUTE);
  await sweepAnalyses(server.services);
  expect((await read(id)).status).toBe('processing');

  server.clock.advance(MINUTE);
  await sweepAnalyses(server.services);
  await finish(late);
  expect(await read(id)).toMatchObject({ status: 'refunded', errorCode: 'timed_out', overallScore: null });
  expect(await tokens()).toBe(1);
  expect(await filesOnDisk(server.services)).toEqual([]);
});

it('removes files that a killed worker stored but never recorded', async () => {
  await storeSampleMedia(server.services);
  await removeLooseFiles(server.services);
  expect(await filesOnDisk(server.services)).toEqual(['jpg', 'mp4']);
  server.clock.advance(HOUR);
  await removeLooseFiles(server.services);
  expect(await filesOnDisk(server.services)).toEqual([]);
});

it('never refunds a deletion, and removes the video', async () => {
  const id = await queueClip(user);
  await finish(await claim(id));
  expect(await filesOnDisk(server.services)).toEqual(['jpg', 'mp4']);
  expect((await user.delete(`/analyses/${id}`)).status).toBe(204);
  expect(await tokens()).toBe(0);
  expect(await filesOnDisk(server.services)).toEqual([]);
});

it('leaves nothing of an account deleted in mid-analysis', async () => {
  await finish(await claim(await queueClip(user)));
  const running = await claim(await queueClip(user));
  expect((await user.delete('/me', { password: user.password })).status).toBe(204);
  expect(await filesOnDisk(server.services)).toEqual([]);
  await finish(running);
  expect(await filesOnDisk(server.services)).toEqual([]);
  expect(await server.services.db.$count(analyses)).toBe(0);
});

it('makes uploads wait until tomorrow after ten failures, even deleted ones', async () => {
  const clip = await emptyGym();
  const begin = () => user.post('/analyses', { sizeBytes: 1000, durationSec: 8 });
  for (let failure = 0; failure < 10; failure++) {
    const id = await queueClip(user, clip);
    await failAnalysis(server.services, { id, userId: user.id }, NO_PERSON);
    await user.delete(`/analyses/${id}`);
  }
  expect(await tokens()).toBe(10);
  expect(await begin()).toMatchObject({ status: 429, body: { code: 'too_many_failures' } });
  server.clock.advance(DAY);
  expect((await begin()).status).toBe(200);
});
