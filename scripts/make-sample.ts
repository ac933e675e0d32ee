// Draws the app's sample clip: a good shooter who barely bends the knees, shoots flat and drops the arm early.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { renderClip, type DrawnOptions } from '../packages/engine/test-support/drawn-shooter/index.ts';

const SAMPLE: DrawnOptions = {
  form: { loadKneeDeg: 144, loadLeanDeg: 15, legDriveSec: 0.17, jumpHeight: 0.07, launchDeg: 42, holdSec: 0.2 },
  camera: { distance: 3.2 },
  scene: { durationSec: 8, releaseSec: 4.51, dribbles: 4 },
};

const folder = join(import.meta.dirname, '../apps/mobile/assets/sample');
await mkdir(folder, { recursive: true });
await renderClip(SAMPLE, join(folder, 'shot.mp4'), ['-preset', 'slow', '-crf', '20', '-g', '60']);
