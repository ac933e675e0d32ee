import type { Assignment, Page, Team, TeamMember } from '@shot-analysis/core';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { keepOutboxOf } from '@/store/chat';
import { CREDITS_KEY } from './use-credits';

/** Every other key of this subject goes on from here, with the team's id. */
export const TEAMS_KEY = ['teams'];

export function useTeams() {
  return useQuery({
    queryKey: TEAMS_KEY,
    async queryFn() {
      const { items } = await api.get<Page<Team>>('/teams');
      forgetOtherTeams(items);
      return items;
    },
  });
}

/** Knows of leaving at once, a moment before the screens are drawn again. */
export function isOnTeam(teamId: string): boolean {
  return queryClient.getQueryData<Team[]>(TEAMS_KEY)?.some(({ id }) => id === teamId) ?? false;
}

export function useRoster(teamId: string) {
  return useQuery({
    queryKey: [...TEAMS_KEY, teamId, 'members'],
    queryFn: async () => (await api.get<Page<TeamMember>>(`/teams/${teamId}/members`)).items,
  });
}

/** Fetches again from the start: an answer that is already on its way may be older than the news. */
export async function reload(queryKey: QueryKey, { exact = false } = {}): Promise<void> {
  await queryClient.cancelQueries({ queryKey, exact });
  await queryClient.invalidateQueries({ queryKey, exact });
}

export async function reloadTeam(teamId: string): Promise<void> {
  await Promise.all([reload(TEAMS_KEY, { exact: true }), reload([...TEAMS_KEY, teamId]), reload(CREDITS_KEY)]);
}

/** Nothing of a team stays on the device of someone who is no longer on it. */
function forgetOtherTeams(mine: Team[]): void {
  const isMine = (teamId: unknown) => mine.some(({ id }) => id === teamId);
  keepOutboxOf(isMine);
  queryClient.removeQueries({
    queryKey: TEAMS_KEY,
    predicate: ({ queryKey: [, teamId] }) => teamId !== undefined && !isMine(teamId),
  });
}

function changeList(teamId: string, change: (teams: Team[]) => Team[]): void {
  queryClient.setQueryData<Team[]>(TEAMS_KEY, (teams = []) => change(teams));
  void reloadTeam(teamId);
}

function keep(team: Team): Team {
  changeList(team.id, (teams) =>
    teams.some(({ id }) => id === team.id) ? teams.map((old) => (old.id === team.id ? team : old)) : [...teams, team],
  );
  return team;
}

const drop = (teamId: string) => changeList(teamId, (teams) => teams.filter(({ id }) => id !== teamId));

/** A failure reloads the list, because the team may have been made all the same. */
export const createTeam = (name: string, clientId: string) =>
  api.post<Team>('/teams', { name, clientId }).then(keep, (error: unknown) => {
    void reload(TEAMS_KEY, { exact: true });
    throw error;
  });

export const joinTeam = (code: string) => api.post<Team>('/teams/join', { code }).then(keep);

export const replaceJoinCode = (teamId: string) => api.post<Team>(`/teams/${teamId}/join-code`).then(keep);

export const assignAnalyses = (teamId: string, assignment: Assignment) =>
  api.post<Team>(`/teams/${teamId}/assign`, assignment).then(keep);

export const leaveTeam = (teamId: string) => api.post(`/teams/${teamId}/leave`).then(() => drop(teamId));

export const deleteTeam = (teamId: string) => api.delete(`/teams/${teamId}`).then(() => drop(teamId));

export const promoteMember = (teamId: string, userId: string) =>
  api.post(`/teams/${teamId}/members/${userId}/promote`).then(() => void reloadTeam(teamId));

export const removeMember = (teamId: string, userId: string) =>
  api.delete(`/teams/${teamId}/members/${userId}`).then(() => void reloadTeam(teamId));
