export { FAULTS } from './faults.ts';
export { BALLS, SKINS, TEXTBOOK_FORM, type DrawnOptions, type Form } from './options.ts';
export { scenePainter } from './paint-scene.ts';
export { drawnClip, renderClip } from './render-clip.ts';
export { drawShot, type TrueFrame, type Truth } from './truth.ts';
