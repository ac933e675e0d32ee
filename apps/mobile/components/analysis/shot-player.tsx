import { phaseMarkers, type ScoredShot } from '@shot-analysis/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { Playback } from '@/services/analyses/playback';
import { PlaybackControls } from './playback-controls';
import type { Layers } from './replay-overlay';
import { RoundSwitch } from './round-switch';
import { ALL_LAYERS, ShotStage, type ShotVideo } from './shot-stage';

interface ShotPlayerProps {
  shot: Pick<ScoredShot, 'replay' | 'phases' | 'hand'>;
  video: ShotVideo;
  playback: Playback;
}

/** Leaves room for the controls and the score on the first screenful. */
const STAGE_SHARE_OF_WINDOW = 0.4;

export function ShotPlayer({ shot, video, playback }: ShotPlayerProps) {
  const height = Math.round(useWindowDimensions().height * STAGE_SHARE_OF_WINDOW);
  const [layers, setLayers] = useState(ALL_LAYERS);
  const [zoomed, setZoomed] = useState(true);

  return (
    <View>
      <ShotStage {...{ shot, video, playback, height, zoomed, layers }} label="Video of the shot" />
      <View style={styles.switches}>
        <LayerSwitches layers={layers} onChange={setLayers} />
        <RoundSwitch
          label="Zoom in on the shooter"
          face={{ icon: 'scan' }}
          on={zoomed}
          onPress={() => setZoomed(!zoomed)}
        />
      </View>
      <PlaybackControls playback={playback} fps={shot.replay.fps} markers={phaseMarkers(shot.phases)} />
    </View>
  );
}

export function LayerSwitches({ layers, onChange }: { layers: Layers; onChange: (layers: Layers) => void }) {
  const flip = (layer: keyof Layers) => () => onChange({ ...layers, [layer]: !layers[layer] });
  return (
    <>
      <RoundSwitch label="Skeleton" face={{ icon: 'body' }} on={layers.skeleton} onPress={flip('skeleton')} />
      <RoundSwitch label="Ball path" face={{ icon: 'basketball' }} on={layers.ball} onPress={flip('ball')} />
    </>
  );
}

const styles = StyleSheet.create({
  switches: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
