import { createForecastDirectory, writeGrib } from './gribTools';

const RUN = '2026-06-20T06:00:00Z';

/** Planes, which bilinear interpolation gives back exactly. */
const kelvinAt = (north, east) => 280 + north + east / 4;
const FIELDS = { '10u': () => 0, '10v': () => -10, '2t': kelvinAt };

/** Five nodes by four, a degree apart, with 10° N and `west` as its south-west corner. */
function messages({ west = 20, mode = 0, step = {}, fields = FIELDS, after = {} }) {
  const easts = mode & 128 ? [4, 3, 2, 1, 0] : [0, 1, 2, 3, 4];
  const norths = mode & 64 ? [0, 1, 2, 3] : [3, 2, 1, 0];
  const lines =
    mode & 32
      ? easts.map((east) => norths.map((north) => [north, east]))
      : norths.map((north) => easts.map((east) => [north, east]));
  const nodes = lines.flatMap((line, i) => (mode & 16 && i % 2 ? line.reverse() : line));
  return Object.entries(fields).map(([shortName, valueAt]) => ({
    shortName,
    dataDate: 20260620,
    dataTime: 600,
    ...step,
    Ni: 5,
    Nj: 4,
    scanningMode: mode,
    latitudeOfFirstGridPointInDegrees: 10 + norths[0],
    latitudeOfLastGridPointInDegrees: 10 + norths[3],
    longitudeOfFirstGridPointInDegrees: west + easts[0],
    longitudeOfLastGridPointInDegrees: west + easts[4],
    iDirectionIncrementInDegrees: 1,
    jDirectionIncrementInDegrees: 1,
    bitsPerValue: 16,
    values: nodes.map(([north, east]) => valueAt(north, east)),
    ...after,
  }));
}

async function served(edition, ...files) {
  const directory = createForecastDirectory();
  files.forEach((file, i) => writeGrib(directory.path(`${i}.grb`), edition, messages(file)));
  await directory.load();
  return directory;
}

async function expectPlanes(directory, { lon = 23.5, time = RUN } = {}) {
  const { body } = await directory.ask({ lat: 10.75, lon, time }).expect(200);
  expect(body.tempC).toBeCloseTo(kelvinAt(0.75, 3.5) - 273.15, 1);
  expect(body).toMatchObject({ windKn: 19.44, windFromDeg: 0 });
  return body;
}

const MODES = [0, 32, 64, 96, 128, 160, 192, 224];

test.each([...MODES.map((mode) => [1, mode]), ...[...MODES, 16, 80].map((mode) => [2, mode])])(
  'edition %i in scanning mode %i',
  async (edition, mode) => void (await expectPlanes(await served(edition, { mode }))),
);

describe.each([1, 2])('edition %i', (edition) => {
  test.each([
    [178, -178.5],
    [-2, 1.5],
  ])('a grid from %i° runs on to %f°, and no further round the world', async (west, lon) => {
    const directory = await served(edition, { west });
    await expectPlanes(directory, { lon });
    await directory.ask({ lat: 11, lon: 90, time: RUN }).expect(404);
  });

  test.each([
    ['minutes', 0, 90, '2026-06-20T07:30:00Z'],
    ['three hours', 10, 5, '2026-06-20T21:00:00Z'],
    ['days', 2, 2, '2026-06-22T06:00:00Z'],
  ])('a step counted in %s', async (_, unit, count, time) => {
    const step = {
      indicatorOfUnitOfTimeRange: unit,
      [edition === 1 ? 'P1' : 'forecastTime']: count,
    };
    await expectPlanes(await served(edition, { step }), { time });
  });

  test('one field a file, among the same parameters at other levels', async () => {
    const aloft = (shortName, typeOfLevel, level) => ({
      fields: { [shortName]: () => 50 },
      after: { typeOfLevel, level },
    });
    const decoys = [aloft('10u', 'heightAboveGround', 80), aloft('t', 'isobaricInhPa', 2)];
    const singles = Object.entries({ ...FIELDS, i10fg: () => 15 }).map(([name, valueAt]) => ({
      fields: { [name]: valueAt },
    }));
    const body = await expectPlanes(await served(edition, ...decoys, ...singles, ...decoys));
    expect(body).toMatchObject({ gustKn: 29.16, waveM: null, pressureHpa: null });
  });
});

/** A constant edition 1 field, identified by its numeric codes instead of a short name. */
const createCodedField = (value, codes) => ({
  fields: { msl: () => value },
  after: { table2Version: 2, level: 0, ...codes },
});

test.each([
  ['NCEP', 7, 29.16],
  ['another centre', 74, null],
])('edition 1 parameter 180 from %s (%i) gives gustKn %s', async (_, centre, gustKn) => {
  const codes = { centre, indicatorOfParameter: 180, indicatorOfTypeOfLevel: 1 };
  const body = await expectPlanes(await served(1, {}, createCodedField(15, codes)));
  expect(body.gustKn).toBe(gustKn);
});

test.each([
  ['mean sea level', 102, 1013],
  ['0 m above the sea', 103, 1013],
  ['the surface', 1, null],
  ['0 m above the ground', 105, null],
])('plain pressure at %s (%i) gives pressureHpa %s', async (_, levelType, pressureHpa) => {
  const codes = { centre: 99, indicatorOfParameter: 1, indicatorOfTypeOfLevel: levelType };
  const body = await expectPlanes(await served(1, {}, createCodedField(101_300, codes)));
  expect(body.pressureHpa).toBe(pressureHpa);
});
