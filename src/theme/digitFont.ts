/** The PostScript name. Its figures are tabular by default, and no kerning applies between them. */
export const DIGIT_FONT = 'RobotoCondensed-Bold';

/** The advance width of each figure. All measures here are in em, rounded up. */
export const DIGIT_ADVANCE = 0.506;

/** The font's ascent plus its descent. */
export const DIGIT_LINE_HEIGHT = 1.18;

/** The advance width of M, which no other character of a reading exceeds. */
const MAX_ADVANCE = 0.76;

const ADVANCE_BY_CHARACTERS: [characters: string, advance: number][] = [
  ["'′", 0.17],
  [' \u00A0,', 0.25],
  ['.:', 0.3],
  ['-°/', 0.39],
  ['0123456789+−', DIGIT_ADVANCE],
];

function getAdvance(character: string): number {
  const entry = ADVANCE_BY_CHARACTERS.find(([characters]) => characters.includes(character));
  return entry?.[1] ?? MAX_ADVANCE;
}

/** An upper bound for the width of `text` in the digit font, in em. */
export const getDigitTextWidth = (text: string): number =>
  [...text].reduce((width, character) => width + getAdvance(character), 0);

/** The size of a reading's suffix as a fraction of its digits' size. */
export const SUFFIX_SCALE = 0.45;

export const MIN_SUFFIX_FONT_SIZE = 14;

export const getSuffixFontSize = (digitFontSize: number): number =>
  Math.max(MIN_SUFFIX_FONT_SIZE, Math.floor(digitFontSize * SUFFIX_SCALE));
