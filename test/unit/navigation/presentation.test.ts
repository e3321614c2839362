import { formatEta } from '../../../src/presentation/navigation';
import {
  createWaypointFormSchema,
  formatCoordinateInputs,
} from '../../../src/presentation/waypointForm';

const SAVED = { lat: 37.8168123, lon: -122.4365456 };

const parseForm = (changes) =>
  createWaypointFormSchema(SAVED).safeParse({
    name: 'Cove',
    note: '',
    ...formatCoordinateInputs(SAVED),
    ...changes,
  });

test('renaming a waypoint does not round its position', () => {
  expect(parseForm({ name: 'Bay' }).data).toMatchObject(SAVED);
});

test.each(['lat', 'lon'])('a whole position in the %s field sets both coordinates', (axis) => {
  expect(parseForm({ [axis]: '50.5, -4.25' }).data).toMatchObject({ lat: 50.5, lon: -4.25 });
});

test('a wrong coordinate is reported on its own field', () => {
  expect(parseForm({ lon: '190 W' }).error.issues).toMatchObject([
    { path: ['lon'], message: 'Longitude goes from 180° W to 180° E' },
  ]);
});

test('a note keeps its line breaks', () => {
  expect(parseForm({ note: 'Mud\n4 m\n' }).data.note).toBe('Mud\n4 m');
});

test.each([
  [1800, { digits: '23:30', unit: '' }],
  [7200, { digits: '01:00', unit: '+1 d' }],
  [null, { digits: '---', unit: '' }],
])('the ETA %s s after 23:00 reads %j', (timeToGoS, expected) => {
  expect(formatEta(new Date(2026, 5, 20, 23).getTime(), timeToGoS)).toEqual(expected);
});
