import { createTideReport } from '../../../dev/tides/tideReport';
import { createStationPredictor } from '../../../src/domain/tides/predictor';
import { hasNegligibleTide } from '../../../src/domain/tides/station';
import { findTideChange } from '../../../src/domain/tides/tideChange';
import { buildTideTable } from '../../../src/domain/tides/tideTable';
import {
  formatSunTimes,
  formatTideChange,
  formatTimeZoneNote,
} from '../../../src/presentation/tides';
import { loadPredictor } from '../../../src/services/tides/loadPredictor';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const START_MS = new Date(2026, 5, 20).getTime();
const END_MS = START_MS + 25 * HOUR_MS;

/** A pure 12-hour tide from 1 m to 3 m, with high water at 00:00 and 12:00 UTC. */
const createStation = ({ amplitudeMm = 1000, ...fields } = {}) => ({
  lat: 0,
  lon: 0,
  isEstimate: false,
  harmonics: { meanLevelM: 2, names: ['S2'], amplitudesMm: [amplitudeMm], phasesDecideg: [0] },
  ...fields,
});
const getUtcMs = (hour, minute = 0) => Date.UTC(2026, 5, 20, hour, minute);
const createOffsets = (minutes, ratio) => ({
  time: { high: minutes, low: minutes },
  height: { high: ratio, low: ratio, type: 'ratio' },
});

describe('the predictor', () => {
  test('gives the height to the minute', async () => {
    const predictor = await loadPredictor(createStation());
    expect(predictor.getLevel(getUtcMs(3, 9))).toEqual({
      heightM: expect.closeTo(1.922, 2),
      isRising: false,
    });
  });

  test("selects a subordinate station's extremes by their own times", async () => {
    const predictor = await loadPredictor(createStation({ offsets: createOffsets(180, 0.5) }));
    expect(predictor.getExtremes(getUtcMs(2), getUtcMs(8))).toEqual([
      { timeMs: getUtcMs(3), heightM: expect.closeTo(1.5, 2), isHigh: true },
    ]);
  });

  test("draws a subordinate station's curve through its extremes", async () => {
    const predictor = await loadPredictor(createStation({ offsets: createOffsets(180, 0.5) }));
    const curve = predictor.getCurve(getUtcMs(3), getUtcMs(9));
    expect(curve[0].heightM).toBeCloseTo(1.5);
    expect(curve.at(-1).heightM).toBeCloseTo(0.5);
  });

  test('keeps the lower of two consecutive low waters', () => {
    const extremes = [0.4, 0.2, 2].map((level, hour) => ({
      time: new Date(START_MS + hour * HOUR_MS),
      level,
      high: level > 1,
    }));
    const model = { getExtremesPrediction: () => extremes };
    const predictor = createStationPredictor(createStation(), () => model);
    expect(predictor.getExtremes(START_MS, END_MS).map(({ heightM }) => heightM)).toEqual([0.2, 2]);
  });

  test('omits a high water that is below the adjacent low water', () => {
    const extremes = [2, 1.2, 1.15, 0.1].map((level, index) => ({
      time: new Date(START_MS + 6 * index * HOUR_MS),
      level,
      high: index % 2 === 0,
    }));
    const model = { getExtremesPrediction: () => extremes };
    const predictor = createStationPredictor(createStation(), () => model);
    expect(predictor.getExtremes(START_MS, END_MS).map(({ heightM }) => heightM)).toEqual([2, 0.1]);
  });

  test('lists no extremes for a derived station with a negligible tide', async () => {
    const predictor = await loadPredictor(createStation({ amplitudeMm: 30, isEstimate: true }));
    expect(predictor.getExtremes(START_MS, END_MS)).toEqual([]);
  });

  test("a subordinate station's ratio can make its tide negligible", () => {
    expect(hasNegligibleTide(createStation())).toBe(false);
    expect(hasNegligibleTide(createStation({ offsets: createOffsets(0, 0.1) }))).toBe(true);
  });
});

