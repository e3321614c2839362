import type { Bounds } from '../chart/bounds';
import { fromMercator, toMercator, worldPx } from '../chart/mercator';
import type { Places } from './lattice';

const CELL_PX = 64;

/** Cells are laid out anew at every third of a zoom level, so they vary by an eighth in size. */
const LAYOUTS_PER_ZOOM = 3;

/**
 * The square cells of the chart on which weather is drawn: those in view, and one more all round.
 * They are counted from the corner of the world, so arrows stay put while the chart pans and turns.
 */
export interface Canvas {
  zoom: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const cellsAcrossWorld = (zoom: number) => Math.round(worldPx(zoom) / CELL_PX);

export function canvasFor(view: { zoom: number; bounds: Bounds }): Canvas {
  const zoom = Math.round(view.zoom * LAYOUTS_PER_ZOOM) / LAYOUTS_PER_ZOOM;
  const cells = cellsAcrossWorld(zoom);
  const from = toMercator({ lat: view.bounds.north, lon: view.bounds.west });
  const to = toMercator({ lat: view.bounds.south, lon: view.bounds.east });
  const left = Math.floor(from.x * cells) - 1;
  return {
    zoom,
    left,
    top: Math.max(0, Math.floor(from.y * cells) - 1),
    right: Math.min(left + cells, Math.ceil(to.x * cells) + 1),
    bottom: Math.min(cells, Math.ceil(to.y * cells) + 1),
  };
}

/** Places at even distances on the chart, from the north-west; distances count in cells. */
export function placesOn(canvas: Canvas, spacing: number, inset: number): Places {
  const cells = cellsAcrossWorld(canvas.zoom);
  const along = (from: number, to: number) =>
    Array.from(
      { length: Math.round((to - from - 2 * inset) / spacing) + 1 },
      (_, i) => (from + inset + i * spacing) / cells,
    );
  return {
    lats: along(canvas.top, canvas.bottom).map((y) => fromMercator({ x: 0, y }).lat),
    lons: along(canvas.left, canvas.right).map((x) => fromMercator({ x, y: 0 }).lon),
  };
}

/** Bounds the work of one redraw, whatever the screen's size. */
const MESH_NODES = 1000;

/** The finer net of places on which colour fields are traced. */
export function meshOn(canvas: Canvas): Places {
  const cells = (canvas.right - canvas.left) * (canvas.bottom - canvas.top);
  return placesOn(canvas, 1 / Math.max(1, Math.round(Math.sqrt(MESH_NODES / cells))), 0);
}
