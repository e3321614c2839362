import { viewportOf } from '../../../src/domain/chart/camera';
import {
  filterItems,
  findTouchedIndex,
  findUnusedName,
  sortByDistance,
  sortByName,
} from '../../../src/domain/navigation/search';

const createItems = (...names) => names.map((name) => ({ name, note: '' }));

const ITEMS = [
  ...createItems('Ålesund', 'Tromsø', 'St Mary’s', 'Kühlungsborn', 'Groemitz'),
  { name: 'Cove', note: 'Soft mud' },
];

test.each([
  ['ALESUND', 'Ålesund'],
  ['tromso', 'Tromsø'],
  ["mary's st ", 'St Mary’s'],
  ['Kuehlungsborn', 'Kühlungsborn'],
  ['kuhlungsborn', 'Kühlungsborn'],
  ['Grömitz', 'Groemitz'],
  ['cove mud', 'Cove'],
])('searching for "%s" finds %s', (query, name) => {
  expect(filterItems(ITEMS, query)).toMatchObject([{ name }]);
});

test('names sort with their numbers in order', () => {
  expect(sortByName(createItems('Mark 10', 'mark 2'))).toEqual(createItems('mark 2', 'Mark 10'));
});

test('the nearest waypoint may lie across 180°', () => {
  const points = [
    { lat: 0, lon: 179 },
    { lat: 0, lon: -179.9 },
  ];
  expect(sortByDistance(points, { lat: 0, lon: 179.9 })[0]).toBe(points[1]);
});

test('a suggested name is not in use', () => {
  expect(findUnusedName(createItems('W 1', 'W 2', 'W 4'), (number) => `W ${number}`)).toBe('W 3');
});

test.each([
  [179.9995, 0],
  [179.99, -1],
])('a tap at longitude %d finds index %d', (lon, expected) => {
  const camera = { center: { lat: 0, lon: 180 }, zoom: 13, bearingDeg: 0 };
  const view = viewportOf(camera, { width: 400, height: 400 });
  expect(findTouchedIndex([{ lat: 0, lon: -179.9995 }], { lat: 0, lon }, view, 22)).toBe(expected);
});
