import type { LocalDate } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Section, Skeleton, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTraining, type Training } from '@/hooks/use-training';
import { encouragement } from '@/utils/training-words';
import { countOf } from '@/utils/words';
import { StreakStrip } from './streak-strip';
import { WeekSheet } from './week-sheet';

/** Home's streak: the count, the last 12 weeks, and the way to the log. */
export function StreakSection() {
  const training = useTraining();
  const longest = training?.streak.longest;
  return (
    <Section title="Weekly streak" aside={longest ? `Longest: ${countOf(longest, 'week')}` : undefined}>
      {training ? <StreakBody training={training} /> : <Skeleton count={1} height={BODY_HEIGHT} />}
    </Section>
  );
}

function StreakBody({ training }: { training: Training }) {
  const { streak, view, today } = training;
  const [openWeek, setOpenWeek] = useState<LocalDate | null>(null);
  const needsFixing = view.entries.some((entry) => entry.refusal);
  const pending = view.pendingWrites + view.pendingDeletions;
  const status = needsFixing ? 'Needs fixing' : pending > 0 ? `${pending} pending` : null;

  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={`Current streak: ${countOf(streak.current, 'week')}. ${encouragement(streak)}`}
        style={styles.row}
      >
        <Text variant="hero">{streak.current}</Text>
        <View style={styles.grow}>
          <Text weight="medium">{streak.current === 1 ? 'week' : 'weeks'} in a row</Text>
          <Text variant="detail" tone="muted">
            {view.downloaded ? encouragement(streak) : 'Earlier weeks show once your log has synced.'}
          </Text>
        </View>
      </View>
      <StreakStrip weeks={streak.weeks} today={today} onPressWeek={setOpenWeek} />
      <Touchable onPress={() => router.push('/training')} style={[styles.row, styles.link]}>
        <Text variant="row" style={styles.grow}>
          Training log
        </Text>
        {status && <Badge label={status} tone={needsFixing ? 'red' : 'amber'} />}
        <Icon name="chevron-forward" size={20} tone="muted" />
      </Touchable>
      {openWeek && <WeekSheet training={training} weekStart={openWeek} onChange={setOpenWeek} />}
    </View>
  );
}

const BODY_HEIGHT = 178;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  grow: { flex: 1 },
  link: { marginTop: SPACE.sm },
});
