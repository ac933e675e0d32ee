import { router } from 'expo-router';
import { SendStatus } from '@/components/analysis/send-status';
import { ShotCard } from '@/components/history/shot-card';
import { Banner, Card } from '@/components/ui';
import { useRunningAnalyses } from '@/hooks/use-history';
import { useDraft } from '@/store/analysis-draft';

const openDraft = () => router.navigate('/new-analysis');
const openResult = (id: string) => router.push(`/result/${id}`);

/** The way back to a clip that waits or is being sent, and to shots that are being scored. */
export function ShotsUnderWay() {
  const { draft, progress } = useDraft();
  const running = useRunningAnalyses().data;
  return (
    <>
      {progress && (
        <Card onPress={openDraft}>
          <SendStatus progress={progress} />
        </Card>
      )}
      {draft && !progress && (
        <Banner
          icon="film-outline"
          title="A clip is waiting"
          message="It has not been analysed yet."
          action={{ label: 'Open clip', onPress: openDraft }}
        />
      )}
      {running?.map((analysis) => (
        <ShotCard key={analysis.id} analysis={analysis} onPress={openResult} />
      ))}
    </>
  );
}
