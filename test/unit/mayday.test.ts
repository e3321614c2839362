import { readFileSync } from 'node:fs';

import { EMPTY_BOAT_DETAILS } from '../../src/domain/boatDetails';
import { boatDetailsFormSchema } from '../../src/presentation/boatDetailsForm';
import { createMaydayCall, formatSharedPosition } from '../../src/presentation/maydayCall';
import { startHarness } from '../support/harness';

const BOAT = { name: 'Sea Holly', callSign: 'MXQZ7', mmsi: '235000000', peopleAboard: 4 };
const BLANK_FORM = { name: '', callSign: ' ', mmsi: '', peopleAboard: '' };

const getSituation = (harness) => ({
  position: harness.state('position'),
  casualties: harness.state('mob').events,
  nowMs: harness.clock.nowMs(),
});

const getCallLines = (harness, boat = BOAT) =>
  createMaydayCall(boat, getSituation(harness))
    .flat()
    .map(({ text }) => text.replace(/\s/g, ' '));

async function startAtRest(fields = {}) {
  const harness = await startHarness();
  await harness.sail(5, { sogKn: 0, ...fields });
  return harness;
}

describe('the call', () => {
  test('has the standard order', async () => {
    expect(getCallLines(await startAtRest())).toEqual([
      'MAYDAY, MAYDAY, MAYDAY',
      'This is Sea Holly, Sea Holly, Sea Holly',
      'Call sign MXQZ7',
      'Mike X-ray Quebec Zulu 7',
      'MMSI 235 000 000',
      'MAYDAY Sea Holly, MXQZ7, MMSI 235 000 000',
      'My position is',
      '37° 49.800′ North',
      '122° 26.400′ West',
      '[say what is wrong]',
      'I require immediate assistance',
      'Persons on board: 4',
      'OVER',
    ]);
  });

  test('prompts for what the app does not know', async () => {
    expect(getCallLines(await startHarness(), EMPTY_BOAT_DETAILS)).toEqual(
      expect.arrayContaining([
        'MAYDAY [boat name]',
        '[no GPS position: say where you are]',
        'Persons on board: [number]',
      ]),
    );
  });

  test('gives the casualty’s position and time, not the boat’s', async () => {
    const harness = await startAtRest();
    harness.services.mob.press();
    await harness.sail(120);
    expect(getCallLines(harness).slice(6, -3)).toEqual([
      'Man overboard at 18:00 UTC',
      'Position of the casualty',
      '37° 49.800′ North',
      '122° 26.400′ West',
    ]);
  });

  test('gives the time and age of a stale position', async () => {
    const harness = await startAtRest();
    await harness.wait(130);
    expect(getCallLines(harness)).toEqual(
      expect.arrayContaining(['My last known position', 'At 18:00 UTC, 2 min ago']),
    );
  });

  test.each([false, true])('says that a coarse position is approximate, MOB: %s', async (isMob) => {
    const harness = await startAtRest({ accM: 300 });
    if (isMob) harness.services.mob.press();
    expect(getCallLines(harness)).toContainEqual(
      expect.stringMatching(/^Approximate, within \d+ m$/),
    );
  });
});

describe('the shared position', () => {
  test('has both notations and the time', async () => {
    expect(formatSharedPosition(getSituation(await startAtRest()))).toBe(
      'My position is\n37° 49.800′ N  122° 26.400′ W\n(37.83000, -122.44000)\nAt 18:00 UTC',
    );
  });

  test('is null without a position', async () => {
    expect(formatSharedPosition(getSituation(await startHarness()))).toBeNull();
  });

  test.each([
    ['copyPosition', 'copyText', 'Could not copy'],
    ['sharePosition', 'shareText', 'Could not share'],
  ])('%s reports a failure', async (serviceMethod, portMethod, expectedText) => {
    const harness = await startHarness();
    jest.spyOn(harness.adapters.textShare, portMethod).mockRejectedValue(new Error('unavailable'));
    await harness.services.positionSharing[serviceMethod]('text');
    expect(harness.notices()).toEqual([expect.stringContaining(expectedText)]);
  });
});

describe('boat details', () => {
  test('may all be blank', () => {
    expect(boatDetailsFormSchema.parse(BLANK_FORM)).toEqual(EMPTY_BOAT_DETAILS);
  });

  test.each([
    ['name', '  Sea   Holly ', 'Sea Holly'],
    ['callSign', 'mxqz-7 ', 'MXQZ7'],
    ['mmsi', '235 000 000', '235000000'],
    ['mmsi', 'MMSI: 002.320.001', '002320001'],
    ['mmsi', '２３５００００００', '235000000'],
    ['peopleAboard', ' 04', 4],
  ])('accept the %s %j', (field, input, expected) => {
    expect(boatDetailsFormSchema.parse({ ...BLANK_FORM, [field]: input })[field]).toBe(expected);
  });

  test.each([
    ['callSign', 'ЖЖЖ1', /letters \(A to Z\)/],
    ['mmsi', '23500000', /9 digits/],
    ['mmsi', '235OOOOOO', /9 digits/],
    ['peopleAboard', '0', /whole number from 1/],
  ])('reject the %s %j', (field, input, expectedMessage) => {
    const { error } = boatDetailsFormSchema.safeParse({ ...BLANK_FORM, [field]: input });
    expect(error.issues).toMatchObject([
      { path: [field], message: expect.stringMatching(expectedMessage) },
    ]);
  });

  test('load from the settings record of release 1.1', async () => {
    const settings = readFileSync('test/fixtures/stored/v1.1/records/settings.json', 'utf8');
    const harness = await startHarness({ records: { settings } });
    expect(harness.state('settings').boat).toEqual(BOAT);
  });
});
