import type { TrainingChanges, TrainingEntry, TrainingType } from '@shot-analysis/core';
import { readJson, type LogStorage } from './log-storage';

export type Entry = Omit<TrainingEntry, 'userId'>;

type Row = [
  id: string,
  type: TrainingType,
  minutes: number,
  date: string,
  notes: string | null,
  createdAt: string,
  editedAt: string,
];

/** Each shard says how far it is complete, so a kill or another tab between two writes leaves nothing inconsistent. */
interface StoredShard {
  revision: number;
  rows: Row[];
}

/** An entry's shard is the last digit of its id. */
const SHARDS = [...'0123456789abcdef'];
/** Far below Android's 2 MB row, and in all under half of a browser's quota. */
const MAX_SHARD_LENGTH = 150_000;

const shardOf = (id: string) => id.slice(-1);
const keyOf = (shard: string) => `training/copy/${shard}`;

/** The log as the server last gave it. Only a cache: what is missing or behind is fetched again. */
export async function openLogCopy(storage: LogStorage) {
  const entries = new Map<string, Entry>();
  const stored = await Promise.all(SHARDS.map((shard) => readJson<StoredShard>(storage, keyOf(shard))));
  const unsaved = new Set(SHARDS.filter((_, index) => !stored[index]?.revision));
  let revision = Math.min(...stored.map((shard) => shard?.revision ?? 0));
  for (const [id, type, minutes, date, notes, createdAt, editedAt] of stored.flatMap((shard) => shard?.rows ?? [])) {
    entries.set(id, { id, type, minutes, date, notes, createdAt, editedAt });
  }

  function put({ id, type, minutes, date, notes, createdAt, editedAt }: Entry): void {
    const entry = { id, type, minutes, date, notes, createdAt, editedAt };
    const known = entries.get(id);
    if (known && JSON.stringify(known) === JSON.stringify(entry)) return;
    entries.set(id, entry);
    unsaved.add(shardOf(id));
  }

  function remove(id: string): void {
    if (entries.delete(id)) unsaved.add(shardOf(id));
  }

  return {
    entries: entries as ReadonlyMap<string, Entry>,
    revision: () => revision,
    put,
    remove,

    apply(changes: TrainingChanges): void {
      changes.entries.forEach(put);
      changes.deletedIds.forEach(remove);
      revision = changes.revision;
    },

    /** Never fails: a shard that found no room is tried again next time. */
    async save(): Promise<void> {
      for (const shard of [...unsaved]) {
        const members = [...entries.values()].filter((entry) => shardOf(entry.id) === shard);
        unsaved.delete(shard);
        await storage.setItem(keyOf(shard), shardText(members, revision)).catch(() => unsaved.add(shard));
      }
    },

    /** Gives up the stored copy to make room for something that the server does not have. */
    async evict(): Promise<void> {
      for (const shard of SHARDS) {
        await storage.removeItem(keyOf(shard));
        unsaved.add(shard);
      }
    },
  };
}

/** A shard over its budget keeps its newest entries, and revision 0 has the rest fetched at the next start. */
function shardText(members: Entry[], revision: number): string {
  const rows = members.map((it): Row => [it.id, it.type, it.minutes, it.date, it.notes, it.createdAt, it.editedAt]);
  const whole = JSON.stringify({ revision, rows } satisfies StoredShard);
  if (whole.length <= MAX_SHARD_LENGTH) return whole;

  let room = MAX_SHARD_LENGTH;
  const newest = rows
    .sort((a, b) => (a[3] < b[3] ? 1 : -1))
    .filter((row) => (room -= JSON.stringify(row).length + 1) > 0);
  return JSON.stringify({ revision: 0, rows: newest } satisfies StoredShard);
}
