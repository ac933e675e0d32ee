import { signedChange, type CriterionResult } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { spokenChange, toneOfChange } from '@/utils/analysis-words';
import { ScoreTally } from './score-tally';

export interface Standing {
  /** From the player's last shot, when there was one. */
  change?: number;
  isPersonalBest?: boolean;
}

interface ScoreCardProps extends Standing {
  score: number;
  criteria: CriterionResult[];
}

export function ScoreCard({ score, criteria, change, isPersonalBest }: ScoreCardProps) {
  const spoken = `Form score: ${score} out of 100${change === undefined ? '' : `, ${spokenChange(change)} from your last shot`}`;
  return (
    <Card style={styles.card}>
      {isPersonalBest && (
        <Card variant="gold" style={styles.best}>
          <Icon name="trophy" size={16} tone="onGold" />
          <Text variant="detail" weight="bold" tone="onGold" style={styles.capitals}>
            Personal best
          </Text>
        </Card>
      )}
      <View style={styles.body}>
        <View accessible role="group" aria-label={spoken} style={styles.figures}>
          <Text variant="hero">{score}</Text>
          <View style={styles.name}>
            <Text weight="medium">Form score</Text>
            <Text variant="detail" tone="muted">
              out of 100
            </Text>
          </View>
          {change !== undefined && (
            <View style={styles.change}>
              <Text variant="score" tone={toneOfChange(change)}>
                {signedChange(change)}
              </Text>
              <Text variant="caption" tone="muted">
                from last shot
              </Text>
            </View>
          )}
        </View>
        <ScoreTally criteria={criteria} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 0 },
  best: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: 0,
  },
  capitals: { textTransform: 'uppercase' },
  body: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  name: { flexGrow: 1 },
  change: { alignItems: 'flex-end' },
});
