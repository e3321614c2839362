import { encodeRegions, selectStations } from '../../../scripts/tides/deriveRegions';
import { viewportOf } from '../../../src/domain/chart/camera';
import { destination } from '../../../src/domain/geodesy';
import { listRegionStations } from '../../../src/domain/tides/region';
import { findTappedStation, selectSpacedStations } from '../../../src/domain/tides/stationLayout';
import { M_PER_NM } from '../../../src/domain/units';
import { createStationCatalog } from '../../../src/services/tides/stationCatalog';

const createConstituents = (amplitudes) =>
  Object.entries(amplitudes).map(([name, amplitude]) => ({ name, amplitude, phase: 100 }));

const createRecord = (fields = {}) => ({
  id: 'ticon/port-1-gbr-bodc',
  name: 'Port',
  kind: 'tide',
  latitude: 50,
  longitude: -5,
  license: { commercial_use: true },
  quality: { accepted: true },
  source: { name: 'Survey' },
  attribution: 'Database',
  chart_datum: 'LAT',
  datums: { LAT: 0.5, MSL: 3 },
  harmonic_constituents: createConstituents({ M2: 1.5 }),
  ...fields,
});

describe('deriving the station data', () => {
  const selectIds = (...records) => selectStations(records).map(({ id }) => id);

  test('gives mean sea level above the chart datum', () => {
    const [{ harmonics }] = selectStations([createRecord()]);
    expect(harmonics).toMatchObject({ datum: 'LAT', meanLevelM: 2.5 });
  });

  test('corrects a name that has lost its umlaut', () => {
    expect(selectStations([createRecord({ name: 'Bsum' })])).toMatchObject([{ name: 'Büsum' }]);
  });

  test.each([
    ['a non-commercial station', { license: { commercial_use: false } }],
    ['a current station', { kind: 'current' }],
    ['a rejected station', { quality: { accepted: false, reason: 'datum' } }],
    ['a station with no chart datum', { chart_datum: undefined }],
    ['a station with only a gauge zero', { chart_datum: 'STND', datums: { STND: 0, MSL: 3 } }],
    ['a station with no level for its datum', { datums: { MSL: 3 } }],
    ['a station with no constituents', { harmonic_constituents: [] }],
    ["a river agency's gauge", { id: 'ticon/creek-1-usa-usgs' }],
    ['a canal gauge', { id: 'ticon/nokkielbinnen-1-deu-wsv' }],
    ['a seasonal river', { harmonic_constituents: createConstituents({ M2: 0.2, SA: 0.6 }) }],
  ])('leaves out %s', (_, fields) => {
    expect(selectIds(createRecord(fields))).toEqual([]);
  });

  test('prefers an official station to a derived one beside it', () => {
    const official = createRecord({ id: 'noaa/1', latitude: 50.02 });
    expect(selectIds(createRecord(), official)).toEqual(['noaa/1']);
  });

  test('marks only derived datums as estimates', () => {
    const records = ['noaa/1', 'kartverket/A', 'ticon/port-1-gbr-bodc'].map((id, latitude) =>
      createRecord({ id, latitude }),
    );
    const stations = selectStations(records);
    expect(stations.map(({ isEstimate }) => isEstimate)).toEqual([false, false, true]);
  });

  test("converts Kartverket's annual constituent, which the predictor would ignore", () => {
    const record = createRecord({ harmonic_constituents: createConstituents({ SA_KV: 0.14 }) });
    const [{ harmonics }] = selectStations([{ ...record, id: 'kartverket/A' }]);
    expect(harmonics).toMatchObject({ names: ['SA'], phasesDecideg: [234] });
  });

  test("repeats a reference station's harmonics in the region of its subordinate", () => {
    const offsets = { time: { high: 5, low: 9 }, height: { high: 1, low: 1, type: 'ratio' } };
    const stations = selectStations([
      createRecord({ id: 'noaa/1' }),
      createRecord({ id: 'noaa/2', longitude: 40, offsets }),
    ]);
    const decoded = encodeRegions(stations).map(({ region }) => listRegionStations(region));
    expect(decoded).toEqual([[stations[0]], [stations[1]]]);
  });
});

describe('the bundled stations', () => {
  const { findNearestStation, findStations } = createStationCatalog();

  test('finds the nearest station across 180°', () => {
    expect(findNearestStation({ lat: -18.52, lon: -179.98 }).name).toBe('Moala Island');
  });

  test('lists stations on both sides of 180°', () => {
    const stations = findStations({ west: 179.9, south: -19, east: 180.3, north: -18.4 });
    expect(stations.map(({ name }) => name)).toEqual(['Moala Island', 'Totoya Island']);
  });

  test('uses a station up to 30 nm away', () => {
    const island = findNearestStation({ lat: 19.29, lon: 166.62 });
    expect(findNearestStation(destination(island, 90, 29.9 * M_PER_NM))).toBe(island);
    expect(findNearestStation(destination(island, 90, 30.1 * M_PER_NM))).toBeNull();
  });

  test.each([
    ['in mid-ocean', { lat: 30, lon: -40 }],
    ['on Lake Ontario', { lat: 43.63, lon: -79.38 }],
    ['at the North Pole', { lat: 90, lon: 0 }],
  ])('has no station %s', (_, position) => {
    expect(findNearestStation(position)).toBeNull();
  });
});

describe('stations on the chart', () => {
  const reference = { id: 'reference', lat: 50, lon: -5 };
  const subordinate = { id: 'subordinate', ...destination(reference, 90, 1000), offsets: {} };
  const view = viewportOf(
    { center: reference, zoom: 14, bearingDeg: 0 },
    { width: 360, height: 500 },
  );
  const tap = (distanceM, otherTarget = null) =>
    findTappedStation([reference], view, {
      touched: destination(reference, 0, distanceM),
      otherTarget,
      radiusPx: 22,
    });

  test('keeps the reference station where two symbols would overlap', () => {
    expect(selectSpacedStations([subordinate, reference], 10)).toEqual([reference]);
  });

  test('shows both once they are apart', () => {
    expect(selectSpacedStations([subordinate, reference], 13)).toHaveLength(2);
  });

  test('a tap selects a station only within its radius', () => {
    expect([tap(50), tap(100)]).toEqual([reference, null]);
  });

  test('a nearer sea mark takes the tap', () => {
    expect(tap(50, destination(reference, 0, 60))).toBeNull();
  });
});
