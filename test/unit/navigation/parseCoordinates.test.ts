import fc from 'fast-check';

import { distanceM } from '../../../src/domain/geodesy';
import {
  parseCoordinate,
  parseCoordinatePair,
} from '../../../src/domain/navigation/parseCoordinates';
import { formatPosition } from '../../../src/presentation/position';

test.each([
  `37°49'00.5"N`,
  'N37 49,008',
  '37 49.008',
  '37,8168',
  '37.8168,',
  '+37.8168°',
  ' 37º 49’ 00.5” n ',
  `37°49'00.5''N`,
  `37°49'.008 N`,
  `37°49',008 N`,
  '37-49.008N',
  '37:49:00.5 north',
  'Breite 37° 49,008′ Nord',
  '３７．８１６８',
])('reads the latitude %s', (text) => {
  expect(parseCoordinate(text, 'lat')).toBeCloseTo(37.8168, 4);
  expect(parseCoordinatePair(text)).toBeNull();
});

test.each(['-0 30', '0 30 W', 'W0.5', '−0,5', '0,5 ouest', '0 30 Oeste', '0,5° ovest'])(
  'keeps the sign of %s',
  (text) => {
    expect(parseCoordinate(text, 'lon')).toBe(-0.5);
  },
);

test.each(['0,5 Ost', '0 30 est', 'Longitud 0,5 este'])('reads %s as east', (text) => {
  expect(parseCoordinate(text, 'lon')).toBe(0.5);
});

test.each(['10 08,5 O', 'O10.14', '54 20 N 10 08 O'])('refuses the letter O in %s', (text) => {
  expect(parseCoordinate(text, 'lon')).toBe('letterO');
});

test.each([
  ['', 'format'],
  ['north', 'format'],
  ['37.5 30', 'format'],
  ['-37.5 N', 'format'],
  ['N 37 S', 'format'],
  ['37 60.0', 'sixty'],
  ['37 49 08 1', 'format'],
  ["37°49'008 N", 'format'],
  ['90 00.001 N', 'range'],
  ['22 26.189 W', 'axis'],
])('refuses the latitude "%s" as %s', (text, expected) => {
  expect(parseCoordinate(text, 'lat')).toBe(expected);
});

test.each([
  '37 49.008 N 122 26.189 W',
  '37.8168, -122.4365',
  '37.8168,-122.4365',
  '37 49.008 N, 122 26.189 W.',
  `37°49.008'N., 122°26.189'W.`,
  '37.8168-122.4365',
  '(37.8168 -122.4365)',
  '37,8168; -122,4365',
  '37,8168, -122,4365',
  'N37 49,008 W122 26,189',
  `37°49'00.5"N 122°26'11.4"W`,
  `37°49.008'N/122°26.189'W`,
  `37°49',008 N 122°26',189 W`,
  `37°49.008',-122°26.189'`,
  '37-49.008N 122-26.189W',
  '122.4365° W, 37.8168° N',
  '37 49.008\n-122 26.189',
  'Lat: 37.8168 Long: -122.4365',
  '\u200e37.8168N122.4365W',
])('reads the position %s', (text) => {
  expect(distanceM(parseCoordinatePair(text), { lat: 37.8168, lon: -122.4365 })).toBeLessThan(2);
});

test.each([
  '37.8 N 122.4',
  '37.8 N 22.4 S',
  '-122.4365, 37.8168',
  'lon 18.9 lat 69.6',
  '37,8,122',
  '37 49.008 N 122 62.189 W',
])('refuses the position %s', (text) => {
  expect(parseCoordinatePair(text)).toBeNull();
});

test('reads a comma between a minute mark and more degrees as a separator', () => {
  expect(parseCoordinatePair(`54°30',10°15'`)).toEqual({ lat: 54.5, lon: 10.25 });
});

test('reads every position as the app writes it', () => {
  const createDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const property = fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
    const parsed = parseCoordinatePair(formatPosition({ lat, lon }));
    expect(distanceM(parsed, { lat, lon })).toBeLessThan(1.5);
  });
  fc.assert(property, { seed: 1 });
});
