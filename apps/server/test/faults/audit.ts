import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { OWNED_FILE_KEYS } from '../../src/backup/write-backup.ts';
import { HOUR, shifted } from '../../src/platform/clock.ts';
import { removeStaleScratch } from '../../src/platform/scratch.ts';
import { removeLooseFiles } from '../../src/platform/stored-files.ts';
import { succeeded } from '../api-client.ts';
import { describeClip } from '../clips.ts';
import { eventually } from '../processes.ts';
import type { Deployment } from './deployment.ts';
import { TEAM_PACK_CREDITS, type Player } from './player.ts';

export const SHOT_FRAMES = 93;
const JPEG_END = [0xff, 0xd9];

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
  for (const { id, status, errorCode } of analyses) {
    assert.ok(status === 'done' || status === 'refunded', 'every analysis is done or refunded');
    const outcome = errorCode ?? status;
    assert.equal(outcome, promised.outcomes.get(id) ?? outcome, 'an outcome never changes');
    promised.outcomes.set(id, outcome);
    if (status === 'refunded') continue;

    const { videoUrl, thumbUrl, criteria } = await read(`/analyses/${id}`);
    assert.equal(criteria.length, 18);
    const { packets, streams } = await describeClip(await read(videoUrl));
    assert.equal(packets.length, SHOT_FRAMES, 'the video is whole');
    assert.equal(streams[0].side_data_list, undefined, 'the video is upright');
    assert.deepEqual([...(await read(thumbUrl)).subarray(-2)], JPEG_END, 'the thumbnail is whole');
  }

  const { tokenBalance, grants } = await read('/me/credits');
  const { analysisBalance } = await read(`/teams/${teamId}`);
  const held = tokenBalance + (grants[0]?.balance ?? 0) + analysisBalance;
  const scored = [...promised.outcomes.values()].filter((outcome) => outcome === 'done').length;
  assert.equal(held, promised.creditsBought - scored, 'credits left');
  assert.equal(analysisBalance, (TEAM_PACK_CREDITS - 1) * promised.assigned, 'each assignment counts once');
}

/** What a killed process leaves is removed an hour later, so that sweep is run now before the disk is counted. */
export async function auditFiles({ services, query }: Deployment): Promise<number> {
  const inAnHour = { ...services, clock: { now: () => shifted(new Date(), HOUR) } };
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
