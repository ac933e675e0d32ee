import { CRITERIA } from '@shot-analysis/core';
import { mean } from '../src/body/signal.ts';
import { randomShots, TEXTBOOK_SHOOTERS } from './cases.ts';
import { faultEffect, measuringErrors, type Observe, scoreDrawn } from './known-answers.ts';

const LOWEST_TEXTBOOK_SCORE = 90;
const FEWEST_FAULTS_CAUGHT = 16;
const RANDOM_SHOTS = 32;
const LARGEST_MEAN_ERRORS = [
  ['knee', 'knee at its lowest, degrees', 4],
  ['elbowAtReach', 'elbow at full reach, degrees', 6],
  ['elbowEveryFrame', 'elbow on every frame within 0.3 s of the release, degrees', 6],
  ['launch', 'launch angle, degrees', 2],
  ['releaseFrames', 'release time, frames', 1],
] as const;

function report(holds: boolean, line: string): boolean {
  console.log(`${holds ? 'ok  ' : 'MISS'} ${line}`);
  return holds;
}

/** A clip that is sent back counts against its target, and the run goes on. */
const orReport = <T>(work: Promise<T>) => work.catch((error: Error) => void report(false, error.message));

async function textbookForm(observe: Observe): Promise<boolean> {
  console.log(`Textbook form scores ${LOWEST_TEXTBOOK_SCORE} or more`);
  const results = [];
  for (const [name, options] of Object.entries(TEXTBOOK_SHOOTERS)) {
    const shot = await orReport(scoreDrawn(observe, options));
    const holds = shot && shot.overallScore >= LOWEST_TEXTBOOK_SCORE && shot.hand === (options.build?.hand ?? 'right');
    results.push(shot && report(Boolean(holds), `${name}: ${shot.overallScore}, ${shot.hand} hand, ${shot.view} view`));
  }
  return results.every(Boolean);
}

async function injectedFaults(observe: Observe): Promise<boolean> {
  console.log('\nA fault lowers its own criterion by 3 or more and is named; the others move by at most 1 on average');
  let caught = 0;
  for (const criterion of CRITERIA) {
    const effect = await orReport(faultEffect(observe, criterion));
    if (!effect) continue;
    const { injected, named, drop, othersMoved, isCaught } = effect;
    caught += Number(isCaught);
    const verdict = `down ${drop}, named ${named ?? 'nothing'}, others ${othersMoved.toFixed(2)}`;
    console.log(`${isCaught ? '    ' : ' no '} ${criterion} (${injected}): ${verdict}`);
  }
  return report(
    caught >= FEWEST_FAULTS_CAUGHT,
    `${caught} of ${CRITERIA.length} caught, at least ${FEWEST_FAULTS_CAUGHT}`,
  );
}

async function measuringError(observe: Observe): Promise<boolean> {
  console.log(`\nMean error over ${RANDOM_SHOTS} seeded random shots`);
  const shots = [];
  for (const options of randomShots(RANDOM_SHOTS)) shots.push(await orReport(measuringErrors(observe, options)));
  const scored = shots.filter((errors) => errors !== undefined);
  const results = LARGEST_MEAN_ERRORS.map(([key, name, limit]) => {
    const sizes = scored.map((errors) => Math.abs(errors[key]));
    const figures = `${mean(sizes).toFixed(2)}, at most ${limit} (worst ${Math.max(...sizes).toFixed(1)})`;
    return report(mean(sizes) <= limit, `${name}: ${figures}`);
  });
  return scored.length === RANDOM_SHOTS && results.every(Boolean);
}

/** Prints each target with its figure, and says whether all were met. */
export async function evaluate(observe: Observe): Promise<boolean> {
  return [await textbookForm(observe), await injectedFaults(observe), await measuringError(observe)].every(Boolean);
}
