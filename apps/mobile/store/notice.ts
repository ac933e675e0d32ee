import { create } from 'zustand';

export interface Notice {
  message: string;
  tone?: 'plain' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** The height of the footer on the screen in front, whose buttons a notice must not cover. */
export const useFooterInFront = create(() => ({ height: 0 }));

/** Shows a short message over any screen, in place of the one before it. */
export function notify(notice: Notice | string): void {
  useNotice.setState({ notice: typeof notice === 'string' ? { message: notice } : notice });
}

export function dismissNotice(): void {
  useNotice.setState({ notice: null });
}

/** An error, or an offer such as Undo, stays. */
export function dismissPlainNotice(): void {
  const { notice } = useNotice.getState();
  if (!notice?.action && notice?.tone !== 'error') dismissNotice();
}
