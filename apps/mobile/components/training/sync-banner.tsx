import { Banner, OfflineBanner } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import type { LogView } from '@/services/training/training-log';
import { refreshTraining } from '@/store/training-log';
import { editTrainingEntry } from '@/store/training-sheet';
import { countOf } from '@/utils/words';

/** Says what keeps the log from the server. Draws nothing while all is well. */
export function SyncBanner({ view }: { view: LogView }) {
  const online = useOnline();
  const refused = view.entries.find((entry) => entry.refusal);
  const waiting = [
    view.pendingWrites > 0 && countOf(view.pendingWrites, 'entry', 'entries'),
    view.pendingDeletions > 0 && countOf(view.pendingDeletions, 'deletion'),
  ].filter(Boolean);
  const reassurance =
    waiting.length > 0
      ? `${waiting.join(' and ')} saved on this device will sync later.`
      : 'You can still log training. It syncs later.';

  if (!online) return <OfflineBanner message={reassurance} />;
  if (refused) {
    const action = { label: 'Fix', onPress: () => editTrainingEntry(refused) };
    return <Banner icon="alert-circle-outline" tone="red" title="An entry was not accepted" action={action} />;
  }
  if (!view.syncFailure) return null;
  const action = { label: 'Try again', onPress: refreshTraining };
  return <Banner icon="sync-outline" tone="amber" title="Not synced yet" message={reassurance} action={action} />;
}
