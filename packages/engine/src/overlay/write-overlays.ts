import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ScoredShot } from '@shot-analysis/core';
import type { Frame } from '../video/frame.ts';
import { probeVideo } from '../video/probe-video.ts';
import { readFrames, scaledSize, type Clip } from '../video/read-frames.ts';

const LONG_SIDE_PX = 1280;

/** Writes a PNG of each phase of a scored shot, with what the engine saw drawn on. Returns their paths, in time order. */
export async function writeOverlays(path: string, shot: ScoredShot, folder: string, name: string): Promise<string[]> {
  const { drawOverlay } = await import('./draw-overlay.ts');
  const clip = { path, info: await probeVideo(path) };
  const phases = Object.entries(shot.phases)
    .flatMap(([phase, sec]) => (sec === null ? [] : [{ phase, sec }]))
    .sort((a, b) => a.sec - b.sec);

  await mkdir(folder, { recursive: true });
  const files: string[] = [];
  for (const { phase, sec } of phases) {
    const [pose] = shot.replay.skeleton.toSorted((a, b) => Math.abs(a.sec - sec) - Math.abs(b.sec - sec));
    const frame = pose && (await frameAt(clip, pose.sec));
    if (!frame) continue;
    const file = join(folder, `${name}-${files.length + 1}-${phase}.png`);
    await writeFile(file, await drawOverlay(frame, pose.joints, shot.replay, `${phase} ${sec.toFixed(2)} s`));
    files.push(file);
  }
  return files;
}

async function frameAt(clip: Clip, sec: number): Promise<Frame | undefined> {
  const size = scaledSize(clip.info, LONG_SIDE_PX / Math.max(clip.info.width, clip.info.height));
  // A replay's times are rounded to the millisecond.
  const span = { fromSec: Math.max(0, sec - 0.002), toSec: sec + 1 };
  for await (const frame of readFrames(clip, { size, span, minGapSec: 0 })) return frame;
}
