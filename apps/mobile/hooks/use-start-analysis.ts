import { analysesLeft } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useCredits } from '@/hooks/use-credits';
import { useOnline } from '@/hooks/use-online';
import { useDraft } from '@/store/analysis-draft';

/** Shop says "No analyses left", and comes back to New analysis after a purchase. */
export function goToShopForCredit(): void {
  if (router.canDismiss()) router.dismissTo('/shop?blocked=1');
  else router.navigate('/shop?blocked=1');
}

/** What a "New analysis" button does. `replace` takes the place of the current screen. */
export function useStartAnalysis({ replace = false } = {}): () => Promise<void> {
  const credits = useCredits();
  const online = useOnline();

  return async () => {
    const isBlocked = (known = credits.data) => !known || analysesLeft(known) === 0;
    // A coach may have handed out analyses, or a new week begun, since the count was read.
    const latest = isBlocked() && online ? (await credits.refetch({ cancelRefetch: false })).data : credits.data;
    if (online && latest && isBlocked(latest) && !useDraft.getState().progress) goToShopForCredit();
    else if (replace) router.replace('/new-analysis');
    else router.navigate('/new-analysis');
  };
}
