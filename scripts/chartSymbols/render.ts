import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import {
  DEFAULT_STROKE_WIDTH,
  type Drawing,
  type PatternDrawing,
} from '../../src/components/organisms/chart/symbols/drawing';
import type { ChartImage } from '../../src/ports/chart';

/** Image pixels to a screen point. */
const SCALE = 2;

/** Samples across an image pixel, from which distances are measured. */
const SAMPLES = 4;

/** Points around a drawing, which hold its outline or halo. */
const MARGIN = 3;

/** Both engines read an alpha of 0.75 as the edge, and a change of 1 as eight points. */
const EDGE_ALPHA = 0.75;
const FIELD_POINTS = 8;

const svg = (viewBox: number[], drawing: Drawing, ink: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}">
    <path d="${drawing.fill ?? ''}" fill="${ink}" fill-rule="evenodd"/>
    <path d="${drawing.stroke ?? ''}" fill="none" stroke="${ink}" stroke-linecap="round"
      stroke-width="${drawing.strokeWidth ?? DEFAULT_STROKE_WIDTH}" stroke-linejoin="round"/>
  </svg>`;

const open = (viewBox: number[], drawing: Drawing, zoom: number, ink = 'black') =>
  new Resvg(svg(viewBox, drawing, ink), {
    fitTo: { mode: 'zoom', value: zoom },
    font: { loadSystemFonts: false },
  });

const dataUrl = (png: Buffer) => `data:image/png;base64,${png.toString('base64')}`;

/** The smallest box, with the origin in its middle, that holds the drawing and its margin. */
function boxAround(drawing: Drawing): number[] {
  const ink = open([0, 0, 1, 1], drawing, 1).getBBox();
  if (!ink) throw new Error('A drawing is empty');
  const reach = (from: number, length: number) =>
    Math.ceil(Math.max(-from, from + length) + MARGIN);
  const [across, down] = [reach(ink.x, ink.width), reach(ink.y, ink.height)];
  return [-across, -down, 2 * across, 2 * down];
}

/** A signed distance field, so that one image serves every colour, theme and size. */
export function renderSymbol(drawing: Drawing): ChartImage {
  const { pixels, width, height } = open(boxAround(drawing), drawing, SCALE * SAMPLES).render();
  const inside = (x: number, y: number) => (pixels[(y * width + x) * 4 + 3] ?? 0) > 127;

  const edges: { x: number; y: number }[] = [];
  for (let y = 1; y < height; y += 1)
    for (let x = 1; x < width; x += 1) {
      if (inside(x, y) !== inside(x - 1, y)) edges.push({ x, y: y + 0.5 });
      if (inside(x, y) !== inside(x, y - 1)) edges.push({ x: x + 0.5, y });
    }

  const png = new PNG({ width: width / SAMPLES, height: height / SAMPLES });
  for (let index = 0; index < png.width * png.height; index += 1) {
    const x = ((index % png.width) + 0.5) * SAMPLES;
    const y = (Math.floor(index / png.width) + 0.5) * SAMPLES;
    let nearest = Infinity;
    for (const edge of edges) {
      const squared = (edge.x - x) ** 2 + (edge.y - y) ** 2;
      if (squared < nearest) nearest = squared;
    }
    const outside = ((inside(x, y) ? -1 : 1) * Math.sqrt(nearest)) / (SCALE * SAMPLES);
    const alpha = outside > MARGIN ? 0 : Math.min(1, EDGE_ALPHA - outside / FIELD_POINTS);
    png.data[index * 4 + 3] = Math.round(255 * alpha);
  }
  const packing = { colorType: 4, filterType: 0, deflateStrategy: 0 } as const;
  return { url: dataUrl(PNG.sync.write(png, packing)), scale: SCALE, sdf: true };
}

/** An image for `fill-pattern` or `line-pattern`, which a layer cannot recolour. */
export function renderPattern(pattern: PatternDrawing, ink: string): ChartImage {
  const png = open(pattern.viewBox, pattern, SCALE, ink).render().asPng();
  const packing = { filterType: 0, deflateStrategy: 0 } as const;
  return { url: dataUrl(PNG.sync.write(PNG.sync.read(png), packing)), scale: SCALE, sdf: false };
}
