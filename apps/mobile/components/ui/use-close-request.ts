import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While mounted, Android's Back closes this overlay instead of leaving the screen. */
export function useCloseRequest(onClose: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
