import { signedChange, type CreditEntry } from '@shot-analysis/core';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { timeOfDay } from '@/utils/words';
import { describeEntry } from './history-words';

export function HistoryRow({ entry }: { entry: CreditEntry }) {
  const { amount, analysis, analysisId, at } = entry;
  const { title, detail } = describeEntry(entry);
  const openResult = analysis?.status === 'done' ? () => router.push(`/result/${analysisId}`) : undefined;

  return (
    <Card accessible onPress={openResult} style={styles.card}>
      <View style={styles.words}>
        <Text weight="bold">{title}</Text>
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
        <Text variant="caption" tone="muted">
          {dayjs(at).format('ddd, MMM D, YYYY')}, {timeOfDay(at)}
        </Text>
      </View>
      {openResult && <Icon name="play-circle-outline" tone="muted" />}
      {amount !== 0 && (
        <Text variant="score" tone={amount > 0 ? 'green' : 'ink'}>
          {signedChange(amount)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
