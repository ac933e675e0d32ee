import { kneeAngle } from '../body/angles.ts';
import { around, lowest, meanOver } from '../body/signal.ts';
import { degrees, length, offset } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { fromFront, fromSide, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

/** How far the feet come down from where they took off. */
function readDrift({ middle, phases }: Shot, axis: 'at' | 'across', view: number): Reading | null {
  if (phases.land === null) return null;
  const [before, after] = [around(phases.load + 0.05, 0.05), around(phases.land + 0.04, 0.05)];
  const feet = (t: number) => (middle.ankle[axis](t).x + middle.toe[axis](t).x) / 2;
  return {
    value: meanOver(feet, after) - meanOver(feet, before),
    at: phases.land,
    sight: Math.min(view, sightOf([middle.ankle], before), sightOf([middle.ankle], after)),
  };
}

const LAND_IN_THE_BOX = {
  name: 'Land in the box',
  setUp: 'Tape a box on the floor, a little bigger than your stance. Take off and land inside it.',
  reps: '3 sets of 8',
  cue: 'Same spot up and down',
};

export const landing: Rule = {
  weight: 0.8,
  benefit: 'A steady landing shows that you were balanced all the way.',
  filming: 'Show your feet, and keep filming until you have landed.',
  upkeep: LAND_IN_THE_BOX,
  measures: [
    {
      label: 'Forward travel of the feet',
      unit: 'stature',
      read: (shot) => readDrift(shot, 'at', fromSide(shot)),
      saw: (value) => `your feet finished ${offset(value, 'ahead of', 'behind', 'right')} where they started`,
      aim: 'the same spot, or a small hop forward',
      praise: 'you finished under control',
      low: {
        good: -0.03,
        fault: -0.12,
        name: 'drifting_back',
        verdict: (too) => `you drifted ${too} far back`,
        cure: 'Go straight up, so that your power goes towards the rim.',
        drill: LAND_IN_THE_BOX,
      },
      high: {
        good: 0.18,
        fault: 0.35,
        youth: { good: 0.26, fault: 0.43 },
        name: 'drifting_forward',
        verdict: (too) => `you travelled ${too} far forward`,
        cure: 'Jump up, not out.',
        youthCure: 'If you have to leap at the rim to reach it, move closer.',
        drill: LAND_IN_THE_BOX,
      },
    },
    {
      label: 'Sideways travel of the feet',
      unit: 'stature',
      read(shot) {
        const drift = readDrift(shot, 'across', fromFront(shot));
        return drift && { ...drift, value: Math.abs(drift.value) };
      },
      saw: (value) => `your feet moved ${length(value)} to the side`,
      aim: 'the same spot that you took off from',
      praise: 'you came straight down',
      high: {
        good: 0.1,
        fault: 0.22,
        name: 'drifting_sideways',
        verdict: (too) => `you drifted ${too} far sideways`,
        cure: 'Stop your sideways move before you rise.',
        drill: LAND_IN_THE_BOX,
      },
    },
    {
      label: 'Knee angle after landing',
      unit: 'degrees',
      read(shot) {
        const { middle, phases, skeleton } = shot;
        if (phases.land === null || phases.jump < 1 || skeleton.span[1] < phases.land + 0.2) return null;
        const settling = [phases.land, phases.land + 0.3] as const;
        const { t, value } = lowest(kneeAngle(shot), settling);
        return { value, at: t, sight: Math.min(fromSide(shot), sightOf([middle.knee, middle.ankle], settling)) };
      },
      saw: (value) => `your knees bent to ${degrees(value)} as you came down (180° is straight)`,
      praise: 'you landed softly',
      high: {
        good: 160,
        fault: 172,
        name: 'stiff_landing',
        verdict: (too) => `your landing was ${too} stiff`,
        cure: 'Let your knees give, so that you are ready for the next play.',
        drill: {
          name: 'Quiet landings',
          setUp: 'Shoot, land on both feet without a sound, and hold still for two seconds.',
          reps: '3 sets of 8',
          cue: 'Land like a cat',
        },
      },
    },
  ],
};
