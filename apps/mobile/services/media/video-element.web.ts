const GIVE_UP_MS = 10_000;

/** Opens a video off screen, winds it to `sec` and lends it to `read`. */
export function withVideoAt<Result>(
  uri: string,
  sec: number,
  read: (video: HTMLVideoElement) => Result,
): Promise<Result> {
  const video = document.createElement('video');
  return new Promise<void>((resolve, reject) => {
    video.onloadedmetadata = () => (video.currentTime = sec);
    video.onseeked = () => resolve();
    video.onerror = () => reject(new Error('This browser cannot play the video.'));
    setTimeout(video.onerror, GIVE_UP_MS);
    Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: uri });
  })
    .then(() => read(video))
    .finally(() => {
      video.removeAttribute('src');
      video.load();
    });
}
