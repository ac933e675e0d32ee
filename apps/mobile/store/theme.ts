import type { Scheme } from '@/constants/colors';
import { createDeviceStore } from './device-store';

export type ThemeChoice = Scheme | 'system';

export const useThemeChoice = createDeviceStore<{ theme: ThemeChoice }>('theme', { theme: 'system' });
