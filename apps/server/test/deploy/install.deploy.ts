import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import { queueClip, SAMPLE_CLIP, waitForOutcome } from '../analyses.ts';
import { signUpThrough } from '../api-client.ts';
import { REPOSITORY, runCommand, startServe, tempFolder } from '../processes.ts';

/** As from a new shell: `npm run` hands the checkout's own npm settings down, and they would hide a broken install. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD$|NODE_ENV$|VITEST)/.test(name)),
);
const npm = (cwd: string, ...args: string[]) => execa('npm', args, { cwd, env, extendEnv: false });

const SOURCES = {
  "npm pack's tarball": async (folder: string) => {
    await npm(REPOSITORY, 'pack', '--pack-destination', folder);
    return join(
      folder,
      (await readdir(folder)).find((name) => name.endsWith('.tgz'))!,
    );
  },
  'a git URL': async () => `git+${pathToFileURL(REPOSITORY).href}`,
};

it.each(Object.entries(SOURCES))('installs from %s, scores a clip and serves the app', async (_, sourceIn) => {
  const [folder, dataDir] = [tempFolder(), tempFolder()];
  onTestFinished(() => [folder, dataDir].forEach(({ remove }) => remove()));
  await writeFile(join(folder.path, 'package.json'), '{}');
  await npm(folder.path, 'install', '--no-audit', '--no-fund', await sourceIn(folder.path));

  const launch = { command: [join(folder.path, 'node_modules/.bin/shot-analysis')], cwd: folder.path };
  // An empty cache makes it convert the models from what was installed.
  const settings = { DATA_DIR: dataDir.path, XDG_CACHE_HOME: join(folder.path, 'cache') };
  const analyze = await runCommand(['analyze', '--json', SAMPLE_CLIP], settings, launch);
  expect(analyze.exitCode, analyze.all).toBe(0);
  const scored = JSON.parse(analyze.stdout);
  expect(scored.criteria).toHaveLength(18);

  const server = await startServe({ ...settings, TEST_PURCHASES: 'true' }, launch);
  try {
    const user = await signUpThrough(server.url);
    const page = String((await user.get('/app/history')).body);
    expect((await user.get(/<script src="([^"]+)"/.exec(page)![1]!)).status).toBe(200);
    expect((await user.get('/docs/json')).status).toBe(200);
    expect((await waitForOutcome(user, await queueClip(user))).overallScore).toBe(scored.overallScore);
  } finally {
    await server.stop();
  }
});
