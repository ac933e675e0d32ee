import type { ImagePickerAsset } from 'expo-image-picker';

/** In seconds, or null when the file is not a video that can be read. On a phone the picker counts milliseconds. */
export async function clipDuration({ duration }: ImagePickerAsset): Promise<number | null> {
  return duration ? duration / 1000 : null;
}
