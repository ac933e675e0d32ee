import { isFinished, isRunning } from '@shot-analysis/core';
import { useLocalSearchParams } from 'expo-router';
import { FailedResult } from '@/components/analysis/failed-result';
import { FinishedResult } from '@/components/analysis/finished-result';
import { MissingAnalysis } from '@/components/analysis/missing-analysis';
import { RunningResult } from '@/components/analysis/running-result';
import { Screen } from '@/components/ui';
import { useAnalysis } from '@/hooks/use-analysis';

export default function ResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useAnalysis(id);
  const { analysis } = lookup;

  if (!analysis || analysis.status === 'uploading') {
    return (
      <Screen title="Result">
        <MissingAnalysis {...lookup} />
      </Screen>
    );
  }
  if (isFinished(analysis)) return <FinishedResult key={id} analysis={analysis} />;
  return isRunning(analysis.status) ? <RunningResult analysis={analysis} /> : <FailedResult analysis={analysis} />;
}
