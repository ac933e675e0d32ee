import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { tflitePath, type ModelName } from '../src/models/catalogue.ts';

const require = createRequire(import.meta.url);
const WASM_FOLDER = join(dirname(require.resolve('@litertjs/core')), '../wasm');

let loading: Promise<unknown> | undefined;

/** LiteRT.js expects a web worker, so this lends it the two globals that it uses, and silences its logging. */
function loadRuntime() {
  const importScripts = (script: string) => {
    const evaluate = new Function('require', '__dirname', `${readFileSync(script, 'utf8')}; return ModuleFactory;`);
    const factory = evaluate(require, WASM_FOLDER);
    Object.assign(globalThis, { ModuleFactory: () => factory({ print() {}, printErr() {} }) });
  };
  Object.assign(globalThis, { self: globalThis, importScripts });
  return loadLiteRt(`${WASM_FOLDER}/`);
}

/** A model on its own runtime, unconverted. It takes the engine's planar input, and names its outputs as TFLite does. */
export async function liteRtModel(name: ModelName) {
  await (loading ??= loadRuntime());
  const model = await loadAndCompile(new Uint8Array(readFileSync(tflitePath(name))), { accelerator: 'wasm' });
  const names = model.getOutputDetails().map((output) => output.name);

  return async (planes: Float32Array): Promise<Record<string, Float32Array>> => {
    const area = planes.length / 3;
    const interleaved = planes.map((_, at) => planes[(at % 3) * area + Math.floor(at / 3)]!);
    const input = new Tensor(interleaved, [1, Math.sqrt(area), Math.sqrt(area), 3]);
    const outputs = await model.run([input]);
    const values = outputs.map((output, index) => [names[index], output.toTypedArray()]);
    for (const tensor of [input, ...outputs]) tensor.delete();
    return Object.fromEntries(values);
  };
}
