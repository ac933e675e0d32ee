import { CRITERIA, type Criterion, overallScore, type ScoredShot, scoredShotSchema } from '@shot-analysis/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyShot, TEXTBOOK_SHOOTERS } from '../eval/cases.ts';
import { exactLandmarks, faultEffect, rowOf, scored, scoreDrawn } from '../eval/known-answers.ts';
import { drawShot, FAULTS } from '../test-support/drawn-shooter/index.ts';
import {
  editLandmarks,
  indexesOf,
  landmarksOf,
  mapPicture,
  moveLandmarks,
  trim,
} from '../test-support/edit-landmarks.ts';
import { ARM, LEG, SIDES } from './body/parts.ts';
import { judgeShot } from './judge-shot.ts';

const FLAWED = { loadKneeDeg: 146, launchDeg: 43, releaseLeanDeg: 11, holdSec: 0.3 };

const notSeen = ({ criteria }: ScoredShot) =>
  criteria.filter(({ confidence }) => confidence === 'not_seen').map(({ criterion }) => criterion);

function expectSameScores(shot: ScoredShot, base: ScoredShot, within: number) {
  for (const criterion of CRITERIA) {
    expect(Math.abs(rowOf(shot, criterion).score - rowOf(base, criterion).score), criterion).toBeLessThanOrEqual(
      within,
    );
  }
}

describe('known answers on exact landmarks', () => {
  it.each(Object.entries(TEXTBOOK_SHOOTERS))('scores textbook form 97 or more: %s', async (_, options) => {
    expect((await scoreDrawn(exactLandmarks, options)).overallScore).toBeGreaterThanOrEqual(97);
  });

  it.each(CRITERIA)('pins a fault in %s on that criterion and names it', async (criterion) => {
    expect(await faultEffect(exactLandmarks, criterion)).toMatchObject({
      isCaught: true,
      named: FAULTS[criterion].name,
    });
  });

  it('finds the phases', () => {
    const { truth, observation } = drawShot();
    const { phases } = scored(observation);
    for (const phase of ['pocket', 'load', 'set', 'apex', 'land'] as const) {
      expect(Math.abs(phases[phase]! - truth.moments[phase]), phase).toBeLessThan(0.07);
    }
  });
});

describe('the same shot, recorded differently', () => {
  const observation = landmarksOf({ form: FLAWED });
  const base = scored(observation);

  it('scores a left-hander as the mirror image, whatever hand the profile names', () => {
    const mirrored = scored(landmarksOf({ form: FLAWED, build: { hand: 'left' } }), { hand: 'right' });
    expect([base.hand, mirrored.hand]).toEqual(['right', 'left']);
    expectSameScores(mirrored, base, 0);
  });

  it.each([
    ['60 frames a second', { camera: { fps: 60 } }],
    ['24 frames a second', { camera: { fps: 24 } }],
    ['a far camera', { camera: { distance: 7 } }],
    ['a shaking, panning camera', { camera: { distance: 4, shake: 0.02, pan: { x: 0.03, y: 0.02 } } }],
    ['dribbles first', { scene: { dribbles: 2, releaseSec: 2.8, durationSec: 4.2 } }],
    ['4× slow motion', { camera: { timeScale: 0.25 }, scene: { releaseSec: 5.5, durationSec: 10 } }],
  ])('keeps every score within a point with %s', (_, options) => {
    expectSameScores(scored(landmarksOf({ form: FLAWED, ...options })), base, 1);
  });

  it('undoes a tilted phone', () => {
    const [sin, cos] = [Math.sin(0.17), Math.cos(0.17)];
    const far = landmarksOf({ camera: { distance: 4.5 } });
    const tilted = mapPicture(far, ({ x, y }) => ({
      x: 500 + (x - 500) * cos - (y - 400) * sin,
      y: 400 + (x - 500) * sin + (y - 400) * cos,
    }));
    expectSameScores(scored(tilted), scored(far), 0);
  });

  it('is not misled by swapped arms, a stray landmark or dropped frames', () => {
    const frameAt = (t: number) => observation.poses.find(({ sec }) => sec >= observation.releaseSec + t - 1e-6)!;
    const swapped = editLandmarks(observation, indexesOf([...SIDES], ARM), (landmark, t, index) =>
      t > 0.1 && t < 0.22 ? frameAt(t).landmarks[index + (index % 2 ? 1 : -1)] : landmark,
    );
    const strayed = moveLandmarks(swapped, indexesOf(['right'], ['knee']), (t) => ({
      x: Math.abs(t + 0.35) < 0.017 ? 0.15 : 0,
    }));
    expectSameScores(scored({ ...strayed, poses: strayed.poses.filter((_, index) => index % 7 !== 3) }), base, 1);
  });
});

