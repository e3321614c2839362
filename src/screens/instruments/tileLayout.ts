import type { Frame } from '../../theme/theme';

export interface TileShape {
  /** A wide tile spans two columns, and shares a row only with other wide tiles. */
  isWide?: boolean;
  /** The tile's share of the height that is left once every row has its minimum. */
  heightWeight: number;
}

export const WIDE_COLUMN_SPAN = 2;

/** Width ÷ height of a one-column tile that its digits fill in both directions. */
const TILE_ASPECT_RATIO = 1.5;

const getColumnSpan = (tile: TileShape): number => (tile.isWide ? WIDE_COLUMN_SPAN : 1);

export const getRowWeight = (row: TileShape[]): number =>
  Math.max(...row.map((tile) => tile.heightWeight));

function packRows<Tile extends TileShape>(tiles: Tile[], columnCount: number): Tile[][] {
  const rows: Tile[][] = [];
  for (const tile of tiles) {
    const row = rows.at(-1);
    const span = getColumnSpan(tile);
    const hasSameSpan = row?.every((other) => getColumnSpan(other) === span);
    if (row && hasSameSpan && (row.length + 1) * span <= columnCount) row.push(tile);
    else rows.push([tile]);
  }
  return rows;
}

/** Splits `tiles` into rows, in order, with the column count that gives the largest digits in `area`. */
export function getTileRows<Tile extends TileShape>(tiles: Tile[], area: Frame): Tile[][] {
  let best = { rows: packRows(tiles, WIDE_COLUMN_SPAN), tileHeightPx: 0 };
  for (
    let columnCount = WIDE_COLUMN_SPAN;
    columnCount <= tiles.length;
    columnCount += WIDE_COLUMN_SPAN
  ) {
    const rows = packRows(tiles, columnCount);
    const tileHeightPx = Math.min(
      area.width / columnCount / TILE_ASPECT_RATIO,
      area.height / rows.length,
    );
    if (tileHeightPx > best.tileHeightPx) best = { rows, tileHeightPx };
  }
  return best.rows;
}
