import type { LatLon } from '../geodesy';

export type Axis = keyof LatLon;

const MAX_COORDINATE_DEG = { lat: 90, lon: 180 } as const;

const MAX_INPUT_LENGTH = 100;

export type CoordinateError = 'format' | 'range' | 'sixty' | 'axis' | 'letterO';

interface Coordinate {
  deg: number;
  /** Null without a hemisphere letter. */
  axis: Axis | null;
  /** Degrees, and then any minutes and seconds. */
  parts: number[];
}

/** A hemisphere letter at either end, a sign, and up to three numbers with decimals in the last. */
const COORDINATE = /^([NSEW])? ?([+-])? ?((?:\d+ ){0,2}\d+(?:[.,]\d+)?) ?([NSEW])?$/;

/** In `37 49 008`, the last number is not 8 seconds. */
const DECIMALS_WITHOUT_POINT = /^\d+ \d+ 0\d\d$/;

/** The hemispheres' names in the app's languages. */
const HEMISPHERE_WORDS = {
  N: /NORTH|NORTE|NORD/g,
  S: /SOUTH|S[UÜ]D|SUR/g,
  W: /WEST|OUEST|OESTE|OVEST/g,
  // Last, because the words for west contain EST.
  E: /EAST|ESTE?|OST/g,
};
const AXIS_LABELS = /^\s*(LAT(ITUD(E|INE)?)?|BREITE)\.?|LONGITUD(E|INE)?|LONG?\.?|LNG|LÄNGE/g;
/** O is east in German, and west in French, Spanish and Italian, whatever the app's language. */
const LETTER_O = /(^|[^A-Z])O([^A-Z]|$)/;

const abbreviateHemispheres = (text: string): string =>
  Object.entries(HEMISPHERE_WORDS).reduce(
    (result, [letter, words]) => result.replace(words, letter),
    text,
  );

/** Reduces `text` to numbers, signs, hemisphere letters and separators. */
function normalizeText(text: string): string {
  const unlabelled = text
    // Charts print the unit before the decimals: 49'.008
    .replace(/[°º'′’"″]?[.·](?=\d)/g, '.')
    // So does 49',008 N, whereas the comma in 37°49',122°26' separates two coordinates.
    .replace(/['′’"″],(?=\d+\s*([A-Z]|$))/gi, '.')
    // Before NFKC, which turns some of these marks into letters and accents.
    .replace(/[°º˚*'′’‘´`"″”“:=()[\]]|\p{Cf}/gu, ' ')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(AXIS_LABELS, ' ');
  const plain = abbreviateHemispheres(unlabelled)
    // Text copied from a sentence ends in punctuation, and pilot books write 49'N.
    .replace(/([NSEW])\.(?!\d)/g, '$1')
    .replace(/[.,;]\s*$/, '');
  // Notices to mariners write 37-49.0N. Without a hemisphere letter, the hyphen is a sign.
  const spaced = /[NSEW]/.test(plain) ? plain.replace(/(\d)-(?=\d)/g, '$1 ') : plain;
  return spaced.replace(/\s+/g, ' ').trim();
}

function readCoordinate(normalized: string): Coordinate | null {
  const [, prefix, sign, numbers, suffix] = COORDINATE.exec(normalized.trim()) ?? [];
  if (!numbers || (prefix && suffix) || DECIMALS_WITHOUT_POINT.test(numbers)) return null;
  const hemisphere = prefix ?? suffix;
  const isNegative = hemisphere ? 'SW'.includes(hemisphere) : sign === '-';
  if (sign && isNegative !== (sign === '-')) return null;
  const parts = numbers.split(' ').map((part) => Number(part.replace(',', '.')));
  const magnitudeDeg = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const axis = hemisphere ? ('NS'.includes(hemisphere) ? 'lat' : 'lon') : null;
  return { deg: isNegative ? -magnitudeDeg : magnitudeDeg, axis, parts };
}

function findError(coordinate: Coordinate, axis: Axis): CoordinateError | null {
  if (coordinate.axis && coordinate.axis !== axis) return 'axis';
  if (coordinate.parts.slice(1).some((part) => part >= 60)) return 'sixty';
  return Math.abs(coordinate.deg) > MAX_COORDINATE_DEG[axis] ? 'range' : null;
}

/** Reads degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinate(text: string, axis: Axis): number | CoordinateError {
  if (text.length > MAX_INPUT_LENGTH) return 'format';
  const normalized = normalizeText(text);
  if (LETTER_O.test(normalized)) return 'letterO';
  const coordinate = readCoordinate(normalized);
  return coordinate ? (findError(coordinate, axis) ?? coordinate.deg) : 'format';
}

function combineCoordinates(first: Coordinate | null, second: Coordinate | null): LatLon | null {
  if (!first || !second || !first.axis !== !second.axis) return null;
  if (!first.axis && first.parts.length !== second.parts.length) return null;
  const [lat, lon] = first.axis === 'lon' ? [second, first] : [first, second];
  return findError(lat, 'lat') || findError(lon, 'lon') ? null : { lat: lat.deg, lon: lon.deg };
}

/**
 * Reads both coordinates from one text, latitude first unless letters say otherwise. Null unless
 * there is exactly one reading: `37 49.008` is also a single coordinate.
 */
export function parseCoordinatePair(text: string): LatLon | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const normalized = normalizeText(text);
  if (readCoordinate(normalized)) return null;

  const positionsByKey = new Map<string, LatLon>();
  for (let index = 1; index < normalized.length; index += 1) {
    if (/^[\d.]{2}/.test(normalized.slice(index - 1))) continue;
    const position = combineCoordinates(
      readCoordinate(normalized.slice(0, index)),
      readCoordinate(normalized.slice(index).replace(/^ ?[,;/]/, '')),
    );
    if (position) positionsByKey.set(`${position.lat},${position.lon}`, position);
  }
  const [position = null] = positionsByKey.values();
  return positionsByKey.size === 1 ? position : null;
}
