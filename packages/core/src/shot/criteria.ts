import { z } from 'zod';

/** The 18 criteria, in the order in which every result lists them. */
export const CRITERIA = [
  'stance_width',
  'foot_alignment',
  'knee_bend',
  'balance',
  'hip_alignment',
  'shot_pocket',
  'set_point',
  'elbow_position',
  'guide_hand',
  'shoulders_square',
  'eyes_on_target',
  'one_motion_rhythm',
  'release_height',
  'release_timing',
  'wrist_snap',
  'follow_through',
  'arc',
  'landing',
] as const;

export const criterionSchema = z.enum(CRITERIA);
export type Criterion = z.infer<typeof criterionSchema>;

export const CRITERION_LABELS: Record<Criterion, string> = {
  stance_width: 'Stance width',
  foot_alignment: 'Foot alignment',
  knee_bend: 'Knee bend',
  balance: 'Balance',
  hip_alignment: 'Hip alignment',
  shot_pocket: 'Shot pocket',
  set_point: 'Set point',
  elbow_position: 'Elbow position',
  guide_hand: 'Guide hand',
  shoulders_square: 'Shoulders square',
  eyes_on_target: 'Eyes on target',
  one_motion_rhythm: 'One-motion rhythm',
  release_height: 'Release height',
  release_timing: 'Release timing',
  wrist_snap: 'Wrist snap',
  follow_through: 'Follow-through',
  arc: 'Arc',
  landing: 'Landing',
};
