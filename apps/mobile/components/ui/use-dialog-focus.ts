import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader moves into a dialog by itself. */
export function useDialogFocus(_open: boolean): { ref?: Ref<View>; tabIndex?: -1 } {
  return {};
}
