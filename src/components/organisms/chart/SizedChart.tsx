import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  fitCamera,
  fromScreen,
  type Camera,
  type Fit,
  type Size,
} from '../../../domain/chart/camera';
import type { Point } from '../../../domain/chart/mercator';
import type { Overlay } from '../../../domain/chart/overlay';
import type { LatLon } from '../../../domain/geodesy';
import { resolvePick, type ChartPick } from '../../../domain/seamarks/pick';
import { useApp } from '../../../hooks/useApp';
import { useInView } from '../../../hooks/useInView';
import type { SurfaceHandle } from '../../../ports/chart';
import { space, useTheme } from '../../../theme';
import { ChartMargin, CREDIT_HEIGHT } from './ChartMargin';
import { EngineOverlay } from './EngineOverlay';
import { PlottingSheet } from './PlottingSheet';
import { SheetTouches } from './sheet/SheetTouches';
import { chartStyle } from './style/chartStyle';
import { MARK_LAYER_IDS } from './style/seamarkLayers';
import images from './symbols/images.json';
import { UnchartedAreas } from './UnchartedAreas';
import { useChartCamera, type CameraOptions } from './useChartCamera';
import { useChartEngine } from './useChartEngine';
import { useChartPalette } from './useChartPalette';

/** A tap reaches far enough around it to make even this mark as large as any other control. */
const SMALLEST_MARK_PX = 14;

export interface ChartProps extends CameraOptions {
  /** For screen readers. */
  label: string;
  overlays: Overlay[];
  /** Compared by value: the chart moves when it changes. */
  camera: Camera | Fit;
  interactive?: boolean;
  /** False where they would bury a small picture's subject. It is not to change once shown. */
  seamarks?: boolean;
  /** False for a picture, which nobody steers by: areas without a chart are left plain. */
  hatched?: boolean;
  /** `touched` is under the finger, and `pick` is any sea mark within its reach. */
  onPress?(pick: ChartPick, touched: LatLon): void;
  onLongPress?(position: LatLon): void;
  /** The chart is at rest with all that it could load, so it can be captured. */
  onDrawn?(): void;
}

export function SizedChart(props: ChartProps & { size: Size }) {
  const { label, overlays, camera, size, interactive = true, seamarks = true, onDrawn } = props;
  const { hatched = true } = props;
  const { adapters, services } = useApp();
  const { chartCache } = services;
  const { target } = useTheme();
  const palette = useChartPalette();
  const engine = useChartEngine();
  const style = useMemo(
    () =>
      engine && chartStyle(seamarks ? engine.tiles : { ...engine.tiles, seamarks: null }, palette),
    [engine, seamarks, palette],
  );
  const surface = useRef<SurfaceHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const onReady = useCallback(() => setIsReady(true), []);

  const targetCamera = 'fit' in camera ? fitCamera(camera, size) : camera;
  const { view, currentView, onMove, moveSheet } = useChartCamera(
    targetCamera,
    size,
    isReady ? surface : null,
    props,
  );

  useInView(
    useCallback(() => {
      chartCache.reportView({ ...view.bounds, zoom: view.zoom });
    }, [chartCache, view]),
  );

  const emitDrawn = useEffectEvent(() => onDrawn?.());
  useEffect(() => {
    if (engine === null) emitDrawn();
  }, [engine, view]);

  async function handlePress(pixel: Point): Promise<void> {
    const touched = fromScreen(currentView(), pixel);
    const features = style?.sources.seamarks
      ? await surface.current
          ?.featuresAt(pixel, (target - SMALLEST_MARK_PX) / 2, MARK_LAYER_IDS)
          .catch(adapters.logger.createErrorHandler('chart', 'query rendered features'))
      : [];
    props.onPress?.(resolvePick(touched, features ?? []), touched);
  }
  const pressHandlers = {
    onPress: (pixel: Point) => void handlePress(pixel),
    onLongPress: (pixel: Point) => props.onLongPress?.(fromScreen(currentView(), pixel)),
  };

  return (
    <>
      <View role="img" aria-label={label} testID="chart" style={StyleSheet.absoluteFill}>
        {engine && style && (
          <engine.Surface
            ref={surface}
            chartStyle={style}
            images={images}
            initialCamera={view}
            interactive={interactive}
            logo={{ left: space.sm, bottom: CREDIT_HEIGHT, tint: palette.logoTint }}
            onReady={onReady}
            onMove={onMove}
            onDrawn={onDrawn}
            {...pressHandlers}
          >
            {hatched && <UnchartedAreas Source={engine.Source} view={view} />}
            {overlays.map((overlay) => (
              <EngineOverlay key={overlay.id} Source={engine.Source} {...overlay} />
            ))}
          </engine.Surface>
        )}
        {!isReady && (
          <View style={StyleSheet.absoluteFill}>
            <PlottingSheet overlays={overlays} view={view} palette={palette} hatched={hatched} />
            {interactive && (
              <SheetTouches view={view} onPan={(to) => moveSheet(to, true)} {...pressHandlers} />
            )}
          </View>
        )}
      </View>
      <ChartMargin view={view} logoWidthPx={engine?.logoWidthPx ?? null} />
    </>
  );
}
