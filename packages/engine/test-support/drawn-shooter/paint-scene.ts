import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { cameraFor } from './camera.ts';
import { perform, type Performance } from './figure.ts';
import { ADULT_BUILD, SKINS, TEXTBOOK_FORM, withDefaults, type DrawnOptions } from './options.ts';
import { paintFigure } from './paint-figure.ts';
import { paintGym } from './paint-gym.ts';
import { physiqueOf } from './physique.ts';
import { add, times, type Vector } from './vector.ts';

interface Player {
  performance: Performance;
  place: Vector;
  /** Real seconds by which this player's release follows the shooter's. */
  delaySec: number;
}

const OTHER_BUILD = { ...ADULT_BUILD, skin: SKINS.light, hair: '#5a3a1c', shirt: '#2f7d4f', shorts: '#2b2f33' };
/** Long enough after a mimed shot that the arms hang at rest. */
const AT_REST_SEC = -100;

/** Gives a function that paints the picture at any second of the file, onto one canvas that it reuses. */
export function scenePainter(options: DrawnOptions): (sec: number) => Canvas {
  const settings = withDefaults(options);
  const { form, build, scene } = settings;
  const camera = cameraFor(settings);
  const { width, height, largestShift: margin } = camera;

  const gym = createCanvas(width + 2 * margin, height + 2 * margin);
  gym.getContext('2d').translate(margin, margin);
  paintGym(gym.getContext('2d'), camera, physiqueOf(build));
  // A canvas replays its drawing each time it is used as an image, so keep only the pixels.
  const backdrop = createCanvas(gym.width, gym.height);
  backdrop.getContext('2d').putImageData(gym.getContext('2d').getImageData(0, 0, gym.width, gym.height), 0, 0);

  const players: Player[] = [];
  if (scene.company !== 'none') {
    const shoots = scene.company === 'second_shooter';
    players.push({
      performance: perform(TEXTBOOK_FORM, OTHER_BUILD, { action: shoots ? 'shot' : 'mime', dribbles: 0 }),
      place: add(times(camera.right, camera.right[0] < 0 ? -1 : 1), times(camera.away, shoots ? 0.2 : 0.7)),
      delaySec: shoots ? 0.25 : AT_REST_SEC,
    });
  }
  if (scene.action !== 'nobody')
    players.push({ performance: perform(form, build, scene), place: [0, 0, 0], delaySec: 0 });

  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  return (sec) => {
    const shift = camera.shiftAt(sec);
    context.reset();
    context.translate(shift.x, shift.y);
    context.drawImage(backdrop, -margin, -margin);
    for (const { performance, place, delaySec } of players) {
      const realSec = (sec - scene.releaseSec) * settings.camera.timeScale - delaySec;
      paintFigure(context, (point) => camera.project(add(point, place)), performance, realSec);
    }
    context.fillStyle = `rgba(0, 0, 0, ${1 - settings.camera.light})`;
    if (settings.camera.light < 1) context.fillRect(-margin, -margin, gym.width, gym.height);
    return canvas;
  };
}
