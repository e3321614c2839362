import { convertToMetres, M_PER_NM } from '../units';
import { createValueLookup } from './tags';

const M_PER_FT = convertToMetres(1, 'ft');

const M_PER_UNIT = {
  m: 1,
  cm: 0.01,
  km: 1000,
  ft: M_PER_FT,
  fathom: 6 * M_PER_FT,
  statuteMile: 5280 * M_PER_FT,
  nm: M_PER_NM,
};

type Unit = keyof typeof M_PER_UNIT;

const getUnit = createValueLookup<Unit>({
  m: ['m', 'meter', 'meters', 'metre', 'metres'],
  cm: ['cm'],
  km: ['km'],
  ft: ["'", '′', '’', 'ft', 'foot', 'feet'],
  fathom: ['fm', 'fms', 'fathom', 'fathoms'],
  statuteMile: ['mi'],
  nm: ['nm', 'nmi', 'mile', 'miles', 'nautical mile', 'nautical miles'],
});

const FEET_AND_INCHES = /^(\d+)\s*(?:['′’]|ft)\s*(\d+(?:\.\d+)?)\s*(?:["″”]|''|in)?$/;

/** A number or an interval, then an optional unit: `9`, `~30 ft`, `2-3 m`. */
const QUANTITY = /^~?\s*([-+]?\d*\.?\d+)(?:\s*[-–]\s*(\d*\.?\d+))?\s*([^\d.]*)\.?$/;

/** No quantity is longer. The limit bounds the backtracking of the patterns above. */
const MAX_QUANTITY_LENGTH = 40;

interface Quantity {
  value: number;
  /** Undefined if the text names none. */
  unit?: Unit;
}

function parseQuantity(text: string): Quantity[] {
  if (text.length > MAX_QUANTITY_LENGTH) return [];
  const [, feet, inches] = FEET_AND_INCHES.exec(text) ?? [];
  if (feet) return [{ value: Number(feet) + Number(inches) / 12, unit: 'ft' }];

  const [, start, end, unitText] = QUANTITY.exec(text) ?? [];
  const unit = getUnit(unitText);
  if (!start || (unitText && !unit)) return [];
  return (end ? [start, end] : [start]).map((value) => ({ value: Number(value), unit }));
}

/**
 * Parses a `;` list, whose last unit also applies to items without one. An item with an unknown
 * unit is dropped, since it could only be shown in a wrong one.
 */
function parseQuantities(text: string | undefined): Quantity[] {
  if (!text) return [];
  if (/^\d{1,5}(\.\d+)?$/.test(text)) return [{ value: Number(text) }];
  const quantities = text
    .toLowerCase()
    .replaceAll('−', '-')
    .replaceAll(',', '.')
    .split(';')
    .flatMap((item) => parseQuantity(item.trim()));
  return quantities.map(({ value, unit = quantities.at(-1)?.unit }) => ({ value, unit }));
}

export const roundToDecimals = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** The values of a height, depth or clearance tag. The default unit is the metre. */
export const parseLengthsM = (text: string | undefined): number[] =>
  parseQuantities(text).map(({ value, unit = 'm' }) => value * M_PER_UNIT[unit]);

/** Charts abbreviate miles to `M`. No light has a range of this many miles, or of fewer metres. */
const MIN_RANGE_M = 100;

/** The values of a light's range tag. The default unit is the nautical mile. */
export const parseRangesNm = (text: string | undefined): number[] =>
  parseQuantities(text)
    .map(({ value, unit = 'nm' }) => {
      const rangeUnit = unit === 'm' && value < MIN_RANGE_M ? 'nm' : unit;
      return roundToDecimals((value * M_PER_UNIT[rangeUnit]) / M_PER_NM, 1);
    })
    .filter((rangeNm) => rangeNm > 0);
