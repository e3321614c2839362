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

/** With no chart, the graticule is ruled over a compass rose on open water. */
export const PICTURE_SHEET: ChartPalette = {
  ...CHART_PALETTES.day,
  blank: 'transparent',
  graticule: '#A5C6DB',
};
