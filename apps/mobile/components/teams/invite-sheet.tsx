import type { Team } from '@shot-analysis/core';
import { Share, StyleSheet } from 'react-native';
import { Button, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { replaceJoinCode } from '@/hooks/use-teams';
import { confirm } from '@/store/confirmation';
import { notify } from '@/store/notice';

export function InviteSheet({ team, onClose }: { team: Team; onClose: () => void }) {
  const replace = useAction(async () => {
    const message = 'The old code stops working. Everyone already on the team stays.';
    if (await confirm({ title: 'Replace the code?', message, confirmLabel: 'Replace' })) await replaceJoinCode(team.id);
  });

  function share() {
    Share.share({ message: `Join ${team.name}: open Teams, tap Join team and enter ${team.joinCode}.` }).catch(
      (error: Error) => error.name !== 'AbortError' && notify('Sharing is not available here. Copy the code instead.'),
    );
  }

  return (
    <Sheet title="Invite players" onClose={onClose}>
      <Text variant="hero" center selectable style={styles.code}>
        {team.joinCode}
      </Text>
      <Text tone="muted" center>
        Players open Teams, tap Join team and enter this code. Anyone who has it can join.
      </Text>
      <Button label="Share code" icon="share-outline" onPress={share} />
      <Button label="Replace code" variant="outline" busy={replace.isPending} onPress={() => replace.mutate()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: SPACE.sm } });
