import { z } from 'zod';

/** The joints of a replay frame, in order. */
export const REPLAY_JOINTS = [
  'nose',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
  'leftToe',
  'rightToe',
] as const;
export type ReplayJoint = (typeof REPLAY_JOINTS)[number];

export const REPLAY_BONES: readonly (readonly [ReplayJoint, ReplayJoint])[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ...(['left', 'right'] as const).flatMap((side) => [
    [`${side}Shoulder`, `${side}Elbow`] as const,
    [`${side}Elbow`, `${side}Wrist`] as const,
    [`${side}Shoulder`, `${side}Hip`] as const,
    [`${side}Hip`, `${side}Knee`] as const,
    [`${side}Knee`, `${side}Ankle`] as const,
    [`${side}Ankle`, `${side}Toe`] as const,
  ]),
];

/** `[x, y]` as shares of the played picture's width and height, from its top left. */
const pictureSpotSchema = z.array(z.number()).length(2);

/** What the engine saw, for drawing over the video. Times are seconds on the video's own clock. */
export const replaySchema = z.object({
  width: z.number(),
  height: z.number(),
  fps: z.number(),
  /** One spot for each of `REPLAY_JOINTS`; null where the joint was hidden. */
  skeleton: z.array(z.object({ sec: z.number(), joints: z.array(pictureSpotSchema.nullable()) })),
  ballPath: z.array(z.object({ sec: z.number(), at: pictureSpotSchema, inFlight: z.boolean() })),
  /** As a share of the picture's height. */
  ballRadius: z.number(),
});
export type Replay = z.infer<typeof replaySchema>;
