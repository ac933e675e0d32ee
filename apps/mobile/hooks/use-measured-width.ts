import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that takes `onLayout`; 0 until it is known. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  // A browser reports 0 for a screen that another covers, and what was drawn should stay.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setWidth((known) => nativeEvent.layout.width || known);
  return { width, onLayout };
}
