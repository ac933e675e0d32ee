import { isTimeZone } from '@shot-analysis/core';

/** A device can name a zone that its own `Intl` then refuses, like "GMT+03:00". The nearest whole hour stands in. */
export function deviceTimeZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (timeZone && isTimeZone(timeZone)) return timeZone;
  // These names count hours west of Greenwich, as `getTimezoneOffset` does.
  const hoursWest = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
