import { expect, test } from 'vitest';
import { addDays, localDateAt, startOfLocalDate } from './calendar.ts';

// Havana, Santiago and Beirut change their clocks at midnight, and Lord Howe by half an hour.
test.each(['America/Havana', 'America/Santiago', 'Asia/Beirut', 'Australia/Lord_Howe', 'Etc/GMT-14', 'UTC'])(
  'every day of a year starts at its first moment in %s',
  (zone) => {
    for (let date = '2027-01-01'; date < '2028'; date = addDays(date, 1)) {
      const start = startOfLocalDate(date, zone);
      expect(localDateAt(start, zone)).toBe(date);
      expect(localDateAt(new Date(start.getTime() - 1), zone)).toBe(addDays(date, -1));
    }
  },
);
