import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useColors, useScheme } from '@/hooks/use-theme';

/** The frosted surface of anything that floats. Android cannot blur what lies behind a view, so there it is solid. */
export function Glass({ style, children, ...props }: ViewProps) {
  const colors = useColors();
  const scheme = useScheme();
  const frosted = Platform.OS !== 'android';
  return (
    <View {...props} style={[styles.glass, style]}>
      {frosted && <BlurView tint={scheme} intensity={80} style={styles.layer} />}
      <View style={[styles.layer, { backgroundColor: frosted ? colors.glass : colors.page }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