describe('what the camera cannot see', () => {
  it('measures stance, elbow and shoulders from the front, and claims no arc', () => {
    const shot = scored(landmarksOf({ form: { launchDeg: 37 }, camera: { azimuthDeg: 90 } }));
    const confidences = (['stance_width', 'elbow_position', 'shoulders_square'] as const).map(
      (of) => rowOf(shot, of).confidence,
    );
    expect(confidences).toEqual(['measured', 'measured', 'measured']);
    expect(notSeen(shot)).toEqual(['hip_alignment', 'wrist_snap', 'arc']);
    expect(shot).toMatchObject({ view: 'front', remarks: [expect.stringContaining('Filmed from the front')] });
  });

  it('does not call an elbow flared from the side', () => {
    const { fault, note } = rowOf(scored(landmarksOf({ form: { elbowFlareDeg: 80 } })), 'elbow_position');
    expect(fault).not.toBe('elbow_flare');
    expect(note).not.toMatch(/flare/);
  });

  it('does not judge a hidden guide hand, wherever the model puts it', () => {
    const dropped = landmarksOf({ form: { ...FLAWED, guideHand: 'drops' } });
    expect(rowOf(scored(dropped), 'guide_hand').fault).toBe('guide_hand_drops');

    const shot = scored(editLandmarks(dropped, indexesOf(['left'], ARM), () => ({ visibility: 0.3 })));
    const seen = shot.criteria.filter(({ confidence }) => confidence !== 'not_seen');
    expect(rowOf(shot, 'guide_hand')).toMatchObject({
      confidence: 'not_seen',
      score: Math.round(seen.reduce((total, { score }) => total + score, 0) / seen.length),
      fault: null,
      evidence: null,
      note: expect.stringContaining('only the average'),
    });
  });

  it('skips the timings of a clip that is slowed by an unknown amount', () => {
    const slowed = landmarksOf({ camera: { timeScale: 0.2 }, scene: { releaseSec: 7, durationSec: 12 } });
    const shot = scored({ ...slowed, timeScale: null });
    expect(notSeen(shot)).toEqual(['stance_width', 'one_motion_rhythm', 'release_timing']);
    expect(shot.overallScore).toBeGreaterThanOrEqual(97);
    expect(shot.remarks).toEqual([expect.stringContaining('slow motion')]);
  });

  it.each<[string, number, number, Criterion[]]>([
    ['starts on the way up', -0.22, 1, ['knee_bend', 'shot_pocket']],
    ['ends in the air', -1, 0.17, ['landing']],
  ])('claims no fault when the clip %s', (_, from, to, missing) => {
    const shot = scored(trim(landmarksOf(), from, to));
    expect(notSeen(shot)).toEqual(expect.arrayContaining(missing));
    expect(shot.criteria.filter(({ fault }) => fault)).toEqual([]);
  });

  const textbook = landmarksOf();
  it.each([
    ['shows your feet', mapPicture(textbook, ({ x, y }) => ({ x, y: y + 260 }))],
    ['room above your head', mapPicture(textbook, ({ x, y }) => ({ x, y: y - 320 }))],
    ['until the ball is gone', trim(textbook, -0.15, 0)],
    [
      'more light',
      editLandmarks(
        { ...textbook, picture: { ...textbook.picture, brightness: 0.06 } },
        indexesOf([...SIDES], [...ARM, ...LEG]),
        () => ({ visibility: 0.1 }),
      ),
    ],
  ])('asks for a retake that names the cure: %s', (cure, observation) => {
    expect(judgeShot(observation, { bands: 'adult' })).toEqual({
      status: 'failed',
      errorCode: 'poor_view',
      message: expect.stringContaining(cure),
    });
  });
});

describe('any shot, however badly tracked', () => {
  const damage = fc.record({
    noise: fc.constantFrom(0, 3, 25),
    from: fc.constantFrom(-1.5, -0.6, -0.1),
    to: fc.constantFrom(1.2, 0.4, 0.04),
    azimuthDeg: fc.integer({ min: -90, max: 90 }),
    bands: fc.constantFrom('youth', 'adult'),
  });

  it('gets 18 well-formed rows or a retake', () => {
    const property = fc.property(anyShot, damage, (options, { noise, from, to, azimuthDeg, bands }) => {
      const clean = trim(landmarksOf({ ...options, camera: { ...options.camera, azimuthDeg } }), from, to);
      const noisy = editLandmarks(clean, [...Array(33).keys()], ({ x, y }, t, index) => ({
        x: x + noise * Math.sin(9973 * t + 31 * index),
        y: y + noise * Math.sin(7919 * t + 17 * index),
      }));
      const outcome = judgeShot(noisy, { bands });
      if (outcome.status === 'failed') return outcome.errorCode === 'poor_view';

      const shot = scoredShotSchema.parse(JSON.parse(JSON.stringify(outcome)));
      expect(shot.criteria.map(({ criterion }) => criterion)).toEqual(CRITERIA);
      expect(shot.overallScore).toBe(overallScore(shot.criteria));
      expect(notSeen(shot).length).toBeLessThanOrEqual(6);
      for (const fix of shot.topFixes)
        expect(rowOf(shot, fix)).toMatchObject({ confidence: 'measured', fault: expect.any(String) });
      for (const { score, confidence, note, drill, fault, evidence } of shot.criteria) {
        expect(`${note} ${drill}`).not.toMatch(/NaN|undefined|Infinity| [.,: ]/);
        if (confidence === 'estimated') expect(score).toBeGreaterThanOrEqual(5);
        if (!evidence) continue;
        const { min, max } = evidence.target;
        const isOnTarget = evidence.value >= (min ?? -Infinity) && evidence.value <= (max ?? Infinity);
        expect([score === 10, fault === null]).toEqual([isOnTarget, isOnTarget]);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
