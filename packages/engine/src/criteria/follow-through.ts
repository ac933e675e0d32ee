import { elbowAngle } from '../body/angles.ts';
import { elevation } from '../body/geometry.ts';
import { firstMoment, meanOver, medianOver, moments, quantile, type Span } from '../body/signal.ts';
import { degrees, seconds } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { byTheClock, fromSide, shootingArmSight, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

const REACH: Span = [0, 0.2];
const FINISH: Span = [0.05, 0.15];
const LONGEST_HOLD_SEC = 1;
/** The hold is over once the wrist has come down this far, in statures: about to the top of the head. */
const SINKING = 0.1;

function readHold(shot: Shot): Reading | null {
  const { carrying, middle, skeleton } = shot;
  const end = Math.min(skeleton.span[1], LONGEST_HOLD_SEC);
  const raised = (t: number) => carrying.wrist.at(t).y - middle.shoulder.at(t).y;
  const sunk = medianOver(raised, FINISH) - SINKING;
  const drops = firstMoment(0.1, Math.max(0.1, end), (t) => Math.max(raised(t), raised(t + 0.1)) < sunk);
  if (drops === undefined && end < 0.5) return null;
  const held = drops ?? end;
  return { value: held, at: held, sight: Math.min(byTheClock(shot), sightOf([carrying.wrist], [0, held])) };
}

const HIGH_SHELF = {
  name: 'Cookie jar',
  setUp: 'Shoot from close in and finish as if reaching into a jar on a high shelf in front of you.',
  reps: '3 sets of 10',
  cue: 'Up and into the jar',
};

const HOLD_IT = {
  name: 'Hold the pose',
  setUp: 'Shoot, then keep your arm up until the ball hits the floor.',
  reps: '3 sets of 10',
  cue: 'Pose for the photo',
};

export const followThrough: Rule = {
  weight: 1.2,
  benefit: 'A long, still finish keeps the ball on line.',
  filming: 'Leave room above your head, and keep filming until the ball comes down.',
  upkeep: HOLD_IT,
  measures: [
    {
      label: 'Elbow angle at full reach',
      unit: 'degrees',
      read: (shot) => ({
        value: quantile(moments(REACH).map(elbowAngle(shot.shooting)), 0.75),
        at: 0.1,
        sight: Math.min(fromSide(shot), shootingArmSight(shot, REACH)),
      }),
      saw: (value) => `your elbow opened to ${degrees(value)} (180° is straight)`,
      praise: 'you reached all the way through',
      low: {
        good: 155,
        fault: 135,
        name: 'short_arm',
        verdict: (too) => `your arm stayed ${too} bent`,
        cure: 'Keep pushing until it is long and straight.',
        drill: {
          name: 'Elbow to eyebrow',
          setUp: 'Shoot with one hand from close in. Freeze, and check that your elbow is above your eyebrow.',
          reps: '3 sets of 10',
          cue: 'Long arm',
        },
      },
    },
    {
      label: 'Arm angle at the finish',
      unit: 'degrees',
      read: (shot) => ({
        value: meanOver((t) => elevation(shot.shooting.shoulder.at(t), shot.shooting.wrist.at(t)), FINISH),
        at: 0.1,
        sight: Math.min(fromSide(shot), shootingArmSight(shot, FINISH)),
      }),
      saw: (value) => `it pointed ${degrees(value)} up (90° is straight up)`,
      praise: 'your arm finished high',
      low: {
        good: 50,
        fault: 35,
        youth: { good: 45, fault: 30 },
        name: 'flat_finish',
        verdict: (too) => `your arm finished ${too} low`,
        cure: 'Reach up above the rim, not out at it.',
        drill: HIGH_SHELF,
      },
      high: {
        good: 78,
        fault: 88,
        name: 'vertical_finish',
        verdict: (too) => `your arm finished ${too} upright`,
        cure: 'Reach up and also towards the rim.',
        drill: HIGH_SHELF,
      },
    },
    {
      label: 'Time the finish was held',
      unit: 'seconds',
      read: readHold,
      saw: (value) => `your hand stayed up for ${seconds(value)}`,
      praise: 'you held your finish',
      low: {
        good: 0.5,
        fault: 0.2,
        name: 'snatched_back',
        // The ball has gone by then.
        weight: 0.6,
        verdict: (too) => `you pulled your arm down ${too} soon`,
        cure: 'Leave it up until the ball reaches the rim.',
        drill: HOLD_IT,
      },
    },
  ],
};
