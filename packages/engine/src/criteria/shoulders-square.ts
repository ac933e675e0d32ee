import { asinDegrees, toDegrees } from '../body/geometry.ts';
import { around, meanOver, type Span } from '../body/signal.ts';
import { degrees } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { ESTIMATE, fromFront, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

/** Between the shoulder landmarks, in statures. */
const SHOULDERS = 0.21;
/** The model moves a shoulder back as its arm goes up, which looks like this much turning away. */
const RAISED_ARM_DEG = 10;
const RELEASE = around(0.02, 0.06);

/** Degrees by which the shoulder line is turned from the camera's line of sight, positive with the shooting side ahead. */
function turnOver({ shooting, guide, direction, isShootingSideNear }: Shot, span: Span): number {
  const gap = (axis: 'x' | 'z') =>
    meanOver((t) => shooting.shoulder.world(t)[axis] - guide.shoulder.world(t)[axis], span);
  return toDegrees(Math.atan2(direction * gap('x'), (isShootingSideNear ? -1 : 1) * gap('z')));
}

const LINE_SHOTS = {
  name: 'Line shots',
  setUp: 'Stand on a floor line facing a partner. Shoot so that the ball lands on the line.',
  reps: '3 sets of 10',
  cue: 'Level shoulders',
};

export const shouldersSquare: Rule = {
  weight: 0.8,
  benefit: 'Quiet shoulders keep the ball on line.',
  filming: 'Film from the front to check your shoulders.',
  upkeep: LINE_SHOTS,
  measures: [
    {
      label: 'Shoulder turn from dip to release',
      unit: 'degrees',
      read(shot) {
        if (!shot.phases.loadSeen) return null;
        const change = turnOver(shot, around(0.05, 0.13)) - turnOver(shot, around(shot.phases.load - 0.03, 0.12));
        const shortestWay = ((change + 540) % 360) - 180;
        return {
          value: Math.abs(shortestWay),
          raise: { high: shortestWay < 0 ? RAISED_ARM_DEG : 0 },
          at: 0,
          sight: Math.min(ESTIMATE, sightOf([shot.middle.shoulder], RELEASE)),
        };
      },
      saw: (value) => `they turned ${degrees(value)} on the way up`,
      praise: 'your shoulders stayed steady',
      high: {
        good: 20,
        fault: 40,
        youth: { good: 30, fault: 50 },
        name: 'twisting',
        verdict: (too) => `your shoulders twisted ${too} much`,
        cure: 'Set your chest before you rise and keep it there.',
        youthCure: 'If you twist to get more power, move closer and use your legs.',
        drill: {
          name: 'Hop and face',
          setUp: 'Start side-on. Hop to face the rim, stop for a beat, then shoot without turning any more.',
          reps: '3 sets of 8',
          cue: 'Turn first, then shoot',
        },
      },
    },
    {
      label: 'Shoulder tilt at release',
      unit: 'degrees',
      read(shot) {
        const { shooting, guide } = shot;
        const drop = meanOver((t) => shooting.shoulder.at(t).y - guide.shoulder.at(t).y, RELEASE);
        return {
          value: Math.abs(asinDegrees(drop / SHOULDERS)),
          at: 0,
          sight: Math.min(fromFront(shot), sightOf([shooting.shoulder, guide.shoulder], RELEASE)),
        };
      },
      saw: (value) => `they tilted ${degrees(value)} as the ball left`,
      praise: 'your shoulders stayed level',
      high: {
        good: 12,
        fault: 22,
        name: 'shoulders_tilted',
        verdict: (too) => `one of your shoulders dropped ${too} far`,
        cure: 'Reach with your arm and keep your other shoulder up.',
        drill: LINE_SHOTS,
      },
    },
  ],
};
