import { Map, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../src/domain/chart/camera';
import type { ChartImage, SurfaceProps } from '../../src/ports/chart';
import { watchPresses } from './chartPresses';
import { applyPaint, LoadedMap } from './chartSource';

/** Mapbox's engine asks again for a tile that failed. MapLibre has to be told to. */
const RETRY_TILES_MS = 3000;

const toCameraOptions = ({ center, zoom, bearingDeg }: Camera) => ({
  center,
  zoom,
  bearing: bearingDeg,
});

const decodeImages = (images: Record<string, ChartImage>) =>
  Promise.all(
    Object.entries(images).map(async ([name, { url, scale, sdf }]) => {
      const picture = Object.assign(new Image(), { src: url });
      await picture.decode();
      return [name, picture, { pixelRatio: scale, sdf }] as const;
    }),
  );

function retryFailedTiles(map: Map): void {
  const failed = new Set<string>();
  map.on('error', (event) => {
    if ('sourceId' in event && 'tile' in event) failed.add(String(event.sourceId));
    else console.error(event.error);
  });
  const timer = setInterval(() => {
    for (const sourceId of failed) if (map.getSource(sourceId)) map.refreshTiles(sourceId);
    failed.clear();
  }, RETRY_TILES_MS);
  map.on('remove', () => clearInterval(timer));
}

/** MapLibre's own tracking also resizes the map when its tab is hidden, and again when it returns. */
function trackVisibleSize(map: Map): void {
  const container = map.getContainer();
  const canvas = map.getCanvas();
  const observer = new ResizeObserver(() => {
    const { clientWidth, clientHeight } = container;
    const hasChanged = clientWidth !== canvas.clientWidth || clientHeight !== canvas.clientHeight;
    if (clientWidth > 0 && hasChanged) map.resize();
  });
  observer.observe(container);
  map.on('remove', () => observer.disconnect());
}

function openMap(container: HTMLElement, latest: () => SurfaceProps): Map {
  const { chartStyle, initialCamera } = latest();
  const map = new Map({
    container,
    style: chartStyle as StyleSpecification,
    ...toCameraOptions(initialCamera),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
    boxZoom: false,
    bearingSnap: 0,
    fadeDuration: 0,
    trackResize: false,
    // Without it, a captured picture of the map is empty.
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  map.touchZoomRotate.disableRotation();
  map.getCanvas().removeAttribute('tabindex');
  map.getCanvas().setAttribute('aria-hidden', 'true');

  map.on('move', ({ originalEvent }) => {
    const { lat, lng } = map.getCenter();
    const camera = { center: { lat, lon: lng }, zoom: map.getZoom(), bearingDeg: map.getBearing() };
    latest().onMove(camera, originalEvent !== undefined || map.scrollZoom.isZooming());
  });
  watchPresses(map, {
    onPress: (pixel) => latest().onPress(pixel),
    onLongPress: (pixel) => latest().onLongPress(pixel),
  });
  retryFailedTiles(map);
  trackVisibleSize(map);
  return map;
}

/** Its element carries the map as `map`, so that a browser test can ask what is drawn. */
export function MapLibreSurface(props: SurfaceProps) {
  const { ref, chartStyle, interactive, children } = props;
  const element = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  const [map, setMap] = useState<Map | null>(null);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let opened: Map | undefined;
    let closed = false;
    void decodeImages(latest.current.images).then((pictures) => {
      if (closed || !element.current) return;
      const fresh = (opened = openMap(element.current, () => latest.current));
      Object.assign(element.current, { map: fresh });
      void fresh.once('style.load', () => {
        for (const picture of pictures) fresh.addImage(...picture);
        setMap(fresh);
      });
    });
    return () => {
      closed = true;
      // The sources clean up after their parent, and need the map to do it.
      queueMicrotask(() => opened?.remove());
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    latest.current.onReady();
    return map.on('idle', () => latest.current.onDrawn?.()).unsubscribe;
  }, [map]);

  // One theme's style differs from another's only in paint.
  useEffect(() => applyPaint(map, chartStyle.layers), [map, chartStyle]);

  useImperativeHandle(ref, () => ({
    moveTo: (camera, duration) => void map?.easeTo({ ...toCameraOptions(camera), duration }),
    featuresAt: async ({ x, y }, reach, layers) =>
      map?.queryRenderedFeatures(
        [
          [x - reach, y - reach],
          [x + reach, y + reach],
        ],
        { layers },
      ) ?? [],
  }));

  return (
    <>
      <div
        ref={element}
        data-testid="chart-surface"
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'hidden',
          touchAction: 'none',
          pointerEvents: interactive ? 'auto' : 'none',
        }}
      />
      <LoadedMap value={map}>{children}</LoadedMap>
    </>
  );
}
