import { mkdirSync, writeFileSync } from 'node:fs';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { PALETTES } from '../apps/mobile/constants/colors.ts';

const FOLDER = new URL('../apps/mobile/assets/icons/', import.meta.url);
const { light, dark } = PALETTES;

/** The mark is drawn on a square of 100 around the origin: a ball, and the dots of the arc that it has flown. */
const BALL = { x: 17, y: -15, radius: 33 };
const SEAMS = 'M-34 0H34M0-34V34M-23-25Q-4 0-23 25M23-25Q4 0 23 25';
const TRAIL = [
  { x: -26, y: 5, radius: 7 },
  { x: -38, y: 23, radius: 5.5 },
  { x: -45, y: 42, radius: 4 },
];

interface Icon {
  name: string;
  size: number;
  /** How much of the width the mark takes. */
  share: number;
  ink: string;
  background?: string;
}

const ICONS: Icon[] = [
  { name: 'icon', size: 1024, share: 0.64, ink: dark.ink, background: dark.page },
  { name: 'favicon', size: 96, share: 0.8, ink: dark.ink, background: dark.page },
  // Android's launchers and splash screen show only a circle in the middle.
  { name: 'mark', size: 1024, share: 0.44, ink: dark.ink },
  { name: 'splash-light', size: 1024, share: 0.44, ink: light.ink },
];

function draw({ size, share, ink, background }: Icon): Buffer {
  const canvas = createCanvas(size, size);
  const pen = canvas.getContext('2d');
  pen.translate(size / 2, size / 2);
  pen.scale((size * share) / 100, (size * share) / 100);

  pen.fillStyle = ink;
  for (const { x, y, radius } of [BALL, ...TRAIL]) {
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    pen.fill();
  }

  // The seams are cut out, so that the mark also works as a one-colour stencil.
  pen.globalCompositeOperation = 'destination-out';
  pen.translate(BALL.x, BALL.y);
  pen.rotate(-0.45);
  pen.lineWidth = 3;
  pen.stroke(new Path2D(SEAMS));

  if (background) {
    pen.resetTransform();
    pen.globalCompositeOperation = 'destination-over';
    pen.fillStyle = background;
    pen.fillRect(0, 0, size, size);
  }
  return canvas.toBuffer('image/png');
}

mkdirSync(FOLDER, { recursive: true });
for (const icon of ICONS) writeFileSync(new URL(`${icon.name}.png`, FOLDER), draw(icon));
