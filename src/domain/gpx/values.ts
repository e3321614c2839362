import type { LatLon } from '../geodesy';

/** Some programs write the decimal comma of their locale. A missing or blank value is NaN. */
function parseDegrees(text = ''): number {
  return Number(text) || (text.trim() ? Number(text.replace(',', '.')) : NaN);
}

/** Null unless the `lat` and `lon` attributes are both numbers in range. */
export function parsePosition(attributes: Record<string, string | undefined>): LatLon | null {
  const lat = parseDegrees(attributes.lat);
  const lon = parseDegrees(attributes.lon);
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 ? { lat, lon } : null;
}

const DATE_TIME =
  /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** The usual form, on a day that every month has. It is valid without the cost of a `Date`. */
const PLAIN_UTC_TIME =
  /^20\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?Z$/;

/** Returns ISO 8601 in UTC, or null. GPX defines a time without a zone as UTC. */
export function parseTime(text: string): string | null {
  if (PLAIN_UTC_TIME.test(text)) return text.includes('.') ? text : text.replace('Z', '.000Z');
  const match = DATE_TIME.exec(text);
  if (!match) return null;
  const zone = match[3] ? `${match[3]}:${match[4] ?? '00'}` : 'Z';
  return new Date(`${match[1]}T${match[2]?.replace(',', '.')}${zone}`).toJSON();
}