describe('the tide table', () => {
  const buildTable = async (fields) =>
    buildTideTable(await loadPredictor(createStation(fields)), START_MS + 15 * HOUR_MS);

  test('has seven local days, each with its own extremes', async () => {
    const days = await buildTable();
    expect(days[0].startMs).toBe(START_MS);
    expect(days.map(({ extremes }) => extremes.length)).toEqual([4, 4, 4, 4, 4, 4, 4]);
  });

  test('has the sunrise and sunset at the station', async () => {
    const [{ sunriseMs, sunsetMs }] = await buildTable({ lon: -7.5 });
    expect([sunriseMs, sunsetMs].map((timeMs) => new Date(timeMs).getUTCHours())).toEqual([6, 18]);
  });

  test.each([
    [78, 'The sun does not set'],
    [-78, 'The sun does not rise'],
  ])('at latitude %d in June says "%s"', async (lat, expected) => {
    const [day] = await buildTable({ lat });
    expect(formatSunTimes(day)).toBe(expected);
  });

  test.each([
    [0, 0, /zone, UTC$/],
    [330, 330, /zone, UTC\+5:30$/],
    [-420, -480, /UTC−7, changing to UTC−8 on Sat 20 Jun$/],
  ])('names the time zone for offsets from %d to %d minutes', (start, end, expected) => {
    const day = { startMs: START_MS, utcOffsetsMin: { start, end } };
    expect(formatTimeZoneNote([day])).toMatch(expected);
  });
});

describe('the change over a night', () => {
  test.each([
    ['the fall to low water', [2, 0], [14, 0], 'falls', 1.5, [6, 0]],
    ['the fall after a rise', [9, 0], [20, 0], 'falls', 1, [18, 0]],
    ['the fall until the end of the span', [0, 0], [3, 0], 'falls', 1, [3, 0]],
    ['the rise when little fall is left', [5, 0], [14, 0], 'rises', 1.866, [12, 0]],
  ])('is %s', async (_, from, to, kind, changeM, time) => {
    const predictor = await loadPredictor(createStation());
    expect(findTideChange(predictor, getUtcMs(...from), getUtcMs(...to))).toEqual({
      kind,
      changeM: expect.closeTo(changeM, 2),
      timeMs: getUtcMs(...time),
    });
  });

  const timeMs = new Date(2026, 5, 21, 3, 40).getTime();
  test.each([
    ['tide falls 1.4 m by 03:40', { kind: 'falls', changeM: 1.4, timeMs }, 'm'],
    ['tide rises 4.6 ft by 03:40', { kind: 'rises', changeM: 1.4, timeMs }, 'ft'],
    ['hardly any tide', { kind: 'negligible' }, 'm'],
    ['no tide station within 30 nm', { kind: 'noStation' }, 'm'],
  ])('reads "%s"', (expected, change, unit) => {
    expect(formatTideChange(change, unit)).toBe(expected);
  });
});

describe('the tides command', () => {
  const run = ({ at = '50.1,-5.54', from = '2026-07-15T00:00:00Z', to = '2026-07-16' } = {}) =>
    createTideReport([`--at=${at}`, `--from=${from}`, `--to=${to}`]);

  test('gives a null station where there is none', async () => {
    expect(await run({ at: '30,-40' })).toEqual({ station: null, extremes: [] });
  });

  test.each([
    { at: ' 50.1, −5.54' },
    { from: '2026-07-15 00:00' },
    { to: '2026-07-16T09:00+09:00' },
  ])('reads %j like the plain form', async (options) => {
    expect(await run(options)).toEqual(await run());
  });

  test.each([
    [{ at: '95,0' }, '--at is "95,0"'],
    [{ at: '50,' }, '--at is "50,"'],
    [{ from: '2026-02-30' }, '--from is "2026-02-30"'],
    [{ to: '2026-07-14' }, 'is not after'],
    [{ to: '2126-07-14' }, 'days apart'],
    [{ to: '' }, 'Usage'],
  ])('refuses %j', async (options, message) => {
    await expect(run(options)).rejects.toThrow(message);
  });
});
