import { router } from 'expo-router';
import { Screen } from '@/components/ui';

export default function HomeScreen() {
  return (
    <Screen
      title="Home"
      action={{ icon: 'settings-outline', label: 'Settings', onPress: () => router.push('/settings') }}
    />
  );
}
