import type { Size } from '../../../domain/chart/camera';
import { useAppStore } from '../../../hooks/useAppStore';
import { useActiveRoute } from '../../../hooks/useGuidance';
import { useTheme } from '../../../theme';
import { hasRoomBesideGuidance } from '../navigation/ChartGuidance';

/** `button` is the track's chip alone and without its name, so that every control keeps its space. */
export type PlotBarLayout = 'hidden' | 'button' | 'panel';

/** The chart height that the readings, the bar and the controls need, and what each panel adds. */
const REQUIRED_HEIGHT_PX = { base: 320, guidance: 180, panel: 280 };

/** On a small chart, `PlotBar` gives way to the guidance and to `panelCount` open panels. */
export function usePlotBarLayout(view: Size | null, panelCount: number): PlotBarLayout {
  const { sideways, glove } = useTheme();
  const hasGuidance = useActiveRoute() !== null;
  const hasLines = useAppStore('bearings', ({ plot }) => plot !== null);
  const hasTrack = useAppStore('shownTrack', ({ track }) => track !== null);
  if (!view || !(hasLines || hasTrack)) return 'hidden';

  if (!sideways) {
    const { base, guidance, panel } = REQUIRED_HEIGHT_PX;
    const requiredHeightPx = base + (hasGuidance ? guidance : 0) + panelCount * panel;
    return view.height >= requiredHeightPx ? 'panel' : 'hidden';
  }
  if (panelCount > 0) return 'hidden';
  if (hasRoomBesideGuidance(view, glove)) return 'panel';
  if (!hasLines) return 'button';
  return hasGuidance ? 'hidden' : 'panel';
}
