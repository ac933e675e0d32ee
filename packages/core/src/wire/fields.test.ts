import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema } from '../accounts/credentials.ts';
import { timeZoneSchema, typedLine } from './fields.ts';

const name = typedLine('Your name', 40);
const problemWith = (input: unknown) => name.safeParse(input).error?.issues[0]?.message;

test.each([
  [' Player\r\nOne\t', 'Player One'],
  ['Player\u001bOne', 'Player One'],
  ['\u202aPlayer One\u202c ', 'Player One'],
  ['⛹🏽‍♀️ 李', '⛹🏽‍♀️ 李'],
  ['🏀'.repeat(40), '🏀'.repeat(40)],
])('a line typed as %j is kept as %j', (typed, kept) => {
  expect(name.parse(typed)).toBe(kept);
});

test.each([
  [' \u200b\u3164', 'Your name cannot be empty.'],
  ['\u0085', 'Your name cannot be empty.'],
  ['a\0', 'Your name cannot hold one of those characters.'],
  ['x'.repeat(41), 'Your name can have at most 40 characters.'],
  [23, 'Your name must be text.'],
  [undefined, 'Your name is missing.'],
])('a line given as %j is refused with its cause', (typed, message) => {
  expect(problemWith(typed)).toBe(message);
});

test('a line that the form has tidied passes the server unchanged', () => {
  const unit = fc.constantFrom(...'a🏀 \n\t\u0085\u200b\u202e\u2066\u00a0');
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const { data } = name.safeParse(typed);
      return data === undefined || name.safeParse(data).data === data;
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('an email copied with invisible marks is the same email', () => {
  expect(emailSchema.parse('\u202a Player@Example.com\u202c\u200b')).toBe('player@example.com');
});

test('a time zone is trimmed, and one with a look-alike letter is refused even after the real one', () => {
  expect(timeZoneSchema.parse(' Asia/Kolkata ')).toBe('Asia/Kolkata');
  expect(timeZoneSchema.safeParse('Asia/\u212aolkata').success).toBe(false);
});
