import { useMemo } from 'react';
import { View } from 'react-native';

import { MARGIN_HEIGHT } from '../../components/organisms/chart/ChartMargin';
import { OfflineBadge } from '../../components/organisms/chart/OfflineBadge';
import type { Viewport } from '../../domain/chart/camera';
import { useAppStore } from '../../hooks/useAppStore';
import { makeStyles, space, useTheme } from '../../theme';
import { ChartAdvice } from './ChartAdvice';
import { ChartControls } from './ChartControls';
import { GroundStrip } from './GroundStrip';
import { CacheStatus } from './offline/CacheStatus';
import { PickCard } from './PickCard';
import { WeatherPanel } from './weather/WeatherPanel';
import { WeatherPointCard } from './weather/WeatherPointCard';

/** A chart this tall still shows some sea between a card and the weather panel. */
const TWO_PANELS_PX = 600;

interface Props {
  view: Viewport | null;
  /** The last press was in the lower half of the chart, so its card goes above it. */
  pressedLow: boolean;
}

/**
 * All that floats over the chart. On an upright phone the panels span it, with the controls between
 * them; otherwise they keep to the left.
 */
export function ChartFurniture({ view, pressedLow }: Props) {
  const styles = useStyles();
  const { sideways, tablet } = useTheme();
  const pick = useAppStore('chart', (chart) => chart.pick);
  const weatherOn = useAppStore(
    'weather',
    ({ layer, pickerOpen }) => pickerOpen || layer !== 'off',
  );
  const weatherPicked = useAppStore('weather', (weather) => weather.point !== null);
  const pickerOpen = useAppStore('weather', (weather) => weather.pickerOpen);
  const area = useMemo(() => view && { ...view.bounds, zoom: view.zoom }, [view]);

  const wide = sideways || tablet;
  const roomForBoth = (view?.height ?? 0) >= TWO_PANELS_PX;
  const asked = pick ? <PickCard {...pick} /> : weatherPicked && <WeatherPointCard />;
  const card = (roomForBoth || !pickerOpen) && asked;
  const status = (
    <View style={styles.status}>
      {area && <CacheStatus view={area} />}
      <OfflineBadge />
    </View>
  );
  const controls = (
    <View style={styles.controls}>
      <ChartControls />
    </View>
  );

  return (
    <View style={styles.furniture}>
      <View style={[styles.column, wide && styles.left]}>
        <View style={styles.top}>
          <GroundStrip />
          {!wide && status}
        </View>
        {!card && (roomForBoth || !weatherOn) && <ChartAdvice />}
        {pressedLow && card}
        {wide ? <View style={styles.gap} /> : controls}
        {!pressedLow && card}
        {(roomForBoth || !card) && <WeatherPanel />}
      </View>
      {wide && (
        <View style={styles.column}>
          {status}
          {controls}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ mobRoom, target, tablet }) => {
  const clear = { gap: space.sm, pointerEvents: 'box-none' } as const;
  return {
    furniture: {
      ...clear,
      position: 'absolute',
      inset: 0,
      flexDirection: 'row',
      paddingTop: space.sm,
      paddingHorizontal: space.sm,
    },
    column: { ...clear, flex: 1, paddingBottom: mobRoom + space.xs },
    left: { flex: 2, maxWidth: tablet ? 440 : 340, paddingBottom: MARGIN_HEIGHT },
    top: { ...clear, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 0 },
    status: { ...clear, gap: 0, marginLeft: 'auto', alignItems: 'flex-end' },
    controls: { ...clear, flex: 1, minHeight: target },
    gap: { ...clear, flex: 1, marginTop: -space.sm },
  };
});
