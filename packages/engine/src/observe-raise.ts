import { followBall, type BallFinding, type NoShotReason } from './ball/index.ts';
import type { BallTrack, Point, ShotObservation } from './observation.ts';
import type { ArmRaise } from './people/arm-raises.ts';
import { findPoses, type PosedFrames } from './people/dense-poses.ts';
import { scalePose } from './people/move-pose.ts';
import { startSharpeningArms } from './people/sharper-arms.ts';
import { showsShootingMotion } from './people/shooting-motion.ts';
import { holdsWholeShot, withShotWindow, type ShotWindow } from './people/shot-window.ts';
import { mean, median } from './body/signal.ts';
import { brightnessOf } from './video/brightness.ts';
import { turnedSize, type Clip } from './video/read-frames.ts';

type Release = Extract<BallFinding, { released: true }>;

const MIN_POSES = 5;

/** Takes a close look at one arm raise: the shot that it was, or why it was none. */
export async function observeRaise(
  clip: Clip,
  raise: ArmRaise,
  mayMove = true,
): Promise<ShotObservation | NoShotReason> {
  const seen = await withShotWindow(clip, raise, 'close', async (window) => {
    const posed = await findPoses(window, clip.signal);
    const withSharperArms = await startSharpeningArms(window, posed, clip.signal);
    const finding = findBall(window, posed);
    if (!finding.released) return finding.reason;
    // The ball knows the moment and the pace better than the scan did, above all in slow motion.
    const shot = { topSec: finding.releaseSec, slowness: finding.timeScale ? 1 / finding.timeScale : raise.slowness };
    if (mayMove && !holdsWholeShot(raise, shot, clip.info.durationSec)) return { betterRaise: { ...raise, ...shot } };
    const sharper = await withSharperArms(finding.releaseSec, shot.slowness);
    return toObservation(clip, raise, window, { ...posed, poses: sharper }, finding);
  });
  if (typeof seen === 'string' || !('betterRaise' in seen)) return seen;
  const seenAgain = await observeRaise(clip, seen.betterRaise, false);
  return typeof seenAgain === 'string' ? observeRaise(clip, raise, false) : seenAgain;
}

/** When a ball left the hand in this raise, or null if none was seen to. */
export function releaseIn(clip: Clip, raise: ArmRaise): Promise<number | null> {
  return withShotWindow(clip, raise, 'glance', async (window) => {
    const finding = findBall(window, await findPoses(window, clip.signal));
    return finding.released ? finding.releaseSec : null;
  });
}

/**
 * Whether a second person shot in this raise. Scoring the wrong player is worse than asking again, so a ball lifted
 * in a shooting motion counts even where its flight is hidden.
 */
export function alsoShoots(clip: Clip, raise: ArmRaise): Promise<boolean> {
  return withShotWindow(clip, raise, 'close', async (window) => {
    const posed = await findPoses(window, clip.signal);
    const finding = findBall(window, posed);
    if (finding.released) return true;
    const liftedBall = finding.reason === 'never_left_hands' || finding.reason === 'no_headroom';
    return liftedBall && showsShootingMotion(posed.poses, raise.slowness);
  });
}

function findBall({ allocate }: ShotWindow, posed: PosedFrames): BallFinding {
  return posed.poses.length < MIN_POSES ? { released: false, reason: 'no_ball' } : followBall(posed, allocate);
}

function toObservation(
  { info }: Clip,
  raise: ArmRaise,
  window: ShotWindow,
  { frames, poses }: PosedFrames,
  release: Release,
) {
  const { scale, shift, body } = window;
  const brightness = mean(frames.map((frame) => brightnessOf(frame, body)));
  const { quarterTurns } = raise;
  const fps = 1 / median(frames.slice(1).map(({ sec }, index) => sec - frames[index]!.sec));
  return {
    picture: { ...turnedSize(info, quarterTurns), fps, durationSec: info.durationSec, quarterTurns, brightness },
    poses: poses.map((pose, index) => {
      const { sec, landmarks, world } = scalePose(pose, scale, shift);
      return { sec, landmarks, world, cameraShift: times(release.cameraShifts[index]!, scale) };
    }),
    releaseSec: release.releaseSec,
    ball: ballInPicture(release.ball, window),
    timeScale: release.timeScale,
    remarks: [],
  };
}

function ballInPicture({ radius, held, flight, launch }: BallTrack, { scale, shift }: ShotWindow): BallTrack {
  const move = <T extends Point>(point: T): T => ({
    ...point,
    x: point.x * scale + shift.x,
    y: point.y * scale + shift.y,
  });
  return {
    radius: radius * scale,
    held: held.map(move),
    flight: flight.map(move),
    launch: launch && { ...launch, velocity: times(launch.velocity, scale), gravity: launch.gravity * scale },
  };
}

function times({ x, y }: Point, scale: number): Point {
  return { x: x * scale, y: y * scale };
}
