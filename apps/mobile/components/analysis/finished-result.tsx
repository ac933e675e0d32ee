import type { FinishedAnalysis } from '@shot-analysis/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui';
import { useMediaUri } from '@/hooks/use-analysis';
import { useIsPersonalBest } from '@/hooks/use-history';
import { useUser } from '@/store/session';
import { shotDay } from '@/utils/analysis-words';
import { timeOfDay } from '@/utils/words';
import { DeleteButton } from './delete-button';
import { ShareSheet } from './share-sheet';
import { ShotReport } from './shot-report';

export function FinishedResult({ analysis }: { analysis: FinishedAnalysis }) {
  const { id, previous, createdAt } = analysis;
  const { heightCm } = useUser();
  const video = useMediaUri(analysis, 'video', analysis.videoUrl);
  const [sharing, setSharing] = useState(false);
  const standing = {
    change: previous ? analysis.overallScore - previous.overallScore : undefined,
    isPersonalBest: useIsPersonalBest(id),
  };

  return (
    <>
      <ShotReport
        title="Result"
        action={{ icon: 'share-outline', label: 'Share', onPress: () => setSharing(true) }}
        shot={analysis}
        video={video}
        durationSec={analysis.durationSec}
        shooter={{ heightCm, heightAdvice: 'Add yours in Settings.' }}
        caption={`${shotDay(createdAt)}, ${timeOfDay(createdAt)}`}
        {...standing}
        underFixes={
          previous && (
            <Button
              label="Compare with last shot"
              icon="git-compare-outline"
              variant="outline"
              compact
              onPress={() => router.push({ pathname: '/compare', params: { a: previous.id, b: id } })}
            />
          )
        }
      >
        <DeleteButton analysis={analysis} />
      </ShotReport>
      {sharing && <ShareSheet analysis={analysis} video={video} {...standing} onClose={() => setSharing(false)} />}
    </>
  );
}
