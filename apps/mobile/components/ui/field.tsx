import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { Detail, Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: Partial<FieldProps> & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {label ? <Text weight="medium">{label}</Text> : null}
      {children}
      <ErrorText message={error} />
      {!error && <Detail text={hint} />}
    </View>
  );
}

/** Draws nothing without a message. */
export function ErrorText({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="detail" tone="red">
      {message}
    </Text>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.outline}` },
  invalid: { borderColor: colors.red },
}));
