import {
  CRITERION_LABELS,
  MAX_CRITERION_SCORE,
  signedChange,
  type CriterionChange,
  type CriterionResult,
} from '@shot-analysis/core';
import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { spokenChange, toneOfChange } from '@/utils/analysis-words';

const scoreOf = (row: CriterionResult) => (row.confidence === 'not_seen' ? null : row.score);

/** One criterion in both shots: two bars that grow inwards, the lesser one faded, with the change between them. */
export function ChangeRow({ criterion, older, newer, change }: CriterionChange) {
  const styles = useStyles();
  const name = CRITERION_LABELS[criterion];
  const isEstimate = change !== null && [older, newer].some((row) => row.confidence === 'estimated');
  const remark = change === null ? 'Not seen' : isEstimate ? 'Estimated' : null;
  const spoken =
    change === null
      ? `${name}: not seen in both shots, so not compared`
      : `${name}: from ${older.score} to ${newer.score}, ${spokenChange(change)}${isEstimate ? ', estimated' : ''}`;

  function side(row: CriterionResult, leads: boolean, reversed: boolean) {
    const score = scoreOf(row);
    return (
      <View style={[styles.side, reversed && styles.reversed]}>
        <Text weight="bold" tone={leads ? 'ink' : 'muted'} center style={styles.score}>
          {score ?? '–'}
        </Text>
        <View style={styles.bar}>
          <ProgressBar
            value={(score ?? 0) / MAX_CRITERION_SCORE}
            tone={leads ? 'ink' : 'outline'}
            reversed={reversed}
          />
        </View>
      </View>
    );
  }

  return (
    <View accessible role="listitem" aria-label={spoken} style={styles.row}>
      <Text variant="detail" center>
        {name}
        {remark && (
          <Text variant="detail" tone="muted">
            {' '}
            · {remark}
          </Text>
        )}
      </Text>
      <View style={styles.sides}>
        {side(older, change !== null && change <= 0, false)}
        <Text variant="row" weight="bold" tone={toneOfChange(change ?? 0)} center style={styles.change}>
          {change === null ? '–' : signedChange(change)}
        </Text>
        {side(newer, change !== null && change >= 0, true)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 64, justifyContent: 'center', padding: SPACE.sm, borderTopWidth: 1, borderColor: colors.divider },
  sides: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  reversed: { flexDirection: 'row-reverse' },
  score: { minWidth: 28 },
  bar: { flex: 1 },
  change: { minWidth: 48 },
}));
