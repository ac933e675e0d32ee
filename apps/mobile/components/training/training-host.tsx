import { useTrainingSync } from '@/hooks/use-training-sync';
import { useTrainingSheet } from '@/store/training-sheet';
import { EntrySheet } from './entry-sheet';

/** Runs the offline queue, and draws the sheet over whichever screen opened it. */
export function TrainingHost() {
  useTrainingSync();
  const draft = useTrainingSheet((state) => state.draft);
  return draft && <EntrySheet key={draft.id} draft={draft} />;
}
