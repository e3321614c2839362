import { wrap180, wrap360 } from '../../../src/domain/angles';
import { MPS_PER_KN } from '../../../src/domain/units';
import { QUANTITIES, type Quantity } from '../../../src/domain/weather/frame';
import type { Lattice } from '../../../src/domain/weather/lattice';
import type { FieldLabel } from '../store/field';

const TEXT_KEYS = ['shortName', 'typeOfLevel', 'stepType', 'gridType', 'centre'] as const;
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

const EDITION_1_KEYS = ['table2Version', 'indicatorOfParameter'] as const;

export const MESSAGE_KEYS = [...TEXT_KEYS, ...NUMBER_KEYS, ...EDITION_1_KEYS];

/** A field's description, under ecCodes' own key names. */
export type Message = Record<(typeof TEXT_KEYS)[number], string> &
  Record<(typeof NUMBER_KEYS)[number], number> &
  Record<(typeof EDITION_1_KEYS)[number], number | 'not_found'>;

interface Parameter {
  names: string[];
  /** Its name in tables that tell heights apart only by the level. */
  nameAtAnyHeight?: string;
  heightM: number;
  fromSi(value: number): number;
}

const knots = (mps: number) => mps / MPS_PER_KN;

const PARAMETERS: Record<Quantity, Parameter> = {
  eastwardKn: { names: ['10u'], nameAtAnyHeight: 'u', heightM: 10, fromSi: knots },
  northwardKn: { names: ['10v'], nameAtAnyHeight: 'v', heightM: 10, fromSi: knots },
  gustKn: { names: ['gust', 'i10fg', '10fg', '10fg3'], heightM: 10, fromSi: knots },
  waveM: { names: ['swh'], heightM: 0, fromSi: (metres) => metres },
  tempC: { names: ['2t'], nameAtAnyHeight: 't', heightM: 2, fromSi: (kelvin) => kelvin - 273.15 },
  pressureHpa: { names: ['prmsl', 'msl'], heightM: 0, fromSi: (pascals) => pascals / 100 },
};

/** What ecCodes prints where a field has no value. */
const MISSING = 9999;

export const valueIn = (quantity: Quantity, printed: number): number =>
  printed === MISSING ? NaN : PARAMETERS[quantity].fromSi(printed);

/** ecCodes has no short name for GUST, parameter 180 of NCEP's edition 1 table 2. */
const isNcepGust = ({ centre, table2Version, indicatorOfParameter }: Message): boolean =>
  centre === 'kwbc' && table2Version === 2 && indicatorOfParameter === 180;

/** Some models encode sea-level pressure as generic pressure at a sea-level surface. */
const isPressureAtSeaLevel = ({ shortName, typeOfLevel, level }: Message): boolean =>
  shortName === 'pres' && ['meanSea', 'heightAboveSea'].includes(typeOfLevel) && level === 0;

function resolveShortName(message: Message): string {
  if (isNcepGust(message)) return 'gust';
  return isPressureAtSeaLevel(message) ? 'msl' : message.shortName;
}

/** Null for another parameter, another height, or a mean or extreme over time. */
export function quantityOf(message: Message): Quantity | null {
  const { typeOfLevel, level, stepType } = message;
  const shortName = resolveShortName(message);
  const matches = (quantity: Quantity) => {
    const { names, nameAtAnyHeight, heightM } = PARAMETERS[quantity];
    if (stepType !== 'instant' && quantity !== 'gustKn') return false;
    return typeOfLevel.startsWith('heightAbove')
      ? level === heightM && [...names, nameAtAnyHeight].includes(shortName)
      : ['surface', 'meanSea'].includes(typeOfLevel) && names.includes(shortName);
  };
  return QUANTITIES.find(matches) ?? null;
}

/** A global grid of 0.04°. */
const MAX_NODES = 41_000_000;

/** Why a field's grid cannot be used, or null if it can. */
export function gridTrouble(message: Message): string | null {
  const { gridType, Ni, Nj } = message;
  if (gridType !== 'regular_ll')
    return `the grid type ${gridType} is unsupported; only regular latitude-longitude grids are read`;
  return Ni >= 2 && Nj >= 2 && Ni * Nj <= MAX_NODES && latticeOf(message).latStepDeg > 0
    ? null
    : `a grid of ${Ni} by ${Nj} points is unsupported`;
}

/** Spacing comes from the corners, since the stated increments are rounded or left out. */
function latticeOf(message: Message): Lattice {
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
const utcMs = (date: number, time: number) =>
  Date.UTC(
    Math.floor(date / 10_000),
    (Math.floor(date / 100) % 100) - 1,
    date % 100,
    Math.floor(time / 100),
    time % 100,
  );

export const labelOf = (message: Message, quantity: Quantity): FieldLabel => ({
  quantity,
  lattice: latticeOf(message),
  runMs: utcMs(message.dataDate, message.dataTime),
  validMs: utcMs(message.validityDate, message.validityTime),
});

/** Where the nth value of a field belongs on its lattice, for every GRIB scanning mode. */
export function nodeIndex(message: Message, nth: number): number {
  const { Ni: cols, Nj: rows, jPointsAreConsecutive: byColumn } = message;
  const lineLength = byColumn ? rows : cols;
  const line = Math.floor(nth / lineLength);
  const turnedBack = message.alternativeRowScanning === 1 && line % 2 === 1;
  const inLine = turnedBack ? lineLength - 1 - (nth % lineLength) : nth % lineLength;
  const i = byColumn ? line : inLine;
  const j = byColumn ? inLine : line;
  const southward =
    message.latitudeOfFirstGridPointInDegrees > message.latitudeOfLastGridPointInDegrees;
  return (southward ? rows - 1 - j : j) * cols + (message.iScansNegatively ? cols - 1 - i : i);
}
