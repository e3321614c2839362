import { SEAMARK_TILESET } from '../seamarks/tileset';
import { ALL_BANDS, BANDS, getCellBand, type Band, type Cell } from './cells';
import { BASE_TILESETS } from './packStyle';

/** Mapbox stores at most this many tile packs. A cell takes one for each tileset that has its zooms. */
export const MAPBOX_TILE_PACK_LIMIT = 750;

/** Eviction follows a download, so the cell being downloaded needs room above this. */
export const TILE_PACK_BUDGET = MAPBOX_TILE_PACK_LIMIT - 10;

const TILESETS = [...BASE_TILESETS, SEAMARK_TILESET];

export const TILE_PACKS_PER_CELL = Object.fromEntries(
  ALL_BANDS.map((band) => [
    band,
    TILESETS.filter(
      ({ minZoom, maxZoom }) => minZoom <= BANDS[band].maxZoom && maxZoom >= BANDS[band].minZoom,
    ).length,
  ]),
) as Record<Band, number>;

export function countTilePacks(cells: Iterable<Cell>): number {
  let tilePackCount = 0;
  for (const cell of cells) tilePackCount += TILE_PACKS_PER_CELL[getCellBand(cell)];
  return tilePackCount;
}
