import { Stack } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSession } from '@/store/session';
import { goToStart } from '@/utils/navigation';

export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout() {
  const signedIn = useSession((session) => session.signedIn);
  const openedSignedIn = useRef(signedIn);

  // Settings is open to guests too, so no guard takes a user away from it when they are signed out.
  useEffect(() => {
    if (openedSignedIn.current && !signedIn) goToStart();
  }, [signedIn]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="profile" />
        <Stack.Screen name="password" />
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}
