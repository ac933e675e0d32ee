import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';
import { useColors } from '@/hooks/use-theme';

/** How much of the screen's foot the tab bar or the home bar covers. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}

/** Spread on what scrolls and fills a screen: its gutters, room for the bars below, and pull to refresh. */
export function useScrollProps(onRefresh?: () => unknown) {
  const colors = useColors();
  const online = useOnline();
  const clearance = useBottomClearance();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    // A keyboard can then scroll a page that holds no control.
    tabIndex: Platform.OS === 'web' ? (0 as const) : undefined,
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SPACE.md as number,
      paddingTop: SPACE.sm,
      paddingBottom: clearance + SPACE.xxl,
    },
    refreshControl: onRefresh && (
      // Offline a refetch waits for the server, and the spinner must not wait with it.
      <RefreshControl refreshing={refreshing && online} onRefresh={refresh} tintColor={colors.muted} />
    ),
  };
}
