import type { Box, Frame } from './frame.ts';

const SAMPLE_STEP_PX = 2;

/** The mean of `read` over a grid of the box's pixels. It is given the place of a pixel's green, which stands in for its brightness. */
export function meanOverBox(
  { width, height }: Frame,
  box: Box,
  read: (green: number) => number,
  stepPx = SAMPLE_STEP_PX,
) {
  const right = Math.min(width, box.x + box.width);
  const bottom = Math.min(height, box.y + box.height);
  let total = 0;
  let samples = 0;
  for (let y = Math.max(0, Math.round(box.y)); y < bottom; y += stepPx) {
    for (let x = Math.max(0, Math.round(box.x)); x < right; x += stepPx) {
      total += read(3 * (y * width + x) + 1);
      samples++;
    }
  }
  return samples === 0 ? 0 : total / samples;
}

/** From 0 to 1. */
export function brightnessOf(
  frame: Frame,
  box: Box = { x: 0, y: 0, width: frame.width, height: frame.height },
): number {
  return meanOverBox(frame, box, (green) => frame.rgb[green]!, 4 * SAMPLE_STEP_PX) / 255;
}
