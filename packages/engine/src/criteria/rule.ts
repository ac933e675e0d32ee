import type { Bands, DrillSteps, Unit } from '@shot-analysis/core';
import type { Shot } from '../phases/shot.ts';
import type { Band, Edge } from '../scoring/band.ts';
import { inUnit } from '../scoring/rounding.ts';

export interface Reading {
  value: number;
  /** The moment that shows it, in real seconds from the release. */
  at: number;
  /** How well the camera saw it, 0 to 1. */
  sight: number;
  /** How far each end of the adult band moves up, for this kind of shot or from this camera. */
  raise?: Partial<Record<keyof Band, number>>;
}

/** One way to miss a band, with all that a coach would say about it. */
export interface Fault extends Edge {
  youth?: Edge;
  /** Stable, since it is stored with results. */
  name: string;
  /** A clause that names the fault. `too` is "a little too", "too" or "much too". */
  verdict(too: string): string;
  /** Stands in for the rule's weight, where this fault costs a shot less than the rule's others. */
  weight?: number;
  cure: string;
  youthCure?: string;
  drill: DrillSteps;
}

export interface Measure {
  label: string;
  unit: Unit;
  /** Null when the clip does not hold the moment. */
  read(shot: Shot): Reading | null;
  /** A clause that tells the player the value. */
  saw(value: number): string;
  /** What follows "Aim for". Without it, the band is given in its unit. */
  aim?: string;
  youthAim?: string;
  low?: Fault;
  high?: Fault;
  /** A clause for a value inside the band. */
  praise: string;
}

/** All there is to one criterion. Its lowest-scoring measure decides its score, note and drill. */
export interface Rule {
  measures: Measure[];
  /** Why good form here matters, as a sentence. */
  benefit: string;
  /** How to film so that it can be measured, as a sentence. */
  filming: string;
  /** The drill for a player with no fault here. */
  upkeep: DrillSteps;
  /** How much a fault here holds a shot back, against the other criteria. 1 is typical. */
  weight: number;
  /** The lowest score for a young player, where the fault is a normal stage of growing. */
  youthFloor?: number;
}

export function bandOf({ low, high, unit }: Measure, bands: Bands, raise: Reading['raise'] = {}): Band {
  const edge = (fault: Fault, by = 0): Edge => {
    const usual = (bands === 'youth' && fault.youth) || fault;
    const raised = { good: inUnit(fault.good + by, unit), fault: fault.fault + by };
    return by > 0 && raised.good > usual.good ? raised : usual;
  };
  return { low: low && edge(low, raise.low), high: high && edge(high, raise.high) };
}
