import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { typedMinutesSchema } from './typed-minutes.ts';

const messageFor = (typed: string) => typedMinutesSchema.safeParse(typed).error?.issues.map((issue) => issue.message);

describe('typed minutes', () => {
  it.each([
    '45',
    ' 45 ',
    '\t45\r\n',
    '\u00a045\u202f',
    '\ufeff45',
    '\u200e45\u200f',
    '045',
    '+45',
    '45m',
    '45 min',
    '45 Mins.',
    '45 MINUTES',
    '45’',
    '４５',
    '٤٥',
    '۴۵',
    '४५',
  ])('reads %j as 45', (typed) => expect(typedMinutesSchema.parse(typed)).toBe(45));

  it.each([
    '1.5',
    '1,5',
    '1٫5',
    '1．5',
    '.5',
    '1:30',
    '1h',
    '1h30',
    '1 30',
    '1½',
    '1/2',
    '4²',
    '1e2',
    '0x10',
    '30-45',
    'ten',
  ])('asks for whole minutes in place of %j', (typed) =>
    expect(messageFor(typed)).toEqual([expect.stringContaining('whole minutes')]),
  );

  it.each(['0', '-5', '601', '9'.repeat(400)])('gives the range for %j', (typed) => {
    expect(messageFor(typed)).toEqual(['Minutes run from 1 to 600.']);
  });

  it('asks for a number when there is none', () => {
    expect(messageFor('  ')).toEqual(['Say how many minutes you trained.']);
  });

  it('never takes two groups of digits for one number', () => {
    const digits = fc.integer({ min: 0, max: 99 });
    const between = fc.string({ unit: fc.constantFrom(...' .,:;/-_hm\u00a0'), minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(digits, between, digits, (a, gap, b) => !typedMinutesSchema.safeParse(`${a}${gap}${b}`).success),
      { seed: 6 },
    );
  });
});
