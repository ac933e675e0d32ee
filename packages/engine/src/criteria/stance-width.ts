import { toRadians } from '../body/geometry.ts';
import { around, meanOver } from '../body/signal.ts';
import { length } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { ESTIMATE, fromFront, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

function readGap({ middle, phases }: Shot, view: number, gap: (t: number) => number): Reading {
  const grounded = around(phases.load, 0.12);
  return { value: meanOver(gap, grounded), at: phases.load, sight: Math.min(view, sightOf([middle.ankle], grounded)) };
}

function readAcross(shot: Shot): Reading {
  const { shooting, guide, yaw } = shot;
  const foreshortening = Math.abs(Math.sin(toRadians(yaw)));
  return readGap(
    shot,
    fromFront(shot),
    (t) => Math.abs(shooting.ankle.across(t).x - guide.ankle.across(t).x) / foreshortening,
  );
}

function readInDepth(shot: Shot): Reading {
  return readGap(shot, Math.min(ESTIMATE, 1 - fromFront(shot)), (t) => {
    const [a, b] = [shot.shooting.ankle.world(t), shot.guide.ankle.world(t)];
    return Math.hypot(a.x - b.x, a.z - b.z);
  });
}

const ANKLES = {
  label: 'Distance between the ankles',
  unit: 'stature' as const,
  saw: (value: number) => `your ankles were ${length(value)} apart`,
  aim: 'one to two balls, about as wide as your shoulders',
  praise: 'you had a solid base',
};

const NARROW = {
  name: 'narrow_stance',
  verdict: (too: string) => `your feet were ${too} close together`,
  cure: 'Step a bit wider so that you do not wobble as you rise.',
  youthCure: 'Stand as if you were about to jump, with each foot under a shoulder.',
  drill: {
    name: 'Two tape marks',
    setUp: 'Put two marks on the floor, as wide as your shoulders. Hop onto them and shoot.',
    reps: '3 sets of 10',
    cue: 'Land on the marks',
  },
};

const WIDE = {
  name: 'wide_stance',
  verdict: (too: string) => `your feet were ${too} far apart`,
  cure: 'Bring them in, so that your legs push you straight up.',
  drill: {
    name: 'Pogo and shoot',
    setUp: 'Bounce three times on the spot, then shoot from where your feet land.',
    reps: '3 sets of 8',
    cue: 'Shoot from your bounce',
  },
};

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
      ...ANKLES,
      read: readAcross,
      low: { ...NARROW, good: 0.14, fault: 0.08 },
      high: { ...WIDE, good: 0.28, fault: 0.36, youth: { good: 0.31, fault: 0.39 } },
    },
    // From the side the width lies along the line of sight, so only feet together or very wide can be told.
    {
      ...ANKLES,
      read: readInDepth,
      low: { ...NARROW, good: 0.1, fault: 0.04 },
      high: { ...WIDE, good: 0.31, fault: 0.39 },
    },
  ],
};
