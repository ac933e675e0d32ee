import { LEVEL_LABELS, LEVELS } from '@shot-analysis/core';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field, FormField, ToggleGroup } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useZodForm } from '@/hooks/use-form';
import { usePreferences } from '@/store/preferences';
import { useUser } from '@/store/session';
import { profileFields, profileFormSchema } from '@/utils/profile-form';

const HANDS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;
const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }));
const HEIGHT_HINT = 'Lets results show real lengths. It changes no score.';

export function useProfileForm() {
  const user = useUser();
  const units = usePreferences((preferences) => preferences.units);
  return useZodForm(profileFormSchema(units, user.heightCm, new Date()), profileFields(user));
}

interface FieldsProps {
  form: ReturnType<typeof useProfileForm>;
  onSubmit?: () => void;
}

export function NameField({ form, onSubmit }: FieldsProps) {
  return (
    <FormField
      control={form.control}
      name="displayName"
      label="Name"
      hint="Your teams see this. A first name or nickname is enough."
      autoCapitalize="words"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}

export function GameFields({ form }: FieldsProps) {
  return (
    <>
      <Controller
        control={form.control}
        name="hand"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <ToggleGroup label="Shooting hand" options={HANDS} value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <Controller
        control={form.control}
        name="level"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <ToggleGroup
            label="Level"
            columns={3}
            options={LEVEL_OPTIONS}
            value={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
    </>
  );
}

export function BodyFields({ form: { control, formState } }: FieldsProps) {
  const units = usePreferences((preferences) => preferences.units);
  return (
    <>
      <FormField
        control={control}
        name="birthYear"
        label="Birth year (optional)"
        hint="Younger players are scored against youth form."
        inputMode="numeric"
      />
      {units === 'metric' ? (
        <FormField
          control={control}
          name="heightCm"
          label="Height (optional)"
          unit="cm"
          hint={HEIGHT_HINT}
          inputMode="numeric"
        />
      ) : (
        <Field label="Height (optional)" hint={HEIGHT_HINT} error={formState.errors.heightCm?.message}>
          <View style={styles.pair}>
            {IMPERIAL_PARTS.map(({ name, label, unit }) => (
              <View key={name} style={styles.part}>
                <FormField control={control} name={name} label={label} hideLabel unit={unit} inputMode="numeric" />
              </View>
            ))}
          </View>
        </Field>
      )}
    </>
  );
}

const IMPERIAL_PARTS = [
  { name: 'feet', label: 'Feet', unit: 'ft' },
  { name: 'inches', label: 'Inches', unit: 'in' },
] as const;

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.sm },
  part: { flex: 1 },
});
