import { LEVEL_LABELS, type User } from '@shot-analysis/core';
import { router } from 'expo-router';
import { Section, SettingsRow } from '@/components/ui';
import { unsyncedWork } from '@/services/account-data';
import { signOut } from '@/services/session';
import { confirm } from '@/store/confirmation';
import { useUser } from '@/store/session';

async function askAndSignOut(user: User) {
  const unsynced = await unsyncedWork(user);
  const question =
    unsynced.length > 0
      ? {
          message: `Not yet synced: ${unsynced.join(', ')}. Signing out now erases this from the device. To keep it, stay signed in until it has been sent.`,
          confirmLabel: 'Sign out and erase',
        }
      : { message: 'Your shots and your log stay in your account.', confirmLabel: 'Sign out' };
  if (await confirm({ title: 'Sign out?', ...question })) await signOut(user);
}

export function AccountSettings() {
  const user = useUser();
  const { displayName, hand, level, email, timezone, onboarded } = user;
  return (
    <Section title="Account" flush>
      {onboarded && (
        <SettingsRow
          label="Profile"
          detail={`${displayName} · ${hand === 'left' ? 'Left' : 'Right'} hand · ${LEVEL_LABELS[level]}`}
          onPress={() => router.push('/settings/profile')}
        />
      )}
      <SettingsRow label="Email" detail={email} />
      <SettingsRow label="Time zone" detail={`${timezone.replaceAll('_', ' ')}, from this device`} />
      <SettingsRow label="Change password" onPress={() => router.push('/settings/password')} />
      <SettingsRow label="Sign out" destructive chevron={false} onPress={() => askAndSignOut(user)} />
      <SettingsRow label="Delete account" destructive onPress={() => router.push('/settings/delete-account')} />
    </Section>
  );
}
