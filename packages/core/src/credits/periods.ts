import { addDays, firstOfNextMonth, localDateAt, monthKeyOf, startOfLocalDate, weekStartOf } from '../calendar.ts';
import type { LocalDate } from '../calendar.ts';
import type { Cap } from './schemas.ts';

export interface QuotaPeriod {
  /** The week's Monday, or the month as `YYYY-MM`. A spend carries both of its keys. */
  key: string;
  endsAt: Date;
}

export type QuotaPeriods = Record<Cap, QuotaPeriod>;

const CALENDARS: Record<Cap, { keyOf(date: LocalDate): string; dayAfter(key: string): LocalDate }> = {
  week: { keyOf: weekStartOf, dayAfter: (monday) => addDays(monday, 7) },
  month: { keyOf: monthKeyOf, dayAfter: (month) => firstOfNextMonth(`${month}-01`) },
};

function periodIn(timeZone: string, cap: Cap, key: string): QuotaPeriod {
  return { key, endsAt: startOfLocalDate(CALENDARS[cap].dayAfter(key), timeZone) };
}

const forBothCaps = (periodOf: (cap: Cap) => QuotaPeriod) => ({ week: periodOf('week'), month: periodOf('month') });

/** The week and month that a spend counts in. `held` comes from the user's last change of time zone. */
export function quotaPeriodsAt(now: Date, timeZone: string, held: QuotaPeriods | null): QuotaPeriods {
  const today = localDateAt(now, timeZone);
  return forBothCaps((cap) =>
    held && now < held[cap].endsAt ? held[cap] : periodIn(timeZone, cap, CALENDARS[cap].keyOf(today)),
  );
}

/**
 * The running week and month last until they are over in the old zone and the new one alike.
 * So a move west reopens nothing, and a move east brings nothing early.
 */
export function periodsHeldAcross(current: QuotaPeriods, newTimeZone: string): QuotaPeriods {
  return forBothCaps((cap) => {
    const moved = periodIn(newTimeZone, cap, current[cap].key);
    return moved.endsAt > current[cap].endsAt ? moved : current[cap];
  });
}
