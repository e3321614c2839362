import { CHART_PALETTES, type ChartPalette } from './chartPalette';

/** A shared picture looks the same whichever theme it was made in. */
export const PICTURE_COLORS = {
  panel: '#0B2540',
  text: '#FFFFFF',
  secondary: '#A9C6DF',
  rule: '#2B4A68',
  accent: '#FB923C',
};

/** With no chart, the graticule is ruled on open water. */
export const PICTURE_SHEET: ChartPalette = {
  ...CHART_PALETTES.day,
  blank: CHART_PALETTES.day.water,
  graticule: '#A5C6DB',
};
