import type { Size } from '../../../domain/chart/camera';
import { useAppStore } from '../../../hooks/useAppStore';
import { useActiveRoute } from '../../../hooks/useGuidance';
import { useTheme } from '../../../theme';

/** The chart height that the readings, the bar and the controls need, and what each panel adds. */
const REQUIRED_HEIGHT_PX = { base: 320, guidance: 180, panel: 280 };
/** In landscape, the bar stands beside the guidance. */
const MIN_SHARED_WIDTH_PX = 740;

/** Whether `PlotBar` has content and room. On a small chart it gives way to guidance and panels. */
export function useHasPlotBar(view: Size | null, panelCount: number): boolean {
  const { sideways, glove } = useTheme();
  const hasGuidance = useActiveRoute() !== null;
  const hasLines = useAppStore('bearings', ({ plot }) => plot !== null);
  const hasTrack = useAppStore('shownTrack', ({ track }) => track !== null);
  if (!view || !(hasLines || hasTrack)) return false;
  if (sideways) {
    return panelCount === 0 && (!hasGuidance || (!glove && view.width >= MIN_SHARED_WIDTH_PX));
  }
  const { base, guidance, panel } = REQUIRED_HEIGHT_PX;
  return view.height >= base + (hasGuidance ? guidance : 0) + panelCount * panel;
}
