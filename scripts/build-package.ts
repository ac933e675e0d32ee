/** Makes dist/, which is all that `npm pack` and an install from git ship. */
import { cp, readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { ensureWebBuild } from './set-up/web-build.ts';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

// dist/ mirrors apps/, so that the server finds its migrations and the web app by the same paths as in a checkout.
const COMMAND_FOLDER = 'dist/server/src/cli';
const CARRIED_PACKAGES = ['onnxruntime-node', 'onnxruntime-common'];

async function dependenciesOf(folder: string): Promise<[name: string, version: string][]> {
  return Object.entries(JSON.parse(await readFile(join(folder, 'package.json'), 'utf8')).dependencies);
}

/** An installed package has no workspaces, so the root must ask for whatever they need at run time. */
async function runtimePackages(): Promise<string[]> {
  const listed = new Map(await dependenciesOf('.'));
  const needed = (await Promise.all(['apps/server', 'packages/engine', 'packages/core'].map(dependenciesOf))).flat();
  for (const [name, version] of needed) {
    if (name.startsWith('@shot-analysis/') || CARRIED_PACKAGES.includes(name) || listed.get(name) === version) continue;
    throw new Error(`Add "${name}": "${version}" to the dependencies in the root package.json.`);
  }
  return [...listed.keys(), ...CARRIED_PACKAGES];
}

const external = await runtimePackages();
await ensureWebBuild();
await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['apps/server/src/cli/main.ts'],
  outdir: COMMAND_FOLDER,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external,
});
await cp('apps/server/migrations', 'dist/server/migrations', { recursive: true });
await cp('apps/mobile/dist', 'dist/mobile/dist', { recursive: true });

// The engine starts its threads from files that lie beside the code that names them.
for (const path of await readdir('packages/engine/src', { recursive: true })) {
  if (path.endsWith('.mjs')) await cp(join('packages/engine/src', path), join(COMMAND_FOLDER, basename(path)));
}

// As a dependency, ONNX Runtime's install script would download CUDA libraries, or fail trying: our .npmrc stops that
// only in a checkout. Carried inside dist/, it has no install step.
for (const name of CARRIED_PACKAGES) {
  await cp(join('node_modules', name), join('dist/node_modules', name), {
    recursive: true,
    filter: (path) => !['win32', 'script'].includes(basename(path)),
  });
}
