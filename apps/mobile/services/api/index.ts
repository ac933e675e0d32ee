import { onlineManager } from '@tanstack/react-query';
import { notify } from '@/store/notice';
import { useSession } from '@/store/session';
import { createApiClient } from './client';
import { SERVER_ADDRESS } from './server-address';
import { tokenStore } from './token-store';

export { ApiError, isUnreachable, messageOf } from './errors';
export { SERVER_ADDRESS };

export const api = createApiClient({
  baseUrl: SERVER_ADDRESS,
  tokens: tokenStore,
  onReachability: (reachable) => onlineManager.setOnline(reachable),
  // The user's unsynced work stays on the device for their next sign-in.
  onSessionRefused() {
    useSession.setState({ signedIn: false });
    notify('You were signed out. Sign in again to go on.');
  },
});
