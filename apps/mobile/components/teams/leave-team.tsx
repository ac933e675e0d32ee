import { isLastCoach, type Team } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, SettingsRow, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { deleteTeam, leaveTeam } from '@/hooks/use-teams';
import { confirm } from '@/store/confirmation';
import { notify } from '@/store/notice';
import { countAnalyses } from '@/utils/words';
import { HandOver } from './hand-over';
import { describeLoss } from './wording';

function backToTeams(news: string): void {
  router.dismissTo('/teams');
  notify(news);
}

/** The rows that end the roster: Leave team and, for a coach, Delete team. */
export function LeaveTeam({ team }: { team: Team }) {
  const [sheet, setSheet] = useState<'leave' | 'delete' | null>(null);
  const close = () => setSheet(null);

  const leaving = useAction(async () => {
    const returned = team.grantBalance ? `The team gets back ${countAnalyses(team.grantBalance)}. ` : '';
    const message = `${returned}You keep your shots and scores, and need a code to join again.`;
    if (!(await confirm({ title: `Leave ${team.name}?`, message, confirmLabel: 'Leave' }))) return;
    await leaveTeam(team.id);
    backToTeams(`You left ${team.name}.`);
  });
  const deletion = useAction(async () => {
    await deleteTeam(team.id);
    backToTeams(`${team.name} was deleted.`);
  });

  return (
    <View>
      <SettingsRow
        label="Leave team"
        destructive
        busy={leaving.isPending}
        onPress={() => (isLastCoach(team) ? setSheet('leave') : leaving.mutate())}
      />
      {team.role === 'coach' && <SettingsRow label="Delete team" destructive onPress={() => setSheet('delete')} />}
      {sheet && (
        <Sheet title={sheet === 'leave' ? 'You are the only coach' : `Delete ${team.name}?`} onClose={close}>
          {sheet === 'leave' && <Text>A team needs a coach, so hand it over or delete it before you leave.</Text>}
          <Text>{describeLoss(team)} This cannot be undone.</Text>
          {isLastCoach(team) ? (
            <HandOver team={team} onDone={close} />
          ) : (
            <Text tone="muted">It has another coach, so you could leave it instead.</Text>
          )}
          <Button
            label="Delete for good"
            variant="danger"
            busy={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </Sheet>
      )}
    </View>
  );
}
