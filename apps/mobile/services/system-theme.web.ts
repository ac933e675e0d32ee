import { PALETTES, type Scheme } from '@/constants/colors';
import type { ThemeChoice } from '@/store/theme';

export function applySystemTheme(_choice: ThemeChoice, scheme: Scheme): void {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = PALETTES[scheme].page;
}
