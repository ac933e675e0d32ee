import { mix } from '../body/geometry.ts';
import { around, meanOver } from '../body/signal.ts';
import { length } from '../coaching/amounts.ts';
import { ESTIMATE, fromFront, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

export const stanceWidth: Rule = {
  weight: 0.8,
  benefit: 'A steady base keeps every shot the same.',
  filming: 'Film from the front, with both feet in the picture, to check your stance.',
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
      read(shot) {
        const { shooting, guide, middle, phases } = shot;
        const grounded = around(phases.load, 0.15);
        const inPicture = meanOver((t) => Math.abs(shooting.ankle.across(t).x - guide.ankle.across(t).x), grounded);
        const inDepth = meanOver((t) => {
          const [a, b] = [shooting.ankle.world(t), guide.ankle.world(t)];
          return Math.hypot(a.x - b.x, a.z - b.z);
        }, grounded);
        const view = fromFront(shot);
        return {
          value: mix(inDepth, inPicture / Math.max(0.5, Math.abs(Math.sin((shot.yaw * Math.PI) / 180))), view),
          at: phases.load,
          sight: Math.min(mix(ESTIMATE, 1, view), sightOf([middle.ankle], grounded)),
        };
      },
      saw: (value) => `your ankles were ${length(value)} apart`,
      aim: 'feet about as wide as your shoulders',
      praise: 'you had a solid base',
      low: {
        good: 0.14,
        fault: 0.08,
        name: 'narrow_stance',
        verdict: (too) => `your feet were ${too} close together`,
        cure: 'Step a bit wider so that you do not wobble as you rise.',
        youthCure: 'Stand so that a ball could just roll between your feet.',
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
