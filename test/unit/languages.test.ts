import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openSync } from 'fontkit';

import { LANGUAGES } from '../../src/domain/language';
import { parseCoordinatePair } from '../../src/domain/navigation/parseCoordinates';
import { getLanguage, setLanguage, t } from '../../src/i18n';
import { CATALOGUE_LOADERS } from '../../src/i18n/catalogues';
import { formatMonth } from '../../src/presentation/dates';
import { createMaydayCall, formatSharedPosition } from '../../src/presentation/maydayCall';
import { formatCount, formatShortNumber } from '../../src/presentation/numbers';
import { formatPosition } from '../../src/presentation/position';
import { formatSpeed, formatVariation } from '../../src/presentation/quantities';
import { createNumberSchema } from '../../src/presentation/typedInput';
import { flattenCatalogue } from '../support/catalogue';
import { settle, startHarness } from '../support/harness';
import { createBackup, importFile } from '../support/transfer';

const TRANSLATIONS = LANGUAGES.filter((language) => language !== 'en');

const startPhone = (...languageCodes) => startHarness({ conditions: { languageCodes } });

afterEach(() => setLanguage('en'));

describe('the language', () => {
  test.each([
    [['de', 'en'], 'de'],
    [['nl', 'fr', 'en'], 'fr'],
    [['en', 'it'], 'en'],
    [['nl'], 'en'],
  ])('of a phone that prefers %j is %s', async (languageCodes, expected) => {
    await startPhone(...languageCodes);
    expect(getLanguage()).toBe(expected);
  });

  test('follows a change on the phone', async () => {
    const harness = await startPhone('de');
    await harness.set({ languageCodes: ['es'] });
    expect(getLanguage()).toBe('es');
  });

  test('stays at the choice in Settings when the phone changes', async () => {
    const harness = await startPhone('de');
    harness.services.settings.change({ language: 'it' });
    await harness.set({ languageCodes: ['es'] });
    expect(getLanguage()).toBe('it');
  });

  test("returns to the phone's when the choice is cleared", async () => {
    const harness = await startPhone('de');
    harness.services.settings.change({ language: 'it' });
    harness.services.settings.change({ language: null });
    expect(getLanguage()).toBe('de');
  });

  test("is the phone's after an upgrade from version 1.0", async () => {
    const settings = readFileSync(join(__dirname, '../fixtures/stored/v1/records/settings.json'));
    await startHarness({
      conditions: { languageCodes: ['fr'] },
      records: { settings: String(settings) },
    });
    expect(getLanguage()).toBe('fr');
  });

  test('that was chosen on a full disk is stored once there is room', async () => {
    const harness = await startHarness({ conditions: { diskFull: true } });
    harness.services.settings.change({ language: 'de' });
    await settle();
    expect(harness.notices()).toEqual([t('common.storage.saveFailed', { lng: 'de' })]);
    await harness.set({ diskFull: false });
    await harness.wait(10);
    await harness.restart();
    expect(harness.state('settings').language).toBe('de');
  });

  test('that was chosen comes back with a backup', async () => {
    const oldPhone = await startPhone('en');
    oldPhone.services.settings.change({ language: 'it' });
    const backup = await createBackup(oldPhone);
    await importFile(await startPhone('fr'), backup);
    expect(getLanguage()).toBe('it');
  });

  test("of a backup that followed its phone is the new phone's", async () => {
    const backup = await createBackup(await startPhone('de'));
    await importFile(await startPhone('fr'), backup);
    expect(getLanguage()).toBe('fr');
  });
});

test.each([
  ['en', '7.5', '12,500', 'June'],
  ['de', '7,5', '12.500', 'Juni'],
  ['fr', '7,5', '12\u00A0500', 'juin'],
  ['es', '7,5', '12.500', 'junio'],
  ['it', '7,5', '12.500', 'giugno'],
])('%s writes %s, %s and %s', (language, ...expected) => {
  setLanguage(language);
  const texts = [formatSpeed(7.5, 'kn').digits, formatCount(12_500), formatMonth('2026-06-20')];
  expect(texts).toEqual(expected);
});

describe.each(TRANSLATIONS)('in %s', (language) => {
  test('positions and variation have the letters of the chart', () => {
    setLanguage(language);
    expect([
      formatPosition({ lat: 54.5, lon: 10.25 }),
      formatPosition({ lat: -17.5, lon: -149.75 }),
      formatVariation(3.5),
      formatVariation(-3.5),
    ]).toEqual([
      '54° 30,000′ N  010° 15,000′ E',
      '17° 30,000′ S  149° 45,000′ W',
      '3,5° E',
      '3,5° W',
    ]);
  });

  test('a position can be typed as it is shown', () => {
    setLanguage(language);
    const position = { lat: 48.125, lon: -4.0625 };
    expect(parseCoordinatePair(formatPosition(position))).toEqual(position);
  });

  test('a number can be typed as it is shown', () => {
    setLanguage(language);
    const schema = createNumberSchema({ min: 10, max: 10_000 });
    const texts = [formatShortNumber(12.5), formatCount(1500), `${formatCount(1500)},5`];
    expect(texts.map((text) => schema.parse(text))).toEqual([12.5, 1500, 1500.5]);
  });

  test('the Mayday call and the shared position are the English ones', async () => {
    const harness = await startHarness();
    await harness.sail(5, { accM: 2500 });
    harness.services.mob.press();
    await harness.wait(90);
    const boat = { name: 'Sea Holly', callSign: 'MXQZ7', mmsi: '235000000', peopleAboard: 4 };
    const ownSituation = {
      position: harness.state('position'),
      casualties: [],
      nowMs: harness.clock.nowMs(),
    };
    const mobSituation = { ...ownSituation, casualties: harness.state('mob').events };
    const createTexts = () => [
      createMaydayCall(boat, mobSituation),
      formatSharedPosition(mobSituation),
      formatSharedPosition(ownSituation),
    ];
    const englishTexts = createTexts();
    setLanguage(language);
    expect(createTexts()).toEqual(englishTexts);
  });
});

test('the diagnostics log of a night with an alarm is the same in German', async () => {
  async function logNight(language) {
    const harness = await startPhone(language);
    await harness.sail(5, { sogKn: 0 });
    harness.services.anchor.dropAnchor();
    harness.services.anchor.arm();
    await harness.sail(130, { sogKn: 1.5 });
    return harness.adapters.logger.readLog();
  }
  const englishLog = await logNight('en');
  expect(englishLog).toContain('alert raised');
  expect(await logNight('de')).toBe(englishLog);
});

test.each(LANGUAGES)('the digit font has every character of the figures in %s', (language) => {
  const font = openSync(
    require.resolve('@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf'),
  );
  setLanguage(language);
  const symbols = Object.values(flattenCatalogue(CATALOGUE_LOADERS[language]().formats));
  const characters = [formatCount(12_500), formatPosition({ lat: 1, lon: 1 }), ...symbols].join('');
  const isMissing = (character) => !font.hasGlyphForCodePoint(character.codePointAt(0));
  expect([...characters].filter(isMissing)).toEqual([]);
});
