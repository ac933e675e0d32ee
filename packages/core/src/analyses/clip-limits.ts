export const CLIP_LIMITS = {
  minSec: 3,
  maxSec: 15,
  /** Containers and compressors disagree a little about a clip's length, so the server allows this much either way. */
  serverSlackSec: 0.25,
  maxBytes: 100 * 1024 * 1024,
  /** Up to 4K and 240 fps; the rate has room for a phone's uneven clock. */
  maxLongSidePx: 4096,
  maxShortSidePx: 2160,
  maxFps: 245,
} as const;

/** Why a clip of this length is refused, or null when it is fine. */
export function clipLengthProblem(durationSec: number, slackSec = 0): string | null {
  const { minSec, maxSec } = CLIP_LIMITS;
  const rule = `Clips must be ${minSec}–${maxSec} seconds long.`;
  // Rounded away from the limit, so that the message never shows an allowed length.
  if (durationSec < minSec - slackSec) {
    return `This clip is ${Math.floor(durationSec * 10) / 10} s. ${rule} Film from before the dip until you land.`;
  }
  if (durationSec > maxSec + slackSec) {
    return `This clip is ${Math.ceil(durationSec * 10) / 10} s. ${rule} Trim it to one shot.`;
  }
  return null;
}

/** Why a file of this size is refused, or null when it is fine. */
export function clipSizeProblem(sizeBytes: number): string | null {
  return sizeBytes > CLIP_LIMITS.maxBytes ? 'This clip is over 100 MB. Film at 720p or 1080p and try again.' : null;
}

/** Why a picture of this size and rate is refused, or null when it is fine. */
export function clipFormatProblem({
  width,
  height,
  fps,
}: {
  width: number;
  height: number;
  fps: number;
}): string | null {
  if (Math.max(width, height) > CLIP_LIMITS.maxLongSidePx || Math.min(width, height) > CLIP_LIMITS.maxShortSidePx) {
    return 'This clip is larger than 4K. Film at 720p or 1080p and try again.';
  }
  return fps > CLIP_LIMITS.maxFps ? 'This clip has over 240 frames a second. Film at 30 or 60 and try again.' : null;
}
