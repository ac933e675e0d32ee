import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { Card } from './card';
import { Detail, Text } from './text';

export function Avatar({ name, size = 50 }: { name: string; size?: number }) {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text weight="medium" allowFontScaling={false} style={{ fontSize: size * 0.44, lineHeight: size * 0.66 }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

interface PersonRowProps {
  name: string;
  detail?: string;

  /** At the right: a figure or a control. */
  children?: ReactNode;
  onPress?: () => void;
}

export function PersonRow({ name, detail, children, onPress }: PersonRowProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.row}>
      <Avatar name={name} />
      <View style={styles.words}>
        <Text weight="bold" numberOfLines={2}>
          {name}
        </Text>
        <Detail text={detail} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: colors.track },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  words: { flex: 1 },
}));
