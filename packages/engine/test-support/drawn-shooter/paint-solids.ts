import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '../../src/observation.ts';
import type { Projected } from './camera.ts';
import type { Vector } from './vector.ts';

export type Sphere = readonly [centre: Vector, radius: number];
/** The smallest convex shape around some spheres: two make a tapered limb. */
export type Solid = Sphere[];
export type Project = (point: Vector) => Projected;

const CIRCLE = Array.from(
  { length: 24 },
  (_, step) => [Math.cos((step * Math.PI) / 12), Math.sin((step * Math.PI) / 12)] as const,
);

/** Scales a #rrggbb colour's brightness. */
export function shade(colour: string, factor: number): string {
  const channel = (at: number) => Math.min(255, Math.round(parseInt(colour.slice(at, at + 2), 16) * factor));
  return `#${[1, 3, 5].map((at) => channel(at).toString(16).padStart(2, '0')).join('')}`;
}

function convexHull(points: Point[]): Point[] {
  const chain = (sorted: Point[]) => {
    const kept: Point[] = [];
    for (const c of sorted) {
      while (kept.length > 1) {
        const [a, b] = [kept.at(-2)!, kept.at(-1)!];
        if ((b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x)) break;
        kept.pop();
      }
      kept.push(c);
    }
    return kept.slice(0, -1);
  };
  const sorted = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [...chain(sorted), ...chain(sorted.toReversed())];
}

export function tracePolygon(context: SKRSContext2D, points: Point[]): void {
  context.beginPath();
  for (const { x, y } of points) context.lineTo(x, y);
}

/** Paints solids of one colour as a single piece, with a dark edge, a shaded side and a lit side. */
export function paintSolids(context: SKRSContext2D, project: Project, colour: string, solids: Solid[]): void {
  const coats = [
    { brightness: 0.62, size: 1, edge: 0.0014, lift: 0 },
    { brightness: 0.84, size: 1, edge: 0, lift: 0 },
    { brightness: 0.93, size: 0.86, edge: 0, lift: 0.09 },
    { brightness: 1, size: 0.68, edge: 0, lift: 0.18 },
  ];
  for (const { brightness, size, edge, lift } of coats) {
    context.fillStyle = shade(colour, brightness);
    for (const solid of solids) {
      const outline = solid.flatMap(([centre, radius]) => {
        const { x, y, scale } = project(centre);
        const [reach, offset] = [(radius * size + edge) * scale, radius * lift * scale];
        return CIRCLE.map(([cos, sin]) => ({ x: x + offset + reach * cos, y: y - offset + reach * sin }));
      });
      tracePolygon(context, convexHull(outline));
      context.fill();
    }
  }
}
