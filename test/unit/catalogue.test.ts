import { en } from '../../src/i18n/en';

const listTexts = (node) =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);

const VALUE_WITH_UNIT = /(\d|\}\})\s?(m|ft|nm|kn|km\/h|°C|°F|metres?|feet|knots?)(?!\w)/;

test('no text has a unit of length, speed or temperature after a value', () => {
  expect(listTexts(en).filter((text) => VALUE_WITH_UNIT.test(text))).toEqual([]);
});
