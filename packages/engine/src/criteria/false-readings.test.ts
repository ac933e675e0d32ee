import { describe, expect, it } from 'vitest';
import { rowOf, scored } from '../../eval/known-answers.ts';
import { indexesOf, landmarksOf, moveLandmarks } from '../../test-support/edit-landmarks.ts';
import { ramp } from '../body/geometry.ts';
import { ARM, LEG, NOSE } from '../body/parts.ts';

describe('no unearned 10', () => {
  it('leaves the stance unscored from the side, where feet together look like any others', () => {
    expect(rowOf(scored(landmarksOf({ form: { stanceWidth: 0.05 } })), 'stance_width').confidence).toBe('not_seen');
  });

  it.each([
    [{ x: 0.09, y: 0.09 }, null],
    [{ x: 0.13, y: -0.07 }, 'low_set_point'],
    [{ x: -0.11, y: 0.15 }, 'ball_behind_head'],
  ])('reads a set point of %o before the push has carried the ball on', (setPoint, fault) => {
    const row = rowOf(scored(landmarksOf({ form: { setPoint } })), 'set_point');
    expect(row.fault).toBe(fault);
    expect(Math.abs(row.evidence!.value - setPoint[fault === 'ball_behind_head' ? 'x' : 'y'])).toBeLessThan(0.035);
  });
});

describe('no fault that is the camera’s or the model’s', () => {
  const textbook = landmarksOf({ camera: { distance: 4.5 } });

  it('waits for the second foot of a player who steps in', () => {
    const stepping = moveLandmarks(textbook, indexesOf(['right'], LEG), (t) => ({
      x: -0.4 * ramp(t, -0.28, -0.48) * ramp(t, -1.5, -0.5),
    }));
    const shot = scored(stepping);
    expect([rowOf(shot, 'foot_alignment').fault, rowOf(shot, 'balance').fault]).toEqual([null, null]);
  });

  it('ignores the face that the model makes up while the ball hides the real one', () => {
    const hidden = landmarksOf({ form: { setPoint: { x: 0.1, y: 0.02 }, pauseSec: 0.2 } });
    const set = scored(hidden).phases.set - hidden.releaseSec;
    const madeUp = moveLandmarks(hidden, [NOSE], (t) => ({ y: t > set - 0.15 && t < set - 0.05 ? -0.05 : 0 }));
    expect(rowOf(scored(madeUp), 'eyes_on_target').fault).toBeNull();
  });

  it('calls no two-hand push from the side, where the nearer hand looks higher', () => {
    const fromGuideSide = landmarksOf({ camera: { side: 'guide' } });
    const raised = moveLandmarks(fromGuideSide, indexesOf(['left'], ARM), (t) => ({
      x: -0.12 * ramp(t, -0.05, 0.03),
      y: 0.16 * ramp(t, -0.05, 0.03),
    }));
    expect(rowOf(scored(raised, { hand: 'right' }), 'guide_hand').fault).toBeNull();
  });

  it('measures no arc from a third of a second of flight that goes away from the camera', () => {
    const { ball, releaseSec } = textbook;
    const flight = ball.flight.filter(({ sec }) => sec < releaseSec + 0.35);
    const receding = flight.map((at) => ({
      ...at,
      x: flight[0].x + (at.x - flight[0].x) / (1 + 0.6 * (at.sec - releaseSec)),
    }));
    const arcOf = (flight) => rowOf(scored({ ...textbook, ball: { ...ball, flight } }), 'arc').confidence;
    expect([arcOf(flight), arcOf(receding)]).toEqual(['measured', 'not_seen']);
  });

  it('only estimates the timing of legs that hardly push', () => {
    const shot = scored(landmarksOf({ form: { jumpHeight: 0, loadKneeDeg: 165 } }));
    expect(rowOf(shot, 'release_timing').confidence).toBe('estimated');
  });
});
