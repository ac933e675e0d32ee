import { assignmentFormSchema, type Team, type TeamMember } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Field, FormField, Sheet, Toggle } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useZodForm } from '@/hooks/use-form';
import { assignAnalyses } from '@/hooks/use-teams';
import { notify } from '@/store/notice';
import { newId } from '@/utils/new-id';
import { countAnalyses } from '@/utils/words';
import { SubmitButton } from './submit-button';

interface AssignSheetProps {
  team: Team;
  members: TeamMember[];
  onClose: () => void;
}

export function AssignSheet({ team, members, onClose }: AssignSheetProps) {
  // One id for the sheet, so that pressing Assign again after a lost reply moves nothing twice.
  const [clientId] = useState(newId);
  const form = useZodForm(assignmentFormSchema, { userIds: [], count: '1' });
  const typed = useWatch({ control: form.control });
  const chosen = assignmentFormSchema.safeParse(typed).data;
  const needed = chosen ? chosen.userIds.length * chosen.count : 0;
  const balance = team.analysisBalance ?? 0;

  const { clearErrors, getValues, setValue } = form;
  // A refusal is about the players and count that were sent.
  useEffect(() => clearErrors('root'), [typed, clearErrors]);

  // Someone who leaves meanwhile has no toggle left to take them out with.
  useEffect(() => {
    const picked = getValues('userIds');
    const remaining = picked.filter((id) => members.some(({ userId }) => userId === id));
    if (remaining.length < picked.length) setValue('userIds', remaining, { shouldDirty: true });
  }, [members, getValues, setValue]);

  const submit = form.submit(async (assignment) => {
    await assignAnalyses(team.id, { ...assignment, clientId });
    notify(`Assigned ${countAnalyses(assignment.userIds.length * assignment.count)}.`);
    onClose();
  });

  // Under a long roster this error would be out of sight, so it goes beside the button.
  const failure = form.formState.errors.userIds?.message ?? form.failure;

  return (
    <Sheet
      title="Assign analyses"
      onClose={onClose}
      dirty={form.dirty}
      footer={<SubmitButton label="Assign" form={{ busy: form.busy, failure }} onPress={submit} />}
    >
      <Controller
        control={form.control}
        name="userIds"
        render={({ field: { value: userIds, onChange } }) => (
          <Field label="Players">
            <View role="group" aria-label="Players" style={styles.players}>
              {members.map(({ userId, displayName }) => {
                const selected = userIds.includes(userId);
                const toggle = () => onChange(selected ? userIds.filter((id) => id !== userId) : [...userIds, userId]);
                return (
                  <Toggle key={userId} label={displayName} selected={selected} onPress={toggle} style={styles.player} />
                );
              })}
            </View>
          </Field>
        )}
      />
      <FormField
        control={form.control}
        name="count"
        label="Analyses each"
        hint={`${needed ? `That is ${needed} in all. ` : ''}The team has ${countAnalyses(balance)}.`}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      {(balance === 0 || needed > balance) && (
        <Button
          label="Buy a team pack"
          variant="link"
          compact
          onPress={() => router.dismissTo(`/shop?team=${team.id}`)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  players: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  player: { flexGrow: 1, maxWidth: '100%' },
});
