import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { queueClip, shotScoring, storeSampleMedia } from '../../test/analyses.ts';
import { describeClip, emptyGym, storedOnItsSide } from '../../test/clips.ts';
import { filesOnDisk } from '../../test/stored-files.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { MINUTE } from '../platform/clock.ts';
import { withScratchFolder } from '../platform/scratch.ts';
import { discardFiles, storeFile } from '../platform/stored-files.ts';
import { claimAnalysis } from './claim.ts';
import { finishAnalysis } from './settle.ts';
import { sweepAnalyses } from './sweep.ts';
import { turnVideoJob } from './turn-video.ts';

const tagged = await storedOnItsSide(await emptyGym());
let server: TestServer;
let user: TestUser;
let analysisId: string;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.signUp();
  const { services } = server;
  analysisId = await queueClip(user, tagged);
  const { videoKey: unused, thumbKey } = await storeSampleMedia(services);
  await discardFiles(services.db, [unused]);
  const videoKey = await withScratchFolder(services.config, async (folder) => {
    await writeFile(join(folder, 'tagged'), tagged);
    return storeFile(services, join(folder, 'tagged'), 'mp4');
  });
  const media = { videoKey, videoBytes: tagged.length, thumbKey, videoNeedsTurning: true };
  await finishAnalysis(services, (await claimAnalysis(services, analysisId))!, shotScoring(70), media);
});
afterEach(() => server.stop());

const turn = () => turnVideoJob(server.services, { analysisId }, new AbortController().signal);
const video = async () => (await server.guest.get((await user.get(`/analyses/${analysisId}`)).body.videoUrl)).body;
const run = (query: string) => server.services.db.execute(sql.raw(query));

/** Loses the queue, as a restore does, and says whether the sweep brings the job back. */
async function isQueuedAgain() {
  await run('delete from graphile_worker._private_jobs');
  await run(`update analyses set heartbeat_at = now() - interval '1 minute'`);
  await sweepAnalyses(server.services);
  return (await run(`select from graphile_worker.jobs where task_identifier = 'turn_video'`)).rowCount === 1;
}

it('holds a request for the upright copy, and keeps one file when two workers make it', async () => {
  const [served] = await Promise.all([video(), turn(), turn()]);
  const [stream] = (await describeClip(served)).streams;
  expect([stream.width, stream.height, stream.side_data_list]).toEqual([320, 180, undefined]);
  expect(await filesOnDisk(server.services)).toEqual(['jpg', 'mp4']);
  expect(await isQueuedAgain()).toBe(false);
});

it('leaves no file of an analysis that is deleted while its video is turned', async () => {
  const { storage } = server.services;
  const put = storage.put.bind(storage);
  vi.spyOn(storage, 'put').mockImplementation(async (key, path) => {
    expect((await user.delete(`/analyses/${analysisId}`)).status).toBe(204);
    return put(key, path);
  });
  await turn();
  expect(await filesOnDisk(server.services)).toEqual([]);
});

it('serves the tagged copy while turning fails, and stops trying in the end', async () => {
  vi.spyOn(server.services.storage, 'put').mockRejectedValue(new Error('the disk is full'));
  await expect(turn()).rejects.toThrow('the disk is full');
  server.clock.advance(MINUTE);
  expect(await video()).toEqual(tagged);
  expect(await isQueuedAgain()).toBe(true);

  await run('update analyses set attempt = 9');
  await expect(turn()).rejects.toThrow('the disk is full');
  expect(await isQueuedAgain()).toBe(false);
});
