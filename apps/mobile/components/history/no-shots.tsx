import { router } from 'expo-router';
import { Button, EmptyState } from '@/components/ui';
import { useStartAnalysis } from '@/hooks/use-start-analysis';

export function NoShots() {
  const start = useStartAnalysis();
  return (
    <EmptyState
      icon="basketball-outline"
      title="No shots yet"
      message="Every shot that you analyse is kept here, with its video and notes."
      action={{ label: 'New analysis', icon: 'videocam', onPress: start }}
    >
      <Button label="See a sample result" variant="link" compact onPress={() => router.push('/sample')} />
    </EmptyState>
  );
}
