import { createManualClock } from '../../../dev/headless/clock';
import { playLog } from '../../../dev/logs/playLog';
import { readLog } from '../../../dev/logs/readLog';

const CLEAN = `t,lat,lon,accM,sogKn,cogDeg,hdgMagDeg,heelDeg
2024-03-01T10:00:00Z,-8.5,-140.25,4.5,5.1,8,126,-12.5
2024-03-01T10:00:01.5Z,-8.5001,-140.2501,,0,,,
`;
const START_MS = Date.UTC(2024, 2, 1, 10);

test('a log gives its rows, with null for an empty cell', () => {
  expect(readLog(CLEAN).map(Object.values)).toEqual([
    [START_MS, -8.5, -140.25, 4.5, 5.1, 8, 126, -12.5],
    [START_MS + 1500, -8.5001, -140.2501, null, 0, null, null, null],
  ]);
});

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted decimal commas', CLEAN.replace(/,(-?\d+)\.(\d+)/g, ',"$1,$2"')],
  ['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['an upper-case header', CLEAN.toUpperCase()],
  ['spaces round the cells', CLEAN.replaceAll(',', ' , ')],
  ['a title and empty rows', `sep=,\nOur passage\n\n${CLEAN}\n,,,,,,,\n`],
  ['a delimiter after each row', CLEAN.replaceAll('\n', ',\n')],
  ['another column', CLEAN.replace(/^t/, 'note,t').replace(/^2024/gm, '"reef, then\ntea",2024')],
  ['times with a space and no zone', CLEAN.replaceAll('T', ' ').replaceAll('Z', '')],
  ['times with an offset', CLEAN.replaceAll('T10', 'T12').replaceAll('Z', '+02:00')],
  ['typographic minus signs', CLEAN.replaceAll(',-', ',−')],
])('a log with %s reads the same', (_form, text) => {
  expect(readLog(text)).toEqual(readLog(CLEAN));
});

test.each([
  ['', 'Line 1: expected a UTF-8 CSV file whose header has the columns t, lat and lon.'],
  ['t,lat,lon\n', 'Line 1: no row with a position'],
  [CLEAN.replace('accM', 'LAT'), 'Line 1: the header names "lat" twice.'],
  [CLEAN.replace('-8.5001', 'south'), 'Line 3: lat is "south", not a number from -90 to 90.'],
  [CLEAN.replace('-140.25,', '-190,'), 'Line 2: lon is "-190"'],
  [CLEAN.replace('-140.25,', ','), 'Line 2: a position needs both lat and lon.'],
  [CLEAN.replace('5.1', '5,1'), 'Line 2: the header has 8 cells, but this row has 9.'],
  [CLEAN.replace('-8.5001', '-8,5'), 'Line 3: the header has 8 cells, but this row has 9.'],
  [CLEAN.slice(0, -10), 'Line 3: the header has 8 cells, but this row has 3.'],
  [CLEAN.replace('2024-03-01T', '03/01/2024 '), 'Line 2: t is "03/01/2024 10:00:00Z"'],
  [CLEAN.replace('03-01', '02-30'), 'Line 2: t is'],
  [CLEAN.replace('126', '"126'), 'Line 2: a quotation mark'],
  [`Title\r\n\r\n${CLEAN.replace('Z,-8.5001', 'Z,x')}`, 'Line 5: lat is "x"'],
])('a broken log is refused with its line: %#', (text, message) => {
  expect(() => readLog(text)).toThrow(message);
});

test('rows play at their logged intervals, and a repeated or earlier time follows at once', () => {
  const clock = createManualClock();
  const playedAtMs = [];
  const rows = [5000, 6000, 6000, 2000, 16_000, 17_000].map((timeMs) => ({ timeMs }));
  const stop = playLog(rows, clock, () => playedAtMs.push(clock.monoMs()));
  clock.advance(11_500);
  stop();
  clock.advance(5000);
  expect(playedAtMs).toEqual([0, 1000, 1000, 1000, 11_000]);
});
