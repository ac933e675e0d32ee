import { joinTeamSchema, newTeamSchema, type Team } from '@shot-analysis/core';
import { useState } from 'react';
import type { z } from 'zod';
import { FormField, Sheet } from '@/components/ui';
import { useZodForm } from '@/hooks/use-form';
import { createTeam, joinTeam } from '@/hooks/use-teams';
import { newId } from '@/utils/new-id';
import { SubmitButton } from './submit-button';

type Fields = Record<string, string>;

const WAYS = {
  Create: {
    schema: newTeamSchema,
    save: createTeam,
    field: {
      name: 'name',
      label: 'Team name',
      hint: 'You will be its coach, and get a code to invite players with.',
      autoCapitalize: 'words',
    },
  },
  Join: {
    schema: joinTeamSchema,
    save: joinTeam,
    field: {
      name: 'code',
      label: 'Team code',
      hint: 'Your coach has it. The team will see your name and your new scores, never your videos.',
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
    },
  },
} as const;
export type WayToAdd = keyof typeof WAYS;

interface AddTeamSheetProps {
  way: WayToAdd;
  onAdded: (team: Team) => void;
  onClose: () => void;
}

export function AddTeamSheet({ way, onAdded, onClose }: AddTeamSheetProps) {
  const { schema, save, field } = WAYS[way];
  // One id for the sheet, so that trying again after a lost reply makes no second team.
  const [clientId] = useState(newId);
  const form = useZodForm(schema as z.ZodType<Fields, Fields>, { [field.name]: '' });
  const submit = form.submit((fields) => save(fields[field.name] ?? '', clientId).then(onAdded));
  const footer = <SubmitButton label={way} form={form} onPress={submit} />;
  return (
    <Sheet title={`${way} team`} onClose={onClose} dirty={form.dirty} footer={footer}>
      <FormField control={form.control} {...field} onSubmitEditing={submit} />
    </Sheet>
  );
}
