import type { CriterionResult } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { statusOf, type StatusTone } from '@/utils/analysis-words';

const TALLY_WORDS: Record<StatusTone, string> = { green: 'good', amber: 'close', red: 'to fix', muted: 'not seen' };
const TALLEST_BAR = 36;

function tallyOf(criteria: CriterionResult[]): string {
  return Object.entries(TALLY_WORDS)
    .map(([tone, word]) => ({ word, count: criteria.filter((row) => statusOf(row).tone === tone).length }))
    .filter(({ count }) => count > 0)
    .map(({ word, count }) => `${count} ${word}`)
    .join(' · ');
}

/** The shot at a glance: one bar for each criterion, from the feet to the landing. */
export function ScoreTally({ criteria }: { criteria: CriterionResult[] }) {
  const colors = useColors();
  return (
    <View style={styles.tally}>
      <View aria-hidden style={styles.bars}>
        {criteria.map((row) => {
          const { tone } = statusOf(row);
          const height = tone === 'muted' ? 3 : 3 + (row.score / 10) * (TALLEST_BAR - 3);
          const backgroundColor = tone === 'muted' ? colors.outline : colors[tone];
          return <View key={row.criterion} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <Text variant="detail" tone="muted">
        {tallyOf(criteria)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: SPACE.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: TALLEST_BAR },
  bar: { flex: 1, borderRadius: 2 },
});
