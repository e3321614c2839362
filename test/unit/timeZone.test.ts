import { isTimeZoneOutdated } from '../../src/domain/timeZone';

const EVENING_MS = new Date(2026, 5, 20, 18, 5).getTime();

afterEach(() => jest.restoreAllMocks());

test('the zone is current at every hour of the day while the engine follows the system', () => {
  const timesMs = Array.from({ length: 24 }, (_, hour) => new Date(2026, 5, 20, hour).getTime());
  expect(timesMs.filter(isTimeZoneOutdated)).toEqual([]);
});

test.each([
  ['6:05:00 PM', false],
  ['18:05:00', false],
  ['7:05:00 PM', true],
  ['6:35:00 PM', true],
  ['6:05:00\u202fpm', false],
  ['6:05:00 AM', true],
  ['06:05:00', true],
])('at 18:05 by Date, a system time of %s gives %s', (systemTime, expected) => {
  jest.spyOn(Date.prototype, 'toLocaleTimeString').mockReturnValue(systemTime);
  expect(isTimeZoneOutdated(EVENING_MS)).toBe(expected);
});

test.each(['12:05:00 AM', '00:05:00', '24:05:00'])('%s is five past midnight', (systemTime) => {
  jest.spyOn(Date.prototype, 'toLocaleTimeString').mockReturnValue(systemTime);
  expect(isTimeZoneOutdated(new Date(2026, 5, 20, 0, 5).getTime())).toBe(false);
});

test('the zone is outdated if the system has the same time on another day', () => {
  jest.spyOn(Date.prototype, 'toLocaleDateString').mockReturnValue('Fri');
  expect(isTimeZoneOutdated(EVENING_MS)).toBe(true);
});
