import { CRITERION_LABELS, isFinished, signedChange, topFixRows, type Progress } from '@shot-analysis/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { ScoreLine } from '@/components/history/score-line';
import { Card, Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useAnalysis } from '@/hooks/use-analysis';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { themedStyles } from '@/hooks/use-theme';
import { shotDay, toneOfChange } from '@/utils/analysis-words';

const SPARKLINE = { shots: 12, height: 56, inset: 6, leastRange: 10 };

function Sparkline({ scores }: { scores: number[] }) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const { height, inset, leastRange } = SPARKLINE;
  // A point up or down should not look like a leap.
  const [least, most] = [Math.min(...scores), Math.max(...scores)];
  const spare = Math.max(leastRange - (most - least), 0) / 2;
  const plot = {
    left: inset,
    top: inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
    low: least - spare,
    high: most + spare,
  };
  return (
    <View aria-hidden onLayout={onLayout} style={styles.sparkline}>
      {width > 0 && (
        <Svg width={width} height={height} style={styles.drawing}>
          <ScoreLine scores={scores} plot={plot} />
        </Svg>
      )}
    </View>
  );
}

type Point = Progress['points'][number];

/** The newest score with its trend, and what to work on next. `points` end with `latest`. */
export function LatestShot({ latest, points }: { latest: Point; points: Point[] }) {
  const styles = useStyles();
  const { analysis } = useAnalysis(latest.analysisId);
  const fix = analysis && isFinished(analysis) ? topFixRows(analysis)[0] : undefined;
  const before = points.at(-2);
  const change = before && latest.score - before.score;

  return (
    <Card onPress={() => router.push(`/result/${latest.analysisId}`)} style={styles.card}>
      <View style={styles.line}>
        <View>
          <Text variant="detail" tone="muted">
            Latest score · {shotDay(latest.at)}
          </Text>
          <View style={styles.figures}>
            <Text variant="hero">{latest.score}</Text>
            {change !== undefined && (
              <Text variant="title" weight="bold" tone={toneOfChange(change)}>
                {signedChange(change)}
              </Text>
            )}
          </View>
        </View>
        {before ? (
          <Sparkline scores={points.slice(-SPARKLINE.shots).map((point) => point.score)} />
        ) : (
          <Text variant="detail" tone="muted" style={styles.noTrend}>
            Your trend starts with your next shot.
          </Text>
        )}
      </View>
      {fix && (
        <View style={[styles.line, styles.fix]}>
          <View style={styles.words}>
            <Text variant="row" weight="medium">
              Top fix: {CRITERION_LABELS[fix.criterion]}
            </Text>
            <Text tone="muted">
              {fix.drillSteps.name}, {fix.drillSteps.reps}
            </Text>
          </View>
          <Icon name="chevron-forward" size={20} tone="muted" />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  sparkline: { flex: 1, height: SPARKLINE.height },
  noTrend: { flex: 1, textAlign: 'right' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  fix: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1 },
}));
