import type { LocalDate, StreakWeek } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Touchable } from '@/components/ui';
import { useColors } from '@/hooks/use-theme';
import { weekLabel, weekSummary } from '@/utils/training-words';
import { WeekAxis } from './week-axis';

interface StreakStripProps {
  weeks: StreakWeek[];
  today: LocalDate;
  onPressWeek: (weekStart: LocalDate) => void;
}

/** A mark for each week. Filled weeks that follow one another are joined, so a streak reads as one chain. */
export function StreakStrip({ weeks, today, onPressWeek }: StreakStripProps) {
  const colors = useColors();
  return (
    <View>
      <View role="group" aria-label="Last 12 weeks" style={styles.strip}>
        {weeks.map((week, index) => {
          const isThisWeek = index === weeks.length - 1;
          return (
            <Touchable
              key={week.weekStart}
              aria-label={`${weekLabel(week.weekStart, today)}: ${weekSummary(week)}`}
              onPress={() => onPressWeek(week.weekStart)}
              style={styles.week}
            >
              <Svg aria-hidden viewBox="0 0 30 30" width="100%" height={40}>
                {week.filled ? (
                  <>
                    {weeks[index - 1]?.filled && <Rect x={-5} y={12} width={20} height={6} fill={colors.ink} />}
                    {weeks[index + 1]?.filled && <Rect x={15} y={12} width={20} height={6} fill={colors.ink} />}
                    <Circle cx={15} cy={15} r={12} fill={colors.ink} />
                    <Path d="M10 15.5l3.5 3.5 6.5-7.5" stroke={colors.page} strokeWidth={2} fill="none" />
                  </>
                ) : (
                  <Circle
                    cx={15}
                    cy={15}
                    r={11}
                    fill="none"
                    stroke={isThisWeek ? colors.ink : colors.outline}
                    strokeWidth={isThisWeek ? 2 : 1}
                    strokeDasharray={isThisWeek ? '4 2.91' : undefined}
                  />
                )}
              </Svg>
            </Touchable>
          );
        })}
      </View>
      <WeekAxis weeks={weeks} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  // Twelve marks share one row; the week's sheet has full-size arrows to its neighbours.
  week: { flex: 1, minWidth: 0, justifyContent: 'center' },
});
