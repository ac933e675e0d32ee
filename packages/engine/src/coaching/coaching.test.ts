import { type Bands, type Criterion } from '@shot-analysis/core';
import { describe, expect, it } from 'vitest';
import { rowOf, scored } from '../../eval/known-answers.ts';
import type { Form } from '../../test-support/drawn-shooter/index.ts';
import { landmarksOf } from '../../test-support/edit-landmarks.ts';
import { RUBRIC } from '../criteria/rubric.ts';
import { length } from './amounts.ts';
import { CAUSES } from './priorities.ts';

const coached = (form: Partial<Form>, bands: Bands = 'adult') => scored(landmarksOf({ form }), { bands });

const noteOn = (criterion: Criterion, form: Partial<Form>, bands?: Bands) =>
  rowOf(coached(form, bands), criterion).note;

const FAULTS = Object.values(RUBRIC)
  .flatMap(({ measures }) => measures.flatMap(({ low, high }) => [low, high]))
  .filter((fault) => fault !== undefined);

describe('notes', () => {
  it('give what the player did, the value, the aim and the cure', () => {
    expect(noteOn('arc', { launchDeg: 43 })).toBe(
      'Your shot was too flat: the ball left your hand at 43° (90° is straight up). Aim for 48° to 58°. ' +
        'Send it up more, so that it drops into the rim from above.',
    );
  });

  it.each([
    [54, 'had a good arc'],
    [47, 'a little too flat'],
    [38, 'much too flat'],
    [72, 'much too steeply'],
  ])('differ by direction and size: %i° is "%s"', (launchDeg, words) => {
    expect(noteOn('arc', { launchDeg })).toContain(words);
  });

  it('hold a young player against youth bands, with youth advice', () => {
    expect(noteOn('arc', { launchDeg: 49 })).toContain('good arc');
    expect(noteOn('arc', { launchDeg: 49 }, 'youth')).toMatch(/Aim for 52° to 64°\. Move closer/);
  });

  it.each([
    [62, null, 'high_arc'],
    [50, 'flat_arc', null],
  ])('ask for a steeper arc from close in: %i°', (launchDeg, fromClose, fromFar) => {
    const { ball, ...rest } = landmarksOf({ form: { launchDeg } });
    const arcAtSpeed = (share: number) => {
      const { x, y } = ball.launch!.velocity;
      const launch = { ...ball.launch!, velocity: { x: share * x, y: share * y } };
      return rowOf(scored({ ...rest, ball: { ...ball, launch } }), 'arc').fault;
    };
    expect([arcAtSpeed(0.7), arcAtSpeed(1.2)]).toEqual([fromClose, fromFar]);
  });

  it('say by how much a length missed, since its value and its aim can sound alike', () => {
    expect(noteOn('landing', { drift: 0.2 })).toMatch(/That is about the width of \w+ fingers? outside the good range/);
    expect(noteOn('landing', { drift: 0.32 })).toContain('That is about one ball outside the good range');
    expect(noteOn('landing', {})).not.toContain('outside');
  });

  it('word an estimate as one', () => {
    expect(noteOn('eyes_on_target', { headPitchDeg: -35 })).toMatch(/^It looks like .* This one is an estimate\.$/);
  });

  it.each([
    [0.004, 'about the width of one finger'],
    [-0.03, 'about the width of three fingers'],
    [0.07, 'about half a ball'],
    [0.135, 'about one ball'],
    [0.2, 'about 1½ balls'],
  ])('tell %f of a stature as "%s"', (statures, words) => {
    expect(length(statures)).toBe(words);
  });
});

describe('drills', () => {
  it('have a set-up, a count and one short cue, for every fault', () => {
    for (const { drill } of FAULTS) {
      expect(drill).toMatchObject({ setUp: expect.stringMatching(/\.$/), reps: expect.stringMatching(/^\d/) });
      expect(drill.cue.split(' ').length, drill.cue).toBeLessThanOrEqual(6);
    }
  });
});

describe('top fixes', () => {
  it('are empty for textbook form, which still has a strongest point', () => {
    expect(coached({})).toMatchObject({ topFixes: [], strongest: expect.any(String) });
  });

  it('put the costliest fault first and stop at three', () => {
    const shot = coached({ releaseLeanDeg: -20, launchDeg: 45, drift: 0.24, pauseSec: 0.36 });
    expect(shot.topFixes).toEqual(['balance', 'one_motion_rhythm', 'arc']);
    expect(shot.topFixes).not.toContain(shot.strongest);
  });

  it('put no leg drive before the flat arc that it causes, though the arc scores lower', () => {
    const shot = coached({ loadKneeDeg: 147, loadLeanDeg: 18, launchDeg: 38 });
    expect(rowOf(shot, 'arc').score).toBeLessThan(rowOf(shot, 'knee_bend').score);
    expect(shot.topFixes).toEqual(['knee_bend', 'arc']);
  });

  it('give straight knees and the straight hips that go with them one place', () => {
    const shot = coached({ loadKneeDeg: 152, loadLeanDeg: 4 });
    expect([rowOf(shot, 'hip_alignment').fault, shot.topFixes]).toEqual(['no_hip_hinge', ['knee_bend']]);
  });

  it('put a dropped finish, which the ball never feels, after a smaller fault in the shot itself', () => {
    const shot = coached({ holdSec: 0.1, launchDeg: 44 });
    expect(rowOf(shot, 'follow_through').score).toBeLessThan(rowOf(shot, 'arc').score);
    expect(shot.topFixes).toEqual(['arc', 'follow_through']);
  });

  it('leave out estimates', () => {
    const shot = coached({ stagger: -0.13, headPitchDeg: -35 });
    expect([rowOf(shot, 'foot_alignment').score, shot.topFixes]).toEqual([5, []]);
  });

  it('know only causes that are real faults, in no circle', () => {
    const names = FAULTS.map(({ name }) => name);
    const follow = (name: string, trail: string[]) => {
      expect(names).toContain(name);
      expect(trail).not.toContain(name);
      for (const cause of CAUSES[name] ?? []) follow(cause, [...trail, name]);
    };
    for (const name of Object.keys(CAUSES)) follow(name, []);
  });
});
