import { mix } from './geometry.ts';

/** A quantity that is known at every moment. Moments are real seconds from the release. */
export type Signal = (t: number) => number;

export type Span = readonly [from: number, to: number];

export interface Sample {
  t: number;
  value: number;
}

export const STEP_SEC = 1 / 120;

export const around = (t: number, reach: number): Span => [t - reach, t + reach];

export function moments([from, to]: Span): number[] {
  const steps = Math.max(1, Math.round((to - from) / STEP_SEC));
  return Array.from({ length: steps + 1 }, (_, step) => mix(from, to, step / steps));
}

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);
export const mean = (values: readonly number[]): number => sum(values) / values.length;

export function quantile(values: readonly number[], share: number): number {
  const sorted = values.toSorted((a, b) => a - b);
  const place = share * (sorted.length - 1);
  return mix(sorted[Math.floor(place)] ?? NaN, sorted[Math.ceil(place)] ?? NaN, place % 1);
}

export const median = (values: ArrayLike<number>): number => quantile(Array.from(values), 0.5);

export const meanOver = (signal: Signal, span: Span): number => mean(moments(span).map(signal));
export const medianOver = (signal: Signal, span: Span): number => quantile(moments(span).map(signal), 0.5);

export function lowest(signal: Signal, span: Span): Sample {
  return moments(span)
    .map((t) => ({ t, value: signal(t) }))
    .reduce((best, sample) => (sample.value < best.value ? sample : best));
}

export function highest(signal: Signal, span: Span): Sample {
  const { t, value } = lowest((at) => -signal(at), span);
  return { t, value: -value };
}

/** The first moment at which `holds` is true, walking from `from` to `to`, which may be backwards in time. */
export function firstMoment(from: number, to: number, holds: (t: number) => boolean): number | undefined {
  const walk = from <= to ? moments([from, to]) : moments([to, from]).reverse();
  return walk.find(holds);
}

/** Change per second, taken across `reach` on either side. */
export const rateOf =
  (signal: Signal, reach = 0.025): Signal =>
  (t) =>
    (signal(t + reach) - signal(t - reach)) / (2 * reach);
