import type { Analysis, CreditSource, RetakeCode } from '@shot-analysis/core';
import { Banner, Button, EmptyState, Screen } from '@/components/ui';
import { useStartAnalysis } from '@/hooks/use-start-analysis';
import { DeleteButton } from './delete-button';

const CAUSES: Record<string, string> = {
  no_person: 'No player found',
  no_release: 'No shot found',
  multiple_shooters: 'More than one shooter',
  poor_view: 'Too much was hidden',
  unreadable_video: 'The video could not be read',
} satisfies Record<RetakeCode, string>;

const CREDIT_NAMES: Record<CreditSource, string> = { plan: 'plan analysis', team: 'team analysis', token: 'token' };

export function causeOfFailure(errorCode: string | null): string {
  return CAUSES[errorCode ?? ''] ?? 'Something went wrong on our side';
}

export function FailedResult({ analysis }: { analysis: Analysis }) {
  const { errorCode, errorMessage, creditSource, status } = analysis;
  const retake = useStartAnalysis({ replace: true });
  return (
    <Screen title="Analysis failed" footer={<Button label="Retake" icon="videocam" onPress={retake} />}>
      <EmptyState icon="videocam-off-outline" title={causeOfFailure(errorCode)} message={errorMessage ?? undefined}>
        {status === 'refunded' && creditSource && (
          <Banner
            icon="arrow-undo-circle-outline"
            tone="green"
            title="Credit returned"
            message={`Your ${CREDIT_NAMES[creditSource]} was refunded.`}
          />
        )}
      </EmptyState>
      <DeleteButton analysis={analysis} />
    </Screen>
  );
}
