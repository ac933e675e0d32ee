import type { StreakWeek } from '@shot-analysis/core';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';

/** Names the two ends of a row of weeks. */
export function WeekAxis({ weeks }: { weeks: StreakWeek[] }) {
  return (
    <View aria-hidden style={styles.axis}>
      {[dayjs(weeks[0]?.weekStart).format('MMM D'), 'This week'].map((label) => (
        <Text key={label} variant="caption" tone="muted">
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
