import type { EventChange, NewEvent, RsvpAnswer, SchedulePage, ScheduleQuery, TeamEvent } from '@shot-analysis/core';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { reload, TEAMS_KEY } from './use-teams';

export type SchedulePeriod = ScheduleQuery['when'];

const scheduleKey = (teamId: string) => [...TEAMS_KEY, teamId, 'events'];

export function useSchedule(teamId: string, when: SchedulePeriod) {
  return useInfiniteQuery({
    queryKey: [...scheduleKey(teamId), when],
    initialPageParam: null as string | null,
    getNextPageParam: (page: SchedulePage & { serverAheadMs: number }) => page.nextCursor,
    async queryFn({ pageParam }) {
      const page = await api.get<SchedulePage>(`/teams/${teamId}/events`, { when, cursor: pageParam });
      return { ...page, serverAheadMs: Date.parse(page.now) - Date.now() };
    },
  });
}

export const reloadSchedule = (teamId: string) => reload(scheduleKey(teamId));

/** Shows the saved event at once. A refusal reloads too, since it means that the list is behind. */
async function save(teamId: string, request: Promise<TeamEvent>): Promise<void> {
  try {
    const saved = await request;
    const withSaved = (page: SchedulePage) => ({
      ...page,
      items: page.items.map((event) => (event.id === saved.id ? saved : event)),
    });
    queryClient.setQueriesData<InfiniteData<SchedulePage>>(
      { queryKey: scheduleKey(teamId) },
      (schedule) => schedule && { ...schedule, pages: schedule.pages.map(withSaved) },
    );
  } finally {
    void reloadSchedule(teamId);
  }
}

export const createEvent = (teamId: string, event: NewEvent) =>
  save(teamId, api.post(`/teams/${teamId}/events`, event));

export const changeEvent = ({ teamId, id }: TeamEvent, change: EventChange) =>
  save(teamId, api.patch(`/teams/${teamId}/events/${id}`, change));

export const answerEvent = ({ teamId, id }: TeamEvent, answer: RsvpAnswer) =>
  save(teamId, api.put(`/teams/${teamId}/events/${id}/rsvp`, { answer }));
