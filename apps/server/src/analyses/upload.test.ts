import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buyProduct, SAMPLE_CLIP, uploadClip } from '../../test/analyses.ts';
import { openUpload } from '../../test/open-upload.ts';
import { filesOnDisk } from '../../test/stored-files.ts';
import { startTestServer, type TestServer, type TestUser } from '../../test/test-server.ts';
import { HOUR, SECOND } from '../platform/clock.ts';
import { removeLooseFiles } from '../platform/stored-files.ts';
import { sweepAnalyses } from './sweep.ts';
import { withUploadedClip } from './uploaded-clip.ts';

const clip = await readFile(SAMPLE_CLIP);
let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.signUp();
});
afterEach(() => server.stop());

const begin = async () => (await user.post('/analyses', { sizeBytes: clip.length, durationSec: 8 })).body;
const putPart = (url: string, start: number, end = clip.length) =>
  user.put(url, clip.subarray(start, end), { 'content-range': `bytes ${start}-${end - 1}/${clip.length}` });
const storedClip = (id: string) => withUploadedClip(server.services, id, (path) => readFile(path));
const tokens = async () => (await user.get('/me/credits')).body.tokenBalance;

const openPut = async (uploadUrl: string, headers?: Record<string, number>) =>
  openUpload(new URL(uploadUrl, server.url), await user.accessToken(), headers);

describe('starting an upload', () => {
  it.each([
    [{ sizeBytes: 1000, durationSec: 20 }, 'clip_length'],
    [{ sizeBytes: 1000, durationSec: 2.7 }, 'clip_length'],
    [{ sizeBytes: 100 * 2 ** 20 + 1, durationSec: 8 }, 'clip_too_large'],
    [{ sizeBytes: 0, durationSec: 8 }, 'invalid_request'],
  ])('refuses %j', async (body, code) => {
    expect((await user.post('/analyses', body)).body.code).toBe(code);
  });

  it('allows a quarter second of slack', async () => {
    expect((await user.post('/analyses', { sizeBytes: 1000, durationSec: 15.2 })).status).toBe(200);
  });

  it("bounds one user's unfinished uploads", async () => {
    const largest = () => user.post('/analyses', { sizeBytes: 100 * 2 ** 20, durationSec: 8 });
    const replies = await Promise.all(Array.from({ length: 12 }, largest));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });
});

describe('sending the clip', () => {
  it('keeps what arrived before a cut, and resumes to the same bytes', async () => {
    const { id, uploadUrl } = await begin();
    const { body: cut } = await openPut(uploadUrl, { 'content-length': clip.length });
    cut.write(clip.subarray(0, 70_001));
    await vi.waitFor(async () => expect(await filesOnDisk(server.services)).toEqual(['part']), 20_000);
    await sleep(200);
    cut.destroy();
    const offset = await vi.waitUntil(async () => (await user.get(uploadUrl)).body.offset, 20_000);
    expect(offset).toBeLessThanOrEqual(70_001);

    expect(await putPart(uploadUrl, 0)).toMatchObject({ status: 409, body: { code: 'wrong_offset', offset } });
    expect((await user.post(`/analyses/${id}/confirm`)).body.code).toBe('upload_incomplete');
    expect((await putPart(uploadUrl, offset)).body).toEqual({ offset: clip.length });
    expect((await storedClip(id)).equals(clip)).toBe(true);
  });

  it.each([
    ['trickles for ever', 1],
    ['falls silent', 0],
  ])('refuses a body that %s, and keeps what arrived', async (_, bytesAtATime) => {
    const { id, uploadUrl } = await begin();
    const { body, reply } = await openPut(uploadUrl);
    let sent = 50_000;
    body.write(clip.subarray(0, sent));
    const trickle = setInterval(() => {
      body.write(clip.subarray(sent, (sent += bytesAtATime)));
      server.clock.advance(SECOND);
    }, 100);
    const refusal = await reply.finally(() => clearInterval(trickle));
    body.destroy();
    expect(refusal).toMatchObject({ status: 408, body: { code: 'upload_too_slow' } });
    expect(refusal.body.offset).toBeGreaterThanOrEqual(50_000);

    await putPart(uploadUrl, refusal.body.offset);
    expect((await storedClip(id)).equals(clip)).toBe(true);
  });

  it('takes a part once from simultaneous writers', async () => {
    const { id, uploadUrl } = await begin();
    const replies = await Promise.all(Array.from({ length: 8 }, () => putPart(uploadUrl, 0, 100_000)));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    await putPart(uploadUrl, 100_000);
    expect((await storedClip(id)).equals(clip)).toBe(true);
    expect(await filesOnDisk(server.services)).toEqual(['part', 'part']);
  });

  it.each(['video/mp4', 'application/json', 'text/plain'])('takes the bytes when they are called %s', async (type) => {
    expect((await user.put((await begin()).uploadUrl, clip, { 'content-type': type })).body.offset).toBe(clip.length);
  });

  it('refuses ranges outside the clip and bodies longer than announced', async () => {
    const { uploadUrl } = await begin();
    for (const range of ['bytes 0-9/10', 'bytes 9-0/' + clip.length, `bytes 0-${clip.length}/${clip.length}`, 'x']) {
      expect((await user.put(uploadUrl, clip.subarray(0, 10), { 'content-range': range })).status).toBe(400);
    }
    expect((await user.put(uploadUrl, Buffer.concat([clip, clip]))).status).toBe(413);

    const unannounced = await openPut(uploadUrl);
    for (let copy = 0; copy < 3; copy++) unannounced.body.write(clip);
    expect((await unannounced.reply).status).toBe(413);
    unannounced.body.destroy();
    expect(await filesOnDisk(server.services)).toEqual([]);
  });

  it('removes a cancelled upload at once and an abandoned one after a day', async () => {
    await user.delete(`/analyses/${await uploadClip(user)}`);
    expect(await filesOnDisk(server.services)).toEqual([]);

    const id = await uploadClip(user);
    for (const [hours, status] of [
      [23, 200],
      [2, 404],
    ] as const) {
      server.clock.advance(hours * HOUR);
      await sweepAnalyses(server.services);
      expect((await user.get(`/analyses/${id}`)).status).toBe(status);
    }
    await removeLooseFiles(server.services);
    expect(await filesOnDisk(server.services)).toEqual([]);
  });
});

describe('confirming', () => {
  it('answers 402 with no credit, and keeps the clip for after the purchase', async () => {
    const id = await uploadClip(user);
    expect((await user.post(`/analyses/${id}/confirm`)).status).toBe(402);
    await buyProduct(user, 'tokens_1');
    expect((await user.post(`/analyses/${id}/confirm`)).body).toMatchObject({
      status: 'queued',
      creditSource: 'token',
    });
  });

  it('charges once however often it is repeated, and seals the upload', async () => {
    await buyProduct(user, 'tokens_3');
    const id = await uploadClip(user);
    const replies = await Promise.all(Array.from({ length: 6 }, () => user.post(`/analyses/${id}/confirm`, {})));
    expect(replies.map(({ body }) => body.status)).toEqual(Array(6).fill('queued'));
    expect(await tokens()).toBe(2);
    expect((await putPart(`/analyses/${id}/upload`, 0)).body.code).toBe('upload_sealed');
    expect((await user.delete(`/analyses/${id}`)).body.code).toBe('analysis_running');
  });
});
