import { addDays, type LocalDate } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, IconButton, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Training } from '@/hooks/use-training';
import { editTrainingEntry, openTrainingSheet } from '@/store/training-sheet';
import { newestFirst } from '@/utils/training-weeks';
import { dayLabel, totalsByType, weekLabel } from '@/utils/training-words';
import { countOf } from '@/utils/words';
import { EntryCard } from './entry-card';

const MOST_ENTRIES_SHOWN = 20;

interface WeekSheetProps {
  training: Training;
  weekStart: LocalDate;
  /** Moves to another week, or closes the sheet with null. */
  onChange: (weekStart: LocalDate | null) => void;
}

/** What filled one week of the streak. */
export function WeekSheet({ training: { view, streak, today }, weekStart, onChange }: WeekSheetProps) {
  const sunday = addDays(weekStart, 6);
  const isInWeek = ({ date }: { date: LocalDate }) => date >= weekStart && date <= sunday;
  const entries = newestFirst(view.entries.filter(isInWeek));
  const analysisDays = view.analysisDays.filter(isInWeek).reverse();
  const index = streak.weeks.findIndex((week) => week.weekStart === weekStart);
  const [earlier, week, later] = [-1, 0, 1].map((step) => streak.weeks[index + step]);

  function leaveFor(openOtherSheet: () => void) {
    onChange(null);
    openOtherSheet();
  }

  const empty = later ? 'Trained that week? You can still add it.' : 'One session or one analysis fills this week.';
  const totals = week ? totalsByType(week.minutes).join(' · ') : '';
  return (
    <Sheet
      title={weekLabel(weekStart, today)}
      onClose={() => onChange(null)}
      footer={
        <View style={styles.footer}>
          <IconButton
            icon="chevron-back"
            label="Earlier week"
            disabled={!earlier}
            onPress={() => earlier && onChange(earlier.weekStart)}
          />
          <Button
            label="Add a session"
            variant="outline"
            onPress={() => leaveFor(() => openTrainingSheet({ date: later ? sunday : today }))}
            style={styles.add}
          />
          <IconButton
            icon="chevron-forward"
            label="Later week"
            disabled={!later}
            onPress={() => later && onChange(later.weekStart)}
          />
        </View>
      }
    >
      <Text tone="muted" center>
        {week?.filled ? totals || 'Filled by your shot analyses' : empty}
      </Text>
      {week?.filled && (
        <View style={styles.list}>
          {analysisDays.map(({ date, analyses }) => (
            <Banner
              key={date}
              icon="videocam-outline"
              title={countOf(analyses, 'shot analysis', 'shot analyses')}
              message={dayLabel(date, today)}
            />
          ))}
          {entries.slice(0, MOST_ENTRIES_SHOWN).map((entry) => (
            <EntryCard
              key={entry.id}
              entry={entry}
              today={today}
              onEdit={() => leaveFor(() => editTrainingEntry(entry))}
            />
          ))}
          {entries.length > MOST_ENTRIES_SHOWN && (
            <Text tone="muted" center>
              And {entries.length - MOST_ENTRIES_SHOWN} more in your training log.
            </Text>
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  add: { flex: 1 },
});
