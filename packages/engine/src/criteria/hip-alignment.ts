import { hipAngle } from '../body/angles.ts';
import { between } from '../body/geometry.ts';
import { around, lowest, meanOver } from '../body/signal.ts';
import { degrees, offset } from '../coaching/amounts.ts';
import { fromSide, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

const RELEASE = [-0.02, 0.1] as const;

const REACH_FOR_THE_CEILING = {
  name: 'Reach for the ceiling',
  setUp: 'With no ball, dip and jump as tall as you can with both arms up. After three jumps, shoot the same way.',
  reps: '5 rounds',
  cue: 'Get long',
};

export const hipAlignment: Rule = {
  weight: 0.9,
  benefit: 'That carries the push from your legs up to the ball.',
  filming: 'Film from the side with your whole body in the picture.',
  upkeep: REACH_FOR_THE_CEILING,
  measures: [
    {
      label: 'Hip angle in the dip',
      unit: 'degrees',
      read(shot) {
        const { middle, phases } = shot;
        if (!phases.loadSeen) return null;
        const dip = around(phases.load, 0.05);
        return {
          value: lowest(hipAngle(shot), dip).value,
          at: phases.load,
          sight: Math.min(fromSide(shot), sightOf([middle.hip, middle.knee], dip)),
        };
      },
      saw: (value) => `they bent to ${degrees(value)} in the dip (180° is straight)`,
      praise: 'your hips loaded well',
      low: {
        good: 110,
        fault: 90,
        name: 'folded_hips',
        verdict: (too) => `your hips folded ${too} far`,
        cure: 'Keep your chest up, as if showing the rim the front of your shirt.',
        drill: REACH_FOR_THE_CEILING,
      },
      high: {
        good: 155,
        fault: 170,
        name: 'no_hip_hinge',
        verdict: (too) => `your hips stayed ${too} straight`,
        cure: 'Push your hips back as your knees bend, like sitting on a high stool.',
        drill: {
          name: 'Wall tap',
          setUp:
            'Stand half a step in front of a wall. Tap it with your hips, then rise and shoot the ball straight up.',
          reps: '3 sets of 8',
          cue: 'Hips back, then up',
        },
      },
    },
    {
      label: 'Hip angle at release',
      unit: 'degrees',
      read: (shot) => ({
        value: meanOver(hipAngle(shot), RELEASE),
        at: 0,
        sight: Math.min(fromSide(shot), sightOf([shot.middle.hip, shot.middle.knee], RELEASE)),
      }),
      saw: (value) => `your hips were at ${degrees(value)} as the ball left (180° is straight)`,
      praise: 'your body opened into one line',
      low: {
        good: 160,
        fault: 145,
        name: 'piked_hips',
        verdict: (too) => `you were still ${too} bent in the middle`,
        cure: 'Stand all the way up through the shot.',
        drill: REACH_FOR_THE_CEILING,
      },
    },
    {
      label: 'Hips ahead of the feet at release',
      unit: 'stature',
      read: (shot) => ({
        value: meanOver(
          (t) => shot.middle.hip.at(t).x - between(shot.middle.ankle.at(t), shot.middle.toe.at(t), 0.3).x,
          RELEASE,
        ),
        at: 0,
        sight: Math.min(fromSide(shot), sightOf([shot.middle.hip, shot.middle.ankle], RELEASE)),
      }),
      saw: (value) => `they were ${offset(value, 'ahead of', 'behind', 'right over')} your feet as the ball left`,
      aim: 'hips right over your feet',
      praise: 'your hips stayed over your feet',
      low: {
        good: -0.06,
        fault: -0.13,
        name: 'hips_behind',
        verdict: (too) => `your hips hung ${too} far back`,
        cure: 'Keep your feet under you instead of kicking them out.',
        drill: REACH_FOR_THE_CEILING,
      },
      high: {
        good: 0.06,
        fault: 0.13,
        name: 'hips_thrust',
        verdict: (too) => `your hips pushed ${too} far forward`,
        cure: 'Tighten your stomach and drive your hips up, not out.',
        drill: {
          name: 'Elevator jumps',
          setUp: 'Tape a small box around your feet. Jump straight up inside it three times, then shoot.',
          reps: '5 rounds',
          cue: 'Ride the elevator',
        },
      },
    },
  ],
};
