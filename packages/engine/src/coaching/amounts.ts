import type { Unit } from '@shot-analysis/core';
import type { Band } from '../scoring/band.ts';

/* A camera gives no centimetres, so lengths are told in things that a player has at hand. Both are in statures. */
const FINGER = 0.011;
export const BALL = 0.135;

const FINGERS = ['one finger', 'two fingers', 'three fingers', 'four fingers'];
const QUARTERS = ['', '¼', '½', '¾'];

export const degrees = (value: number): string => `${Math.round(Math.abs(value))}°`;

export function seconds(value: number): string {
  const size = Number(Math.abs(value).toFixed(2));
  return `${size} ${size === 1 ? 'second' : 'seconds'}`;
}

export function length(statures: number): string {
  const size = Math.abs(statures);
  const fingers = FINGERS[Math.max(0, Math.round(size / FINGER) - 1)];
  if (fingers) return `about the width of ${fingers}`;
  const quarters = Math.max(2, Math.round((4 * size) / BALL));
  if (quarters === 2) return 'about half a ball';
  if (quarters === 3) return 'about ¾ of a ball';
  if (quarters === 4) return 'about one ball';
  return `about ${Math.floor(quarters / 4)}${QUARTERS[quarters % 4]} balls`;
}

/** "about half a ball above your eyes"; `level` is for a length too small to tell. */
export function offset(statures: number, more: string, less: string, level: string): string {
  return Math.abs(statures) < FINGER ? level : `${length(statures)} ${statures > 0 ? more : less}`;
}

const AMOUNTS: Record<Unit, (value: number) => string> = { degrees, seconds, stature: length };

export function bandInWords({ low, high }: Band, unit: Unit): string {
  const amount = AMOUNTS[unit];
  if (low && high) return `${unit === 'seconds' ? low.good : amount(low.good)} to ${amount(high.good)}`;
  return low ? `${amount(low.good)} or more` : `${amount(high?.good ?? 0)} or less`;
}
