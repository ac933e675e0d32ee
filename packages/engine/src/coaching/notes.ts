import { type Bands, type DrillSteps, statusColour } from '@shot-analysis/core';
import type { Rule } from '../criteria/rule.ts';
import type { Band } from '../scoring/band.ts';
import type { Finding } from '../scoring/findings.ts';
import { bandInWords, length } from './amounts.ts';

const TOO = { green: 'a little too', amber: 'too', red: 'much too' };

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Lengths are told in quarters of a ball, so a near miss and its aim can sound the same. This tells them apart. */
function missInWords(value: number, { low, high }: Band): string {
  const miss = Math.max((low?.good ?? value) - value, value - (high?.good ?? value));
  return ` That is ${length(miss)} outside the good range.`;
}

/** What the player did, with the value and the aim, and what to do about it. */
export function noteFor(
  rule: Rule,
  { measure, reading, band, fault, score, confidence }: Finding,
  bands: Bands,
): string {
  const isYouth = bands === 'youth';
  const aim = (isYouth && measure.youthAim) || measure.aim || bandInWords(band, measure.unit);
  const verdict = fault ? fault.verdict(TOO[statusColour(score)]) : measure.praise;
  const isEstimate = confidence === 'estimated';
  const opening = `${isEstimate ? `It looks like ${verdict}` : capitalise(verdict)}: ${measure.saw(reading.value)}.`;
  const miss = fault && measure.unit === 'stature' ? missInWords(reading.value, band) : '';
  const advice = fault
    ? `Aim for ${aim}. ${(isYouth && fault.youthCure) || fault.cure}`
    : `The aim is ${aim}. ${rule.benefit}`;
  return `${opening}${miss} ${advice}${isEstimate ? ' This one is an estimate.' : ''}`;
}

export function notSeenNote({ filming }: Rule): string {
  return `We could not see this in your clip, so this number is only the average of your other scores. ${filming}`;
}

export const drillInWords = ({ name, setUp, reps, cue }: DrillSteps): string =>
  `${name}. ${setUp} Do ${reps}. Think: “${cue}”`;
