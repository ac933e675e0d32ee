import type { ProfileChange, ServerInfo, User } from '@shot-analysis/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { rememberUser } from '@/services/session';
import { deviceTimeZone } from '@/utils/time-zone';

const PROFILE_QUERY = ['profile-sync'];

export function useServerInfo() {
  return useQuery({ queryKey: ['info'], queryFn: () => api.get<ServerInfo>('/info', undefined, { guest: true }) });
}

export async function saveProfile(change: ProfileChange): Promise<void> {
  const user = await api.patch<User>('/me', change);
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY });
  await rememberUser(user);
}

async function syncProfile({ signal }: { signal: AbortSignal }): Promise<null> {
  const user = await api.get<User>('/me', undefined, { signal });
  await rememberUser(user);
  const timezone = deviceTimeZone();
  if (user.timezone !== timezone) {
    await rememberUser(await api.patch<User>('/me', { timezone }, { signal }));
    // Weeks and months have moved with the zone.
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== PROFILE_QUERY[0] });
  }
  return null;
}

/** Renews the stored user, and keeps their time zone in step with the device, at each start, return and reconnection. */
export function useProfileSync(): void {
  useQuery({ queryKey: PROFILE_QUERY, queryFn: syncProfile, meta: { persist: false } });
}
