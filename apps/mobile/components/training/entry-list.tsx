import { formatMinutes, type LocalDate } from '@shot-analysis/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, List, Section, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Training } from '@/hooks/use-training';
import { deleteTrainingEntry, refreshTraining } from '@/store/training-log';
import { editTrainingEntry } from '@/store/training-sheet';
import { newestFirst, rowsByWeek, type WeekHeading } from '@/utils/training-weeks';
import { totalOf, totalsByType, weekLabel } from '@/utils/training-words';
import { EntryCard } from './entry-card';
import { MinutesChart } from './minutes-chart';
import { SyncBanner } from './sync-banner';

const PAGE_SIZE = 40;

export function EntryList({ training: { view, streak, today } }: { training: Training }) {
  const [shown, setShown] = useState(PAGE_SIZE);
  const sorted = useMemo(() => newestFirst(view.entries), [view.entries]);
  const rows = useMemo(() => rowsByWeek(sorted, shown), [sorted, shown]);

  return (
    <List
      onRefresh={refreshTraining}
      // The screen's footer already clears the home bar.
      contentContainerStyle={styles.content}
      data={rows}
      keyExtractor={(row) => ('id' in row ? row.id : row.weekStart)}
      renderItem={({ item }) =>
        'id' in item ? (
          <EntryCard entry={item} today={today} onEdit={editTrainingEntry} onDelete={deleteTrainingEntry} />
        ) : (
          <WeekTotals week={item} today={today} />
        )
      }
      onEndReached={() => shown < sorted.length && setShown(shown + PAGE_SIZE)}
      ListHeaderComponent={
        <>
          <SyncBanner view={view} />
          {sorted.length > 0 && <MinutesChart weeks={streak.weeks} today={today} />}
        </>
      }
      ListEmptyComponent={
        view.downloaded ? (
          <EmptyState
            icon="basketball-outline"
            title="No training logged yet"
            message="Your first session fills this week."
          />
        ) : (
          <EmptyState
            icon="cloud-download-outline"
            title="Not on this device yet"
            message="Earlier entries show once your log has synced."
          />
        )
      }
    />
  );
}

function WeekTotals({ week: { weekStart, minutes }, today }: { week: WeekHeading; today: LocalDate }) {
  return (
    <View style={styles.week}>
      <Section flush title={weekLabel(weekStart, today)} aside={formatMinutes(totalOf(minutes))} />
      <Text variant="detail" tone="muted">
        {totalsByType(minutes).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.md },

  week: { gap: SPACE.xs, marginTop: SPACE.md },
});
