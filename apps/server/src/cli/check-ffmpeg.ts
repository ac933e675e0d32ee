import { FfmpegRefusal, runFfmpeg } from '@shot-analysis/engine';
import type { Log } from '../platform/log.ts';
import { OperatorError } from '../platform/operator-error.ts';

const encodeBlankFrame = (...options: string[]) =>
  runFfmpeg(['-f', 'lavfi', '-i', 'color=size=16x16', '-frames:v', '1', ...options, '-f', 'null', '-']);

/** Better to refuse to start than to fail every player's clip. */
export async function checkFfmpeg(log: Log): Promise<void> {
  await encodeBlankFrame('-c:v', 'libx264', '-fps_mode', 'vfr').catch((error: unknown) => {
    const problem =
      error instanceof FfmpegRefusal ? `This ffmpeg will not do (${error.message})` : 'ffmpeg did not run';
    throw new OperatorError(`${problem}. Install ffmpeg 5.1 or later, with libx264.`);
  });
  await encodeBlankFrame('-vf', 'zscale').catch(() => {
    log.warn('This ffmpeg has no zscale filter, so HDR clips will fail and be refunded.');
  });
}
