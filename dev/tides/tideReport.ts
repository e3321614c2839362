import { millisecondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { parseArgs } from 'node:util';

import type { LatLon } from '../../src/domain/geodesy';
import { loadPredictor } from '../../src/services/tides/loadPredictor';
import { createStationCatalog } from '../../src/services/tides/stationCatalog';

const USAGE = 'Usage: npm run -s tides -- --at=LAT,LON --from=TIME --to=TIME';
const MAX_SPAN_DAYS = 3660;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC|([+-]\d\d(?::?\d\d)?))?)?$/i;

function parsePosition(text: string): LatLon {
  const parts = text.split(',').map((part) => part.trim().replace('−', '-'));
  const [lat = NaN, lon = NaN] = parts.map((part) => (DECIMAL.test(part) ? Number(part) : NaN));
  if (parts.length === 2 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new Error(
    `--at is "${text}". Give a latitude from -90 to 90 and a longitude from -180 to 180, ` +
      'such as --at=37.81,-122.47',
  );
}

/** ISO 8601. A time without a zone is UTC, so the output does not depend on the computer. */
function parseTimeMs(option: string, text: string): number {
  const [, date, time = '00:00', zone = 'Z'] = TIME.exec(text.trim()) ?? [];
  const timeMs = date ? parseISO(`${date}T${time}${zone}`).getTime() : NaN;
  if (!Number.isNaN(timeMs)) return timeMs;
  throw new Error(`--${option} is "${text}". Give a time such as --${option}=2026-07-15T00:00:00Z`);
}

/** The id of the station nearest to `--at`, and its high and low waters from `--from` to `--to`. */
export async function createTideReport(args: string[]) {
  const { values } = parseArgs({
    args,
    options: { at: { type: 'string' }, from: { type: 'string' }, to: { type: 'string' } },
  });
  if (!values.at || !values.from || !values.to) throw new Error(USAGE);
  const position = parsePosition(values.at);
  const fromMs = parseTimeMs('from', values.from);
  const toMs = parseTimeMs('to', values.to);
  if (toMs <= fromMs) throw new Error(`--to=${values.to} is not after --from=${values.from}.`);
  if (toMs - fromMs > MAX_SPAN_DAYS * millisecondsInDay) {
    throw new Error(`--from and --to are more than ${MAX_SPAN_DAYS} days apart.`);
  }

  const station = createStationCatalog().findNearestStation(position);
  if (!station) return { station: null, extremes: [] };
  const predictor = await loadPredictor(station);
  return {
    station: station.id,
    extremes: predictor.getExtremes(fromMs, toMs).map(({ timeMs, heightM, isHigh }) => ({
      t: new Date(timeMs).toISOString(),
      heightM: Number(heightM.toFixed(3)),
      high: isHigh,
    })),
  };
}
