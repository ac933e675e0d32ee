import type { ChatMessage, Page } from '@shot-analysis/core';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { TEAMS_KEY } from './use-teams';

type History = InfiniteData<Page<ChatMessage>>;

const threadKey = (teamId: string) => [...TEAMS_KEY, teamId, 'messages'];

/** A message can come by socket, by receipt and in a page. The thread has it once, in the server's order. */
function newestFirst({ pages }: History): ChatMessage[] {
  const byId = new Map(pages.flatMap(({ items }) => items.map((message) => [message.id, message] as const)));
  return [...byId.values()].sort((a, b) => b.seq - a.seq);
}

export function useThread(teamId: string) {
  return useInfiniteQuery({
    queryKey: threadKey(teamId),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<ChatMessage>) => page.nextCursor,
    queryFn: ({ pageParam }) =>
      api.get<Page<ChatMessage>>(`/teams/${teamId}/messages`, { cursor: pageParam, limit: 50 }),
    select: newestFirst,
  });
}

function changeThread(teamId: string, change: (items: ChatMessage[], isNewestPage: boolean) => ChatMessage[]): void {
  const queryKey = threadKey(teamId);
  const apply = () =>
    queryClient.setQueryData<History>(queryKey, (history) => {
      const pages = history?.pages.map((page, index) => ({ ...page, items: change(page.items, index === 0) }));
      return history && pages && { ...history, pages };
    });
  apply();
  // History that is on its way may have been read before this change, and would overwrite it.
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query && query.state.fetchStatus !== 'idle') query.promise?.then(apply, () => {});
}

export function addToThread(message: ChatMessage): void {
  changeThread(message.teamId, (items, isNewestPage) =>
    isNewestPage && !items.some(({ id }) => id === message.id) ? [message, ...items] : items,
  );
}

export function removeFromThread(message: { teamId: string; id: string }): void {
  changeThread(message.teamId, (items) => items.filter(({ id }) => id !== message.id));
}

export async function deleteMessage(message: ChatMessage): Promise<void> {
  await api.delete(`/teams/${message.teamId}/messages/${message.id}`);
  removeFromThread(message);
}
