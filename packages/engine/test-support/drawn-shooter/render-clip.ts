import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { execa } from 'execa';
import { withDefaults, type DrawnOptions } from './options.ts';
import { scenePainter } from './paint-scene.ts';
import { frameTimes } from './truth.ts';

const QUICK_ENCODING = ['-preset', 'ultrafast', '-crf', '20'];

/** Draws a clip to an H.264 file. */
export async function renderClip(options: DrawnOptions, file: string, encoding = QUICK_ENCODING): Promise<void> {
  const settings = withDefaults(options);
  const { width, height, fps } = settings.camera;
  const paint = scenePainter(options);
  function* pictures() {
    for (const sec of frameTimes(settings)) yield Buffer.from(paint(sec).data());
  }
  const input = `-f rawvideo -pix_fmt rgba -s ${width}x${height} -r ${fps} -i -`;
  const colour =
    '-vf scale=out_color_matrix=bt709 -pix_fmt yuv420p -colorspace bt709 -color_primaries bt709 -color_trc bt709';
  const output = '-c:v libx264 -threads 2 -movflags +faststart -fflags +bitexact -f mp4';
  await execa('ffmpeg', [...`-v error -y ${input} ${colour} ${output}`.split(' '), ...encoding, file], {
    input: Readable.from(pictures(), { objectMode: false }),
  });
}

/** The path of a drawn clip, which is rendered only once for these options and this version of the drawing code. */
export async function drawnClip(options: DrawnOptions = {}): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(withDefaults(options)));
  const sources = (await readdir(import.meta.dirname)).filter((name) => !name.endsWith('.test.ts')).sort();
  for (const name of sources) hash.update(await readFile(join(import.meta.dirname, name)));

  const folder = join(tmpdir(), `drawn-shooter-${userInfo().uid}`);
  const file = join(folder, `${hash.digest('hex').slice(0, 20)}.mp4`);
  if (!existsSync(file)) {
    // Tests run side by side, so a clip takes its name only when it is whole.
    const unfinished = `${file}.${randomUUID()}`;
    await mkdir(folder, { recursive: true });
    await renderClip(options, unfinished);
    await rename(unfinished, file);
  }
  return file;
}
