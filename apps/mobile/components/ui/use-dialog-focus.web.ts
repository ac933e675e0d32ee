import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

let lastOnPage: HTMLElement | undefined;

// Followed all along, because a control loses the focus as soon as a sheet covers it.
window.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement && !target.closest('[role=dialog]')) lastOnPage = target;
});

/** Spread on a dialog. It takes the keyboard's focus, and on closing gives it back to the control that opened it. */
export const useDialogFocus: typeof import('./use-dialog-focus').useDialogFocus = (open) => {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!open) return;
    (ref.current as unknown as HTMLElement | null)?.focus({ preventScroll: true });
    // By the next frame the page is uncovered, unless another sheet has opened, and then this does nothing.
    return () => void requestAnimationFrame(() => lastOnPage?.focus({ preventScroll: true }));
  }, [open]);
  return { ref, tabIndex: -1 };
};
