import { identifyParameter } from '../../../server/weather/grib/parameters';

const PLAIN_FORECAST = { stepType: 'instant', derivedForecast: 'not_found' };

function createEdition2Message(code, typeOfFirstFixedSurface, level, overrides = {}) {
  const [discipline, parameterCategory, parameterNumber] = code.split('/').map(Number);
  return {
    ...PLAIN_FORECAST,
    edition: 2,
    discipline,
    parameterCategory,
    parameterNumber,
    typeOfFirstFixedSurface,
    level,
    ...overrides,
  };
}

test.each([
  ['0/2/2', 103, 10, 'eastwardKn'],
  ['0/2/3', 102, 10, 'northwardKn'],
  ['0/2/2', 103, 80, undefined],
  ['0/2/2', 100, 10, undefined],
  ['0/2/22', 1, 0, 'gustKn'],
  ['0/2/22', 103, 10, 'gustKn'],
  ['0/2/23', 103, 10, 'gustEastwardKn'],
  ['0/2/24', 103, 10, 'gustNorthwardKn'],
  ['0/0/0', 103, 2, 'tempC'],
  ['0/0/0', 103, 1.5, 'tempC'],
  ['0/0/0', 1, 0, undefined],
  ['0/3/0', 101, 0, 'pressureHpa'],
  ['0/3/0', 1, 0, undefined],
  ['0/3/1', 101, 0, 'pressureHpa'],
  ['10/0/3', 1, 1, 'waveM'],
  ['10/0/5', 1, 1, undefined],
])(
  'edition 2 parameter %s at level type %i, level %f is %s',
  (code, levelType, level, expected) => {
    expect(identifyParameter(createEdition2Message(code, levelType, level))?.quantity).toBe(
      expected,
    );
  },
);

test.each([
  [7, 2, 33, 105, 10, 'eastwardKn'],
  [34, 200, 34, 105, 10, 'northwardKn'],
  [7, 2, 11, 105, 2, 'tempC'],
  [7, 2, 180, 1, 0, 'gustKn'],
  [78, 201, 187, 105, 10, 'gustKn'],
  [99, 253, 162, 105, 10, 'gustEastwardKn'],
  [98, 128, 165, 1, 0, 'eastwardKn'],
  [98, 128, 167, 1, 0, 'tempC'],
  [98, 140, 229, 102, 0, 'waveM'],
  // Snow density, which has the number of the WMO's U wind.
  [98, 128, 33, 1, 0, undefined],
  [7, 2, 165, 1, 0, undefined],
])(
  'edition 1 centre %i, table %i, parameter %i at level type %i, level %i is %s',
  (centre, table2Version, indicatorOfParameter, indicatorOfTypeOfLevel, level, expected) => {
    const codes = { centre, table2Version, indicatorOfParameter, indicatorOfTypeOfLevel, level };
    expect(identifyParameter({ ...PLAIN_FORECAST, edition: 1, ...codes })?.quantity).toBe(expected);
  },
);

test.each([
  ['a maximum temperature', '0/0/0', 2, { stepType: 'max' }],
  ['a probability of gusts', '0/2/22', 10, { productDefinitionTemplateNumber: 9 }],
  ["an ensemble's spread of wind", '0/2/2', 10, { derivedForecast: 2 }],
])('%s is ignored', (_name, code, level, overrides) => {
  expect(identifyParameter(createEdition2Message(code, 103, level, overrides))).toBeNull();
});

test('wind at the surface is a fallback', () => {
  expect(identifyParameter(createEdition2Message('0/2/2', 1, 1)).isFallback).toBe(true);
});
