import { CRITERION_LABELS, placeOnShooter, topFixRows, type FinishedAnalysis } from '@shot-analysis/core';
import type { Ref } from 'react';
import { Image, View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { themedStyles } from '@/hooks/use-theme';
import { shotDay, statusOf } from '@/utils/analysis-words';
import { ScoreCard, type Standing } from './score-card';

interface ShareCardProps extends Standing {
  analysis: FinishedAnalysis;
  name?: string;
  /** A picture from the video. */
  frame?: string;
  ref: Ref<View>;
}

const FRAME_HEIGHT = 200;

/** The picture that is shared. It holds nothing that tells who the player is unless `name` or `frame` is given. */
export function ShareCard({ analysis, name, frame, ref, ...standing }: ShareCardProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const fixes = topFixRows(analysis);

  return (
    <View ref={ref} collapsable={false} role="group" aria-label="Picture to share" style={styles.card}>
      <View onLayout={onLayout} style={styles.line}>
        <Text variant="row" weight="bold" numberOfLines={1} style={styles.grow}>
          {name ?? 'My shot'}
        </Text>
        <Text variant="detail" tone="muted">
          Shot Analysis · {shotDay(analysis.createdAt)}
        </Text>
      </View>
      {frame ? (
        <View style={styles.frame}>
          <Image
            source={{ uri: frame }}
            aria-label="The shot at release"
            resizeMode="stretch"
            fadeDuration={0}
            style={{
              position: 'absolute',
              ...placeOnShooter(analysis.replay, analysis.phases, { width, height: FRAME_HEIGHT }),
            }}
          />
        </View>
      ) : null}
      <ScoreCard score={analysis.overallScore} criteria={analysis.criteria} {...standing} />
      <View>
        <Text variant="detail" tone="muted">
          {fixes.length > 0 ? 'Working on' : 'Nothing to fix in what was measured'}
        </Text>
        {fixes.map((row) => (
          <View key={row.criterion} style={styles.line}>
            <Text weight="medium" style={styles.grow}>
              {CRITERION_LABELS[row.criterion]}
            </Text>
            <Text weight="bold" tone={statusOf(row).tone}>
              {row.score}/10
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.md, padding: SPACE.lg, backgroundColor: colors.page },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  grow: { flex: 1 },
  frame: { height: FRAME_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.media },
}));
