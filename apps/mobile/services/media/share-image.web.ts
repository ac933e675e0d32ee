import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const FILE_NAME = 'my-shot.png';

/** A browser keeps no file of the picture. */
export function discardSharedImage(): void {}

/** Uses the system's share sheet where the browser has one, and saves the picture elsewhere. */
export async function shareImage(view: View): Promise<void> {
  const picture = await captureRef(view, { format: 'png', result: 'data-uri' });
  const files = [new File([await (await fetch(picture)).blob()], FILE_NAME, { type: 'image/png' })];
  if (!navigator.canShare?.({ files })) {
    return Object.assign(document.createElement('a'), { href: picture, download: FILE_NAME }).click();
  }
  await navigator.share({ files }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
