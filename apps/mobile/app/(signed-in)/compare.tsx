import { isFinished, type Analysis } from '@shot-analysis/core';
import { useLocalSearchParams } from 'expo-router';
import { MissingAnalysis } from '@/components/analysis/missing-analysis';
import { Comparison } from '@/components/history/comparison';
import { Screen } from '@/components/ui';
import { useAnalysis } from '@/hooks/use-analysis';

const scored = (analysis: Analysis | null | undefined) => (analysis && isFinished(analysis) ? analysis : null);

export default function CompareScreen() {
  const { a, b } = useLocalSearchParams<{ a: string; b: string }>();
  const lookups = [useAnalysis(a), useAnalysis(b)] as const;
  const [one, other] = lookups.map(({ analysis }) => scored(analysis));

  return (
    <Screen title="Compare">
      {one && other ? <Comparison shots={[one, other]} /> : <MissingAnalysis {...lookups[one ? 1 : 0]} />}
    </Screen>
  );
}
