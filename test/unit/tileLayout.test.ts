import { getTileRows } from '../../src/screens/instruments/tileLayout';

const WIDE_TILE = { isWide: true, heightWeight: 1 };
const EIGHT_TILES = [WIDE_TILE, ...Array(7).fill({ heightWeight: 1 })];
const PORTRAIT = { width: 360, height: 540 };
const LANDSCAPE = { width: 548, height: 272 };

const getRowLengths = (tiles, area) => getTileRows(tiles, area).map((row) => row.length);

test.each([
  ['a phone in portrait', PORTRAIT, [1, 2, 2, 2, 1]],
  ['a phone in landscape', LANDSCAPE, [1, 4, 3]],
  ['a tablet in portrait', { width: 820, height: 1068 }, [1, 2, 2, 2, 1]],
  ['a tablet in landscape', { width: 1180, height: 708 }, [1, 4, 3]],
])('lays out eight tiles on %s', (_name, area, expected) => {
  expect(getRowLengths(EIGHT_TILES, area)).toEqual(expected);
});

test('gives a second wide tile its own row in portrait', () => {
  expect(getRowLengths([WIDE_TILE, ...EIGHT_TILES], PORTRAIT)).toEqual([1, 1, 2, 2, 2, 1]);
});

test('puts two wide tiles in one row in landscape', () => {
  expect(getRowLengths([WIDE_TILE, ...EIGHT_TILES], LANDSCAPE)).toEqual([2, 4, 3]);
});
