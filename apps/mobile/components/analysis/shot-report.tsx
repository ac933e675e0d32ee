import { CRITERION_LABELS, topFixRows, VIEW_LABELS, type CriterionResult, type ScoredShot } from '@shot-analysis/core';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner, Card, Icon, Screen, Section, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { usePlayback } from '@/hooks/use-playback';
import { CriterionDetail } from './criterion-detail';
import { CriterionRow } from './criterion-row';
import type { Shooter } from './evidence-figures';
import { ScoreCard, type Standing } from './score-card';
import { ShotPlayer } from './shot-player';
import type { ShotVideo } from './shot-stage';

interface ShotReportProps extends Pick<ComponentProps<typeof Screen>, 'title' | 'action' | 'footer'>, Standing {
  shot: Omit<ScoredShot, 'releaseSec'>;
  video: ShotVideo;
  durationSec: number;
  shooter: Omit<Shooter, 'bands'>;
  /** Opens the line that says how the shot was filmed. */
  caption: string;
  aboveVideo?: ReactNode;
  underFixes?: ReactNode;
  /** Comes last. */
  children?: ReactNode;
}

/** A whole result, for a player's own shot and for the sample alike. */
export function ShotReport(props: ShotReportProps) {
  const {
    shot,
    video,
    durationSec,
    shooter,
    caption,
    change,
    isPersonalBest,
    aboveVideo,
    underFixes,
    children,
    ...screen
  } = props;
  const playback = usePlayback({ from: 0, to: durationSec }, shot.phases.release);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const page = useRef<View>(null);
  const animated = !useReducedMotion();
  // One row is open at a time, because each open row holds a video decoder.
  const [openKey, setOpenKey] = useState<string | null>(null);
  const fixes = topFixRows(shot);

  function bringToTop(row: View) {
    if (page.current) row.measureLayout(page.current, (_x, y) => scroll.current?.scrollTo({ y, animated }));
  }

  function rowOf(row: CriterionResult, place: { rank?: number; isFirst?: boolean }) {
    const key = `${row.criterion}${place.rank ?? ''}`;
    const showMoment = () => row.evidence && playback.seek(row.evidence.atSec);
    function toggle() {
      setOpenKey(key === openKey ? null : key);
      if (key !== openKey) showMoment();
    }
    function watch() {
      showMoment();
      scroll.current?.scrollTo({ y: 0, animated });
    }
    const detail = key === openKey && (
      <CriterionDetail {...{ row, shot, video }} shooter={{ ...shooter, bands: shot.bands }} onWatch={watch} />
    );
    return <CriterionRow key={key} {...place} row={row} detail={detail} onPress={toggle} onOpened={bringToTop} />;
  }

  return (
    <Screen {...screen} scrollRef={scroll}>
      <View ref={page} collapsable={false} style={styles.page}>
        <View style={styles.group}>
          {aboveVideo}
          <ShotPlayer shot={shot} video={video} playback={playback} />
          <ScoreCard
            score={shot.overallScore}
            criteria={shot.criteria}
            change={change}
            isPersonalBest={isPersonalBest}
          />
          <Text variant="detail" tone="muted" center>
            {caption} · {shot.hand} hand · filmed {VIEW_LABELS[shot.view]} · {shot.bands} targets
          </Text>
          {shot.remarks.map((remark) => (
            <View key={remark} style={styles.remark}>
              <Icon name="information-circle-outline" size={20} />
              <Text variant="detail" style={styles.remarkWords}>
                {remark}
              </Text>
            </View>
          ))}
        </View>

        <Section
          title="Top fixes"
          aside={shot.strongest ? `Strongest: ${CRITERION_LABELS[shot.strongest]}` : undefined}
        >
          {fixes.length > 0 ? (
            <View role="list" aria-label="Top fixes" style={styles.group}>
              {fixes.map((row, index) => rowOf(row, { rank: index + 1 }))}
            </View>
          ) : (
            <Banner
              icon="checkmark-circle-outline"
              tone="green"
              title="Nothing to fix in what was measured"
              message="Now make it repeat: film another from further out, or when you are tired."
            />
          )}
          {underFixes}
        </Section>

        <Section title={`All ${shot.criteria.length} criteria`} aside="Tap one for its drill">
          <Card variant="outlined" role="list" aria-label="Criteria">
            {shot.criteria.map((row, index) => rowOf(row, { isFirst: index === 0 }))}
          </Card>
        </Section>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.xxl },
  group: { gap: SPACE.md },
  remark: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  remarkWords: { flex: 1 },
});
