/** SVG path data in screen points, with the symbol's position at the origin. */
export interface Drawing {
  /** Filled by the even-odd rule. */
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A drawing whose `viewBox` repeats across an area or along a line. */
export interface PatternDrawing extends Drawing {
  viewBox: [x: number, y: number, width: number, height: number];
}

export const DEFAULT_STROKE_WIDTH = 1.6;

export const polygon = (corners: (readonly [x: number, y: number])[]): string =>
  `M${corners.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;

export const disc = (x: number, y: number, radius: number): string =>
  `M${(x - radius).toFixed(2)} ${y.toFixed(2)}` +
  `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

/** Evenly spaced directions as unit vectors, clockwise from straight up. */
export const spokes = (count: number) =>
  Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return { x: Math.sin(angle), y: -Math.cos(angle) };
  });

/** One square of the hatching that shows where there is no chart. */
export const HATCH = { side: 16, stroke: 'M-4 12L12 -4M4 20L20 4', strokeWidth: 1.5 };

/** The ink line around whatever is painted. */
export const OUTLINE_WIDTH = 1;

/** The radius of the small ring at a mark's foot, which is its charted position. */
export const POSITION_RING = 1.5;

/** The margin that keeps an overlay's symbol or text clear of what lies behind it. */
export const HALO_WIDTH = 1.6;
