/**
 * Mapbox saves an offline pack for a hosted style: that style's tilesets, and the glyphs of its
 * font stacks. Our own styles draw offline, in every theme, because they use nothing else.
 */
export const PACK_STYLE = 'mapbox/light-v11';

export const BASE_TILESETS = [
  { id: 'mapbox.mapbox-streets-v8', minZoom: 0, maxZoom: 16 },
  { id: 'mapbox.mapbox-terrain-v2', minZoom: 0, maxZoom: 15 },
  { id: 'mapbox.mapbox-bathymetry-v2', minZoom: 0, maxZoom: 7 },
] as const;

export const PACK_BASE_SOURCE = `mapbox://${BASE_TILESETS.map(({ id }) => id).join(',')}`;

export const PACK_FONTS = {
  regular: ['DIN Pro Regular', 'Arial Unicode MS Regular'],
  medium: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
  italic: ['DIN Pro Italic', 'Arial Unicode MS Regular'],
  bold: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
};
