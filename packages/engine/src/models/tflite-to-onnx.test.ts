import { readdirSync, statSync } from 'node:fs';
import { dirname, extname } from 'node:path';
import { describe, expect, it } from 'vitest';
import { clipFolder } from '../../test-support/clip-files.ts';
import { drawnFrame } from '../../test-support/drawn-frame.ts';
import { liteRtModel } from '../../test-support/litert.ts';
import { DETECTOR_INPUT_PX, MODELS, POSE_INPUT_PX } from './catalogue.ts';
import { drawCrop } from './crop-image.ts';
import { cachedOnnxPath } from './model-cache.ts';
import { runModel } from './run-model.ts';

const { frame, crop } = drawnFrame({}, 1.3);

const outputsOf = (name, image: Float32Array) =>
  runModel(name, {
    draw: (input) => input.set(image),
    read: (outputs) => Object.fromEntries(Object.entries(outputs).map(([output, values]) => [output, values.slice()])),
  });

function largestGap(ours: Float32Array, theirs: Float32Array) {
  expect(ours).toHaveLength(theirs.length);
  return ours.reduce((largest, value, index) => Math.max(largest, Math.abs(value - theirs[index]!)), 0);
}

describe('a converted model answers as LiteRT.js does', () => {
  it.each(['lite', 'full', 'heavy'] as const)('pose, %s', async (name) => {
    const image = new Float32Array(3 * POSE_INPUT_PX ** 2);
    drawCrop(frame, crop, image);
    const ours = await outputsOf(name, image);
    const theirs = await (await liteRtModel(name))(image);
    const area = ours.heatmap.length / 39;
    const planarHeatmap = ours.heatmap.map((_, at) => theirs.Identity_3![(at % area) * 39 + Math.floor(at / area)]!);

    expect(ours.presence[0]).toBeGreaterThan(0.9);
    expect(largestGap(ours.landmarks, theirs.Identity!)).toBeLessThan(0.02);
    expect(largestGap(ours.presence, theirs.Identity_1!)).toBeLessThan(1e-4);
    expect(largestGap(ours.world, theirs.Identity_4!)).toBeLessThan(1e-4);
    expect(largestGap(ours.heatmap, planarHeatmap)).toBeLessThan(0.02);
  });

  it('the detector, whose weights are sparse', async () => {
    const image = new Float32Array(3 * DETECTOR_INPUT_PX ** 2);
    drawCrop(frame, crop, image, -1);
    const ours = await outputsOf('detector', image);
    const theirs = await (await liteRtModel('detector'))(image);
    // Far from anyone the logits run into the thousands, where only their sign matters.
    const bounded = (logits: Float32Array) => logits.map(Math.tanh);

    expect(Math.max(...ours.scores)).toBeGreaterThan(0);
    expect(largestGap(ours.boxes, theirs.Identity!)).toBeLessThan(0.02);
    expect(largestGap(bounded(ours.scores), bounded(theirs.Identity_1!))).toBeLessThan(1e-3);
  });
});

describe('the model cache', () => {
  const { pathOf } = clipFolder();

  it('ends a race with one graph and its weights, which it then reuses', async () => {
    const convert = () => cachedOnnxPath('lite', MODELS.lite.stages[0], pathOf('cache'));
    const [path, rival] = await Promise.all([convert(), convert()]);
    const written = statSync(path).mtimeMs;

    expect(rival).toBe(path);
    expect(readdirSync(dirname(path)).map(extname)).toEqual(['.onnx', '.weights']);
    expect(statSync(await convert()).mtimeMs).toBe(written);
  });
});
