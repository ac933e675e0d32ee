import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { MOTION, RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { Card } from './card';

/** Stands in for cards while they load. `height` matches the real card's. */
export function Skeleton({ count = 4, height = 76 }: { count?: number; height?: number }) {
  const styles = useStyles();
  const { shimmer, shimmerEdge } = useColors();
  const sweep = useSharedValue(-100);
  const sweeping = useAnimatedStyle(() => ({ transform: [{ translateX: `${sweep.get()}%` }] }));

  useEffect(() => sweep.set(withRepeat(withTiming(100, { duration: MOTION.shimmer }), -1)), [sweep]);

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.detail]} />
          <Animated.View style={[StyleSheet.absoluteFill, sweeping]}>
            <LinearGradient
              colors={[shimmerEdge, shimmer, shimmerEdge]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: SPACE.md },
  card: { justifyContent: 'center', gap: SPACE.sm },
  block: { borderRadius: RADIUS.placeholder, backgroundColor: colors.track },
  title: { width: '55%', height: 16 },
  detail: { width: '35%', height: 12 },
}));
