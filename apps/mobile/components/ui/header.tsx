import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { IconButton, type IconButtonProps } from './button';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  action?: IconButtonProps;
}

export function Header({ title, onBack, action }: HeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <View style={styles.side}>{onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}</View>
      <Text role="heading" variant="title" center numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    // The icons, not their larger touch targets, sit on the 16-point gutter.
    paddingHorizontal: SPACE.lg - (TOUCH_TARGET - 24) / 2,
    backgroundColor: colors.page,
  },
  side: { width: TOUCH_TARGET },
  title: { flex: 1 },
}));
