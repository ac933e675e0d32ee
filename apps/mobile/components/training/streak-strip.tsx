import type { LocalDate, StreakWeek } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Touchable } from '@/components/ui';
import { usePlacePress } from '@/hooks/use-place-press';
import { useColors } from '@/hooks/use-theme';
import { weekLabel, weekSummary } from '@/utils/training-words';
import { WeekAxis } from './week-axis';

interface StreakStripProps {
  weeks: StreakWeek[];
  today: LocalDate;
  onPressWeek: (weekStart: LocalDate) => void;
}

/** A mark for each week, and one target for all: a tap opens the week under it, whose sheet leads to its neighbours. */
export function StreakStrip({ weeks, today, onPressWeek }: StreakStripProps) {
  const [strip, openNearest] = usePlacePress((x, width) => {
    const week = weeks[Math.floor((x / width) * weeks.length)] ?? weeks.at(-1);
    if (week) onPressWeek(week.weekStart);
  });
  const told = weeks.filter((week) => week.filled || week === weeks.at(-1)).reverse();
  const summary = told.map((week) => `${weekLabel(week.weekStart, today)}: ${weekSummary(week)}`).join('. ');

  return (
    <View ref={strip} collapsable={false}>
      <Touchable aria-label={`Last ${weeks.length} weeks. ${summary}`} onPress={openNearest}>
        <View aria-hidden style={styles.marks}>
          {weeks.map((week, index) => (
            <View key={week.weekStart} style={styles.mark}>
              <WeekMark week={week} before={weeks[index - 1]} after={weeks[index + 1]} />
            </View>
          ))}
        </View>
      </Touchable>
      <WeekAxis weeks={weeks} />
    </View>
  );
}

/** Filled weeks that follow one another are joined, so a streak reads as one chain. */
function WeekMark({ week, before, after }: { week: StreakWeek; before?: StreakWeek; after?: StreakWeek }) {
  const { ink, outline, page } = useColors();
  const ring = after ? { stroke: outline } : { stroke: ink, strokeWidth: 2, strokeDasharray: '4 2.91' };
  return (
    <Svg viewBox="0 0 30 30" width="100%" height={40}>
      {week.filled ? (
        <>
          {before?.filled && <Rect x={-5} y={12} width={20} height={6} fill={ink} />}
          {after?.filled && <Rect x={15} y={12} width={20} height={6} fill={ink} />}
          <Circle cx={15} cy={15} r={12} fill={ink} />
          <Path d="M10 15.5l3.5 3.5 6.5-7.5" stroke={page} strokeWidth={2} fill="none" />
        </>
      ) : (
        <Circle cx={15} cy={15} r={11} fill="none" {...ring} />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', paddingVertical: 2, pointerEvents: 'none' },
  mark: { flex: 1 },
});
