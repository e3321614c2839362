import fc from 'fast-check';

import { lonNear } from '../../../src/domain/chart/bounds';
import { viewportOf } from '../../../src/domain/chart/camera';
import {
  ALL_BANDS,
  getZoomBand,
  getCellBounds,
  listViewCells,
  filterCellsInBounds,
  listCellsInBounds,
  countCells,
  countTilesPerCell,
} from '../../../src/domain/chartCache/cells';

const ALCATRAZ = { west: -122.43, south: 37.82, east: -122.42, north: 37.83 };

test('a cell holds every tile of its band', () => {
  expect(ALL_BANDS.map(countTilesPerCell)).toEqual([341, 85, 320]);
});

test.each([
  [5.99, []],
  [6, ['passage-10-24']],
  [10.99, ['passage-10-24']],
  [11, ['coastal-327-791']],
  [14.99, ['coastal-327-791']],
  [15, ['coastal-327-791', 'harbour-655-1582']],
  [20, ['coastal-327-791', 'harbour-655-1582']],
])('at zoom %d Alcatraz is drawn from %j', (zoom, cells) => {
  expect(listViewCells({ ...ALCATRAZ, zoom })).toEqual(cells);
});

test.each([
  ['180°', { west: 179.9, south: -16.8, east: 180.1, north: -16.79 }, ['0-1120', '2047-1120']],
  [
    '180°, written from the west',
    { west: -180.1, south: -16.8, east: -179.9, north: -16.79 },
    ['0-1120', '2047-1120'],
  ],
  [
    'the equator at Greenwich',
    { west: -0.1, south: -0.1, east: 0.1, north: 0.1 },
    ['1023-1023', '1023-1024', '1024-1023', '1024-1024'],
  ],
])('a view across %s has the cells on each side and no others', (_place, bounds, squares) => {
  expect(listCellsInBounds(bounds, 'coastal').sort()).toEqual(
    squares.map((square) => `coastal-${square}`),
  );
});

test('the grid ends at the poles and goes round once', () => {
  expect(countCells({ west: -400, south: -90, east: 400, north: 90 }, 'passage')).toBe(64 * 64);
});

test('the middle of a view comes first', () => {
  const { west, south, east, north } = getCellBounds('coastal-327-791');
  const wider = { west: west - 0.1, south: south - 0.1, east: east + 0.1, north: north + 0.1 };
  expect(listCellsInBounds(wider, 'coastal')).toHaveLength(9);
  expect(listCellsInBounds(wider, 'coastal')[0]).toBe('coastal-327-791');
});

test.each([
  { west: -180, south: -85, east: 180, north: 85, zoom: 16 },
  { ...ALCATRAZ, west: NaN, zoom: 12 },
  { ...ALCATRAZ, zoom: NaN },
])('an impossible view asks for nothing: %j', (view) => {
  expect(listViewCells(view)).toEqual([]);
});

test('on any screen, anywhere, every point in view lies in one of its cells', () => {
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  const camera = fc.record({
    center: fc.record({ lat: within(-75, 75), lon: within(-180, 180) }),
    zoom: within(6, 20),
    bearingDeg: within(0, 360),
  });
  const size = fc.record({ width: within(100, 1400), height: within(100, 1400) });
  const between = (value, low, high) => value >= low - 1e-9 && value <= high + 1e-9;

  fc.assert(
    fc.property(camera, size, within(0, 1), within(0, 1), (at, screen, across, up) => {
      const { bounds } = viewportOf(at, screen);
      const cells = filterCellsInBounds(
        bounds,
        getZoomBand(at.zoom),
        listViewCells({ ...bounds, zoom: at.zoom }),
      );
      const lat = bounds.south + up * (bounds.north - bounds.south);
      const lon = bounds.west + across * (bounds.east - bounds.west);
      return cells
        .map(getCellBounds)
        .some(
          ({ west, south, east, north }) =>
            between(lat, south, north) && between(lonNear(lon, west), west, east),
        );
    }),
    { seed: 9, numRuns: 500 },
  );
});
