import { spanAroundRelease, type FinishedAnalysis } from '@shot-analysis/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PlaybackControls } from '@/components/analysis/playback-controls';
import { LayerSwitches } from '@/components/analysis/shot-player';
import { ALL_LAYERS, ShotStage } from '@/components/analysis/shot-stage';
import { SPACE } from '@/constants/layout';
import { useMediaUri } from '@/hooks/use-analysis';
import { usePlayback } from '@/hooks/use-playback';

const STAGE_SHARE_OF_WINDOW = 0.32;
const MARKERS = [{ label: 'Release', sec: 0 }];

/** Two shots side by side on one clock, whose zero is the release of each. */
export function PairedVideos({ older, newer }: { older: FinishedAnalysis; newer: FinishedAnalysis }) {
  const height = Math.round(useWindowDimensions().height * STAGE_SHARE_OF_WINDOW);
  const [layers, setLayers] = useState(ALL_LAYERS);
  const clips = [
    { shot: older, video: useMediaUri(older, 'video', older.videoUrl), label: 'Video of the older shot' },
    { shot: newer, video: useMediaUri(newer, 'video', newer.videoUrl), label: 'Video of the newer shot' },
  ];
  const span = spanAroundRelease(
    clips.map(({ shot }) => ({ releaseSec: shot.phases.release, durationSec: shot.durationSec })),
  );
  const playback = usePlayback(span, 0);

  return (
    <View>
      <View style={styles.pair}>
        {clips.map((clip) => (
          <View key={clip.label} style={styles.half}>
            <ShotStage {...clip} {...{ playback, height, layers }} offsetSec={clip.shot.phases.release} />
          </View>
        ))}
      </View>
      <PlaybackControls playback={playback} fps={Math.max(older.replay.fps, newer.replay.fps)} markers={MARKERS}>
        <LayerSwitches layers={layers} onChange={setLayers} />
      </PlaybackControls>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.xs },
  half: { flex: 1 },
});
