import type { TrainingFields } from '@shot-analysis/core';
import { create } from 'zustand';
import type { LogEntry } from '@/services/training/training-log';
import { newId } from '@/utils/new-id';

export interface TrainingDraft {
  /** Chosen when the sheet opens, so that a double tap on Save makes one entry. */
  id: string;
  preset: Partial<TrainingFields>;
  /** The entry that is being edited, if it is not a new one. */
  entry?: LogEntry;
}

export const useTrainingSheet = create<{ draft: TrainingDraft | null }>(() => ({ draft: null }));

/** Opens the sheet on a new entry, from any signed-in screen. */
export function openTrainingSheet(preset: Partial<TrainingFields> = {}): void {
  useTrainingSheet.setState({ draft: { id: newId(), preset } });
}

export function editTrainingEntry(entry: LogEntry): void {
  const { id, type, minutes, date, notes } = entry;
  useTrainingSheet.setState({ draft: { id, preset: { type, minutes, date, notes }, entry } });
}

export function closeTrainingSheet(): void {
  useTrainingSheet.setState({ draft: null });
}
