import type { User } from '@shot-analysis/core';
import { create } from 'zustand';

interface Session {
  signedIn: boolean;
  /** Stays after a sign-out, because the signed-in screens render once more on their way out. */
  user: User | null;
}

export const useSession = create<Session>(() => ({ signedIn: false, user: null }));

/** The signed-in user, known offline too. Only for signed-in screens and workers. */
export function useUser(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error('useUser needs a signed-in screen.');
  return user;
}
