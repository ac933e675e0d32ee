export { analyzeClip, type AnalyzeOptions } from './analyze-clip.ts';
export { warmUpEngine } from './models/warm-up.ts';
export { writeOverlays } from './overlay/write-overlays.ts';
export { toSdrFilter } from './video/colour.ts';
export { FfmpegRefusal, runFfmpeg, safeInputArgs, type RunLimits } from './video/ffmpeg.ts';
export { probeVideo, type VideoInfo } from './video/probe-video.ts';
export { UnreadableVideoError } from './video/unreadable-video.ts';
