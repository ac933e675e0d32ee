import { Button } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';

interface MoreButtonProps {
  label: string;
  query: { hasNextPage: boolean; isFetching: boolean; fetchNextPage(): unknown };
}

/** Busy during any fetch: asking for a page would cancel a reload, and with it the news that it brings. */
export function MoreButton({ label, query }: MoreButtonProps) {
  const online = useOnline();
  if (!query.hasNextPage || !online) return null;
  return <Button label={label} variant="link" compact busy={query.isFetching} onPress={() => query.fetchNextPage()} />;
}
