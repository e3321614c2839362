import { CHART_PALETTES, type ChartPalette } from './chartPalette';

/** A shared picture looks the same whichever theme it was made in. */
export const PICTURE_COLORS = {
  panel: '#0B2540',
  text: '#FFFFFF',
  secondary: '#A9C6DF',
  rule: '#2B4A68',
  accent: '#FB923C',
  water: CHART_PALETTES.day.water,
  rose: '#C5DFEF',
};

/** From slow to fast. Lightness rises too, so the order holds without colour vision. */
export const SPEED_COLORS = [
  '#1E1B6B',
  '#5B21A6',
  '#9D1F8F',
  '#D3305D',
  '#EE6420',
  '#F5A300',
] as const;

/** With no chart, the graticule is ruled over a compass rose on open water. */
export const PICTURE_SHEET: ChartPalette = {
  ...CHART_PALETTES.day,
  blank: 'transparent',
  graticule: '#A5C6DB',
};
