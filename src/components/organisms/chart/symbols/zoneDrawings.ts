import type { ZoneKind } from '../../../../domain/seamarks/seamark';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { disc, type Drawing, type PatternDrawing } from './drawing';
import { ANCHOR } from './drawings';

/** Points along the x axis, which an engine aligns with the direction of a line. */
export const TRAFFIC_ARROW: Drawing = { stroke: 'M-15 -3h17v-4.5l13 7.5l-13 7.5v-4.5h-17Z' };

/** The symbol of each kind of zone, after INT 1, sections L, M and N. */
export const ZONE_DRAWINGS: Record<ZoneKind, Drawing> = {
  noAnchoring: { stroke: `${ANCHOR}${disc(0, 0, 13.5)}M-9.5 -9.5l19 19` },
  restricted: { stroke: `${disc(0, 0, 10)}M0 -5.5v6.5`, fill: disc(0, 5, 1.3) },
  cable: { stroke: 'M-16 0q4 -6 8 0t8 0t8 0t8 0' },
  pipeline: {
    stroke: 'M-15 0h6M-4 0h6M7 0h6',
    fill: [-8.5, 2.5, 13.5].map((x) => disc(x, 0, 2.2)).join(''),
  },
  trafficLane: TRAFFIC_ARROW,
  trafficSeparator: { fill: 'M-14 -2.5h28v5h-28Z', stroke: 'M10 -9h-20l4 -3M-10 9h20l-4 3' },
  trafficLimit: { stroke: 'M-15 0h6M-3 0h6M9 0h6', strokeWidth: 2.4 },
  anchorage: { stroke: ANCHOR },
};

/** The kinds whose symbol repeats across an area, so that it shows with no boundary in view. */
export const PATTERNED_ZONE_KINDS = [
  'noAnchoring',
  'restricted',
  'cable',
  'pipeline',
  'anchorage',
] as const;

/** The engines repeat an image without seams only if its sides are powers of two. */
export const ZONE_PATTERNS: Record<string, PatternDrawing> = {
  cableLine: { ...ZONE_DRAWINGS.cable, strokeWidth: 1.4, viewBox: [-8, -4, 16, 8] },
  ...Object.fromEntries(
    PATTERNED_ZONE_KINDS.map((kind) => [
      kind,
      { ...ZONE_DRAWINGS[kind], viewBox: [-32, -32, 64, 64] },
    ]),
  ),
};

/** `name` is a key of `ZONE_PATTERNS`. */
export const getZonePatternImage = (name: string, { zone }: ChartPalette): string =>
  `zone-${name}-${zone.slice(1)}`;
