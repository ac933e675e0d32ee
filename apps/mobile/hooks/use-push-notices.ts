import { useQuery } from '@tanstack/react-query';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { usePush } from '@/contexts/push';
import { api } from '@/services/api';
import { notify } from '@/store/notice';
import { usePreferences } from '@/store/preferences';

/** Gives the server this device's token, and shows the messages that the user has left switched on. */
export function usePushNotices(): void {
  const push = usePush();
  const pathname = usePathname();

  useQuery({
    queryKey: ['device-registration'],
    staleTime: Infinity,
    meta: { persist: false },
    async queryFn() {
      const allowed = await push.requestPermission();
      if (allowed) await api.post('/devices', { token: await push.getToken(), platform: Platform.OS });
      return allowed;
    },
  });

  useEffect(
    () =>
      push.onMessage(({ topic, text, path }) => {
        if (!usePreferences.getState().notifications[topic] || path === pathname) return;
        notify({ message: text, action: { label: 'Open', onPress: () => router.navigate(path as Href) } });
      }),
    [push, pathname],
  );
}
