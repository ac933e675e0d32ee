import type { PickedClip } from './pick-clip';
import type { Transfer } from './transfer';
import { discardTemporary } from './user-files';

/** The long side of 720p. Left alone, the compressor shrinks a clip to 640. */
const LONG_SIDE_PX = 1280;
const LENGTH_SLACK_SEC = 0.5;

/**
 * Gives a temporary 720p copy, or null when none could be made. The original is then sent as it is, since the server
 * can shrink it too.
 */
export async function compressClip(clip: PickedClip, { signal, onProgress }: Transfer): Promise<string | null> {
  try {
    // The package throws on import where its native half is missing, as in Expo Go.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { Video, getVideoMetaData } = require('react-native-compressor') as typeof import('react-native-compressor');
    const getCancellationId = (id: string) => signal.addEventListener('abort', () => Video.cancelCompression(id));
    const options = { maxSize: LONG_SIDE_PX, progressDivider: 2, getCancellationId };
    const copy = await Video.compress(clip.uri, options, onProgress);
    // A failed export on iOS resolves to the original.
    if (copy === clip.uri) return null;

    // Android reports success, with a broken file, when its encoder fails. The copy is about to replace the original.
    const copied = await getVideoMetaData(copy).catch(() => null);
    if (copied && Math.abs(copied.duration - clip.durationSec) < LENGTH_SLACK_SEC) return copy;
    discardTemporary(copy);
    return null;
  } catch {
    return null;
  }
}
