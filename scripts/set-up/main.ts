/** Gets the machine ready for `npm start` or `npm test`, whichever is named as the argument. */
import { ensurePrograms, type Program } from './system-programs.ts';
import { ensureWebBuild } from './web-build.ts';

const needed: Program[] = ['ffmpeg'];
if (process.argv[2] === 'test') needed.push('PostgreSQL', 'Chromium');
else if (!process.env.DATABASE_URL) needed.push('PostgreSQL');

if (!(await ensurePrograms(needed))) process.exit(1);
await ensureWebBuild();
