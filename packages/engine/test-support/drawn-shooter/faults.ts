import type { Criterion } from '@shot-analysis/core';
import type { DrawnOptions } from './options.ts';

const FRONT = { azimuthDeg: 90 };

/** One clear fault for each criterion, filmed from a view that can see it, under the name that the engine should give. */
export const FAULTS = {
  stance_width: { name: 'wide_stance', form: { stanceWidth: 0.4 }, camera: FRONT },
  foot_alignment: { name: 'wrong_foot_ahead', form: { stagger: -0.13 } },
  knee_bend: { name: 'stiff_knees', form: { loadKneeDeg: 156, loadLeanDeg: 16, legDriveSec: 0.14 } },
  balance: { name: 'leaning_back', form: { releaseLeanDeg: -18 } },
  hip_alignment: { name: 'folded_hips', form: { loadLeanDeg: 54, pocket: { x: 0.27, y: 0.03 } } },
  shot_pocket: { name: 'high_pocket', form: { pocket: { x: 0.22, y: 0.42 } } },
  set_point: { name: 'ball_behind_head', form: { setPoint: { x: -0.13, y: 0.15 } } },
  elbow_position: { name: 'elbow_flare', form: { elbowFlareDeg: 80 }, camera: FRONT },
  guide_hand: { name: 'two_hand_push', form: { guideHand: 'pushes' }, camera: FRONT },
  shoulders_square: { name: 'twisting', form: { loadTurnDeg: 0, releaseTurnDeg: 50 }, camera: { azimuthDeg: 45 } },
  eyes_on_target: { name: 'looking_down', form: { headPitchDeg: -35 } },
  one_motion_rhythm: { name: 'hitch', form: { pauseSec: 0.45 } },
  release_height: {
    name: 'low_release',
    form: { jumpHeight: 0, finishElevationDeg: 22, setPoint: { x: 0.11, y: -0.04 } },
  },
  release_timing: { name: 'late_release', form: { jumpHeight: 0.15, releaseAfterApexSec: 0.18, legDriveSec: 0.17 } },
  wrist_snap: { name: 'stiff_wrist', form: { wristCockDeg: -40, wristFinishDeg: -12 } },
  follow_through: { name: 'snatched_back', form: { holdSec: 0.1 } },
  arc: { name: 'flat_arc', form: { launchDeg: 37 } },
  landing: { name: 'drifting_forward', form: { drift: 0.42, jumpHeight: 0.12 } },
} satisfies Record<Criterion, DrawnOptions & { name: string }>;
