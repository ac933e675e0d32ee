import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import envPaths from 'env-paths';
import { tflitePath, WEIGHTS_VERSION, type ModelName, type Stage } from './catalogue.ts';

/** Raise this whenever the converter's output changes, so that no cache serves the old one. */
const CONVERTER_VERSION = 2;

/** The path of a model's stage as ONNX, converting it on first use. */
export async function cachedOnnxPath(
  name: ModelName,
  stage: Stage,
  folder = envPaths('shot-analysis', { suffix: '' }).cache,
) {
  const key = createHash('sha256')
    .update(JSON.stringify([WEIGHTS_VERSION, CONVERTER_VERSION, stage]))
    .digest('hex');
  const stem = join(folder, 'models', `${name}-${key.slice(0, 16)}`);
  const [path, weightsPath] = [`${stem}.onnx`, `${stem}.weights`];
  if (existsSync(path) && existsSync(weightsPath)) return path;

  const { tfliteToOnnx } = await import('./tflite-to-onnx.ts');
  const { model, weights } = tfliteToOnnx(await readFile(tflitePath(name)), stage, basename(weightsPath));
  await mkdir(dirname(path), { recursive: true });
  await Promise.all([writeWhole(path, model), writeWhole(weightsPath, weights)]);
  return path;
}

/** Processes may race: each renames a whole file into place. */
async function writeWhole(path: string, bytes: Uint8Array): Promise<void> {
  const partial = `${path}.${randomUUID()}.part`;
  await writeFile(partial, bytes, { flush: true });
  await rename(partial, path);
}
