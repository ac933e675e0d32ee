import { DETECTOR_INPUT_PX, type ModelOutputs } from '../models/catalogue.ts';
import { drawCrop, toPicture, type Crop } from '../models/crop-image.ts';
import { runModel } from '../models/run-model.ts';
import type { Frame } from '../video/frame.ts';
import { bodyCrop, cropGap } from './body-crop.ts';
import { sigmoid } from '../models/sigmoid.ts';

/** Low, because the pose model confirms each find. */
const MIN_SCORE = 0.35;
const MAX_PEOPLE_PER_TILE = 3;
const SAME_PERSON_GAP = 0.2;
const VALUES_PER_BOX = 12;
const BLACK = -1;

/** The detector's 2254 anchors: three grids, with several anchors at the centre of each cell. */
const ANCHORS = [
  { cells: 28, perCell: 2 },
  { cells: 14, perCell: 2 },
  { cells: 7, perCell: 6 },
].flatMap(({ cells, perCell }) =>
  Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells };
  }),
);

export interface Detection {
  crop: Crop;
  score: number;
}

/** Where people may stand in one tile of a frame, the likeliest first. */
export function detectPeople(frame: Frame, tile: Crop): Promise<Detection[]> {
  return runModel('detector', {
    draw: (image) => drawCrop(frame, tile, image, BLACK),
    read: (outputs) => readDetections(outputs, tile),
  });
}

function readDetections({ boxes, scores }: ModelOutputs<'detector'>, tile: Crop): Detection[] {
  const detections = ANCHORS.flatMap((anchor, index) => {
    const score = sigmoid(scores[index]!);
    if (score < MIN_SCORE) return [];
    // A box is the face's centre and size, then four key points: the hips and the top of the body come first.
    const keyPoint = (offset: number) =>
      toPicture(tile, {
        x: anchor.x + boxes[index * VALUES_PER_BOX + offset]! / DETECTOR_INPUT_PX,
        y: anchor.y + boxes[index * VALUES_PER_BOX + offset + 1]! / DETECTOR_INPUT_PX,
      });
    return [{ crop: bodyCrop(keyPoint(4), keyPoint(6)), score }];
  });
  return onePerPerson(detections).slice(0, MAX_PEOPLE_PER_TILE);
}

export function onePerPerson(detections: Detection[]): Detection[] {
  const kept: Detection[] = [];
  for (const detection of detections.toSorted((a, b) => b.score - a.score)) {
    if (kept.every(({ crop }) => cropGap(crop, detection.crop) > SAME_PERSON_GAP)) kept.push(detection);
  }
  return kept;
}
