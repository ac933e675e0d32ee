import { router } from 'expo-router';
import { FlatList } from 'react-native';
import { HistoryRow } from '@/components/shop/history-row';
import { EmptyState, OfflineBanner, QueryState, Screen, useScrollProps } from '@/components/ui';
import { useCreditHistory } from '@/hooks/use-credits';
import { useOnline } from '@/hooks/use-online';

export default function CreditHistoryScreen() {
  const history = useCreditHistory();
  const online = useOnline();
  const scroll = useScrollProps({ onRefresh: history.refetch });

  return (
    <Screen title="Credit history" layout="fill">
      <FlatList
        {...scroll}
        data={history.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
        ListHeaderComponent={online ? null : <OfflineBanner message="This is the history as last loaded." />}
        ListFooterComponent={
          history.hasNextPage ? <QueryState compact query={{ ...history, refetch: history.fetchNextPage }} /> : null
        }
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
