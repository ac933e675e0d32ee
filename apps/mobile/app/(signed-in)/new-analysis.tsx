import { ChooseClip } from '@/components/analysis/choose-clip';
import { ConfirmClip } from '@/components/analysis/confirm-clip';
import { Screen, Skeleton } from '@/components/ui';
import { useDraft } from '@/store/analysis-draft';

export default function NewAnalysisScreen() {
  const draft = useDraft((state) => state.draft);
  // Between a draft's end and the move to its result, the first step must not flash up.
  const isSettled = useDraft((state) => state.loaded && !state.progress);

  if (draft) return <ConfirmClip draft={draft} />;
  if (isSettled) return <ChooseClip />;
  return (
    <Screen title="New analysis">
      <Skeleton count={2} height={160} />
    </Screen>
  );
}
