import { describe, expect, it } from 'vitest';
import { BALLS, SKINS, type DrawnOptions } from '../../test-support/drawn-shooter/index.ts';
import { drawnWindow } from '../../test-support/drawn-window.ts';
import { distance, toDegrees } from '../body/geometry.ts';
import { followBall, type BallWindow } from './follow-ball.ts';

const FRAME_SEC = 1 / 30;

function released(window: BallWindow) {
  const finding = followBall(window);
  if (!finding.released) throw new Error(`No shot found: ${finding.reason}`);
  return finding;
}

const launchDeg = ({ velocity }) => toDegrees(Math.atan2(-velocity.y, Math.abs(velocity.x)));

function slowed(times: number, camera: DrawnOptions['camera'] = {}): DrawnOptions {
  return {
    camera: { timeScale: 1 / times, fps: 30 / times, ...camera },
    scene: { releaseSec: 1.01 * times, durationSec: 1.7 * times },
  };
}

describe('followBall', () => {
  const textbook = drawnWindow();
  const during = (from: number, to: number): BallWindow => {
    const kept = ({ sec }) => sec >= textbook.truth.releaseSec + from && sec <= textbook.truth.releaseSec + to;
    return { frames: textbook.frames.filter(kept), poses: textbook.poses.filter(kept) };
  };

  it.each<[string, DrawnOptions]>([
    ['close framing', {}],
    [
      'a left-hander’s flat shot with a yellow ball',
      { build: { hand: 'left', ball: BALLS.yellow }, form: { launchDeg: 38 } },
    ],
    ['a distant child with a teal ball', { build: { age: 'child', ball: BALLS.teal }, camera: { distance: 4.5 } }],
    [
      'dark skin and a purple ball at night',
      { build: { skin: SKINS.dark, ball: BALLS.purple }, camera: { light: 0.2 } },
    ],
    [
      'a shirt of the ball’s colour and a bystander',
      { build: { shirt: BALLS.orange }, scene: { company: 'bystander' } },
    ],
    ['a shaking, tilting camera', { camera: { shake: 0.015, pan: { x: -0.3, y: 0.3 } } }],
  ])('follows the ball through the release with %s', (_, options) => {
    const window = drawnWindow(options);
    const { truth } = window;
    const { releaseSec, ball, timeScale, cameraShifts } = released(window);
    const missOf = (sighting) =>
      distance(sighting, truth.frames.find(({ sec }) => sec === sighting.sec).ball ?? sighting);

    expect(Math.abs(releaseSec - truth.releaseSec)).toBeLessThan(FRAME_SEC);
    expect(Math.abs(launchDeg(ball.launch) - truth.launchDeg)).toBeLessThan(2);
    expect(timeScale).toBe(1);
    expect(ball.held.length).toBeGreaterThanOrEqual(28);
    expect(Math.max(...[...ball.held, ...ball.flight].map(missOf)) / truth.staturePx).toBeLessThan(0.03);
    cameraShifts.forEach((shift, index) => expect(distance(shift, truth.frames[index].cameraShift)).toBeLessThan(2));
  });

  it('finds the release, and claims no launch, when the ball leaves the picture with the hand', () => {
    const window = drawnWindow({ camera: { distance: 2.35 } });
    const { releaseSec, ball } = released(window);
    expect(Math.abs(releaseSec - window.truth.releaseSec)).toBeLessThan(FRAME_SEC);
    expect(ball).toMatchObject({ flight: [], launch: null });
  });

  it('takes a ball that goes straight up for a shot when it is filmed from the front', () => {
    const window = drawnWindow({ camera: { azimuthDeg: 90, distance: 4.5 } });
    const { releaseSec, timeScale } = released(window);
    expect(Math.abs(releaseSec - window.truth.releaseSec)).toBeLessThan(FRAME_SEC);
    expect(timeScale).toBe(1);
  });

  it.each([2, 8])('measures %i× slow motion', (times) => {
    const window = drawnWindow(slowed(times, { distance: 3.6 }));
    const { releaseSec, timeScale, ball } = released(window);
    expect(timeScale).toBe(1 / times);
    expect(Math.abs(releaseSec - window.truth.releaseSec)).toBeLessThan(times * FRAME_SEC);
    expect(Math.abs(launchDeg(ball.launch) - window.truth.launchDeg)).toBeLessThan(2);
  });

  it('finds the same shot when frames are dropped and poses are sparse', () => {
    const whole = released(textbook);
    const frames = textbook.frames.filter((_, index) => index % 7 !== 4);
    const thinned = released({ frames, poses: textbook.poses.filter((_, index) => index % 2 === 0) });
    expect(Math.abs(thinned.releaseSec - whole.releaseSec)).toBeLessThan(FRAME_SEC);
    expect(Math.abs(launchDeg(thinned.ball.launch) - launchDeg(whole.ball.launch))).toBeLessThan(2);
  });

  it('gives the same answer twice and leaves the frames as they were', () => {
    const dim = drawnWindow({ camera: { light: 0.3 } });
    const before = Buffer.concat(dim.frames.map(({ rgb }) => rgb));
    expect(released(dim)).toEqual(released(dim));
    expect(before.equals(Buffer.concat(dim.frames.map(({ rgb }) => rgb)))).toBe(true);
  });

  it.each<[string, DrawnOptions]>([
    ['a pump fake', { scene: { action: 'pump_fake' } }],
    ['a pump fake out of the top of the picture', { scene: { action: 'pump_fake' }, camera: { distance: 1.9 } }],
    ['a mimed shot with no room overhead', { scene: { action: 'mime' }, camera: { distance: 2.4 } }],
    ['a mimed shot beside someone who shoots', { scene: { action: 'mime', company: 'second_shooter' } }],
    ['dribbling', { scene: { action: 'stand', dribbles: 3, releaseSec: 3 } }],
  ])('finds no shot in %s', (_, options) => {
    expect(followBall(drawnWindow(options)).released).toBe(false);
  });

  it.each([
    [-1, -0.2],
    [-1, -0.02],
    [-1, 0.1],
    [0.08, 1],
    [0, 0.05],
  ])('finds no shot in the part from %d s to %d s around the release', (from, to) => {
    expect(followBall(during(from, to)).released).toBe(false);
  });

  it('finds no shot in a catch, which is a shot played backward', () => {
    const backward = <Timed extends { sec: number }>(items: readonly Timed[]) =>
      items.toReversed().map((item, index) => ({ ...item, sec: index * FRAME_SEC }));
    expect(followBall({ frames: backward(textbook.frames), poses: backward(textbook.poses) }).released).toBe(false);
  });

  it('asks for headroom when hands and ball stay out of the picture', () => {
    const window = drawnWindow({ camera: { distance: 1.9 }, form: { holdSec: 2 } });
    expect(followBall(window)).toEqual({ released: false, reason: 'no_headroom' });
  });
});
