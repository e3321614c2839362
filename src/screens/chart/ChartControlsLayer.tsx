import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { Callout } from '../../components/molecules/Callout';
import { CREDIT_HEIGHT, MARGIN_HEIGHT } from '../../components/organisms/chart/ChartMargin';
import { OfflineBadge } from '../../components/organisms/chart/OfflineBadge';
import type { Viewport } from '../../domain/chart/camera';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { makeStyles, space, useTheme } from '../../theme';
import { ChartControls } from './ChartControls';
import { ChartCover, ChartCoverageRoot, ChartPanelGap } from './ChartCoverage';
import { GroundStrip } from './GroundStrip';
import { ChartGuidance } from './navigation/ChartGuidance';
import { DownloadButton } from './offline/DownloadButton';
import { OfflineSheet } from './offline/OfflineSheet';
import { PickCard } from './PickCard';
import { ChartTideSheet } from './tides/ChartTideSheet';
import { PlotBar } from './plots/PlotBar';
import { usePlotBarLayout } from './plots/usePlotBarLayout';
import { useChartAdvice } from './useChartAdvice';
import { ForecastCard } from './weather/ForecastCard';
import { useWeatherAvailability } from './weather/useWeatherAvailability';
import { WeatherPanel } from './weather/WeatherPanel';

/** A chart this tall still shows some sea between a card and the weather panel. */
const TWO_PANELS_PX = 600;

/** A lower chart cannot stack the readings and a panel, so the readings replace the cache status. */
const READINGS_AND_PANEL_PX = 240;

interface Props {
  view: Viewport | null;
  /** The last press was in the lower half of the chart, so its card goes above it. */
  isCardAtTop: boolean;
}

/**
 * All that floats over the chart. On an upright phone the panels span it, with the controls between
 * them; otherwise they keep to the left. The followed boat stays clear of any panel in that column.
 */
export function ChartControlsLayer({ view, isCardAtTop }: Props) {
  const styles = useStyles();
  const { sideways, tablet } = useTheme();
  const pick = useAppStore('chart', (chart) => chart.pick);
  const hasWeatherPanel = useAppStore(
    'weather',
    ({ layer, pickerOpen }) => pickerOpen || layer !== 'off',
  );
  const { hasForecastCard, isWeatherUnavailable } = useWeatherAvailability();
  const pickerOpen = useAppStore('weather', (weather) => weather.pickerOpen);
  const area = useMemo(() => view && { ...view.bounds, zoom: view.zoom }, [view]);

  const hasTwoColumns = sideways || tablet;
  const fitsTwoPanels = (view?.height ?? 0) >= TWO_PANELS_PX;
  const requestedCard = pick ? <PickCard {...pick} /> : hasForecastCard && <ForecastCard />;
  const card = (fitsTwoPanels || !pickerOpen) && requestedCard;
  const advice = useChartAdvice();
  const visibleAdvice = !card && (fitsTwoPanels || !hasWeatherPanel) && advice;
  const panelCount = [card, visibleAdvice, hasWeatherPanel].filter(Boolean).length;
  const plotBarLayout = usePlotBarLayout(view, panelCount);
  const hasFullWidthControls = sideways && panelCount === 0 && plotBarLayout !== 'panel';
  const hasReadingsAtRight =
    sideways && !hasFullWidthControls && view !== null && view.height < READINGS_AND_PANEL_PX;
  // The advice about location cannot be closed, and the readings are blank while it shows.
  const hasLocation = !useLocationRemedy();
  const guidance = (
    <ChartGuidance
      view={view}
      hasCard={Boolean(card)}
      hasPanel={Boolean(visibleAdvice) || hasWeatherPanel}
    />
  );
  const status = (
    <ChartCover style={[styles.status, sideways && !hasReadingsAtRight && styles.statusRow]}>
      {hasReadingsAtRight && hasLocation ? <GroundStrip /> : area && <DownloadButton view={area} />}
      <OfflineBadge />
    </ChartCover>
  );

  return (
    <ChartCoverageRoot style={styles.layer}>
      <View
        style={[
          styles.column,
          hasTwoColumns && styles.left,
          hasTwoColumns && visibleAdvice && styles.broad,
          hasFullWidthControls && styles.floating,
        ]}
      >
        {!hasReadingsAtRight && (
          <View style={styles.top}>
            <GroundStrip />
            {!hasTwoColumns && status}
          </View>
        )}
        {!sideways && guidance}
        <PlotBar layout={plotBarLayout} />
        {visibleAdvice && (
          <ScrollView style={styles.advice}>
            <Callout {...visibleAdvice} />
          </ScrollView>
        )}
        {isCardAtTop && card}
        <ChartPanelGap style={hasTwoColumns ? styles.gap : styles.controlsGap}>
          {!hasTwoColumns && <ChartControls />}
        </ChartPanelGap>
        {!isCardAtTop && card}
        {(fitsTwoPanels || !card || isWeatherUnavailable) && <WeatherPanel />}
      </View>
      {hasTwoColumns && (
        <View style={[styles.column, styles.right]}>
          <View style={styles.topRight}>
            {sideways && guidance}
            {status}
          </View>
          <ChartControls />
        </View>
      )}
      <ChartCover style={styles.mobButton} />
      <OfflineSheet />
      <ChartTideSheet />
    </ChartCoverageRoot>
  );
}

const useStyles = makeStyles(({ glove, mobSize, mobZone, sideways, tablet, target }) => {
  const clear = { gap: space.sm, pointerEvents: 'box-none' } as const;
  return {
    layer: {
      ...clear,
      position: 'absolute',
      inset: 0,
      flexDirection: 'row',
      paddingTop: space.sm,
      paddingHorizontal: space.sm,
    },
    column: { ...clear, flex: 1, paddingBottom: sideways ? CREDIT_HEIGHT : mobZone.height },
    right: { minWidth: 2 * target + mobZone.width },
    // With no panel under the readings, the controls may take the whole width.
    floating: { position: 'absolute', top: space.sm, left: space.sm },
    left: { flex: 2, maxWidth: tablet ? 440 : 340, paddingBottom: MARGIN_HEIGHT },
    top: { ...clear, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
    status: { ...clear, gap: space.xs, marginLeft: 'auto', alignItems: 'flex-end' },
    // In gloves there is no height for the status under the guidance.
    topRight: glove
      ? { ...clear, flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'flex-start' }
      : clear,
    mobButton: {
      ...clear,
      position: 'absolute',
      right: space.sm,
      bottom: (mobZone.height - mobSize) / 2,
      width: mobSize,
      height: mobSize,
    },
    statusRow: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'flex-start' },
    broad: { maxWidth: 440 },
    advice: { flexGrow: 0 },
    controlsGap: { ...clear, flex: 1, minHeight: target },
    gap: { ...clear, flex: 1, marginTop: -space.sm },
  };
});
