import type { Analysis } from '@shot-analysis/core';
import { Button, OfflineBanner, Screen, Text } from '@/components/ui';
import { usePreferences } from '@/store/preferences';
import { goToStart } from '@/utils/navigation';
import { FramingDiagram } from './framing-diagram';
import { StepList } from './step-list';

const STEPS = ['Uploaded', 'Queued', 'Processing', 'Scored'];

export function RunningResult({ analysis }: { analysis: Analysis }) {
  const willBeTold = usePreferences((preferences) => preferences.notifications.results);
  return (
    <Screen title="Analysing" footer={<Button label="Back to Home" variant="outline" onPress={goToStart} />}>
      <OfflineBanner message="Your shot is safe with us. Its result shows when you are back online." />
      <FramingDiagram bare />
      <StepList steps={STEPS} current={analysis.status === 'queued' ? 1 : 2} />
      <Text tone="muted" center>
        {`You can leave this screen.\n${willBeTold ? 'The app tells you when the result is ready.' : 'The result will be in History.'}`}
      </Text>
    </Screen>
  );
}
