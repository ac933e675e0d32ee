import type { TrainingFields } from '@shot-analysis/core';
import { create } from 'zustand';
import type { LogEntry, LogView, TrainingLog } from '@/services/training/training-log';
import { notify, useNotice, type Notice } from './notice';

interface TrainingState {
  /** Null while nobody is signed in. */
  log: Promise<TrainingLog> | null;
  /** Null until the log has been read from the device. */
  view: LogView | null;
}

export const useTrainingLog = create<TrainingState>(() => ({ log: null, view: null }));

export const NOT_STORED_MESSAGE = 'This device could not store that. Free some space and try again.';

/** Syncs now: for pull to refresh, and when an analysis has just finished and may fill this week. Never rejects. */
export async function refreshTraining(): Promise<void> {
  await useTrainingLog.getState().log?.then((log) => log.sync(), console.warn);
}

/** Makes a change on the device, and sets off its sync without waiting for it. */
async function change<Result>(make: (log: TrainingLog) => Promise<Result>): Promise<Result> {
  const log = await useTrainingLog.getState().log;
  if (!log) throw new Error('The training log is closed.');
  const result = await make(log);
  void log.sync();
  return result;
}

export function saveTrainingEntry(id: string, fields: TrainingFields): Promise<void> {
  return change((log) => log.save(id, fields));
}

/** The deletions that the notice on screen offers to undo. */
let undoable: { notice: Notice; deletions: { id: string; undo: () => Promise<void> }[] } | null = null;

/** Deletes at once and offers Undo. One Undo covers a run of deletions, since a double tap also hits the next card. */
export function deleteTrainingEntry(entry: LogEntry): void {
  const reportFailure = () => notify({ message: NOT_STORED_MESSAGE, tone: 'error' });
  change((log) => log.remove(entry)).then((undo) => {
    const earlier = undoable?.notice === useNotice.getState().notice ? undoable.deletions : [];
    const deletions = [...earlier, { id: entry.id, undo }];
    const count = new Set(deletions.map(({ id }) => id)).size;
    const onPress = () => void change(() => Promise.all(deletions.map((it) => it.undo()))).catch(reportFailure);
    const notice = {
      message: count === 1 ? 'Entry deleted' : `${count} entries deleted`,
      action: { label: 'Undo', onPress },
    };
    undoable = { notice, deletions };
    notify(notice);
  }, reportFailure);
}
