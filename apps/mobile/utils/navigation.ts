import { router } from 'expo-router';
import { useSession } from '@/store/session';

export function goToStart(): void {
  const { signedIn, user } = useSession.getState();
  if (!signedIn) router.dismissTo('/welcome');
  else router.dismissTo(user?.onboarded ? '/' : '/onboarding');
}

/** Goes back, or to the start when this screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goToStart();
}

/** The gear in a header. */
export const SETTINGS_ACTION = {
  icon: 'settings-outline',
  label: 'Settings',
  onPress: () => router.push('/settings'),
} as const;
