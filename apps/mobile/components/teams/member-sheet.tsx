import type { TeamMember } from '@shot-analysis/core';
import { View } from 'react-native';
import { SettingsRow, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { promoteMember, removeMember } from '@/hooks/use-teams';
import { confirm } from '@/store/confirmation';
import { notify } from '@/store/notice';
import { countAnalyses } from '@/utils/words';

export function usePromotion(teamId: string, onDone?: () => void) {
  return useAction(async ({ userId, displayName }: TeamMember) => {
    const agreed = await confirm({
      title: `Make ${displayName} a coach?`,
      message: 'A coach can assign analyses, change the schedule, remove members and delete the team.',
      confirmLabel: 'Make coach',
      destructive: false,
    });
    if (!agreed) return;
    await promoteMember(teamId, userId);
    notify(`${displayName} is now a coach.`);
    onDone?.();
  });
}

interface MemberSheetProps {
  teamId: string;
  member: TeamMember;
  onClose: () => void;
}

/** What a coach can do about another member. */
export function MemberSheet({ teamId, member, onClose }: MemberSheetProps) {
  const promotion = usePromotion(teamId, onClose);
  const removal = useAction(async () => {
    const returned = member.grantBalance ? `The team gets back ${countAnalyses(member.grantBalance)}. ` : '';
    const agreed = await confirm({
      title: `Remove ${member.displayName}?`,
      message: `${returned}The team code changes, so that they cannot join again with the old one.`,
      confirmLabel: 'Remove',
    });
    if (!agreed) return;
    await removeMember(teamId, member.userId);
    onClose();
  });

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <View>
        {member.role === 'player' && (
          <SettingsRow label="Make a coach" busy={promotion.isPending} onPress={() => promotion.mutate(member)} />
        )}
        <SettingsRow label="Remove from team" destructive busy={removal.isPending} onPress={() => removal.mutate()} />
      </View>
    </Sheet>
  );
}
