import {
  CRITERIA,
  CRITERION_LABELS,
  MAX_CRITERION_SCORE,
  signedChange,
  type Criterion,
  type Progress,
} from '@shot-analysis/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, DropDown, FigureStrip, QueryState, Skeleton, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { CHART_SHOTS, useProgressWithin, type DateRange } from '@/hooks/use-history';
import { toneOfChange } from '@/utils/analysis-words';
import { CHART_HEIGHT, ProgressChart } from './progress-chart';

const OVERALL = { value: 'overall', label: 'Overall score' } as const;
const MEASURES = [OVERALL, ...CRITERIA.map((value) => ({ value, label: CRITERION_LABELS[value] }))];

function Figures({ points }: Progress) {
  const scores = points.map((point) => point.score);
  const [first = 0, latest = 0] = [scores[0], scores.at(-1)];
  const change =
    scores.length > 1 ? { value: signedChange(latest - first), tone: toneOfChange(latest - first) } : { value: '–' };
  return (
    <FigureStrip
      figures={[
        { label: 'Latest', value: latest },
        { label: 'Best', value: Math.max(...scores) },
        { label: 'Change', ...change },
      ]}
    />
  );
}

/** The chart, with the choice of what it plots. `filter` is the control for the dates, which the list shares. */
export function ProgressPanel({ range, filter }: { range: DateRange; filter: ReactNode }) {
  const [measure, setMeasure] = useState<Criterion | 'overall'>('overall');
  const criterion = measure === 'overall' ? undefined : measure;
  const name = criterion ? CRITERION_LABELS[criterion] : OVERALL.label;
  const { points, query } = useProgressWithin(range, criterion);

  return (
    <View style={styles.panel}>
      <View style={styles.choices}>
        <DropDown label="Chart" options={MEASURES} value={measure} onChange={setMeasure} />
        {filter}
      </View>
      {!points && <QueryState query={query} compact skeleton={<Skeleton count={1} height={CHART_HEIGHT} />} />}
      {points?.length === 0 && criterion && (
        <Banner
          icon="eye-off-outline"
          title={`${name} was not seen in these shots`}
          message="Only shots that show it are charted."
        />
      )}
      {points && points.length > 0 && (
        <>
          <ProgressChart points={points} name={name} outOf={criterion ? MAX_CRITERION_SCORE : 100} />
          <Figures points={points} />
          {points.length === CHART_SHOTS && (
            <Text variant="caption" tone="muted" center>
              Your newest {CHART_SHOTS} shots. Choose dates to see earlier ones.
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.sm },
});
