import {
  MINUTE_CHIPS,
  TRAINING_TYPE_LABELS,
  TRAINING_TYPES,
  trainingFormSchema,
  type TrainingFields,
} from '@shot-analysis/core';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Button, DateField, ErrorText, FormField, Sheet, ToggleGroup, type Option } from '@/components/ui';
import { useZodForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-training';
import { notify } from '@/store/notice';
import { NOT_STORED_MESSAGE, saveTrainingEntry, useTrainingLog } from '@/store/training-log';
import { closeTrainingSheet, type TrainingDraft } from '@/store/training-sheet';
import { haptics } from '@/utils/haptics';
import { usualSession } from '@/utils/training-weeks';
import { dayLabel } from '@/utils/training-words';

const CUSTOM = 'custom';
const TYPE_OPTIONS = TRAINING_TYPES.map((value) => ({ value, label: TRAINING_TYPE_LABELS[value] }));
const MINUTE_OPTIONS: Option<string>[] = [
  ...MINUTE_CHIPS.map((minutes) => ({ value: `${minutes}`, label: `${minutes}`, spokenLabel: `${minutes} minutes` })),
  { value: CUSTOM, label: 'Custom' },
];

export function EntrySheet({ draft: { id, preset, entry } }: { draft: TrainingDraft }) {
  const today = useToday();
  const [start] = useState(() => {
    const fields = { ...usualSession(useTrainingLog.getState().view?.entries ?? []), date: today, ...preset };
    return { ...fields, minutes: `${fields.minutes}`, notes: fields.notes ?? '' };
  });
  const form = useZodForm(trainingFormSchema(today), start);
  const { dirtyFields } = form.formState;
  const [chip, setChip] = useState(
    MINUTE_OPTIONS.some(({ value }) => value === start.minutes) ? start.minutes : CUSTOM,
  );
  const [focusMinutes, setFocusMinutes] = useState(false);

  function chooseChip(chosen: string) {
    if (chosen === chip) return;
    setChip(chosen);
    setFocusMinutes(true);
    form.setValue('minutes', chosen === CUSTOM ? '' : chosen, { shouldDirty: chosen !== CUSTOM });
    form.clearErrors('minutes');
  }

  async function save(fields: TrainingFields) {
    // Saving an untouched entry would count as an edit, and override one made meanwhile on another device.
    const isUntouched = entry && !entry.refusal && !form.dirty;
    try {
      if (!isUntouched) await saveTrainingEntry(id, fields);
    } catch {
      return form.setError('root', { message: NOT_STORED_MESSAGE });
    }
    haptics.success();
    closeTrainingSheet();
    if (!entry) notify(`${TRAINING_TYPE_LABELS[fields.type]} logged: ${fields.minutes} min`);
  }

  const hasTyping = Boolean(dirtyFields.notes || (chip === CUSTOM && dirtyFields.minutes));
  return (
    <Sheet
      title={entry ? 'Edit entry' : 'Log training'}
      dirty={entry ? form.dirty : hasTyping}
      onClose={closeTrainingSheet}
      footer={
        <>
          <ErrorText message={form.failure} />
          <Button label="Save" onPress={form.submit(save)} />
        </>
      }
    >
      <ErrorText message={entry?.refusal} />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => (
          <ToggleGroup label="Type" hideLabel options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />
        )}
      />
      <ToggleGroup label="Minutes" options={MINUTE_OPTIONS} value={chip} onChange={chooseChip} />
      {chip === CUSTOM && (
        <FormField
          control={form.control}
          name="minutes"
          label="Custom minutes"
          placeholder="1 to 600"
          unit="min"
          inputMode="numeric"
          autoFocus={focusMinutes}
          selectTextOnFocus
          onSubmitEditing={form.submit(save)}
        />
      )}
      <Controller
        control={form.control}
        name="date"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateField
            label="Date"
            value={value}
            onChange={onChange}
            max={today}
            hint={value ? dayLabel(value, today) : undefined}
            error={error?.message}
          />
        )}
      />
      <FormField control={form.control} name="notes" label="Notes" placeholder="Optional" multiline />
    </Sheet>
  );
}
