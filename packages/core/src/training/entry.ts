import { z } from 'zod';
import type { LocalDate } from '../calendar.ts';
import { pageQuerySchema } from '../wire/envelope.ts';
import { instantSchema, localDateSchema, timeZoneHintSchema, typedText } from '../wire/fields.ts';
import { minutesSchema, typedMinutesSchema } from './typed-minutes.ts';

export const TRAINING_TYPES = ['form_work', 'basketball_time'] as const;
export const trainingTypeSchema = z.enum(TRAINING_TYPES, 'Choose form_work or basketball_time.');
export type TrainingType = z.infer<typeof trainingTypeSchema>;

export const TRAINING_TYPE_LABELS: Record<TrainingType, string> = {
  form_work: 'Form work',
  basketball_time: 'Basketball time',
};

const MAX_TRAINING_NOTES_LENGTH = 1000;
export const FUTURE_TRAINING_MESSAGE = 'That day has not come yet. Choose today or an earlier day.';

/** What the player says of one session. */
const trainingFieldsSchema = z.object({
  type: trainingTypeSchema,
  minutes: minutesSchema,
  date: localDateSchema,
  notes: typedText('Notes', MAX_TRAINING_NOTES_LENGTH)
    .nullish()
    .transform((notes) => notes || null),
});
export type TrainingFields = z.output<typeof trainingFieldsSchema>;

/** The same fields as a form holds them on the day `today`, with the minutes as typed. */
export function trainingFormSchema(today: LocalDate) {
  return trainingFieldsSchema.extend({
    minutes: typedMinutesSchema,
    date: localDateSchema.refine((date) => date <= today, FUTURE_TRAINING_MESSAGE),
  });
}

export const trainingWriteSchema = trainingFieldsSchema.extend({
  /** The later edit wins. A time in the future counts as the server's now. */
  editedAt: instantSchema,
  /** Where the entry was written, which may be a day ahead of the zone in the user's profile. */
  timezone: timeZoneHintSchema,
});
export type TrainingWrite = z.output<typeof trainingWriteSchema>;

export const trainingEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: trainingTypeSchema,
  minutes: z.int(),
  date: z.string(),
  notes: z.string().nullable(),
  createdAt: z.string(),
  editedAt: z.string(),
});
export type TrainingEntry = z.infer<typeof trainingEntrySchema>;

/** Both ends of the range count. */
export const trainingQuerySchema = pageQuerySchema.extend({
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
});
export type TrainingQuery = z.infer<typeof trainingQuerySchema>;

/** 45 is "45 min", 90 is "1 h 30 min". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
