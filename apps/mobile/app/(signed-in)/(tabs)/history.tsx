import { localDateAt } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { NoShots } from '@/components/history/no-shots';
import { ProgressPanel } from '@/components/history/progress-panel';
import { RangeFilter, rangeOf, type RangeChoice } from '@/components/history/range-filter';
import { ShotCard } from '@/components/history/shot-card';
import { Banner, Button, EmptyState, OfflineBanner, QueryState, Screen, useScrollProps } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useHistoryWithin } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { refreshAnalyses } from '@/services/analyses/queries';
import { useUser } from '@/store/session';

const HOUR_MS = 3_600_000;

const Separator = () => <View style={styles.separator} />;

export default function HistoryScreen() {
  const today = localDateAt(useNow(HOUR_MS), useUser().timezone);
  const [dates, setDates] = useState<RangeChoice>(0);
  const range = rangeOf(dates, today);
  const { shots, query } = useHistoryWithin(range);
  // A list cannot tell which row an offset inside a `gap` belongs to, and then draws every row above it.
  const scroll = useScrollProps({ onRefresh: refreshAnalyses, gap: 0 });
  // While two shots are being chosen for Compare: the first of them, once it is chosen.
  const [choosing, setChoosing] = useState<{ first?: string } | null>(null);
  const scored = shots?.filter((shot) => shot.status === 'done');

  const press = useCallback(
    (id: string) => {
      if (!choosing) return router.push(`/result/${id}`);
      if (!choosing.first || choosing.first === id) return setChoosing(choosing.first ? {} : { first: id });
      router.push({ pathname: '/compare', params: { a: choosing.first, b: id } });
      setChoosing(null);
    },
    [choosing],
  );

  const isEmpty = dates === 0 && shots?.length === 0;
  const header = (
    <View style={styles.header}>
      <OfflineBanner message="These are the shots saved on this device." />
      {!isEmpty && (
        <ProgressPanel range={range} filter={<RangeFilter value={dates} today={today} onChange={setDates} />} />
      )}
      {!choosing && scored && scored.length > 1 && (
        <Button
          label="Compare two shots"
          icon="git-compare-outline"
          variant="outline"
          compact
          onPress={() => setChoosing({})}
        />
      )}
    </View>
  );
  const noneInRange = (
    <EmptyState
      icon="calendar-outline"
      title="No shots on these days"
      action={{ label: 'Show all time', onPress: () => setDates(0) }}
    />
  );

  return (
    <Screen title="History" layout="fill">
      {choosing && (
        <View style={styles.choosing}>
          <Banner
            icon="git-compare-outline"
            title={choosing.first ? 'Now choose the other shot' : 'Choose two shots to compare'}
            action={{ label: 'Cancel', onPress: () => setChoosing(null) }}
          />
        </View>
      )}
      <FlatList
        {...scroll}
        data={choosing ? scored : shots}
        keyExtractor={(shot) => shot.id}
        renderItem={({ item }) => (
          <ShotCard analysis={item} selected={choosing ? choosing.first === item.id : undefined} onPress={press} />
        )}
        ItemSeparatorComponent={Separator}
        windowSize={7}
        onEndReachedThreshold={3}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        ListHeaderComponent={header}
        ListEmptyComponent={!shots ? <QueryState query={query} /> : isEmpty ? <NoShots /> : noneInRange}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          query.hasNextPage ? <QueryState query={{ ...query, refetch: query.fetchNextPage }} compact /> : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  separator: { height: SPACE.md },
  footer: { paddingTop: SPACE.md },
  choosing: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
