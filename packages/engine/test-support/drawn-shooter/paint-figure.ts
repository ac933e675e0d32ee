import type { SKRSContext2D } from '@napi-rs/canvas';
import { EYE, type Arm } from './arm-motion.ts';
import type { Leg } from './body-motion.ts';
import { EAR, handPoints, MOUTH, NOSE, type Figure, type Performance } from './figure.ts';
import { paintBall } from './paint-ball.ts';
import { paintSolids, shade, type Project, type Solid, type Sphere } from './paint-solids.ts';
import { mix, type Frame, type Vector } from './vector.ts';

const WHITE = '#f4f4f1';
const INK = '#1a1412';
const LIPS = '#7a3b32';

type Paint = (colour: string, ...solids: Solid[]) => void;

/** A limb whose radius passes through each [share of its length, radius]. */
function tapered(from: Vector, to: Vector, ...profile: [number, number][]): Solid {
  return profile.map(([share, radius]) => [mix(from, to, share), radius]);
}

/** A sphere and its twin across the body's middle. */
function paired(place: Frame, [x, y, z]: Vector, radius: number): Sphere[] {
  return [
    [place(x, y, z), radius],
    [place(x, y, -z), radius],
  ];
}

function paintLeg(paint: Paint, { hip, knee, ankle, foot }: Leg, { skin, shorts, shirt }: Performance['build']) {
  paint(
    skin,
    tapered(hip, knee, [0.3, 0.044], [1, 0.029]),
    tapered(knee, ankle, [0, 0.028], [0.3, 0.031], [0.75, 0.019], [1, 0.016]),
  );
  paint(WHITE, tapered(knee, ankle, [0.76, 0.02], [1, 0.018]));
  const sole = (y: number, radius: number) => [
    ...paired(foot, [-0.02, y, 0.007], radius),
    ...paired(foot, [0.075, y, 0.014], radius),
    [foot(0.103, y, 0), radius] as const,
  ];
  paint(WHITE, sole(-0.029, 0.011));
  paint(shade(shirt, 0.55), [...sole(-0.019, 0.01), [foot(0, 0.004, 0), 0.022]]);
  const hem = (share: number) => mix(hip, knee, share);
  paint(shorts, [
    [hip, 0.056],
    [hem(0.35), 0.052],
    [hem(0.62), 0.044],
  ]);
}

function paintArm(paint: Paint, arm: Arm, { skin, shirt }: Performance['build']) {
  const { shoulder, elbow, wrist } = arm;
  const points = handPoints(arm);
  const bones = [1, 5, 9, 13, 17].flatMap((root) =>
    [0, 1, 2].map((bone) => tapered(points[root + bone]!, points[root + bone + 1]!, [0, 0.0066], [1, 0.0056])),
  );
  const palm: Solid = [[wrist, 0.014], ...[1, 5, 17].map((index) => [points[index]!, 0.009] as const)];
  paint(
    skin,
    tapered(shoulder, elbow, [0, 0.029], [0.5, 0.027], [1, 0.02]),
    tapered(elbow, wrist, [0, 0.02], [0.25, 0.022], [1, 0.0135]),
    palm,
    ...bones,
  );
  paint(shirt, tapered(shoulder, elbow, [0, 0.034], [0.3, 0.031]));
}

function paintTrunk(paint: Paint, { pelvis, chest, head }: Figure, { skin, shirt }: Performance['build']) {
  paint(skin, [
    [chest(0, 0.01, 0), 0.029],
    [head(-0.008, -0.025, 0), 0.025],
  ]);
  const waist = paired(pelvis, [0.002, 0.11, 0.03], 0.054);
  const hem = [-0.038, 0.04].flatMap((x) => paired(pelvis, [x, 0.025, 0.082], 0.022));
  paint(
    shirt,
    [...waist, ...hem],
    [
      ...waist,
      ...paired(chest, [0.006, -0.07, 0.04], 0.062),
      ...paired(chest, [-0.002, -0.004, 0.078], 0.032),
      [chest(-0.008, 0.004, 0), 0.033],
    ],
  );
}

