import { AccountSettings } from '@/components/account/account-settings';
import { DeviceSettings } from '@/components/account/device-settings';
import { Screen } from '@/components/ui';
import { useSession } from '@/store/session';

export default function SettingsScreen() {
  const signedIn = useSession((session) => session.signedIn);
  return (
    <Screen title="Settings" layout="form">
      <DeviceSettings />
      {signedIn && <AccountSettings />}
    </Screen>
  );
}
