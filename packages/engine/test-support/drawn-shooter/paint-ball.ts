import type { SKRSContext2D } from '@napi-rs/canvas';
import { shade, type Project } from './paint-solids.ts';
import { add, elevated, frame, times, unit, type Vector } from './vector.ts';

const TURN = Array.from({ length: 49 }, (_, step) => (step * Math.PI) / 24);
/** Two great circles and two curved seams, on the unit sphere. */
const SEAMS: Vector[][] = [
  TURN.map((angle) => [Math.cos(angle), 0, Math.sin(angle)]),
  TURN.map((angle) => [0, Math.cos(angle), Math.sin(angle)]),
  ...[1, -1].map((side) => TURN.map((angle) => unit([side * 0.85, Math.cos(angle) * 0.8, Math.sin(angle) * 1.3]))),
];

export function paintBall(
  context: SKRSContext2D,
  project: Project,
  centre: Vector,
  radius: number,
  spinDeg: number,
  colour: string,
): void {
  const { x, y, scale, depth } = project(centre);
  const size = radius * scale;
  const light = context.createRadialGradient(x + size * 0.3, y - size * 0.4, size * 0.1, x, y, size);
  light.addColorStop(0, shade(colour, 1.14));
  light.addColorStop(0.7, colour);
  light.addColorStop(1, shade(colour, 0.74));
  context.fillStyle = light;
  context.beginPath();
  context.arc(x, y, size, 0, 2 * Math.PI);
  context.fill();

  const [across, up] = [elevated(spinDeg + 25), elevated(spinDeg + 115)];
  const tilted = (a: Vector, b: Vector) => times(add(times(a, 0.92), times(b, 0.39)), radius * 0.97);
  const surface = frame(
    centre,
    tilted(across, [0, 0, 1]),
    times(up, radius * 0.97),
    tilted([0, 0, 1], times(across, -1)),
  );
  context.strokeStyle = shade(colour, 0.3);
  context.lineWidth = size * 0.055;
  context.beginPath();
  for (const seam of SEAMS) {
    seam
      .map((point) => project(surface(...point)))
      .forEach((point, index) => {
        if (index > 0 && point.depth < depth) context.lineTo(point.x, point.y);
        else context.moveTo(point.x, point.y);
      });
  }
  context.stroke();
}
