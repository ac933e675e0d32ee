import type { DrawnOptions } from './options.ts';

const FRONT = { azimuthDeg: 90 };

/** One clear fault for each criterion, filmed from a view that can see it. */
export const FAULTS = {
  stance_width: { form: { stanceWidth: 0.4 }, camera: FRONT },
  foot_alignment: { form: { stagger: -0.13 } },
  knee_bend: { form: { loadKneeDeg: 156, loadLeanDeg: 16, legDriveSec: 0.14 } },
  balance: { form: { releaseLeanDeg: -18 } },
  hip_alignment: { form: { loadLeanDeg: 54 } },
  shot_pocket: { form: { pocket: { x: 0.22, y: 0.42 } } },
  set_point: { form: { setPoint: { x: -0.13, y: 0.15 } } },
  elbow_position: { form: { elbowFlareDeg: 75 }, camera: FRONT },
  guide_hand: { form: { guideHand: 'pushes' }, camera: { side: 'guide' } },
  shoulders_square: { form: { loadTurnDeg: 0, releaseTurnDeg: 48 }, camera: FRONT },
  eyes_on_target: { form: { headPitchDeg: -26 } },
  one_motion_rhythm: { form: { pauseSec: 0.45 } },
  release_height: { form: { jumpHeight: 0, finishElevationDeg: 24, setPoint: { x: 0.12, y: -0.06 } } },
  release_timing: { form: { jumpHeight: 0.15, releaseAfterApexSec: 0.18, legDriveSec: 0.17 } },
  wrist_snap: { form: { wristCockDeg: -20, wristFinishDeg: -12 } },
  follow_through: { form: { holdSec: 0.1, finishElbowDeg: 132 } },
  arc: { form: { launchDeg: 37 } },
  landing: { form: { drift: 0.42, jumpHeight: 0.12 } },
} satisfies Record<string, DrawnOptions>;
