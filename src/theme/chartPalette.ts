import type { Flare, MarkColour } from '../domain/seamarks/seamark';

export interface ChartPalette {
  water: string;
  land: string;
  /** Land under a weather colour field, which hides hue differences but not lightness differences. */
  shadedLand: string;
  /** Under the hatching, where there is no chart. It is neither the water's colour nor the land's. */
  blank: string;
  hatch: string;
  coast: string;
  road: string;
  graticule: string;
  graticuleName: string;
  landName: string;
  waterName: string;
  /** Outlines and text, and the margin that keeps them clear of what lies behind. */
  ink: string;
  halo: string;
  /** The chart maker's magenta: anchorages, and what the user has picked. */
  accent: string;
  /** Cables, pipelines, traffic schemes and the limits of areas. */
  zone: string;
  boat: string;
  track: string;
  /** An old track on the live chart. */
  shownTrack: string;
  anchor: string;
  danger: string;
  /** The paint on sea marks. */
  paints: Record<MarkColour, string>;
  flares: Record<Flare, string>;
  /** Multiplies the map provider's logo, whose own colours are fixed. */
  logoTint: string | null;
}

/** A paper chart. The water has one tint all over, since a second would be read as depth. */
const day: ChartPalette = {
  water: '#D9ECF7',
  land: '#F4E4B2',
  shadedLand: '#BFAE7C',
  blank: '#E8EAED',
  hatch: '#C5CAD1',
  coast: '#6B5F3C',
  road: '#D6C083',
  graticule: '#A9B2BF',
  graticuleName: '#475569',
  landName: '#594D2B',
  waterName: '#29638A',
  ink: '#0F172A',
  halo: '#FFFFFF',
  accent: '#A21CAF',
  zone: '#B83A9B',
  boat: '#0369A1',
  track: '#C2410C',
  shownTrack: '#0F766E',
  anchor: '#047857',
  danger: '#DC2626',
  paints: {
    white: '#FFFFFF',
    black: '#0F172A',
    red: '#E5252A',
    green: '#12A150',
    blue: '#2563EB',
    yellow: '#FFD60A',
    orange: '#FB8A1E',
    grey: '#B4BCC8',
  },
  flares: { red: '#F0433F', green: '#1FB760', yellow: '#F5B800', mixed: '#C93BD4' },
  logoTint: null,
};

const night: ChartPalette = {
  water: '#0A1628',
  land: '#33301F',
  shadedLand: '#4A452C',
  blank: '#1C2027',
  hatch: '#363C48',
  coast: '#857D58',
  road: '#4B462D',
  graticule: '#475569',
  graticuleName: '#94A3B8',
  landName: '#B8B08C',
  waterName: '#6F9BC0',
  ink: '#CBD5E1',
  halo: '#070E1A',
  accent: '#DD8AE8',
  zone: '#B565A7',
  boat: '#7DD3FC',
  track: '#FB923C',
  shownTrack: '#2DD4BF',
  anchor: '#6EE7B7',
  danger: '#F87171',
  paints: {
    white: '#DDE3EA',
    black: '#04070D',
    red: '#E03B3B',
    green: '#1FA85A',
    blue: '#3B82F6',
    yellow: '#E0BE1B',
    orange: '#E07F22',
    grey: '#64748B',
  },
  flares: { red: '#F05252', green: '#2FC56E', yellow: '#EBC93A', mixed: '#CF6BDB' },
  logoTint: '#94A3B8',
};

/** Paint looks as it does under a red lamp: red and yellow are bright, green and black are dark. */
const red: ChartPalette = {
  water: '#000000',
  land: '#330000',
  shadedLand: '#470000',
  blank: '#140000',
  hatch: '#5C1010',
  coast: '#A31212',
  road: '#520505',
  graticule: '#8F1616',
  graticuleName: '#F01818',
  landName: '#F01818',
  waterName: '#F01818',
  ink: '#FF3B30',
  halo: '#000000',
  accent: '#FF3B30',
  zone: '#C81414',
  boat: '#FF3B30',
  track: '#C81414',
  shownTrack: '#F01818',
  anchor: '#F01818',
  danger: '#FF3B30',
  paints: {
    white: '#FF3B30',
    black: '#000000',
    red: '#C81414',
    green: '#000000',
    blue: '#000000',
    yellow: '#FF3B30',
    orange: '#C81414',
    grey: '#520505',
  },
  flares: { red: '#C81414', green: '#700F0F', yellow: '#FF3B30', mixed: '#F01818' },
  logoTint: '#F01818',
};

export const CHART_PALETTES = { day, night, red };

/** A black topmark is solid ink at night too: hollow cones are too small to tell apart. */
export const topmarkPaints = ({ paints, ink }: ChartPalette) => ({ ...paints, black: ink });

/** A pattern cannot be recoloured, so each hatching is an image of its own. */
export const hatchImage = ({ hatch }: ChartPalette): string => `hatch-${hatch.slice(1)}`;
