import { CLIP_LIMITS, clipFormatProblem, type Retake } from '@shot-analysis/core';
import { partOf, SIDES } from './body/parts.ts';
import type { ShotObservation } from './observation.ts';
import { alsoShoots, observeRaise, releaseIn } from './observe-raise.ts';
import { findArmRaises, type ArmRaise } from './people/arm-raises.ts';
import { likeliestShots, raisesByOthers } from './people/choose-raises.ts';
import type { Track } from './people/people-tracker.ts';
import { scanPeople, type Effort } from './people/scan-people.ts';
import { withoutTurnedPhantoms } from './people/way-up.ts';
import { RETAKES, type RetakeCause } from './retakes.ts';
import { probeVideo, type VideoInfo } from './video/probe-video.ts';
import type { Clip } from './video/read-frames.ts';
import { UnreadableVideoError } from './video/unreadable-video.ts';

export interface ObserveOptions {
  signal?: AbortSignal;
  /** What `probeVideo` said of these same bytes, for a caller that has already asked. */
  probed?: VideoInfo;
  /** Called with the share of the work that is done, from 0 to 1. It never goes back. */
  onProgress?: (share: number) => void;
}

export type Observed = { status: 'observed'; observation: ShotObservation } | ({ status: 'failed' } & Retake);

const LENGTH_SEC = { least: 0.5, most: 60 };
const SAME_SHOT_SEC = 1;
const VISIBLE = 0.8;
const DARK = 0.12;
/** Where each stage ends, as a share of the work. */
const PROGRESS = { quick: [0, 0.4], thorough: [0.45, 0.6], measured: 0.9 } as const;

/** Everything that reads pixels: finds the one shot in a file and reports what was seen of it. */
export async function observeShot(
  path: string,
  { signal, probed, onProgress }: ObserveOptions = {},
): Promise<Observed> {
  try {
    const clip = openClip(path, probed ?? (await probeVideo(path, { signal })), signal);
    const quick = await search(clip, 'quick', onProgress);
    const found =
      typeof quick === 'string' && quick !== 'two_shooters' ? await search(clip, 'thorough', onProgress) : quick;
    return typeof found === 'string'
      ? { status: 'failed', ...RETAKES[found] }
      : { status: 'observed', observation: found };
  } catch (error) {
    if (!(error instanceof UnreadableVideoError)) throw error;
    return { status: 'failed', errorCode: 'unreadable_video', message: error.message };
  }
}

function openClip(path: string, info: VideoInfo, signal?: AbortSignal): Clip {
  if (info.durationSec < LENGTH_SEC.least - 1 / info.fps) throw new UnreadableVideoError('too_short');
  if (info.durationSec > LENGTH_SEC.most + CLIP_LIMITS.serverSlackSec) throw new UnreadableVideoError('too_long');
  if (clipFormatProblem(info)) throw new UnreadableVideoError('too_large');
  return { path, info, signal };
}

async function search(clip: Clip, effort: Effort, onProgress?: (share: number) => void) {
  const [from, to] = PROGRESS[effort];
  const { people, someoneIsCutOff, brightness } = await scanPeople(clip, effort, (share) =>
    onProgress?.(from + share * (to - from)),
  );
  const everyRaise = withoutTurnedPhantoms(people).flatMap((person) => findArmRaises(person, clip.info));
  const raises = likeliestShots(everyRaise);
  let cause: RetakeCause | undefined;
  for (const [index, raise] of raises.entries()) {
    const observation = await observeRaise(clip, raise);
    if (typeof observation !== 'string') {
      onProgress?.(PROGRESS.measured);
      const byOthers = raisesByOthers(everyRaise, raise);
      for (const other of byOthers) if (await alsoShoots(clip, other)) return 'two_shooters';
      const untried = raises.slice(index + 1).filter((other) => !byOthers.includes(other) && other.isLifted);
      return withRemarkOnOtherShots(clip, observation, untried);
    }
    cause ??= observation;
  }
  if (cause) return cause;
  if (people.some(showsBody)) return 'no_raise';
  if (someoneIsCutOff) return 'legs_cut_off';
  return brightness < DARK ? 'too_dark' : 'nobody';
}

/** A face alone, as in a selfie or on a poster, is no player. */
function showsBody(person: Track): boolean {
  return person.some((pose) => SIDES.some((side) => partOf(pose, side, 'knee').visibility > VISIBLE));
}

async function withRemarkOnOtherShots(clip: Clip, observation: ShotObservation, raises: ArmRaise[]) {
  for (const raise of raises) {
    const isAnotherMoment = (sec: number) => Math.abs(sec - observation.releaseSec) > SAME_SHOT_SEC * raise.slowness;
    const releaseSec = isAnotherMoment(raise.topSec) ? await releaseIn(clip, raise) : null;
    if (releaseSec === null || !isAnotherMoment(releaseSec)) continue;
    const remark = `This clip has more than one shot. We scored the clearest, at ${observation.releaseSec.toFixed(1)} s.`;
    return { ...observation, remarks: [...observation.remarks, remark] };
  }
  return observation;
}
