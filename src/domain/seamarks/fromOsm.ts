import type { Feature } from 'geojson';

import { wrap180 } from '../angles';
import type { Bounds } from '../chart/bounds';
import { getAreaBounds, parseOutline, parsePosition, type LonLat, type Outline } from './geometry';
import { readMark } from './mark';
import { createSectorFeatures } from './sectors';
import { readWords, type Tags } from './tags';
import { createZoneFeatures } from './zones';

export type SkipReason = 'notAFeature' | 'notASeamark' | 'duplicate' | 'notDrawn' | 'badGeometry';

export type Conversion =
  | {
      type: string;
      /** The mark, if there is one, comes first. */
      features: Feature[];
      /** The rings of the source feature, if it is an area. */
      rings?: LonLat[][];
    }
  | { skipped: SkipReason; type?: string };

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function createMarkFeatures(
  position: LonLat,
  { mark, lights }: ReturnType<typeof readMark>,
): Feature[] {
  const [lon, lat] = position;
  return [
    { type: 'Feature', geometry: { type: 'Point', coordinates: position }, properties: mark },
    ...createSectorFeatures({ lat, lon }, mark, lights),
  ];
}

/** An anchorage, wreck or lighthouse that is mapped as an area has a mark at its centre. */
function createCentreFeatures(type: string, tags: Tags, { west, south, east, north }: Bounds) {
  const reading = readMark(type, tags);
  if (reading.mark.kind === 'other' && !reading.mark.flare) return [];
  return createMarkFeatures([wrap180((west + east) / 2), (south + north) / 2], reading);
}

function convertOutline(type: string, tags: Tags, outline: Outline): Conversion {
  const areaBounds = getAreaBounds(outline);
  const features = [
    ...(areaBounds ? createCentreFeatures(type, tags, areaBounds) : []),
    ...createZoneFeatures(type, tags, outline),
  ];
  if (features.length === 0) return { skipped: 'notDrawn', type };
  return { type, features, rings: areaBounds ? outline.lines : undefined };
}

/** Converts one GeoJSON feature with OpenStreetMap's tags to the features that tiles hold. */
export function convertOsmFeature(osm: unknown): Conversion {
  if (!isRecord(osm) || osm.type !== 'Feature') return { skipped: 'notAFeature' };
  const properties = isRecord(osm.properties) ? osm.properties : {};
  const tags = isRecord(properties.tags) ? properties.tags : properties;
  const [type] = readWords(tags, 'seamark:type');
  if (!type) return { skipped: 'notASeamark' };

  const geometry = isRecord(osm.geometry) ? osm.geometry : {};
  const position = geometry.type === 'Point' && parsePosition(geometry.coordinates);
  if (position) return { type, features: createMarkFeatures(position, readMark(type, tags)) };
  const outline = parseOutline(geometry);
  return outline ? convertOutline(type, tags, outline) : { skipped: 'badGeometry', type };
}
