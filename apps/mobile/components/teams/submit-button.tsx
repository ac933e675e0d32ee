import { Button, ErrorText } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';

interface SubmitButtonProps {
  label: string;
  form: { busy: boolean; failure?: string };
  onPress: () => void;
}

/** The foot of a sheet whose form goes to the server. */
export function SubmitButton({ label, form, onPress }: SubmitButtonProps) {
  const online = useOnline();
  return (
    <>
      <ErrorText message={online ? form.failure : "You're offline. What you typed stays here."} />
      <Button label={label} busy={form.busy} disabled={!online} onPress={onPress} />
    </>
  );
}
