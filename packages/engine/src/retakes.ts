import type { Retake } from '@shot-analysis/core';

const noRelease = (message: string): Retake => ({ errorCode: 'no_release', message });

/** Why a clip was sent back before any scoring. Each message names the cause, then the cure. */
export const RETAKES = {
  nobody: {
    errorCode: 'no_person',
    message: 'We could not find a player in this clip. Film your whole body, head to feet, from about five steps away.',
  },
  too_dark: {
    errorCode: 'no_person',
    message:
      'This clip is too dark to find a player in. Film with more light, and with your whole body in the picture.',
  },
  legs_cut_off: {
    errorCode: 'poor_view',
    message:
      'Your legs are out of the picture, so we cannot see your whole shot. Step back until the camera shows your feet.',
  },
  two_shooters: {
    errorCode: 'multiple_shooters',
    message: 'Two people shoot in this clip, so we cannot tell whose shot to score. Film again with only you shooting.',
  },
  no_raise: noRelease(
    'We saw you, but no shot: your hand never went up over your head. Film one whole shot, from before the dip until the ball is gone.',
  ),
  no_ball: noRelease(
    'We saw your arm go up, but no ball leave it. Shoot a real ball in good light, and leave room above your head for it.',
  ),
  never_left_hands: noRelease(
    'The ball went up but did not leave your hands. Take a real shot, and film until the ball is gone.',
  ),
  not_a_shot: noRelease(
    'The ball left your hands, but not the way a shot does. Film one shot at the basket, from your shooting-hand side.',
  ),
  no_headroom: {
    errorCode: 'poor_view',
    message:
      'Your hands go out of the top of the picture, so we cannot see the ball leave them. Step back, and leave room above your head.',
  },
  clip_ends: noRelease(
    'The clip ends before the ball leaves your hand. Keep filming until the ball is gone and you have landed.',
  ),
} satisfies Record<string, Retake>;

export type RetakeCause = keyof typeof RETAKES;
