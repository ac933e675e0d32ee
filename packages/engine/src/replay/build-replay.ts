import type { Replay, ReplayJoint } from '@shot-analysis/core';
import { REPLAY_JOINTS } from '@shot-analysis/core';
import type { Skeleton, Track } from '../body/skeleton.ts';
import type { BallSighting, Picture, Point, ShotObservation } from '../observation.ts';
import { rounded } from '../scoring/rounding.ts';

/** The app draws between frames, so more than 30 a second would only make the result larger. */
const SHORTEST_STEP_SEC = 1 / 32;
const FAINTEST_JOINT = 0.3;

/** A pixel of the upright working picture, as shares of the picture that the player's phone plays. */
function playedSpot({ x, y }: Point, { width, height, quarterTurns }: Picture): number[] {
  let [u, v] = [x / width, y / height];
  for (let turn = 0; turn < quarterTurns; turn++) [u, v] = [v, 1 - u];
  return [rounded(u, 3), rounded(v, 3)];
}

function trackOf(skeleton: Skeleton, joint: ReplayJoint): Track {
  if (joint === 'nose') return skeleton.nose;
  const side = joint.startsWith('left') ? 'left' : 'right';
  return skeleton[side][joint.slice(side.length).toLowerCase() as keyof Skeleton['left']];
}

export function buildReplay({ picture, ball }: ShotObservation, skeleton: Skeleton): Replay {
  const { clock } = skeleton;
  const thinned = <T extends { sec: number }>(items: T[]) => {
    let last = -Infinity;
    return items.filter(({ sec }) => {
      const isDue = clock.fromFile(sec) - last >= SHORTEST_STEP_SEC;
      if (isDue) last = clock.fromFile(sec);
      return isDue;
    });
  };
  const path = (sightings: BallSighting[], inFlight: boolean) =>
    thinned(sightings).map((seen) => ({ sec: rounded(seen.sec, 3), at: playedSpot(seen, picture), inFlight }));
  const isSideways = picture.quarterTurns % 2 === 1;
  const [width, height] = isSideways ? [picture.height, picture.width] : [picture.width, picture.height];

  return {
    width,
    height,
    fps: rounded(picture.fps, 2),
    skeleton: thinned(skeleton.frames).map(({ sec, cameraShift }) => ({
      sec: rounded(sec, 3),
      joints: REPLAY_JOINTS.map((joint) => {
        const [track, t] = [trackOf(skeleton, joint), clock.fromFile(sec)];
        if (track.visibility(t) < FAINTEST_JOINT || track.inPicture(t) < 0.5) return null;
        const { x, y } = track.pixel(t);
        return playedSpot({ x: x + cameraShift.x, y: y + cameraShift.y }, picture);
      }),
    })),
    ballPath: [...path(ball.held, false), ...path(ball.flight, true)],
    ballRadius: rounded(ball.radius / height, 4),
  };
}
