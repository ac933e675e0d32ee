import { availableParallelism } from 'node:os';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { execa } from 'execa';
import { toSdrFilter } from './colour.ts';
import { explainFailure, FFMPEG_FLAGS, FfmpegRefusal, processLimits, safeInputArgs } from './ffmpeg.ts';
import { allocateAfresh, type Allocate } from './frame-memory.ts';
import { openFramePipe } from './frame-pipe.ts';
import type { Box, Frame, Size } from './frame.ts';
import type { VideoInfo } from './probe-video.ts';
import { UnreadableVideoError } from './unreadable-video.ts';

/** An opened video, and the signal that ends all work on it. */
export interface Clip {
  path: string;
  info: VideoInfo;
  signal?: AbortSignal;
}

export type QuarterTurns = 0 | 1 | 2 | 3;

export interface FrameRequest {
  /** The whole displayed picture is first scaled to this, then turned, then cut. Use even numbers. */
  size: Size;
  quarterTurns?: QuarterTurns;
  cut?: Box;
  span?: { fromSec: number; toSec: number };
  /** A frame that follows the last one kept by less than this is left out. */
  minGapSec: number;
  /** Skips deblocking, and the frames that no other frame depends on. For sparse reads. */
  hurried?: boolean;
  /** Where to put a frame's pixels. */
  allocate?: Allocate;
}

const DECODE_TIME_LIMIT_MS = 300_000;
const DECODE_THREADS = Math.min(4, availableParallelism());
/** Some builds have no zscale, which is no fault of the clip's. */
const FFMPEG_LACKS_IT = /No such filter|Unrecognized option/;
const TURN_FILTERS = [[], ['transpose=clock'], ['hflip', 'vflip'], ['transpose=cclock']] as const;
/** Writes each frame's time to descriptor 3; the filter prints only for frames that carry some metadata. */
const PRINT_TIMES = ['metadata=mode=add:key=kept:value=1', "metadata=mode=print:key=kept:direct=1:file='pipe\\:3'"];

export function turnedSize({ width, height }: Size, quarterTurns: QuarterTurns): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** The picture at `scale`, in the even numbers that 4:2:0 video needs. */
export function scaledSize({ width, height }: Size, scale: number): Size {
  const even = (length: number) => Math.max(2, 2 * Math.round((length * scale) / 2));
  return { width: even(width), height: even(height) };
}

/** Decodes frames as they are consumed, each with its own time stamp. Leaving the loop early ends ffmpeg. */
export async function* readFrames(clip: Clip, request: FrameRequest): AsyncGenerator<Frame> {
  const { size, quarterTurns = 0, cut, span, allocate = allocateAfresh } = request;
  const { width, height } = cut ?? turnedSize(size, quarterTurns);
  const limits = { timeoutMs: DECODE_TIME_LIMIT_MS, signal: clip.signal };
  const { writeEnd, frames } = await openFramePipe(() => allocate(3 * width * height));
  const ffmpeg = execa('ffmpeg', decodeArgs(clip, request), {
    ...processLimits(limits),
    stdin: undefined,
    stdio: ['ignore', writeEnd, 'pipe', 'pipe'],
    buffer: { fd3: false },
    reject: false,
  });
  // The frames end once both ffmpeg and we have closed the write end.
  void ffmpeg.then(() => writeEnd.destroy());
  const times = printedTimes(ffmpeg.stdio[3]);
  try {
    for await (const rgb of frames as AsyncIterable<Uint8Array>) {
      const time = await times.next();
      if (time.done) break;
      yield { sec: (span?.fromSec ?? 0) + time.value, width, height, rgb };
    }
    const result = await ffmpeg;
    if (result.failed) throw result;
  } catch (error) {
    const failure = explainFailure(error, limits);
    const isDamaged = failure instanceof FfmpegRefusal && !FFMPEG_LACKS_IT.test(failure.message);
    throw isDamaged ? new UnreadableVideoError('damaged', { cause: failure }) : failure;
  } finally {
    ffmpeg.kill('SIGKILL');
    await ffmpeg;
  }
}

function decodeArgs({ path, info }: Clip, { size, quarterTurns = 0, cut, span, minGapSec, hurried }: FrameRequest) {
  const filters = [
    `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${minGapSec})'`,
    `scale=${size.width}:${size.height}:flags=area`,
    ...TURN_FILTERS[quarterTurns],
    ...(cut ? [`crop=${cut.width}:${cut.height}:${cut.x}:${cut.y}`] : []),
    toSdrFilter(info),
    'format=rgb24',
    ...PRINT_TIMES,
  ];
  return [
    ...FFMPEG_FLAGS,
    ...['-threads', `${DECODE_THREADS}`, '-filter_threads', '1'],
    ...(hurried ? ['-skip_frame', 'noref', '-skip_loop_filter', 'all'] : []),
    ...(span && span.fromSec > 0 ? ['-ss', span.fromSec.toFixed(6)] : []),
    ...(span ? ['-t', (span.toSec - span.fromSec).toFixed(6)] : []),
    ...safeInputArgs(path),
    ...[
      '-map',
      '0:V:0',
      '-vf',
      filters.join(','),
      '-fps_mode',
      'passthrough',
      '-threads',
      '1',
      '-f',
      'rawvideo',
      'pipe:1',
    ],
  ];
}

function printedTimes(printed: Readable): AsyncGenerator<number> {
  // Taken now rather than at the first read, since readline drops the lines that come before it has a listener.
  const lines = createInterface({ input: printed })[Symbol.asyncIterator]();
  return (async function* () {
    for await (const line of lines) {
      const time = /pts_time:(\S+)/.exec(line);
      if (time) yield Number(time[1]);
    }
  })();
}
