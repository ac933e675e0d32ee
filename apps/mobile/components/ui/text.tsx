import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { FONTS, TYPE, type FontWeight, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  weight?: FontWeight;
  center?: boolean;
}

/** Large type is already easy to read, so the system's text size enlarges it less. */
const largestScale = (fontSize: number) => (fontSize >= 24 ? 1.3 : 2);

export function Text({ variant = 'body', tone = 'ink', weight, center, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(TYPE[variant].fontSize)}
      {...props}
      style={[
        TYPE[variant],
        { color: colors[tone] },
        weight && { fontFamily: FONTS[weight] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** The grey line under a title. Draws nothing without text. */
export function Detail({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <Text variant="detail" tone="muted">
      {text}
    </Text>
  );
}
