/** Lengths are in statures, with x toward the basket and y up. The defaults are textbook form. */
export const TEXTBOOK_FORM = {
  stanceWidth: 0.21,
  /** How far the shooting-side foot is ahead of the other. */
  stagger: 0.04,
  /** The angle between the two feet. */
  toeSplayDeg: 8,
  loadKneeDeg: 112,
  loadLeanDeg: 13,
  /** The body's centre ahead of mid-foot at the bottom of the dip. */
  loadBalance: 0,
  releaseLeanDeg: 0,
  /** The hips ahead of the ankles at the release. */
  releaseHipsAhead: 0.01,
  /** The ball's centre from mid-hip at the bottom of its dip. */
  pocket: { x: 0.21, y: 0.1 },
  /** The ball's centre from the eye as the arm starts to extend. */
  setPoint: { x: 0.085, y: 0.09 },
  /** How far the shooting elbow swings out around the shoulder–wrist line. */
  elbowFlareDeg: 6,
  guideHand: 'stays' as 'stays' | 'pushes' | 'drops',
  /** Positive when the shooting shoulder leads. */
  loadTurnDeg: 6,
  releaseTurnDeg: 14,
  headPitchDeg: 12,
  /** How much further the head tips back between the dip and the release. */
  headJerkDeg: 0,
  /** A stop with the ball at the set point and the knees still bent. */
  pauseSec: 0,
  /** From the bottom of the dip to take-off, or in a set shot to the top. */
  legDriveSec: 0.22,
  /** How high the toes leave the floor. Zero is a set shot. */
  jumpHeight: 0.09,
  releaseAfterApexSec: -0.06,
  /** The wrist's flexion at the set point and at the finish. */
  wristCockDeg: -55,
  wristFinishDeg: 65,
  finishElbowDeg: 170,
  finishElevationDeg: 63,
  holdSec: 0.9,
  launchDeg: 54,
  /** How far ahead of the take-off a jump lands. */
  drift: 0.05,
  landingKneeDeg: 138,
};

export const ADULT_BUILD = {
  age: 'adult' as 'adult' | 'child',
  hand: 'right' as 'right' | 'left',
  skin: '#b97f56',
  hair: '#1f1713',
  shirt: '#1f56b8',
  shorts: '#17336b',
  ball: '#df6a1f',
};

export const SKINS = { light: '#efc3a4', medium: ADULT_BUILD.skin, dark: '#573622' };
export const BALLS = { orange: ADULT_BUILD.ball, yellow: '#e3c62c', teal: '#1d9c98', purple: '#6c3fa6' };

export const SIDE_CAMERA = {
  /** Around the shooter: 0 is the side, 45 is oblique and 90 is the front. */
  azimuthDeg: 0,
  side: 'shooting' as 'shooting' | 'guide',
  /** In statures. The picture's height spans 0.62 of this, so 2.4 is close framing and 7 is far. */
  distance: 3,
  width: 1280,
  height: 720,
  fps: 30,
  /** Real seconds per second of the file: 0.25 is 4× slow motion. */
  timeScale: 1,
  /** The reach of a hand-held wobble, in picture heights. */
  shake: 0,
  /** The background's steady travel around the release, in picture heights a second. */
  pan: { x: 0, y: 0 },
  /** 1 is a well-lit gym. */
  light: 1,
};

export const ONE_SHOT_SCENE = {
  durationSec: 3,
  /** On the file's clock. */
  releaseSec: 1.51,
  /** `pump_fake` raises the ball and lowers it, `mime` shoots with no ball, and `stand` only holds or dribbles it. */
  action: 'shot' as 'shot' | 'pump_fake' | 'mime' | 'stand' | 'nobody',
  /** Each takes 0.6 s, and the last ends a little before the dip. */
  dribbles: 0,
  company: 'none' as 'none' | 'bystander' | 'second_shooter',
};

export type Form = typeof TEXTBOOK_FORM;
export type Build = typeof ADULT_BUILD;
export type CameraSetup = typeof SIDE_CAMERA;
export type Scene = typeof ONE_SHOT_SCENE;

export interface Settings {
  form: Form;
  build: Build;
  camera: CameraSetup;
  scene: Scene;
}

export type DrawnOptions = { [Group in keyof Settings]?: Partial<Settings[Group]> };

export function withDefaults({ form, build, camera, scene }: DrawnOptions): Settings {
  return {
    form: { ...TEXTBOOK_FORM, ...form },
    build: { ...ADULT_BUILD, ...build },
    camera: { ...SIDE_CAMERA, ...camera },
    scene: { ...ONE_SHOT_SCENE, ...scene },
  };
}
