import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SECOND_TAP_MS = 400;

/**
 * Covers its parent for a moment after it mounts, so that the second half of a double tap does not land on a control
 * that the first half put under the finger. A new `key` raises it again.
 */
export function DoubleTapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View collapsable={false} style={styles.shield} /> : null;
}

const styles = StyleSheet.create({ shield: { ...StyleSheet.absoluteFill, zIndex: 2 } });
