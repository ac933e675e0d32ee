import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import envPaths from 'env-paths';
import { MODELS, tflitePath, type ModelName } from './catalogue.ts';

/** Raise this whenever the converter's output changes, so that no cache serves the old one. */
const CONVERTER_VERSION = 1;

/** The path of a model as ONNX, converting it on first use. Processes may race: each renames a whole file into place. */
export async function cachedOnnxPath(name: ModelName, folder = envPaths('shot-analysis', { suffix: '' }).cache) {
  const tflite = await readFile(tflitePath(name));
  const { outputs } = MODELS[name];
  const key = createHash('sha256')
    .update(tflite)
    .update(JSON.stringify([CONVERTER_VERSION, outputs]))
    .digest('hex');
  const path = join(folder, 'models', `${name}-${key.slice(0, 16)}.onnx`);
  if (existsSync(path)) return path;

  const { tfliteToOnnx } = await import('./tflite-to-onnx.ts');
  const partial = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(partial, tfliteToOnnx(tflite, outputs), { flush: true });
  await rename(partial, path);
  return path;
}
