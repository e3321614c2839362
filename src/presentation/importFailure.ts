import { MAX_BEARINGS } from '../domain/bearing';
import {
  MAX_GPX_BYTES,
  MAX_TRACKS,
  type ImportErrorCode,
  type ImportFailure,
} from '../domain/importError';
import { MAX_ROUTE_POINTS } from '../domain/navigation/route';
import { MAX_WAYPOINTS } from '../domain/navigation/waypoint';
import { t } from '../i18n';
import { formatCount } from './numbers';
import { formatValue } from './quantities';

const LIMITS: Partial<Record<ImportErrorCode, number>> = {
  tooManyWaypoints: MAX_WAYPOINTS,
  tooManyRoutePoints: MAX_ROUTE_POINTS,
  tooManyTracks: MAX_TRACKS,
  tooManyBearings: MAX_BEARINGS,
};

/** The cause of a refusal, and what to do about it. */
export const formatImportFailure = ({ code, line = 0, encoding = '' }: ImportFailure): string =>
  t(`transfer.errors.${code}`, {
    line,
    encoding,
    max: formatCount(LIMITS[code] ?? 0),
    maxSize: formatValue(MAX_GPX_BYTES / 1e6, 0, 'MB').text,
  });
