import type { Crop } from '../models/crop-image.ts';
import type { Point } from '../observation.ts';
import { meanOverBox } from '../video/brightness.ts';
import type { Box, Frame, Size } from '../video/frame.ts';
import { clamp } from '../body/geometry.ts';
import { median } from '../body/signal.ts';

const CELLS_ON_SHORT_SIDE = 16;
/** The detector misses small or dark people on the whole frame, and finds them on tiles of this share of it. */
const TILE_SHARE = 0.6;
const TILE_STEP_SHARE = 0.7;
const MAX_ASPECT = 4;
const CHANGED_LEVELS = 14;
const SAMPLE_STEP_PX = 3;
const MIN_INTEREST = 0.15;

/** The share of a box's pixels that differ between two frames by more than noise. */
export function changedShare(before: Frame, after: Frame, box: Box): number {
  const hasChanged = (green: number) => Number(Math.abs(after.rgb[green]! - before.rgb[green]!) > CHANGED_LEVELS);
  return meanOverBox(after, box, hasChanged, SAMPLE_STEP_PX);
}

/** The part of a crop that a standing person, arms included, can fill. */
export function bodyBox({ x, y, side, turn }: Crop): Box {
  const isUpright = Math.abs(Math.cos(turn)) > Math.SQRT1_2;
  const [width, height] = isUpright ? [0.6 * side, side] : [side, 0.6 * side];
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** A picture thinner than any camera's counts as wider, or it would take hundreds of tiles. */
function shortSide({ width, height }: Size): number {
  return Math.max(Math.min(width, height), Math.max(width, height) / MAX_ASPECT);
}

/** The whole picture, and overlapping tiles that cover it. */
export function coveringTiles({ width, height }: Size, { share = TILE_SHARE, turn = 0 } = {}): Crop[] {
  const side = share * shortSide({ width, height });
  const centres = (length: number) => {
    if (length <= side) return [length / 2];
    const steps = Math.ceil((length - side) / (TILE_STEP_SHARE * side));
    return Array.from({ length: steps + 1 }, (_, step) => side / 2 + ((length - side) * step) / steps);
  };
  const whole = { x: width / 2, y: height / 2, side: Math.max(width, height), turn };
  return [whole, ...centres(height).flatMap((y) => centres(width).map((x) => ({ x, y, side, turn })))];
}

/** Remembers where something moved that no known person explains, to say where the detector should look next. */
export class MotionMap {
  private readonly size: Size;
  private readonly cells: (Box & { centre: Point; interest: number })[] = [];

  constructor(size: Size) {
    this.size = size;
    const side = shortSide(size) / CELLS_ON_SHORT_SIDE;
    for (let y = 0; y < size.height - 1; y += side) {
      for (let x = 0; x < size.width - 1; x += side) {
        this.cells.push({ x, y, width: side, height: side, centre: { x: x + side / 2, y: y + side / 2 }, interest: 0 });
      }
    }
  }

  add(before: Frame, after: Frame, people: Crop[]): void {
    const changes = this.cells.map((cell) => changedShare(before, after, cell));
    const cameraChange = 2 * median(changes);
    const explained = people.map(bodyBox);
    this.cells.forEach((cell, index) => {
      const isExplained = explained.some((box) => contains(box, cell.centre));
      cell.interest = isExplained ? 0 : cell.interest + Math.max(0, changes[index]! - cameraChange);
    });
  }

  /** The tile round the most unexplained motion, which then counts as looked at. Null when all is quiet. */
  takeTile(): Crop | null {
    const side = TILE_SHARE * shortSide(this.size);
    const near = ({ x, y }: Point, reach: number) =>
      this.cells.filter(({ centre }) => Math.abs(centre.x - x) <= reach && Math.abs(centre.y - y) <= reach);
    const [best] = this.cells
      .filter((cell) => cell.interest > MIN_INTEREST)
      .map(({ centre }) => ({ centre, total: near(centre, side / 5).reduce((sum, cell) => sum + cell.interest, 0) }))
      .sort((a, b) => b.total - a.total);
    if (!best) return null;
    for (const cell of near(best.centre, side / 2.5)) cell.interest = 0;
    const inside = (at: number, length: number) => clamp(at, side / 2, length - side / 2);
    return { x: inside(best.centre.x, this.size.width), y: inside(best.centre.y, this.size.height), side, turn: 0 };
  }
}

function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}
