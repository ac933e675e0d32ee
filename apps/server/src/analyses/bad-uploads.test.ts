/** Against a real server process that cannot grow past a memory cap. Its ffprobe runs have the same cap each. */
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CLIP_LIMITS } from '@shot-analysis/core';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { runFfprobe, safeInputArgs } from '../../../../packages/engine/src/video/ffmpeg.ts';
import { buyProduct, SAMPLE_CLIP, uploadClip } from '../../test/analyses.ts';
import { signUpThrough, succeeded } from '../../test/api-client.ts';
import { emptyGym, makeClip, withEndlessIndex } from '../../test/clips.ts';
import { openUpload } from '../../test/open-upload.ts';
import { fromSource, startServe, tempFolder } from '../../test/processes.ts';
import { createTestDatabase } from '../../test/shared-cluster.ts';

/** Heap, buffers and thread stacks together, where the system enforces it, as Linux does. */
const MEMORY_CAP_MB = 640;
const CAPPED = ['sh', '-c', `ulimit -d ${MEMORY_CAP_MB * 1024}; exec "$@"`, 'sh', ...fromSource()];
const MEGABYTE = Buffer.alloc(2 ** 20, 'not a video');

const clip = await readFile(SAMPLE_CLIP);
const [database, dataDir] = [await createTestDatabase(), tempFolder()];
let server: Awaited<ReturnType<typeof startServe>>;
let user: Awaited<ReturnType<typeof signUpThrough>>;

beforeAll(async () => {
  const env = { DATABASE_URL: database.url, DATA_DIR: dataDir.path, WORKERS: '0', TEST_PURCHASES: 'true' };
  server = await startServe(env, { command: CAPPED });
  user = await signUpThrough(server.url);
  await buyProduct(user, 'tokens_1');
});
afterEach(async () => expect((await user.get('/me/credits')).body.tokenBalance, 'nothing is charged').toBe(1));
afterAll(async () => {
  await server?.stop();
  await database.drop();
  dataDir.remove();
});

const lavfi = (extension: string, source: string, ...args: string[]) =>
  makeClip(extension, ['-f', 'lavfi', '-i', source, ...args]);

it.each([
  ['text', async () => Buffer.from('not a video\n'), /not a video/],
  ['a playlist', async () => Buffer.from('ffconcat version 1.0\nfile other.mp4\n'), /not a video/],
  ['a photo', () => lavfi('jpg', 'color', '-frames:v', '1'), /not a video/],
  ['an AVI', () => lavfi('avi', 'color=duration=5'), /MP4, MOV or WebM/],
  ['a cut file', async () => clip.subarray(0, clip.length / 2), /cut short/],
  ['sound alone', () => lavfi('mp4', 'sine=duration=5'), /no picture/],
  ['20 s said to be 8', () => emptyGym({ seconds: 20 }), /3–15 seconds/],
  ['an hour of frames', () => emptyGym({ size: '16x16', seconds: 3600, fps: 30 }), /3–15 seconds/],
  ['frames a day apart', () => lavfi('webm', 'color=size=16x16:rate=1/86400', '-frames:v', '99'), /3–15 seconds/],
  ['an index of 80 million frames', async () => withEndlessIndex(await emptyGym()), /cut short/],
  ['over 240 fps', () => emptyGym({ size: '32x32', fps: 480 }), /240 frames/],
  ['over 4K', () => emptyGym({ size: '5120x2880', fps: 1 }), /4K/],
])('refuses %s by its cause', async (_, make, cause) => {
  const reply = await user.post(`/analyses/${await uploadClip(user, await make())}/confirm`);
  expect(reply).toMatchObject({ status: 422, body: { message: expect.stringMatching(cause) } });
});

it('builds no index for 80 million frames where there is no cap either', async () => {
  const path = join(dataDir.path, 'endless.mp4');
  await writeFile(path, withEndlessIndex(await emptyGym()));
  const { stdout } = await runFfprobe(['-of', 'json', '-show_entries', 'packet=pts', ...safeInputArgs(path)]);
  expect(JSON.parse(stdout).packets).toEqual([]);
});

/** Announces the largest clip allowed, and sends this many megabytes as fast as the server takes them. */
async function flood(megabytes: number, accessToken?: string) {
  const { id, uploadUrl } = await succeeded(
    user.post('/analyses', { sizeBytes: CLIP_LIMITS.maxBytes, durationSec: 8 }),
  );
  const { body, reply } = openUpload(new URL(uploadUrl, server.url), accessToken ?? (await user.accessToken()));
  const closed = new Promise((resolve) => body.on('close', resolve));
  // Not piped, since Node's client would stop sending at the reply.
  for (let sent = 0; sent < megabytes && !body.destroyed; sent++) {
    await Promise.race([new Promise((resolve) => body.write(MEGABYTE, resolve)), closed]);
  }
  body.end();
  const [answer] = await Promise.all([reply, closed]);
  return { ...answer, id };
}

it('refuses and cuts off bodies that never end, which together far outweigh its memory', async () => {
  const floods = await Promise.all([
    ...Array.from({ length: 6 }, () => flood(Infinity)),
    flood(Infinity, 'signed-out'),
  ]);
  expect(floods.map(({ body }) => body.code)).toEqual([...Array(6).fill('upload_too_long'), 'signed_out']);
  for (const { id } of floods) await succeeded(user.delete(`/analyses/${id}`));
});

it('takes the largest file allowed, and refuses it for being no video', async () => {
  const { id, body } = await flood(100);
  expect(body).toEqual({ offset: CLIP_LIMITS.maxBytes });
  expect((await user.post(`/analyses/${id}/confirm`)).body.code).toBe('unreadable_video');
});

it('still accepts a good clip under the cap', async () => {
  const other = await signUpThrough(server.url);
  await buyProduct(other, 'tokens_1');
  expect((await other.post(`/analyses/${await uploadClip(other)}/confirm`)).body.status).toBe('queued');
});
