import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '@/constants/layout';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  feedback?: keyof typeof PRESSED_OPACITY;
  style?: StyleProp<ViewStyle>;
}

const DISABLED_OPACITY = 0.4;

/** The base of everything that can be tapped: a button to screen readers, thumb-sized, and dimmed while pressed. */
export function Touchable({ feedback = 'button', style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
        props.disabled && { opacity: DISABLED_OPACITY },
        style,
        pressed && { opacity: PRESSED_OPACITY[feedback] },
      ]}
    />
  );
}
