import type { BearingPlot, PlotWarning } from '../domain/bearingPlot';
import { t } from '../i18n';
import { formatDuration } from './time';

export function formatPlotWarning(warning: PlotWarning, { fix, timeSpanMs }: BearingPlot) {
  const values = {
    // Rounded down, so that an angle just under the limit does not read as the limit.
    degrees: Math.floor(fix?.crossingDeg ?? 0),
    duration: formatDuration(timeSpanMs / 1000),
  };
  return {
    title: t(`plots.warning.${warning}.title`, values),
    body: t(`plots.warning.${warning}.body`),
  };
}
