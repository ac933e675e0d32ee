import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { confirmDiscard } from '@/store/confirmation';
import { useBrowserLeaveGuard } from './use-browser-leave-guard';

/** Asks before Back throws away what was typed on this screen, unless by then it can no longer be saved. */
export function useLeaveGuard(unsaved: boolean, canStillSave = () => true): void {
  const navigation = useNavigation();
  const focused = useIsFocused();

  // After a reload, a browser's Back meets both guards, and one answer must do for the two.
  const agreed = useRef(false);
  useEffect(() => {
    agreed.current = false;
  }, [focused]);
  useBrowserLeaveGuard(focused && unsaved, () => (agreed.current = true));

  usePreventRemove(unsaved, async ({ data }) => {
    if (agreed.current || !canStillSave() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
