import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES, type Scheme } from '@/constants/colors';
import type { ThemeChoice } from '@/store/theme';

/** Makes the system's own parts (keyboard, pickers, the window behind the app) follow the app's theme. */
export function applySystemTheme(choice: ThemeChoice, scheme: Scheme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}
