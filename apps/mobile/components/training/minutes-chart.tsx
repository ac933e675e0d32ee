import {
  formatMinutes,
  TRAINING_TYPE_LABELS,
  TRAINING_TYPES,
  type LocalDate,
  type StreakWeek,
  type TrainingType,
} from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { Section, Text } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { totalOf, weekLabel } from '@/utils/training-words';
import { WeekAxis } from './week-axis';

const HEIGHT = 88;
const TONES: Record<TrainingType, ColorName> = { form_work: 'ink', basketball_time: 'outline' };

/** Minutes per week as stacked bars, form work at the bottom. */
export function MinutesChart({ weeks, today }: { weeks: StreakWeek[]; today: LocalDate }) {
  const colors = useColors();
  const totals = weeks.map((week) => totalOf(week.minutes));
  const topMinutes = Math.max(1, Math.ceil(Math.max(...totals) / 60)) * 60;
  // Even one minute leaves a mark.
  const heightOf = (minutes: number) => minutes && Math.max(2, (minutes / topMinutes) * HEIGHT);
  const column = 100 / weeks.length;
  const summary = weeks.map((week) => `${weekLabel(week.weekStart, today)}: ${formatMinutes(totalOf(week.minutes))}`);

  return (
    <Section title="Last 12 weeks" aside={formatMinutes(totals.reduce((sum, total) => sum + total, 0))}>
      <View accessible role="img" aria-label={`Minutes per week. ${summary.join('. ')}`} style={styles.chart}>
        <View style={styles.top}>
          <Text variant="caption" tone="muted" style={styles.scale}>
            {formatMinutes(topMinutes)}
          </Text>
          {TRAINING_TYPES.map((type) => (
            <View key={type} style={styles.key}>
              <View style={[styles.swatch, { backgroundColor: colors[TONES[type]] }]} />
              <Text variant="caption" tone="muted">
                {TRAINING_TYPE_LABELS[type]}
              </Text>
            </View>
          ))}
        </View>
        <Svg width="100%" height={HEIGHT}>
          {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
            <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.divider} />
          ))}
          {weeks.map(({ weekStart, minutes }, index) => {
            const across = { x: `${(index + 0.18) * column}%`, width: `${0.64 * column}%` };
            const lower = heightOf(minutes.form_work);
            const upper = heightOf(minutes.basketball_time);
            return (
              <G key={weekStart}>
                <Rect {...across} y={HEIGHT - lower} height={lower} fill={colors[TONES.form_work]} />
                <Rect {...across} y={HEIGHT - lower - upper} height={upper} fill={colors[TONES.basketball_time]} />
              </G>
            );
          })}
        </Svg>
        <WeekAxis weeks={weeks} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  scale: { flexGrow: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 10, height: 10 },
});
