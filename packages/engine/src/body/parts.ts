import type { Hand } from '@shot-analysis/core';
import type { Landmark, PoseFrame } from '../observation.ts';

/** The paired parts of the body, as the pose model numbers them. */
export const PARTS = {
  eye: { left: 2, right: 5 },
  ear: { left: 7, right: 8 },
  shoulder: { left: 11, right: 12 },
  elbow: { left: 13, right: 14 },
  wrist: { left: 15, right: 16 },
  pinky: { left: 17, right: 18 },
  index: { left: 19, right: 20 },
  thumb: { left: 21, right: 22 },
  hip: { left: 23, right: 24 },
  knee: { left: 25, right: 26 },
  ankle: { left: 27, right: 28 },
  heel: { left: 29, right: 30 },
  toe: { left: 31, right: 32 },
} as const;
export type Part = keyof typeof PARTS;

export const NOSE = 0;
export const SIDES = ['left', 'right'] as const;
export const ARM: readonly Part[] = ['elbow', 'wrist', 'pinky', 'index', 'thumb'];
export const LEG: readonly Part[] = ['knee', 'ankle', 'heel', 'toe'];

export const otherSide = (side: Hand): Hand => (side === 'left' ? 'right' : 'left');

export function landmarkAt(frame: Pick<PoseFrame, 'landmarks'>, index: number): Landmark {
  const landmark = frame.landmarks[index];
  if (!landmark) throw new RangeError(`A pose has no landmark ${index}.`);
  return landmark;
}

export const partOf = (frame: Pick<PoseFrame, 'landmarks'>, side: Hand, part: Part): Landmark =>
  landmarkAt(frame, PARTS[part][side]);

export function mapParts<T>(make: (part: Part) => T): Record<Part, T> {
  return Object.fromEntries((Object.keys(PARTS) as Part[]).map((part) => [part, make(part)])) as Record<Part, T>;
}
