import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** A plain calendar date, `YYYY-MM-DD`. Such dates sort as text. */
export type LocalDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function dateFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let formatter = dateFormatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    dateFormatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  // Another script's letter can have the same lower case as a Latin one, and would then pass as a zone already seen.
  if (!/^[\w/+:-]+$/.test(name)) return false;
  try {
    dateFormatter(name);
    return true;
  } catch {
    return false;
  }
}

/** The date on a wall calendar in `timeZone`. Day.js's own `.tz()` parses a locale string, which Hermes cannot. */
export function localDateAt(instant: Date, timeZone: string): LocalDate {
  const parts = dateFormatter(timeZone).formatToParts(instant);
  const part = (type: string) => parts.find((candidate) => candidate.type === type)?.value;
  return `${part('year')}-${part('month')}-${part('day')}`;
}

/** The first moment of `date` in `timeZone`, also where daylight saving skips or repeats midnight. */
export function startOfLocalDate(date: LocalDate, timeZone: string): Date {
  // Day.js keeps a formatter for each spelling of a zone, for good.
  const midnight = dayjs.tz(date, timeZone.toLowerCase()).valueOf();
  const hourEarlier = new Date(midnight - 3_600_000);
  return localDateAt(hourEarlier, timeZone) === date ? hourEarlier : new Date(midnight);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);
}

/** The Monday of the week that holds `date`. */
export function weekStartOf(date: LocalDate): LocalDate {
  return addDays(date, -((dayjs.utc(date).day() + 6) % 7));
}

/** The calendar month that holds `date`, as `YYYY-MM`. */
export function monthKeyOf(date: LocalDate): string {
  return date.slice(0, 7);
}

export function firstOfNextMonth(date: LocalDate): LocalDate {
  return dayjs.utc(date).startOf('month').add(1, 'month').format(DATE_FORMAT);
}
