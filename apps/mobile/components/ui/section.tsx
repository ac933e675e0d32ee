import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** A figure or remark at the right of the heading. */
  aside?: string;

  /** For ruled rows, which bring their own padding. */
  flush?: boolean;
  children?: ReactNode;
}

/** A heading on a thin rule, with what belongs under it. */
export function Section({ title, aside, flush, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={!flush && styles.spaced}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {aside ? (
          <Text variant="detail" tone="muted" style={styles.aside}>
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  spaced: { gap: SPACE.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  aside: { flexShrink: 1, textAlign: 'right' },
}));
