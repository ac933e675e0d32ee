import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '@/utils/new-id';

/** Each has its own switch in Settings. */
export type PushTopic = 'results' | 'chat' | 'events';

export interface PushMessage {
  /** A message with an id seen before is dropped. */
  id: string;
  topic: PushTopic;
  text: string;
  /** The path of the screen that it opens. */
  path: string;
}

export interface Push {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** Returns the function that ends the subscription. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

const TOKEN_KEY = 'push-token';

/** Push with no vendor: the app itself calls `emit` when polling or the chat socket brings news. */
function createLocalPush(): Push & { emit(message: PushMessage): void } {
  const listeners = new Set<(message: PushMessage) => void>();
  const seen = new Set<string>();

  return {
    // Its messages show inside the app, which needs no leave from the system.
    requestPermission: async () => true,
    async getToken() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${newId()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(message) {
      if (seen.has(message.id)) return;
      seen.add(message.id);
      listeners.forEach((listener) => listener(message));
    },
  };
}

export const localPush = createLocalPush();
