import type { Progress } from '@shot-analysis/core';
import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Text as SvgText, G } from 'react-native-svg';
import { PRESSED_OPACITY } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { usePlacePress } from '@/hooks/use-place-press';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { shotDay } from '@/utils/analysis-words';
import { ScoreLine, xOfShot, yOfScore, type Plot } from './score-line';

export const CHART_HEIGHT = 180;
const MARGIN = { left: 36, right: 12, top: 10, bottom: 28 };
const LEAST_DOT_GAP = 10;

interface ProgressChartProps {
  /** At least one, oldest first. */
  points: Progress['points'];
  name: string;
  outOf: number;
}

/** The overall score's axis starts just under the lowest shot, where a gain of a few points can be seen. */
function axisOf(scores: number[], outOf: number) {
  const low = outOf > 10 ? Math.min(Math.floor(Math.min(...scores) / 20) * 20, outOf - 20) : 0;
  return { low, high: outOf };
}

/** A tap opens the nearest shot. */
export function ProgressChart({ points, name, outOf }: ProgressChartProps) {
  const styles = useStyles();
  const colors = useColors();

  const { width, onLayout } = useMeasuredWidth();
  const scores = points.map((point) => point.score);
  const plot: Plot = {
    ...MARGIN,
    width: width - MARGIN.left - MARGIN.right,
    height: CHART_HEIGHT - MARGIN.top - MARGIN.bottom,
    ...axisOf(scores, outOf),
  };
  const [frame, openNearest] = usePlacePress((x) => {
    const share = Math.min(Math.max((x - plot.left) / plot.width, 0), 1);
    router.push(`/result/${points[Math.round(share * (points.length - 1))]?.analysisId}`);
  });
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const label = { fill: colors.muted, fontFamily: TYPE.caption.fontFamily, fontSize: TYPE.caption.fontSize };
  const summary =
    first === last
      ? `${name}: ${last.score} on ${shotDay(last.at)}`
      : `${name} over ${points.length} shots: from ${first.score} on ${shotDay(first.at)} to ${last.score} on ${shotDay(last.at)}. Best ${Math.max(...scores)}`;

  return (
    <View ref={frame} collapsable={false} onLayout={onLayout} style={styles.chart}>
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT} aria-hidden style={styles.drawing}>
          {[plot.low, (plot.low + plot.high) / 2, plot.high].map((score) => (
            <G key={score} transform={`translate(0 ${yOfScore(plot, score)})`}>
              <Line x1={plot.left - 8} x2={width} stroke={colors.divider} />
              <SvgText {...label} x={plot.left - 14} y={4} textAnchor="end">
                {score}
              </SvgText>
            </G>
          ))}
          {first !== last && (
            <SvgText {...label} x={plot.left - 8} y={CHART_HEIGHT - 6}>
              {shotDay(first.at)}
            </SvgText>
          )}
          <SvgText
            {...label}
            x={xOfShot(plot, points.length - 1, points.length) + MARGIN.right}
            y={CHART_HEIGHT - 6}
            textAnchor="end"
          >
            {shotDay(last.at)}
          </SvgText>
          <ScoreLine scores={scores} plot={plot} dotted={plot.width / points.length >= LEAST_DOT_GAP} />
        </Svg>
      )}
      <Pressable
        role="button"
        aria-label={summary}
        onPress={openNearest}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { height: CHART_HEIGHT },
  drawing: { position: 'absolute' },
  pressed: { backgroundColor: colors.page, opacity: 1 - PRESSED_OPACITY.button },
}));
