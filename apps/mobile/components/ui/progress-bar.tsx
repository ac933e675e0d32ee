import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ColorName } from '@/constants/colors';
import { MOTION, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Without a label the bar is decoration beside a number, and screen readers skip it. */
  label?: string;
  tone?: ColorName;
  height?: number;
  /** Grows from the right. */
  reversed?: boolean;
}

const EASE = { duration: MOTION.expand, easing: Easing.out(Easing.ease) };

export function ProgressBar({ value, label, tone = 'link', height = 8, reversed }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  const growing = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, EASE) }));
  const meaning = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      } as const)
    : { 'aria-hidden': true };

  return (
    <View {...meaning} style={[styles.track, reversed && styles.reversed, { height, backgroundColor: colors.track }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[tone] }, growing]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADIUS.round },
  reversed: { alignItems: 'flex-end' },
  bar: { height: '100%', borderRadius: RADIUS.round },
});
