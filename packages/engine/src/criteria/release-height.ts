import { around, highest, meanOver } from '../body/signal.ts';
import { offset } from '../coaching/amounts.ts';
import { sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

/** The ankle landmark's height above the floor, in statures. */
const ANKLE = 0.04;

const OVER_THE_ARM = {
  name: 'Over the arm',
  setUp: 'A partner stands one step in front of you with an arm up. From close in, shoot over their hand.',
  reps: '3 sets of 8',
  cue: 'Let go at the top',
};

export const releaseHeight: Rule = {
  weight: 1,
  benefit: 'A high release is hard to block.',
  filming: 'Step back until the camera shows your feet and your raised hands.',
  upkeep: OVER_THE_ARM,
  measures: [
    {
      label: 'Wrist height at release',
      unit: 'stature',
      read({ carrying, middle, phases }) {
        const standing = phases.loadSeen ? phases.load : phases.land;
        if (standing === null) return null;
        const grounded = phases.loadSeen ? around(standing, 0.08) : around(standing + 0.12, 0.05);
        const floor = meanOver((t) => middle.ankle.at(t).y, grounded) - ANKLE;
        // The wrist's top is within a finger of where the ball leaves, and does not hang on the exact frame.
        const release = [-0.03, 0.08] as const;
        return {
          value: highest((t) => carrying.wrist.at(t).y, release).value - floor,
          at: 0,
          sight: Math.min(sightOf([carrying.wrist], release), sightOf([middle.ankle], grounded)),
        };
      },
      saw: (value) => `your wrist was ${offset(value - 1, 'above', 'below', 'level with')} your standing height`,
      aim: 'a wrist at least ¾ of a ball above your standing height',
      youthAim: 'a wrist at least as high as the top of your head',
      praise: 'you let the ball go high',
      low: {
        good: 1.1,
        fault: 0.95,
        youth: { good: 1, fault: 0.85 },
        name: 'low_release',
        verdict: (too) => `you let the ball go ${too} low`,
        cure: 'Stretch all the way up before it leaves your hand.',
        youthCure: 'Move closer, so that you can reach up to shoot instead of pushing from your chest.',
        drill: OVER_THE_ARM,
      },
    },
  ],
};
