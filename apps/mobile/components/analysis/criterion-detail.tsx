import type { CriterionResult, ScoredShot } from '@shot-analysis/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { createPlayback } from '@/services/analyses/playback';
import { openTrainingSheet } from '@/store/training-sheet';
import { statusOf } from '@/utils/analysis-words';
import { EvidenceFigures, type Shooter } from './evidence-figures';
import { ShotStage, type ShotVideo } from './shot-stage';

interface MomentProps {
  shot: Pick<ScoredShot, 'replay' | 'phases' | 'hand'>;
  video: ShotVideo;
  onWatch: () => void;
}

interface CriterionDetailProps extends MomentProps {
  row: CriterionResult;
  shooter: Shooter;
}

const MOMENT_HEIGHT = 184;

/** The main video has usually scrolled out of sight, so the frame that was measured is shown here too. */
function Moment({ sec, onWatch, ...stage }: MomentProps & { sec: number }) {
  const styles = useStyles();
  const [still] = useState(() => createPlayback({ from: sec, to: sec }, sec));
  return (
    <View style={styles.moment}>
      <ShotStage {...stage} playback={still} height={MOMENT_HEIGHT} label="The frame that was measured" />
      <Touchable aria-label="Show this moment in the video" onPress={onWatch} style={styles.cover}>
        <View style={styles.enlarge}>
          <Icon name="expand" size={14} />
        </View>
      </Touchable>
    </View>
  );
}

/** What an opened row shows: the moment, its measure and the drill. */
export function CriterionDetail({ row, shooter, ...moment }: CriterionDetailProps) {
  const styles = useStyles();
  const { name, setUp, reps, cue } = row.drillSteps;
  return (
    <View style={styles.detail}>
      {row.evidence && (
        <View style={styles.evidence}>
          <Moment {...moment} sec={row.evidence.atSec} />
          <EvidenceFigures evidence={row.evidence} shooter={shooter} tone={statusOf(row).tone} />
        </View>
      )}
      <View style={styles.drill}>
        <Text variant="row" weight="medium">
          Drill: {name}
        </Text>
        <Text>{setUp}</Text>
        <Text>
          <Text tone="muted">Do </Text>
          {reps}
        </Text>
        <Text>
          <Text tone="muted">Think </Text>“{cue}”
        </Text>
      </View>
      <Button
        label="Log this drill"
        icon="add"
        variant="outline"
        compact
        onPress={() => openTrainingSheet({ type: 'form_work', notes: name })}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  detail: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  evidence: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  moment: { width: '44%' },
  cover: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', padding: SPACE.xs },
  enlarge: { padding: SPACE.xs, borderRadius: RADIUS.badge, backgroundColor: colors.glass },
  drill: { gap: SPACE.xs },
}));
