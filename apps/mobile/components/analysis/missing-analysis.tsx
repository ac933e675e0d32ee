import { router } from 'expo-router';
import { EmptyState, QueryState, Skeleton } from '@/components/ui';
import type { useAnalysis } from '@/hooks/use-analysis';

/** What stands in for an analysis that is loading, failed to load, is not saved here, or is gone. */
export function MissingAnalysis({ analysis, query, isReadingSaved }: ReturnType<typeof useAnalysis>) {
  const skeleton = <Skeleton count={2} height={240} />;
  if (analysis === undefined) return isReadingSaved ? skeleton : <QueryState query={query} skeleton={skeleton} />;
  return (
    <EmptyState
      icon="search-outline"
      title="No result here"
      message="This analysis was deleted, or has no scores."
      action={{ label: 'Open History', onPress: () => router.dismissTo('/history') }}
    />
  );
}
