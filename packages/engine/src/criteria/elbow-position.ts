import { lean, minus, toRadians } from '../body/geometry.ts';
import { lowest, moments, quantile, type Span } from '../body/signal.ts';
import { degrees, offset } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { fromTrueFront, fromTrueSide, offFront, shootingArmSight, sightOf } from '../scoring/sight.ts';
import type { Rule } from './rule.ts';

/** In statures. */
const UPPER_ARM = 0.16;
/** The model draws a body that is seen at an angle as turned about this much farther towards the camera. */
const OVERTURNED_DEG = 10;

const intoTheSet = ({ phases }: Shot): Span => [phases.set - 0.02, phases.set + 0.05];

/** How far the elbow is outside the shoulder. Its reach forward, which an angled camera adds to that, is taken off. */
function elbowOutside(shot: Shot, t: number): number {
  const { shooting, yaw, skew } = shot;
  const { x, y } = minus(shooting.elbow.across(t), shooting.shoulder.across(t));
  const reach = Math.max(Math.abs(x), Math.sqrt(Math.max(0, UPPER_ARM ** 2 - y ** 2)));
  const cameraTurn = Math.sign(skew) * toRadians(90 - Math.abs(yaw) + OVERTURNED_DEG * offFront(shot));
  return reach * Math.sin(Math.asin(x / reach) - cameraTurn);
}

const WAITERS_TRAY = {
  name: 'Waiter’s tray',
  setUp: 'Stand close to the basket. Balance the ball on one hand like a tray, elbow under it, and shoot.',
  reps: '3 sets of 10',
  cue: 'Elbow under the ball',
};

export const elbowPosition: Rule = {
  weight: 1.3,
  benefit: 'An elbow under the ball lifts it straight at the rim.',
  filming: 'Film from your shooting-hand side, so that your body does not hide your arm.',
  upkeep: WAITERS_TRAY,
  measures: [
    {
      label: 'Tilt from elbow to ball at the set point',
      unit: 'degrees',
      read(shot) {
        const { elbow } = shot.shooting;
        // The ball swings up and then out, so its turning point is steadier than its place at any one moment.
        const { t, value } = lowest(
          (at) => lean(elbow.at(at), shot.ball(at)),
          [shot.phases.set - 0.06, shot.phases.set + 0.06],
        );
        return { value, at: t, sight: Math.min(fromTrueSide(shot), shootingArmSight(shot, intoTheSet(shot))) };
      },
      saw: (value) => `the line from your elbow to the ball tilted ${degrees(value)} ${value < 0 ? 'back' : 'forward'}`,
      aim: 'a line between 35° back and 10° forward',
      youthAim: 'a line between 35° back and 25° forward',
      praise: 'your elbow was under the ball',
      // The ball sits behind the wrist, so both ends are 10° farther back than they would be for the forearm.
      low: {
        good: -35,
        fault: -55,
        name: 'ball_slung_back',
        verdict: (too) => `the ball was ${too} far behind your elbow`,
        cure: 'Keep your wrist above your elbow, so that you lift the ball instead of throwing it.',
        drill: {
          name: 'Seated form shots',
          setUp: 'Sit on a chair close to the basket and shoot with your forearm pointing at the ceiling.',
          reps: '3 sets of 10',
          cue: 'Lift, don’t throw',
        },
      },
      high: {
        good: 10,
        fault: 30,
        youth: { good: 25, fault: 45 },
        name: 'elbow_trailing',
        verdict: (too) => `your elbow was ${too} far behind the ball`,
        cure: 'Bring your elbow forward and under the ball before you push.',
        youthCure: 'Move closer, and carry the ball like a waiter’s tray before you push.',
        drill: WAITERS_TRAY,
      },
    },
    {
      label: 'Elbow outside the shoulder',
      unit: 'stature',
      read(shot) {
        const { elbow, shoulder } = shot.shooting;
        // The model pulls the elbow in towards the ball whenever it loses the arm, so the wider frames are believed.
        const lift: Span = [shot.phases.set - 0.18, shot.phases.set + 0.07];
        return {
          value: quantile(
            moments(lift).map((t) => elbowOutside(shot, t)),
            0.8,
          ),
          at: shot.phases.set,
          sight: Math.min(fromTrueFront(shot), sightOf([elbow, shoulder], lift)),
        };
      },
      saw: (value) => `it was ${offset(value, 'outside', 'inside', 'in line with')} your shoulder`,
      aim: 'an elbow in line with your shoulder',
      praise: 'your elbow stayed in',
      high: {
        good: 0.06,
        fault: 0.12,
        youth: { good: 0.08, fault: 0.14 },
        name: 'elbow_flare',
        verdict: (too) => `your elbow flared ${too} far out`,
        cure: 'Point it at the rim, or shots will miss left and right.',
        youthCure: 'No chicken wing! Tuck it in and point it at the rim.',
        drill: {
          name: 'Wall-side shots',
          setUp: 'Stand with a wall right beside your shooting arm. Shoot along it without your elbow touching.',
          reps: '3 sets of 10',
          cue: 'Elbow to the rim',
        },
      },
    },
  ],
};
