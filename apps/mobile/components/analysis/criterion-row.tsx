import { CRITERION_LABELS, MAX_CRITERION_SCORE, type CriterionResult } from '@shot-analysis/core';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { statusOf } from '@/utils/analysis-words';

interface CriterionRowProps {
  row: CriterionResult;
  /** Its place among the top fixes. It is then a card of its own, and otherwise a ruled row. */
  rank?: number;
  isFirst?: boolean;
  onPress: () => void;
  /** The row's detail, while it is open. */
  detail?: ReactNode;
  /** Called with the row's view once its detail has been laid out. */
  onOpened: (row: View) => void;
}

export function CriterionRow({ row, rank, isFirst, onPress, detail, onOpened }: CriterionRowProps) {
  const styles = useStyles();
  const self = useRef<View>(null);
  const { tone, word } = statusOf(row);
  const name = CRITERION_LABELS[row.criterion];
  // A good shot still gets its weakest parts named, and "Good" would read oddly among the fixes.
  const verdict = rank && tone === 'green' ? 'Fine-tune' : word;
  const status = row.confidence === 'estimated' ? `${verdict} · Estimated` : verdict;

  return (
    <View ref={self} collapsable={false} role="listitem" style={rank ? styles.card : !isFirst && styles.ruled}>
      <Touchable
        feedback="card"

        aria-expanded={Boolean(detail)}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.line}>
          {rank ? (
            <View style={styles.rank}>
              <Text weight="bold" tone="page" maxFontSizeMultiplier={1}>
                {rank}
              </Text>
            </View>
          ) : null}
          <View style={styles.names}>
            <Text variant="row" weight="medium" tone={tone === 'muted' ? 'muted' : 'ink'}>
              {name}
            </Text>
            <Text variant="caption" weight="medium" tone={tone} style={styles.status}>
              {status}
            </Text>
          </View>
          <Text variant="heading" weight="bold" tone={tone}>
            {row.score}
            <Text variant="detail" tone="muted">
              /{MAX_CRITERION_SCORE}
            </Text>
          </Text>
          <Icon name={detail ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </View>
        {!rank && (
          <ProgressBar value={row.score / MAX_CRITERION_SCORE} tone={tone === 'muted' ? 'outline' : tone} height={6} />
        )}
        <Text tone={rank || detail ? 'ink' : 'muted'}>{row.note}</Text>
        {rank && !detail ? <Text weight="medium">Drill: {row.drillSteps.name}</Text> : null}
      </Touchable>
      {detail ? <Opened onShown={() => self.current && onOpened(self.current)}>{detail}</Opened> : null}
    </View>
  );
}

/** Reports its first layout only: later ones come from turning the phone or coming back to the screen. */
function Opened({ onShown, children }: { onShown: () => void; children: ReactNode }) {
  const shown = useRef(false);
  function report() {
    if (!shown.current) onShown();
    shown.current = true;
  }
  return <View onLayout={report}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  summary: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADIUS.round,
    backgroundColor: colors.ink,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  status: { textTransform: 'uppercase' },
}));
