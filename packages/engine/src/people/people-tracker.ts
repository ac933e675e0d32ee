import type { Crop } from '../models/crop-image.ts';
import type { Frame } from '../video/frame.ts';
import { cropGap } from './body-crop.ts';
import { detectPeople, onePerPerson } from './detect-people.ts';
import { estimatePose, MIN_PRESENCE, showsPerson, type Pose, type PoseSettings } from './estimate-pose.ts';
import { bodyBox, changedShare } from './motion-map.ts';

/** One person's poses in time order, with gaps where they were lost. */
export type Track = Pose[];

interface Person {
  track: Track;
  /** The frame that the model last saw them in. */
  seenIn: Frame;
}

/** A ball or a lamp can pass the detector, so a new person must convince the pose model more than a known one. */
const MIN_NEW_CLARITY = 0.48;
const MAX_PEOPLE = 6;
const LOST_AFTER_SEC = 0.7;
const LOOK_BACK_SEC = 1.5;
const MIN_CROP_PX = 48;
/** In the units of `cropGap`. */
const GAPS = { misfit: 0.1, samePerson: 0.1, known: 0.15, jump: 0.45 };
const STILL_SHARE = 0.004;

/** Follows everyone it is shown through a sparse run of frames. */
export class PeopleTracker {
  readonly tracks: Track[] = [];
  private people: Person[] = [];
  private recent: Frame[] = [];
  private readonly settings: PoseSettings;

  constructor(settings: PoseSettings) {
    this.settings = settings;
  }

  get crops(): Crop[] {
    return this.people.map(({ track }) => track.at(-1)!.crop);
  }

  /** Whether anyone was seen in the latest frame. */
  get seesSomeone(): boolean {
    return this.people.some(({ track }) => track.at(-1)!.sec === this.recent.at(-1)!.sec);
  }

  /** Follows the known people into the next frame, and looks for new ones in the given tiles of it. */
  async advance(frame: Frame, tiles: Crop[]): Promise<void> {
    const [poses, detections] = await Promise.all([
      Promise.all(this.people.map((person) => this.follow(person, frame))),
      Promise.all(tiles.map((tile) => detectPeople(frame, tile))),
    ]);
    this.keepApart(poses);
    this.recent = [...this.recent.filter(({ sec }) => frame.sec - sec <= LOOK_BACK_SEC), frame];

    const unknown = onePerPerson(detections.flat()).filter(({ crop }) => !this.isKnown(crop, frame.sec));
    const found = await Promise.all(unknown.slice(0, MAX_PEOPLE).map(({ crop }) => this.fit(frame, crop)));
    for (const pose of found) {
      if (pose && pose.clarity >= MIN_NEW_CLARITY && !this.isKnown(pose.crop, frame.sec)) await this.admit(pose, frame);
    }
    this.people = this.people
      .filter(({ track }) => frame.sec - track.at(-1)!.sec <= LOST_AFTER_SEC)
      .sort((a, b) => b.track.at(-1)!.crop.side - a.track.at(-1)!.crop.side)
      .slice(0, MAX_PEOPLE);
  }

  private async follow(person: Person, frame: Frame): Promise<Pose | null> {
    const last = person.track.at(-1)!;
    if (changedShare(person.seenIn, frame, bodyBox(last.crop)) < STILL_SHARE) return { ...last, sec: frame.sec };
    const pose = await this.step(last, frame);
    if (pose) person.seenIn = frame;
    return pose;
  }

  private async step(last: Pose, frame: Frame): Promise<Pose | null> {
    const pose = await this.fit(frame, last.crop);
    return pose && cropGap(pose.crop, last.crop) < GAPS.jump ? pose : null;
  }

  /** The pose in a crop, taken again from a better crop if the first fitted badly. */
  private async fit(frame: Frame, crop: Crop): Promise<Pose | null> {
    let pose = await estimatePose(frame, crop, this.settings);
    if (pose.presence >= MIN_PRESENCE && cropGap(pose.crop, crop) > GAPS.misfit) {
      pose = await estimatePose(frame, pose.crop, this.settings);
    }
    return showsPerson(pose) && pose.crop.side >= MIN_CROP_PX ? pose : null;
  }

  /** When two tracks land on one body, it belongs to the track that moved less to get there. */
  private keepApart(poses: (Pose | null)[]): void {
    const moves = this.people
      .flatMap(({ track }, index) => {
        const pose = poses[index];
        return pose ? [{ track, pose, moved: cropGap(pose.crop, track.at(-1)!.crop) }] : [];
      })
      .sort((a, b) => a.moved - b.moved);
    for (const { track, pose } of moves) if (!this.isKnown(pose.crop, pose.sec, GAPS.samePerson)) track.push(pose);
  }

  private isKnown(crop: Crop, sec: number, gap = GAPS.known): boolean {
    return this.tracks.some((track) => {
      const pose = track.findLast((candidate) => candidate.sec <= sec);
      return pose?.sec === sec && cropGap(pose.crop, crop) < gap;
    });
  }

  /** Adds a person, traced back through the recent frames. One who was just lost nearby carries on their old track. */
  private async admit(pose: Pose, frame: Frame): Promise<void> {
    const lost = this.people.find(({ track }) => {
      const last = track.at(-1)!;
      return last.sec < frame.sec && cropGap(last.crop, pose.crop) < GAPS.jump;
    });
    const lostAtSec = lost?.track.at(-1)!.sec ?? -Infinity;
    const traced = [pose];
    for (const earlier of this.recent.filter(({ sec }) => sec > lostAtSec && sec < frame.sec).reverse()) {
      const before = await this.step(traced[0]!, earlier);
      if (!before || this.isKnown(before.crop, earlier.sec, GAPS.samePerson)) break;
      traced.unshift(before);
    }
    if (lost) {
      lost.track.push(...traced);
      lost.seenIn = frame;
    } else {
      this.tracks.push(traced);
      this.people.push({ track: traced, seenIn: frame });
    }
  }
}
