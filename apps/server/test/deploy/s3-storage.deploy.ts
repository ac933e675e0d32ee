import { pbkdf2 } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../src/platform/config.ts';
import { openS3Storage } from '../../src/platform/s3-storage.ts';
import { isMissingFile } from '../../src/platform/storage.ts';
import { SAMPLE_CLIP } from '../analyses.ts';
import { startS3Server } from './s3-server.ts';

const busyConnections = () => process.getActiveResourcesInfo().filter((kind) => kind === 'TCPSocketWrap').length;

it('strands no connection when the bucket answers faster than the disk', async () => {
  const s3 = await startS3Server();
  onTestFinished(s3.stop);
  const storage = await openS3Storage(readConfig(s3.settings).s3!);
  const before = busyConnections();

  // File reads share their threads with hashing, as they do while players sign in.
  let isHashing = true;
  const hash = () => void (isHashing && pbkdf2('password', 'salt', 20_000, 32, 'sha512', hash));
  for (let thread = 0; thread < 5; thread++) hash();
  await Promise.all(['a', 'b', 'c'].map((key) => storage.put(key, SAMPLE_CLIP))).finally(() => (isHashing = false));

  expect(await s3.countObjects()).toBe(3);
  await expect.poll(busyConnections, { timeout: 20_000 }).toBeLessThanOrEqual(before);
});

it('tells a missing file from other failures', async () => {
  const s3 = await startS3Server();
  const storage = await openS3Storage(readConfig(s3.settings).s3!);
  const whileUp = await storage.read('nothing').catch(isMissingFile);
  await s3.stop();
  expect([whileUp, await storage.read('nothing').catch(isMissingFile)]).toEqual([true, false]);
});
