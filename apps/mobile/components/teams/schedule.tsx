import type { Team, TeamEvent } from '@shot-analysis/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, DropDown, EmptyState, List, OfflineBanner, QueryState, type Option } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useSchedule, type SchedulePeriod } from '@/hooks/use-schedule';
import { EventCard } from './event-card';
import { EventSheet } from './event-sheet';
import { MoreButton } from './more-button';

const PERIODS: Option<SchedulePeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const CLOCK_TICK_MS = 5000;

export function Schedule({ team }: { team: Team }) {
  const online = useOnline();
  const [period, setPeriod] = useState<SchedulePeriod>('upcoming');
  const [editing, setEditing] = useState<TeamEvent | 'new' | null>(null);
  const schedule = useSchedule(team.id, period);
  const isCoach = team.role === 'coach';

  const lastTick = useNow(CLOCK_TICK_MS).getTime();
  const fetched = schedule.data?.pages[0];
  const serverNow = new Date(fetched ? Math.max(lastTick + fetched.serverAheadMs, Date.parse(fetched.now)) : lastTick);

  return (
    <>
      <List
        onRefresh={schedule.refetch}
        data={schedule.data?.pages.flatMap(({ items }) => items)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EventCard event={item} now={serverNow} onEdit={isCoach ? () => setEditing(item) : undefined} />
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner message="Answers and changes need a connection." />
            <View style={styles.tools}>
              <DropDown label="Events" options={PERIODS} value={period} onChange={setPeriod} />
              {isCoach && (
                <Button label="New event" icon="add" compact disabled={!online} onPress={() => setEditing('new')} />
              )}
            </View>
          </>
        }
        ListEmptyComponent={
          schedule.data ? (
            <EmptyState
              icon="calendar-outline"
              title={`No ${period} events`}
              message={
                isCoach ? 'Tap New event to add a practice or a game.' : 'Your coach adds practices and games here.'
              }
            />
          ) : (
            <QueryState query={schedule} />
          )
        }
        ListFooterComponent={<MoreButton label="Show more events" query={schedule} />}
      />
      {editing && (
        <EventSheet
          teamId={team.id}
          event={editing === 'new' ? undefined : editing}
          onSaved={setPeriod}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.sm },
});
