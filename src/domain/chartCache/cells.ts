import { wrapBounds, type Bounds } from '../chart/bounds';
import { fromMercator, toMercator } from '../chart/mercator';

export interface ViewedArea extends Bounds {
  zoom: number;
}

/**
 * Mapbox downloads tiles in fixed tile packs: every zoom of one band, under one tile of the band's
 * grid. Zooms below the first band are left to the map's own cache.
 */
export const BANDS = {
  passage: { gridZoom: 6, minZoom: 6, maxZoom: 10 },
  coastal: { gridZoom: 11, minZoom: 11, maxZoom: 14 },
  harbour: { gridZoom: 12, minZoom: 15, maxZoom: 16 },
};

export type Band = keyof typeof BANDS;

export const ALL_BANDS = Object.keys(BANDS) as Band[];

/** One square of a band's grid, by column and row. It is also the name of the square's pack. */
export type Cell = `${Band}-${number}-${number}`;

/** More than the largest screen can show. */
const MAX_CELLS_IN_VIEW = 100;

const CELL_PATTERN = new RegExp(`^(${ALL_BANDS.join('|')})-\\d+-\\d+$`);

export const isCell = (name: unknown): name is Cell =>
  typeof name === 'string' && CELL_PATTERN.test(name);

export const getCellBand = (cell: Cell) => cell.slice(0, cell.indexOf('-')) as Band;

export function getGridTile(cell: Cell): [x: number, y: number, z: number] {
  const [, x, y] = cell.split('-');
  return [Number(x), Number(y), BANDS[getCellBand(cell)].gridZoom];
}

export function getCellBounds(cell: Cell): Bounds {
  const [x, y, z] = getGridTile(cell);
  const northWest = fromMercator({ x: x / 2 ** z, y: y / 2 ** z });
  const southEast = fromMercator({ x: (x + 1) / 2 ** z, y: (y + 1) / 2 ** z });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

/** Each zoom holds four times the tiles of the one before. */
export function countTilesPerCell(band: Band): number {
  const { gridZoom, minZoom, maxZoom } = BANDS[band];
  return (4 ** (maxZoom + 1 - gridZoom) - 4 ** (minZoom - gridZoom)) / 3;
}

export const getZoomBand = (zoom: number): Band | null =>
  ALL_BANDS.findLast((band) => zoom >= BANDS[band].minZoom) ?? null;

/** The least that draws a zoom. Coastal tiles hold every sea mark, and enlarge well for a harbour. */
export const getRequiredBand = (zoom: number): Band | null =>
  getZoomBand(Math.min(zoom, BANDS.coastal.maxZoom));

function getGridRange(bounds: Bounds, band: Band) {
  const size = 2 ** BANDS[band].gridZoom;
  const { west, south, east, north } = wrapBounds(bounds);
  const from = toMercator({ lat: north, lon: west });
  const to = toMercator({ lat: south, lon: east });
  const getRowIndex = (y: number) => Math.max(0, Math.min(size - 1, Math.floor(y * size)));
  const left = Math.floor(from.x * size);
  const top = getRowIndex(from.y);
  const columns = Math.min(size, Math.floor(to.x * size) - left + 1);
  return { size, left, top, columns, rows: getRowIndex(to.y) - top + 1 };
}

/** Quick for bounds of any size, so ask this before `listCellsInBounds`. */
export function countCells(bounds: Bounds, band: Band): number {
  const { columns, rows } = getGridRange(bounds, band);
  return columns * rows;
}

/** The cells that the bounds touch, from the middle outward. */
export function listCellsInBounds(bounds: Bounds, band: Band): Cell[] {
  const { size, left, top, columns, rows } = getGridRange(bounds, band);
  const squares: { cell: Cell; offCentre: number }[] = [];
  for (let row = 0; row < rows; row += 1) {
    for (let column = 0; column < columns; column += 1) {
      squares.push({
        cell: `${band}-${(left + column) % size}-${top + row}`,
        offCentre: Math.hypot(column - (columns - 1) / 2, row - (rows - 1) / 2),
      });
    }
  }
  return squares.sort((a, b) => a.offCentre - b.offCentre).map(({ cell }) => cell);
}

/** Those of the given cells that are in the band and that the bounds touch. */
export function filterCellsInBounds(bounds: Bounds, band: Band, cells: Cell[]): Cell[] {
  const { size, left, top, columns, rows } = getGridRange(bounds, band);
  // A few cells are quicker to name than every given one is to take apart.
  if (columns * rows < cells.length) {
    const cellsInBounds = new Set(listCellsInBounds(bounds, band));
    return cells.filter((cell) => cellsInBounds.has(cell));
  }
  return cells.filter((cell) => {
    if (getCellBand(cell) !== band) return false;
    const [x, y] = getGridTile(cell);
    return (x - left + size) % size < columns && y >= top && y < top + rows;
  });
}

/** What a view is drawn from. Sea marks end with the coastal band, so a harbour view needs both. */
export function listViewCells(view: ViewedArea): Cell[] {
  const band = getZoomBand(view.zoom);
  // A map that is still being laid out can report bounds that have nothing to do with its zoom.
  if (!band || !(countCells(view, band) <= MAX_CELLS_IN_VIEW)) return [];
  const bands: Band[] = band === 'harbour' ? ['coastal', 'harbour'] : [band];
  return bands.flatMap((each) => listCellsInBounds(view, each));
}
