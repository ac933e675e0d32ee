import { accountDeletionSchema, isLastCoach } from '@shot-analysis/core';
import { AccountFormScreen } from '@/components/account/account-form-screen';
import { TeamsAtStake } from '@/components/teams/teams-at-stake';
import { FormField, Section, Text } from '@/components/ui';
import { useZodForm } from '@/hooks/use-form';
import { useTeams } from '@/hooks/use-teams';
import { deleteAccount } from '@/services/session';
import { confirm } from '@/store/confirmation';
import { notify } from '@/store/notice';
import { useUser } from '@/store/session';

export default function DeleteAccountScreen() {
  const user = useUser();
  const teams = useTeams();
  const form = useZodForm(accountDeletionSchema, { password: '' });
  const submit = form.submit(async ({ password }) => {
    // Asked afresh, since another coach may have left since this screen opened.
    const { data: myTeams = [] } = await teams.refetch({ throwOnError: true });
    const lostTeams = myTeams.filter(isLastCoach).map(({ name }) => ` ${name} is deleted too.`);
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `Your videos and records will be erased.${lostTeams.join('')} This cannot be undone.`,
      confirmLabel: 'Delete for good',
    });
    if (!agreed) return;
    await deleteAccount(user, password);
    notify('Your account was deleted.');
  });

  return (
    <AccountFormScreen
      title="Delete account"
      form={form}
      guarded={false}
      button={{ label: 'Delete my account', variant: 'danger', onPress: submit }}
    >
      <Section title="What is erased">
        <Text>Your videos, scores, training log and chat messages are erased, and you leave your teams.</Text>
        <Text>Your plan and unused tokens are lost. Analyses that a coach gave you go back to the team.</Text>
      </Section>
      <TeamsAtStake />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint={`The password of ${user.email}.`}
        password
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
    </AccountFormScreen>
  );
}
