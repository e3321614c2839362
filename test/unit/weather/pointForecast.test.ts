import { toRad } from '../../../src/domain/angles';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { byQuantity, HOUR_MS } from '../../../src/domain/weather/frame';
import { getNightEndMs, summarizeWind } from '../../../src/domain/weather/nightWind';
import { buildForecastColumns } from '../../../src/domain/weather/pointForecast';
import { formatNightAhead } from '../../../src/presentation/nightAhead';
import { formatConditions } from '../../../src/presentation/weather';

const EVENING_MS = new Date(2026, 5, 20, 20).getTime();
const NOON_UTC_MS = Date.UTC(2026, 5, 20, 12);
const FALLING_TIDE = {
  kind: 'falls',
  changeM: 1.4,
  timeMs: new Date(2026, 5, 21, 3, 40).getTime(),
};

/** `winds` holds `[fromDeg, speedKn]` for six-hourly steps. Other quantities are unknown. */
function createForecast(winds, startMs = EVENING_MS) {
  const timesMs = winds.map((_, index) => startMs + index * 6 * HOUR_MS);
  const values = {
    ...byQuantity(() => winds.map(() => NaN)),
    eastwardKn: winds.map(([fromDeg, speedKn]) => -speedKn * Math.sin(toRad(fromDeg))),
    northwardKn: winds.map(([fromDeg, speedKn]) => -speedKn * Math.cos(toRad(fromDeg))),
  };
  return { position: { lat: 45, lon: 0 }, timesMs, endMs: timesMs.at(-1), values };
}

const createWestWinds = (...speedsKn) => speedsKn.map((speedKn) => [270, speedKn]);

const buildColumns = (...speedsKn) =>
  buildForecastColumns(
    createForecast(createWestWinds(...speedsKn), NOON_UTC_MS),
    NOON_UTC_MS + HOUR_MS,
  );

function formatLine(winds, tide = null) {
  const summary = summarizeWind(createForecast(winds), EVENING_MS, getNightEndMs(EVENING_MS));
  const wind = summary && { ...summary, staleAgeMs: null, isCoarse: false };
  return formatNightAhead(wind, tide, DEFAULT_SETTINGS);
}

describe('forecast table', () => {
  test('has a column for now, then one for every third hour of a six-hourly forecast', () => {
    const speedsKn = buildColumns(6, 12, 24).map(({ conditions }) => Math.round(conditions.windKn));
    expect(speedsKn).toEqual([7, 9, 12, 18, 24]);
  });

  test('marks the columns between sunset and sunrise', () => {
    const nightColumns = buildColumns(5, 5, 5, 5, 5).filter(({ isNight }) => isNight);
    expect(nightColumns.map(({ timeMs }) => new Date(timeMs).getUTCHours())).toEqual([21, 0, 3]);
  });

  test('ends at the last known wind', () => {
    expect(buildColumns(6, 12, NaN).at(-1).timeMs).toBe(NOON_UTC_MS + 6 * HOUR_MS);
  });

  test('shows unknown quantities as dashes', () => {
    const values = formatConditions(buildColumns(6, 6)[0].conditions, DEFAULT_SETTINGS);
    expect(
      Object.values(values)
        .map(({ text }) => text)
        .join('|'),
    ).toBe('6 kn|---|270°T|---|---|---');
  });
});

describe('night-ahead line', () => {
  // prettier-ignore
  test.each([
    ['Wind W 12, E 22 kn by 02:00', [[270, 12], [90, 22], [90, 10]]],
    ['Wind W 12 kn', [[270, 12], [280, 14], [260, 10]]],
    ['Wind W 20, W 6 kn by 02:00', createWestWinds(20, 6, 6)],
    ['Wind W 12 kn, calm by 02:00', createWestWinds(12, 0, 0)],
    ['Wind W 20, N 15 kn by 08:00', [[270, 20], [270, 4], [0, 15]]],
    ['Wind W 12, W 35 kn by 02:00, E 14 kn by 08:00', [[270, 12], [270, 35], [90, 14]]],
    ['Wind W 12 kn (no forecast after 02:00)', createWestWinds(12, 12)],
  ])('reads "%s"', (expected, winds) => {
    expect(formatLine(winds)).toBe(expected);
  });

  test.each([
    ['Wind W 12 kn · tide falls 1.4 m by 03:40', createWestWinds(12, 12, 12), FALLING_TIDE],
    ['Tide falls 1.4 m by 03:40', [], FALLING_TIDE],
    ['', [], { kind: 'noStation' }],
  ])('joins the halves that exist: "%s"', (expected, winds, tide) => {
    expect(formatLine(winds, tide)).toBe(expected);
  });

  test('looks at least six hours ahead before dawn', () => {
    const nowMs = new Date(2026, 5, 21, 5).getTime();
    expect(getNightEndMs(nowMs)).toBe(nowMs + 6 * HOUR_MS);
  });
});
