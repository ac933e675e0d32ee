import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';

interface RoundSwitchProps {
  label: string;
  /** An icon, or a few characters. */
  face: { icon: IconName } | { text: string };
  on: boolean;
  onPress: () => void;
}

/** A player's small switch: ink when on. Its solid fill lets it lie on the video too. */
export function RoundSwitch({ label, face, on, onPress }: RoundSwitchProps) {
  const styles = useStyles();
  const tone = on ? 'page' : 'ink';
  return (
    <Touchable role="switch" aria-label={label} aria-checked={on} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, on && styles.on]}>
        {'icon' in face ? (
          <Icon name={face.icon} size={18} tone={tone} />
        ) : (
          <Text variant="detail" weight="medium" tone={tone} maxFontSizeMultiplier={1.1}>
            {face.text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  on: { backgroundColor: colors.ink },
}));
