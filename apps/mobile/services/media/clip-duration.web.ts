import type { ImagePickerAsset } from 'expo-image-picker';
import { movieHeaderDuration } from './movie-header';
import { withVideoAt } from './video-element.web';

const PAST_ANY_END_SEC = 1e6;

export async function clipDuration({ duration, uri, file }: ImagePickerAsset): Promise<number | null> {
  // A browser's own recording states no length, and tells it only once it has been wound to the end.
  if (duration === Infinity) return withVideoAt(uri, PAST_ANY_END_SEC, (video) => video.duration).catch(() => null);
  // Many browsers cannot open an iPhone's HEVC, which the server can.
  return duration || (file ? movieHeaderDuration(file) : null);
}
