import type { Entry } from './log-copy';
import { readJson, type LogStorage } from './log-storage';

export interface Write {
  key: string;
  id: string;
  entry: Entry;
  timezone: string;
}

interface Deletion {
  key: string;
  id: string;
  /** On the device's clock. The deletion is held back for a moment from here, so that Undo can cancel it. */
  askedAt: number;
}

export type Change = Write | Deletion;

export const isWrite = (change: Change): change is Write => 'entry' in change;

export const OUTBOX_PREFIX = 'training/outbox/';

/** Deletions first, then the latest edit. */
function byPrecedence(a: Change, b: Change): number {
  if (isWrite(a) && isWrite(b)) return Date.parse(b.entry.editedAt) - Date.parse(a.entry.editedAt);
  return Number(isWrite(a)) - Number(isWrite(b));
}

/**
 * The changes that the server has not confirmed. Each has a storage key of its own, so two browser tabs never write
 * over each other, and each is on disk before it is shown or sent.
 */
export async function openOutbox(storage: LogStorage) {
  let changes = new Map<string, Change>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** One step at a time, or a reload could miss a change that is being added. */
  function inTurn(step: () => Promise<void>): Promise<void> {
    const turn = lastTurn.then(step);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function store(change: Change): Promise<void> {
    await storage.setItem(OUTBOX_PREFIX + change.key, JSON.stringify(change));
    changes.set(change.key, change);
  }

  const reload = () =>
    inTurn(async () => {
      const keys = await storage.listKeys(OUTBOX_PREFIX);
      const stored = await Promise.all(keys.map((key) => readJson<Change>(storage, key)));
      changes = new Map(stored.filter((change) => change !== null).map((change) => [change.key, change]));
    });
  await reload();

  return {
    /** Takes in what other tabs have added and sent. */
    reload,
    add: (change: Change) => inTurn(() => store(change)),
    /** Does nothing once the change has been removed. */
    update: (change: Change) => inTurn(async () => (changes.has(change.key) ? store(change) : undefined)),

    remove: (done: Change[]) =>
      inTurn(async () => {
        for (const { key } of done) {
          await storage.removeItem(OUTBOX_PREFIX + key);
          changes.delete(key);
        }
      }),

    /** For each entry, the change that counts and then those that it overrides. */
    byEntry(): Map<string, [Change, ...Change[]]> {
      const groups = new Map<string, [Change, ...Change[]]>();
      for (const change of [...changes.values()].sort(byPrecedence)) {
        groups.set(change.id, [...(groups.get(change.id) ?? []), change]);
      }
      return groups;
    },
  };
}
