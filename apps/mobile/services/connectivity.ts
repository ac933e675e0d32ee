import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api } from './api';

const FIRST_PROBE_MS = 1000;
const SLOWEST_PROBE_MS = 8000;
const PROBE_TIMEOUT_MS = 5000;

/**
 * Keeps react-query's `onlineManager`, the app's one record of being online, true to the facts. A lost network or
 * an unanswered request turns it off; only an answer from the server turns it on again.
 */
export function watchConnectivity(): void {
  let nextProbe: ReturnType<typeof setTimeout> | undefined;

  // The client itself reports how the request went.
  const probe = () => api.get('/health', undefined, { guest: true, timeout: PROBE_TIMEOUT_MS }).catch(() => {});

  function keepProbing(delayMs: number) {
    clearTimeout(nextProbe);
    if (onlineManager.isOnline()) return;
    nextProbe = setTimeout(() => {
      if (focusManager.isFocused()) void probe();
      keepProbing(Math.min(delayMs * 1.5, SLOWEST_PROBE_MS));
    }, delayMs);
  }

  // Left alone, NetInfo tests the internet by calling a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? setOnline(false) : void probe())),
  );
  onlineManager.subscribe(() => keepProbing(FIRST_PROBE_MS));
  keepProbing(FIRST_PROBE_MS);

  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !onlineManager.isOnline()) void probe();
  });
}
