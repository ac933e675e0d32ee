import { CRITERIA, type Criterion, type ScoredShot } from '@shot-analysis/core';
import { elbowAngle } from '../src/body/angles.ts';
import { mean } from '../src/body/signal.ts';
import { RUBRIC } from '../src/criteria/rubric.ts';
import { type JudgeOptions, judgeShot } from '../src/judge-shot.ts';
import type { ShotObservation } from '../src/observation.ts';
import { describeShot } from '../src/phases/shot.ts';
import { type DrawnOptions, drawShot, FAULTS } from '../test-support/drawn-shooter/index.ts';

/** How a drawn shot reaches the judge: through video and the models, or as its exact landmarks. */
export type Observe = (options: DrawnOptions) => Promise<ShotObservation>;

export const exactLandmarks: Observe = async (options) => drawShot(options).observation;

/** Judges a shot that is meant to get a score. */
export function scored(observation: ShotObservation, options: Partial<JudgeOptions> = {}): ScoredShot {
  const outcome = judgeShot(observation, { bands: 'adult', ...options });
  if (outcome.status === 'failed') throw new Error(`Sent back as ${outcome.errorCode}: ${outcome.message}`);
  return outcome;
}

export async function scoreDrawn(observe: Observe, options: DrawnOptions): Promise<ScoredShot> {
  const { age, hand = 'right' } = options.build ?? {};
  return scored(await observe(options), { bands: age === 'child' ? 'youth' : 'adult', hand });
}

export const rowOf = (shot: ScoredShot, criterion: Criterion) => shot.criteria[CRITERIA.indexOf(criterion)]!;

/** What one injected fault does to the scores, against textbook form filmed from the same place. */
export async function faultEffect(observe: Observe, criterion: Criterion) {
  const { name, ...options }: DrawnOptions & { name: string } = FAULTS[criterion];
  const clean = await scoreDrawn(observe, { camera: options.camera });
  const faulty = await scoreDrawn(observe, options);
  const drop = (of: Criterion) => rowOf(clean, of).score - rowOf(faulty, of).score;
  const named = rowOf(faulty, criterion).fault;
  const othersMoved = mean(CRITERIA.filter((other) => other !== criterion).map((other) => Math.abs(drop(other))));
  const isCaught = drop(criterion) >= 3 && named === name && othersMoved <= 1;
  return { criterion, injected: name, named, drop: drop(criterion), othersMoved, isCaught };
}

/** Signed errors of what the engine measures. The knee, full reach and launch are the values that a player is told. */
export async function measuringErrors(observe: Observe, options: DrawnOptions) {
  const observation = await observe(options);
  const shot = describeShot(observation);
  const { truth } = drawShot(options);
  const told = (criterion: Criterion) => RUBRIC[criterion].measures[0]!.read(shot)?.value ?? NaN;
  const trueFrames = (from: number, to: number) =>
    truth.frames.filter(({ sec }) => sec >= truth.releaseSec + from && sec <= truth.releaseSec + to);
  const elbow = elbowAngle(shot.shooting);
  return {
    knee: told('knee_bend') - truth.loadKneeDeg,
    elbowAtReach: told('follow_through') - Math.max(...trueFrames(0, 0.2).map(({ elbowDeg }) => elbowDeg)),
    elbowEveryFrame: mean(
      trueFrames(-0.3, 0.3).map(({ sec, elbowDeg }) => Math.abs(elbow(shot.skeleton.clock.fromFile(sec)) - elbowDeg)),
    ),
    launch: told('arc') - truth.launchDeg,
    releaseFrames: (observation.releaseSec - truth.releaseSec) * observation.picture.fps,
  };
}
