import type { LocalDate } from '@shot-analysis/core';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Field, type FieldProps } from './field';
import { PickerInput } from './picker-input';
import { PICKER_FORMATS } from './picker-input.types';

interface DateFieldProps extends FieldProps {
  /** Empty when there is no date. A browser lets people clear it or type past the limits, so check it. */
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
}

export function DateField({ hint, error, ...input }: DateFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <PickerInput mode="date" invalid={Boolean(error)} {...input} />
    </Field>
  );
}

interface DateTimeFieldProps extends FieldProps {
  value: Date;
  onChange: (moment: Date) => void;
}

/** A moment, shown and chosen in the device's time zone. */
export function DateTimeField({ label, hint, error, value, onChange }: DateTimeFieldProps) {
  const parts = { date: dayjs(value).format(PICKER_FORMATS.date), time: dayjs(value).format(PICKER_FORMATS.time) };

  function change(changed: Partial<typeof parts>) {
    const { date, time } = { ...parts, ...changed };
    const moment = new Date(`${date}T${time}:00`);
    if (!Number.isNaN(moment.getTime())) onChange(moment);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        {(['date', 'time'] as const).map((mode) => (
          <View key={mode} style={styles.part}>
            <PickerInput
              mode={mode}
              label={`${label} ${mode}`}
              value={parts[mode]}
              invalid={Boolean(error)}
              onChange={(text) => change({ [mode]: text })}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  part: { flexGrow: 1, flexBasis: 136 },
});
