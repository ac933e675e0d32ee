import type { PushTopic } from '@/services/push';
import { createDeviceStore } from './device-store';

export type Units = 'metric' | 'imperial';

interface Preferences {
  units: Units;
  notifications: Record<PushTopic, boolean>;
}

const usesFeetAndInches = /-US\b/.test(Intl.DateTimeFormat().resolvedOptions().locale);

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  units: usesFeetAndInches ? 'imperial' : 'metric',
  notifications: { results: true, chat: true, events: true },
});
