import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { useColors } from '@/hooks/use-theme';
import { IconButton } from './button';
import { Field, useFieldStyles, type FieldProps } from './field';
import { SheetInput } from './sheet-input';
import { Text } from './text';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  /** Hides what is typed, with an eye to show it. */
  password?: boolean;
  hideLabel?: boolean;
  /** Shown inside the field, after the number. */
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  password,
  hideLabel,
  unit,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const frame = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const Input = useBottomSheetInternal(true) ? (SheetInput as unknown as typeof TextInput) : TextInput;

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View style={[frame.box, focused && frame.focused, Boolean(error) && frame.invalid]}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.ink }]}
        />
        {unit ? (
          <Text tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
            style={styles.eye}
          />
        )}
      </View>
    </Field>
  );
}

interface FormFieldProps<Typed extends FieldValues, Parsed> extends Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

/** A text field that holds one string of a form. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Typed, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
  unit: { marginRight: SPACE.lg },
  eye: { marginRight: SPACE.xs },
});
