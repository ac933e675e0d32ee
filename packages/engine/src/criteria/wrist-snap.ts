import { wristFlexion } from '../body/angles.ts';
import { meanOver, type Span } from '../body/signal.ts';
import { degrees } from '../coaching/amounts.ts';
import { ESTIMATE, fromSide, shootingArmSight, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

const FINISH: Span = [0.08, 0.25];
/** The model's finger points follow only a part of the bend, so a full snap can read as few degrees as this. */
const SNAPPED = 8;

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
      read(shot) {
        const { elbow, wrist, index, pinky } = shot.shooting;
        return {
          value: meanOver((t) => wristFlexion(elbow.at(t), wrist.at(t), index.at(t), pinky.at(t)), FINISH),
          at: 0.15,
          sight: Math.min(ESTIMATE, fromSide(shot), shootingArmSight(shot, FINISH), sightOf([index], FINISH)),
        };
      },
      saw(value) {
        if (Math.abs(value) < 2) return 'your hand finished in line with your arm';
        if (value < 0) return `your hand finished bent ${degrees(value)} back`;
        return `your hand finished bent ${value < SNAPPED ? 'only' : 'at least'} ${degrees(value)} forward`;
      },
      aim: 'a hand that tips forward, fingers to the floor',
      praise: 'your wrist snapped through',
      low: {
        good: SNAPPED,
        fault: -15,
        name: 'stiff_wrist',
        verdict: (too) => `your wrist was ${too} stiff`,
        cure: 'Relax it and let your fingers flop down after the ball.',
        youthCure: 'Wave goodbye to the ball with a floppy hand.',
        drill: CEILING_SHOTS,
      },
    },
  ],
};
