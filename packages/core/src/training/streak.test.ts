import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, localDateAt, startOfLocalDate, weekStartOf } from '../calendar.ts';
import { streakOf } from './streak.ts';

const SEEDED = { seed: 6, numRuns: 200 };
const ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/New_York',
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
];

const streakOn = (today: string, entryDates: string[], analysisDates: string[] = []) =>
  streakOf(
    {
      entries: entryDates.map((date) => ({ date, type: 'form_work', minutes: 30 })),
      analysisDays: analysisDates.map((date) => ({ date, analyses: 1 })),
    },
    today,
  );

const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => addDays('2020-01-01', days));

describe('the streak', () => {
  it('is 1 after a first entry today', () => {
    const { current, longest, weeks } = streakOn('2027-01-06', ['2027-01-06']);
    expect([current, longest, weeks.length]).toEqual([1, 1, 12]);
    expect(weeks.at(-1)).toEqual({
      weekStart: '2027-01-04',
      filled: true,
      minutes: { form_work: 30, basketball_time: 0 },
      analyses: 0,
    });
  });

  it('stands through an empty week until that week is over', () => {
    const dates = ['2026-12-21', '2027-01-03'];
    expect(streakOn('2027-01-10', dates)).toMatchObject({ current: 2, longest: 2 });
    expect(streakOn('2027-01-11', dates)).toMatchObject({ current: 0, longest: 2 });
  });

  it('counts history beyond the weeks shown, through a year of 53 weeks', () => {
    const dates = Array.from({ length: 120 }, (_, week) => addDays('2027-03-01', -7 * week));
    expect(streakOn('2027-03-01', dates).current).toBe(120);
  });

  it('leaves out a week that has not begun', () => {
    expect(streakOn('2027-01-10', ['2027-01-11', '2027-01-18'])).toMatchObject({ current: 0, longest: 0 });
  });

  it('agrees with a walk back through the calendar', () => {
    const daysAgo = fc.array(fc.integer({ min: 0, max: 130 }), { maxLength: 30 });
    fc.assert(
      fc.property(anyDay, daysAgo, daysAgo, (today, entryAges, analysisAges) => {
        const [entries, analyses] = [entryAges, analysisAges].map((ages) => ages.map((age) => addDays(today, -age)));
        const mondays = new Set([...entries!, ...analyses!].map(weekStartOf));
        const marks = Array.from({ length: 21 }, (_, week) =>
          mondays.has(weekStartOf(addDays(today, -7 * week))) ? 'x' : '.',
        );
        const runs = marks.join('');

        const streak = streakOn(today, entries!, analyses);
        expect(streak.current).toBe(/^\.?(x*)/.exec(runs)![1]!.length);
        expect(streak.longest).toBe(Math.max(...runs.split('.').map((run) => run.length)));
        expect(streak.weeks.map((week) => (week.filled ? 'x' : '.')).reverse()).toEqual(marks.slice(0, 12));
        expect(streak.weeks.every((week) => mondays.has(week.weekStart) === week.filled)).toBe(true);
      }),
      SEEDED,
    );
  });

  it.each(ZONES)('turns at each Monday midnight of a year in %s, and only then', (zone) => {
    for (let monday = '2026-12-21'; monday < '2028-01-10'; monday = addDays(monday, 7)) {
      const midnight = startOfLocalDate(monday, zone).getTime();
      const at = (offsetMs: number) =>
        streakOn(localDateAt(new Date(midnight + offsetMs), zone), [addDays(monday, -8)]);
      expect(at(-1).current).toBe(1);
      expect(at(0).current).toBe(0);
      expect(at(0).weeks.at(-1)?.weekStart).toBe(monday);
    }
  });

  it('is unbroken for a player who trains at any one moment of each local week', () => {
    const shares = fc.array(fc.constantFrom(0, 0.001, 0.5, 0.999, 1), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(fc.constantFrom(...ZONES), anyDay.map(weekStartOf), shares, (zone, first, sharesOfWeek) => {
        const dates = sharesOfWeek.map((share, week) => {
          const [start, next] = [0, 7].map((days) => startOfLocalDate(addDays(first, 7 * week + days), zone).getTime());
          return localDateAt(new Date(start! + share * (next! - 1 - start!)), zone);
        });
        expect(streakOn(dates.at(-1)!, dates)).toMatchObject({ current: dates.length, longest: dates.length });
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});
