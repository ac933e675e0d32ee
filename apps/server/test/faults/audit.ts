import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { OWNED_FILE_KEYS } from '../../src/backup/write-backup.ts';
import { HOUR, shifted } from '../../src/platform/clock.ts';
import { removeStaleScratch } from '../../src/platform/scratch.ts';
import type { Services } from '../../src/platform/services.ts';
import { removeLooseFiles } from '../../src/platform/stored-files.ts';
import { succeeded } from '../api-client.ts';
import { describeClip } from '../clips.ts';
import { eventually } from '../processes.ts';
import type { Player } from './player.ts';

/** Holds what the API now says against what it had acknowledged to this player. */
export async function auditPlayer({ promised, answered, teamId }: Player) {
  const read = (path: string) => succeeded(answered((client) => client.get(path)));
  async function readAll(path: string) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await read(`${path}?limit=200${cursor && `&cursor=${cursor}`}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }
  const idsOf = (items: { id: string }[]) => items.map(({ id }) => id).sort();

  assert.deepEqual(idsOf(await readAll('/training-entries')), [...promised.entries].sort(), 'training entries');
  const messages = (await readAll(`/teams/${teamId}/messages`)).sort((a, b) => a.seq - b.seq);
  assert.deepEqual(
    messages.map(({ text }) => text),
    promised.messages,
    'chat messages',
  );

  const analyses = await readAll('/analyses');
  assert.deepEqual(idsOf(analyses), [...promised.analyses].sort(), 'analyses');
  const done = analyses.filter(({ status }) => status === 'done');
  const refunded = analyses.filter(({ status }) => status === 'refunded');
  assert.equal(done.length + refunded.length, analyses.length, 'every analysis is done or refunded');
  for (const { id } of done) {
    const { videoUrl, criteria } = await read(`/analyses/${id}`);
    assert.equal(criteria.length, 18);
    assert.ok((await describeClip(await read(videoUrl))).packets.length >= 100, 'the video is whole');
  }

  const { tokenBalance, grants } = await read('/me/credits');
  const { analysisBalance } = await read(`/teams/${teamId}`);
  const held = tokenBalance + (grants[0]?.balance ?? 0) + analysisBalance;
  assert.equal(held, promised.creditsBought - promised.creditsGone - done.length, 'credits left');
  return { done: done.length, refunds: refunded.map(({ errorCode }) => errorCode as string) };
}

/** What a killed process leaves is removed an hour later, so that sweep is run now before the disk is counted. */
export async function auditFiles(services: Services): Promise<number> {
  const inAnHour = { ...services, clock: { now: () => shifted(new Date(), HOUR) } };
  const query = async (text: string) => (await services.db.$client.query(text)).rows;
  await eventually('loose files to go', async () => {
    await removeLooseFiles(inAnHour);
    return (await query('select from loose_files')).length === 0;
  });
  await removeStaleScratch(services.config, 0);

  const filesIn = async (name: string) => {
    const root = join(services.config.dataDir, name);
    const entries = await readdir(root, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => relative(root, join(entry.parentPath, entry.name)));
  };
  const owned = (await query(OWNED_FILE_KEYS)).map(({ key }) => key);
  assert.deepEqual((await filesIn('files')).sort(), owned.sort(), 'stored files and their records');
  assert.deepEqual(await filesIn('scratch'), [], 'scratch files');
  return owned.length;
}
