import type { Point } from '../observation.ts';
import { FRAME_MEMORY_BYTES, withFrameMemory, type Allocate } from '../video/frame-memory.ts';
import type { Box, Frame, Size } from '../video/frame.ts';
import { readFrames, scaledSize, turnedSize, type Clip } from '../video/read-frames.ts';
import { withoutRepeats } from '../video/repeated-frames.ts';
import type { ArmRaise } from './arm-raises.ts';
import { bodyBox } from './motion-map.ts';
import { scalePose } from './move-pose.ts';
import type { Track } from './people-tracker.ts';
import { cropAt } from './smooth-crops.ts';
import { clamp } from '../body/geometry.ts';

/** The seconds and the part of the picture around one arm raise. */
export interface ShotWindow extends Pick<ArmRaise, 'topSec' | 'slowness'> {
  look: Look;
  /** Upright and distinct, about 30 to a real second. They are decoded as they are read, and can be read once. */
  arriving: AsyncIterable<Frame>;
  /** The scanned poses, in the frames' pixels. */
  scanned: Track;
  /** A point of the frames times `scale`, plus `shift`, is that point of the upright picture. */
  scale: number;
  shift: Point;
  /** Where in the frames the shooter is at the top of the raise. */
  body: Box;
  /** Memory that lasts as long as the frames do. */
  allocate: Allocate;
}

/** A close look is for scoring a shot. A glance only has to tell whether a ball left the hand. */
export type Look = 'close' | 'glance';

/** Real seconds around the top of the raise: from before the dip until after the landing, or just the lift and the launch. */
const SPAN_SEC = { close: { before: 1.35, after: 1.3 }, glance: { before: 0.8, after: 0.8 } };
const NEEDED_SEC = { before: 1, after: 0.8 };
const FRAMES_PER_SEC = 30;
/** The pose model sees a person about 200 px tall, so more detail than this only costs time and memory. */
const MAX_STATURE_PX = 264;
/** Statures around the hips, with room for the first part of the flight. */
const ROOM = { sideways: 2, above: 2, below: 0.8 };

/** Whether a window around this raise would hold all of a shot, or all that the clip has of it. */
export function holdsWholeShot(
  raise: ArmRaise,
  shot: Pick<ArmRaise, 'topSec' | 'slowness'>,
  durationSec: number,
): boolean {
  const held = spanOf(raise, SPAN_SEC.close, durationSec);
  const needed = spanOf(shot, NEEDED_SEC, durationSec);
  return held.fromSec <= needed.fromSec && held.toSec >= needed.toSec;
}

function spanOf(
  { topSec, slowness }: Pick<ArmRaise, 'topSec' | 'slowness'>,
  reach: typeof NEEDED_SEC,
  durationSec: number,
) {
  return {
    fromSec: Math.max(0, topSec - reach.before * slowness),
    toSec: Math.min(durationSec, topSec + reach.after * slowness),
  };
}

/** Opens a window and lends it to `use`. The frames' memory is reused afterwards. */
export function withShotWindow<T>(clip: Clip, raise: ArmRaise, look: Look, use: (window: ShotWindow) => Promise<T>) {
  return withFrameMemory((allocate) => use(openWindow(clip, raise, look, allocate)));
}

function openWindow(clip: Clip, raise: ArmRaise, look: Look, allocate: Allocate): ShotWindow {
  const { info } = clip;
  const { topSec, slowness, quarterTurns } = raise;
  const span = spanOf(raise, SPAN_SEC[look], info.durationSec);
  const everyNth = Math.max(1, Math.floor((info.fps * slowness) / FRAMES_PER_SEC + 0.4));
  const frameCount = ((span.toSec - span.fromSec) * info.fps) / everyNth + 3;

  const picture = turnedSize(info, quarterTurns);
  const area = areaAround(raise, span, picture);
  const affordable = Math.sqrt(FRAME_MEMORY_BYTES / frameCount / (3 * area.width * area.height));
  const size = scaledSize(info, Math.min(1, MAX_STATURE_PX / raise.stature, affordable));
  const zoom = size.width / info.width;
  const cut = evenBox(area, zoom, turnedSize(size, quarterTurns));

  const minGapSec = (everyNth - 0.4) / info.fps;
  const frames = readFrames(clip, { size, quarterTurns, cut, span, minGapSec, allocate });

  const scanned = raise.upright.map((pose) => scalePose(pose, zoom, { x: -cut.x, y: -cut.y }));
  const body = bodyBox(cropAt(scanned, topSec));
  return {
    look,
    arriving: withoutRepeats(frames, body),
    allocate,
    body,
    scanned,
    topSec,
    slowness,
    scale: 1 / zoom,
    shift: { x: cut.x / zoom, y: cut.y / zoom },
  };
}

function areaAround({ upright, stature, topSec }: ArmRaise, span: { fromSec: number; toSec: number }, picture: Size) {
  const hips = cropAt(upright, topSec);
  const bodies = upright.filter(({ sec }) => sec >= span.fromSec && sec <= span.toSec).map(({ crop }) => crop);
  const edge = (pick: typeof Math.min, axis: 'x' | 'y', statures: number, length: number) => {
    const outward = Math.sign(statures) / 2;
    return clamp(
      pick(hips[axis] + statures * stature, ...bodies.map((crop) => crop[axis] + outward * crop.side)),
      0,
      length,
    );
  };
  const x = edge(Math.min, 'x', -ROOM.sideways, picture.width);
  const y = edge(Math.min, 'y', -ROOM.above, picture.height);
  const right = edge(Math.max, 'x', ROOM.sideways, picture.width);
  const bottom = edge(Math.max, 'y', ROOM.below, picture.height);
  return { x, y, width: right - x, height: bottom - y };
}

function evenBox(box: Box, zoom: number, within: Size): Box {
  const even = (length: number) => 2 * Math.floor((length * zoom) / 2 + 0.25);
  const width = clamp(even(box.width), 2, within.width);
  const height = clamp(even(box.height), 2, within.height);
  return {
    x: Math.min(even(box.x), within.width - width),
    y: Math.min(even(box.y), within.height - height),
    width,
    height,
  };
}
