import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { Text } from './text';

type BadgeTone = Extract<ColorName, 'ink' | 'muted' | 'link' | 'red' | 'amber' | 'green' | 'onGold'>;

export function Badge({ label, tone = 'ink' }: { label: string; tone?: BadgeTone }) {
  const colors = useColors();
  return (
    // The row keeps the badge as narrow as its word, in a column and in a row alike.
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
        <Text variant="caption" weight="bold" tone={tone === 'onGold' ? 'goldTop' : 'page'} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  badge: { paddingVertical: 2, paddingHorizontal: 6, borderRadius: RADIUS.badge },
  label: { textTransform: 'uppercase' },
});
