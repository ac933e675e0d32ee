// Draws the app's sample clip and scores it: a good shooter who barely bends the knees, shoots flat and drops the arm early.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { scoredShotSchema } from '@shot-analysis/core';
import { analyzeClip } from '@shot-analysis/engine';
import { renderClip, type DrawnOptions } from '../packages/engine/test-support/drawn-shooter/index.ts';

const SAMPLE: DrawnOptions = {
  form: { loadKneeDeg: 144, loadLeanDeg: 15, legDriveSec: 0.17, jumpHeight: 0.07, launchDeg: 42, holdSec: 0.2 },
  camera: { distance: 3.2 },
  scene: { durationSec: 8, releaseSec: 4.51, dribbles: 4 },
};

const folder = join(import.meta.dirname, '../apps/mobile/assets/sample');
const clip = join(folder, 'shot.mp4');
await mkdir(folder, { recursive: true });
await renderClip(SAMPLE, clip, ['-preset', 'slow', '-crf', '20', '-g', '60']);

const outcome = await analyzeClip(clip);
if (outcome.status === 'failed') throw new Error(`The sample was sent back: ${outcome.message}`);
await writeFile(join(folder, 'result.json'), `${JSON.stringify(scoredShotSchema.parse(outcome))}\n`);
console.log(`The sample scores ${outcome.overallScore}. Top fixes: ${outcome.topFixes.join(', ')}.`);
