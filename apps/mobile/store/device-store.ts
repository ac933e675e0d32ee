import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that belongs to the device, so it outlives a sign-out. Start-up loads it before the first frame. */
export function createDeviceStore<State>(name: string, defaults: State) {
  return create<State>()(
    persist(() => defaults, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
}
