import { describeEvidence, gaugeOf, type Bands, type Evidence } from '@shot-analysis/core';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { usePreferences } from '@/store/preferences';
import type { StatusTone } from '@/utils/analysis-words';

export interface Shooter {
  bands: Bands;
  heightCm: number | null;
  /** How to get lengths that fit, when `heightCm` is missing. */
  heightAdvice?: string;
}

const percent = (share: number) => `${share * 100}%` as const;

/** What was measured, against its target. */
export function EvidenceFigures({
  evidence,
  shooter,
  tone,
}: {
  evidence: Evidence;
  shooter: Shooter;
  tone: StatusTone;
}) {
  const styles = useStyles();
  const units = usePreferences((preferences) => preferences.units);
  const { value, target, assumedHeight } = describeEvidence(evidence, { ...shooter, units });
  const { from, to, at } = gaugeOf(evidence);

  return (
    <View style={styles.figures}>
      <Text variant="detail" tone="muted">
        {evidence.label}
      </Text>
      <Text variant="score" tone={tone}>
        {value}
      </Text>
      <View aria-hidden style={styles.gauge}>
        <View style={[styles.band, { left: percent(from), width: percent(to - from) }]} />
        <View style={[styles.needle, { left: percent(at) }]} />
      </View>
      <Text variant="detail">Target: {target}</Text>
      {assumedHeight && (
        <Text variant="caption" tone="muted">
          Assumes a height of {assumedHeight}. {shooter.heightAdvice}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flex: 1, justifyContent: 'center', gap: SPACE.xs },
  gauge: {
    height: 8,
    justifyContent: 'center',
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  band: { position: 'absolute', height: 8, borderRadius: RADIUS.round, backgroundColor: colors.green },
  needle: { position: 'absolute', width: 4, height: 20, marginLeft: -2, borderRadius: 2, backgroundColor: colors.ink },
}));
