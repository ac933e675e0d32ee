import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { JOIN_CODE_ALPHABET, joinTeamSchema } from './join-code.ts';
import { newEventSchema, rsvpClosedReason } from './schedule.ts';
import { rankMembers, standingOf } from './standings.ts';
import { assignmentFormSchema } from './team.ts';

const membersScoring = (histories: number[][]) =>
  histories.map((scores, index) => ({ userId: `${index}`, displayName: `Player ${index}`, ...standingOf(scores) }));

describe('standings', () => {
  test('improvement is the latest score minus the first, and needs two', () => {
    expect(standingOf([62, 90, 71])).toEqual({ lastScore: 71, bestScore: 90, improvement: 9 });
    expect(standingOf([70, 70]).improvement).toBe(0);
    expect(standingOf([0])).toEqual({ lastScore: 0, bestScore: 0, improvement: null });
    expect(standingOf([])).toEqual({ lastScore: null, bestScore: null, improvement: null });
  });

  test('ties share a rank, and the next rank skips past them', () => {
    const board = rankMembers(membersScoring([[70], [80], [], [70], [60]]), 'best');
    expect(board.map(({ userId, rank }) => `${userId}:${rank}`)).toEqual(['1:1', '0:2', '3:2', '4:4']);
  });

  test('a rank is one more than the number of members who did better', () => {
    const histories = fc.array(fc.array(fc.integer({ min: 60, max: 66 }), { maxLength: 4 }));
    const property = fc.property(histories, fc.constantFrom('best', 'improvement'), (scores, by) => {
      const board = rankMembers(membersScoring(scores), by);
      expect(board).toHaveLength(scores.filter(({ length }) => length >= (by === 'best' ? 1 : 2)).length);
      for (const { rank, value } of board) expect(rank).toBe(1 + board.filter((row) => row.value > value).length);
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('typed input', () => {
  test.each(['K7M2QX', ' k7m 2qx\n', 'K7M-2QX', 'Ｋ７Ｍ２ＱＸ', '\u200eK7M\u00a02QX'])(
    'the code %j is read',
    (code) => {
      expect(joinTeamSchema.parse({ code })).toEqual({ code: 'K7M2QX' });
    },
  );

  test('codes avoid look-alike characters', () => expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1ILBSZ]/));

  test.each(['', '0', '1.5', '1,5', '-2', '1e2', '1001'])('the count %j is refused', (count) => {
    expect(assignmentFormSchema.shape.count.safeParse(count).error?.issues[0]?.message).toMatch(/whole number/);
  });

  test('a count may have spaces around it', () => expect(assignmentFormSchema.shape.count.parse(' 3 ')).toBe(3));
});

describe('events', () => {
  const startsAt = '2027-03-01T18:00:00Z';

  test('the end is compared as a moment, whatever its zone', () => {
    const endingAt = (endsAt: string) => newEventSchema.safeParse({ title: 'Game', kind: 'game', startsAt, endsAt });
    expect(endingAt('2027-03-01T14:00:00-05:00').success).toBe(true);
    expect(endingAt('2027-03-01T19:00:00+01:00').error?.issues[0]?.path).toEqual(['endsAt']);
  });

  test('RSVP closes at the very start, and on cancelling', () => {
    const justBefore = new Date(Date.parse(startsAt) - 1);
    expect(rsvpClosedReason({ startsAt, canceled: false }, justBefore)).toBeNull();
    expect(rsvpClosedReason({ startsAt, canceled: false }, new Date(startsAt))).toMatch(/started/);
    expect(rsvpClosedReason({ startsAt, canceled: true }, justBefore)).toMatch(/cancelled/);
  });
});
