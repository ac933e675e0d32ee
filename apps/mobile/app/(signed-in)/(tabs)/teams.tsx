import { TEAM_ROLE_LABELS, type Team } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddTeamSheet, type WayToAdd } from '@/components/teams/add-team-sheet';
import { Button, EmptyState, Icon, OfflineBanner, PersonRow, QueryState, Screen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';
import { useTeams } from '@/hooks/use-teams';
import { countOf } from '@/utils/words';

const openTeam = ({ id }: Team) => router.push(`/team/${id}`);

export default function TeamsScreen() {
  const teams = useTeams();
  const online = useOnline();
  const [sheet, setSheet] = useState<WayToAdd | null>(null);
  const close = () => setSheet(null);

  function showAdded(team: Team) {
    close();
    openTeam(team);
  }

  const buttons = (
    <View style={styles.list}>
      <Button label="Join team" disabled={!online} onPress={() => setSheet('Join')} />
      <Button label="Create team" variant="outline" disabled={!online} onPress={() => setSheet('Create')} />
    </View>
  );

  return (
    <Screen title="Teams" onRefresh={teams.refetch}>
      <OfflineBanner message="Joining or creating a team needs a connection." />
      {!teams.data ? (
        <QueryState query={teams} />
      ) : teams.data.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No teams yet"
          message="Join with the code from your coach, or create a team to coach."
        >
          {buttons}
        </EmptyState>
      ) : (
        <>
          <View style={styles.list}>
            {teams.data.map((team) => (
              <PersonRow
                key={team.id}
                name={team.name}
                detail={`${TEAM_ROLE_LABELS[team.role]} · ${countOf(team.memberCount, 'member')}`}
                onPress={() => openTeam(team)}
              >
                <Icon name="chevron-forward" size={20} tone="muted" />
              </PersonRow>
            ))}
          </View>
          {buttons}
        </>
      )}
      {sheet && <AddTeamSheet way={sheet} onAdded={showAdded} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
