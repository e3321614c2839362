import { wrap180, wrap360 } from '../../../src/domain/angles';
import type { Lattice } from '../../../src/domain/weather/lattice';
import type { FieldLabel } from '../store/field';

const TEXT_KEYS = ['stepType', 'gridType'] as const;
const NUMBER_KEYS = [
  'count',
  'level',
  'dataDate',
  'dataTime',
  'validityDate',
  'validityTime',
  'Ni',
  'Nj',
  'latitudeOfFirstGridPointInDegrees',
  'latitudeOfLastGridPointInDegrees',
  'longitudeOfFirstGridPointInDegrees',
  'longitudeOfLastGridPointInDegrees',
  'iScansNegatively',
  'jPointsAreConsecutive',
  'alternativeRowScanning',
] as const;

/** Entries of code tables. A key of the other edition, or of another template, is `not_found`. */
const CODE_KEYS = [
  'edition',
  'centre',
  'subCentre',
  'table2Version',
  'indicatorOfParameter',
  'indicatorOfTypeOfLevel',
  'discipline',
  'parameterCategory',
  'parameterNumber',
  'typeOfFirstFixedSurface',
  'productDefinitionTemplateNumber',
  'derivedForecast',
] as const;

/** The suffix `:i` makes ecCodes print a code's number instead of its name. */
export const MESSAGE_KEYS = [...TEXT_KEYS, ...NUMBER_KEYS, ...CODE_KEYS.map((key) => `${key}:i`)];

/** A field's description, under ecCodes' own key names. */
export type Message = Record<(typeof TEXT_KEYS)[number], string> &
  Record<(typeof NUMBER_KEYS)[number], number> &
  Record<(typeof CODE_KEYS)[number], number | 'not_found'>;

/** A global grid of 0.04°. */
const MAX_NODES = 41_000_000;

/** Why a field's grid cannot be used, or null if it can. */
export function getGridError(message: Message): string | null {
  const { gridType, Ni, Nj } = message;
  if (gridType !== 'regular_ll')
    return `the grid type ${gridType} is unsupported; only regular latitude-longitude grids are read`;
  return Ni >= 2 && Nj >= 2 && Ni * Nj <= MAX_NODES && getLattice(message).latStepDeg > 0
    ? null
    : `a grid of ${Ni} by ${Nj} points is unsupported`;
}

/** Spacing comes from the corners, since the stated increments are rounded or left out. */
function getLattice(message: Message): Lattice {
  const { Ni: cols, Nj: rows, iScansNegatively } = message;
  const firstLat = message.latitudeOfFirstGridPointInDegrees;
  const lastLat = message.latitudeOfLastGridPointInDegrees;
  const firstLon = message.longitudeOfFirstGridPointInDegrees;
  const lastLon = message.longitudeOfLastGridPointInDegrees;
  const [west, east] = iScansNegatively ? [lastLon, firstLon] : [firstLon, lastLon];
  return {
    south: Math.min(firstLat, lastLat),
    west: wrap180(west),
    latStepDeg: Math.abs(lastLat - firstLat) / (rows - 1),
    lonStepDeg: (wrap360(east - west) || 360) / (cols - 1),
    rows,
    cols,
  };
}

/** From YYYYMMDD and HHMM. */
const parseUtcMs = (date: number, time: number) =>
  Date.UTC(
    Math.floor(date / 10_000),
    (Math.floor(date / 100) % 100) - 1,
    date % 100,
    Math.floor(time / 100),
    time % 100,
  );

export const createFieldLabel = (
  message: Message,
  { quantity, isFallback }: Pick<FieldLabel, 'quantity' | 'isFallback'>,
): FieldLabel => ({
  quantity,
  isFallback,
  lattice: getLattice(message),
  runMs: parseUtcMs(message.dataDate, message.dataTime),
  validMs: parseUtcMs(message.validityDate, message.validityTime),
});

/** The lattice index of a field's value at `valueIndex`, for every GRIB scanning mode. */
export function getNodeIndex(message: Message, valueIndex: number): number {
  const { Ni: cols, Nj: rows, jPointsAreConsecutive: byColumn } = message;
  const lineLength = byColumn ? rows : cols;
  const line = Math.floor(valueIndex / lineLength);
  const isReversed = message.alternativeRowScanning === 1 && line % 2 === 1;
  const inLine = isReversed ? lineLength - 1 - (valueIndex % lineLength) : valueIndex % lineLength;
  const i = byColumn ? line : inLine;
  const j = byColumn ? inLine : line;
  const southward =
    message.latitudeOfFirstGridPointInDegrees > message.latitudeOfLastGridPointInDegrees;
  return (southward ? rows - 1 - j : j) * cols + (message.iScansNegatively ? cols - 1 - i : i);
}
