import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Look {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const LOOKS = {
  primary: { text: 'page', fill: 'ink' },
  outline: { text: 'ink', border: 'ink' },
  neutral: { text: 'ink', fill: 'track' },
  danger: { text: 'page', fill: 'red' },
  link: { text: 'link' },
  dangerLink: { text: 'red' },
  onGold: { text: 'goldTop', fill: 'onGold' },
} satisfies Record<string, Look>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  /** 44 high instead of 56. */
  compact?: boolean;
  icon?: IconName;
  /** Shows a spinner in place of the label and ignores presses. */
  busy?: boolean;
}

export function Button({ label, variant = 'primary', compact, icon, busy, onPress, style, ...props }: ButtonProps) {
  const colors = useColors();
  const { text, fill, border }: Look = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} tone={text} />}
        <Text weight="medium" tone={text} center style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: ColorName;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: SPACE.lg - 1,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
