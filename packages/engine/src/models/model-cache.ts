import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import envPaths from 'env-paths';
import { MODELS, tflitePath, WEIGHTS_VERSION, type ModelName, type Stage } from './catalogue.ts';

/** Raise this whenever the converter's output changes, so that no cache serves the old one. */
const CONVERTER_VERSION = 1;

/** The paths of a model's stages as ONNX, converted on first use. Processes may race: each renames a whole file into place. */
export async function cachedOnnxPaths(name: ModelName, folder = envPaths('shot-analysis', { suffix: '' }).cache) {
  const paths: string[] = [];
  for (const stage of MODELS[name].stages) {
    const key = createHash('sha256')
      .update(JSON.stringify([WEIGHTS_VERSION, CONVERTER_VERSION, stage]))
      .digest('hex');
    const path = join(folder, 'models', `${name}-${key.slice(0, 16)}.onnx`);
    if (!existsSync(path)) await convert(name, stage, path);
    paths.push(path);
  }
  return paths;
}

async function convert(name: ModelName, stage: Stage, path: string): Promise<void> {
  const { tfliteToOnnx } = await import('./tflite-to-onnx.ts');
  const partial = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(partial, tfliteToOnnx(await readFile(tflitePath(name)), stage), { flush: true });
  await rename(partial, path);
}
