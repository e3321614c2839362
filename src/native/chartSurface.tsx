import type { Camera as MapboxCamera, MapState, MapView } from '@rnmapbox/maps';
import { useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../domain/chart/camera';
import type { SurfaceProps } from '../ports/chart';
import type { Mapbox } from './mapbox';

/** The room for Mapbox's wordmark and, beside it, its attribution button. */
export const LOGO = { height: 26, wordmarkWidth: 92, width: 132 };

/** Android does not report a zoom by tapping as a gesture, so following the boat would undo it. */
const GESTURES = { doubleTapToZoomInEnabled: false, doubleTouchToZoomOutEnabled: false };

const stopOf = ({ center, zoom, bearingDeg }: Camera) => ({
  centerCoordinate: [center.lon, center.lat],
  zoomLevel: zoom,
  heading: bearingDeg,
});

const pixelOf = ({
  properties,
}: {
  properties: { screenPointX: number; screenPointY: number };
}) => ({
  x: properties.screenPointX,
  y: properties.screenPointY,
});

/** Load errors are not listened for: Android never reports them, and iOS gives no status. */
export function createMapboxSurface(mapbox: Mapbox) {
  return function MapboxSurface({
    ref,
    chartStyle,
    interactive,
    logo,
    onMove,
    ...props
  }: SurfaceProps) {
    const map = useRef<MapView>(null);
    const camera = useRef<MapboxCamera>(null);
    const [firstStop] = useState(() => stopOf(props.initialCamera));
    const styleJSON = useMemo(() => JSON.stringify(chartStyle), [chartStyle]);

    useImperativeHandle(ref, () => ({
      moveTo: (to, durationMs) =>
        camera.current?.setCamera({
          ...stopOf(to),
          animationMode: durationMs > 0 ? 'easeTo' : 'none',
          animationDuration: durationMs,
        }),
      async featuresAt({ x, y }, reach, layerIds) {
        const found = await map.current?.queryRenderedFeaturesInRect(
          [y - reach, x - reach, y + reach, x + reach],
          [],
          layerIds,
        );
        return found?.features ?? [];
      },
    }));

    // A new handler makes the view register all of its events again.
    const onCameraChanged = useCallback(
      ({ properties: { center, zoom, heading }, gestures }: MapState) => {
        const [lon = 0, lat = 0] = center;
        onMove({ center: { lat, lon }, zoom, bearingDeg: heading }, gestures.isGestureActive);
      },
      [onMove],
    );

    const { tint, ...corner } = logo;
    return (
      <View style={styles.frame}>
        <mapbox.MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          styleJSON={styleJSON}
          projection="mercator"
          // A SurfaceView would be left out of a captured picture, and cannot be faded or clipped.
          surfaceView={false}
          requestDisallowInterceptTouchEvent={interactive}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          rotateEnabled={false}
          pitchEnabled={false}
          gestureSettings={GESTURES}
          scaleBarEnabled={false}
          logoEnabled
          logoPosition={corner}
          attributionEnabled
          attributionPosition={{ ...corner, left: corner.left + LOGO.wordmarkWidth }}
          onDidFinishLoadingStyle={props.onReady}
          // A style with nothing to download may load before the view's events are registered.
          onDidFinishLoadingMap={props.onReady}
          onCameraChanged={onCameraChanged}
          onMapIdle={props.onDrawn}
          onPress={(press) => props.onPress(pixelOf(press))}
          onLongPress={(press) => props.onLongPress(pixelOf(press))}
        >
          <mapbox.Camera
            ref={camera}
            defaultSettings={firstStop}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
          />
          <mapbox.Images images={props.images} />
          {props.children}
        </mapbox.MapView>
        {tint && <View style={[styles.tint, corner, { backgroundColor: tint }]} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1, isolation: 'isolate' },
  tint: {
    position: 'absolute',
    width: LOGO.width,
    height: LOGO.height,
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
});
