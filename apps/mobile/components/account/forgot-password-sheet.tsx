import { Linking } from 'react-native';
import { Button, QueryState, Sheet, Text } from '@/components/ui';
import { useServerInfo } from '@/hooks/use-account';
import { notify } from '@/store/notice';

export function ForgotPasswordSheet({ onClose }: { onClose: () => void }) {
  const info = useServerInfo();
  const address = info.data?.contactEmail;

  function write() {
    Linking.openURL(`mailto:${address}?subject=Password%20reset`).catch(() =>
      notify({ message: `No mail app opened. Write to ${address}.`, tone: 'error' }),
    );
  }

  return (
    <Sheet title="Forgot password?" onClose={onClose}>
      {!info.data && <QueryState query={info} compact />}
      {address === null && <Text center>Ask the club or company that gave you this app to reset your password.</Text>}
      {address ? (
        <>
          <Text center>Write to this address from the email you signed up with, and ask for a new password.</Text>
          <Text variant="title" weight="medium" center selectable>
            {address}
          </Text>
          <Button label="Write an email" icon="mail-outline" onPress={write} />
        </>
      ) : null}
    </Sheet>
  );
}
