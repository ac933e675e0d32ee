import { getThumbnailAsync } from 'expo-video-thumbnails';

/** A temporary picture of the video at `sec`. Android gives the nearest key frame, so draw nothing over it. */
export async function videoFrame(uri: string, sec: number): Promise<string> {
  return (await getThumbnailAsync(uri, { time: Math.round(sec * 1000), quality: 0.8 })).uri;
}
