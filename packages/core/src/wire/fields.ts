import { z } from 'zod';
import { isTimeZone } from '../calendar.ts';

/** A moment, as ISO 8601 with a zone. */
export const instantSchema = z.iso.datetime({ offset: true, error: 'Give a time like 2027-01-31T18:30:00Z.' });

/** A plain calendar date, with no zone. */
export const localDateSchema = z.iso
  .date('Give a date like 2027-01-31.')
  .refine((date) => date >= '1900', 'Give a date after 1900.');

const TIME_ZONE_MESSAGE = 'Give a time zone like America/Chicago.';

export const timeZoneSchema = z
  .string(TIME_ZONE_MESSAGE)
  .trim()
  .max(64, TIME_ZONE_MESSAGE)
  .refine(isTimeZone, TIME_ZONE_MESSAGE);

/** For a call that can do without the zone, so that a phone which knows a newer one than the server is not refused. */
export const timeZoneHintSchema = timeZoneSchema.optional().catch(undefined).optional();

// PostgreSQL cannot store NUL, and half a surrogate pair would come back as another character.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;
/** These come along when a name is pasted, and turn the words around it back to front. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
/** Line breaks, tabs and a terminal's escapes. NUL is left to be refused. */
const CONTROLS = /(?:(?!\0)[\p{Cc}\u2028\u2029])+/gu;

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

function asOneLine(text: string): string {
  const line = text.replace(DIRECTION_CONTROLS, '').replace(CONTROLS, ' ').trim();
  return isBlank(line) ? '' : line;
}

/** Free text that is stored and returned exactly as typed, unless `tidy` is given. `label` opens the error messages. */
export function typedText(label: string, maxLength: number, tidy = (text: string) => text) {
  return z
    .string({ error: ({ input }) => `${label} ${input === undefined ? 'is missing' : 'must be text'}.` })
    .overwrite(tidy)
    .max(maxLength, `${label} can have at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} cannot hold one of those characters.`);
}

/** Text on one line, without the spaces around it. It is empty when nothing in it can be seen. */
export function typedLineOrEmpty(label: string, maxLength: number) {
  return typedText(label, maxLength, asOneLine);
}

/** A required name or title. */
export function typedLine(label: string, maxLength: number) {
  return typedLineOrEmpty(label, maxLength).min(1, `${label} cannot be empty.`);
}

/** An id that a program chose. Only the spaces around it are dropped. */
export function opaqueId(label: string, maxLength: number) {
  return typedText(label, maxLength, (id) => id.trim()).min(1, `${label} cannot be empty.`);
}

/** Chosen by the client, one for each thing that it means to do, so that a retry is carried out only once. */
export const clientIdSchema = opaqueId('The client id', 100);
