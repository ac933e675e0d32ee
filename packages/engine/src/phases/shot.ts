import type { Hand } from '@shot-analysis/core';
import { ballInHands, type HeldBall } from '../body/ball-in-hands.ts';
import { paceChange } from '../body/flight-depth.ts';
import { describeShooter, type Shooter } from '../body/shooter.ts';
import type { Launch, ShotObservation } from '../observation.ts';
import { findPhases, type ShotPhases } from './find-phases.ts';

/** All that a criterion may look at. */
export interface Shot extends Shooter {
  phases: ShotPhases;
  ball(t: number): HeldBall;
  launch: Launch | null;
  /** 0 for a flight square to the camera, and about 1 for one that goes well into the picture's depth. */
  flightDepth: number;
}

export function describeShot(observation: ShotObservation, statedHand?: Hand): Shot {
  const shooter = describeShooter(observation, statedHand);
  return {
    ...shooter,
    phases: findPhases(shooter),
    ball: ballInHands(shooter, observation.ball),
    launch: observation.ball.launch,
    flightDepth: paceChange(shooter.skeleton, observation.ball),
  };
}
