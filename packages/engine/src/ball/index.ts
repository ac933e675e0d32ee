export { followBall, type BallFinding, type BallWindow } from './follow-ball.ts';
export type { NoShotReason } from './shot.ts';
