import { localDateAt } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoShots } from '@/components/history/no-shots';
import { ProgressPanel } from '@/components/history/progress-panel';
import { RangeFilter, rangeOf, type RangeChoice } from '@/components/history/range-filter';
import { ShotCard } from '@/components/history/shot-card';
import { Banner, Button, EmptyState, List, OfflineBanner, QueryState, Screen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useHistoryWithin } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { refreshAnalyses } from '@/services/analyses/queries';
import { useUser } from '@/store/session';

const HOUR_MS = 3_600_000;

export default function HistoryScreen() {
  const today = localDateAt(useNow(HOUR_MS), useUser().timezone);
  const [dates, setDates] = useState<RangeChoice>(0);
  const range = rangeOf(dates, today);
  const { shots, query } = useHistoryWithin(range);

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
    <>
      <OfflineBanner message="These are the shots saved on this device." />
      {!isEmpty && (
        // Out of the way while shots are chosen, and still mounted, so that it keeps what it plots.
        <View style={choosing && styles.hidden}>
          <ProgressPanel range={range} filter={<RangeFilter value={dates} today={today} onChange={setDates} />} />
        </View>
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
    </>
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
      <List
        onRefresh={refreshAnalyses}
        pages={query}
        data={choosing ? scored : shots}
        keyExtractor={(shot) => shot.id}
        renderItem={({ item }) => (
          <ShotCard analysis={item} selected={choosing ? choosing.first === item.id : undefined} onPress={press} />
        )}

        ListHeaderComponent={header}
        ListEmptyComponent={!shots ? <QueryState query={query} /> : isEmpty ? <NoShots /> : noneInRange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choosing: { paddingHorizontal: SPACE.md },
  hidden: { display: 'none' },
});
