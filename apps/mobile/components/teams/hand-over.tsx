import type { Team } from '@shot-analysis/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, QueryState, SettingsRow } from '@/components/ui';
import { useRoster } from '@/hooks/use-teams';
import { usePromotion } from './member-sheet';

/** Offers a team's only coach the way to keep it alive without them. */
export function HandOver({ team, onDone }: { team: Team; onDone?: () => void }) {
  const [isChoosing, setChoosing] = useState(false);
  const roster = useRoster(team.id);
  const promotion = usePromotion(team.id, onDone);

  if (team.memberCount === 1) return null;
  if (!isChoosing)
    return <Button label="Make someone a coach instead" variant="outline" onPress={() => setChoosing(true)} />;
  if (!roster.data) return <QueryState query={roster} compact />;
  return (
    <View>
      {roster.data
        .filter(({ role }) => role === 'player')
        .map((player) => (
          <SettingsRow
            key={player.userId}
            label={player.displayName}
            value="Make coach"
            busy={promotion.isPending && promotion.variables.userId === player.userId}
            onPress={() => promotion.mutate(player)}
          />
        ))}
    </View>
  );
}
