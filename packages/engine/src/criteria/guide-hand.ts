import { between, distance, mix, ramp } from '../body/geometry.ts';
import { meanOver, type Span } from '../body/signal.ts';
import { BALL, length, offset } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { armsApart, ESTIMATE, fromFront, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

const JUST_AFTER_RELEASE: Span = [0.04, 0.18];
/* In statures. */
const CLEAR_GAP = 0.04;
const ON_THE_BALL = 0.12;

/** The model often invents a half-hidden guide arm, so it must be surer of this one than of any other limb. */
function guideSight(shot: Shot, span: Span): number {
  const { guide, shooting } = shot;
  const isPlain = ramp(meanOver(guide.wrist.visibility, span), 0.45, 0.85);
  return Math.min(mix(ESTIMATE, 1, fromFront(shot)), isPlain, sightOf([guide.wrist, shooting.wrist], span));
}

const HAND_OFF_THE_BALL = {
  name: 'Hover hand',
  setUp: 'Stand close to the basket. Hold your guide hand a finger’s width off the ball and shoot.',
  reps: '3 sets of 10',
  cue: 'One hand shoots, one hand guides',
};

export const guideHand: Rule = {
  weight: 1,
  youthFloor: 5,
  benefit: 'With one hand pushing, the ball flies straight.',
  filming: 'Film from the front, with both hands in plain view, to check your guide hand.',
  upkeep: HAND_OFF_THE_BALL,
  measures: [
    {
      label: 'Shooting hand past the guide hand',
      unit: 'stature',
      read(shot) {
        const { shooting, guide, middle } = shot;
        const gap = (t: number) =>
          distance(middle.shoulder.at(t), shooting.wrist.at(t)) - distance(middle.shoulder.at(t), guide.wrist.at(t));
        const value = meanOver(gap, JUST_AFTER_RELEASE);
        // From the side the nearer hand looks higher, which can close a real gap, so only an open one is believed.
        const view = Math.max(fromFront(shot), value >= CLEAR_GAP ? 1 : 0);
        const sight = Math.min(view, guideSight(shot, JUST_AFTER_RELEASE), armsApart(shot, JUST_AFTER_RELEASE));
        return { value, at: 0.1, sight };
      },
      saw: (value) => `your shooting hand finished ${offset(value, 'past', 'short of', 'level with')} your guide hand`,
      aim: 'a gap of four fingers or more',
      praise: 'your guide hand let go in time',
      low: {
        good: CLEAR_GAP,
        fault: 0,
        name: 'two_hand_push',
        verdict: (too) => `your guide hand pushed ${too} much`,
        cure: 'Let it come off the side of the ball while your shooting arm goes on.',
        youthCure: 'Using two hands for power is normal at your age. Move closer and let one hand do the pushing.',
        drill: HAND_OFF_THE_BALL,
      },
    },
    {
      label: 'Guide hand below the ball’s middle at the set point',
      unit: 'stature',
      read(shot) {
        const { ball, guide, phases } = shot;
        const set = [phases.set - 0.06, phases.set] as const;
        return {
          value: meanOver((t) => ball(t).y - between(guide.index.at(t), guide.pinky.at(t)).y, set),
          at: phases.set,
          sight: guideSight(shot, set),
        };
      },
      saw: (value) =>
        `as you began to push, it was ${value <= ON_THE_BALL ? 'still on' : `${length(value - BALL / 2)} below`} the ball`,
      aim: 'both hands on the ball until your arm starts to straighten',
      praise: 'your guide hand stayed with the ball',
      high: {
        good: ON_THE_BALL,
        fault: 0.22,
        name: 'guide_hand_drops',
        verdict: (too) => `your guide hand dropped ${too} early`,
        cure: 'Keep it on the side of the ball all the way up to your forehead.',
        drill: {
          name: 'Two hands up',
          setUp: 'Shoot from close in and freeze with both hands above your head.',
          reps: '3 sets of 10',
          cue: 'Both hands finish high',
        },
      },
    },
  ],
};
