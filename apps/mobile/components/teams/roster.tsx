import { STANDINGS_WINDOW_DAYS, TEAM_ROLE_LABELS, type Team, type TeamMember } from '@shot-analysis/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, FigureStrip, List, OfflineBanner, PersonRow, QueryState, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';
import { reloadTeam, useRoster } from '@/hooks/use-teams';
import { useUser } from '@/store/session';
import { AssignSheet } from './assign-sheet';
import { InviteSheet } from './invite-sheet';
import { LeaveTeam } from './leave-team';
import { MemberSheet } from './member-sheet';
import { describeChange } from './wording';

export function Roster({ team }: { team: Team }) {
  const me = useUser();
  const roster = useRoster(team.id);
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const openMember = roster.data?.find(({ userId }) => userId === openUserId);
  const isCoach = team.role === 'coach';

  return (
    <>
      <List
        onRefresh={() => reloadTeam(team.id)}
        data={roster.data}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            onPress={isCoach && item.userId !== me.id ? () => setOpenUserId(item.userId) : undefined}
          />
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner message="This is the team as you last saw it." />
            {isCoach ? (
              <CoachTools team={team} members={roster.data} />
            ) : (
              <FigureStrip figures={[{ label: 'Your analyses from this team', value: team.grantBalance }]} />
            )}
            <Text variant="caption" tone="muted" style={styles.legend}>
              Last score · change over {STANDINGS_WINDOW_DAYS} days
            </Text>
          </>
        }
        ListEmptyComponent={<QueryState query={roster} compact />}
        ListFooterComponent={<LeaveTeam team={team} />}
      />
      {openMember && <MemberSheet teamId={team.id} member={openMember} onClose={() => setOpenUserId(null)} />}
    </>
  );
}

function CoachTools({ team, members }: { team: Team; members?: TeamMember[] }) {
  const online = useOnline();
  const [sheet, setSheet] = useState<'assign' | 'invite' | null>(null);
  const close = () => setSheet(null);
  const playersFirst = ['player', 'coach'].flatMap((role) => members?.filter((member) => member.role === role) ?? []);

  return (
    <>
      <FigureStrip
        figures={[
          { label: 'Team balance', value: team.analysisBalance ?? 0 },
          { label: 'Assigned, not yet used', value: team.unusedGrants ?? 0 },
        ]}
      />
      <View style={styles.buttons}>
        <Button
          label="Assign"
          compact
          disabled={!online || !members}
          onPress={() => setSheet('assign')}
          style={styles.button}
        />
        <Button label="Invite" compact variant="outline" onPress={() => setSheet('invite')} style={styles.button} />
      </View>
      {sheet === 'assign' && <AssignSheet team={team} members={playersFirst} onClose={close} />}
      {sheet === 'invite' && <InviteSheet team={team} onClose={close} />}
    </>
  );
}

function MemberRow({ member, onPress }: { member: TeamMember; onPress?: () => void }) {
  const { displayName, role, grantBalance, lastScore, improvement } = member;
  const change = describeChange(improvement);
  const spoken = `Last score ${lastScore ?? 'none'}, change ${improvement === null ? 'none' : change.text}`;
  return (
    <PersonRow
      name={displayName}
      detail={TEAM_ROLE_LABELS[role] + (grantBalance ? ` · ${grantBalance} to use` : '')}
      onPress={onPress}
    >
      <View accessible role="img" aria-label={spoken} style={styles.figures}>
        <Text variant="score" tone={lastScore === null ? 'muted' : 'ink'}>
          {lastScore ?? '–'}
        </Text>
        <Text weight="bold" tone={change.tone} style={styles.change}>
          {change.text}
        </Text>
      </View>
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  legend: { textAlign: 'right', marginBottom: -SPACE.sm, paddingRight: SPACE.lg },
  buttons: { flexDirection: 'row', gap: SPACE.md },
  button: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  change: { minWidth: 32, textAlign: 'right' },
});
