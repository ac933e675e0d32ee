import { createContext, use } from 'react';
import { localPush, type Push } from '@/services/push';

/** To connect a push service, provide its implementation here in place of the local one. */
export const PushContext = createContext<Push>(localPush);

export function usePush(): Push {
  return use(PushContext);
}
