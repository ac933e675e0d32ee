import type { TrainingFields } from '@shot-analysis/core';
import { create } from 'zustand';
import type { LogEntry, LogView, TrainingLog } from '@/services/training/training-log';
import { notify } from './notice';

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

/** Deletes at once and offers Undo. */
export function deleteTrainingEntry(entry: LogEntry): void {
  const reportFailure = () => notify({ message: NOT_STORED_MESSAGE, tone: 'error' });
  change((log) => log.remove(entry)).then((undo) => {
    const onPress = () => void change(undo).catch(reportFailure);
    notify({ message: 'Entry deleted', action: { label: 'Undo', onPress } });
  }, reportFailure);
}
