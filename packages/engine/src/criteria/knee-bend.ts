import { kneeAngle } from '../body/angles.ts';
import { asinDegrees, distance, mix } from '../body/geometry.ts';
import { around, highest, lowest, type Signal } from '../body/signal.ts';
import { degrees } from '../coaching/amounts.ts';
import { ESTIMATE, fromSide, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

export const kneeBend: Rule = {
  weight: 1.4,
  benefit: 'Your legs give the power, so your arm only has to aim.',
  filming: 'Show your legs and feet, and start filming before you bend your knees.',
  upkeep: {
    name: 'Step-back ladder',
    setUp: 'Make a shot close in, then take one step back. Keep your arm the same and let your legs add the power.',
    reps: '3 ladders of 5 steps',
    cue: 'Legs add the distance',
  },
  measures: [
    {
      label: 'Knee angle at the lowest point',
      unit: 'degrees',
      read(shot) {
        const { middle, phases } = shot;
        if (!phases.loadSeen) return null;
        const dip = [phases.load - 0.3, Math.min(0, phases.load + 0.15)] as const;
        const seen = lowest(kneeAngle(shot), dip);
        // From the front the bend points at the camera, but it still shows in how much shorter the leg gets.
        const leg: Signal = (t) => distance(middle.hip.across(t), middle.ankle.across(t));
        const told = 2 * asinDegrees(lowest(leg, dip).value / highest(leg, [phases.load, 0.3]).value);
        const view = fromSide(shot);
        return {
          value: mix(told, seen.value, view),
          at: seen.t,
          sight: Math.min(mix(ESTIMATE, 1, view), sightOf([middle.knee, middle.ankle], around(phases.load, 0.1))),
        };
      },
      saw: (value) => `your knees bent to ${degrees(value)} (180° is straight)`,
      praise: 'you loaded your legs well',
      low: {
        good: 90,
        fault: 75,
        youth: { good: 85, fault: 70 },
        name: 'deep_knees',
        verdict: (too) => `you sank ${too} low`,
        cure: 'Make the dip short and springy, so that the shot stays quick.',
        youthCure: 'If you need to sink that low to reach the rim, move closer.',
        drill: {
          name: 'Quarter-squat catch',
          setUp: 'Wait with your knees just bent, catch a pass and go straight up with no extra dip.',
          reps: '3 sets of 10',
          cue: 'Small dip, quick up',
        },
      },
      high: {
        good: 130,
        fault: 150,
        name: 'stiff_knees',
        verdict: (too) => `your legs stayed ${too} straight`,
        cure: 'Sit down into the shot, then push the floor away.',
        youthCure: 'Bend like a spring before you shoot. Your legs are much stronger than your arms.',
        drill: {
          name: 'Chair touch',
          setUp: 'Put a chair behind you, close to the basket. Touch the seat, then rise and shoot in one move.',
          reps: '3 sets of 8',
          cue: 'Sit, then spring',
        },
      },
    },
  ],
};
