/** Gets the machine ready for one of the npm scripts, which is named as the argument. */
import { ensurePrograms, type Program } from './system-programs.ts';
import { ensureWebBuild } from './web-build.ts';

const NEEDS: Record<string, { programs: Program[]; webBuild: boolean }> = {
  analyze: { programs: ['ffmpeg'], webBuild: false },
  start: { programs: process.env.DATABASE_URL ? ['ffmpeg'] : ['ffmpeg', 'PostgreSQL'], webBuild: true },
  test: { programs: ['ffmpeg', 'PostgreSQL', 'Chromium'], webBuild: true },
};

const needs = NEEDS[process.argv[2] ?? ''];
if (!needs) throw new Error(`Name one of: ${Object.keys(NEEDS).join(', ')}.`);
if (!(await ensurePrograms(needs.programs))) process.exit(1);
if (needs.webBuild) await ensureWebBuild();
