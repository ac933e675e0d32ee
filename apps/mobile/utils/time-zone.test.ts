import { localDateAt } from '@shot-analysis/core';
import { deviceTimeZone } from './time-zone';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Asia/Kolkata', -330, 'Asia/Kolkata', '2027-01-07'],
  ['GMT+03:00', -180, 'Etc/GMT-3', '2027-01-07'],
  ['Etc/Unknown', 300, 'Etc/GMT+5', '2027-01-06'],
  [undefined, 0, 'Etc/GMT+0', '2027-01-06'],
])('a device in %s gets a zone that dates can be read in', (timeZone, minutesWest, zone, date) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone } as any);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesWest);
  expect(deviceTimeZone()).toBe(zone);
  expect(localDateAt(new Date('2027-01-06T22:00:00Z'), zone)).toBe(date);
});
