import { joinTeamSchema, newTeamSchema, type Team } from '@shot-analysis/core';
import { FormField, Sheet } from '@/components/ui';
import { useZodForm } from '@/hooks/use-form';
import { createTeam, joinTeam } from '@/hooks/use-teams';
import { SubmitButton } from './submit-button';

interface AddTeamProps {
  onAdded: (team: Team) => void;
  onClose: () => void;
}

export function CreateTeamSheet({ onAdded, onClose }: AddTeamProps) {
  const form = useZodForm(newTeamSchema, { name: '' });
  const submit = form.submit(({ name }) => createTeam(name).then(onAdded));
  const footer = <SubmitButton label="Create" form={form} onPress={submit} />;
  return (
    <Sheet title="Create team" onClose={onClose} dirty={form.dirty} footer={footer}>
      <FormField
        control={form.control}
        name="name"
        label="Team name"
        hint="You will be its coach, and get a code to invite players with."
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

export function JoinTeamSheet({ onAdded, onClose }: AddTeamProps) {
  const form = useZodForm(joinTeamSchema, { code: '' });
  const submit = form.submit(({ code }) => joinTeam(code).then(onAdded));
  const footer = <SubmitButton label="Join" form={form} onPress={submit} />;
  return (
    <Sheet title="Join team" onClose={onClose} dirty={form.dirty} footer={footer}>
      <FormField
        control={form.control}
        name="code"
        label="Team code"
        hint="Your coach has it. The team will see your name and your new scores, never your videos."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
