const MESSAGES = {
  missing: 'This file could not be found. Choose the clip again.',
  empty: 'This file is empty. Record the clip again, or choose another one.',
  truncated: 'This video is cut short: it did not finish saving or copying. Send the whole clip again.',
  audio_only: 'This file has sound but no picture. Choose a video of your shot.',
  not_video: 'This file is not a video that we can read. Choose an MP4, MOV or WebM clip.',
  damaged: 'This video is damaged, or in a format that we cannot play. Record it again with the camera app.',
  too_short: 'This clip is under half a second long. Film from before the dip until you land.',
  too_long: 'This clip is over 60 seconds long. Trim it to one shot.',
  too_large: 'This clip is larger than 4K or faster than 240 frames a second. Film at 720p or 1080p and try again.',
} as const;

export type UnreadableReason = keyof typeof MESSAGES;

/** The file is at fault. The message names the cause and is fit to show to the player. */
export class UnreadableVideoError extends Error {
  override name = 'UnreadableVideoError';
  readonly reason: UnreadableReason;

  constructor(reason: UnreadableReason, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
    this.reason = reason;
  }
}
