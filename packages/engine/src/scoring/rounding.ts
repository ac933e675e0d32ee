import type { Unit } from '@shot-analysis/core';

const DECIMALS: Record<Unit, number> = { degrees: 0, seconds: 2, stature: 3 };

/** Adding 0 turns -0, which does not survive JSON, into 0. */
export const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals)) + 0;

/** A value as the player is told it. It is scored in this form too, so that note and score always agree. */
export const inUnit = (value: number, unit: Unit): number => rounded(value, DECIMALS[unit]);
