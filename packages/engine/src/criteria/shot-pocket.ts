import { mix } from '../body/geometry.ts';
import { around, meanOver } from '../body/signal.ts';
import { length, offset } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { ESTIMATE, fromTrueSide, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

function ballFromHips({ ball, middle, phases }: Shot, axis: 'x' | 'y', view: number): Reading | null {
  if (phases.pocket === null) return null;
  const pocket = around(phases.pocket, 0.04);
  return {
    value: meanOver((t) => ball(t)[axis] - middle.hip.at(t)[axis], pocket),
    at: phases.pocket,
    sight: Math.min(view, mix(ESTIMATE, 1, ball(phases.pocket).sighted), sightOf([middle.wrist, middle.hip], pocket)),
  };
}

export const shotPocket: Rule = {
  weight: 0.8,
  benefit: 'Starting from the same spot makes the rest easy to repeat.',
  filming: 'Start filming a second before you lift the ball.',
  upkeep: {
    name: 'Catch to the pocket',
    setUp: 'Have a partner pass high, low and wide. Bring each catch to the same spot by your stomach, then shoot.',
    reps: '15 catches',
    cue: 'Same start every time',
  },
  measures: [
    {
      label: 'Ball above the hips at its lowest',
      unit: 'stature',
      read: (shot) => ballFromHips(shot, 'y', 1),
      saw: (value) => `at its lowest it was ${offset(value, 'above', 'below', 'level with')} your hips`,
      aim: 'a start between the top of your legs and your chest',
      praise: 'the ball started from a good spot',
      low: {
        good: -0.08,
        fault: -0.2,
        name: 'low_pocket',
        verdict: (too) => `the ball swung ${too} low`,
        cure: 'Dip it only to your belt, so that it has less far to travel.',
        youthCure: 'If you need a big swing to reach the rim, move closer. Dip the ball only to your belt.',
        drill: {
          name: 'Belt dip',
          setUp: 'Catch a pass, dip the ball to your belt and no lower, then shoot.',
          reps: '3 sets of 10',
          cue: 'Belt, then up',
        },
      },
      high: {
        good: 0.25,
        fault: 0.38,
        name: 'high_pocket',
        verdict: (too) => `the ball started ${too} high`,
        cure: 'Let it dip to your stomach first. That gives your shot rhythm and power.',
        drill: {
          name: 'Pound and shoot',
          setUp: 'Take one hard dribble, pick the ball up at your waist and flow into the shot.',
          reps: '3 sets of 10',
          cue: 'Down to go up',
        },
      },
    },
    {
      label: 'Ball ahead of the hips at its lowest',
      unit: 'stature',
      read: (shot) => ballFromHips(shot, 'x', fromTrueSide(shot)),
      saw: (value) => `it started ${length(value)} in front of your hips`,
      aim: '2¼ balls or less, with your elbows near your ribs',
      praise: 'you kept the ball close',
      high: {
        good: 0.3,
        fault: 0.4,
        name: 'far_pocket',
        verdict: (too) => `the ball was ${too} far from your body`,
        cure: 'Pull it in and lift it close to your shirt.',
        drill: {
          name: 'Wall lifts',
          setUp: 'Face a wall one step away. Lift the ball from your waist to your forehead without touching the wall.',
          reps: '3 sets of 10',
          cue: 'Zip up your jacket',
        },
      },
    },
  ],
};
