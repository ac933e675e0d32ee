import { useRef } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

/**
 * For marks that stand too close to be targets of their own: the view that takes `ref` is one target, and `onPlace`
 * hears how far from its left edge it was pressed. A key press has no place, and counts as the right edge.
 */
export function usePlacePress(onPlace: (x: number, width: number) => void) {
  const ref = useRef<View>(null);
  const onPress = ({ nativeEvent: { pageX } }: GestureResponderEvent) =>
    ref.current?.measureInWindow((left, _top, width) => onPlace(pageX ? pageX - left : width, width));
  return [ref, onPress] as const;
}
