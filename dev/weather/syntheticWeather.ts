import { toRad } from '../../src/domain/angles';
import type { LatLon } from '../../src/domain/geodesy';
import { HOUR_MS, type Quantity } from '../../src/domain/weather/frame';

/** South, north, west and east: the mainland with its offshore waters, Alaska, and Hawaii. */
const COVERAGE = [
  [17, 52, -145, -60],
  [50, 62, -170, -129],
  [16, 25, -163, -152],
] as const;

/** Rough shorelines as [lat, lon], south to north. There are no waves between the two. */
type Shore = readonly (readonly [number, number])[];
// prettier-ignore
const PACIFIC: Shore = [
  [17, -101], [23, -110], [28, -114], [33.8, -117.8], [34.6, -120.2], [37, -121.9], [37.9, -122],
  [38.4, -122.8], [40.4, -124.1], [48, -124.3], [52, -128],
];
// prettier-ignore
const ATLANTIC: Shore = [
  [17, -89], [19, -96], [28, -97.5], [30.4, -89], [30.6, -81.7], [35, -76.8], [40.6, -74.4],
  [44, -70], [47, -64], [52, -60],
];

function getShoreLon(shore: Shore, lat: number): number {
  const next = shore.findIndex(([each], i) => i > 0 && each >= lat);
  const [from, to] = [shore[next - 1], shore[next]];
  return from && to ? from[1] + ((to[1] - from[1]) * (lat - from[0])) / (to[0] - from[0]) : NaN;
}

const getSineWave = (position: number, period: number) =>
  Math.sin((2 * Math.PI * position) / period);
const getGaussian = (offset: number, width: number) => Math.exp(-((offset / width) ** 2));

/** Two standing highs, a heat low inland, and a train of depressions that travels east. */
function getPressureHpa(lat: number, lon: number, hours: number): number {
  const travelled = lon - hours * 0.4;
  return (
    1014 +
    13 * getGaussian(lat - 35, 12) * getGaussian(lon + 136, 13) +
    9 * getGaussian(lat - 31, 10) * getGaussian(lon + 62, 16) -
    8 * getGaussian(lat - 37, 9) * getGaussian(lon + 116, 7) -
    24 * getGaussian(lat - 47, 7) * ((1 + getSineWave(travelled, 38.4)) / 2) ** 3 +
    1.2 * getSineWave(travelled + lat / 2, 19.2)
  );
}

/** Always the same for one place and time. Null outside coverage. */
export function getSyntheticWeather(
  { lat, lon }: LatLon,
  timeMs: number,
): Record<Quantity, number | null> | null {
  if (!COVERAGE.some(([s, n, w, e]) => lat >= s && lat <= n && lon >= w && lon <= e)) return null;
  const hours = timeMs / HOUR_MS;
  const here = getPressureHpa(lat, lon, hours);
  const riseEast = (getPressureHpa(lat, lon + 0.1, hours) - here) / (0.1 * Math.cos(toRad(lat)));
  const riseNorth = (getPressureHpa(lat + 0.1, lon, hours) - here) / 0.1;
  const afternoon = getSineWave(hours + lon / 15 - 9, 24);
  const goldenGate = getGaussian(lat - 37.8, 0.3) * getGaussian(lon + 122.55, 0.3);

  // Wind follows the isobars, turned a little towards low pressure.
  const strength = 8.5 * (1 + 0.15 * afternoon);
  const eastwardKn = strength * (-riseNorth - 0.35 * riseEast) + goldenGate * (8 + 5 * afternoon);
  const northwardKn = strength * (riseEast - 0.35 * riseNorth) * (1 - 0.8 * goldenGate);
  const windKn = Math.hypot(eastwardKn, northwardKn);

  const offshoreDeg = Math.max(getShoreLon(PACIFIC, lat) - lon, lon - getShoreLon(ATLANTIC, lat));
  const exposure = Number.isNaN(offshoreDeg) ? 1 : Math.min(1, 0.15 + offshoreDeg * 0.7);
  return {
    eastwardKn,
    northwardKn,
    gustKn: 2 + windKn * 1.25,
    waveM:
      offshoreDeg < 0 ? null : exposure * (0.9 + 0.2 * getSineWave(hours, 48) + windKn ** 1.5 / 48),
    tempC: 39 - 0.58 * lat + 2.5 * afternoon + 0.09 * northwardKn - 3 * goldenGate,
    pressureHpa: here,
  };
}
