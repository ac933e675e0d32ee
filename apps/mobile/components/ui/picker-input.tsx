import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useScheme } from '@/hooks/use-theme';
import { timeOfDay } from '@/utils/words';
import { useFieldStyles } from './field';
import { Icon } from './icon';
import { PICKER_FORMATS, type PickerInputProps } from './picker-input.types';
import { Text } from './text';
import { Touchable } from './touchable';

function momentOf({ mode, value, max }: PickerInputProps): Date {
  // Noon exists on every date, whatever daylight saving does.
  if (mode === 'date')
    return dayjs(value || max)
      .hour(12)
      .toDate();
  // A recent day with no change of the clocks: Hermes and the system's picker disagree on the zones of past years.
  return value ? dayjs(`${dayjs().year()}-01-15T${value}`).toDate() : new Date();
}

/** The system's picker: in place on iOS, and as a dialog on Android. */
export function PickerInput(props: PickerInputProps) {
  const { mode, label, value, onChange, min, max, invalid } = props;
  const scheme = useScheme();
  const frame = useFieldStyles();
  const box = [frame.box, styles.box, invalid && frame.invalid];
  const choose = (moment: Date) => onChange(dayjs(moment).format(PICKER_FORMATS[mode]));
  const picker = {
    mode,
    value: momentOf(props),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, moment: Date) => choose(moment),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={box}>
        <DateTimePicker {...picker} display="compact" themeVariant={scheme} accessibilityLabel={label} />
      </View>
    );
  }

  const shown =
    mode === 'date'
      ? picker.value.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' })
      : timeOfDay(picker.value);
  // iOS's picker cannot be empty, so there the first tap gives it a value to show.
  const open = () => (Platform.OS === 'ios' ? choose(picker.value) : DateTimePickerAndroid.open(picker));
  return (
    <Touchable aria-label={`${label}: ${value ? shown : 'not set'}`} onPress={open} style={box}>
      <Text tone={value ? 'ink' : 'muted'} style={styles.value}>
        {value ? shown : 'Choose'}
      </Text>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={20} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.md },
  value: { flex: 1 },
});
