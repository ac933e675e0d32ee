import { useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { useColors } from '@/hooks/use-theme';
import { useFieldStyles } from './field';
import type { PickerInputProps } from './picker-input.types';

/** The browser's own date and time inputs. */
export function PickerInput({ mode, label, value, onChange, min, max, invalid }: PickerInputProps) {
  const colors = useColors();
  const frame = useFieldStyles();
  // A half-typed value is empty, and must stay so while the owner still holds the last whole one.
  const [halfTyped, setHalfTyped] = useState(false);
  const [focused, setFocused] = useState(false);

  return (
    <View style={[frame.box, focused && frame.focused, invalid && frame.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={halfTyped ? '' : value}
        min={min}
        max={max}
        onChange={({ target }) => {
          setHalfTyped(target.value === '');
          onChange(target.value);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setHalfTyped(false);
        }}
        style={{
          width: '100%',
          alignSelf: 'stretch',
          boxSizing: 'border-box',
          padding: `0 ${SPACE.md}px 0 ${SPACE.lg}px`,
          border: 0,
          outline: 0,
          background: 'none',
          color: colors.ink,
          fontFamily: TYPE.body.fontFamily,
          fontSize: TYPE.body.fontSize,
        }}
      />
    </View>
  );
}
