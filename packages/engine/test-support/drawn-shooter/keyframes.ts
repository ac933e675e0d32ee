import type { Vector } from './vector.ts';

export type Key<Value> = readonly [sec: number, value: Value, speed?: Value];

/** A smooth curve through the keys that rests at both ends and, unless a key sets its speed, never overshoots. */
export function curve(keys: Key<number>[]): (sec: number) => number {
  const slope = (from: number) => (keys[from + 1]![1] - keys[from]![1]) / (keys[from + 1]![0] - keys[from]![0]);
  const speeds = keys.map(([, , speed], index) => {
    if (speed !== undefined) return speed;
    if (index === 0 || index === keys.length - 1) return 0;
    const [before, after] = [slope(index - 1), slope(index)];
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
  return (sec) => {
    const next = keys.findIndex(([at]) => at > sec);
    if (next <= 0) return keys.at(next)![1];
    const [[start, from], [end, to]] = [keys[next - 1]!, keys[next]!];
    const u = (sec - start) / (end - start);
    const bulge = (end - start) * u * (1 - u) * ((1 - u) * speeds[next - 1]! - u * speeds[next]!);
    return from + (to - from) * u * u * (3 - 2 * u) + bulge;
  };
}

export function path(keys: Key<Vector>[]): (sec: number) => Vector {
  const axis = (index: 0 | 1 | 2) => curve(keys.map(([sec, value, speed]) => [sec, value[index], speed?.[index]]));
  const [x, y, z] = [axis(0), axis(1), axis(2)];
  return (sec) => [x(sec), y(sec), z(sec)];
}

/** Eases from 0 at `start` to 1 at `end`. */
export function ramp(sec: number, start: number, end: number): number {
  const u = Math.min(1, Math.max(0, (sec - start) / (end - start)));
  return u * u * (3 - 2 * u);
}
