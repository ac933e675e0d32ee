import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import type { Network } from './training-device.ts';

export function seededDice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  let next = 0;
  const below = (limit: number) => rolls[next++ % rolls.length]! % limit;
  return { below, pick: <Item>(items: readonly Item[]) => items[below(items.length)]! };
}

/** Loses, repeats and holds up requests and replies. What it holds waits for the test, not for a timer. */
export function createBadNetwork(seed: number) {
  const dice = seededDice(seed);
  const held: (() => unknown)[] = [];
  let mended = false;
  const atServer = new Set<Promise<unknown>>();

  /** The notes of each write that has reached the server. */
  const deliveredNotes = new Set<string | null>();

  const hold = () => new Promise((resolve) => held.push(() => resolve(null)));
  const lose = () => Promise.reject(new Error('lost'));
  const behaviours: Record<string, Network> = {
    droppedRequest: lose,
    lostReply: (deliver) => deliver().then(lose),
    repeat: (deliver) => Promise.all([deliver(), deliver()]).then(([first]) => first),
    lateRepeat: (deliver) => (held.push(deliver), deliver()),
    arrivesAfterTimeout: (deliver) => (held.push(deliver), lose()),
    slowRequest: (deliver) => hold().then(deliver),
    slowReply: (deliver) => deliver().finally(hold),
  };
  /** How many writes and deletions met each fault. */
  const faults = Object.fromEntries(Object.keys(behaviours).map((name) => [name, 0]));

  const network: Network = (deliver, request) => {
    function deliverTracked() {
      if (request.method === 'put') deliveredNotes.add(JSON.parse(request.data).notes);
      const reply = deliver();
      const done = reply.finally(() => atServer.delete(done));
      atServer.add(done);
      return reply;
    }
    if (mended || dice.below(10) < 7) return deliverTracked();
    const fault = dice.pick(Object.keys(behaviours));
    if (request.method === 'put' || request.method === 'delete') faults[fault]!++;
    return behaviours[fault]!(deliverTracked, request);
  };

  /** Waits until every device has finished, or is stuck behind something held. */
  async function settle() {
    do await Promise.all(atServer).then(() => setImmediate());
    while (atServer.size > 0);
  }

  async function releaseOne() {
    held.splice(dice.below(held.length || 1), 1)[0]?.();
    await settle();
  }

  /** Ends the faults, and lets whatever was still on its way arrive. */
  async function mend() {
    mended = true;
    while (held.length > 0) await releaseOne();
  }

  return { network, faults, deliveredNotes, settle, releaseOne, mend };
}
