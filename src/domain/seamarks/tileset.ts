/** The layer's name carries the version of the properties in it. */
export const SEAMARK_TILESET = { layer: 'seamarks_v1', minZoom: 6, maxZoom: 14 };
