import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isRunning, overallScore, type Analysis, type ScoredShot } from '@shot-analysis/core';
import { runFfmpeg } from '@shot-analysis/engine';
import { judgeShot } from '../../../packages/engine/src/judge-shot.ts';
import { drawShot } from '../../../packages/engine/test-support/drawn-shooter/index.ts';
import { finishAnalysis, type StoredMedia } from '../src/analyses/settle.ts';
import { analyses } from '../src/analyses/tables.ts';
import { withScratchFolder } from '../src/platform/scratch.ts';
import type { Services } from '../src/platform/services.ts';
import { storeFile } from '../src/platform/stored-files.ts';
import { succeeded, type ApiClient } from './api-client.ts';

/** The drawn shooter: 8 s of 720p H.264. */
export const SAMPLE_CLIP = join(import.meta.dirname, '../../mobile/assets/sample/shot.mp4');

/** Uploads a clip without confirming it, and returns the analysis's id. */
export async function uploadClip(user: ApiClient, clip: string | Uint8Array = SAMPLE_CLIP): Promise<string> {
  const bytes = typeof clip === 'string' ? await readFile(clip) : clip;
  const { id, uploadUrl } = await succeeded(user.post('/analyses', { sizeBytes: bytes.length, durationSec: 8 }));
  await succeeded(user.put(uploadUrl, bytes));
  return id;
}

export function buyProduct(user: ApiClient, productId: string, teamId?: string) {
  return succeeded(user.post('/purchases', { productId, teamId, storeTransactionId: crypto.randomUUID() }));
}

/** Buys a token, uploads the clip and confirms it. */
export async function queueClip(user: ApiClient, clip?: string | Uint8Array): Promise<string> {
  await buyProduct(user, 'tokens_1');
  const id = await uploadClip(user, clip);
  await succeeded(user.post(`/analyses/${id}/confirm`, {}));
  return id;
}

export async function waitForOutcome(user: ApiClient, id: string, pollMs = 50): Promise<Analysis> {
  for (let poll = 0; poll < 2000; poll++) {
    const analysis: Analysis = await succeeded(user.get(`/analyses/${id}`));
    if (!isRunning(analysis.status)) return analysis;
    await sleep(pollMs);
  }
  throw new Error('The analysis is still running.');
}

let drawnResult: ScoredShot | undefined;

/** The drawn shooter's result, with its rows moved so that they add up to `score`. */
export function shotScoring(score: number): ScoredShot {
  drawnResult ??= judgeShot(drawShot({ scene: { durationSec: 8, releaseSec: 4.51 } }).observation, {
    bands: 'adult',
  }) as ScoredShot;
  const sum = Math.round(score * 1.8);
  const criteria = drawnResult.criteria.map((row, index) => ({ ...row, score: Math.floor((sum + index) / 18) }));
  return { ...drawnResult, criteria, overallScore: overallScore(criteria) };
}

let thumbnail: Promise<Buffer> | undefined;

export async function storeSampleMedia(services: Services): Promise<StoredMedia> {
  return withScratchFolder(services.config, async (folder) => {
    const path = join(folder, 'thumb.jpg');
    thumbnail ??= runFfmpeg(['-i', SAMPLE_CLIP, '-frames:v', '1', '-vf', 'scale=320:-2', path]).then(() =>
      readFile(path),
    );
    await writeFile(path, await thumbnail);
    return {
      videoKey: await storeFile(services, SAMPLE_CLIP, 'mp4'),
      videoBytes: (await stat(SAMPLE_CLIP)).size,
      thumbKey: await storeFile(services, path, 'jpg'),
    };
  });
}

/** A finished analysis for tests of what comes after the engine. It spends no credit. Returns its id. */
export async function seedAnalysis(
  server: { services: Services },
  user: { id: string },
  { overallScore = 70, at, shot }: { overallScore?: number; at?: Date | string; shot?: Partial<ScoredShot> } = {},
): Promise<string> {
  const now = at ? new Date(at) : server.services.clock.now();
  const statusHistory = (['uploading', 'queued', 'processing'] as const).map((status) => ({
    status,
    at: now.toISOString(),
  }));
  const media = await storeSampleMedia(server.services);
  const [row] = await server.services.db
    .insert(analyses)
    .values({
      ...{ userId: user.id, status: 'processing', statusHistory, creditSource: 'token', createdAt: now },
      ...{ durationSec: 8, sizeBytes: media.videoBytes, uploadedBytes: media.videoBytes },
    })
    .returning();
  const then = { ...server.services, clock: { now: () => now } };
  await finishAnalysis(then, row!, { ...shotScoring(overallScore), ...shot }, media);
  return row!.id;
}
