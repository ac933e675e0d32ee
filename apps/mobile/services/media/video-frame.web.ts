import { withVideoAt } from './video-element.web';

export function videoFrame(uri: string, sec: number): Promise<string> {
  return withVideoAt(uri, sec, (video) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.9);
  });
}
