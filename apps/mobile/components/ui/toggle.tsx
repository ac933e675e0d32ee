import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { haptics } from '@/utils/haptics';
import { Button, type ButtonProps } from './button';
import { Field } from './field';

interface ToggleProps extends Omit<ButtonProps, 'variant' | 'onPress'> {
  selected: boolean;
  onPress: () => void;
}

/** An ink outline when off and an ink fill when on. */
export function Toggle({ selected, onPress, ...props }: ToggleProps) {
  return (
    <Button
      role="checkbox"
      compact
      {...props}
      aria-checked={selected}
      variant={selected ? 'primary' : 'outline'}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    />
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  /** Read out in place of the label, such as "30 minutes" for "30". */
  spokenLabel?: string;
}

interface ToggleGroupProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  busyValue?: Value;
  /** At most this many to a row, where wrapping by itself would leave one alone. */
  columns?: number;
  disabled?: boolean;
  hint?: string;
  error?: string;
}

/** One choice among a few. The toggles share the width, and wrap when they do not fit. */
export function ToggleGroup<Value extends string | number>(props: ToggleGroupProps<Value>) {
  const { label, hideLabel, options, value, onChange, busyValue, columns, disabled, hint, error } = props;
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Toggle
            key={option.value}
            role="radio"
            label={option.label}
            aria-label={option.spokenLabel ?? option.label}
            selected={option.value === value}
            busy={option.value === busyValue}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.toggle, columns !== undefined && { minWidth: `${100 / (columns + 1)}%` }]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  toggle: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.sm },
});
