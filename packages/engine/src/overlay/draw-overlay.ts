import { createCanvas } from '@napi-rs/canvas';
import { REPLAY_BONES, REPLAY_JOINTS, type Replay, type ReplayJoint } from '@shot-analysis/core';
import type { Frame } from '../video/frame.ts';

const COLOURS = { left: '#35d0ff', right: '#ff4fa3', held: '#ffffff', flight: '#ffe14d' };
const CAPTION_PX = 24;

type Joints = Replay['skeleton'][number]['joints'];

/** The frame as a PNG, with the skeleton, the ball's whole path and a caption. */
export function drawOverlay(frame: Frame, joints: Joints, replay: Replay, caption: string): Promise<Buffer> {
  const { width, height, rgb } = frame;
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  const image = pen.createImageData(width, height);
  for (let at = 0; at < image.data.length; at++) image.data[at] = at % 4 === 3 ? 255 : rgb[at - (at >> 2)]!;
  pen.putImageData(image, 0, 0);

  const toPixels = ([x, y]: number[]) => [x! * width, y! * height] as const;
  const spotOf = (joint: ReplayJoint) => joints[REPLAY_JOINTS.indexOf(joint)];
  pen.lineWidth = 3;
  pen.lineCap = 'round';
  for (const [from, to] of REPLAY_BONES) {
    const [start, end] = [spotOf(from), spotOf(to)];
    if (!start || !end) continue;
    pen.strokeStyle = from.startsWith('left') ? COLOURS.left : COLOURS.right;
    pen.beginPath();
    pen.moveTo(...toPixels(start));
    pen.lineTo(...toPixels(end));
    pen.stroke();
  }

  for (const { sec, at, inFlight } of replay.ballPath) {
    const isNow = Math.abs(sec - frame.sec) < 0.5 / replay.fps;
    pen.strokeStyle = inFlight ? COLOURS.flight : COLOURS.held;
    pen.beginPath();
    pen.arc(...toPixels(at), isNow ? replay.ballRadius * height : 1.5, 0, 2 * Math.PI);
    pen.stroke();
  }

  pen.font = `${CAPTION_PX}px sans-serif`;
  pen.fillStyle = '#000000';
  pen.fillRect(0, 0, pen.measureText(caption).width + CAPTION_PX, 1.6 * CAPTION_PX);
  pen.fillStyle = '#ffffff';
  pen.fillText(caption, CAPTION_PX / 2, 1.15 * CAPTION_PX);
  return canvas.encode('png');
}
