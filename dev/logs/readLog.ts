import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

import type { Fix } from '../../src/domain/fix/fix';

/** One row of a boat's log. Heel is positive to starboard. */
export interface LogRow extends Fix {
  hdgMagDeg: number | null;
  heelDeg: number | null;
}

const RANGES = {
  lat: [-90, 90],
  lon: [-180, 180],
  accM: [0, 100_000],
  sogKn: [0, 1000],
  cogDeg: [0, 360],
  hdgMagDeg: [0, 360],
  heelDeg: [-180, 180],
} as const;

type Column = 't' | keyof typeof RANGES;

const REQUIRED: Column[] = ['t', 'lat', 'lon'];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 20;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const TIMESTAMP =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d:\d\d:\d\d(?:[.,]\d+)?) ?(?:Z|UTC|([+-]\d\d(?::?\d\d)?))?$/i;

const columnKey = (name: string) => name.toLowerCase().replace(/[\s"_-]/g, '');
const refusal = (line: number, why: string) => new Error(`Line ${line}: ${why}`);

function findHeader(lines: string[]): { index: number; delimiter: string; keys: string[] } {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const keys = line.split(delimiter).map(columnKey);
      if (!REQUIRED.every((name) => keys.includes(name))) continue;
      const twice = keys.find((key, i) => key && keys.indexOf(key) < i);
      if (twice) throw refusal(index + 1, `the header names "${twice}" twice.`);
      return { index, delimiter, keys };
    }
  }
  throw refusal(1, 'expected a UTF-8 CSV file whose header has the columns t, lat and lon.');
}

function readRow(cell: (column: Column) => string, line: number): LogRow | null {
  function number(column: keyof typeof RANGES): number | null {
    const text = cell(column).replace(',', '.').replace('−', '-');
    if (text === '') return null;
    const [min, max] = RANGES[column];
    const value = DECIMAL.test(text) ? Number(text) : NaN;
    if (value >= min && value <= max) return value;
    throw refusal(line, `${column} is "${cell(column)}", not a number from ${min} to ${max}.`);
  }

  const [, year, month, day, time, zone = 'Z'] = TIMESTAMP.exec(cell('t')) ?? [];
  const timeMs = time ? parseISO(`${year}-${month}-${day}T${time}${zone}`).getTime() : NaN;
  if (Number.isNaN(timeMs)) {
    throw refusal(line, `t is "${cell('t')}", not a time such as 2026-06-20T18:00:00Z.`);
  }
  const lat = number('lat');
  const lon = number('lon');
  if (lat === null && lon === null) return null;
  if (lat === null || lon === null) throw refusal(line, 'a position needs both lat and lon.');
  return {
    timeMs,
    lat,
    lon,
    accM: number('accM'),
    sogKn: number('sogKn'),
    cogDeg: number('cogDeg'),
    hdgMagDeg: number('hdgMagDeg'),
    heelDeg: number('heelDeg'),
  };
}

/**
 * The rows of a CSV log in file order, without those that have no position. A time with no zone is
 * UTC. Throws a message that names the line.
 */
export function readLog(text: string): [LogRow, ...LogRow[]] {
  const lines = text.split(/\r\n?|\n/);
  const { index, delimiter, keys } = findHeader(lines);
  const places = new Map(
    ['t', ...Object.keys(RANGES)].map((name) => [name, keys.indexOf(columnKey(name))]),
  );
  const rows: LogRow[] = [];
  let nextLine = index + 2;

  Papa.parse<string[]>(lines.slice(index + 1).join('\n'), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      const line = nextLine;
      const content = cells.join('');
      nextLine += content.split('\n').length;
      if (content.trim() === '' || content.startsWith('#')) return;
      if (errors.length > 0) throw refusal(line, 'a quotation mark is misplaced or not closed.');
      if (cells.length !== keys.length) {
        throw refusal(
          line,
          `the header has ${keys.length} cells, but this row has ${cells.length}.`,
        );
      }
      const row = readRow((column) => cells[places.get(column) ?? -1]?.trim() ?? '', line);
      if (row) rows.push(row);
    },
  });

  const [first, ...rest] = rows;
  if (!first) throw refusal(index + 1, 'no row with a position follows the header.');
  return [first, ...rest];
}
