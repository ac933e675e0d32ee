import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

/** The steps of a wait: ticked up to the current one, which spins. */
export function StepList({ steps, current }: { steps: readonly string[]; current: number }) {
  const colors = useColors();
  return (
    <Card role="list" aria-label="Progress" aria-live="polite" style={styles.list}>
      {steps.map((step, index) => (
        <View
          key={step}
          accessible
          role="listitem"
          aria-label={`${step}: ${['done', 'now', 'to come'][Math.sign(index - current) + 1]}`}
          style={styles.step}
        >
          <View style={styles.mark}>
            {index < current && <Icon name="checkmark-circle" tone="green" />}
            {index === current && <ActivityIndicator aria-hidden color={colors.link} />}
            {index > current && <Icon name="ellipse-outline" tone="outline" />}
          </View>
          <Text
            variant="row"
            weight={index === current ? 'medium' : 'regular'}
            tone={index > current ? 'muted' : 'ink'}
          >
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  mark: { width: 24, alignItems: 'center' },
});
