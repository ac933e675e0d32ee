import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CRITERIA, CRITERION_LABELS } from '@shot-analysis/core';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { readableReport } from './analyze-report.ts';

const MAIN = fileURLToPath(new URL('./main.ts', import.meta.url));
const SAMPLE = fileURLToPath(new URL('../../../mobile/assets/sample/shot.mp4', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'analyze-command-'));
afterAll(() => rmSync(folder, { recursive: true }));

const analyze = (args: string[], env = {}) =>
  execa(process.execPath, ['--import', 'tsx', MAIN, 'analyze', ...args], { reject: false, env });

let exitCode: number | undefined;
let lines: any[];

beforeAll(async () => {
  const run = await analyze(['--json', '--level', 'youth', '--age', '30', '--overlay', folder, 'gone.mp4', SAMPLE]);
  exitCode = run.exitCode;
  lines = run.stdout.split('\n').map((line) => JSON.parse(line));
});

it('prints one line for each file, in order, and carries on after a failure', () => {
  expect(lines).toMatchObject([
    { file: 'gone.mp4', status: 'failed', errorCode: 'unreadable_video', message: expect.stringContaining('found') },
    { file: SAMPLE, status: 'done', hand: 'right', view: 'side', bands: 'adult', elapsedMs: expect.any(Number) },
  ]);
  expect(lines[1].criteria.map((row: any) => row.criterion)).toEqual(CRITERIA);
  expect(exitCode).toBe(1);
});

it('writes a picture of each phase', () => {
  const names = readdirSync(folder);
  expect(names).toHaveLength(Object.values(lines[1].phases).filter((sec) => sec !== null).length);
  const release = readFileSync(
    join(
      folder,
      names.find((name) => /^shot-\d-release\.png$/.test(name))!,
    ),
  );
  expect([release.readUInt32BE(16), release.readUInt32BE(20)]).toEqual([1280, 720]);
});

it('words a report with every note whole', () => {
  const report = readableReport(lines[1]).replace(/\s+/g, ' ');
  expect(report).toContain(`Form score ${lines[1].overallScore} of 100`);
  expect(report).toContain(`1. ${CRITERION_LABELS[lines[1].topFixes[0] as 'arc']}`);
  for (const { note } of lines[1].criteria) expect(report).toContain(note);
});

it('does not blame the clip for a missing ffmpeg', async () => {
  const { stdout } = await analyze(['--json', SAMPLE], { PATH: folder });
  expect(JSON.parse(stdout)).toMatchObject({
    errorCode: 'internal_error',
    message: expect.stringContaining('ffprobe'),
  });
});

it('does not blame the clip when a stop signal ends ffmpeg', async () => {
  writeFileSync(join(folder, 'ffmpeg'), '#!/bin/sh\nexit 255\n', { mode: 0o755 });
  const { stdout } = await analyze(['--json', SAMPLE], { PATH: `${folder}${delimiter}${process.env.PATH}` });
  expect(JSON.parse(stdout)).toMatchObject({ errorCode: 'internal_error' });
});

it('refuses an age that is not a whole number', async () => {
  const { stderr, stdout } = await analyze(['--age', '12.5', SAMPLE]);
  expect(stderr).toContain('whole number of years');
  expect(stdout).toBe('');
});
