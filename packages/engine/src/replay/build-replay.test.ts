import { REPLAY_JOINTS } from '@shot-analysis/core';
import { describe, expect, it } from 'vitest';
import { editLandmarks, indexesOf, landmarksOf } from '../../test-support/edit-landmarks.ts';
import { PARTS } from '../body/parts.ts';
import { buildSkeleton } from '../body/skeleton.ts';
import type { ShotObservation } from '../observation.ts';
import { buildReplay } from './build-replay.ts';

const replayOf = (observation: ShotObservation) => buildReplay(observation, buildSkeleton(observation));
const KNEE = REPLAY_JOINTS.indexOf('rightKnee');

describe('the replay', () => {
  const shaking = landmarksOf({ camera: { shake: 0.02 } });

  it.each([
    [0, 1280, (u: number, v: number) => [u, v]],
    // Standing the picture upright took a clockwise turn, so in the played one the head points left.
    [1, 720, (u: number, v: number) => [v, 1 - u]],
    [2, 1280, (u: number, v: number) => [1 - u, 1 - v]],
    [3, 720, (u: number, v: number) => [1 - v, u]],
  ] as const)('lies over a shaking picture that was turned %i times', (quarterTurns, width, played) => {
    const replay = replayOf({ ...shaking, picture: { ...shaking.picture, quarterTurns } });
    const { x, y } = shaking.poses[10].landmarks[PARTS.knee.right];
    const [ball] = shaking.ball.flight;
    const near = (spot: number[]) => spot.map((share) => expect.closeTo(share, 2));
    expect(replay.width).toBe(width);
    expect(replay.skeleton[10].joints[KNEE]).toEqual(near(played(x / 1280, y / 720)));
    expect(replay.ballPath.find(({ inFlight }) => inFlight)?.at).toEqual(near(played(ball.x / 1280, ball.y / 720)));
  });

  it('leaves out a hidden joint', () => {
    const hidden = editLandmarks(shaking, indexesOf(['right'], ['knee']), () => ({ visibility: 0.1 }));
    expect(replayOf(hidden).skeleton.filter(({ joints }) => joints[KNEE])).toEqual([]);
  });

  it('stays small at a high frame rate', () => {
    expect(JSON.stringify(replayOf(landmarksOf({ camera: { fps: 240 } }))).length).toBeLessThan(30_000);
  });
});
