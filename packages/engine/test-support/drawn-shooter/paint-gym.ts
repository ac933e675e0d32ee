import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Camera } from './camera.ts';
import { shade, tracePolygon } from './paint-solids.ts';
import type { Physique } from './physique.ts';
import { frame, type Vector } from './vector.ts';

const COLOURS = {
  wall: '#dfe0dc',
  pads: '#4c5d68',
  glass: '#c3dbe8',
  floor: '#dcb983',
  paint: '#f7f3ea',
  steel: '#59626b',
  rim: '#c8431c',
};
/** In statures from the shooter. */
const WALL_DISTANCE = 2.6;
const HALL_HALF_WIDTH = 16;

/** The same unevenness on every run, from 0 to 1. */
const grain = (a: number, b: number) => Math.abs(Math.sin(a * 127.1 + b * 311.7) * 43758.5453) % 1;

/** Paints the empty gym. Its wall always faces the camera; the court's lines and the basket belong to the shooter. */
export function paintGym(context: SKRSContext2D, camera: Camera, { rimDistance, rimHeight }: Physique): void {
  const hall = frame([0, 0, 0], camera.right, [0, 1, 0], camera.away);
  const fill = (colour: string, corners: Vector[]) => {
    context.fillStyle = colour;
    tracePolygon(context, corners.map(camera.project));
    context.fill();
  };
  const stroke = (colour: string, thickness: number, points: Vector[]) => {
    context.strokeStyle = colour;
    context.lineWidth = thickness * camera.stature;
    tracePolygon(
      context,
      points.map(camera.project).filter(({ depth }) => depth > 0.5),
    );
    context.stroke();
  };
  const onWall = (colour: string, x: number, y: number, width: number, height: number) =>
    fill(colour, [
      hall(x, y, WALL_DISTANCE),
      hall(x + width, y, WALL_DISTANCE),
      hall(x + width, y + height, WALL_DISTANCE),
      hall(x, y + height, WALL_DISTANCE),
    ]);
  const onFloor = (colour: string, x: number, z: number, width: number, depth: number) =>
    fill(colour, [hall(x, 0, z), hall(x + width, 0, z), hall(x + width, 0, z + depth), hall(x, 0, z + depth)]);

  onWall(shade(COLOURS.wall, 0.93), -HALL_HALF_WIDTH, 0, 2 * HALL_HALF_WIDTH, 12);
  for (let row = 0; row < 50; row++) {
    for (let x = -HALL_HALF_WIDTH + (row % 2) * 0.16; x < HALL_HALF_WIDTH; x += 0.32) {
      onWall(shade(COLOURS.wall, 0.98 + 0.035 * grain(row, x)), x, row * 0.16, 0.31, 0.15);
    }
  }
  for (let x = -HALL_HALF_WIDTH; x < HALL_HALF_WIDTH; x += 0.4)
    onWall(shade(COLOURS.pads, 1.95 + 0.1 * grain(x, 1)), x, 0.04, 0.39, 0.5);
  onWall(COLOURS.pads, -HALL_HALF_WIDTH, 0, 2 * HALL_HALF_WIDTH, 0.04);
  for (let x = -HALL_HALF_WIDTH + 0.1; x < HALL_HALF_WIDTH; x += 1.7) {
    onWall(shade(COLOURS.steel, 1.7), x, 1.92, 1.1, 0.56);
    for (let pane = 0; pane < 6; pane++) {
      onWall(
        shade(COLOURS.glass, 1 + 0.07 * grain(x, pane)),
        x + 0.02 + (pane % 3) * 0.36,
        1.94 + Math.floor(pane / 3) * 0.27,
        0.34,
        0.25,
      );
    }
  }

  const nearest = 0.6 - camera.project([0, 0, 0]).depth;
  onFloor(shade(COLOURS.floor, 0.92), -HALL_HALF_WIDTH, nearest, 2 * HALL_HALF_WIDTH, WALL_DISTANCE - nearest);
  for (let z = WALL_DISTANCE - 0.09; z > nearest; z -= 0.09) {
    for (let x = -HALL_HALF_WIDTH - grain(z, 2); x < HALL_HALF_WIDTH; x += 0.9) {
      onFloor(shade(COLOURS.floor, 0.96 + 0.08 * grain(x, z)), x, z, 0.896, 0.087);
    }
  }

  const circle = (centre: Vector, radius: number, turn = 1) =>
    Array.from({ length: 41 }, (_, step): Vector => {
      const angle = (step / 20) * Math.PI * turn;
      return [centre[0] - radius * Math.sin(angle), centre[1], centre[2] + radius * Math.cos(angle)];
    });
  const [line, baseline] = [0.22, rimDistance + 0.85];
  stroke(COLOURS.paint, 0.012, [
    [baseline, 0, 1],
    [line, 0, 1],
    [line, 0, -1],
    [baseline, 0, -1],
  ]);
  stroke(COLOURS.paint, 0.012, circle([line, 0, 0], 1, 0.5));

  const board = rimDistance + 0.2;
  if (camera.project([baseline, 0, 0]).depth < 1.5) return;
  stroke(COLOURS.steel, 0.05, [
    [baseline, 0, 0],
    [baseline, rimHeight, 0],
    [board, rimHeight + 0.15, 0],
  ]);
  fill(COLOURS.paint, [
    [board, rimHeight - 0.08, -0.49],
    [board, rimHeight - 0.08, 0.49],
    [board, rimHeight + 0.49, 0.49],
    [board, rimHeight + 0.49, -0.49],
  ]);
  const [rim, netEnd] = [
    circle([rimDistance, rimHeight, 0.06], 0.124),
    circle([rimDistance, rimHeight - 0.22, 0.06], 0.07),
  ];
  for (let cord = 0; cord < 40; cord += 4)
    stroke(COLOURS.paint, 0.004, [rim[cord]!, netEnd[(cord + 4) % 40]!, rim[(cord + 8) % 40]!]);
  stroke(COLOURS.rim, 0.012, rim);
}
