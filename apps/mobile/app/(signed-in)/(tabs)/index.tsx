import { StyleSheet, View } from 'react-native';
import { FirstShot } from '@/components/home/first-shot';
import { LatestShot } from '@/components/home/latest-shot';
import { ShotsUnderWay } from '@/components/home/shots-under-way';
import { CreditsStrip } from '@/components/shop/credits-strip';
import { LogTrainingButton } from '@/components/training/log-training-button';
import { StreakSection } from '@/components/training/streak-section';
import { Button, OfflineBanner, QueryState, Screen, Skeleton } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useCredits } from '@/hooks/use-credits';
import { useProgress } from '@/hooks/use-history';
import { useStartAnalysis } from '@/hooks/use-start-analysis';
import { refreshAnalyses } from '@/services/analyses/queries';
import { refreshTraining } from '@/store/training-log';
import { SETTINGS_ACTION } from '@/utils/navigation';

export default function HomeScreen() {
  const progress = useProgress();
  const credits = useCredits();
  const startAnalysis = useStartAnalysis();
  const latest = progress.data?.at(-1);

  return (
    <Screen title="Home" action={SETTINGS_ACTION} onRefresh={() => Promise.all([refreshAnalyses(), refreshTraining()])}>
      <View style={styles.group}>
        <OfflineBanner message="You can still read your results and log training." />
        <ShotsUnderWay />
        {!progress.data && <QueryState query={progress} compact skeleton={<Skeleton count={1} height={150} />} />}
        {progress.data && (latest ? <LatestShot latest={latest} points={progress.data} /> : <FirstShot />)}
        <View style={styles.actions}>
          <Button label="New analysis" icon="videocam" onPress={startAnalysis} style={styles.action} />
          <LogTrainingButton style={styles.action} />
        </View>
        {credits.data ? <CreditsStrip credits={credits.data} /> : <QueryState query={credits} compact />}
      </View>
      <StreakSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
