import { passwordChangeSchema } from '@shot-analysis/core';
import { AccountFormScreen } from '@/components/account/account-form-screen';
import { FormField } from '@/components/ui';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useZodForm } from '@/hooks/use-form';
import { changePassword } from '@/services/session';
import { notify } from '@/store/notice';

export default function PasswordScreen() {
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const close = useCloseScreen();
  const save = form.submit(async (change) => {
    await changePassword(change);
    notify('Password changed');
    close();
  });

  return (
    <AccountFormScreen title="Change password" form={form} button={{ label: 'Save', onPress: save }}>
      <FormField
        control={form.control}
        name="currentPassword"
        label="Current password"
        password
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="8 characters or more. Your other devices will be signed out."
        password
        autoComplete="new-password"
        onSubmitEditing={save}
      />
    </AccountFormScreen>
  );
}
