import type { ThemeName } from './palettes';

/** The values that a legend names, in knots, metres and °C. Colours blend from one to the next. */
export const WEATHER_SCALES = {
  wind: [0, 5, 10, 15, 20, 25, 30, 40, 50],
  waves: [0, 0.5, 1, 1.5, 2, 3, 4, 6, 9],
  temperature: [-10, 0, 5, 10, 15, 20, 25, 30, 35],
};

export type ShadedLayer = keyof typeof WEATHER_SCALES;

// prettier-ignore
const HUES: Record<ShadedLayer, string[]> = {
  wind: ['#A5B4FC', '#60A5FA', '#22D3C5', '#4ADE50', '#FDE020', '#FB9A1E', '#EF4423', '#C2188B', '#6D28D9'],
  waves: ['#D5F5F6', '#67E0F0', '#2BB5F0', '#2F86F0', '#5B5BEA', '#A043E0', '#E0359B', '#EF4423', '#9F1212'],
  temperature: ['#9333EA', '#3B5BF0', '#2BA5F0', '#22D3C5', '#5FD84A', '#FDE020', '#FB9A1E', '#EF4423', '#B5125B'],
};

/** From the foot of a scale to its head. Red has one hue, so there strength tells the value. */
const OPACITIES: Record<ThemeName, [number, number]> = {
  day: [0.36, 0.52],
  night: [0.22, 0.42],
  red: [0, 0.42],
};

/** Behind the forecast table's columns from sunset to sunrise. */
export const NIGHT_COLUMN_COLORS: Record<ThemeName, string> = {
  day: '#DDE3EE',
  night: '#0B1120',
  red: '#000000',
};

const RED = '#E60000';

const LAST_STOP = 8;

/** Where a value lies on its scale: 0 at the first stop or below, 1 at the second, and so on. */
export function getScalePosition(layer: ShadedLayer, value: number): number {
  const scale = WEATHER_SCALES[layer];
  let stop = 0;
  while (stop < LAST_STOP - 1 && value >= (scale[stop + 1] ?? 0)) stop += 1;
  const low = scale[stop] ?? 0;
  return stop + Math.max(0, Math.min(1, (value - low) / ((scale[stop + 1] ?? 0) - low)));
}

/** The translucent colour of `position` on a scale. `strength` multiplies its opacity. */
export function getScaleColor(
  theme: ThemeName,
  layer: ShadedLayer,
  position: number,
  strength: number,
) {
  const stop = Math.min(LAST_STOP - 1, Math.floor(position));
  const fraction = Math.min(1, position - stop);
  const [from = RED, to = RED] = theme === 'red' ? [] : HUES[layer].slice(stop);
  const channels = [1, 3, 5].map((at) => {
    const channel = (hex: string) => parseInt(hex.slice(at, at + 2), 16);
    return Math.round(channel(from) + (channel(to) - channel(from)) * fraction);
  });
  const [faint, strong] = OPACITIES[theme];
  const opacity = strength * (faint + ((strong - faint) * (stop + fraction)) / LAST_STOP);
  return `rgba(${channels.join(', ')}, ${opacity.toFixed(3)})`;
}
