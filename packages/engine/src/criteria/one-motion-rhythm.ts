import { ramp } from '../body/geometry.ts';
import { firstMoment, highest, lowest, meanOver, rateOf } from '../body/signal.ts';
import { seconds } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { byTheClock, byTheLegs, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

/** A jump shot may wait this much longer at the top, for the body to rise. */
const JUMP_SHOT_GRACE_SEC = 0.07;

/** Time that the wrist spends nearly still between passing the shoulder and the release. */
function readPause(shot: Shot): Reading | null {
  const { carrying, middle, phases, skeleton } = shot;
  const earliest = Math.max(skeleton.span[0], phases.pocket ?? -1.3);
  const lift = firstMoment(phases.set, earliest, (t) => carrying.wrist.at(t).y < middle.shoulder.at(t).y) ?? earliest;
  const rise = [Math.min(lift, -0.1), -0.03] as const;
  // A ball that climbs the body while the legs sink has not stopped, though it gets no higher.
  const overFloor = rateOf((t) => carrying.wrist.at(t).y);
  const overHips = rateOf((t) => carrying.wrist.at(t).y - middle.hip.at(t).y);
  const speed = (t: number) => Math.max(overFloor(t), overHips(t));
  const fastest = highest(speed, [earliest, 0]).value;
  const paused = meanOver((t) => ramp(speed(t) / fastest, 0.28, 0.12), rise) * (rise[1] - rise[0]);
  return {
    value: paused,
    raise: { high: JUMP_SHOT_GRACE_SEC * phases.jump },
    at: lowest(speed, rise).t,
    sight: Math.min(byTheClock(shot), sightOf([carrying.wrist], rise)),
  };
}

const DOWN_UP = {
  name: 'Down, up',
  setUp: 'From close in, say “down” as you dip and “up” as you shoot, with no gap between the words.',
  reps: '3 sets of 10',
  cue: 'One smooth wave',
};

export const oneMotionRhythm: Rule = {
  weight: 1.2,
  benefit: 'One smooth move carries your leg power into the ball.',
  filming: 'Film at normal speed, and start before you bend your knees.',
  upkeep: DOWN_UP,
  measures: [
    {
      label: 'Time from dip to release',
      unit: 'seconds',
      read: (shot) =>
        shot.phases.loadSeen
          ? {
              value: -shot.phases.load,
              at: shot.phases.load,
              sight: Math.min(byTheLegs(shot), sightOf([shot.middle.hip], [shot.phases.load, 0])),
            }
          : null,
      saw: (value) => `it took ${seconds(value)} from the bottom of your dip to the release`,
      praise: 'your shot flowed in one motion',
      low: {
        good: 0.18,
        fault: 0.1,
        name: 'rushed',
        verdict: (too) => `your shot was ${too} rushed`,
        cure: 'Give your legs time to push before the ball goes.',
        drill: {
          name: 'Half-speed shots',
          setUp: 'Stand close to the basket and shoot at half speed, feeling legs, then arm, then wrist.',
          reps: '3 sets of 8',
          cue: 'Smooth, not fast',
        },
      },
      high: {
        good: 0.55,
        fault: 0.85,
        name: 'slow_rise',
        verdict: (too) => `the ball left ${too} long after your legs pushed`,
        cure: 'Lift the ball as your legs straighten, so that their power is not lost.',
        drill: {
          name: 'Hop into it',
          setUp: 'Catch the ball in a small hop and shoot as soon as you land.',
          reps: '3 sets of 10',
          cue: 'The floor is hot',
        },
      },
    },
    {
      label: 'Pause on the way up',
      unit: 'seconds',
      read: readPause,
      saw: (value) => `it waited for ${seconds(value)} on the way up`,
      praise: 'the ball kept moving',
      high: {
        good: 0.1,
        fault: 0.3,
        name: 'hitch',
        verdict: (too) => `the ball stopped for ${too} long`,
        cure: 'Keep it moving from your waist until it leaves your hand.',
        youthCure: 'Let your arms and legs go up together, with no stop to aim.',
        drill: DOWN_UP,
      },
    },
  ],
};
