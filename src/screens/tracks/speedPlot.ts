import type { Size } from '../../domain/chart/camera';
import type { SpeedUnit } from '../../domain/settings';
import type { SpeedSample, TimeAxis } from '../../domain/track/speeds';
import { convertSpeed } from '../../presentation/quantities';

/** Lays speeds out along `axis` as SVG paths, with a gap between segments. */
export function plotSpeeds(
  speeds: SpeedSample[],
  unit: SpeedUnit,
  size: Size,
  inset: number,
  axis: TimeAxis = 'elapsedMs',
) {
  const width = size.width - 2 * inset;
  const height = size.height - 2 * inset;
  const baselineY = inset + height;
  const spanMs = speeds.at(-1)?.[axis] || 1;
  /** In the unit shown, and even, so that the middle rule is a whole number too. */
  const top = 2 * Math.ceil(convertSpeed(Math.max(1, ...speeds.map(({ kn }) => kn)), unit) / 2);

  const getSampleFraction = (sample: SpeedSample) => sample[axis] / spanMs;
  const getSamplePixel = (sample: SpeedSample) => ({
    x: inset + width * getSampleFraction(sample),
    y: baselineY - (height * convertSpeed(sample.kn, unit)) / top,
  });

  let line = '';
  let area = '';
  speeds.forEach((sample, index) => {
    const { x, y } = getSamplePixel(sample);
    const point = `${x.toFixed(1)} ${y.toFixed(1)}`;
    const isSegmentStart = speeds[index - 1]?.segment !== sample.segment;
    const isSegmentEnd = speeds[index + 1]?.segment !== sample.segment;
    line += `${isSegmentStart ? 'M' : 'L'}${point}`;
    area += `${isSegmentStart ? `M${x.toFixed(1)} ${baselineY}` : ''}L${point}${isSegmentEnd ? `V${baselineY}Z` : ''}`;
  });

  return {
    top,
    line,
    area,
    grid: [0, 0.5, 1].map((level) => `M${inset} ${inset + level * height}h${width}`).join(''),
    getSamplePixel,
    /** How far along the chart a sample or an x lies, from 0 to 1. */
    getSampleFraction,
    getPixelFraction: (x: number) => (x - inset) / width,
    findNearestSample(fraction: number): SpeedSample | null {
      const getOffset = (sample: SpeedSample) => Math.abs(getSampleFraction(sample) - fraction);
      return speeds.reduce<SpeedSample | null>(
        (best, sample) => (best && getOffset(best) < getOffset(sample) ? best : sample),
        null,
      );
    },
  };
}
