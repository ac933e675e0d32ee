import { toneCurve } from '../models/crop-image.ts';
import type { Frame } from '../video/frame.ts';
import { between, EARS, NOSE } from './body.ts';
import { estimatePose, showsPerson, type Pose, type PoseSettings } from './estimate-pose.ts';
import type { Track } from './people-tracker.ts';
import { cropAt } from './smooth-crops.ts';
import { mean } from './statistics.ts';

export async function posesOn(
  frames: Frame[],
  guide: Track,
  settings: PoseSettings,
  mirrored = facesLeft(guide),
): Promise<Pose[]> {
  const poses = await Promise.all(
    frames.map((frame) => estimatePose(frame, { ...cropAt(guide, frame.sec), mirrored }, settings)),
  );
  return poses.filter(showsPerson);
}

export function facesLeft(track: Track): boolean {
  return mean(track.map(({ landmarks }) => landmarks[NOSE]!.x - between(landmarks, EARS).x)) < 0;
}
