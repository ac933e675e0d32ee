import type { TimeSpan } from '@shot-analysis/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createPlayback, type Playback } from '@/services/analyses/playback';

/** Starts paused at `startSec`, and pauses when its screen or the app is left. */
export function usePlayback(span: TimeSpan, startSec: number): Playback {
  const [playback] = useState(() => createPlayback(span, startSec));
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) playback.pause();
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && playback.pause());
    return () => leaving.remove();
  }, [focused, playback]);

  return playback;
}
