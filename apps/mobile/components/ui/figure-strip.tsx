import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { Card } from './card';
import { Text } from './text';

interface Figure {
  label: string;
  value: string | number;
  tone?: ColorName;
}

/** Each column reads as "label: value". */
export function FigureStrip({ figures }: { figures: readonly Figure[] }) {
  return (
    <Card style={styles.strip}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.column}>
          <Text variant="row" weight="bold" tone={tone} center>
            {value}
          </Text>
          <Text variant="caption" tone="muted" center>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.lg },
  column: { flex: 1 },
});
