import { Stack } from 'expo-router';

/** A screen opened by a link still has the tabs beneath it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
