import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { ThemeProvider } from '@/contexts/theme';
import { themedStyles } from '@/hooks/use-theme';
import { reportCrash } from '@/services/crash-reports';
import { queryClient } from '@/services/query-client';

/** Takes the place of the whole app, providers included, when a screen throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);

  function restart() {
    // A stored answer that broke the screen once would break it again.
    queryClient.clear();
    void retry();
  }

  return (
    <ThemeProvider>
      <Apology onRestart={restart} />
    </ThemeProvider>
  );
}

function Apology({ onRestart }: { onRestart: () => void }) {
  return (
    <View style={useStyles().page}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your shots and your training log are safe."
        action={{ label: 'Try again', onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
