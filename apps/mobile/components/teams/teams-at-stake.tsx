import { isLastCoach } from '@shot-analysis/core';
import { QueryState, Section, Text } from '@/components/ui';
import { useTeams } from '@/hooks/use-teams';
import { HandOver } from './hand-over';
import { describeLoss } from './wording';

/** The teams that would go with the account. */
export function TeamsAtStake() {
  const teams = useTeams();
  if (!teams.data) return <QueryState query={teams} compact />;
  return teams.data.filter(isLastCoach).map((team) => (
    <Section key={team.id} title={team.name}>
      <Text>You are its only coach, so this team is deleted too. {describeLoss(team)}</Text>
      <HandOver team={team} />
    </Section>
  ));
}
