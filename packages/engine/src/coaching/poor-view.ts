import type { Retake } from '@shot-analysis/core';
import { clamp } from '../body/geometry.ts';
import type { Joint } from '../body/shooter.ts';
import { meanOver, type Span } from '../body/signal.ts';
import type { Picture } from '../observation.ts';
import type { Shot } from '../phases/shot.ts';

export const MOST_ROWS_NOT_SEEN = 6;

const THE_SHOT: Span = [-0.5, 0.2];
const DARK = 0.15;
const SMALLEST_STATURE_PX = 140;

/** What is wrong with the filming, each with its cure, the likeliest cause first. */
function flawsOf({ middle, shooting, skeleton, phases, view }: Shot, picture: Picture): string[] {
  const isCutOff = ({ inPicture }: Joint, span: Span) =>
    meanOver((t) => inPicture(clamp(t, ...skeleton.span)), span) < 0.7;
  const flaws: [boolean, string][] = [
    [isCutOff(middle.ankle, THE_SHOT), 'Your feet are out of the picture. Step back until the camera shows your feet.'],
    [
      isCutOff(shooting.wrist, [-0.1, 0.2]),
      'Your hands leave the picture as you shoot. Step back and leave room above your head.',
    ],
    [!phases.loadSeen, 'The clip starts in the middle of the shot. Start filming before you bend your knees.'],
    [skeleton.span[1] < 0.3, 'The clip ends too soon. Keep filming until the ball is gone and you have landed.'],
    [picture.brightness < DARK, 'The picture is too dark. Film with more light.'],
    [skeleton.stature < SMALLEST_STATURE_PX, 'You are very small in the picture. Bring the camera closer.'],
    [
      view === 'front' || view === 'rear',
      `The camera is ${view === 'front' ? 'in front of' : 'behind'} you. Film from your shooting-hand side.`,
    ],
    [!skeleton.clock.isReal, 'The clip is in slow motion. Film at normal speed.'],
  ];
  return flaws.filter(([applies]) => applies).map(([, words]) => words);
}

export function poorViewRetake(shot: Shot, picture: Picture): Retake {
  const flaws = flawsOf(shot, picture).slice(0, 2);
  const advice =
    flaws.join(' ') || 'Parts of your body are hidden. Film from your shooting-hand side, with nothing in the way.';
  return { errorCode: 'poor_view', message: `We could not see enough of your shot to score it fairly. ${advice}` };
}
