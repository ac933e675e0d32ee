import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { SAMPLE_CLIP, seedAnalysis, uploadClip } from '../../test/analyses.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { MINUTE } from '../platform/clock.ts';
import { createLog } from '../platform/log.ts';

const clip = await readFile(SAMPLE_CLIP);
const logLines: string[] = [];
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ log: createLog('debug', { write: (line) => void logLines.push(line) }) });
});
afterAll(() => server.stop());

async function ownerWithShot() {
  const owner = await server.signUp();
  const { id, videoUrl, thumbUrl } = (await owner.get(`/analyses/${await seedAnalysis(server, owner)}`)).body;
  return { owner, id, videoUrl, thumbUrl };
}

it('serves the video and thumbnail by link alone, in ranges too', async () => {
  const { videoUrl, thumbUrl } = await ownerWithShot();
  expect((await server.guest.get(thumbUrl)).headers.get('content-type')).toBe('image/jpeg');
  const whole = await server.guest.get(videoUrl);
  expect(whole.body.equals(clip)).toBe(true);
  expect(whole.headers.get('cache-control')).toBe('no-store');

  const part = await server.guest.get(videoUrl, { range: 'bytes=100-199' });
  expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes 100-199/${clip.length}`]);
  expect(part.body).toEqual(clip.subarray(100, 200));
  expect((await server.guest.get(videoUrl, { range: 'bytes=-10' })).body).toEqual(clip.subarray(-10));
  expect((await server.guest.get(videoUrl, { range: `bytes=${clip.length}-` })).status).toBe(416);
});

it('gives another user 404 for the analysis and its files', async () => {
  const { owner, id, videoUrl, thumbUrl } = await ownerWithShot();
  const upload = `/analyses/${await uploadClip(owner)}/upload`;
  const other = await ownerWithShot();
  const replies = await Promise.all([
    ...[`/analyses/${id}`, `/analyses/${id}/video`, videoUrl, thumbUrl, upload].map((path) => other.owner.get(path)),
    other.owner.get(other.videoUrl.replace(other.id, id)),
    other.owner.put(upload, clip),
    other.owner.post(`/analyses/${id}/confirm`),
    other.owner.delete(`/analyses/${id}`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(9).fill(404));
  expect((await other.owner.get('/analyses')).body.items.map((item: any) => item.id)).toEqual([other.id]);
});

it('refuses a link that was altered', async () => {
  const { videoUrl, thumbUrl } = await ownerWithShot();
  const altered = [thumbUrl.replace('thumbnail', 'video'), videoUrl.replace(/\.\d/, '.9'), videoUrl.slice(0, -2)];
  for (const link of altered) expect((await server.guest.get(link)).status).toBe(404);
});

it('ends a link within the hour, or at once on sign-out', async () => {
  const kept = await ownerWithShot();
  const signedOut = await ownerWithShot();
  await signedOut.owner.post('/auth/signout');
  expect((await server.guest.get(signedOut.videoUrl)).status).toBe(404);

  server.clock.advance(29 * MINUTE);
  expect((await server.guest.get(kept.videoUrl)).status).toBe(200);
  server.clock.advance(31 * MINUTE);
  expect((await server.guest.get(kept.videoUrl)).status).toBe(404);
});

it('keeps links, tokens and passwords out of the log', async () => {
  const { owner, id, videoUrl } = await ownerWithShot();
  await server.guest.get(videoUrl);
  await server.guest.get(videoUrl.replace('/video', '/nowhere'));
  await server.guest.call('HEAD', videoUrl);
  const log = logLines.join('');
  expect(log).toContain(`/analyses/${id}/video`);
  const { accessToken, refreshToken } = await owner.tokens();
  for (const secret of [videoUrl.split('.').at(-1), accessToken, refreshToken, owner.password, owner.email]) {
    expect(log).not.toContain(secret);
  }
});
