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

/** In the order in which a card lists overlapping zones. */
export const ZONE_KINDS = [
  'noAnchoring',
  'restricted',
  'cable',
  'pipeline',
  'trafficLane',
  'trafficSeparator',
  'trafficLimit',
  'anchorage',
] as const;

const text = z.optional(z.string());
const number = z.optional(z.number());
const colour = z.optional(z.enum(MARK_COLOURS));
const flare = z.optional(z.enum(['red', 'green', 'yellow', 'mixed']));

/** What marks and zones share. Tiles have no null, so what is unknown is absent. */
const detailsSchema = z.object({
  name: text,
  /** OpenStreetMap's values, such as `temporary;extinguished`. */
  status: text,
  /** OpenStreetMap's values, such as `no_anchoring;no_fishing`. */
  restrictions: text,
  /** `MM-DD` or `MM`, or else the text as mapped. */
  seasonStart: text,
  seasonEnd: text,
  /** Negative for a drying height. */
  depthM: number,
  note: text,
});

/** A mark's properties in a tile. Installed apps reject a new enum value, but ignore a new field. */
export const seamarkSchema = z.extend(detailsSchema, {
  kind: z.enum(KINDS),
  /** OpenStreetMap's `seamark:type`, and that type's category. */
  type: z.string(),
  category: text,
  /** The lowest zoom whose tiles hold it. */
  minZoom: z.number(),
  /** Its tags disagree on what it is or on which side to pass it. */
  hasConflict: z.optional(z.boolean()),

  symbol: z.enum([...BODIES, ...SIGNS]),
  colour,
  secondColour: colour,
  pattern: z.optional(z.enum(PATTERNS)),
  topmark: z.optional(z.enum(TOPMARKS)),
  topmarkColour: colour,
  flare,

  /** All of the body's colours as mapped, such as `green;red;green`. */
  colours: text,
  /** Such as `Fl(2) R 6s`. */
  light: text,
  /** Such as `leading;front`. */
  lightCategories: text,
  lightHeightM: number,
  /** The greatest range. */
  lightRangeNm: number,
  /** By colour, where `lightRangeNm` does not hold for every sector: `white:12-18;red:9`. */
  lightRangesNm: text,
  /** True bearings from seaward of directional lights, such as `047.5°` or `G 073°, W 076°`. */
  lightDirections: text,
  /** True bearings from seaward, such as `R 090°–120°, W 120°–135°`. */
  sectors: text,
  fogSignal: text,
  /** The Morse letter, or empty for a racon whose letter is not mapped. */
  racon: text,

  /** Such as `submerged`, `covers` or `dry`. */
  waterLevel: text,
  /** The least vertical clearance, which for an opening bridge is that when closed. */
  clearanceM: number,
  openClearanceM: number,
  clearanceWidthM: number,
});

/** The properties of a line or area. An area is two features: its `interior` and its `boundary`. */
export const zoneSchema = z.extend(detailsSchema, {
  zoneKind: z.enum(ZONE_KINDS),
  part: z.enum(['line', 'boundary', 'interior']),
  type: z.string(),
  /** With a pipeline's product, such as `supply;gas`. */
  categories: text,
  zoneMinZoom: z.number(),
});

/** The properties of one part of a sectored or directional light. */
export const sectorSchema = z.object({
  part: z.enum(['arc', 'rays', 'label']),
  sectorColour: flare,
  label: text,
  lightLat: z.number(),
  lightLon: z.number(),
  /** The light's `Seamark`, for its card: the light itself may be in a tile that is not loaded. */
  markJson: text,
  sectorMinZoom: z.number(),
});

export type FeatureDetails = z.infer<typeof detailsSchema>;
export type Seamark = z.infer<typeof seamarkSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type ZoneKind = Zone['zoneKind'];
export type Sector = z.infer<typeof sectorSchema>;
export type MarkKind = Seamark['kind'];
export type MarkColour = (typeof MARK_COLOURS)[number];
export type Body = (typeof BODIES)[number];
export type Sign = (typeof SIGNS)[number];
export type Topmark = (typeof TOPMARKS)[number];
export type Pattern = (typeof PATTERNS)[number];
export type Flare = NonNullable<Seamark['flare']>;

export const isBody = (symbol: Seamark['symbol']): symbol is Body =>
  BODIES.some((body) => body === symbol);
