import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'ink' }: { name: IconName; size?: number; tone?: ColorName }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
