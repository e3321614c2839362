import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '../../src/domain/language';
import { CATALOGUE_LOADERS } from '../../src/i18n/catalogues';
import { flattenCatalogue } from '../support/catalogue';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

const ENGLISH_TEXTS = flattenCatalogue(CATALOGUE_LOADERS.en());

const UNIT_WORDS = [
  'm|ft|nm|kn|km/h|°C|°F|metres?|feet|knots?',
  'sm|Metern?|Fuß|Knoten|Seemeilen?',
  'NM|nds?|mètres?|pieds?|nœuds?|milles?',
  'mn|metros?|pies?|nudos?|millas?',
  'metri|piedi|nodi|miglia',
];
const VALUE_WITH_UNIT = new RegExp(`(\\d|\\}\\})\\s?(${UNIT_WORDS.join('|')})(?![\\p{L}’])`, 'u');

/** A spelled-out `_one` or `_zero` form may leave out its count. */
function listPlaceholders(key, text) {
  const names = new Set(text.match(/\{+[^{}]*\}*|\}+/g));
  if (/_(one|zero)$/.test(key)) names.delete('{{count}}');
  return [...names].sort();
}

const getPlaceholdersByKey = (texts) =>
  Object.fromEntries(Object.keys(texts).map((key) => [key, listPlaceholders(key, texts[key])]));

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const texts = flattenCatalogue(CATALOGUE_LOADERS[language]());

  test('has the English keys and placeholders, and no others', () => {
    expect(getPlaceholdersByKey(texts)).toEqual(getPlaceholdersByKey(ENGLISH_TEXTS));
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  test('has no unit of length, speed or temperature after a value', () => {
    expect(Object.values(texts).filter((text) => VALUE_WITH_UNIT.test(text))).toEqual([]);
  });
});

test('every key occurs in the source, as a string or as a match of a template', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !/^(i18n|generated)/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
  const patterns = source
    .replace(/\$\{[^{}]*\}/g, '*')
    .match(/(?<=['"`])[\w*.-]*\.[\w*.-]+(?=['"`])/g)
    .filter((literal) => /\w/.test(literal))
    .map((literal) => literal.replaceAll('.', '\\.').replaceAll('*', '.+'));
  const usedKey = new RegExp(`^(${patterns.join('|')})(_zero|_one|_other)?$`);
  expect(Object.keys(ENGLISH_TEXTS).filter((key) => !usedKey.test(key))).toEqual([]);
});

describe.each([
  ['with Intl.PluralRules', Intl.PluralRules],
  ['without Intl.PluralRules, as on Hermes', undefined],
])('plurals %s', (_description, pluralRules) => {
  const originalPluralRules = Intl.PluralRules;
  beforeEach(() => {
    Intl.PluralRules = pluralRules;
    jest.resetModules();
  });
  afterEach(() => {
    Intl.PluralRules = originalPluralRules;
  });

  test.each([
    ['en', ['0 tiles', '1 tile', '2 tiles', '1000000 tiles']],
    ['de', ['0 Kacheln', '1 Kachel', '2 Kacheln', '1000000 Kacheln']],
    ['fr', ['0 tuile', '1 tuile', '2 tuiles', '1000000 tuiles']],
    ['es', ['0 teselas', '1 tesela', '2 teselas', '1000000 teselas']],
  ])('in %s', (language, expected) => {
    const { setLanguage, t } = jest.requireActual('../../src/i18n');
    setLanguage(language);
    const counts = [0, 1, 2, 1_000_000];
    expect(counts.map((count) => t('offline.tiles', { count, tiles: count }))).toEqual(expected);
  });
});
