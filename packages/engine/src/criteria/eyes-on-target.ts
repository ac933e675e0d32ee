import { asinDegrees, distance } from '../body/geometry.ts';
import { mean, moments, quantile, type Span, STEP_SEC } from '../body/signal.ts';
import { degrees } from '../coaching/amounts.ts';
import type { Shot } from '../phases/shot.ts';
import { ESTIMATE, sightOf } from '../scoring/sight.ts';
import type { Reading, Rule } from './rule.ts';

/** From between the ears to the tip of the nose, in statures. A height over this needs no side view. */
const EAR_TO_NOSE = 0.065;
/** On a level head, the line from the ears to the nose points down by about this much. */
const NOSE_BELOW_EARS_DEG = 12;
/** Closer to the nose than this, in statures, the ball and the hands hide the face, and the model makes one up. */
const COVERS_THE_FACE = 0.13;
const SHORTEST_LOOK_SEC = 0.08;

/** Gaze cannot be seen, so the head stands in for it. */
function readHead(shot: Shot, summarise: (pitches: number[]) => number): Reading | null {
  const { nose, middle, ball, phases, skeleton } = shot;
  const aiming: Span = [Math.max(skeleton.span[0], phases.set - 0.35), 0];
  const inView = moments(aiming).filter((t) => distance(ball(t), nose.at(t)) > COVERS_THE_FACE);
  if (inView.length * STEP_SEC < SHORTEST_LOOK_SEC) return null;
  const pitch = (t: number) => asinDegrees((nose.at(t).y - middle.ear.at(t).y) / EAR_TO_NOSE) + NOSE_BELOW_EARS_DEG;
  return {
    value: summarise(inView.map(pitch)),
    at: phases.set,
    sight: shot.view === 'rear' ? 0 : Math.min(ESTIMATE, sightOf([nose, middle.ear], [phases.set - 0.2, phases.set])),
  };
}

const ONE_SPOT = {
  name: 'One spot',
  setUp: 'Pick one hook on the rim. Look at it for a full second before each shot.',
  reps: '3 sets of 10',
  cue: 'Lock on',
};

export const eyesOnTarget: Rule = {
  weight: 0.7,
  benefit: 'A still head gives your eyes time to find the rim.',
  filming: 'Film from the side, with your face in the picture and in good light.',
  upkeep: ONE_SPOT,
  measures: [
    {
      label: 'Head tilt while aiming',
      unit: 'degrees',
      read: (shot) => readHead(shot, mean),
      saw: (value) => `it tilted ${degrees(value)} ${value < 0 ? 'down' : 'up'} while you aimed`,
      aim: 'a head that is level or tilted up to the rim',
      praise: 'your head was up and steady',
      low: {
        good: -5,
        fault: -20,
        name: 'looking_down',
        verdict: (too) => `your head was ${too} far down`,
        cure: 'Find the rim before you lift the ball.',
        drill: {
          name: 'Count the fingers',
          setUp: 'A partner under the rim holds up some fingers as you catch. Call out the number, then shoot.',
          reps: '3 sets of 8',
          cue: 'Eyes up first',
        },
      },
      high: {
        good: 35,
        fault: 50,
        name: 'head_thrown_back',
        verdict: (too) => `your head tipped ${too} far back`,
        cure: 'Keep your chin level and look up with your eyes.',
        drill: ONE_SPOT,
      },
    },
    {
      label: 'Head movement while aiming',
      unit: 'degrees',
      read: (shot) => readHead(shot, (pitches) => quantile(pitches, 0.9) - quantile(pitches, 0.1)),
      saw: (value) => `it nodded through ${degrees(value)} while you aimed`,
      praise: 'your head was steady',
      high: {
        good: 18,
        fault: 33,
        name: 'head_moving',
        verdict: (too) => `your head moved ${too} much`,
        cure: 'Look at the rim early and keep your head still as the ball comes up.',
        drill: ONE_SPOT,
      },
    },
  ],
};
