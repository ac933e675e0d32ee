import Constants from 'expo-constants';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** The package throws on import unless the app was built with the Firebase files, so it is loaded only then. */
function loadCrashlytics(): Crashlytics | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return Constants.expoConfig?.extra?.crashReports ? require('@react-native-firebase/crashlytics') : null;
}

/** Creating the Crashlytics instance installs its handlers for uncaught errors and rejections. */
export function startCrashReports(): void {
  loadCrashlytics()?.getCrashlytics();
}

export function reportCrash(error: Error): void {
  const crashlytics = loadCrashlytics();
  crashlytics?.recordError(crashlytics.getCrashlytics(), error);
}
