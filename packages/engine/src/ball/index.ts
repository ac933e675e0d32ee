export { followBall, type BallFinding, type BallWindow, type NoShotReason } from './follow-ball.ts';
