import type { Team } from '@shot-analysis/core';
import { router, useLocalSearchParams } from 'expo-router';
import { Keyboard } from 'react-native';
import { Chat } from '@/components/teams/chat';
import { Leaderboard } from '@/components/teams/leaderboard';
import { Roster } from '@/components/teams/roster';
import { Schedule } from '@/components/teams/schedule';
import { EmptyState, Pager, QueryState, Screen, SubTabs } from '@/components/ui';
import { useTeams } from '@/hooks/use-teams';

const TABS = [
  { value: 'roster', label: 'Roster' },
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'schedule', label: 'Schedule' },
  { value: 'chat', label: 'Chat' },
] as const;
type Tab = (typeof TABS)[number]['value'];

function pageOf(tab: Tab, team: Team) {
  switch (tab) {
    case 'roster':
      return <Roster team={team} />;
    case 'leaderboard':
      return <Leaderboard teamId={team.id} />;
    case 'schedule':
      return <Schedule team={team} />;
    case 'chat':
      return <Chat team={team} />;
  }
}

/** The sub-tab is part of the address, so that a notice can open it. */
function openTab(tab: Tab) {
  Keyboard.dismiss();
  router.setParams({ tab });
}

export default function TeamScreen() {
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const teams = useTeams();
  const team = teams.data?.find(({ id }) => id === params.id);
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'roster';

  if (!team) {
    return (
      <Screen title="Team">
        {teams.data ? (
          <EmptyState
            icon="people-outline"
            title="You are not on this team"
            message="It was deleted, or you were removed. Your shots and scores stay yours."
            action={{ label: 'See my teams', onPress: () => router.dismissTo('/teams') }}
          />
        ) : (
          <QueryState query={teams} />
        )}
      </Screen>
    );
  }

  return (
    <Screen key={team.id} title={team.name} layout="fill">
      <SubTabs options={TABS} value={tab} onChange={openTab} />
      <Pager pages={TABS} value={tab} onChange={openTab} renderPage={(page) => pageOf(page, team)} />
    </Screen>
  );
}
