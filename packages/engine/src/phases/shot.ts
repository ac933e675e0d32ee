import type { Hand } from '@shot-analysis/core';
import { ballInHands, type HeldBall } from '../body/ball-in-hands.ts';
import { describeShooter, type Shooter } from '../body/shooter.ts';
import type { Launch, ShotObservation } from '../observation.ts';
import { findPhases, type ShotPhases } from './find-phases.ts';

/** All that a criterion may look at. */
export interface Shot extends Shooter {
  phases: ShotPhases;
  ball(t: number): HeldBall;
  launch: Launch | null;
}

export function describeShot(observation: ShotObservation, statedHand?: Hand): Shot {
  const shooter = describeShooter(observation, statedHand);
  return {
    ...shooter,
    phases: findPhases(shooter),
    ball: ballInHands(shooter, observation.ball),
    launch: observation.ball.launch,
  };
}
