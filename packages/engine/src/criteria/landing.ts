import { kneeAngle } from '../body/angles.ts';
import { distance, mix, ramp } from '../body/geometry.ts';
import type { Limbs } from '../body/shooter.ts';
import { around, firstMoment, lowest, meanOver, type Span } from '../body/signal.ts';
import { degrees, length, offset, seconds } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { byTheClock, ESTIMATE, fromFront, fromSide, offFront, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

/** From an angle, this much of a sound hop forward passes for sideways. In statures. */
const HOP_SEEN_AT_AN_ANGLE = 0.1;

/** How far the feet come down from where they took off. */
function readDrift({ middle, phases, skeleton }: Shot, axis: 'at' | 'across', view: number): Reading | null {
  if (phases.land === null) return null;
  const [before, after] = [around(phases.load + 0.05, 0.05), around(phases.land + 0.04, 0.05)];
  // A camera that is carried along slides the floor against the far wall, which cancelling its turn cannot undo.
  const panned = distance(skeleton.cameraShift(before[0]), skeleton.cameraShift(after[1])) / skeleton.stature;
  const steadiness = Math.max(ESTIMATE, ramp(panned, 0.4, 0.1));
  const feet = (t: number) => (middle.ankle[axis](t).x + middle.toe[axis](t).x) / 2;
  return {
    value: meanOver(feet, after) - meanOver(feet, before),
    at: phases.land,
    sight: Math.min(view, steadiness, sightOf([middle.ankle], before), sightOf([middle.ankle], after)),
  };
}

/** Only a real jump has a landing to judge, and only if the clip runs on after it. */
function settling({ phases, skeleton }: Shot): Span | null {
  const { land, jump } = phases;
  return land !== null && jump > 0.5 && skeleton.span[1] > land + 0.2 ? [land, land + 0.3] : null;
}

function readTouchGap(shot: Shot): Reading | null {
  const { shooting, guide, phases } = shot;
  const after = settling(shot);
  if (!after || phases.apex === null) return null;
  const { apex } = phases;
  const touches = ({ toe }: Limbs) => {
    const height = (t: number) => toe.at(t).y;
    const nearFloor = mix(lowest(height, [apex, after[1]]).value, height(apex), 0.3);
    return firstMoment(apex, after[1], (t) => height(t) <= nearFloor) ?? after[1];
  };
  return {
    value: Math.abs(touches(shooting) - touches(guide)),
    at: after[0],
    // A foot that comes towards the camera goes on down the picture after it has landed.
    sight: Math.min(
      ESTIMATE,
      fromSide(shot),
      byTheClock(shot),
      ramp(phases.jump, 0.5, 1),
      sightOf([shooting.toe, guide.toe], after),
    ),
  };
}

const QUIET_LANDINGS = {
  name: 'Quiet landings',
  setUp: 'Shoot, land on both feet without a sound, and hold still for two seconds.',
  reps: '3 sets of 8',
  cue: 'Land like a cat',
};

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
        return (
          drift && { ...drift, value: Math.abs(drift.value), raise: { high: HOP_SEEN_AT_AN_ANGLE * offFront(shot) } }
        );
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
        const after = settling(shot);
        if (!after) return null;
        const { t, value } = lowest(kneeAngle(shot), after);
        const legs = sightOf([shot.middle.knee, shot.middle.ankle], after);
        return { value, at: t, sight: Math.min(fromSide(shot), ramp(shot.phases.jump, 0.5, 1), legs) };
      },
      saw: (value) => `your knees bent to ${degrees(value)} as you came down (180° is straight)`,
      praise: 'you landed softly',
      high: {
        good: 160,
        fault: 172,
        name: 'stiff_landing',
        verdict: (too) => `your landing was ${too} stiff`,
        cure: 'Let your knees give, so that you are ready for the next play.',
        drill: QUIET_LANDINGS,
      },
    },
    {
      label: 'Time between the feet landing',
      unit: 'seconds',
      read: readTouchGap,
      saw: (value) => `your feet touched down ${seconds(value)} apart`,
      praise: 'you landed evenly',
      high: {
        good: 0.1,
        fault: 0.22,
        name: 'one_foot_landing',
        verdict: (too) => `one foot came down ${too} long after the other`,
        cure: 'Push off both feet and land on both.',
        drill: QUIET_LANDINGS,
      },
    },
  ],
};
