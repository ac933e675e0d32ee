import { compareShots, signedChange, type FinishedAnalysis } from '@shot-analysis/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, Section, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { shotDay, spokenChange, toneOfChange } from '@/utils/analysis-words';
import { timeOfDay } from '@/utils/words';
import { ChangeRow } from './change-row';
import { PairedVideos } from './paired-videos';

function Contender({ shot, name, leads }: { shot: FinishedAnalysis; name: string; leads: boolean }) {
  const when = `${shotDay(shot.createdAt)}, ${timeOfDay(shot.createdAt)}`;
  return (
    <Touchable
      aria-label={`${name} shot: ${shot.overallScore}, ${when}`}
      onPress={() => router.push(`/result/${shot.id}`)}
      style={styles.column}
    >
      <Text variant="score" tone={leads ? 'ink' : 'muted'}>
        {shot.overallScore}
      </Text>
      <Text variant="caption" tone="muted" center>
        {when}
      </Text>
    </Touchable>
  );
}

export function Comparison({ shots }: { shots: [FinishedAnalysis, FinishedAnalysis] }) {
  const { older, newer, overallChange, rows, cautions } = compareShots(...shots);
  const count = (test: (change: number) => boolean) =>
    rows.filter(({ change }) => change !== null && test(change)).length;

  return (
    <>
      <View style={styles.group}>
        <Card style={styles.scores}>
          <Contender shot={older} name="Older" leads={overallChange <= 0} />
          <View accessible role="group" aria-label={`Overall: ${spokenChange(overallChange)}`} style={styles.column}>
            <Text variant="hero" tone={toneOfChange(overallChange)}>
              {signedChange(overallChange)}
            </Text>
            <Text variant="caption" tone="muted">
              Overall
            </Text>
          </View>
          <Contender shot={newer} name="Newer" leads={overallChange >= 0} />
        </Card>
        {cautions.length > 0 && (
          <Banner icon="warning-outline" tone="amber" title="Not quite like for like" message={cautions.join(' ')} />
        )}
        <PairedVideos key={older.id + newer.id} older={older} newer={newer} />
      </View>
      <Section
        title="By criterion"
        aside={`${count((change) => change > 0)} better · ${count((change) => change < 0)} worse`}
      >
        <Card variant="outlined">
          <View style={styles.corners}>
            <Text weight="medium">Older</Text>
            <Text weight="medium">Newer</Text>
          </View>
          <View role="list" aria-label="Change by criterion">
            {rows.map((row) => (
              <ChangeRow key={row.criterion} {...row} />
            ))}
          </View>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.md },
  scores: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: SPACE.xs, paddingHorizontal: SPACE.sm },
  column: { flex: 1, alignItems: 'center' },
  corners: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
