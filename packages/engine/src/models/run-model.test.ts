import { execa } from 'execa';
import { expect, it } from 'vitest';
import { runModel } from './run-model.ts';

const ENGINE = JSON.stringify(new URL('../index.ts', import.meta.url).href);

it('loads no native library on import, and has telemetry off before any thread can load one', async () => {
  const script = `
    const loaded = () => process.report.getReport().sharedObjects.filter((path) => /onnxruntime|skia/.test(path)).length;
    const atThreadStart = [];
    const threads = require('node:worker_threads');
    threads.Worker = class extends threads.Worker {
      constructor(file, options) {
        // A child process sees the real environment, as native code does.
        const read = () => require('node:child_process').execSync('echo $ORT_DISABLE_TELEMETRY').toString().trim();
        if (String(file).includes('inference-thread')) atThreadStart.push(read());
        super(file, options);
      }
    };
    require('node:module').syncBuiltinESMExports();
    import(${ENGINE}).then(async (engine) => {
      const onImport = loaded();
      await engine.warmUpEngine();
      console.log(JSON.stringify({ onImport, atThreadStart: [...new Set(atThreadStart)], afterUse: loaded() > 0 }));
    });`;
  const { stdout } = await execa('node', ['--import', 'tsx', '-e', script], { env: { ORT_DISABLE_TELEMETRY: '0' } });
  expect(JSON.parse(stdout)).toEqual({ onImport: 0, atThreadStart: ['1'], afterUse: true });
});

it('carries on after more jobs are called off than it can hold', async () => {
  const callOff = () => {
    throw new Error('Called off');
  };
  const runs = await Promise.allSettled(
    Array.from({ length: 9 }, () => runModel('lite', { draw: callOff, read() {} })),
  );
  expect(runs.filter(({ status }) => status === 'rejected')).toHaveLength(9);
  expect(await runModel('lite', { draw: (image) => image.fill(0), read: ({ landmarks }) => landmarks.length })).toBe(
    195,
  );
});
