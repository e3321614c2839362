/** A layer's name carries the version of the properties in it. */
export const SEAMARK_TILESET = {
  layers: { marks: 'seamarks_v1', zones: 'zones_v1', sectors: 'sectors_v1' },
  minZoom: 6,
  maxZoom: 14,
};

/**
 * The `minZoom` of every zone and sector. The marks layer selects features by `minZoom` alone, also
 * in recipes that operators have already published, so this value keeps them out of it.
 */
export const EXCLUDED_MIN_ZOOM = 99;
