import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { DoubleTapShield } from './double-tap-shield';

const useOpenSheets = create(() => ({ count: 0, everOpened: false }));
const countSheet = (step: number) => useOpenSheets.setState(({ count }) => ({ count: count + step, everOpened: true }));

/** Counts as an open sheet for as long as the caller is mounted. */
export function useCoverScreens(): void {
  useEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, []);
}

/** While a sheet is open, neither a screen reader nor the Tab key can reach what lies in here. */
export function BehindSheets({ children }: { children: ReactNode }) {
  const { count, everOpened } = useOpenSheets();
  const covered = count > 0;
  return (
    <View
      collapsable={false}
      style={styles.fill}
      {...(Platform.OS === 'web' ? { inert: covered } : { 'aria-hidden': covered })}
    >
      {children}
      {/* With reduced motion a sheet is gone before the second half of a double tap on its Save. */}
      {everOpened && !covered && <DoubleTapShield />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
