import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed on each whole `intervalMs` of the clock (so at midnight too) and when the app comes back. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setTimeout(tick, intervalMs - (now.getTime() % intervalMs));
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [now, intervalMs]);

  return now;
}
