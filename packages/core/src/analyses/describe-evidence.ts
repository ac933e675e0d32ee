import type { Bands, Evidence } from '../shot/result.ts';

export interface Yardstick {
  units: 'metric' | 'imperial';
  /** The player's own height, when they have given it. */
  heightCm: number | null;
  bands: Bands;
}

export interface EvidenceWords {
  value: string;
  target: string;
  /** The height that a length was worked out from, when it is not the player's own. */
  assumedHeight: string | null;
}

const CM_PER_INCH = 2.54;
const REFERENCE_HEIGHT_CM: Record<Bands, number> = { youth: 150, adult: 180 };

function heightInWords(cm: number, units: Yardstick['units']): string {
  const inches = Math.round(cm / CM_PER_INCH);
  return units === 'metric' ? `${cm} cm` : `${Math.floor(inches / 12)} ft ${inches % 12} in`;
}

function scaleOf({ unit }: Evidence, units: Yardstick['units'], heightCm: number) {
  if (unit === 'degrees') return { factor: 1, step: 1, suffix: '°' };
  if (unit === 'seconds') return { factor: 1, step: 0.01, suffix: ' s' };
  return units === 'metric'
    ? { factor: heightCm, step: 1, suffix: ' cm' }
    : { factor: heightCm / CM_PER_INCH, step: 0.5, suffix: ' in' };
}

/** A measure and its target in the player's units. */
export function describeEvidence(evidence: Evidence, { units, heightCm, bands }: Yardstick): EvidenceWords {
  const height = heightCm ?? REFERENCE_HEIGHT_CM[bands];
  const { factor, step, suffix } = scaleOf(evidence, units, height);
  const figure = (amount: number) => {
    const stepped = Math.round((amount * factor) / step) * step;
    return String(Number(stepped.toFixed(2))).replace('-', '−') + suffix;
  };

  const { min, max } = evidence.target;
  let target = 'Any';
  if (min !== null && max !== null) target = `${figure(min)} to ${figure(max)}`;
  else if (min !== null) target = `${figure(min)} or more`;
  else if (max !== null) target = `Up to ${figure(max)}`;

  const isAssumed = evidence.unit === 'stature' && heightCm === null;
  return { value: figure(evidence.value), target, assumedHeight: isAssumed ? heightInWords(height, units) : null };
}

/** The least span that a gauge shows, so that a near miss looks near. */
const LEAST_SPAN: Record<Evidence['unit'], number> = { degrees: 30, seconds: 0.3, stature: 0.15 };

/** Where the good band and the value lie on a gauge that runs from 0 to 1. An open band runs to the edge. */
export function gaugeOf({ value, unit, target }: Evidence): { from: number; to: number; at: number } {
  const marks = [value, target.min ?? value, target.max ?? value];
  const [low, high] = [Math.min(...marks), Math.max(...marks)];
  const span = Math.max(high - low, LEAST_SPAN[unit]) * 1.5;
  const place = (amount: number) => 0.5 + (amount - (low + high) / 2) / span;
  return {
    from: target.min === null ? 0 : place(target.min),
    to: target.max === null ? 1 : place(target.max),
    at: place(value),
  };
}
