import { useProfileSync } from '@/hooks/use-account';
import { usePushNotices } from '@/hooks/use-push-notices';

export function AccountWorker() {
  useProfileSync();
  usePushNotices();
  return null;
}
