import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SAMPLE_CLIP } from '../../test/analyses.ts';
import { filesOnDisk } from '../../test/stored-files.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { MINUTE } from './clock.ts';
import { createLog } from './log.ts';
import { discardFiles, removeLooseFiles, storeFile } from './stored-files.ts';
import { looseFiles } from './tables.ts';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer({ log: createLog('silent') })));
afterEach(() => server.stop());

it('frees the space of a write that failed half-way', async () => {
  const { storage } = server.services;
  const put = storage.put.bind(storage);
  vi.spyOn(storage, 'put').mockImplementation((key, path) =>
    put(key, path).then(() => Promise.reject(new Error('full'))),
  );
  await expect(storeFile(server.services, SAMPLE_CLIP, 'mp4')).rejects.toThrow('full');
  expect(await filesOnDisk(server.services)).toEqual([]);
});

it('removes a deleted video however many other files will not go, and tries those again', async () => {
  const { db, storage } = server.services;
  const remove = storage.remove.bind(storage);
  const refusing = vi
    .spyOn(storage, 'remove')
    .mockImplementation((key) => (key.startsWith('stuck') ? Promise.reject(new Error('not allowed')) : remove(key)));
  await discardFiles(
    db,
    Array.from({ length: 250 }, (_, index) => `stuck/${index}`),
  );
  await discardFiles(db, [await storeFile(server.services, SAMPLE_CLIP, 'mp4')]);

  for (let sweep = 0; sweep < 2; sweep++) await removeLooseFiles(server.services);
  expect([await filesOnDisk(server.services), await db.$count(looseFiles)]).toEqual([[], 250]);

  refusing.mockRestore();
  server.clock.advance(MINUTE);
  await removeLooseFiles(server.services);
  expect(await db.$count(looseFiles)).toBe(0);
});
