import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { buyProduct, SAMPLE_CLIP, seedAnalysis, uploadClip } from '../../test/analyses.ts';
import { apiClient } from '../../test/api-client.ts';
import { runCommand, tempFolder } from '../../test/processes.ts';
import { serveFromBackup } from '../../test/restored-server.ts';
import { filesOnDisk } from '../../test/stored-files.ts';
import { startTestServer } from '../../test/test-server.ts';
import { users } from '../accounts/tables.ts';
import { analyses } from '../analyses/tables.ts';
import { removeLooseFiles } from '../platform/stored-files.ts';
import { restoreBackup } from './restore-backup.ts';
import { writeBackup } from './write-backup.ts';

const backups = tempFolder();
afterAll(backups.remove);

async function newServer() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  return server;
}

async function serverWithShot() {
  const server = await newServer();
  const user = await server.signUp({ displayName: "O'Player 李 🏀" });
  return { server, user, id: await seedAnalysis(server, user) };
}

it('brings back records, videos and unfinished uploads through the two commands', async () => {
  const { server, user, id } = await serverWithShot();
  await buyProduct(user, 'tokens_3');
  const unconfirmed = await uploadClip(user);
  const folder = join(backups.path, 'a whole backup');
  const { databaseUrl: DATABASE_URL, config } = server.services;
  expect((await runCommand(['backup', folder], { DATABASE_URL, DATA_DIR: config.dataDir })).all).toMatch(/3 files/);
  expect((await stat(folder)).mode & 0o077).toBe(0);

  const restored = await serveFromBackup(folder);
  onTestFinished(restored.stop);
  const sameUser = apiClient(restored.url, user.accessToken);
  for (const path of ['/me', '/me/credits/history']) {
    expect((await sameUser.get(path)).body).toEqual((await user.get(path)).body);
  }
  const analysis = (await sameUser.get(`/analyses/${id}`)).body;
  expect(analysis.criteria).toEqual((await user.get(`/analyses/${id}`)).body.criteria);
  expect((await sameUser.get(analysis.videoUrl)).body.equals(await readFile(SAMPLE_CLIP))).toBe(true);
  expect((await sameUser.post(`/analyses/${unconfirmed}/confirm`)).body.status).toBe('queued');
});

it('keeps a video that is deleted in mid-backup until the copy is done', async () => {
  const { server, user, id } = await serverWithShot();
  const { storage } = server.services;
  const read = storage.read.bind(storage);
  vi.spyOn(storage, 'read').mockImplementation((key) => user.delete(`/analyses/${id}`).then(() => read(key)));
  expect((await writeBackup(server.services, join(backups.path, 'busy'))).files).toHaveLength(2);
  await vi.waitFor(async () => {
    await removeLooseFiles(server.services);
    expect(await filesOnDisk(server.services)).toEqual([]);
  }, 20_000);
});

it('backs up the rest when storage has lost a video, and fails with its name', async () => {
  const { server } = await serverWithShot();
  const { db, storage, databaseUrl: DATABASE_URL, config } = server.services;
  const [{ videoKey }] = await db.select().from(analyses);
  await storage.remove(videoKey!);
  const folder = join(backups.path, 'lacking');
  const { exitCode, all } = await runCommand(['backup', folder], { DATABASE_URL, DATA_DIR: config.dataDir });
  expect([exitCode, all]).toEqual([1, expect.stringContaining(videoKey!)]);

  const { services: restored } = await newServer();
  await restoreBackup(restored, folder);
  expect([await restored.db.$count(analyses), await filesOnDisk(restored)]).toEqual([1, ['jpg']]);
});

it('overwrites nothing, and restores nothing from a damaged backup', async () => {
  const { server } = await serverWithShot();
  const folder = join(backups.path, 'damaged');
  const { files } = await writeBackup(server.services, folder);
  await expect(writeBackup(server.services, folder)).rejects.toThrow(/is not empty/);
  await expect(restoreBackup(server.services, folder)).rejects.toThrow(/overwrites nothing/);

  const { services: unused } = await newServer();
  await expect(restoreBackup(unused, backups.path)).rejects.toThrow(/not a whole backup/);
  await writeFile(join(folder, 'files', files[0]!.key), 'cut short');
  await expect(restoreBackup(unused, folder)).rejects.toThrow(/missing or damaged/);
  expect([await unused.db.$count(users), await filesOnDisk(unused)]).toEqual([0, []]);
});
