import { useEvent } from 'expo';
import { useVideoPlayer, type VideoSource } from 'expo-video';

/** A video player that leaves the user's music playing. */
export function useSilentPlayer(source: VideoSource) {
  const player = useVideoPlayer(source, (created) => {
    created.muted = true;
    // Whatever its documentation says, iOS starts on `doNotMix`, which stops other audio even for a muted video.
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  return { player, failed: status === 'error' };
}
