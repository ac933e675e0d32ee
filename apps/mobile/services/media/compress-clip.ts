import type { Transfer } from './transfer';

/** The long side of 720p. Left alone, the compressor shrinks a clip to 640. */
const LONG_SIDE_PX = 1280;

/**
 * Gives a temporary 720p copy, or null when none could be made. The original is then sent as it is, since the server
 * can shrink it too.
 */
export async function compressClip(uri: string, { signal, onProgress }: Transfer): Promise<string | null> {
  try {
    // The package throws on import where its native half is missing, as in Expo Go.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { Video } = require('react-native-compressor') as typeof import('react-native-compressor');
    const getCancellationId = (id: string) => signal.addEventListener('abort', () => Video.cancelCompression(id));
    const options = { maxSize: LONG_SIDE_PX, progressDivider: 2, getCancellationId };
    const compressed = await Video.compress(uri, options, onProgress);
    // A failed export on iOS resolves to the original.
    return compressed === uri ? null : compressed;
  } catch {
    return null;
  }
}
