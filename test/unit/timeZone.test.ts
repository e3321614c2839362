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
])('at 18:05 by Date, a system time of %s gives %s', (systemTime, expected) => {
  jest.spyOn(Date.prototype, 'toLocaleTimeString').mockReturnValue(systemTime);
  expect(isTimeZoneOutdated(EVENING_MS)).toBe(expected);
});
