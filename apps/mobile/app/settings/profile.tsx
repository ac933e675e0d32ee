import { AccountFormScreen } from '@/components/account/account-form-screen';
import { BodyFields, GameFields, NameField, useProfileForm } from '@/components/account/profile-fields';
import { Text } from '@/components/ui';
import { saveProfile } from '@/hooks/use-account';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { notify } from '@/store/notice';

export default function ProfileScreen() {
  const form = useProfileForm();
  const close = useCloseScreen();
  const save = form.submit(async (profile) => {
    await saveProfile(profile);
    notify('Profile saved');
    close();
  });

  return (
    <AccountFormScreen title="Profile" form={form} button={{ label: 'Save', onPress: save }}>
      <NameField form={form} />
      <GameFields form={form} />
      <BodyFields form={form} />
      <Text variant="detail" tone="muted">
        Changes count for your next shots. Past shots keep their scores.
      </Text>
    </AccountFormScreen>
  );
}
