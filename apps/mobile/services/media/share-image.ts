import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

let lastCapture: string | undefined;

/** An Android app may still be reading the picture when the share sheet closes, so it is removed only later. */
export function discardSharedImage(): void {
  if (lastCapture) releaseCapture(lastCapture);
  lastCapture = undefined;
}

/** Offers a picture of `view` to the system's share sheet. */
export async function shareImage(view: View): Promise<void> {
  discardSharedImage();
  lastCapture = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS gives a bare path, and sharing needs a URL.
  const uri = lastCapture.startsWith('/') ? `file://${lastCapture}` : lastCapture;
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share your shot' });
}
