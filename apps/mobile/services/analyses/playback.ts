import { insideFrame, type TimeSpan } from '@shot-analysis/core';
import type { VideoPlayer } from 'expo-video';
import { createStore } from 'zustand';

interface Track {
  player: VideoPlayer;
  /** Where this video's own clock stands when the shared one is at 0. */
  offsetSec: number;
  fps: number;
}

interface PlaybackState {
  /** On the shared clock. */
  sec: number;
  /** While playing, where each video really is on its own clock, so that its overlay cannot drift from it. */
  trackSecs: Record<string, number>;
  playable: boolean;
  playing: boolean;
  loop: boolean;
  slow: boolean;
}

export type Playback = ReturnType<typeof createPlayback>;

const SLOW_RATE = 0.5;

/** One clock and one set of controls for any number of videos. With none attached it can still be wound by hand. */
export function createPlayback(span: TimeSpan, startSec: number) {
  const tracks = new Map<string, Track>();
  const store = createStore<PlaybackState>(() => ({
    sec: startSec,
    trackSecs: {},
    playable: false,
    playing: false,
    loop: true,
    slow: false,
  }));
  let nextFrame = 0;
  let untouched = true;
  /** A phone's player goes on reporting the old time until a seek has finished. */
  let rewinding = false;

  function cue({ player, offsetSec, fps }: Track): void {
    player.currentTime = insideFrame(store.getState().sec + offsetSec, { fps });
  }

  function windTo(sec: number): void {
    store.setState({ sec: Math.min(Math.max(sec, span.from), span.to), trackSecs: {} });
    tracks.forEach(cue);
  }

  function followPlayers(): void {
    const [lead] = tracks.values();
    if (!lead) return;
    const sec = lead.player.currentTime - insideFrame(lead.offsetSec, lead);
    if (sec < span.to) {
      rewinding = false;
      const trackSecs = Object.fromEntries([...tracks].map(([key, { player }]) => [key, player.currentTime]));
      store.setState({ sec, trackSecs });
    } else reachEnd();
  }

  function tick(): void {
    nextFrame = requestAnimationFrame(tick);
    followPlayers();
  }

  function run({ player }: Track): void {
    // On iOS setting the rate also starts the player, so it is set only here.
    player.playbackRate = store.getState().slow ? SLOW_RATE : 1;
    player.play();
  }

  function reachEnd(): void {
    if (rewinding || !store.getState().playing) return;
    if (!store.getState().loop) return seek(span.to);
    rewinding = true;
    windTo(span.from);
    tracks.forEach(run);
  }

  /** Stops on the frame at `sec`. */
  function seek(sec: number): void {
    untouched = false;
    cancelAnimationFrame(nextFrame);
    store.setState({ playing: false });
    tracks.forEach(({ player }) => player.pause());
    windTo(sec);
  }

  function play(): void {
    if (untouched || store.getState().sec >= span.to) windTo(span.from);
    untouched = rewinding = false;
    store.setState({ playing: true });
    tracks.forEach(run);
    cancelAnimationFrame(nextFrame);
    nextFrame = requestAnimationFrame(tick);
  }

  function pause(): void {
    if (store.getState().playing) seek(store.getState().sec);
  }

  /** Returns the function that lets the video go. That never touches the player, which a phone has released by then. */
  function attach(key: string, track: Track): () => void {
    const { player } = track;
    tracks.set(key, track);
    store.setState({ playable: true });
    let loaded = player.status === 'readyToPlay';
    const subscriptions = [
      player.addListener('playToEnd', reachEnd),
      player.addListener('statusChange', ({ status }) => {
        if (loaded || status !== 'readyToPlay') return;
        loaded = true;
        cue(track);
      }),
    ];
    cue(track);
    if (store.getState().playing) run(track);

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      tracks.delete(key);
      if (tracks.size > 0) return;
      cancelAnimationFrame(nextFrame);
      store.setState({ playable: false, playing: false, trackSecs: {} });
    };
  }

  return {
    span,
    store,
    attach,
    play,
    pause,
    seek,
    nudge: (bySec: number) => seek(store.getState().sec + bySec),
    toggleLoop: () => store.setState(({ loop }) => ({ loop: !loop })),
    toggleSlow() {
      store.setState(({ slow }) => ({ slow: !slow }));
      if (store.getState().playing) tracks.forEach(run);
    },
  };
}
