/**
 * What the engine saw of one shot, as plain data. Everything before this type reads pixels; everything after it
 * is pure functions.
 *
 * Positions are pixels of the working picture (x right, y down, the shooter upright), as seen in their own frame:
 * subtract `cameraShift` for a still scene. Times are seconds on the file's own clock.
 */
export interface ShotObservation {
  picture: Picture;
  /** The shooter on every distinct frame from before the dip until after the landing, unsmoothed, in time order. */
  poses: PoseFrame[];
  /** The last moment of hand–ball contact, which may lie between frames. */
  releaseSec: number;
  ball: BallTrack;
  /** Real seconds per second of the file: 1, or less for slow motion. Null when it is slowed by an unknown amount. */
  timeScale: number | null;
  /** What the player should know about the clip itself, such as which of two shots was scored. */
  remarks: string[];
}

export interface Picture {
  width: number;
  height: number;
  /** Distinct frames per second of the file. */
  fps: number;
  durationSec: number;
  /** Clockwise quarter turns that stood the shooter upright in a clip filmed sideways with no rotation tag. */
  quarterTurns: 0 | 1 | 2 | 3;
  /** Mean brightness around the shooter, 0 to 1. */
  brightness: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Point3 extends Point {
  z: number;
}

export interface Landmark extends Point {
  /** 0 to 1: the model's belief that the point is in the picture and not hidden. */
  visibility: number;
}

export interface PoseFrame {
  sec: number;
  /** BlazePose's 33 landmarks. Left and right are the model's word, and can swap between frames. */
  landmarks: Landmark[];
  /** The same landmarks in metres around the mid-hip, on the picture's axes, with z away from the camera. */
  world: Point3[];
  /** How far the background has moved in the picture since the first pose; zero for a still camera. */
  cameraShift: Point;
}

export interface BallSighting extends Point {
  sec: number;
}

export interface BallTrack {
  radius: number;
  /** Where the ball was really seen in the hands, up to the release. Frames in which it was not are left out. */
  held: BallSighting[];
  /** Where it was really seen in free flight. */
  flight: BallSighting[];
  /** The fitted flight at the release, with the camera's motion cancelled; null without enough flight to fit. */
  launch: Launch | null;
}

export interface Launch {
  /** Pixels per second of the file. */
  velocity: Point;
  /** Pixels per second of the file, squared. */
  gravity: number;
  /** The fit's standard error in the launch angle. */
  angleErrorDeg: number;
}
