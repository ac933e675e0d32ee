import { trainingChangesSchema, trainingEntrySchema, type AnalysisDay } from '@shot-analysis/core';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import type { openLogCopy } from './log-copy';
import { readJson, type LogStorage } from './log-storage';
import { isWrite, type Change, type openOutbox, type Write } from './outbox';

export interface SyncParts {
  request: ApiClient['request'];
  storage: LogStorage;
  copy: Awaited<ReturnType<typeof openLogCopy>>;
  outbox: Awaited<ReturnType<typeof openOutbox>>;
  now: () => number;
  onProgress: () => void;
}

interface ServerFacts {
  analysisDays: AnalysisDay[];
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs: number;
}

const FACTS_KEY = 'training/server';
/** A little longer than Undo stays on screen. */
const DELETION_HOLD_MS = 8500;
/** A refusal can pass by itself, as when a fast clock has dated an entry tomorrow. */
const REFUSAL_REST_MS = 60_000;

const isWithin = (spanMs: number, since: number, now: number) => now >= since && now < since + spanMs;

function isHeld(change: Change, now: number): boolean {
  return !isWrite(change) && isWithin(DELETION_HOLD_MS, change.askedAt, now);
}

/** One device's side of the conversation with the server. Its requests go one at a time, so no reply overtakes another. */
export async function openLogSync({ request, storage, copy, outbox, now, onProgress }: SyncParts) {
  let facts = await readJson<ServerFacts>(storage, FACTS_KEY);
  const refusals = new Map<string, { message: string; at: number }>();
  /** The keys of deletions that are past calling back. */
  const released = new Set<string>();

  /** Gives the server's time. */
  async function pull(): Promise<string> {
    for (;;) {
      const askedAt = now();
      const reply = await request({ url: '/training-entries/changes', params: { after: copy.revision() } });
      const changes = trainingChangesSchema.parse(reply);
      copy.apply(changes);
      if (changes.hasMore) continue;

      // The server read its clock at some point between asking and now. A slow reply then spoils no good estimate.
      const serverMs = Date.parse(changes.serverTime);
      const clockOffsetMs = Math.max(serverMs - now(), Math.min(facts?.clockOffsetMs ?? 0, serverMs - askedAt));
      facts = { analysisDays: changes.analysisDays, clockOffsetMs };
      return changes.serverTime;
    }
  }

  async function sendWrite(write: Write, serverTime: string): Promise<void> {
    let { entry } = write;
    // The device's clock has jumped ahead. Settled once and kept, the time is the same in every repeat.
    if (Date.parse(entry.editedAt) > Date.parse(serverTime)) {
      entry = { ...entry, editedAt: serverTime };
      await outbox.update({ ...write, entry });
    }
    const { id, createdAt: _, ...fields } = entry;
    const data = { ...fields, timezone: write.timezone };
    try {
      copy.put(trainingEntrySchema.parse(await request({ method: 'PUT', url: `/training-entries/${id}`, data })));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'entry_deleted')) throw error;
      copy.remove(id);
    }
  }

  async function send(change: Change, overridden: Change[], serverTime: string): Promise<void> {
    // These go first: left behind by a kill, one would take the place of the change that overrode it.
    await outbox.remove(overridden);
    if (isWrite(change)) {
      await sendWrite(change, serverTime);
    } else {
      await request({ method: 'DELETE', url: `/training-entries/${change.id}` });
      copy.remove(change.id);
    }
    await copy.save();
    await outbox.remove([change]);
  }

  function isDue(change: Change, at: number): boolean {
    const refusal = refusals.get(change.key);
    return !isHeld(change, at) && !(refusal && isWithin(REFUSAL_REST_MS, refusal.at, at));
  }

  /** Fetches what is new, then sends what is due. Throws when something has to be tried again. */
  async function round(): Promise<void> {
    const startedAt = now();
    // A change made during the fetch waits for the next round: against this one's server time it would seem future.
    const earlier = new Set([...outbox.byEntry().values()].map(([change]) => change.key));
    const serverTime = await pull().finally(outbox.reload);
    const due = [...outbox.byEntry().values()].filter(([it]) => earlier.has(it.key) && isDue(it, startedAt));
    for (const [change] of due) if (!isWrite(change)) released.add(change.key);
    onProgress();
    await copy.save();
    await storage.setItem(FACTS_KEY, JSON.stringify(facts)).catch(() => {});

    let serverFault: ApiError | undefined;
    for (const [change, ...overridden] of due) {
      try {
        await send(change, overridden, serverTime);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // What the server refuses or fails on is one entry's trouble, and the others go on.
        if (!error.temporary) refusals.set(change.key, { message: error.message, at: now() });
        else if (error.status >= 500) serverFault = error;
        else throw error;
      }
      onProgress();
    }
    if (serverFault) throw serverFault;
  }

  return {
    round,
    /** Null until this device has fetched the whole log once. */
    facts: () => facts,
    refusalOf: (change: Change) => refusals.get(change.key)?.message,
    canCallBack: (change: Change) => isHeld(change, now()) && !released.has(change.key),
  };
}
