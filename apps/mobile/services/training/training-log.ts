import type { AnalysisDay, TrainingFields } from '@shot-analysis/core';
import { v5 } from 'uuid';
import { messageOf } from '../api/errors';
import { openLogCopy, type Entry } from './log-copy';
import { openLogSync, type SyncParts } from './log-sync';
import { isWrite, openOutbox, type Change } from './outbox';

export interface LogEntry extends Entry {
  /** The server does not have this version yet. */
  pending?: boolean;
  /** Why the server turned this version down. */
  refusal?: string;
}

export interface LogView {
  /** The server's log with this device's changes laid over it, in no order. */
  entries: LogEntry[];
  analysisDays: AnalysisDay[];
  /** False until this device has fetched the log once. */
  downloaded: boolean;
  pendingWrites: number;
  pendingDeletions: number;
  /** Why the last sync fell short. */
  syncFailure: string | null;
}

interface TrainingLogOptions extends Pick<SyncParts, 'request' | 'storage' | 'now'> {
  newId: () => string;
  timeZone: () => string;
  onChange: (view: LogView) => void;
}

export type TrainingLog = Awaited<ReturnType<typeof openTrainingLog>>;

/** One user's training log on one device. Nothing in this folder imports React Native, so it also runs under Node. */
export async function openTrainingLog({ request, storage, now, newId, timeZone, onChange }: TrainingLogOptions) {
  const [copy, outbox] = await Promise.all([openLogCopy(storage), openOutbox(storage)]);
  const server = await openLogSync({ request, storage, copy, outbox, now, onProgress: publish });
  let syncFailure: string | null = null;
  let lastRound = Promise.resolve();
  let waitingRound: Promise<void> | null = null;

  function view(): LogView {
    const changes = outbox.byEntry();
    const entries: LogEntry[] = [...copy.entries.values()].filter(({ id }) => !changes.has(id));
    const writes = [...changes.values()].map(([change]) => change).filter(isWrite);
    for (const write of writes) entries.push({ ...write.entry, pending: true, refusal: server.refusalOf(write) });
    return {
      entries,
      analysisDays: server.facts()?.analysisDays ?? [],
      downloaded: server.facts() !== null,
      pendingWrites: writes.length,
      pendingDeletions: changes.size - writes.length,
      syncFailure,
    };
  }

  function publish(): void {
    onChange(view());
  }

  async function queue(change: Change): Promise<void> {
    await outbox.add(change).catch(async () => {
      await copy.evict();
      await outbox.add(change);
    });
    publish();
  }

  /** Creates or edits an entry. Resolves once the change is on the device's disk; it does not touch the network. */
  async function save(id: string, { type, minutes, date, notes }: TrainingFields): Promise<void> {
    const replaced = outbox.byEntry().get(id)?.filter(isWrite) ?? [];
    const known = [copy.entries.get(id), ...replaced.map((write) => write.entry)].filter((it) => it !== undefined);
    // By the server's clock, and after every version that this device has seen, whatever its own clock says.
    const serverNow = now() + (server.facts()?.clockOffsetMs ?? 0);
    const editedAt = new Date(Math.max(serverNow, ...known.map((it) => Date.parse(it.editedAt) + 1))).toISOString();
    const entry = { id, type, minutes, date, notes, createdAt: known[0]?.createdAt ?? editedAt, editedAt };
    await queue({ key: newId(), id, entry, timezone: timeZone() });
    await outbox.remove(replaced);
  }

  return {
    view,
    save,

    /** Deletes an entry, and gives the function that undoes that. */
    async remove(entry: Entry): Promise<() => Promise<void>> {
      const deletion = { key: newId(), id: entry.id, askedAt: now() };
      await queue(deletion);
      return async () => {
        // The server never takes a deletion back, so one that may have left is undone under a new id. That id follows
        // from the old one, so that two devices which undo the same deletion make one entry.
        if (!server.canCallBack(deletion)) return save(v5(`undo:${entry.id}`, v5.URL), entry);
        await outbox.remove([deletion]);
        publish();
      };
    },

    /** Resolves when a round that began after this call has ended. A failure shows in the view; it never rejects. */
    sync(): Promise<void> {
      waitingRound ??= lastRound = lastRound.then(async () => {
        waitingRound = null;
        syncFailure = await server.round().then(() => null, messageOf);
        publish();
      });
      return waitingRound;
    },
  };
}
