import type { LengthUnit } from '../settings';
import { convertFromMetres, M_PER_NM } from '../units';
import type { Camera } from './camera';
import { metresPerPx } from './mercator';

/** A shorter bar is in metres or feet. */
const SHORTEST_NM = 0.1;

/** The largest of 1, 2, 5, 10, 20 and so on, or their tenths, that is no more than a limit. */
function roundDown(limit: number): number {
  const power = Math.floor(Math.log10(limit));
  const digit = [5, 2].find((first) => first * 10 ** power <= limit) ?? 1;
  return Number(`${digit}e${power}`);
}

/** The longest round distance that fits in a width, at the latitude of the chart's middle. */
export function getScaleBar({ center, zoom }: Camera, maxPx: number, lengthUnit: LengthUnit) {
  const maxM = metresPerPx(center.lat, zoom) * maxPx;
  const unit = maxM >= SHORTEST_NM * M_PER_NM ? 'nm' : lengthUnit;
  const maxLength = unit === 'nm' ? maxM / M_PER_NM : convertFromMetres(maxM, unit);
  const length = roundDown(maxLength);
  return { length, unit, widthPx: Math.round((maxPx * length) / maxLength) } as const;
}
