import { isRunning, type AnalysisSummary } from '@shot-analysis/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { causeOfFailure } from '@/components/analysis/failed-result';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { shotDay } from '@/utils/analysis-words';
import { timeOfDay } from '@/utils/words';
import { ShotThumbnail } from './shot-thumbnail';

interface ShotCardProps {
  analysis: AnalysisSummary;
  /** Given while shots are being chosen for Compare. */
  selected?: boolean;
  onPress: (id: string) => void;
}

function stateOf({ status, errorCode }: AnalysisSummary) {
  if (status === 'done') return null;
  if (isRunning(status)) {
    return {
      label: status === 'queued' ? 'Queued' : 'Processing',
      tone: 'link',
      icon: 'hourglass-outline',
      detail: null,
    } as const;
  }
  const detail = `${causeOfFailure(errorCode)}${status === 'refunded' ? '. Credit returned' : ''}`;
  return { label: 'Failed', tone: 'red', icon: 'videocam-off-outline', detail } as const;
}

export const ShotCard = memo(function ShotCard({ analysis, selected, onPress }: ShotCardProps) {
  const state = stateOf(analysis);
  const [day, time] = [shotDay(analysis.createdAt), timeOfDay(analysis.createdAt)];

  const choosing = selected !== undefined;

  return (
    <Card
      aria-label={`Shot of ${day}, ${state?.detail ?? time}: ${state?.label ?? `${analysis.overallScore} out of 100`}`}
      {...(choosing && { role: 'checkbox', 'aria-checked': selected })}
      onPress={() => onPress(analysis.id)}
      style={styles.card}
    >
      <ShotThumbnail analysis={analysis} icon={state?.icon ?? 'basketball-outline'} />
      <View style={styles.words}>
        <Text weight="bold">{day}</Text>
        <Text variant="detail" tone="muted">
          {state?.detail ?? time}
        </Text>
      </View>
      {state ? <Badge label={state.label} tone={state.tone} /> : <Text variant="score">{analysis.overallScore}</Text>}
      {choosing && (
        <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} tone={selected ? 'link' : 'outline'} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  words: { flex: 1 },
});
