import { mix } from '../body/geometry.ts';
import { around, lowest, meanOver, type Signal } from '../body/signal.ts';
import { offset } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { ESTIMATE, fromSide, fromTrueSide, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

function ballFromEyes({ ball, middle, carrying, phases }: Shot, axis: 'x' | 'y', view: number): Reading {
  const set = [phases.set - 0.035, phases.set + 0.01] as const;
  const fromEyes: Signal = (t) => ball(t)[axis] - middle.eye.at(t)[axis];
  return {
    // The ball comes back and then goes out, so how far back it was set is its turning point.
    value: axis === 'x' ? lowest(fromEyes, around(phases.set, 0.05)).value : meanOver(fromEyes, set),
    at: phases.set,
    sight: Math.min(view, mix(ESTIMATE, 1, ball(phases.set).sighted), sightOf([carrying.wrist, middle.eye], set)),
  };
}

const WINDOW_SHOTS = {
  name: 'Window shots',
  setUp: 'Stand two steps from the basket. Lift the ball until you see the rim under it, then shoot.',
  reps: '3 sets of 10',
  cue: 'See the rim under the ball',
};

const BACK_TO_THE_WALL = {
  name: 'Back to the wall',
  setUp: 'Stand with your back against a wall. Lift the ball to your forehead and shoot to a partner.',
  reps: '3 sets of 10',
  cue: 'Stop at the forehead',
};

export const setPoint: Rule = {
  weight: 1.1,
  benefit: 'From there the ball can go up and out in one line.',
  filming: 'Film from your shooting-hand side, with room above your head.',
  upkeep: WINDOW_SHOTS,
  measures: [
    {
      label: 'Ball above the eyes at the set point',
      unit: 'stature',
      read: (shot) => ballFromEyes(shot, 'y', Math.max(ESTIMATE, fromSide(shot))),
      saw: (value) =>
        `as your arm began to push, its middle was ${offset(value, 'above', 'below', 'level with')} your eyes`,
      aim: 'a spot between eye level and 1½ balls above it',
      youthAim: 'a spot between your shoulder and 1½ balls above your eyes',
      praise: 'you set the ball at a good height',
      low: {
        good: 0,
        fault: -0.12,
        youth: { good: -0.15, fault: -0.25 },
        name: 'low_set_point',
        verdict: (too) => `you set the ball ${too} low`,
        cure: 'Lift it first and push second.',
        youthCure: 'Move closer, where you are strong enough to lift it to your chin before you push.',
        drill: WINDOW_SHOTS,
      },
      high: {
        good: 0.2,
        fault: 0.28,
        name: 'high_set_point',
        verdict: (too) => `you set the ball ${too} high`,
        cure: 'Start the push sooner, while your arm still has plenty of bend.',
        drill: BACK_TO_THE_WALL,
      },
    },
    {
      label: 'Ball ahead of the eyes at the set point',
      unit: 'stature',
      read: (shot) => ballFromEyes(shot, 'x', fromTrueSide(shot)),
      saw: (value) =>
        `as your arm began to push, its middle was ${offset(value, 'in front of', 'behind', 'right above')} your eyes`,
      aim: 'the ball just in front of your forehead',
      praise: 'you set the ball in front of your forehead',
      low: {
        good: -0.04,
        fault: -0.12,
        name: 'ball_behind_head',
        verdict: (too) => `you took the ball ${too} far back`,
        cure: 'Keep it where you can still see it, so that it goes up instead of being slung.',
        drill: BACK_TO_THE_WALL,
      },
      high: {
        good: 0.16,
        fault: 0.26,
        youth: { good: 0.2, fault: 0.3 },
        name: 'ball_pushed_out',
        verdict: (too) => `you held the ball ${too} far out`,
        cure: 'Bring it up close to your face before you push.',
        drill: WINDOW_SHOTS,
      },
    },
  ],
};
