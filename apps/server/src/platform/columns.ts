import { timestamp } from 'drizzle-orm/pg-core';

/** A moment, as precise as a `Date`, so that it can serve as a paging cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
