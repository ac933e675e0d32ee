import { z } from 'zod';
import { isTimeZone } from '../calendar.ts';

/** A moment, as ISO 8601 with a zone. */
export const instantSchema = z.iso.datetime({ offset: true, error: 'Give a time like 2027-01-31T18:30:00Z.' });

/** A plain calendar date, with no zone. */
export const localDateSchema = z.iso
  .date('Give a date like 2027-01-31.')
  .refine((date) => date >= '1900', 'Give a date after 1900.');

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Give a time zone like America/Chicago.');

// PostgreSQL cannot store NUL, and half a surrogate pair would come back as another character.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Free text that is stored and returned exactly as typed. `label` opens the error messages. */
export function typedText(label: string, maxLength: number) {
  return z
    .string(`${label} is missing.`)
    .max(maxLength, `${label} can have at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that cannot be saved.`);
}

/** A required name or title, without the spaces around it. */
export function typedLine(label: string, maxLength: number) {
  return z.string(`${label} is missing.`).trim().min(1, `${label} cannot be empty.`).pipe(typedText(label, maxLength));
}

/** Chosen by the client, one for each thing that it means to do, so that a retry is carried out only once. */
export const clientIdSchema = typedLine('The client id', 100);
