/**
 * The ball is followed in thumbnails in which the shooter always stands this many pixels tall and the background
 * holds still. Lengths in this folder are in those pixels unless they say otherwise.
 */
export const STATURE = 88;

/** A size 7 ball beside a man of 1.8 m. */
export const USUAL_RADIUS = 0.066 * STATURE;

/** From the wrist to the ball's centre as it leaves the fingertips. */
export const FINGERTIP_REACH = 0.165 * STATURE;

/** The same from the shoulders: with a bent or foreshortened arm, usually, and at full stretch. */
export const ARM_REACH = { short: 0.3 * STATURE, usual: 0.44 * STATURE, full: 0.56 * STATURE };

/** Per real second squared, for a player of 1.8 m. */
export const USUAL_GRAVITY = (9.81 / 1.8) * STATURE;
/** The share by which it differs from what `metreSize` suggests, mostly through the camera's perspective. */
export const GRAVITY_DOUBT = 0.18;

/** Per real second: a shot from about the free-throw line. */
export const USUAL_LAUNCH_SPEED = 3.7 * STATURE;

/**
 * How much larger than usual a metre looks. A child's ball, or one nearer the camera than its owner, is large for the
 * stature. Balls differ less in size than players do, so the ball has the larger say.
 */
export function metreSize(radius: number): number {
  return (radius / USUAL_RADIUS) ** 0.7;
}

/** A shot's shape is the same at any playback speed, so its speed on the file's clock tells the gravity to expect. */
export function gravityAtSpeed(speed: number): number {
  return USUAL_GRAVITY * Math.min(1, (speed / USUAL_LAUNCH_SPEED) ** 2);
}
