import { setHours } from 'date-fns/setHours';

import type { Size } from '../../../domain/chart/camera';
import type { LengthUnit } from '../../../domain/settings';
import type { TideSample } from '../../../domain/tides/predictor';
import type { TideDay } from '../../../domain/tides/tideTable';
import { convertFromMetres } from '../../../domain/units';

const TICK_STEPS = [0.5, 1, 2, 5, 10];
const LARGEST_TICK_STEP = 20;
const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_HOURS = [0, 6, 12, 18];

/** The axis reaches at least this height, so that a small tide looks small. */
const MIN_AXIS_TOP_M = 1;

/** Lays out a day's `curve` in `size`, with `paddingPx` above and below. The axis includes the datum. */
export function plotTideCurve(
  curve: TideSample[],
  day: TideDay,
  unit: LengthUnit,
  { width, height }: Size,
  paddingPx: number,
) {
  const heightsM = curve.map(({ heightM }) => heightM);
  const bottom = convertFromMetres(Math.min(0, ...heightsM), unit);
  const top = convertFromMetres(Math.max(MIN_AXIS_TOP_M, ...heightsM), unit);
  const getX = (timeMs: number) => (width * (timeMs - day.startMs)) / (day.endMs - day.startMs);
  const getY = (value: number) =>
    paddingPx + ((height - 2 * paddingPx) * (top - value)) / (top - bottom);
  const getPoint = ({ timeMs, heightM }: TideSample) => ({
    x: getX(timeMs),
    y: getY(convertFromMetres(heightM, unit)),
  });

  const step =
    TICK_STEPS.find((candidate) => top - bottom <= candidate * MAX_TICK_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP;
  const heightTicks: { value: number; y: number }[] = [];
  for (let value = Math.ceil(bottom / step) * step; value <= top; value += step) {
    heightTicks.push({ value, y: getY(value) });
  }
  const timeTicks = TICK_HOURS.map((hour) => {
    const timeMs = setHours(day.startMs, hour).getTime();
    return { timeMs, x: getX(timeMs) };
  });

  const points = curve.map(getPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const linePath = `M${points.join('L')}`;
  return {
    getPoint,
    heightTicks,
    timeTicks,
    linePath,
    areaPath: `${linePath}V${height}H0Z`,
    gridPath: [
      ...heightTicks.map(({ y }) => `M0 ${y}H${width}`),
      ...timeTicks.map(({ x }) => `M${x} 0V${height}`),
    ].join(''),
    nightPath: day.nightSpans
      .map(({ startMs, endMs }) => `M${getX(startMs)} 0V${height}H${getX(endMs)}V0Z`)
      .join(''),
  };
}
