import { convertOsmFeature } from '../../src/domain/seamarks/fromOsm';
import { formatPick } from '../../src/presentation/seamarks';

export const MARK_POSITION = { lat: 50.77, lon: -1.3 };

const POINT = { type: 'Point', coordinates: [MARK_POSITION.lon, MARK_POSITION.lat] };

export const prefixKeys = (prefix, tags) =>
  Object.fromEntries(Object.entries(tags).map(([key, value]) => [`${prefix}:${key}`, value]));

/** `attributes` belong to `type`; `seamarkTags` are any other tags, without their `seamark:`. */
export const createOsmFeature = (type, attributes = {}, seamarkTags = {}, geometry = POINT) => ({
  type: 'Feature',
  geometry,
  properties: prefixKeys('seamark', { type, ...prefixKeys(type, attributes), ...seamarkTags }),
});

export const convertFeatures = (...args) => convertOsmFeature(createOsmFeature(...args)).features;

export const convertMark = (...args) => convertFeatures(...args)[0].properties;

/** The tags of `light:1`, `light:2` and so on. */
export const numberLights = (...lights) =>
  Object.assign({}, ...lights.map((tags, index) => prefixKeys(`light:${index + 1}`, tags)));

export const formatMarkCard = (mark, lengthUnit = 'm') =>
  formatPick({ position: MARK_POSITION, mark }, lengthUnit);
