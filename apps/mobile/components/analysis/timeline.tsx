import type { PhaseMarker } from '@shot-analysis/core';
import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { themedStyles } from '@/hooks/use-theme';
import type { Playback } from '@/services/analyses/playback';

const KNOB = 14;
const SPOKEN_STEP_SEC = 0.25;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Drag to wind the video. A tick stands at each phase. */
export function Timeline({ playback, markers }: { playback: Playback; markers: PhaseMarker[] }) {
  const styles = useStyles();
  const sec = useStore(playback.store, (state) => state.sec);
  const { width, onLayout } = useMeasuredWidth();
  const leftEdge = useRef(0);
  const { from, to } = playback.span;
  const travel = Math.max(width - KNOB, 1);
  const xOf = (at: number) => Math.min(Math.max((at - from) / (to - from), 0), 1) * travel;

  function wind({ nativeEvent }: GestureResponderEvent) {
    playback.seek(from + ((nativeEvent.pageX - leftEdge.current - KNOB / 2) / travel) * (to - from));
  }

  function grab(event: GestureResponderEvent) {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    wind(event);
    // Keeps Android's scroll view from taking the drag.
    return true;
  }

  return (
    <View
      accessible
      // VoiceOver can move the control only under this older name. A browser reads it as "slider".
      accessibilityRole="adjustable"
      aria-label="Position in the video"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((xOf(sec) / travel) * 100)}
      aria-valuetext={`${sec.toFixed(2)} seconds`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        playback.nudge(nativeEvent.actionName === 'increment' ? SPOKEN_STEP_SEC : -SPOKEN_STEP_SEC)
      }
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={wind}
      style={styles.timeline}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: xOf(sec) + KNOB / 2 }]} />
        {markers.map(({ label, sec: at }) =>
          at === null ? null : <View key={label} style={[styles.tick, { left: xOf(at) + KNOB / 2 - 1 }]} />,
        )}
        <View style={[styles.knob, { left: xOf(sec) }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  timeline: { height: TOUCH_TARGET, justifyContent: 'center', userSelect: 'none' },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  played: { height: 4, borderRadius: RADIUS.round, backgroundColor: colors.ink },
  tick: { position: 'absolute', width: 2, height: 12, backgroundColor: colors.outline },
  knob: { position: 'absolute', width: KNOB, height: KNOB, borderRadius: RADIUS.round, backgroundColor: colors.ink },
}));
