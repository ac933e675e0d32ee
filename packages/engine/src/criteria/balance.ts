import { between, lean } from '../body/geometry.ts';
import { around, meanOver } from '../body/signal.ts';
import { degrees, offset } from '../coaching/amounts.ts';
import { fromFront, fromSide, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

const RELEASE = around(0, 0.06);

const FREEZE_BEHIND_A_LINE = {
  name: 'Freeze behind a line',
  setUp: 'Shoot with your toes just behind a floor line. Hold your finish without stepping over it.',
  reps: '3 sets of 8',
  cue: 'Up, not out',
};

const CONE_BEHIND_THE_HEELS = {
  name: 'Cone behind the heels',
  setUp: 'Stand close to the basket with a cone or a shoe just behind your heels. Shoot without touching it.',
  reps: '3 sets of 8',
  cue: 'Nose over toes',
};

export const balance: Rule = {
  weight: 1.3,
  benefit: 'A balanced body is easy to repeat.',
  filming: 'Film from the side with your whole body in the picture.',
  upkeep: {
    name: 'Statue shots',
    setUp: 'Shoot, then stay as still as a statue until the ball hits the floor.',
    reps: '10 shots',
    cue: 'Tall and still',
  },
  measures: [
    {
      label: 'Forward lean at release',
      unit: 'degrees',
      read: (shot) => ({
        value: meanOver((t) => lean(shot.middle.hip.at(t), shot.middle.shoulder.at(t)), RELEASE),
        at: 0,
        sight: Math.min(fromSide(shot), sightOf([shot.middle.hip, shot.middle.shoulder], RELEASE)),
      }),
      saw: (value) =>
        value === 0
          ? 'you were exactly upright as the ball left'
          : `you leaned ${degrees(value)} ${value < 0 ? 'back' : 'forward'} as the ball left`,
      aim: 'a lean of no more than 7°',
      youthAim: 'a lean of no more than 7° back or 11° forward',
      praise: 'you stayed tall',
      low: {
        good: -7,
        fault: -16,
        name: 'leaning_back',
        verdict: (too) => `you tipped ${too} far back`,
        cure: 'Keep your shoulders over your hips, or shots will fall short.',
        drill: CONE_BEHIND_THE_HEELS,
      },
      high: {
        good: 7,
        fault: 16,
        youth: { good: 11, fault: 20 },
        name: 'leaning_forward',
        verdict: (too) => `you tipped ${too} far forward`,
        cure: 'Keep your chest up and rise straight.',
        youthCure: 'If you have to throw your body at the rim, move closer. Then rise straight up.',
        drill: FREEZE_BEHIND_A_LINE,
      },
    },
    {
      label: 'Body ahead of the feet in the dip',
      unit: 'stature',
      read(shot) {
        const { middle, phases } = shot;
        if (!phases.loadSeen) return null;
        const dip = around(phases.load, 0.06);
        const ahead = (t: number) =>
          between(middle.hip.at(t), middle.shoulder.at(t), 0.35).x - between(middle.heel.at(t), middle.toe.at(t)).x;
        return {
          value: meanOver(ahead, dip),
          at: phases.load,
          sight: Math.min(fromSide(shot), sightOf([middle.hip, middle.toe], dip)),
        };
      },
      saw: (value) => `in the dip, your body was ${offset(value, 'ahead of', 'behind', 'right over')} your feet`,
      aim: 'your weight over the middle of your feet',
      praise: 'your weight was centred',
      low: {
        good: -0.06,
        fault: -0.13,
        name: 'weight_on_heels',
        verdict: (too) => `your weight was ${too} far back`,
        cure: 'Let your knees go forward and feel the front of your feet.',
        drill: CONE_BEHIND_THE_HEELS,
      },
      high: {
        good: 0.06,
        fault: 0.13,
        youth: { good: 0.08, fault: 0.15 },
        name: 'weight_on_toes',
        verdict: (too) => `your weight was ${too} far forward`,
        cure: 'Sit your hips back so that you do not topple into the shot.',
        drill: FREEZE_BEHIND_A_LINE,
      },
    },
    {
      label: 'Sideways lean at release',
      unit: 'degrees',
      read: (shot) => ({
        value: Math.abs(meanOver((t) => lean(shot.middle.hip.across(t), shot.middle.shoulder.across(t)), RELEASE)),
        at: 0,
        sight: Math.min(fromFront(shot), sightOf([shot.middle.hip, shot.middle.shoulder], RELEASE)),
      }),
      saw: (value) => `you leaned ${degrees(value)} to the side as the ball left`,
      praise: 'you rose straight up',
      high: {
        good: 7,
        fault: 16,
        name: 'leaning_sideways',
        verdict: (too) => `you tipped ${too} far to one side`,
        cure: 'Push evenly with both legs.',
        drill: {
          name: 'Straddle the line',
          setUp: 'Stand with a floor line between your feet, pointing at the basket. Shoot with your nose over it.',
          reps: '3 sets of 8',
          cue: 'Nose over the line',
        },
      },
    },
  ],
};
