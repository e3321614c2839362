import fc from 'fast-check';

import { CODE_ALPHABET, formatCode, parseCode } from '../../../src/domain/relay/pairCode';

test.each([
  '01K1MX',
  '01k1mx',
  ' 01K 1MX\n',
  '01K-1MX',
  '01K – 1MX',
  'OIKLMX',
  'olk-imx',
  '０１Ｋ１ＭＸ',
  '\uFEFF01K\u00A01MX\u200B',
  '\u202A01K\u20111MX\u202C',
])('%j is the code 01K1MX', (typed) => {
  expect(parseCode(typed)).toBe('01K1MX');
});

test.each([
  '',
  '01K1M',
  '01K1MXX',
  '01K1MU',
  '01K1M⚓',
  '../../',
  'https://relay.example/pair/01K1MX',
])('%j is no code', (text) => {
  expect(parseCode(text)).toBeNull();
});

test('every code reads back from the way it is shown', () => {
  const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(codes, (code) => parseCode(formatCode(code).toLowerCase()) === code),
    { seed: 5 },
  );
});
