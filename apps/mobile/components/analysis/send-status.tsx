import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';
import type { SendProgress } from '@/store/analysis-draft';

const STEP_WORDS: Record<SendProgress['step'], string> = {
  compressing: 'Preparing your clip',
  uploading: 'Uploading',
  confirming: 'Starting the analysis',
};

export function SendStatus({ progress: { step, share } }: { progress: SendProgress }) {
  const words = useOnline() || step === 'compressing' ? STEP_WORDS[step] : 'Upload paused';
  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Text weight="medium" aria-live="polite">
          {words}
        </Text>
        <Text weight="bold">{Math.floor(share * 100)}%</Text>
      </View>
      <ProgressBar value={share} label={words} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACE.xs },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.md },
});
