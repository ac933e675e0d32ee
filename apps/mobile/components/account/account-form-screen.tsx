import type { ReactNode } from 'react';
import { Button, ErrorText, OfflineBanner, Screen } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/button';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnline } from '@/hooks/use-online';

interface AccountFormScreenProps {
  title: string;
  form: { dirty: boolean; busy: boolean; failure?: string };
  button: ButtonProps;
  /** False where what is typed is not worth a question on leaving. */
  guarded?: boolean;
  children: ReactNode;
}

/** A page of Settings that changes the account on the server. */
export function AccountFormScreen({ title, form, button, guarded = true, children }: AccountFormScreenProps) {
  const online = useOnline();
  useLeaveGuard(guarded && form.dirty && !form.busy);
  return (
    <Screen
      title={title}
      layout="form"
      footer={
        <>
          <ErrorText message={form.failure} />
          <Button {...button} busy={form.busy} disabled={!online || button.disabled} />
        </>
      }
    >
      <OfflineBanner message="Changing your account needs a connection." />
      {children}
    </Screen>
  );
}
