import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SignedInServices } from '@/components/signed-in-services';
import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { NoticeHost } from '@/components/ui/notice-host';
import { COLUMN_WIDTH } from '@/constants/layout';
import { ThemeProvider } from '@/contexts/theme';
import { useStartUp } from '@/hooks/use-start-up';
import { queryClient } from '@/services/query-client';
import { useSession } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

export default function RootLayout() {
  if (!useStartUp()) return null;
  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.column}>
          <KeyboardProvider>
            <BottomSheetModalProvider>
              <Routes />
            </BottomSheetModalProvider>
            <NoticeHost />
            <ConfirmationHost />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

/** A route that its guard closes leads to the first one that is open. */
function Routes() {
  const signedIn = useSession((session) => session.signedIn);
  const onboarded = useSession((session) => session.user?.onboarded === true);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn && onboarded}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={signedIn && !onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {signedIn && onboarded && <SignedInServices />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
