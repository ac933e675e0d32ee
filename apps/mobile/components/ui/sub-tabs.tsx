import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { Text } from './text';
import type { Option } from './toggle';
import { Touchable } from './touchable';

interface SubTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The underline fits the word, or half the width when there are two. */
export function SubTabs<Value extends string>({ options, value, onChange }: SubTabsProps<Value>) {
  const [places, setPlaces] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const [rowWidth, setRowWidth] = useState(0);
  const place = places[value];
  const { divider } = useColors();

  return (
    <View
      role="tablist"
      style={[styles.row, { borderColor: divider }]}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      {options.map((option) => (
        <Touchable
          // A browser reports a new size but not a new position, so a wider row measures its tabs afresh.
          key={`${option.value}@${rowWidth}`}
          role="tab"
          aria-label={option.spokenLabel ?? option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) => setPlaces((known) => ({ ...known, [option.value]: layout }))}
          style={[styles.tab, options.length === 2 && styles.half]}
        >
          <Text
            variant={rowWidth < 340 && options.length > 3 ? 'body' : 'row'}
            tone={option.value === value ? 'ink' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            center
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
      {place && <Underline left={place.x} width={place.width} />}
    </View>
  );
}

function Underline({ left, width }: { left: number; width: number }) {
  const colors = useColors();
  const sliding = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: MOTION.underline }),
    width: withTiming(width, { duration: MOTION.underline }),
  }));
  return <Animated.View style={[styles.underline, { backgroundColor: colors.ink }, sliding]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', columnGap: SPACE.xs, borderBottomWidth: 1 },
  tab: { flexShrink: 1, justifyContent: 'center' },
  half: { flex: 1 },
  label: { textTransform: 'uppercase' },
  underline: { position: 'absolute', bottom: -1, height: 2, borderRadius: RADIUS.round },
});
