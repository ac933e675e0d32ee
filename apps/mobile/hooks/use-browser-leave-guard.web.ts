import { useEffect, useEffectEvent } from 'react';
import { confirmDiscard } from '@/store/confirmation';

/**
 * The router hears of Back only once the address has changed, and then resets its state past `usePreventRemove`.
 * The Navigation API can refuse the step beforehand, so the router and the history never disagree.
 */
export const useBrowserLeaveGuard: typeof import('./use-browser-leave-guard').useBrowserLeaveGuard = (
  unsaved,
  onDiscard,
) => {
  const discard = useEffectEvent(() => onDiscard?.());

  useEffect(() => {
    if (!unsaved) return;
    // Older browsers lack it.
    const navigation = window.navigation as Navigation | undefined;

    async function onNavigate(event: NavigateEvent) {
      const isBackOrForward = event.navigationType === 'traverse' && event.userInitiated;
      if (!isBackOrForward || !event.cancelable || event.defaultPrevented) return;
      event.preventDefault();
      if (!(await confirmDiscard())) return;
      discard();
      navigation?.traverseTo(event.destination.key);
    }
    // A step out of the app cannot be refused, so there the browser asks in its own words.
    const onUnload = (event: Event) => event.preventDefault();

    navigation?.addEventListener('navigate', onNavigate);
    window.addEventListener('beforeunload', onUnload);
    return () => {
      navigation?.removeEventListener('navigate', onNavigate);
      window.removeEventListener('beforeunload', onUnload);
    };
  }, [unsaved]);
};
