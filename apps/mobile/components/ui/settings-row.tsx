import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Detail, Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
}

function Row({ label, detail, tone, children, ...props }: RowProps & { tone?: ColorName; children?: ReactNode }) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.words}>
        <Text variant="row" tone={tone}>
          {label}
        </Text>
        <Detail text={detail} />
      </View>
      {children}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SettingsRowProps extends RowProps {
  /** The current setting, at the right. */
  value?: string;
  destructive?: boolean;
  /** False for a row that acts at once instead of leading on. */
  chevron?: boolean;
  busy?: boolean;
}

export function SettingsRow({ value, destructive, chevron = true, busy, ...props }: SettingsRowProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row {...props} tone={destructive ? 'red' : 'ink'} aria-busy={busy} disabled={props.disabled || busy}>
      {value ? (
        <Text tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {busy && <ActivityIndicator aria-hidden color={colors.ink} />}
      {!busy && chevron && props.onPress && <Icon name="chevron-forward" size={20} tone="muted" />}
    </Row>
  );
}

/** One of several choices: grey unless it is the ticked one. */
export function ChoiceRow({ selected, ...props }: RowProps & { selected: boolean }) {
  return (
    <Row role="radio" {...props} aria-checked={selected} tone={selected ? 'ink' : 'muted'}>
      {selected && <Icon name="checkmark" />}
    </Row>
  );
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  ...props
}: RowProps & { value: boolean; onChange: (on: boolean) => void }) {
  const styles = useStyles();
  return (
    <Row {...props} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  words: { flex: 1 },
  value: { maxWidth: '55%' },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, borderWidth: 1, borderColor: colors.outline },
  trackOn: { alignItems: 'flex-end', borderColor: colors.ink, backgroundColor: colors.ink },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.page },
}));
