import type { Size } from '../../../domain/chart/camera';
import { useActiveRoute } from '../../../hooks/useGuidance';
import { makeStyles, useTheme } from '../../../theme';
import { GuidanceWidget } from '../../../widgets/guidance/GuidanceWidget';
import { ChartCover } from '../ChartCoverage';

const MIN_HEIGHT_WITH_CARD_PX = 780;
const MIN_HEIGHT_WITH_PANEL_PX = 520;
const MIN_SHARED_WIDTH_PX = 740;

/** Whether a card, a panel or the plot bar fits beside the guidance in landscape. */
export const hasRoomBesideGuidance = (view: Size, isGloveMode: boolean): boolean =>
  !isGloveMode && view.width >= MIN_SHARED_WIDTH_PX;

interface Props {
  view: Size | null;
  /** The card of something that the user has picked is open. */
  hasCard: boolean;
  /** Advice or the weather panel is open. */
  hasPanel: boolean;
}

/** The guidance over the chart. On a small chart it gives way to what the user has opened. */
export function ChartGuidance({ view, hasCard, hasPanel }: Props) {
  const styles = useStyles();
  const { sideways, tablet, glove } = useTheme();
  const route = useActiveRoute();
  if (!route || !view) return null;
  const canShare = sideways
    ? hasRoomBesideGuidance(view, glove)
    : tablet || view.height >= (hasCard ? MIN_HEIGHT_WITH_CARD_PX : MIN_HEIGHT_WITH_PANEL_PX);
  if ((hasCard || hasPanel) && !canShare) return null;
  return (
    <ChartCover style={sideways && styles.landscape}>
      <GuidanceWidget />
    </ChartCover>
  );
}

const useStyles = makeStyles(({ glove }) => ({
  landscape: { alignSelf: 'flex-end', width: glove ? 316 : 336, maxWidth: '100%' },
}));
