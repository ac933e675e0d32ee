import { router } from 'expo-router';
import { HistoryRow } from '@/components/shop/history-row';
import { EmptyState, List, OfflineBanner, QueryState, Screen } from '@/components/ui';
import { useCreditHistory } from '@/hooks/use-credits';
import { useOnline } from '@/hooks/use-online';

export default function CreditHistoryScreen() {
  const history = useCreditHistory();
  const online = useOnline();

  return (
    <Screen title="Credit history" layout="fill">
      <List
        onRefresh={history.refetch}
        pages={history}
        data={history.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <HistoryRow entry={item} />}

        ListHeaderComponent={online ? null : <OfflineBanner message="This is the history as last loaded." />}

        ListEmptyComponent={
          history.data ? (
            <EmptyState
              icon="receipt-outline"
              title="Nothing here yet"
              message="Each purchase, analysis and refund will be listed here."
              action={{ label: 'Back to Shop', onPress: () => router.dismissTo('/shop') }}
            />
          ) : (
            <QueryState query={history} />
          )
        }
      />
    </Screen>
  );
}
