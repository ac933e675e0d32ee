import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryList } from '@/components/training/entry-list';
import { LogTrainingButton } from '@/components/training/log-training-button';
import { Screen, Skeleton } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTraining } from '@/hooks/use-training';
import { refreshTraining } from '@/store/training-log';

export default function TrainingLogScreen() {
  const training = useTraining();
  useEffect(() => void refreshTraining(), []);

  return (
    <Screen title="Training log" layout="fill" footer={<LogTrainingButton variant="primary" />}>
      {training ? (
        <EntryList training={training} />
      ) : (
        <View style={styles.loading}>
          <Skeleton />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { padding: SPACE.md } });
