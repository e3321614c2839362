import * as z from 'zod/mini';

const MARK_COLOURS = [
  'white',
  'black',
  'red',
  'green',
  'blue',
  'yellow',
  'orange',
  'grey',
] as const;

export const BUOY_BODIES = ['can', 'cone', 'sphere', 'pillar', 'spar', 'barrel', 'float'] as const;
export const BODIES = [...BUOY_BODIES, 'stake', 'tower'] as const;

/** Symbols that are drawn whole, in one ink. */
export const SIGNS = [
  'majorLight',
  'minorLight',
  'wreck',
  'dangerousWreck',
  'visibleWreck',
  'rock',
  'rockAwash',
  'dryingRock',
  'obstruction',
  'mooringBuoy',
  'mooringPost',
  'anchorage',
  'plain',
] as const;

const TOPMARKS = [
  'can',
  'coneUp',
  'coneDown',
  'north',
  'east',
  'south',
  'west',
  'sphere',
  'twoSpheres',
  'saltire',
  'cross',
  'diamond',
] as const;

/** Where a body's second colour goes. */
export const PATTERNS = ['foot', 'band', 'stripe'] as const;

const KINDS = [
  'lateral',
  'cardinal',
  'isolatedDanger',
  'safeWater',
  'special',
  'light',
  'wreck',
  'rock',
  'obstruction',
  'mooring',
  'anchorage',
  'other',
] as const;

const text = z.optional(z.string());
const colour = z.optional(z.enum(MARK_COLOURS));

/** A mark's properties in a tile. Tiles have no null, so what is unknown is absent. */
export const seamarkSchema = z.object({
  kind: z.enum(KINDS),
  /** OpenStreetMap's `seamark:type`, and that type's category. */
  type: z.string(),
  category: text,
  name: text,
  /** The lowest zoom whose tiles hold it. */
  minZoom: z.number(),

  symbol: z.enum([...BODIES, ...SIGNS]),
  colour,
  secondColour: colour,
  pattern: z.optional(z.enum(PATTERNS)),
  topmark: z.optional(z.enum(TOPMARKS)),
  topmarkColour: colour,
  flare: z.optional(z.enum(['red', 'green', 'yellow', 'mixed'])),

  /** All of the body's colours as mapped, such as `green;red;green`. */
  colours: text,
  /** Such as `Fl(2) R 6s`. */
  light: text,
  lightHeightM: z.optional(z.number()),
  lightRangeNm: z.optional(z.number()),
  /** True bearings from seaward, such as `R 090°–120°, W 120°–135°`. */
  sectors: text,
  fogSignal: text,
  /** The Morse letter, or empty for a racon whose letter is not mapped. */
  racon: text,
  note: text,
});

export type Seamark = z.infer<typeof seamarkSchema>;
export type MarkKind = Seamark['kind'];
export type MarkColour = (typeof MARK_COLOURS)[number];
export type Body = (typeof BODIES)[number];
export type Sign = (typeof SIGNS)[number];
export type Topmark = (typeof TOPMARKS)[number];
export type Pattern = (typeof PATTERNS)[number];
export type Flare = NonNullable<Seamark['flare']>;

export const isBody = (symbol: Seamark['symbol']): symbol is Body =>
  BODIES.some((body) => body === symbol);
