import {
  EVENT_KIND_LABELS,
  EVENT_KINDS,
  newEventSchema,
  type EventChange,
  type NewEvent,
  type TeamEvent,
} from '@shot-analysis/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Button, DateTimeField, FormField, Sheet, ToggleGroup } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useZodForm } from '@/hooks/use-form';
import { changeEvent, createEvent, type SchedulePeriod } from '@/hooks/use-schedule';
import { confirm } from '@/store/confirmation';
import { notify } from '@/store/notice';
import { newId } from '@/utils/new-id';
import { SubmitButton } from './submit-button';

const KINDS = EVENT_KINDS.map((value) => ({ value, label: EVENT_KIND_LABELS[value] }));

const TIMES = [
  { name: 'startsAt', label: 'Start' },
  { name: 'endsAt', label: 'End' },
] as const;

function fieldsOf(event?: TeamEvent) {
  const tomorrowEvening = dayjs().add(1, 'day').hour(18).startOf('hour');
  return {
    title: event?.title ?? '',
    kind: event?.kind ?? 'practice',
    startsAt: event?.startsAt ?? tomorrowEvening.toISOString(),
    endsAt: event?.endsAt ?? tomorrowEvening.add(90, 'minute').toISOString(),
    location: event?.location ?? '',
  };
}

/** Only what was edited is sent, so that another coach's change to the rest stands. */
function editsTo(event: TeamEvent, fields: NewEvent): EventChange {
  const before: Record<string, unknown> = fieldsOf(event);
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== before[name]));
}

interface EventSheetProps {
  teamId: string;
  /** Without one, the sheet makes a new event. */
  event?: TeamEvent;
  /** Names the list that the event is now in. */
  onSaved: (period: SchedulePeriod) => void;
  onClose: () => void;
}

export function EventSheet({ teamId, event, onSaved, onClose }: EventSheetProps) {
  // One id for the sheet, so that trying again after a lost reply makes no second event.
  const [clientId] = useState(newId);
  const form = useZodForm(newEventSchema, fieldsOf(event));

  function finish({ endsAt }: NewEvent) {
    const hasEnded = dayjs().isAfter(endsAt);
    if (hasEnded) notify('Saved. It has ended, so it is under Past.');
    onSaved(hasEnded ? 'past' : 'upcoming');
    onClose();
  }

  const submit = form.submit(async (fields) => {
    await (event ? changeEvent(event, editsTo(event, fields)) : createEvent(teamId, { ...fields, clientId }));
    finish(fields);
  });

  /** Saves the edits too: a game that was called off is often restored with a new date. */
  const cancellation = useAction(async ({ existing, fields }: { existing: TeamEvent; fields: NewEvent }) => {
    const message = 'It stays on the schedule, struck through.';
    const question = { title: `Cancel ${existing.title}?`, message, confirmLabel: 'Cancel it', cancelLabel: 'Keep it' };
    if (!existing.canceled && !(await confirm(question))) return;
    await changeEvent(existing, { ...editsTo(existing, fields), canceled: !existing.canceled });
    finish(fields);
  });

  /** Moving the start keeps the event's length. An end that is not after the start stays, so the move can mend it. */
  function moveEndWith(newStart: Date) {
    const { startsAt, endsAt } = form.getValues();
    const lengthMs = dayjs(endsAt).diff(startsAt);
    if (lengthMs > 0) form.setValue('endsAt', dayjs(newStart).add(lengthMs, 'millisecond').toISOString());
  }

  return (
    <Sheet
      title={event ? 'Edit event' : 'New event'}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SubmitButton label="Save" form={form} onPress={submit} />}
    >
      <FormField control={form.control} name="title" label="Title" />
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <ToggleGroup label="Kind" options={KINDS} value={field.value} onChange={field.onChange} />
        )}
      />
      {TIMES.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ deps: 'endsAt' }}
          render={({ field, fieldState }) => (
            <DateTimeField
              label={label}
              value={new Date(field.value)}
              error={fieldState.error?.message}
              onChange={(moment) => {
                if (name === 'startsAt') moveEndWith(moment);
                field.onChange(moment.toISOString());
              }}
            />
          )}
        />
      ))}
      <FormField control={form.control} name="location" label="Location (optional)" />
      {event && (
        <Button
          label={event.canceled ? 'Restore event' : 'Cancel event'}
          variant={event.canceled ? 'link' : 'dangerLink'}
          compact
          busy={cancellation.isPending}
          onPress={form.submit((fields) => cancellation.mutate({ existing: event, fields }))}
        />
      )}
    </Sheet>
  );
}
