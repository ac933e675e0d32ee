import { mean, median } from '../body/signal.ts';
import type { QuarterTurns } from '../video/read-frames.ts';
import type { Track } from './people-tracker.ts';

export function turnsToUpright(track: Track): QuarterTurns {
  const across = mean(track.map(({ crop }) => Math.sin(crop.turn)));
  const up = mean(track.map(({ crop }) => Math.cos(crop.turn)));
  return (-Math.round(Math.atan2(across, up) / (Math.PI / 2)) & 3) as QuarterTurns;
}

const clarityOf = (track: Track) => median(track.map(({ clarity }) => clarity));

/**
 * The model can settle on a small player upside down or sideways, and that phantom's legs pass for raised arms. Where
 * someone upright shows more clearly, the picture is the right way up and a turned figure is no shooter.
 */
export function withoutTurnedPhantoms(people: Track[]): Track[] {
  const clearestUpright = Math.max(...people.filter((track) => turnsToUpright(track) === 0).map(clarityOf));
  return people.filter((track) => turnsToUpright(track) === 0 || clarityOf(track) > clearestUpright);
}
