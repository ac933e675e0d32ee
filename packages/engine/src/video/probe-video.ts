import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { FfmpegRefusal, runFfprobe, safeInputArgs, type RunLimits } from './ffmpeg.ts';
import { UnreadableVideoError } from './unreadable-video.ts';

export interface VideoInfo {
  /** `mp4` covers MOV, and `webm` covers Matroska. */
  container: 'mp4' | 'webm';
  codec: string;
  pixelFormat: string;
  /** As displayed, after the rotation tag and the pixel aspect. */
  width: number;
  height: number;
  /** Clockwise degrees by which a player turns the stored picture. */
  rotation: 0 | 90 | 180 | 270;
  hasSquarePixels: boolean;
  /** The mean rate; the frames themselves may be unevenly spaced. */
  fps: number;
  /** Until the last frame ends, on the clock that a player shows. */
  durationSec: number;
  isHdr: boolean;
  hasAudio: boolean;
  /** ffmpeg's names for the colour tags; null where the file has none. */
  colour: { matrix: string | null; transfer: string | null; primaries: string | null };
}

const PROBE_TIME_LIMIT_MS = 20_000;
/** Minutes of the fastest video allowed, and a bound on the work that a file of tiny packets can cause. */
const MAX_PACKETS = 100_000;
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const CUT_SHORT = /partial file|ended prematurely/i;

const seconds = z.coerce.number().optional().catch(undefined);
const reportSchema = z.object({
  format: z.object({ format_name: z.string(), start_time: seconds }),
  streams: z.array(
    z.object({
      index: z.number(),
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      pix_fmt: z.string().optional(),
      width: z.number().optional(),
      height: z.number().optional(),
      sample_aspect_ratio: z.string().optional(),
      color_space: z.string().optional(),
      color_transfer: z.string().optional(),
      color_primaries: z.string().optional(),
      disposition: z.object({ attached_pic: z.number() }),
      side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
    }),
  ),
  packets: z.array(z.object({ stream_index: z.number(), pts_time: seconds, flags: z.string() })).default([]),
});
type Report = z.infer<typeof reportSchema>;
type Stream = Report['streams'][number];

const ENTRIES = [
  'format=format_name,start_time',
  'stream=index,codec_type,codec_name,pix_fmt,width,height,sample_aspect_ratio,color_space,color_transfer,color_primaries',
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
  'packet=stream_index,pts_time,flags',
].join(':');

/**
 * Describes the first video stream (ffmpeg's `0:V:0`). Length and rate come from the packets, since a browser's WebM
 * states neither and a cut file states them wrongly.
 */
export async function probeVideo(path: string, limits: RunLimits = {}): Promise<VideoInfo> {
  const { report, complaints } = await readReport(path, limits);
  if (CUT_SHORT.test(complaints)) throw new UnreadableVideoError('truncated');

  const hasAudio = report.streams.some((stream) => stream.codec_type === 'audio');
  const video = report.streams.find((stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic);
  if (!video) throw new UnreadableVideoError(hasAudio ? 'audio_only' : 'not_video');
  const times = frameTimes(report, video);
  if (times.length === 0) throw new UnreadableVideoError('truncated');
  if (times.length === 1) throw new UnreadableVideoError('not_video');
  if (!video.codec_name || !video.pix_fmt || !video.width || !video.height) throw new UnreadableVideoError('damaged');

  const frameSec = (times.at(-1)! - times[0]!) / (times.length - 1);
  if (frameSec <= 0) throw new UnreadableVideoError('damaged');
  return {
    container: report.format.format_name.includes('matroska') ? 'webm' : 'mp4',
    codec: video.codec_name,
    pixelFormat: video.pix_fmt,
    ...displayedShape(video, video.width, video.height),
    fps: 1 / frameSec,
    durationSec: times.at(-1)! + frameSec,
    isHdr: HDR_TRANSFERS.includes(video.color_transfer ?? ''),
    hasAudio,
    colour: {
      matrix: video.color_space ?? null,
      transfer: video.color_transfer ?? null,
      primaries: video.color_primaries ?? null,
    },
  };
}

async function readReport(path: string, limits: RunLimits) {
  const file = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new UnreadableVideoError('missing') : error;
  });
  if (!file.isFile()) throw new UnreadableVideoError('not_video');
  if (file.size === 0) throw new UnreadableVideoError('empty');

  const args = ['-of', 'json=c=1', '-show_entries', ENTRIES, '-read_intervals', `%+#${MAX_PACKETS}`];
  try {
    const run = await runFfprobe([...args, ...safeInputArgs(path)], { timeoutMs: PROBE_TIME_LIMIT_MS, ...limits });
    return { report: reportSchema.parse(JSON.parse(run.stdout)), complaints: run.stderr };
  } catch (cause) {
    if (!(cause instanceof FfmpegRefusal)) throw cause;
    throw new UnreadableVideoError((await wasCutShort(path, cause.message)) ? 'truncated' : 'not_video', { cause });
  }
}

/** ffprobe misses the index of any file named .mp4, so only one that starts like an MP4 has lost it. */
async function wasCutShort(path: string, complaints: string): Promise<boolean> {
  const start = await buffer(createReadStream(path, { end: 7 }));
  return start.subarray(4).toString('latin1') === 'ftyp' || CUT_SHORT.test(complaints);
}

/** When each frame shows. Packets flagged D were trimmed away by an edit list and only prime the decoder. */
function frameTimes({ packets, format }: Report, video: Stream): number[] {
  return packets
    .filter((packet) => packet.stream_index === video.index && !packet.flags.includes('D'))
    .flatMap(({ pts_time }) => (pts_time === undefined ? [] : [pts_time - (format.start_time ?? 0)]))
    .sort((a, b) => a - b);
}

function displayedShape(video: Stream, storedWidth: number, height: number) {
  const [across, down] = (video.sample_aspect_ratio ?? '').split(':').map(Number);
  const width = Math.round(across && down ? (storedWidth * across) / down : storedWidth);
  const anticlockwise = video.side_data_list.find((entry) => entry.rotation !== undefined)?.rotation ?? 0;
  const rotation = ([0, 90, 180, 270] as const)[-Math.round(anticlockwise / 90) & 3]!;
  const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  return { ...size, rotation, hasSquarePixels: width === storedWidth };
}
