import { elevation, ramp } from '../body/geometry.ts';
import { meanOver, type Span } from '../body/signal.ts';
import { degrees } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { ESTIMATE, fromTrueSide, shootingArmSight } from '../scoring/sight.ts';
import type { Fault, Reading, Rule } from './rule.ts';

const FINISH: Span = [0, 0.1];
/** The ball leaves about this much flatter than the arm points. */
const ARM_ABOVE_LAUNCH = 3;
/** A shot from inside 3 m comes back to its release height within about this many statures, and must go up more steeply. */
const CLOSE_SHOT_RANGE = 1.9;
const CLOSE_SHOT_RAISE_DEG = { low: 4, high: 6 };

function readLaunch(shot: Shot): Reading | null {
  const { launch, skeleton, place } = shot;
  if (!launch) return null;
  const velocity = place(launch.velocity);
  const range = (2 * velocity.x * velocity.y) / (launch.gravity / skeleton.stature);
  const fit = ramp(launch.angleErrorDeg, 8, 2);
  const close = ramp(range, CLOSE_SHOT_RANGE + 0.4, CLOSE_SHOT_RANGE);
  return {
    value: elevation({ x: 0, y: 0 }, velocity),
    at: 0,
    sight: Math.min(fromTrueSide(shot), ramp(shot.flightDepth, 1.05, 0.5), Math.max(ESTIMATE, fit)),
    raise: { low: close * CLOSE_SHOT_RAISE_DEG.low, high: close * CLOSE_SHOT_RAISE_DEG.high },
  };
}

function readArm(shot: Shot): Reading | null {
  if (shot.launch) return null;
  const { shoulder, wrist } = shot.shooting;
  return {
    value: meanOver((t) => elevation(shoulder.at(t), wrist.at(t)), FINISH) - ARM_ABOVE_LAUNCH,
    at: 0,
    sight: Math.min(ESTIMATE, fromTrueSide(shot), shootingArmSight(shot, FINISH)),
  };
}

const FLAT: Fault = {
  good: 48,
  fault: 40,
  youth: { good: 52, fault: 44 },
  name: 'flat_arc',
  verdict: (too) => `your shot was ${too} flat`,
  cure: 'Send it up more, so that it drops into the rim from above.',
  youthCure: 'Move closer and shoot a rainbow that drops in from above.',
  drill: {
    name: 'Over the broom',
    setUp: 'A partner holds a broom up, two steps in front of you. Shoot over it and count only swishes.',
    reps: '3 sets of 8',
    cue: 'Shoot a rainbow',
  },
};

const STEEP: Fault = {
  good: 58,
  fault: 67,
  youth: { good: 64, fault: 72 },
  name: 'high_arc',
  verdict: (too) => `your shot went up ${too} steeply`,
  cure: 'Send it more towards the rim. With very high shots it is hard to judge the distance.',
  drill: {
    name: 'Backboard ceiling',
    setUp: 'Have a partner watch from the side. Keep the top of each shot level with the top of the backboard.',
    reps: '3 sets of 8',
    cue: 'Up and out',
  },
};

export const arc: Rule = {
  weight: 1.3,
  benefit: 'A ball that drops from above has more room to go in.',
  filming: 'Film straight from the side, so that the ball flies across the picture, with room above you.',
  upkeep: {
    name: 'Swish count',
    setUp: 'Shoot from a spot you like and count only the shots that touch nothing but net.',
    reps: '20 shots',
    cue: 'Drop it in',
  },
  measures: [
    {
      label: 'Launch angle',
      unit: 'degrees',
      read: readLaunch,
      saw: (value) => `the ball left your hand at ${degrees(value)} (90° is straight up)`,
      praise: 'your shot had a good arc',
      low: FLAT,
      high: STEEP,
    },
    {
      label: 'Launch angle, told from the arm',
      unit: 'degrees',
      read: readArm,
      saw: (value) => `we could not follow the ball, but your arm sent it up at about ${degrees(value)}`,
      praise: 'your shot had a good arc',
      // The arm is only a rough guide to the ball, so it must be further out before it counts.
      low: { ...FLAT, good: 44, fault: 34, youth: { good: 48, fault: 38 } },
      high: { ...STEEP, good: 66, fault: 76, youth: { good: 70, fault: 80 } },
    },
  ],
};
