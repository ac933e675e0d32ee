import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  /** On `gold`, all text takes the tone `onGold`. `outlined` has no padding, for ruled rows. */
  variant?: 'flat' | 'gold' | 'outlined';
  onPress?: () => void;
}

export function Card({ variant = 'flat', onPress, style, children, ...props }: CardProps) {
  const styles = useStyles();
  const colors = useColors();
  const look = [variant === 'outlined' ? styles.outlined : styles.flat, style];
  const content = (
    <>
      {variant === 'gold' && (
        <LinearGradient colors={[colors.goldTop, colors.goldBottom]} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable feedback="card" {...props} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  flat: {
    overflow: 'hidden',
    paddingVertical: 14,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  outlined: { overflow: 'hidden', borderRadius: RADIUS.panel, borderWidth: 1, borderColor: colors.divider },
}));
