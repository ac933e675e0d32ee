import { Tabs } from 'expo-router/js-tabs';
import { PlatformPressable } from 'expo-router/react-navigation';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glass, Icon, type IconName } from '@/components/ui';
import { PRESSED_OPACITY, SPACE, TAB_BAR_HEIGHT } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { useColors } from '@/hooks/use-theme';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'history', title: 'History', icon: 'stats-chart' },
  { name: 'shop', title: 'Shop', icon: 'bag' },
  { name: 'teams', title: 'Teams', icon: 'people' },
];

export default function TabsLayout() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
        tabBarBackground: () => <Glass style={StyleSheet.absoluteFill} />,
        tabBarButton: (props) => <PlatformPressable {...props} pressOpacity={PRESSED_OPACITY.button} />,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'ink' : 'muted'} /> }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', paddingTop: SPACE.xs, elevation: 0 },
  label: { ...TYPE.caption, fontWeight: 'normal' },
});
