import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

import type { Fix } from '../../src/domain/fix/fix';

/** One row of a boat's log. Heel is positive to starboard. */
export interface LogRow extends Fix {
  hdgMagDeg: number | null;
  heelDeg: number | null;
}

/** A row with a time but no position, as a logger writes while it has no fix. */
export interface BlankRow {
  timeMs: number;
}

interface LogEntry {
  /** The `t` cell as the file has it. */
  timeText: string;
  row: LogRow | BlankRow;
}

export const hasPosition = (row: LogRow | BlankRow): row is LogRow => 'lat' in row;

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

const getColumnKey = (name: string) => name.toLowerCase().replace(/[\s"_-]/g, '');
const createLineError = (line: number, reason: string) => new Error(`Line ${line}: ${reason}`);

function findHeader(lines: string[]): { index: number; delimiter: string; keys: string[] } {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const keys = line.split(delimiter).map(getColumnKey);
      if (!REQUIRED.every((name) => keys.includes(name))) continue;
      const duplicateKey = keys.find((key, i) => key && keys.indexOf(key) < i);
      if (duplicateKey)
        throw createLineError(index + 1, `the header names "${duplicateKey}" twice.`);
      return { index, delimiter, keys };
    }
  }
  throw createLineError(
    1,
    'expected a UTF-8 CSV file whose header has the columns t, lat and lon.',
  );
}

/** A time as the `t` column holds it, in ms since 1970, or NaN. A time with no zone is UTC. */
export function parseLogTime(text: string): number {
  const [, year, month, day, time, zone = 'Z'] = TIMESTAMP.exec(text) ?? [];
  return time ? parseISO(`${year}-${month}-${day}T${time}${zone}`).getTime() : NaN;
}

function readRow(getCell: (column: Column) => string, line: number): LogRow | BlankRow {
  function readNumber(column: keyof typeof RANGES): number | null {
    const text = getCell(column).replace(',', '.').replace('−', '-');
    if (text === '') return null;
    const [min, max] = RANGES[column];
    const value = DECIMAL.test(text) ? Number(text) : NaN;
    if (value >= min && value <= max) return value;
    throw createLineError(
      line,
      `${column} is "${getCell(column)}", not a number from ${min} to ${max}.`,
    );
  }

  const timeMs = parseLogTime(getCell('t'));
  if (Number.isNaN(timeMs)) {
    throw createLineError(line, `t is "${getCell('t')}", not a time such as 2026-06-20T18:00:00Z.`);
  }
  const lat = readNumber('lat');
  const lon = readNumber('lon');
  if (lat === null && lon === null) return { timeMs };
  if (lat === null || lon === null)
    throw createLineError(line, 'a position needs both lat and lon.');
  return {
    timeMs,
    lat,
    lon,
    accM: readNumber('accM'),
    sogKn: readNumber('sogKn'),
    cogDeg: readNumber('cogDeg'),
    hdgMagDeg: readNumber('hdgMagDeg'),
    heelDeg: readNumber('heelDeg'),
  };
}

/** Every row of a CSV log in file order; at least one has a position. Errors name the line. */
export function readLogEntries(text: string): LogEntry[] {
  const lines = text.split(/\r\n?|\n/);
  const { index, delimiter, keys } = findHeader(lines);
  const columnIndexes = new Map(
    ['t', ...Object.keys(RANGES)].map((name) => [name, keys.indexOf(getColumnKey(name))]),
  );
  const entries: LogEntry[] = [];
  let nextLine = index + 2;

  Papa.parse<string[]>(lines.slice(index + 1).join('\n'), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      const line = nextLine;
      const content = cells.join('');
      nextLine += content.split('\n').length;
      if (content.trim() === '' || content.startsWith('#')) return;
      if (errors.length > 0)
        throw createLineError(line, 'a quotation mark is misplaced or not closed.');
      if (cells.length !== keys.length) {
        throw createLineError(
          line,
          `the header has ${keys.length} cells, but this row has ${cells.length}.`,
        );
      }
      const getCell = (column: Column) => cells[columnIndexes.get(column) ?? -1]?.trim() ?? '';
      entries.push({ timeText: getCell('t'), row: readRow(getCell, line) });
    },
  });

  if (entries.some(({ row }) => hasPosition(row))) return entries;
  throw createLineError(index + 1, 'no row with a position follows the header.');
}

/** The rows of a CSV log that have a position. */
export const readLog = (text: string) =>
  readLogEntries(text)
    .map(({ row }) => row)
    .filter(hasPosition) as [LogRow, ...LogRow[]];
