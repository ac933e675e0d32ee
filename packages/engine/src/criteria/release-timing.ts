import { ramp } from '../body/geometry.ts';
import { around } from '../body/signal.ts';
import { seconds } from '../coaching/amounts.ts';
import { byTheLegs, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

const BEAT_THE_TOP = {
  name: 'Beat the top',
  setUp: 'From close in, take a low jump and get the ball away while you are still going up.',
  reps: '3 sets of 8',
  cue: 'Shoot on the way up',
};

export const releaseTiming: Rule = {
  weight: 1.1,
  benefit: 'That puts the lift from your legs into the ball.',
  filming: 'Film at normal speed, 30 frames a second or more, until you have landed.',
  upkeep: BEAT_THE_TOP,
  measures: [
    {
      label: 'Release after the top of the rise',
      unit: 'seconds',
      read(shot) {
        const { phases, skeleton, middle } = shot;
        if (phases.apex === null) return null;
        const frameRate = ramp(skeleton.clock.fps, 20, 26);
        return {
          value: -phases.apex,
          at: 0,
          sight: Math.min(byTheLegs(shot), frameRate, sightOf([middle.hip], around(0, 0.2))),
        };
      },
      saw: (value) =>
        Math.abs(value) < 0.015
          ? 'the ball left right at the top of your rise'
          : `the ball left ${seconds(value)} ${value < 0 ? 'before' : 'after'} the top of your rise`,
      aim: 'a release at the top, or up to 0.17 seconds before it',
      youthAim: 'a release at the top, or up to 0.25 seconds before it',
      praise: 'your timing was good',
      low: {
        good: -0.17,
        fault: -0.3,
        youth: { good: -0.25, fault: -0.35 },
        name: 'early_release',
        verdict: (too) => `you let go ${too} early`,
        cure: 'Let your legs finish their push first.',
        drill: {
          name: 'Legs, then ball',
          setUp: 'From close in, say “legs” as you push up and “ball” as you let go.',
          reps: '3 sets of 8',
          cue: 'Legs first',
        },
      },
      high: {
        good: 0.04,
        fault: 0.15,
        name: 'late_release',
        verdict: (too) => `you let go ${too} late`,
        cure: 'Shoot while you are still rising, or your arm has to do all the work.',
        drill: BEAT_THE_TOP,
      },
    },
  ],
};
