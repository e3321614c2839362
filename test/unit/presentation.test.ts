import { formatLatitude, formatLongitude } from '../../src/presentation/position';
import {
  formatConvertedDirection,
  formatDistance,
  formatHeel,
  formatSpeed,
} from '../../src/presentation/quantities';
import { formatDuration, formatElapsed } from '../../src/presentation/time';
import { createNumberSchema, createTextSchema } from '../../src/presentation/typedInput';

test.each([
  [formatLatitude, 41.4807, '41° 28.842′ N'],
  [formatLatitude, 32.9999999, '33° 00.000′ N'],
  [formatLatitude, -8.915, '08° 54.900′ S'],
  [formatLatitude, -0.000001, '00° 00.000′ N'],
  [formatLongitude, -140.1, '140° 06.000′ W'],
  [formatLongitude, 3.0001, '003° 00.006′ E'],
  [formatLongitude, null, '---'],
])('%p of %p is %s', (text, deg, expected) => expect(text(deg)).toBe(expected));

test('a speed is converted once', () => {
  expect(['kn', 'km/h', 'm/s'].map((unit) => formatSpeed(9.2, unit).text)).toEqual([
    '9.2 kn',
    '17.0 km/h',
    '4.7 m/s',
  ]);
  expect(formatSpeed(null, 'kn').digits).toBe('---');
});

test('a distance is in metres below a mile', () => {
  expect([0, 1851, 1852, 200_000].map((m) => formatDistance(m, 'm').text)).toEqual([
    '0 m',
    '1851 m',
    '1.00 nm',
    '108.0 nm',
  ]);
});

test.each([
  [359.6, 'true', 'true', 13, '000°T'],
  [350, 'magnetic', 'true', 13, '003°T'],
  [5, 'magnetic', 'true', -14, '351°T'],
  [5, 'true', 'magnetic', 13, '352°M'],
  [45, 'magnetic', 'true', null, '045°M'],
  [45, 'true', 'magnetic', null, '045°T'],
])(
  '%p° %s, targetRef %s with variation %p, reads %s',
  (deg, own, targetRef, variationDeg, text) => {
    expect(formatConvertedDirection(deg, own, targetRef, variationDeg).text).toBe(text);
  },
);

test('heel has a sign and a side', () => {
  expect([-12.5, -0.4, 7].map(formatHeel)).toEqual([
    { digits: '-13°', side: 'port' },
    { digits: '0°', side: 'level' },
    { digits: '+7°', side: 'starboard' },
  ]);
});

test('timers and durations', () => {
  expect([-5, 59.9, 3599, 3600].map(formatElapsed)).toEqual(['00:00', '00:59', '59:59', '1:00:00']);
  expect([59, 60, 3900, 187_200].map((durationS) => formatDuration(durationS))).toEqual([
    '59 s',
    '1 min',
    '1 h 05 min',
    '2 d 4 h',
  ]);
});

const outcome = (schema, typed) => {
  const { data, error } = schema.safeParse(typed);
  return error ? error.issues[0].message : data;
};

describe('a number field', () => {
  test.each(['12.5', '12,5', ' 12 , 5 ', '+12.50', '１２．５', '12,500'])(
    'reads %p as 12.5',
    (typed) => {
      expect(outcome(createNumberSchema({ min: 10, max: 500 }), typed)).toBe(12.5);
    },
  );

  test.each(['', '9', '501', 'forty', '1e2', '0x20', '1,2,3'])(
    'names its range for %p',
    (typed) => {
      expect(outcome(createNumberSchema({ min: 10, max: 500 }), typed)).toBe(
        'Enter a number from 10 to 500',
      );
    },
  );

  test.each(['1 30', ' 1  30 ', '1\u00A030'])('says that %p is ambiguous', (typed) => {
    expect(outcome(createNumberSchema({ min: 0, max: 180 }), typed)).toBe(
      '“1 30” is not clear. Remove the space, or use a decimal point',
    );
  });

  test('takes grouped thousands only where nothing else could be meant', () => {
    const limit = createNumberSchema({ min: 1, max: 10_000 }, { whole: true });
    expect(['1 000', '1,500', '1.500'].map((typed) => outcome(limit, typed))).toEqual([
      1000, 1500, 1500,
    ]);
    expect(outcome(limit, '2,000')).toBe('Type 2000 or 2: 2,000 could mean either');
    expect(outcome(limit, '2.5')).toBe('Enter a whole number from 1 to 10000');
  });
});

test.each(['a', '船', 'é', '⛵', '👩🏽‍✈️', '🇳🇴'])(
  'a name may be 120 of %s, and no more',
  (character) => {
    expect(outcome(createTextSchema(), ` ${character.repeat(120)}\n`)).toBe(character.repeat(120));
    expect(outcome(createTextSchema(), character.repeat(121))).toBe(
      'Use at most 120 characters; this has 121',
    );
  },
);

test.each([' \n', '\u200B', '\u200D\uFE0F', '\u2060 \u00AD', '\u3164', '\u2800', '\u202E\u0007'])(
  'a required name of only %j is refused',
  (typed) => {
    expect(outcome(createTextSchema(), typed)).toBe('Enter a name');
  },
);

test('an optional label of only invisible characters is empty', () => {
  expect(outcome(createTextSchema({ required: false }), '\u200B\u200E')).toBe('');
});
