import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SignedInServices } from '@/components/signed-in-services';
import { BehindSheets } from '@/components/ui/behind-sheets';
import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { NoticeHost } from '@/components/ui/notice-host';
import { COLUMN_WIDTH } from '@/constants/layout';
import { ThemeProvider } from '@/contexts/theme';
import { useStartUp } from '@/hooks/use-start-up';
import { themedStyles } from '@/hooks/use-theme';
import { queryClient } from '@/services/query-client';
import { useSession } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

export default function RootLayout() {
  if (!useStartUp()) return null;
  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <Column>
          <KeyboardProvider>
            <BottomSheetModalProvider>
              <BehindSheets>
                <Routes />
              </BehindSheets>
            </BottomSheetModalProvider>
            <NoticeHost />
            <ConfirmationHost />
          </KeyboardProvider>
        </Column>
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

function Column({ children }: { children: ReactNode }) {
  return <GestureHandlerRootView style={useStyles().column}>{children}</GestureHandlerRootView>;
}

const useStyles = themedStyles((colors) => ({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    // Lies outside the column, so it shows only in a wide window.
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
}));
