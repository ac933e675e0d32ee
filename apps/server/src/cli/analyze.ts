import { parse } from 'node:path';
import { handSchema, LEVELS, type Hand, type Level } from '@shot-analysis/core';
import { analyzeClip, writeOverlays } from '@shot-analysis/engine';
import { Command, InvalidArgumentError, Option } from 'commander';
import { readableReport, type FileOutcome } from './analyze-report.ts';

interface Flags {
  json?: boolean;
  level?: Level;
  age?: number;
  hand?: Hand;
  overlay?: string;
}

const AGES = { least: 3, most: 110 };
const CLEAR_LINE = '\r\x1b[K';

export const analyzeCommand = new Command('analyze')
  .description('score the shot in each clip (0.5 to 60 s; MP4, MOV or WebM), with no account or database')
  .argument('<files...>')
  .option('--json', 'print one line of JSON for each file, in order')
  .addOption(new Option('--level <level>', 'chooses the bands when no age is given').choices(LEVELS))
  .option('--age <years>', '13 and under is held against the youth bands', parseAge)
  .addOption(new Option('--hand <hand>', 'only breaks a tie about the shooting hand').choices(handSchema.options))
  .option('--overlay <folder>', 'write the key frames there, with the skeleton and the ball drawn on')
  .action(async (files: string[], flags: Flags) => {
    // A reader such as `head` has closed the pipe and wants no more.
    process.stdout.on('error', () => process.exit(1));
    const stems = files.map((file) => parse(file).name);
    for (const [index, file] of files.entries()) {
      const outcome = await analyzeFile(file, flags);
      console.log(flags.json ? JSON.stringify(outcome) : readableReport(outcome));
      if (outcome.status === 'failed') {
        process.exitCode = 1;
      } else if (flags.overlay) {
        const stem = stems[index]!;
        const name = stems.indexOf(stem) === index ? stem : `${stem}.${index + 1}`;
        await writeOverlays(file, outcome, flags.overlay, name);
      }
    }
  });

function parseAge(typed: string): number {
  const age = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
  if (age >= AGES.least && age <= AGES.most) return age;
  throw new InvalidArgumentError(`Give a whole number of years from ${AGES.least} to ${AGES.most}.`);
}

/** A fault of our own is reported like a retake, so that the other files still get their turn. */
async function analyzeFile(file: string, { level, age, hand }: Flags): Promise<FileOutcome> {
  const started = performance.now();
  const showLine = (text: string) => process.stderr.isTTY && process.stderr.write(`${CLEAR_LINE}${text}`);
  const onProgress = (share: number) => showLine(`${Math.round(share * 100)}% ${parse(file).base}`);
  const outcome = await analyzeClip(file, { level, age, hand, onProgress }).catch((error: Error) => ({
    status: 'failed' as const,
    errorCode: 'internal_error' as const,
    message: error.message,
  }));
  showLine('');
  return { file, ...outcome, elapsedMs: Math.round(performance.now() - started) };
}
