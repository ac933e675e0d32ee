import type { PhaseMarker } from '@shot-analysis/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { IconButton, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import type { Playback } from '@/services/analyses/playback';
import { RoundSwitch } from './round-switch';
import { Timeline } from './timeline';

interface PlaybackControlsProps {
  playback: Playback;
  fps: number;
  markers: PhaseMarker[];
  /** Further switches, beside the markers. */
  children?: ReactNode;
}

export function PlaybackControls({ playback, fps, markers, children }: PlaybackControlsProps) {
  const styles = useStyles();
  const { playable, playing, loop, slow, pausedAt } = useStore(
    playback.store,
    useShallow(({ sec, trackSecs, ...switches }) => ({ ...switches, pausedAt: switches.playing ? null : sec })),
  );

  return (
    <View>
      <Timeline playback={playback} markers={markers} />
      <View style={styles.transport}>
        <RoundSwitch label="0.5× speed" face={{ text: '0.5×' }} on={slow} onPress={playback.toggleSlow} />
        <View style={styles.middle}>
          <IconButton icon="chevron-back" label="Previous frame" onPress={() => playback.nudge(-1 / fps)} />
          <IconButton
            icon={playing ? 'pause' : 'play'}
            label={playing ? 'Pause' : 'Play'}
            tone="page"
            disabled={!playable}
            onPress={playing ? playback.pause : playback.play}
            style={styles.play}
          />
          <IconButton icon="chevron-forward" label="Next frame" onPress={() => playback.nudge(1 / fps)} />
        </View>
        <RoundSwitch label="Loop" face={{ icon: 'repeat' }} on={loop} onPress={playback.toggleLoop} />
      </View>
      <View style={styles.markers}>
        {markers.map(({ label, sec }) => {
          const isHere = sec !== null && pausedAt !== null && Math.abs(sec - pausedAt) < 0.5 / fps;
          return (
            <Touchable
              key={label}
              aria-label={`Jump to ${label.toLowerCase()}`}
              disabled={sec === null}
              onPress={() => sec !== null && playback.seek(sec)}
              style={[styles.marker, isHere && styles.here]}
            >
              <Text
                weight={isHere ? 'medium' : 'regular'}
                tone={isHere ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.3}
                style={styles.phase}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  middle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  play: { borderRadius: RADIUS.round, backgroundColor: colors.ink },
  markers: { flexDirection: 'row', marginTop: SPACE.xs },
  marker: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.card,
  },
  here: { borderColor: colors.ink },
  phase: { textTransform: 'uppercase' },
}));
