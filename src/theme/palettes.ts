export type ThemeName = 'day' | 'night' | 'red';

const day = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  /** Title strips, wells and pressed rows. */
  inset: '#F1F5F9',
  text: '#0F172A',
  secondary: '#475569',
  /** Large digits that are no longer live. Too faint for small text. */
  stale: '#7C8BA1',
  primary: '#0369A1',
  onPrimary: '#FFFFFF',
  /** Also starboard. */
  good: '#047857',
  warning: '#B45309',
  /** Also port. */
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  border: '#CBD5E1',
  scrim: '#0F172A99',
  shadow: '#0F172A40',
};

export type Palette = typeof day;
export type ColorRole = keyof Palette;

const night: Palette = {
  background: '#0F172A',
  surface: '#1E293B',
  inset: '#172033',
  text: '#F1F5F9',
  secondary: '#94A3B8',
  stale: '#718199',
  primary: '#CBD5E1',
  onPrimary: '#0F172A',
  good: '#6EE7B7',
  warning: '#FBBF24',
  danger: '#F87171',
  onDanger: '#0F172A',
  border: '#334155',
  scrim: '#020617B8',
  shadow: '#00000080',
};

/** No green or blue above 80, so that night vision survives a look at the screen. */
const red: Palette = {
  background: '#000000',
  surface: '#140000',
  inset: '#0A0000',
  text: '#FF3B30',
  secondary: '#F01818',
  stale: '#C21212',
  primary: '#FF3B30',
  onPrimary: '#000000',
  good: '#F01818',
  warning: '#FF3B30',
  danger: '#FF3B30',
  onDanger: '#000000',
  border: '#7F1D1D',
  scrim: '#000000CC',
  shadow: '#000000',
};

/** At this alpha, a white pixel of an emoji has green and blue below 80 on a black background. */
export const RED_EMOJI_COLOR = '#FF3B304C';

export const PALETTES: Record<ThemeName, Palette> = { day, night, red };
