import { resolve } from 'node:path';
import { execa, ExecaError, type Options } from 'execa';

const DEFAULT_TIME_LIMIT_MS = 120_000;
export const FFMPEG_FLAGS = ['-v', 'error', '-nostdin'];

export interface RunLimits {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** ffmpeg or ffprobe ran and refused its input. A missing program, a time-out or an abort is a different error. */
export class FfmpegRefusal extends Error {
  override name = 'FfmpegRefusal';
}

/**
 * Names one input that may only be MP4, MOV or WebM. Without the whitelists, a playlist saved as .mp4 would make
 * ffmpeg open other files and addresses; without `file:`, so would an odd file name.
 */
export function safeInputArgs(path: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska', '-i', `file:${resolve(path)}`];
}

export function processLimits({ timeoutMs = DEFAULT_TIME_LIMIT_MS, signal }: RunLimits) {
  return { timeout: timeoutMs, cancelSignal: signal, killSignal: 'SIGKILL', stdin: 'ignore' } satisfies Options;
}

/** What to throw for a failed run: the abort's own reason, a refusal of the input, or our fault as it came. */
export function explainFailure(error: unknown, { signal }: RunLimits): unknown {
  if (signal?.aborted) return signal.reason;
  const refused = error instanceof ExecaError && error.exitCode !== undefined;
  return refused ? new FfmpegRefusal(String(error.stderr).slice(-2000), { cause: error }) : error;
}

async function run(program: string, args: string[], limits: RunLimits) {
  try {
    const { stdout, stderr } = await execa(program, args, processLimits(limits));
    return { stdout, stderr };
  } catch (error) {
    throw explainFailure(error, limits);
  }
}

/** Runs ffmpeg quietly, overwriting its output. It is killed at the time limit or on abort. */
export function runFfmpeg(args: string[], limits: RunLimits = {}) {
  return run('ffmpeg', [...FFMPEG_FLAGS, '-y', ...args], limits);
}

export function runFfprobe(args: string[], limits: RunLimits = {}) {
  return run('ffprobe', ['-v', 'error', ...args], limits);
}
