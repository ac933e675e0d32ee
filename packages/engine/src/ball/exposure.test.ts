import { describe, expect, it } from 'vitest';
import { evenExposure } from './exposure.ts';

const BOX = { x: 0, y: 0, width: 40, height: 30 };

function evened(levels: number[]) {
  const pictures = levels.map((level) => ({ ...BOX, pixels: new Uint8Array(3 * BOX.width * BOX.height).fill(level) }));
  evenExposure(pictures, BOX);
  return pictures.map(({ pixels }) => pixels[0]);
}

describe('evenExposure', () => {
  it('leaves a steady, well-lit clip alone', () => {
    expect(evened([180, 180, 180])).toEqual([180, 180, 180]);
  });

  it('cancels flicker', () => {
    expect(evened([180, 150, 200, 180, 180])).toEqual([180, 180, 180, 180, 180]);
  });

  it('brightens a dim clip, up to a limit', () => {
    expect(evened([70, 70])).toEqual([140, 140]);
    expect(evened([4, 4])).toEqual([14, 14]);
    expect(evened([0, 0])).toEqual([0, 0]);
  });
});
