import * as z from 'zod/mini';

import type { LatLon } from '../domain/geodesy';
import {
  parseCoordinate,
  parseCoordinatePair,
  type Axis,
  type CoordinateError,
} from '../domain/navigation/parseCoordinates';
import { MAX_NOTE_LENGTH } from '../domain/text';
import { t } from '../i18n';
import { formatLatitude, formatLongitude } from './position';
import { createTextSchema } from './typedInput';

type CoordinateTexts = Record<Axis, string>;

export const formatCoordinateInputs = ({ lat, lon }: Partial<LatLon>): CoordinateTexts => ({
  lat: lat === undefined ? '' : formatLatitude(lat),
  lon: lon === undefined ? '' : formatLongitude(lon),
});

/**
 * Reads the two coordinate fields, either of which may hold a whole position. A field that is
 * unchanged keeps the value of `initial`, which is more exact than its text.
 */
export function readCoordinateInputs(
  texts: CoordinateTexts,
  initial: Partial<LatLon>,
): Record<Axis, number | CoordinateError> {
  const initialTexts = formatCoordinateInputs(initial);
  const readField = (axis: Axis) =>
    (texts[axis] === initialTexts[axis] ? initial[axis] : undefined) ??
    parseCoordinate(texts[axis], axis);
  const pair = parseCoordinatePair(texts.lat) ?? parseCoordinatePair(texts.lon);
  return pair ?? { lat: readField('lat'), lon: readField('lon') };
}

/** The fields that waypoints and routes share. */
export const createDetailsSchema = () =>
  z.object({
    name: createTextSchema(),
    note: createTextSchema({ required: false, maxLength: MAX_NOTE_LENGTH, isMultiline: true }),
  });

export const createWaypointFormSchema = (initial: Partial<LatLon>) =>
  z.pipe(
    z.extend(createDetailsSchema(), { lat: z.string(), lon: z.string() }),
    z.transform((fields, context) => {
      const coordinates = readCoordinateInputs(fields, initial);
      const requireNumber = (axis: Axis): number => {
        const result = coordinates[axis];
        if (typeof result === 'number') return result;
        const message =
          result === 'letterO'
            ? t('waypoints.form.errors.letterO')
            : t(`waypoints.form.errors.${axis}.${result}`);
        context.issues.push({ code: 'custom', message, path: [axis], input: fields[axis] });
        return z.NEVER;
      };
      return { ...fields, lat: requireNumber('lat'), lon: requireNumber('lon') };
    }),
  );

export type WaypointFormSchema = ReturnType<typeof createWaypointFormSchema>;
