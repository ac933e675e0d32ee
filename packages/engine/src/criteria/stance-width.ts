import { toRadians } from '../body/geometry.ts';
import { around, meanOver } from '../body/signal.ts';
import { length } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { fromFront, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

/** From the side the width lies along the line of sight, where the model draws much the same stance for everyone. */
function readWidth(shot: Shot): Reading {
  const { shooting, guide, middle, phases, yaw } = shot;
  const grounded = around(phases.load + 0.03, 0.07);
  const gap = meanOver((t) => Math.abs(shooting.ankle.across(t).x - guide.ankle.across(t).x), grounded);
  return {
    value: gap / Math.abs(Math.sin(toRadians(yaw))),
    at: phases.load,
    sight: Math.min(fromFront(shot), sightOf([middle.ankle], grounded)),
  };
}

export const stanceWidth: Rule = {
  weight: 0.8,
  benefit: 'A steady base keeps every shot the same.',
  filming: 'How wide you stand shows only from the front, with both feet in the picture.',
  upkeep: {
    name: 'Hop and check',
    setUp: 'Toss the ball to yourself, hop into your stance and look at your feet before you shoot.',
    reps: '10 shots',
    cue: 'Feet under shoulders',
  },
  measures: [
    {
      label: 'Distance between the ankles',
      unit: 'stature',
      read: readWidth,
      saw: (value) => `your ankles were ${length(value)} apart`,
      aim: 'one to two balls, about as wide as your shoulders',
      youthAim: '1 to 2¼ balls, about as wide as your shoulders',
      praise: 'you had a solid base',
      low: {
        good: 0.14,
        fault: 0.08,
        name: 'narrow_stance',
        verdict: (too) => `your feet were ${too} close together`,
        cure: 'Step a bit wider so that you do not wobble as you rise.',
        youthCure: 'Stand as if you were about to jump, with each foot under a shoulder.',
        drill: {
          name: 'Two tape marks',
          setUp: 'Put two marks on the floor, as wide as your shoulders. Hop onto them and shoot.',
          reps: '3 sets of 10',
          cue: 'Land on the marks',
        },
      },
      high: {
        good: 0.28,
        fault: 0.36,
        youth: { good: 0.31, fault: 0.39 },
        name: 'wide_stance',
        verdict: (too) => `your feet were ${too} far apart`,
        cure: 'Bring them in, so that your legs push you straight up.',
        drill: {
          name: 'Pogo and shoot',
          setUp: 'Bounce three times on the spot, then shoot from where your feet land.',
          reps: '3 sets of 8',
          cue: 'Shoot from your bounce',
        },
      },
    },
  ],
};
