import { z } from 'zod';

export const MINUTE_CHIPS = [15, 30, 60, 90] as const;

const RANGE_MESSAGE = 'Minutes run from 1 to 600.';
const WHOLE_MESSAGE = 'Give whole minutes, like 45. An hour and a half is 90.';

export const minutesSchema = z.int(WHOLE_MESSAGE).min(1, RANGE_MESSAGE).max(600, RANGE_MESSAGE);

/** The zero of each script that keypads type: Arabic, Persian, Devanagari, Bengali, Thai, Burmese and full-width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const WHOLE_MINUTES = /^([+-]?\d+)\s*(?:(?:m|mins?|minutes?)\.?|['’′])?$/i;

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Minutes as a person types or pastes them. What could mean hours (`1.5`, `1,5`, `1:30`) is never guessed at. */
export const typedMinutesSchema = z
  .string()
  .transform((typed) => typed.replace(INVISIBLE_MARKS, '').replace(/\D/g, toAsciiDigit).trim())
  .pipe(
    z.string().min(1, { error: 'Say how many minutes you trained.', abort: true }).regex(WHOLE_MINUTES, WHOLE_MESSAGE),
  )
  // Capped, so that a row of digits too long for an integer is told the range.
  .transform((text) => Math.min(Number.parseInt(text, 10), Number.MAX_SAFE_INTEGER))
  .pipe(minutesSchema);
