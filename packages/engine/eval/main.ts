// `npm run eval`: holds the whole video pipeline against the drawn shooter's exact answers.
import { evaluate } from './report.ts';
import { throughVideo } from './through-video.ts';

process.exitCode = (await evaluate(throughVideo)) ? 0 : 1;
