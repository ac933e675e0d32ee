/**
 * The ball is followed in thumbnails in which the shooter always stands this many pixels tall and the background
 * holds still. Lengths in this folder are in those pixels unless they say otherwise.
 */
export const STATURE = 88;

/** A size 7 ball beside a man of 1.8 m. */
export const USUAL_RADIUS = 0.066 * STATURE;

/** From the wrist to the ball's centre as it leaves the fingertips. */
export const FINGERTIP_REACH = 0.135 * STATURE;

/** Per real second squared, for a player of 1.75 m. From 1.35 m to 2.1 m it is within 30% of this. */
export const USUAL_GRAVITY = (9.81 / 1.75) * STATURE;

/** Per real second: 6.5 m/s, a shot from about the free-throw line. */
export const USUAL_LAUNCH_SPEED = 3.7 * STATURE;
