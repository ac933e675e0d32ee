import { resolve } from 'node:path';
import { execa, ExecaError, type Options } from 'execa';

const DEFAULT_TIME_LIMIT_MS = 120_000;
/** How ffmpeg exits when a Ctrl-C or a service's stop reaches it too, which says nothing about the input. */
const INTERRUPTED = 255;
/** A file of a few kilobytes can claim millions of frames, and ffmpeg would build gigabytes of index for them. */
const largestAllocation = (megabytes: number) => ['-max_alloc', String(megabytes * 2 ** 20)];
export const FFMPEG_FLAGS = ['-v', 'error', '-nostdin', ...largestAllocation(256)];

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
  const allowed = ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska', '-max_streams', '32'];
  return [...allowed, '-i', `file:${resolve(path)}`];
}

export function processLimits({ timeoutMs = DEFAULT_TIME_LIMIT_MS, signal }: RunLimits) {
  return { timeout: timeoutMs, cancelSignal: signal, killSignal: 'SIGKILL', stdin: 'ignore' } satisfies Options;
}

/** What to throw for a failed run: the abort's own reason, a refusal of the input, or our fault as it came. */
export function explainFailure(error: unknown, { signal }: RunLimits): unknown {
  if (signal?.aborted) return signal.reason;
  const refused = error instanceof ExecaError && error.exitCode !== undefined && error.exitCode !== INTERRUPTED;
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
  return run('ffprobe', ['-v', 'error', ...largestAllocation(32), ...args], limits);
}
