import { insideFrame, placeOnShooter, placeWholePicture, type Placement, type ScoredShot } from '@shot-analysis/core';
import { VideoView } from 'expo-video';
import { useEffect, useId, useMemo, type ComponentProps } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { useSilentPlayer } from '@/hooks/use-silent-player';
import { themedStyles, useColors } from '@/hooks/use-theme';
import type { Playback } from '@/services/analyses/playback';
import { ReplayOverlay, type Layers } from './replay-overlay';

/** An address, or a bundled file's number. Undefined while it is on its way, and null when it cannot be had. */
export type ShotVideo = string | number | null | undefined;

interface Clock {
  playback: Playback;
  trackKey: string;
  offsetSec: number;
}

interface ShotStageProps {
  shot: Pick<ScoredShot, 'replay' | 'phases' | 'hand'>;
  video: ShotVideo;
  playback: Playback;
  offsetSec?: number;
  height: number;
  label: string;
  zoomed?: boolean;
  layers?: Layers;
}

const NOT_HERE = 'The video is not on this device';

export const ALL_LAYERS: Layers = { skeleton: true, ball: true };

/** A shot's video with its overlay. One placement positions both, so they cannot come apart. */
export function ShotStage(props: ShotStageProps) {
  const { shot, video, playback, offsetSec = 0, height, label, zoomed = true, layers = ALL_LAYERS } = props;
  const { replay, phases, hand } = shot;
  const styles = useStyles();
  const colors = useColors();
  const clock = { playback, offsetSec, trackKey: useId() };
  const { width, onLayout } = useMeasuredWidth();
  const picture = useMemo(
    () => (zoomed ? placeOnShooter(replay, phases, { width, height }) : placeWholePicture(replay, { width, height })),
    [zoomed, replay, phases, width, height],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={video === null ? `${label}. ${NOT_HERE}` : label}
      onLayout={onLayout}
      style={[styles.stage, { height }]}
    >
      {video ? <Picture key={video} {...clock} video={video} fps={replay.fps} picture={picture} /> : null}
      {width > 0 && <LiveOverlay {...clock} {...{ replay, hand, picture, layers }} stage={{ width, height }} />}
      {video === undefined && <ActivityIndicator aria-hidden color={colors.onMedia} style={StyleSheet.absoluteFill} />}
      {video === null && <Remark text={NOT_HERE} />}
    </View>
  );
}

interface PictureProps extends Clock {
  video: string | number;
  fps: number;
  picture: Placement;
}

function Picture({ video, fps, picture, playback, trackKey, offsetSec }: PictureProps) {
  const { player, failed } = useSilentPlayer(video);
  useEffect(
    () => (failed ? undefined : playback.attach(trackKey, { player, offsetSec, fps })),
    [failed, playback, trackKey, player, offsetSec, fps],
  );

  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="fill"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default surface is not clipped by the stage.
        surfaceType="textureView"
        style={{ position: 'absolute', pointerEvents: 'none', ...picture }}
      />
      {failed && <Remark text="The video could not be played" />}
    </>
  );
}

/** The only part of the stage that is drawn again for each frame. */
function LiveOverlay({
  playback,
  trackKey,
  offsetSec,
  ...overlay
}: Clock & Omit<ComponentProps<typeof ReplayOverlay>, 'sec'>) {
  const sec = useStore(
    playback.store,
    (state) => state.trackSecs[trackKey] ?? insideFrame(state.sec + offsetSec, overlay.replay),
  );
  return <ReplayOverlay {...overlay} sec={sec} />;
}

function Remark({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="onMedia" center style={useStyles().remark}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.media },
  remark: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, bottom: SPACE.xs },
}));
