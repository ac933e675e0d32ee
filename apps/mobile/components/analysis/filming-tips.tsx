import { CLIP_LIMITS } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useUser } from '@/store/session';
import { FramingDiagram } from './framing-diagram';

export function FilmingTips() {
  const { hand } = useUser();
  const tips: [IconName, string, string][] = [
    ['swap-horizontal', 'Side view', `From your ${hand} side, with the phone still and at chest height.`],
    ['body', 'Full body', 'Feet to fingertips, with room above for the ball.'],
    ['time', `${CLIP_LIMITS.minSec}–${CLIP_LIMITS.maxSec} seconds`, 'From before the dip until the ball comes down.'],
    ['basketball', 'One shot', 'People may watch, but only you shoot.'],
  ];

  return (
    <View style={styles.tips}>
      <FramingDiagram />
      {tips.map(([icon, title, advice]) => (
        <View key={title} accessible style={styles.tip}>
          <Icon name={icon} />
          <View style={styles.words}>
            <Text variant="row" weight="medium">
              {title}
            </Text>
            <Text tone="muted">{advice}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { gap: SPACE.lg },
  tip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingHorizontal: SPACE.sm },
  words: { flex: 1 },
});
