import { runFfmpeg, safeInputArgs, toSdrFilter, type RunLimits, type VideoInfo } from '@shot-analysis/engine';

/** The picture alone: no sound, no location and no other metadata. */
const PICTURE_ONLY = ['-map', '0:V:0', '-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact'];
/** Cameras also write their own data inside the stream, as SEI units. */
const WITHOUT_CAMERA_DATA = ['-bsf:v', 'filter_units=remove_types=6'];
const PLAYBACK_SHORT_SIDE_PX = 720;
const THUMBNAIL_SHORT_SIDE_PX = 240;

function canBeCopied(video: VideoInfo): boolean {
  const isPlainH264 = video.codec === 'h264' && ['yuv420p', 'yuvj420p'].includes(video.pixelFormat);
  // A browser's H.264 in WebM has no decoding times, which MP4 needs.
  return isPlainH264 && video.container === 'mp4' && video.hasSquarePixels && !video.isHdr;
}

function scaledTo({ width, height }: VideoInfo, shortSidePx: number): string {
  const factor = Math.min(1, shortSidePx / Math.min(width, height));
  const even = (side: number) => Math.max(2, 2 * Math.round((side * factor) / 2));
  return `scale=${even(width)}:${even(height)},setsar=1`;
}

async function writeMp4(source: string, encoding: string[], target: string, limits: RunLimits) {
  const output = [...PICTURE_ONLY, ...encoding, ...WITHOUT_CAMERA_DATA, '-movflags', '+faststart', '-f', 'mp4', target];
  await runFfmpeg(['-threads', '2', ...safeInputArgs(source), ...output], limits);
}

/** Encodes the clip as upright H.264. Every frame keeps its time, so that the engine's overlay stays in step. */
export function writeUprightCopy(source: string, video: VideoInfo, target: string, limits: RunLimits) {
  const encoding = [
    ...['-vf', `${scaledTo(video, PLAYBACK_SHORT_SIDE_PX)},${toSdrFilter(video)}`],
    ...['-fps_mode', 'vfr', '-enc_time_base', '1:90000'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-g', '30', '-threads', '2'],
  ];
  return writeMp4(source, encoding, target, limits);
}

/** Writes the clip as H.264, by copying its stream where it can. A copied stream keeps its rotation tag. */
export async function writePlaybackCopy(source: string, video: VideoInfo, target: string, limits: RunLimits) {
  const isCopied = canBeCopied(video);
  await (isCopied
    ? writeMp4(source, ['-c:v', 'copy'], target, limits)
    : writeUprightCopy(source, video, target, limits));
  return { hasRotationTag: isCopied && video.rotation !== 0 };
}

/** A JPEG of the playback copy at `atSec`. */
export async function writeThumbnail(
  playbackCopy: string,
  { video, atSec }: { video: VideoInfo; atSec: number },
  target: string,
  limits: RunLimits,
) {
  // The player is waiting, and at this size the decoder's polish cannot be seen.
  const quickSeek = ['-skip_loop_filter', 'all', '-ss', atSec.toFixed(3)];
  const picture = ['-frames:v', '1', '-vf', scaledTo(video, THUMBNAIL_SHORT_SIDE_PX), '-q:v', '4'];
  await runFfmpeg([...quickSeek, ...safeInputArgs(playbackCopy), ...PICTURE_ONLY, ...picture, target], limits);
}
