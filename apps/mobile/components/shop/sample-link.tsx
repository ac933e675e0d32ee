import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';

/** Lets a player see what an analysis gives before paying for one. */
export function SampleLink() {
  return (
    <Card onPress={() => router.push('/sample')} style={styles.card}>
      <Icon name="basketball-outline" />
      <View style={styles.words}>
        <Text weight="medium">See a sample result</Text>
        <Text variant="detail" tone="muted">
          18 scores, what to fix first, and drills
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  words: { flex: 1 },
});
