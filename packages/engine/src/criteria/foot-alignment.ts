import { asinDegrees } from '../body/geometry.ts';
import type { Limbs } from '../body/shooter.ts';
import { around, meanOver } from '../body/signal.ts';
import { degrees, offset } from '../coaching/amounts.ts';
import { ESTIMATE, fromFront, fromTrueSide, offFront, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

/** Heel to toe, in statures. */
const FOOT = 0.14;
/** A camera off square shows some of the stance's width as one foot being ahead. */
const TYPICAL_STANCE = 0.17;

export const footAlignment: Rule = {
  weight: 0.7,
  benefit: 'Feet that line up send the ball straight.',
  filming: 'Step back until the camera shows both of your feet.',
  upkeep: {
    name: 'Step-in shots',
    setUp: 'Walk into each shot with a one-two step, shooting foot last.',
    reps: '10 shots',
    cue: 'Same feet every time',
  },
  measures: [
    {
      label: 'Shooting foot ahead of the other',
      unit: 'stature',
      read(shot) {
        const { shooting, guide, middle, phases } = shot;
        const grounded = around(phases.load + 0.03, 0.07);
        return {
          value: meanOver((t) => shooting.ankle.at(t).x - guide.ankle.at(t).x, grounded) - shot.skew * TYPICAL_STANCE,
          at: phases.load,
          sight: Math.min(ESTIMATE, fromTrueSide(shot), sightOf([middle.ankle], grounded)),
        };
      },
      saw: (value) => `your shooting foot was ${offset(value, 'ahead of', 'behind', 'level with')} the other one`,
      aim: 'level feet, or your shooting foot a little ahead',
      praise: 'your feet were lined up well',
      low: {
        good: -0.02,
        fault: -0.09,
        name: 'wrong_foot_ahead',
        verdict: (too) => `your other foot was ${too} far forward`,
        cure: 'Put your shooting foot, the one on the same side as your shooting hand, in front.',
        youthCure: 'Remember: shooting hand and front foot go on the same side.',
        drill: {
          name: 'One-two step',
          setUp: 'Step into each shot with your other foot first and your shooting foot last.',
          reps: '3 sets of 10',
          cue: 'Shooting foot last',
        },
      },
      high: {
        good: 0.12,
        fault: 0.22,
        name: 'lunge',
        verdict: (too) => `your step was ${too} long`,
        cure: 'Take a shorter step, so that both legs can push.',
        drill: {
          name: 'Jump-stop on a line',
          setUp: 'Dribble to a floor line, land with both feet on it and shoot.',
          reps: '3 sets of 8',
          cue: 'Both feet on the line',
        },
      },
    },
    {
      label: 'Angle between the feet',
      unit: 'degrees',
      read(shot) {
        const { shooting, guide, phases } = shot;
        const grounded = around(phases.load + 0.03, 0.07);
        const pointing = ({ toe, heel }: Limbs) =>
          asinDegrees(meanOver((t) => toe.across(t).x - heel.across(t).x, grounded) / FOOT);
        // Seen at an angle, the nearer foot looks longer, which passes for being turned out.
        const view = Math.min(fromFront(shot), Math.max(ESTIMATE, 1 - offFront(shot)));
        return {
          value: Math.abs(pointing(shooting) - pointing(guide)),
          at: phases.load,
          sight: Math.min(view, sightOf([shooting.toe, guide.toe], grounded)),
        };
      },
      saw: (value) => `they pointed ${degrees(value)} apart`,
      praise: 'your feet pointed the same way',
      high: {
        good: 20,
        fault: 40,
        name: 'splayed_feet',
        verdict: (too) => `your feet were ${too} far from pointing the same way`,
        cure: 'Set them side by side, like train tracks.',
        drill: {
          name: 'Train tracks',
          setUp: 'Lay two strips of tape side by side, pointing at the basket. Shoot with a foot on each.',
          reps: '3 sets of 10',
          cue: 'Stay on the tracks',
        },
      },
    },
  ],
};
