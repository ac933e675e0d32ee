import { wristAngle } from '../body/angles.ts';
import { meanOver, type Span } from '../body/signal.ts';

import { degrees } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { ESTIMATE, fromSide, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

const FINISH: Span = [0.08, 0.25];

function wristOver(shot: Shot, span: Span): Reading {
  const { shooting } = shot;
  return {
    value: meanOver(wristAngle(shooting), span),
    at: (span[0] + span[1]) / 2,
    sight: Math.min(ESTIMATE, fromSide(shot), sightOf([shooting.wrist, shooting.index], span)),
  };
}

const CEILING_SHOTS = {
  name: 'Ceiling shots',
  setUp: 'Lie on your back and shoot straight up, so that the ball spins backwards and drops into your hand.',
  reps: '3 sets of 15',
  cue: 'Fingers to the floor',
};

export const wristSnap: Rule = {
  weight: 1,
  benefit: 'The snap gives backspin, for a softer bounce on the rim.',
  filming: 'Film closer, from your shooting-hand side, with room above your hand.',
  upkeep: CEILING_SHOTS,
  measures: [
    {
      label: 'Wrist bend at the finish',
      unit: 'degrees',
      read: (shot) => wristOver(shot, FINISH),
      saw: (value) => `your hand finished bent ${degrees(value)} ${value < 0 ? 'back' : 'forward'}`,
      aim: '20° forward or more',
      praise: 'your wrist snapped through',
      low: {
        good: 20,
        fault: -5,
        name: 'stiff_wrist',
        verdict: (too) => `your wrist was ${too} stiff`,
        cure: 'Relax it and let your fingers flop down after the ball.',
        youthCure: 'Wave goodbye to the ball with a floppy hand.',
        drill: CEILING_SHOTS,
      },
    },
    {
      label: 'Wrist travel from set point to finish',
      unit: 'degrees',
      read(shot) {
        const [cocked, finish] = [
          wristOver(shot, [shot.phases.set - 0.08, shot.phases.set + 0.04]),
          wristOver(shot, FINISH),
        ];
        // The ball hides the hand that carries it, so the start is never more than an estimate.
        return {
          value: finish.value - cocked.value,
          at: cocked.at,
          sight: Math.min(ESTIMATE, cocked.sight, finish.sight),
        };
      },
      saw: (value) => `your hand swung through ${degrees(Math.max(0, value))}`,
      praise: 'your wrist loaded and snapped',
      low: {
        good: 35,
        fault: 15,
        name: 'wrist_not_cocked',
        verdict: (too) => `your wrist’s swing was ${too} short`,
        cure: 'Bend it back under the ball until the skin wrinkles, then flick.',
        drill: {
          name: 'Wrinkle and flick',
          setUp: 'Close to the basket, hold the ball in one hand with your wrist bent back. Shoot from there.',
          reps: '3 sets of 10',
          cue: 'Wrinkle the wrist',
        },
      },
    },
  ],
};
