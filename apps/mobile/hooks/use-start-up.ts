import { Oswald_300Light } from '@expo-google-fonts/oswald/300Light';
import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnectivity } from '@/services/connectivity';
import { startCrashReports } from '@/services/crash-reports';
import { restoreSession } from '@/services/session';
import { watchSignOuts } from '@/services/sign-outs';
import { usePreferences } from '@/store/preferences';
import { useThemeChoice } from '@/store/theme';

void SplashScreen.preventAutoHideAsync();

let starting: Promise<unknown> | undefined;

function start() {
  startCrashReports();
  watchConnectivity();
  watchSignOuts();
  // The app still opens when one of these fails: in the system font, the default theme, or signed out.
  return Promise.allSettled([
    loadAsync({ Oswald_300Light, Oswald_400Regular, Oswald_500Medium, Oswald_700Bold, ...Ionicons.font }),
    useThemeChoice.persist.rehydrate(),
    usePreferences.persist.rehydrate(),
    restoreSession(),
  ]);
}

/** Holds the splash screen until the first frame can be the right one. Nothing here waits for the server. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) SplashScreen.hide();
    else void (starting ??= start()).then(() => setReady(true));
  }, [ready]);

  return ready;
}
