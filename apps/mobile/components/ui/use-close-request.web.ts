import { useEffect } from 'react';

/** While mounted, Escape closes this overlay, unless a dialog or menu lies over it. */
export function useCloseRequest(onClose: () => void): void {
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent) => {
      if (key === 'Escape' && !document.querySelector('body > :not(#root) [aria-modal]')) onClose();
    };
    // Those close on the same event, so this listens ahead of them.
    window.addEventListener('keyup', onKey, { capture: true });
    return () => window.removeEventListener('keyup', onKey, { capture: true });
  }, [onClose]);
}
