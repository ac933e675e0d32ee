import { CRITERIA, overallScore } from '@shot-analysis/core';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { queueClip, SAMPLE_CLIP, waitForOutcome } from '../../test/analyses.ts';
import { describeClip, emptyGym, makeClip, storedOnItsSide } from '../../test/clips.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { createLog } from '../platform/log.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ worker: true, log: createLog('silent') })));
afterAll(() => server.stop());

const analyse = async (user: TestUser, clip?: Uint8Array) => waitForOutcome(user, await queueClip(user, clip));
const tokensOf = async (user: TestUser) => (await user.get('/me/credits')).body.tokenBalance;
const served = async (link: string | null) => (await server.guest.get(link!)).body as Buffer;
const frameTimes = (clip: any) =>
  clip.packets.map((packet: any) => Number(packet.pts_time)).sort((a: number, b: number) => a - b);

const LOCATION = '+48.8577+002.2950/';
const THE_SHOT = ['-ss', '2.5', '-t', '3.5', '-i', SAMPLE_CLIP];
const WITH_SOUND_AND_LOCATION = [
  ...['-f', 'lavfi', '-i', 'sine=duration=3.5', '-map', '0:v', '-map', '1:a'],
  ...['-metadata', `location=${LOCATION}`, '-metadata', 'title=private title'],
  ...['-metadata:s:v', 'handler_name=private handler'],
];

it('scores a geotagged clip with sound, and serves it with neither', async () => {
  const inStream = ['-bsf:v', 'h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+private data'];
  const clip = await makeClip('mov', [...THE_SHOT, ...WITH_SOUND_AND_LOCATION, '-preset', 'veryfast', ...inStream]);
  for (const trace of ['48.8577', 'private title', 'private data']) expect(clip.includes(trace)).toBe(true);

  const user = await server.signUp({ birthYear: server.clock.now().getFullYear() - 10, level: 'club' });
  const analysis = await analyse(user, clip);
  expect(analysis.statusHistory.map(({ status }) => status)).toEqual(['uploading', 'queued', 'processing', 'done']);
  expect(analysis.criteria.map(({ criterion }) => criterion)).toEqual(CRITERIA);
  expect(analysis).toMatchObject({ overallScore: overallScore(analysis.criteria), bands: 'youth', hand: 'right' });
  expect(await tokensOf(user)).toBe(0);

  const [video, thumbnail] = [await served(analysis.videoUrl), await served(analysis.thumbUrl)];
  expect((await describeClip(video)).streams).toMatchObject([{ codec_name: 'h264', width: 1280, height: 720 }]);
  expect((await describeClip(thumbnail)).streams).toMatchObject([{ codec_name: 'mjpeg', height: 240 }]);
  for (const trace of ['48.8577', 'private', 'loci'])
    expect(Buffer.concat([video, thumbnail]).includes(trace)).toBe(false);

  await user.patch('/me', { birthYear: 1990, hand: 'left' });
  expect((await user.get(`/analyses/${analysis.id}`)).body).toMatchObject({ bands: 'youth', hand: 'right' });
});

it("stores a browser's uneven WebM as H.264 with every frame at its time", async () => {
  const uneven = ['-vf', "scale=854:480,select='not(eq(mod(n,7),3))'", '-fps_mode', 'vfr'];
  const vp8 = ['-c:v', 'libvpx', '-deadline', 'realtime', '-b:v', '2M', '-live', '1'];
  const clip = await makeClip('webm', [...THE_SHOT, ...uneven, ...vp8]);
  const stored = await describeClip(await served((await analyse(await server.signUp(), clip)).videoUrl));
  expect(stored.streams).toMatchObject([{ codec_name: 'h264', pix_fmt: 'yuv420p', width: 854, height: 480 }]);
  expect(frameTimes(stored)).toEqual(frameTimes(await describeClip(clip)).map((sec: number) => expect.closeTo(sec, 2)));
});

it('refunds a clip with nobody in it', async () => {
  const user = await server.signUp();
  expect(await analyse(user, await emptyGym())).toMatchObject({ status: 'refunded', errorCode: 'no_person' });
  expect(await tokensOf(user)).toBe(1);
});

it('tries again after a storage error, and serves a rotated clip upright', async () => {
  const user = await server.signUp();
  const { storage } = server.services;
  const put = storage.put.bind(storage);
  let refusals = 0;
  const flaky = vi.spyOn(storage, 'put').mockImplementation((key, path) => {
    return key.endsWith('.mp4') && refusals++ === 0 ? Promise.reject(new Error('storage is away')) : put(key, path);
  });
  const clip = await storedOnItsSide(await makeClip('mp4', [...THE_SHOT, '-preset', 'ultrafast']));
  const analysis = await analyse(user, clip);
  flaky.mockRestore();
  expect([analysis.status, refusals > 1, await tokensOf(user)]).toEqual(['done', true, 0]);

  const stored = await describeClip(await served(analysis.videoUrl));
  expect(stored.streams).toMatchObject([{ codec_name: 'h264', width: 1280, height: 720 }]);
  expect(stored.streams[0].side_data_list).toBeUndefined();
  expect(frameTimes(stored)).toEqual(frameTimes(await describeClip(clip)).map((sec: number) => expect.closeTo(sec, 2)));
  expect((await describeClip(await served(analysis.thumbUrl))).streams).toMatchObject([{ width: 426, height: 240 }]);
});
