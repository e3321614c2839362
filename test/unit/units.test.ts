import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { formatDistance, formatTemperature } from '../../src/presentation/quantities';
import { findUnitRegion, UNIT_PRESETS } from '../../src/presentation/unitPresets';
import { formatWeatherLevel } from '../../src/presentation/weather';
import { WEATHER_SCALES } from '../../src/theme/weatherPalette';

test.each([
  [30.48, '100 ft'],
  [1851, '6073 ft'],
  [1852, '1.00 nm'],
  [null, '---'],
])('a distance of %s m reads %s in feet', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'ft').text).toBe(expected);
});

test.each([
  [-40, '-40 °F'],
  [-17.9, '0 °F'],
  [100, '212 °F'],
  [null, '---'],
])('%s °C reads %s', (tempC, expected) => {
  expect(formatTemperature(tempC, 'fahrenheit').text).toBe(expected);
});

test.each([
  ['waves', '0 2 3 5 7 10 13 20 30'],
  ['temperature', '14 32 41 50 59 68 77 86 95'],
])('the %s legend has whole US units', (layer, expected) => {
  const labels = WEATHER_SCALES[layer].map(
    (value) => formatWeatherLevel(layer, value, UNIT_PRESETS.us).digits,
  );
  expect(labels.join(' ')).toBe(expected);
});

test('the default units are the European preset', () => {
  expect(findUnitRegion(DEFAULT_SETTINGS)).toBe('europe');
});

test('a custom combination of units matches no region', () => {
  expect(findUnitRegion({ ...UNIT_PRESETS.us, speedUnit: 'km/h' })).toBeNull();
});