function paintHead(
  paint: Paint,
  project: Project,
  { head }: Figure,
  { skin, hair }: Performance['build'],
  size: number,
) {
  const ball = (x: number, y: number, z: number, radius: number): Sphere => [head(x, y, z), radius * size];
  /** Whether a surface that faces this way is turned toward the camera. */
  const shows = (x: number, z: number) => project(head(x, 0, z)).depth < project(head(0, 0, 0)).depth + 0.002;
  const nose = [ball(0.048, 0.008, 0, 0.005), ball(NOSE[0] - 0.005, NOSE[1] - 0.004, 0, 0.0075)];
  const ear = (side: number) => [
    ball(EAR[0], 0.003, side * EAR[2], 0.009),
    ball(EAR[0] + 0.002, -0.009, side * EAR[2], 0.006),
  ];

  for (const side of [1, -1]) paint(skin, ear(side));
  paint(hair, [ball(-0.012, 0.018, 0, 0.048), ball(0.012, 0.028, 0, 0.043), ball(-0.018, -0.004, 0, 0.036)]);
  paint(
    skin,
    [
      ball(0.02, 0.012, 0.007, 0.034),
      ball(0.02, 0.012, -0.007, 0.034),
      ball(0.008, -0.018, 0, 0.034),
      ball(0.036, -0.046, 0, 0.015),
    ],
    nose,
  );
  paint(hair, [ball(0.034, 0.05, 0.014, 0.014), ball(0.034, 0.05, -0.014, 0.014), ball(-0.012, 0.044, 0, 0.022)]);
  if (shows(0.05, 0)) paint(shade(skin, 0.97), nose);
  for (const side of [1, -1]) {
    if (shows(-0.02, side * 0.04)) paint(shade(skin, 0.95), ear(side));
    if (!shows(0.04, side * 0.025)) continue;
    const [x, y, z] = [EYE[0], EYE[1], side * EYE[2]];
    paint(WHITE, [ball(x - 0.006, y, z + side * 0.005, 0.0036), ball(x - 0.001, y, z - side * 0.004, 0.004)]);
    paint(INK, [ball(x - 0.001, y, z, 0.0028)]);
    paint(hair, [
      ball(x - 0.011, y + 0.011, z + side * 0.009, 0.001),
      ball(x + 0.003, y + 0.012, z - side * 0.008, 0.0014),
    ]);
    paint(LIPS, [
      ball(MOUTH[0] - 0.009, MOUTH[1] + 0.001, side * MOUTH[2], 0.0008),
      ball(MOUTH[0], MOUTH[1], 0, 0.0014),
    ]);
  }
}

function paintShadow(context: SKRSContext2D, project: Project, [x, y, z]: Vector, radius: number) {
  const spot = project([x, 0, z]);
  context.fillStyle = `rgba(50, 28, 10, ${0.22 / (1 + 6 * y)})`;
  context.beginPath();
  context.ellipse(spot.x, spot.y, radius * spot.scale, radius * spot.scale * 0.24, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Paints a player and their ball from the farthest part to the nearest. */
export function paintFigure(context: SKRSContext2D, project: Project, player: Performance, sec: number): void {
  const { build, physique } = player;
  const figure = player.at(sec);
  const depthOf = (point: Vector) => project(point).depth;
  const middle = depthOf(figure.pelvis(0, 0, 0));
  const paintAt =
    (depth: number): Paint =>
    (colour, ...solids) =>
      paintSolids(context, project, shade(colour, 1 - Math.min(0.14, Math.max(0, 1.5 * (depth - middle)))), solids);

  for (const { foot } of figure.legs) paintShadow(context, project, foot(0.04, -0.03, 0), 0.13);
  if (figure.ball) paintShadow(context, project, figure.ball, physique.ballRadius * 1.2);

  const trunkDepth = depthOf(figure.chest(0, 0, 0));
  const { ball } = figure;
  const legs = figure.legs.toSorted((a, b) => depthOf(b.hip) - depthOf(a.hip));
  const parts: [depth: number, paint: (paint: Paint) => void][] = [
    [trunkDepth + 0.001, () => legs.forEach((leg) => paintLeg(paintAt(depthOf(leg.hip)), leg, build))],
    [trunkDepth, (paint) => paintTrunk(paint, figure, build)],
    [trunkDepth - 0.001, (paint) => paintHead(paint, project, figure, build, physique.headSize)],
  ];
  for (const arm of figure.arms)
    parts.push([depthOf(mix(arm.shoulder, arm.wrist, 0.5)), (paint) => paintArm(paint, arm, build)]);
  if (ball)
    parts.push([
      depthOf(ball),
      () => paintBall(context, project, ball, physique.ballRadius, figure.ballSpinDeg, build.ball),
    ]);
  for (const [depth, paintPart] of parts.sort((a, b) => b[0] - a[0])) paintPart(paintAt(depth));
}
