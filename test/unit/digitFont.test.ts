import { openSync } from 'fontkit';

import { DIGIT_FONT, DIGIT_LINE_HEIGHT, getDigitTextWidth } from '../../src/theme/digitFont';

const font = openSync(
  require.resolve('@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf'),
);
const measureText = (text) => font.layout(text).advanceWidth / font.unitsPerEm;
const FIGURES = [...'0123456789'];

test('the font is named by its PostScript name, as iOS requires', () => {
  expect(DIGIT_FONT).toBe(font.postscriptName);
});

test.each(['', '.', ':', '°'])('all pairs of figures around "%s" have one width', (separator) => {
  const texts = FIGURES.flatMap((first) => FIGURES.map((second) => first + separator + second));
  expect(new Set(texts.map(measureText)).size).toBe(1);
});

test('the zero has an outer and an inner contour, and no dot or slash', () => {
  const { commands } = font.layout('0').glyphs[0].path;
  expect(commands.filter(({ command }) => command === 'moveTo')).toHaveLength(2);
});

test('the line height holds the ascent and the descent', () => {
  expect(DIGIT_LINE_HEIGHT).toBeGreaterThanOrEqual((font.ascent - font.descent) / font.unitsPerEm);
});

test.each(['7.56', '7,56', '326°M', '-12°', '+8°', '23:59:01', '---', "122° 26.610' W"])(
  'the estimated width of %s is at most 10 percent above the real one',
  (text) => {
    const ratio = getDigitTextWidth(text) / measureText(text);
    expect(ratio).toBeGreaterThanOrEqual(1);
    expect(ratio).toBeLessThan(1.1);
  },
);
