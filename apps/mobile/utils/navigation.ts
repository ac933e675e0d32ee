import { router } from 'expo-router';
import { useSession } from '@/store/session';

/** Goes back, or to the first screen when this one was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(useSession.getState().signedIn ? '/' : '/welcome');
}
