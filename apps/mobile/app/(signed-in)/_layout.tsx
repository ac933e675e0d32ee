import { Stack } from 'expo-router';

/** A screen opened by a link still has the tabs beneath it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  // From iOS 26 a drag anywhere goes back, which would take over winding a video. A drag from the edge still does.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
